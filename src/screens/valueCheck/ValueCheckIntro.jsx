import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/Card.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { PerleNote } from '../../components/perle/PerleNote.jsx';
import { Heading } from '../../components/Text.jsx';
import { PALETTE, RADII, SPACING } from '../../constants/theme.js';
import { getGrayHex, getHexLightness } from '../../utils/value/lightness.js';

const { cream, madder, sage } = PALETTE;
const NINE_PATCH = [
  [madder, sage, madder],
  [sage, cream, sage],
  [madder, sage, madder],
];

const TIPS = [
  {
    icon: 'view-grid-outline',
    title: 'Lay your fabrics side by side',
    subtitle: 'Flat, and all in one photo',
  },
  { icon: 'weather-sunny', title: 'Find even light', subtitle: 'Daylight is best, with no flash or shadows' },
  { icon: 'pin-outline', title: 'Tap each fabric to pin it', subtitle: 'See them ranked from light to dark' },
];

function NinePatch({ isGray = false }) {
  return (
    <View style={styles.block}>
      {NINE_PATCH.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.blockRow}>
          {row.map((color, columnIndex) => (
            <View
              key={columnIndex}
              style={[
                styles.square,
                { backgroundColor: isGray ? getGrayHex(getHexLightness(color)) : color },
              ]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

export function ValueCheckIntro() {
  return (
    <>
      <View
        role="img"
        accessible
        aria-label="A red and green nine-patch, whose squares merge in gray"
        style={styles.blocks}
      >
        <NinePatch />
        <NinePatch isGray />
      </View>
      <Heading>Will they contrast or blend?</Heading>
      <PerleNote>Red and green look nothing alike, until you see them in gray.</PerleNote>
      <ListCard>
        {TIPS.map(tip => (
          <ListRow key={tip.title} {...tip} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  blocks: { flexDirection: 'row', gap: SPACING.sm },
  block: { flex: 1, aspectRatio: 1, borderRadius: RADII.lg, overflow: 'hidden' },
  blockRow: { flex: 1, flexDirection: 'row' },
  square: { flex: 1 },
});
