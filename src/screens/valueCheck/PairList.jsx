import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/Card.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { CollapsibleSection } from '../../components/Section.jsx';
import { Text } from '../../components/Text.jsx';
import { RADII } from '../../constants/theme.js';
import { listPairs } from '../../utils/value/comparePins.js';
import { BLEND_GAP, getGrayHex, SUBTLE_GAP } from '../../utils/value/lightness.js';

const RELATION_VERBS = { blends: 'blend', subtle: 'are subtle', contrasts: 'contrast' };

export const PairList = memo(function PairList({ pins }) {
  const getPinGray = number => getGrayHex(pins.find(pin => pin.number === number).lightness);
  return (
    <CollapsibleSection title="Compare every pair">
      <Text variant="caption" color="textMuted">
        Lightness runs from 0 to 100. Fabrics under {BLEND_GAP} apart blend, and up to {SUBTLE_GAP} apart are
        subtle. Light, medium and dark shift with the lighting, so trust the gaps.
      </Text>
      <ListCard>
        {listPairs(pins).map(({ numbers, gap, relation }) => (
          <ListRow
            key={numbers.join()}
            title={`${numbers.join(' and ')} ${RELATION_VERBS[relation]}`}
            subtitle={`${gap} apart`}
            trailing={
              <View style={styles.chips}>
                {numbers.map(number => (
                  <View key={number} style={[styles.chip, { backgroundColor: getPinGray(number) }]} />
                ))}
              </View>
            }
          />
        ))}
      </ListCard>
    </CollapsibleSection>
  );
});

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', borderRadius: RADII.sm, overflow: 'hidden' },
  chip: { width: 36, height: 36 },
});
