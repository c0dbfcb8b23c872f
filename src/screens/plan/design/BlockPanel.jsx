import { StyleSheet } from 'react-native';
import { BLOCKS, PIECED_BLOCKS } from '../../../constants/blocks.js';
import { SPACING } from '../../../constants/theme.js';
import { useColumnCount } from '../../../hooks/useColumnCount.js';
import { useFeedback } from '../../../hooks/useFeedback.js';
import { useMeasure } from '../../../hooks/useSettings.js';
import { createBlockEdit } from '../../../utils/plan/designEdits.js';
import { BlockChoice } from './BlockChoice.jsx';
import { ChoiceList } from './ChoiceList.jsx';

const BLOCK_KEYS = Object.keys(PIECED_BLOCKS);
const MIN_COLUMN_WIDTH = 86;
const MIN_COLUMN_COUNT = 2;
const INITIAL_ROW_COUNT = 3;

export function BlockPanel({ quilt: { design }, footer, onEdit }) {
  const { units } = useMeasure();
  const { showToast } = useFeedback();
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH, { minCount: MIN_COLUMN_COUNT });

  function selectBlock(blockKey) {
    // Choosing the current block again keeps its turns.
    const edit = blockKey === design.blockKey ? {} : createBlockEdit(design, blockKey, units);
    if (design.alternateKey && edit.alternateKey === null)
      showToast(
        `${BLOCKS[design.alternateKey].name} has no size in common with it, so it no longer alternates.`,
      );
    onEdit(edit);
  }

  return (
    <ChoiceList
      // FlatList cannot change its column count while mounted.
      key={columnCount}
      role="radiogroup"
      aria-label="Block"
      items={BLOCK_KEYS}
      itemWidth={`${100 / columnCount}%`}
      Choice={BlockChoice}
      isItemSelected={blockKey => blockKey === design.blockKey}
      onSelect={selectBlock}
      numColumns={columnCount}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={1}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.md, gap: SPACING.sm } });
