import { useState } from 'react';
import { Card } from '../../components/Card.jsx';
import { Dialog } from '../../components/Dialog.jsx';
import { Section } from '../../components/Section.jsx';
import { StitchLine } from '../../components/StitchLine.jsx';
import { Text } from '../../components/Text.jsx';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useMessaging } from '../../hooks/useMessaging.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import { deleteRecord } from '../../utils/storage/changes.js';
import { listSubmittedRequests } from '../../utils/support/supportRecords.js';
import { RequestSummary } from './RequestSummary.jsx';
import { useStatusDisplay } from './useStatusDisplay.js';

function RequestDialog({ request, onEdit, onDismiss }) {
  const { supportOutbox } = useMessaging();
  const { showToast } = useFeedback();
  const runTransaction = useTransaction();
  const { title, getExplanation } = useStatusDisplay(request.status);

  async function removeRequest() {
    const commit = await runTransaction(() => [deleteRecord('supportRequests', request.id)]);
    if (!commit) return;
    const undoRemoval = () => runTransaction(() => commit.undoChanges).then(supportOutbox.flushQueue);
    showToast('Removed from this phone', { label: 'Undo', onPress: undoRemoval });
  }

  const editAction = { label: 'Edit', variant: 'primary', onPress: () => onEdit(request) };
  const actions = [
    { label: 'Remove', variant: 'dangerText', onPress: removeRequest },
    { label: 'Close', onPress: onDismiss },
    ...(request.status === 'failed' ? [editAction] : []),
  ];

  return (
    <Dialog title={title} onDismiss={onDismiss} actions={actions}>
      <Text color="textMuted">{getExplanation(request)}</Text>
      <StitchLine />
      <Text selectable>{request.message}</Text>
    </Dialog>
  );
}

export function RequestList({ onEdit }) {
  const requests = listSubmittedRequests(useRecords('supportRequests'));
  const [selectedId, setSelectedId] = useState(null);
  const selectedRequest = requests.find(({ id }) => id === selectedId);
  // Otherwise undoing a removal would reopen the dialog.
  if (selectedId && !selectedRequest) setSelectedId(null);
  if (requests.length === 0) return null;

  return (
    <Section title="Your requests">
      {requests.map(request => (
        <Card key={request.id} onPress={() => setSelectedId(request.id)}>
          <RequestSummary request={request} maxMessageLines={2} />
        </Card>
      ))}
      {selectedRequest && (
        <RequestDialog request={selectedRequest} onEdit={onEdit} onDismiss={() => setSelectedId(null)} />
      )}
    </Section>
  );
}
