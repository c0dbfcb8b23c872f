import { useNavigation } from '@react-navigation/native';
import { NotFoundScreen } from '../../components/NotFoundScreen.jsx';

export function MissingItemScreen() {
  const navigation = useNavigation();
  return (
    <NotFoundScreen
      screenTitle="Shopping item"
      title="This item is gone"
      message="It is no longer on your shopping list."
      action={{ label: 'Open your list', onPress: () => navigation.popTo('ShoppingList') }}
    />
  );
}
