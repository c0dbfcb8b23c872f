import { Image, StyleSheet } from 'react-native';
import { BLOCKS } from '../../../constants/blocks.js';
import { ARRANGEMENT_LABELS } from '../../../constants/quiltPlan.js';
import { RADII } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/useColors.js';
import { getBlockSampleUri } from '../../../utils/plan/picture/samples.js';
import { IconTile } from '../IconTile.jsx';
import { PictureChoice } from './PictureChoice.jsx';

const PICTURE_SIZE = 56;

function BlockSample({ blockKey, arrangement }) {
  const colors = useColors();
  return (
    <Image
      aria-hidden
      source={{ uri: getBlockSampleUri(blockKey, arrangement) }}
      fadeDuration={0}
      style={[styles.picture, { borderColor: colors.border }]}
    />
  );
}

/** `item` is a key of BLOCKS, or null for no block. */
export function BlockChoice({ item, ...props }) {
  return (
    <PictureChoice label={BLOCKS[item]?.name ?? 'None'} numberOfLines={3} {...props}>
      {item ? <BlockSample blockKey={item} /> : <IconTile icon="cancel" size={PICTURE_SIZE} />}
    </PictureChoice>
  );
}

/** `item` is a key of ARRANGEMENT_LABELS, shown with `blockKey`. */
export function ArrangementChoice({ item, blockKey, ...props }) {
  return (
    <PictureChoice label={ARRANGEMENT_LABELS[item]} numberOfLines={1} {...props}>
      <BlockSample blockKey={blockKey} arrangement={item} />
    </PictureChoice>
  );
}

const styles = StyleSheet.create({
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: RADII.sm, borderWidth: 1 },
});
