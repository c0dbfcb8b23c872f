import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/Card.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Section } from '../../components/Section.jsx';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { useRetryableWrite } from '../../hooks/useTransaction.js';

export function DataSettings() {
  const navigation = useNavigation();
  const store = useRecordStore();
  const runWrite = useRetryableWrite();
  const { confirmAction, showToast } = useFeedback();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Delete all data?',
      message:
        'Everything you have saved in Piecewise is removed from this phone. This cannot be undone. Your subscription stays as it is.',
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runWrite(async () => {
      await store.deleteAllRecords();
      showToast('All data deleted.');
      navigation.popToTop();
    });
  }

  return (
    <Section title="Your data">
      <ListCard>
        <ListRow
          icon="trash-can-outline"
          color="danger"
          title="Delete all data"
          trailing={null}
          onPress={confirmDeletion}
        />
      </ListCard>
    </Section>
  );
}
