import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip.jsx';
import { Perle } from '../../../components/perle/Perle.jsx';
import { PerleNote } from '../../../components/perle/PerleNote.jsx';
import { Text } from '../../../components/Text.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { SPACING, TOUCH_TARGET } from '../../../constants/theme.js';
import { useFeedback } from '../../../hooks/useFeedback.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useMeasure } from '../../../hooks/useSettings.js';
import { formatCount } from '../../../utils/measure/index.js';
import { findTurnableBlockKey } from '../../../utils/plan/blockGeometry.js';
import { describeBlending, getDesignTitle } from '../../../utils/plan/describeDesign.js';
import { formatTopSize } from '../../../utils/plan/quiltSize.js';

const MIN_WIDE_CAPTION_WIDTH = 340;

function getNote(design, [pair], isNarrow) {
  if (pair) return isNarrow ? 'Some fabrics blend' : `${pair[0].name} and ${pair[1].name} blend`;
  return findTurnableBlockKey(design) ? 'Tap a block to turn it' : getDesignTitle(design);
}

/** The top's size, Perle's warning about `blendingPairs`, and the switch to gray. */
export function QuiltCaption({ quilt: { design, grid }, blendingPairs, isGray, onGrayChange }) {
  const measure = useMeasure();
  const { isLargeText, contentWidth } = useLayout();
  const isNarrow = contentWidth < MIN_WIDE_CAPTION_WIDTH;
  const { showPrompt } = useFeedback();
  const hasBlending = blendingPairs.length > 0;
  // A caption of constant height keeps the controls under it from moving between two taps.
  const numberOfLines = isLargeText ? undefined : 1;

  function explainBlending() {
    showPrompt({
      title: 'Close in value',
      content: <PerleNote mood="thinking">{describeBlending(blendingPairs)}</PerleNote>,
      actions: [{ label: 'OK', value: true }],
    });
  }

  return (
    <View style={[styles.caption, isLargeText && styles.wrapped]}>
      <View aria-live="polite" style={isLargeText ? styles.wideText : styles.text}>
        <Text testID="quilt-size" numberOfLines={numberOfLines}>
          <Text variant="strong">{formatTopSize(design, measure)}</Text>
          {` · ${formatCount(grid.blocks.length, 'block')}`}
        </Text>
        <Text variant="caption" color={hasBlending ? 'danger' : 'textMuted'} numberOfLines={numberOfLines}>
          {getNote(design, blendingPairs, isNarrow)}
        </Text>
      </View>
      {hasBlending && (
        <Touchable
          aria-label="Perle’s note on fabrics that blend"
          onPress={explainBlending}
          style={styles.perle}
        >
          <Perle size={32} mood="thinking" />
        </Touchable>
      )}
      <Chip
        role="switch"
        icon={isNarrow ? null : 'circle-half-full'}
        label="Gray"
        isSelected={isGray}
        onPress={() => onGrayChange(!isGray)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.sm },
  wrapped: { flexWrap: 'wrap', paddingTop: 0 },
  text: { flex: 1 },
  wideText: { width: '100%' },
  perle: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
