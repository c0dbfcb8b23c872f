import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.jsx';
import { RADII } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';

/** An icon in the shape of a swatch. */
export function IconTile({ icon, size }) {
  const colors = useColors();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors.surfaceMuted }]}>
      <Icon name={icon} color="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.sm },
});
