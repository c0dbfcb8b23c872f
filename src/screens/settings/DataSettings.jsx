import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { ListCard } from '../../components/Card.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Section } from '../../components/Section.jsx';
import { useFeedback } from '../../hooks/useFeedback.js';
import { AppContext } from '../../hooks/useServices.js';
import { useRetryableWrite } from '../../hooks/useTransaction.js';
import { deleteAllData } from '../../utils/backup/deleteAllData.js';

export function DataSettings() {
  const navigation = useNavigation();
  const app = useContext(AppContext);
  const runWrite = useRetryableWrite();
  const { confirmAction, showToast } = useFeedback();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Delete all data?',
      message:
        'Everything you have saved in Piecewise, photos included, is removed from this phone. This cannot be undone. Your subscription, and backup files that you saved elsewhere, stay as they are.',
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runWrite(async () => {
      await deleteAllData(app);
      showToast('All data deleted.');
      navigation.popToTop();
    });
  }

  return (
    <Section title="Your data">
      <ListCard>
        <ListRow
          icon="backup-restore"
          title="Back up and restore"
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon="table-large"
          title="Import or export your stash"
          onPress={() => navigation.navigate('StashCsv')}
        />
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
