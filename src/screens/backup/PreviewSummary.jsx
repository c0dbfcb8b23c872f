import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner.jsx';
import { Card } from '../../components/Card.jsx';
import { Chip, ChipRow } from '../../components/Chip.jsx';
import { AnswerCard } from '../../components/results/AnswerCard.jsx';
import { Text } from '../../components/Text.jsx';
import { SPACING } from '../../constants/theme.js';
import { formatCount } from '../../utils/measure/index.js';

const UNIT_QUESTION = 'Some lengths have no unit. What are they in?';
const UNIT_LABELS = { yd: 'Yards', m: 'Meters', in: 'Inches', cm: 'cm' };

export function PreviewSummary({ file, rows, includedCount, bareLengthUnit, onUnitChange }) {
  const skippedCount = rows.length - includedCount;
  const source = `${formatCount(rows.length, 'row')} in ${file.name}`;
  return (
    <View style={styles.summary}>
      <AnswerCard
        headline={includedCount > 0 ? `${formatCount(includedCount, 'fabric')} to add` : 'Nothing to add'}
        detail={skippedCount > 0 ? `${source} · ${skippedCount} left out` : source}
      />
      {(bareLengthUnit !== null || rows.some(row => row.needsUnit)) && (
        <Card>
          <Text variant="strong">{UNIT_QUESTION}</Text>
          <ChipRow role="radiogroup" aria-label={UNIT_QUESTION}>
            {Object.entries(UNIT_LABELS).map(([unit, label]) => (
              <Chip
                key={unit}
                role="radio"
                label={label}
                isSelected={unit === bareLengthUnit}
                onPress={() => onUnitChange(unit)}
              />
            ))}
          </ChipRow>
        </Card>
      )}
      {file.ignoredHeadings.length > 0 && (
        <Banner text={`Columns that are not imported: ${file.ignoredHeadings.join(', ')}.`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACING.md } });
