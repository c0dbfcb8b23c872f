import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../components/EmptyState.jsx';
import { Screen } from '../../components/Screen.jsx';

export function MissingItemScreen() {
  const navigation = useNavigation();
  return (
    <Screen title="Shopping item">
      <EmptyState
        mood="thinking"
        title="This item is gone"
        message="It is no longer on your shopping list."
        actions={[{ label: 'Open your list', onPress: () => navigation.popTo('ShoppingList') }]}
      />
    </Screen>
  );
}
