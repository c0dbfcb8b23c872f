import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { StitchedRows } from '../../../components/Card.jsx';
import { CheckRow } from '../../../components/fields/CheckRow.jsx';
import { Text } from '../../../components/Text.jsx';
import { SPACING } from '../../../constants/theme.js';
import { SewnBlock } from './SewnBlock.jsx';

/** As wide as the checkbox of a CheckRow, so that instructions line up with its label. */
const NUMBER_WIDTH = 28;

const Instructions = memo(function Instructions({ instructions, tile, quilt, color }) {
  return (
    <View style={styles.instructions}>
      {tile && (
        <View style={styles.block}>
          <SewnBlock tile={tile} quilt={quilt} />
        </View>
      )}
      {instructions.map((instruction, index) => (
        <View key={index} accessible style={styles.instruction}>
          <Text color="textMuted" align="center" style={styles.number}>{`${index + 1}.`}</Text>
          <Text color={color} style={styles.text}>
            {instruction}
          </Text>
        </View>
      ))}
    </View>
  );
});

/**
 * Each step is `{ key, text, detail?, instructions?, tile? }`. A `tile` is drawn over the instructions, in the
 * fabrics of `quilt`. Calls `onChange(key, isCompleted)`.
 */
export function StepChecklist({ steps, quilt, completedKeys, onChange }) {
  return (
    <StitchedRows>
      {steps.map(({ key, text, detail, instructions, tile }, index) => {
        const isCompleted = completedKeys.includes(key);
        const color = isCompleted ? 'textMuted' : 'text';
        return (
          <View key={index}>
            <CheckRow isChecked={isCompleted} onChange={isChecked => onChange(key, isChecked)}>
              <Text variant={detail || instructions ? 'strong' : 'body'} color={color}>
                {text}
              </Text>
              {detail ? (
                <Text variant="caption" color="textMuted">
                  {detail}
                </Text>
              ) : null}
            </CheckRow>
            {instructions && (
              <Instructions instructions={instructions} tile={tile} quilt={quilt} color={color} />
            )}
          </View>
        );
      })}
    </StitchedRows>
  );
}

const styles = StyleSheet.create({
  instructions: { gap: SPACING.sm, paddingBottom: SPACING.md },
  block: { marginLeft: NUMBER_WIDTH + SPACING.md },
  instruction: { flexDirection: 'row', gap: SPACING.md },
  number: { flexShrink: 0, minWidth: NUMBER_WIDTH },
  text: { flex: 1 },
});
