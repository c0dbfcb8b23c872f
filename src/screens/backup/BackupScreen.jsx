import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/Card.jsx';
import { LoadingState } from '../../components/EmptyState.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { PerleNote } from '../../components/perle/PerleNote.jsx';
import { AnswerCard } from '../../components/results/AnswerCard.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Section } from '../../components/Section.jsx';
import { MAX_BACKUP_GIGABYTES } from '../../constants/transferLimits.js';
import { useRecordStore, useRecordStoreState } from '../../hooks/useRecords.js';
import { countContents } from '../../utils/backup/countContents.js';
import { formatCount } from '../../utils/measure/index.js';
import { formatDate } from '../../utils/text/formatDate.js';
import { UndoCopyCard } from './UndoCopyCard.jsx';
import { useBackupHistory } from './useBackupHistory.js';
import { useExportBackup } from './useExportBackup.js';
import { useRestoreBackup } from './useRestoreBackup.jsx';

function describeLastBackup(history) {
  if (!history) return 'Your work';
  return history.lastBackupTime ? `Backed up ${formatDate(history.lastBackupTime)}` : 'No backup yet';
}

function describeContents(records) {
  const parts = countContents(records)
    .filter(({ count }) => count > 0)
    .map(({ noun, count }) => formatCount(count, noun).replace(/ /g, '\u00a0'));
  return parts.length > 0
    ? `On this phone: ${parts.join(', ')}.`
    : 'There are no projects or fabrics on this phone yet.';
}

export function BackupScreen() {
  const navigation = useNavigation();
  const store = useRecordStore();
  const contents = useRecordStoreState(({ isFullyLoaded }) =>
    isFullyLoaded ? describeContents(store) : null,
  );
  const [history, reloadHistory] = useBackupHistory();
  const exporter = useExportBackup();
  const restorer = useRestoreBackup();

  if (!contents) {
    return (
      <Screen title="Backup">
        <LoadingState label="Counting your fabrics" />
      </Screen>
    );
  }

  return (
    <Screen
      title="Backup"
      footerActions={[
        {
          label: 'Save a backup',
          icon: 'tray-arrow-down',
          onPress: () => exporter.exportBackup().then(reloadHistory),
        },
      ]}
    >
      <AnswerCard headline={describeLastBackup(history)} detail={contents} />
      <PerleNote>
        One file holds all your work, photos and settings. Keep it off this phone, in a cloud drive or on a
        computer.
      </PerleNote>
      <Section title="Restore">
        <ListCard>
          <ListRow
            icon="backup-restore"
            title="Restore a backup"
            subtitle={`You see what it replaces before anything changes. Files up to ${MAX_BACKUP_GIGABYTES}\u00a0GB.`}
            onPress={() => restorer.restoreFromFile().then(reloadHistory)}
          />
        </ListCard>
        {history?.undoCopies.map(undoCopy => (
          <UndoCopyCard
            key={undoCopy.path}
            undoCopy={undoCopy}
            onRestore={() => restorer.restoreUndoCopy(undoCopy).then(reloadHistory)}
            onDeleted={reloadHistory}
          />
        ))}
      </Section>
      <Section title="Spreadsheets">
        <ListCard>
          <ListRow
            icon="table-large"
            title="Import or export your stash"
            subtitle="For Excel, Numbers or Google Sheets"
            onPress={() => navigation.navigate('StashCsv')}
          />
        </ListCard>
      </Section>
      {exporter.progressDialog}
      {restorer.progressDialog}
    </Screen>
  );
}
