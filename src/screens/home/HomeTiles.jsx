import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.jsx';
import { QuiltBlock } from '../../components/drawing/QuiltBlock.jsx';
import { Text } from '../../components/Text.jsx';
import { COLORWAYS, SPACING } from '../../constants/theme.js';
import { useColumnCount } from '../../hooks/useColumnCount.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useRecordCount, useRecords } from '../../hooks/useRecords.js';
import { calculators } from '../../utils/calculators/index.js';
import { formatCount } from '../../utils/measure/index.js';

const MIN_TILE_WIDTH = 140;
const MAX_COLUMNS = 3;

function useTiles() {
  const toBuyCount = useRecords('shoppingItems').filter(item => item.status === 'to_buy').length;
  const inProgressCount = useRecords('projects').filter(project => project.status !== 'finished').length;
  const fabricCount = useRecordCount('fabrics');
  return [
    {
      route: 'ValueCheck',
      title: 'Value Check',
      subtitle: 'Contrast or blend?',
      motif: 'hourglass',
      colors: COLORWAYS.gray,
    },
    {
      route: 'Calculators',
      title: 'Calculators',
      subtitle: `${calculators.length}, with diagrams`,
      motif: 'pinwheel',
      colors: COLORWAYS.indigo,
    },
    {
      route: 'FinishPlanner',
      title: 'Finish Planner',
      subtitle: 'Back, bind, batting',
      motif: 'economy',
      colors: COLORWAYS.sage,
    },
    {
      route: 'Stash',
      title: 'Stash',
      subtitle: fabricCount > 0 ? formatCount(fabricCount, 'fabric') : 'Add your fabrics',
      motif: 'ninePatch',
      colors: COLORWAYS.madder,
    },
    {
      route: 'ShoppingList',
      title: 'Shopping List',
      subtitle: toBuyCount > 0 ? `${toBuyCount} to buy` : 'Nothing to buy',
      motif: 'geese',
      colors: COLORWAYS.gold,
    },
    {
      route: 'Projects',
      title: 'Projects',
      subtitle: inProgressCount > 0 ? `${inProgressCount} in progress` : 'Start a quilt',
      motif: 'star',
      colors: COLORWAYS.indigo,
    },
  ];
}

export function HomeTiles() {
  const navigation = useNavigation();
  const { contentWidth } = useLayout();
  const columnCount = useColumnCount(MIN_TILE_WIDTH, { maxCount: MAX_COLUMNS });
  const width = Math.floor((contentWidth - (columnCount - 1) * SPACING.md) / columnCount);

  return (
    <View style={styles.grid}>
      {useTiles().map(({ route, title, subtitle, motif, colors }) => (
        <Card key={route} onPress={() => navigation.navigate(route)} style={[styles.tile, { width }]}>
          <QuiltBlock motif={motif} colors={colors} size={42} />
          <View>
            <Text variant="strong">{title}</Text>
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { padding: SPACING.md, gap: 6 },
});
