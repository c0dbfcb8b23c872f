import { memo } from 'react';
import { Image, StyleSheet } from 'react-native';
import { RADII } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/useColors.js';
import { getBlockSampleUri } from '../../../utils/plan/picture/samples.js';

/** A small picture of a block, or of several in `arrangement`, in fixed colors that keep its shapes clear. */
export const BlockPicture = memo(function BlockPicture({ blockKey, arrangement, size }) {
  const colors = useColors();
  return (
    <Image
      aria-hidden
      source={{ uri: getBlockSampleUri(blockKey, arrangement) }}
      fadeDuration={0}
      style={[styles.picture, { width: size, height: size, borderColor: colors.border }]}
    />
  );
});

const styles = StyleSheet.create({ picture: { borderRadius: RADII.sm, borderWidth: 1 } });
