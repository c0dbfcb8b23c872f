import { useNavigation } from '@react-navigation/native';
import { LoadingState } from '../../components/EmptyState.jsx';
import { NotFoundScreen } from '../../components/NotFoundScreen.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useRecordStoreState } from '../../hooks/useRecords.js';
import { useRetainedRecord } from '../../hooks/useRetainedRecord.js';

/** Renders `children(fabric)` once the fabric has loaded, and otherwise a screen that says why it cannot. */
export function FabricLoader({ fabricId, children }) {
  const navigation = useNavigation();
  const isFullyLoaded = useRecordStoreState(state => state.isFullyLoaded);
  const fabric = useRetainedRecord('fabrics', fabricId);
  if (fabric) return children(fabric);
  if (!isFullyLoaded) {
    return (
      <Screen title="Fabric">
        <LoadingState label="Opening your stash" />
      </Screen>
    );
  }
  return (
    <NotFoundScreen
      screenTitle="Fabric"
      title="This fabric is gone"
      message="It has been used up or deleted."
      action={{ label: 'Open your stash', onPress: () => navigation.popTo('Stash') }}
    />
  );
}
