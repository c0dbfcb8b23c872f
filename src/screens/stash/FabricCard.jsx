import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.jsx';
import { FabricSwatch } from '../../components/stash/FabricSwatch.jsx';
import { Text } from '../../components/Text.jsx';
import { SPACING } from '../../constants/theme.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { formatStockAmount } from '../../utils/stash/fabricAmount.js';
import { formatFabricColor } from '../../utils/stash/fabricColor.js';
import { GraySwatch } from './GraySwatch.jsx';

export const CARD_MARGIN = 6;

export const FabricCard = memo(function FabricCard({ fabric, reservations = [], isGray }) {
  const navigation = useNavigation();
  const measure = useMeasure();
  return (
    <Card
      testID="fabric-card"
      onPress={() => navigation.navigate('Fabric', { fabricId: fabric.id })}
      style={styles.card}
    >
      {isGray ? (
        <GraySwatch fabric={fabric} style={styles.picture} />
      ) : (
        <FabricSwatch fabric={fabric} style={styles.picture} />
      )}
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
  text: { gap: 2, paddingHorizontal: SPACING.md, paddingTop: 6, paddingBottom: 10 },
});
