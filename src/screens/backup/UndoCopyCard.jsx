import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { Text } from '../../components/Text.jsx';
import { SPACING } from '../../constants/theme.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useServices } from '../../hooks/useServices.js';
import { useRetryableWrite } from '../../hooks/useTransaction.js';
import { formatDateTime } from './formatDateTime.js';

export function UndoCopyCard({ undoCopy, onRestore, onDeleted }) {
  const { files } = useServices();
  const { confirmAction } = useFeedback();
  const runWrite = useRetryableWrite();
  const restoredAt = formatDateTime(undoCopy.time);

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Delete this copy?',
      message: `This frees space on your phone. You will no longer be able to undo the restore of ${restoredAt}.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runWrite(() => files.deleteFile(undoCopy.path));
    await onDeleted();
  }

  return (
    <Card>
      <View>
        <Text variant="strong">Restored {restoredAt}</Text>
        <Text variant="caption" color="textMuted">
          A copy of what it replaced is on this phone.
        </Text>
      </View>
      <View style={styles.actions}>
        <Button variant="outline" icon="undo" label="Undo" onPress={onRestore} />
        <Button variant="dangerText" label="Delete copy" onPress={confirmDeletion} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm } });
