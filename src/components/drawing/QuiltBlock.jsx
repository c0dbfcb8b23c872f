import { memo } from 'react';
import { View } from 'react-native';
import { MOTIF_GRID, MOTIFS } from '../../utils/diagram/motifs.js';
import { Patch } from './Patch.jsx';

/** A decorative block. `motif` is a key of MOTIFS, and `colors` an entry of COLORWAYS. */
export const QuiltBlock = memo(function QuiltBlock({ motif, colors, size = 48 }) {
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 6,
        overflow: 'hidden',
        backgroundColor: colors[0],
      }}
    >
      {MOTIFS[motif].map((shape, index) => (
        <Patch
          key={index}
          shape={shape}
          scale={size / MOTIF_GRID}
          color={colors[shape.tone % colors.length]}
        />
      ))}
    </View>
  );
});
