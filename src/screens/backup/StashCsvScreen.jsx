import { useContext, useState } from 'react';
import { Button } from '../../components/Button.jsx';
import { PerleNote } from '../../components/perle/PerleNote.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Section } from '../../components/Section.jsx';
import { Text } from '../../components/Text.jsx';
import { MAX_CSV_MEGABYTES, MAX_CSV_ROWS_LABEL } from '../../constants/transferLimits.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useRecordCount } from '../../hooks/useRecords.js';
import { AppContext } from '../../hooks/useServices.js';
import { CsvError } from '../../utils/csv/CsvError.js';
import { formatCount } from '../../utils/measure/index.js';
import { ExampleSheet } from './ExampleSheet.jsx';
import { ImportPreview } from './ImportPreview.jsx';
import { EXPORT_FAILURE_MESSAGE } from './useExportBackup.js';
import { useNotice } from './useNotice.js';

const READ_FAILURE_MESSAGE =
  'It could not be read. If it is in a cloud drive, download it first, then try again.';

const loadCsvModule = () => import('../../utils/csv/index.js');

export function StashCsvScreen() {
  const app = useContext(AppContext);
  const { showToast } = useFeedback();
  const showNotice = useNotice();
  const fabricCount = useRecordCount('fabrics');
  const [pickedFile, setPickedFile] = useState(null);

  async function chooseFile() {
    try {
      const { pickStashCsv, previewImport } = await loadCsvModule();
      const file = await pickStashCsv(app.services);
      if (!file) return;
      const { listRecords } = await app.recordStore.captureRecords();
      const stash = { fabrics: listRecords('fabrics'), projects: listRecords('projects') };
      setPickedFile({
        name: file.name,
        ignoredHeadings: file.table.ignoredHeadings,
        createPreviewTask: options => previewImport(file.table, { ...stash, ...options }),
      });
    } catch (error) {
      console.warn('CSV import failed', error);
      showNotice({
        title: 'That file cannot be imported',
        message: error instanceof CsvError ? error.message : READ_FAILURE_MESSAGE,
      });
    }
  }

  async function exportFile() {
    try {
      const { exportStashCsv } = await loadCsvModule();
      if (await exportStashCsv(app)) showToast('Spreadsheet saved.');
    } catch (error) {
      console.warn('CSV export failed', error);
      showNotice({ title: 'The spreadsheet was not saved', message: EXPORT_FAILURE_MESSAGE });
    }
  }

  if (pickedFile) return <ImportPreview file={pickedFile} onCancel={() => setPickedFile(null)} />;

  return (
    <Screen title="Stash spreadsheet">
      <Section title="Import">
        <PerleNote>
          Already keep a list? Save it as CSV. Three columns are enough, and you check every row before it is
          added.
        </PerleNote>
        <ExampleSheet />
        <Text variant="caption" color="textMuted">
          Value, Cut, Width, Length, Quantity, Fiber, Designer line and Notes are read too. Up to{' '}
          {MAX_CSV_ROWS_LABEL} rows and {MAX_CSV_MEGABYTES} MB.
        </Text>
        <Button icon="file-table-outline" label="Choose a CSV file" onPress={chooseFile} />
      </Section>
      {fabricCount > 0 && (
        <Section title="Export">
          <Text>
            One row for each fabric, for Excel, Numbers or Google Sheets. Photos are only in a backup.
          </Text>
          <Button
            variant="outline"
            icon="tray-arrow-down"
            label={`Export ${formatCount(fabricCount, 'fabric')}`}
            onPress={exportFile}
          />
        </Section>
      )}
    </Screen>
  );
}
