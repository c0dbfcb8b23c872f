import { Banner } from '../../components/Banner.jsx';
import { useRecordStore, useRecordStoreState } from '../../hooks/useRecords.js';
import {
  createFinishSource,
  isListOutdated,
  selectEntriesToList,
} from '../../utils/finishing/listEntries.js';
import { useAddToList } from '../shopping/useAddToList.jsx';

/** Appears when the project's listed back, binding or batting no longer matches `entries`. */
export function OutdatedListBanner({ projectId, entries }) {
  const store = useRecordStore();
  const addToList = useAddToList();
  const source = createFinishSource(projectId);
  const isOutdated = useRecordStoreState(() => isListOutdated(store, { source, entries }));
  if (!isOutdated) return null;

  const updateList = () =>
    addToList({ source, projectId, entries: selectEntriesToList(store, { source, entries, roles: [] }) });
  return (
    <Banner
      tone="warning"
      text="The back, binding or batting has changed since it went on your shopping list."
      action={{ label: 'Update list', onPress: updateList }}
    />
  );
}
