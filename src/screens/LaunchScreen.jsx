import { EmptyState, LoadingState } from '../components/EmptyState.jsx';
import { Screen } from '../components/Screen.jsx';
import { useRecordStore } from '../hooks/useRecords.js';

const STORAGE_ERRORS = {
  newerFormat: {
    title: 'Please update Piecewise',
    message:
      'Your projects were saved by a newer version. They are untouched, and will open once you update the app.',
  },
  unreadable: {
    title: 'Your work could not be opened',
    message: 'The phone’s storage did not answer. Nothing was changed. Try again, or restart your phone.',
  },
};

export function LaunchScreen() {
  return (
    <Screen>
      <LoadingState label="Opening Piecewise" />
    </Screen>
  );
}

export function StorageErrorScreen({ status }) {
  const { loadRecords } = useRecordStore();
  return (
    <Screen>
      <EmptyState
        mood="concerned"
        {...STORAGE_ERRORS[status]}
        actions={[{ label: 'Try again', onPress: loadRecords }]}
      />
    </Screen>
  );
}
