import { useDeferredValue, useMemo, useState } from 'react';
import { useDeferredFabrics, useReservationsByFabric } from '../../hooks/useFabrics.js';
import { createFabricFilter, sortFabrics } from '../../utils/stash/queryFabrics.js';
import { Button } from '../Button.jsx';
import { StitchedRows } from '../Card.jsx';
import { Dialog } from '../Dialog.jsx';
import { LoadingState } from '../EmptyState.jsx';
import { SearchField } from '../fields/SearchField.jsx';
import { Text } from '../Text.jsx';
import { FabricRow } from './FabricRow.jsx';

const PAGE_SIZE = 10;

function FabricOptions({ fabrics, excludedIds, onSelect }) {
  const reservationsByFabric = useReservationsByFabric();
  const [query, setQuery] = useState('');
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const deferredQuery = useDeferredValue(query);
  const sortedFabrics = useMemo(() => sortFabrics(fabrics, 'newest'), [fabrics]);
  const foundFabrics = useMemo(
    () => sortedFabrics.filter(createFabricFilter({ query: deferredQuery })),
    [sortedFabrics, deferredQuery],
  );
  const options = foundFabrics.filter(fabric => !excludedIds.includes(fabric.id));

  function changeQuery(text) {
    setQuery(text);
    setRowCount(PAGE_SIZE);
  }

  if (fabrics.length === 0) return <Text color="textMuted">Your stash is empty so far.</Text>;
  return (
    <>
      <SearchField label="Search your stash" value={query} onChange={changeQuery} />
      {options.length === 0 && <Text color="textMuted">No other fabric matches.</Text>}
      <StitchedRows>
        {options.slice(0, rowCount).map(fabric => (
          <FabricRow
            key={fabric.id}
            fabric={fabric}
            reservations={reservationsByFabric.get(fabric.id)}
            trailing={null}
            onPress={() => onSelect(fabric)}
          />
        ))}
      </StitchedRows>
      {options.length > rowCount && (
        <Button variant="outline" label="Show more" onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
      )}
    </>
  );
}

/** Calls `onSelect` with a fabric record. `actions` are Button props, shown after Cancel. */
export function FabricPickerDialog({ title, excludedIds = [], actions = [], onSelect, onDismiss }) {
  const fabrics = useDeferredFabrics();
  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      actions={[{ label: 'Cancel', onPress: onDismiss }, ...actions]}
    >
      {fabrics ? (
        <FabricOptions fabrics={fabrics} excludedIds={excludedIds} onSelect={onSelect} />
      ) : (
        <LoadingState label="Opening your stash" />
      )}
    </Dialog>
  );
}
