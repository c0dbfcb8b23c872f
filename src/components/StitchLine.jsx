import { memo } from 'react';
import { View } from 'react-native';
import { useColors } from '../hooks/useColors.js';

/** iOS dashes a border only when all four sides have it, so this clips a dashed box to its top edge. */
export const StitchLine = memo(function StitchLine({ color, thickness = 1, style }) {
  const colors = useColors();
  return (
    <View style={[{ height: thickness, overflow: 'hidden' }, style]}>
      <View
        style={{
          height: 4 * thickness,
          borderWidth: thickness,
          borderStyle: 'dashed',
          borderColor: color ?? colors.stitch,
        }}
      />
    </View>
  );
});
