import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { LoadingState } from '../../components/EmptyState.jsx';
import { Screen } from '../../components/Screen.jsx';
import { ScreenList } from '../../components/ScreenList.jsx';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { useSlicedTask } from '../../hooks/useSlicedTask.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import { formatCount } from '../../utils/measure/index.js';
import { buildCoverageChanges } from '../../utils/shopping/coverage.js';
import { saveFabric } from '../../utils/stash/index.js';
import { GroupHeading, PreviewRow } from './PreviewRows.jsx';
import { PreviewSummary } from './PreviewSummary.jsx';

// What needs a decision comes first.
const STATUS_ORDER = ['invalid', 'owned', 'similar', 'new'];
const DEFAULT_INCLUSION = { invalid: false, owned: false, similar: true, new: true };

/** Each status that has rows gives a heading item, `{ status, rowCount }`, followed by its rows. */
function listItems(rows) {
  return STATUS_ORDER.flatMap(status => {
    const group = rows.filter(row => row.status === status);
    return group.length > 0 ? [{ status, rowCount: group.length }, ...group] : [];
  });
}

/** `file` is `{ name, ignoredHeadings, createPreviewTask }`. */
export function ImportPreview({ file, onCancel }) {
  const navigation = useNavigation();
  const measure = useMeasure();
  const runTransaction = useTransaction();
  const { showToast } = useFeedback();
  const [bareLengthUnit, setBareLengthUnit] = useState(null);
  const [inclusion, setInclusion] = useState(DEFAULT_INCLUSION);
  const { result: rows } = useSlicedTask(
    useCallback(() => file.createPreviewTask({ measure, bareLengthUnit }), [file, measure, bareLengthUnit]),
  );
  const items = useMemo(() => rows && listItems(rows), [rows]);
  const fabrics = rows?.filter(row => inclusion[row.status]).map(row => row.fabric) ?? [];
  const fabricCountText = formatCount(fabrics.length, 'fabric');

  async function importFabrics() {
    const commit = await runTransaction(transaction =>
      fabrics.flatMap(fabric => saveFabric(transaction, fabric)),
    );
    if (!commit) return;
    const undoImport = () =>
      runTransaction(transaction => buildCoverageChanges(transaction, { fabricChanges: commit.undoChanges }));
    showToast(`${fabricCountText} added to your stash.`, { label: 'Undo', onPress: undoImport });
    navigation.popTo('Stash');
  }

  function renderItem({ item }) {
    if (item.rowNumber) return <PreviewRow row={item} measure={measure} />;
    const setIsIncluded = isIncluded => setInclusion({ ...inclusion, [item.status]: isIncluded });
    return <GroupHeading {...item} isIncluded={inclusion[item.status]} onChange={setIsIncluded} />;
  }

  const footerActions = [
    { label: 'Cancel', variant: 'outline', onPress: onCancel },
    ...(fabrics.length > 0 ? [{ label: `Add ${fabricCountText}`, onPress: importFabrics }] : []),
  ];

  return (
    <Screen title="Check your import" isScrollable={false} footerActions={footerActions}>
      {rows ? (
        <ScreenList
          tabIndex={0}
          data={items}
          extraData={inclusion}
          keyExtractor={item => String(item.rowNumber ?? item.status)}
          getItemType={item => (item.rowNumber ? 'row' : 'heading')}
          renderItem={renderItem}
          ListHeaderComponent={
            <PreviewSummary
              file={file}
              rows={rows}
              includedCount={fabrics.length}
              bareLengthUnit={bareLengthUnit}
              onUnitChange={setBareLengthUnit}
            />
          }
        />
      ) : (
        <LoadingState label="Reading your spreadsheet" />
      )}
    </Screen>
  );
}
