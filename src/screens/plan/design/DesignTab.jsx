import { memo, startTransition, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/useColors.js';
import { useFeedback } from '../../../hooks/useFeedback.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useStableCallback } from '../../../hooks/useStableCallback.js';
import { listBlendingPairs } from '../../../utils/plan/blendingPairs.js';
import { isBlockTurnable } from '../../../utils/plan/blockGeometry.js';
import { createTurnEdit } from '../../../utils/plan/designEdits.js';
import { BlockPanel } from './BlockPanel.jsx';
import { BordersPanel } from './BordersPanel.jsx';
import { FabricsPanel } from './FabricsPanel.jsx';
import { LayoutPanel } from './LayoutPanel.jsx';
import { QuiltCaption } from './QuiltCaption.jsx';
import { QuiltPicture } from './QuiltPicture.jsx';
import { SizePanel } from './SizePanel.jsx';
import { ToolBar } from './ToolBar.jsx';

const TOOLS = {
  block: { label: 'Block', icon: 'star-four-points-outline', Panel: memo(BlockPanel) },
  size: { label: 'Size', icon: 'ruler-square', Panel: memo(SizePanel) },
  layout: { label: 'Layout', icon: 'rhombus-split-outline', Panel: memo(LayoutPanel) },
  borders: { label: 'Borders', icon: 'checkbox-intermediate', Panel: memo(BordersPanel) },
  fabrics: { label: 'Fabrics', icon: 'palette-swatch-outline', Panel: memo(FabricsPanel) },
};

/** The header, tabs, caption and tool bar. The picture takes a share of the height that they leave. */
const FIXED_HEIGHT = 300;
const PICTURE_HEIGHT_RATIO = 0.58;
const MIN_PICTURE_HEIGHT = 80;
/** A row of chips over a row of named swatches. */
const MIN_PANEL_HEIGHT = 124;
/** In a lower panel, nothing shows of a second row of swatches. */
const MIN_FULL_PANEL_HEIGHT = 190;

export const DesignTab = memo(function DesignTab({ projectId, quilt, tool, onToolChange, onEdit }) {
  const colors = useColors();
  const { height, contentWidth, isLargeText } = useLayout();
  const insets = useSafeAreaInsets();
  const { showToast } = useFeedback();
  const [isGray, setIsGray] = useState(false);
  const [markedPosition, setMarkedPosition] = useState(null);
  const [lastTurn, setLastTurn] = useState(null);
  const blendingPairs = useMemo(() => listBlendingPairs(quilt), [quilt]);
  const { Panel } = TOOLS[useDeferredValue(tool)];
  const isDrawnGray = useDeferredValue(isGray);
  const sharedHeight = height - insets.top - insets.bottom - FIXED_HEIGHT;
  const pictureHeight = Math.max(
    MIN_PICTURE_HEIGHT,
    Math.round(Math.min(sharedHeight * PICTURE_HEIGHT_RATIO, sharedHeight - MIN_PANEL_HEIGHT)),
  );

  const turnBlock = useStableCallback(({ row, column, tile }) => {
    if (!isBlockTurnable(tile.blockKey)) {
      showToast('This block looks the same whichever way it is turned.');
      return;
    }
    startTransition(() => {
      setLastTurn(previous => ({ row, column, id: (previous?.id ?? 0) + 1 }));
      onEdit(design => createTurnEdit(design, { row, column }));
    });
  });

  const caption = (
    <QuiltCaption quilt={quilt} blendingPairs={blendingPairs} isGray={isGray} onGrayChange={setIsGray} />
  );
  return (
    <>
      <View style={[styles.pictureContainer, { height: pictureHeight }]}>
        <QuiltPicture
          quilt={quilt}
          isGray={isDrawnGray}
          lastTurn={lastTurn}
          maxWidth={contentWidth}
          maxHeight={pictureHeight}
          markedPosition={tool === 'layout' ? markedPosition : null}
          onBlockPress={turnBlock}
        />
      </View>
      {!isLargeText && <View style={styles.caption}>{caption}</View>}
      <View style={[styles.sheet, { backgroundColor: colors.surface, borderColor: colors.border }]}>
        <Panel
          projectId={projectId}
          quilt={quilt}
          isCompact={sharedHeight - pictureHeight < MIN_FULL_PANEL_HEIGHT && !isLargeText}
          footer={isLargeText ? caption : null}
          markedPosition={markedPosition}
          onMark={setMarkedPosition}
          onTurn={turnBlock}
          onEdit={onEdit}
        />
      </View>
      <ToolBar tools={TOOLS} value={tool} onChange={onToolChange} />
    </>
  );
});

const styles = StyleSheet.create({
  pictureContainer: { alignItems: 'center', justifyContent: 'center', marginTop: SPACING.sm },
  caption: { paddingHorizontal: SPACING.lg },
  sheet: { flex: 1, marginTop: SPACING.sm, borderWidth: 1, borderRadius: RADII.lg, overflow: 'hidden' },
});
