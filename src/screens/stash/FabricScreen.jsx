import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button.jsx';
import { ListCard } from '../../components/Card.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Section } from '../../components/Section.jsx';
import { useReservationsByFabric } from '../../hooks/useFabrics.js';
import { useNavigateBack } from '../../hooks/useNavigateBack.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import { useUndoableChange } from '../../hooks/useUndoableChange.js';
import { removeItem } from '../../utils/shopping/clearItems.js';
import { deleteFabric, setProjectLink } from '../../utils/stash/fabricChanges.js';
import { recordFabricUse, recordItemUse } from '../../utils/stash/usageChanges.js';
import { FabricLoader } from './FabricLoader.jsx';
import { FabricSummary } from './FabricSummary.jsx';
import { ProjectLinks } from './ProjectLinks.jsx';
import { RecordUseDialog } from './RecordUseDialog.jsx';
import { ReservationRow } from './ReservationRow.jsx';

function FabricDetails({ fabric }) {
  const navigation = useNavigation();
  const navigateBack = useNavigateBack();
  const store = useRecordStore();
  const runTransaction = useTransaction();
  const runUndoableChange = useUndoableChange();
  const reservations = useReservationsByFabric().get(fabric.id) ?? [];
  const [isRecordingUse, setIsRecordingUse] = useState(false);

  async function removeFromStash(message, buildChanges) {
    if (!(await runUndoableChange(message, buildChanges))) return;
    setIsRecordingUse(false);
    if (!store.getRecord('fabrics', fabric.id)) navigateBack();
  }

  const markItemUsed = item =>
    removeFromStash('Taken out of your stash.', transaction => recordItemUse(transaction, item.id));
  const releaseItem = item =>
    runUndoableChange('No longer reserved.', transaction => removeItem(transaction, item.id));

  return (
    <Screen
      title={fabric.name}
      footerActions={[
        { label: 'Record use', variant: 'outline', onPress: () => setIsRecordingUse(true) },
        { label: 'Edit', onPress: () => navigation.navigate('FabricEditor', { fabricId: fabric.id }) },
      ]}
    >
      <FabricSummary fabric={fabric} reservations={reservations} />
      {reservations.length > 0 && (
        <Section title="Reserved for">
          <ListCard>
            {reservations.map(reservation => (
              <ReservationRow
                key={reservation.item.id}
                fabric={fabric}
                reservation={reservation}
                reservations={reservations}
                onUse={markItemUsed}
                onRelease={releaseItem}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <ProjectLinks
        projectIds={fabric.projectIds}
        onChange={(projectId, isLinked) =>
          runTransaction(transaction => setProjectLink(transaction, fabric.id, projectId, isLinked))
        }
      />
      <Button
        variant="dangerText"
        icon="trash-can-outline"
        label="Delete fabric"
        onPress={() =>
          removeFromStash(`${fabric.name} deleted.`, transaction => deleteFabric(transaction, fabric.id))
        }
      />
      {isRecordingUse && (
        <RecordUseDialog
          fabric={fabric}
          reservations={reservations}
          onUseForItem={markItemUsed}
          onRecord={lengthsIn =>
            removeFromStash('Taken out of your stash.', transaction =>
              recordFabricUse(transaction, fabric.id, lengthsIn),
            )
          }
          onDismiss={() => setIsRecordingUse(false)}
        />
      )}
    </Screen>
  );
}

/** Route parameters: `fabricId`. */
export function FabricScreen({ route }) {
  return (
    <FabricLoader fabricId={route.params?.fabricId}>
      {fabric => <FabricDetails fabric={fabric} />}
    </FabricLoader>
  );
}
