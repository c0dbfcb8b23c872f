import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.jsx';
import { FabricSwatch } from '../../components/stash/FabricSwatch.jsx';
import { Text } from '../../components/Text.jsx';
import { SPACING } from '../../constants/theme.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { formatStockAmount } from '../../utils/stash/fabricAmount.js';
import { formatFabricColor, getFabricLightness } from '../../utils/stash/fabricColor.js';
import { getGrayHex } from '../../utils/value/lightness.js';

export const CARD_MARGIN = 6;

/** The gray of the fabric's lightness, with a small swatch that tells which fabric it is. */
function GrayPicture({ fabric }) {
  return (
    <View
      testID="gray-picture"
      style={[
        styles.picture,
        styles.grayPicture,
        { backgroundColor: getGrayHex(getFabricLightness(fabric)) },
      ]}
    >
      <FabricSwatch fabric={fabric} size={30} />
    </View>
  );
}

export const FabricCard = memo(function FabricCard({ fabric, reservations = [], isGray }) {
  const navigation = useNavigation();
  const measure = useMeasure();
  return (
    <Card
      testID="fabric-card"
      onPress={() => navigation.navigate('Fabric', { fabricId: fabric.id })}
      style={styles.card}
    >
      {isGray ? <GrayPicture fabric={fabric} /> : <FabricSwatch fabric={fabric} style={styles.picture} />}
      <View style={styles.text}>
        <Text variant="strong" numberOfLines={2}>
          {fabric.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {`${formatFabricColor(fabric)}\n${formatStockAmount(fabric, reservations, measure)}`}
        </Text>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, margin: CARD_MARGIN, padding: 0, gap: 0, overflow: 'hidden' },
  picture: { height: 120 },
  grayPicture: { alignItems: 'flex-end', justifyContent: 'flex-end', padding: SPACING.sm },
  text: { gap: 2, paddingHorizontal: SPACING.md, paddingTop: 6, paddingBottom: 10 },
});
