import { memo } from 'react';
import { Image, StyleSheet } from 'react-native';
import { PIXELS_PER_POINT } from '../../../constants/quiltPlan.js';
import { createPaints } from '../../../utils/plan/picture/textures.js';
import { getTileUri } from '../../../utils/plan/picture/tileImages.js';

const SIZE = 112;
const EDGE = PIXELS_PER_POINT * SIZE;

/** One block in the fabrics of `quilt`, as a guide to placing its units. */
export const SewnBlock = memo(function SewnBlock({ tile, quilt }) {
  const uri = getTileUri(
    tile,
    { width: EDGE, height: EDGE },
    createPaints(quilt, EDGE / quilt.design.blockIn),
  );
  return <Image aria-hidden source={{ uri }} style={styles.block} />;
});

const styles = StyleSheet.create({ block: { width: SIZE, height: SIZE } });
