import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { ListCard } from '../../components/Card.jsx';
import { LoadingState } from '../../components/EmptyState.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Section } from '../../components/Section.jsx';
import { FabricPickerDialog } from '../../components/stash/FabricPickerDialog.jsx';
import { FabricRow } from '../../components/stash/FabricRow.jsx';
import { useDeferredFabrics, useReservationsByFabric } from '../../hooks/useFabrics.js';
import { useProjectRecords } from '../../hooks/useRecords.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import { listTotals } from '../../utils/shopping/describeItems.js';
import { setProjectLink } from '../../utils/stash/fabricChanges.js';
import { createFabricFilter, sortFabrics } from '../../utils/stash/queryFabrics.js';

/** The fabrics that are linked to a project or reserved for it, and what is still to buy. */
export function ProjectFabrics({ projectId }) {
  const navigation = useNavigation();
  const measure = useMeasure();
  const runTransaction = useTransaction();
  const fabrics = useDeferredFabrics();
  const reservationsByFabric = useReservationsByFabric();
  const openItems = useProjectRecords('shoppingItems', projectId).filter(item => item.status === 'to_buy');
  const [isPicking, setIsPicking] = useState(false);
  const projectFabrics = useMemo(
    () =>
      sortFabrics((fabrics ?? []).filter(createFabricFilter({ projectId }, reservationsByFabric)), 'name'),
    [fabrics, projectId, reservationsByFabric],
  );

  async function linkFabric(fabric) {
    if (await runTransaction(transaction => setProjectLink(transaction, fabric.id, projectId, true)))
      setIsPicking(false);
  }

  function openEditor() {
    setIsPicking(false);
    navigation.navigate('FabricEditor', { projectId });
  }

  return (
    <Section title="Fabrics">
      <ListCard>
        {!fabrics && <LoadingState label="Opening your stash" />}
        {projectFabrics.map(fabric => (
          <FabricRow
            key={fabric.id}
            fabric={fabric}
            reservations={reservationsByFabric.get(fabric.id)}
            onPress={() => navigation.navigate('Fabric', { fabricId: fabric.id })}
          />
        ))}
        {projectFabrics.length > 1 && (
          <ListRow
            icon="contrast-box"
            title="Compare them in gray"
            onPress={() => navigation.navigate('Stash', { projectId, view: 'gray' })}
          />
        )}
        {openItems.length > 0 && (
          <ListRow
            icon="cart-outline"
            title="Still to buy"
            subtitle={listTotals(openItems, measure).join(' · ')}
            onPress={() => navigation.navigate('ShoppingList', { projectId })}
          />
        )}
        <ListRow
          icon="plus"
          color="primary"
          title="Add a fabric"
          trailing={null}
          onPress={() => (fabrics?.length === 0 ? openEditor() : setIsPicking(true))}
        />
      </ListCard>
      {isPicking && (
        <FabricPickerDialog
          title="Add a fabric"
          excludedIds={projectFabrics.map(fabric => fabric.id)}
          actions={[{ label: 'New fabric', variant: 'outline', onPress: openEditor }]}
          onSelect={linkFabric}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}
