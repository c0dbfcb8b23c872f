import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { StitchedRows } from '../../../components/Card.jsx';
import { CheckRow } from '../../../components/fields/CheckRow.jsx';
import { Text } from '../../../components/Text.jsx';
import { SPACING } from '../../../constants/theme.js';
import { SewnBlock } from './SewnBlock.jsx';

const Instructions = memo(function Instructions({ instructions, color }) {
  return instructions.map((instruction, index) => (
    <View key={index} style={styles.instruction}>
      <Text color="textMuted" style={styles.number}>{`${index + 1}.`}</Text>
      <Text color={color} style={styles.text}>
        {instruction}
      </Text>
    </View>
  ));
});

/**
 * Each step is `{ key, text, detail?, instructions?, tile? }`. A `tile` is drawn in the fabrics of `quilt`.
 * Calls `onChange(key, isCompleted)`.
 */
export function StepChecklist({ steps, quilt, completedKeys, onChange }) {
  return (
    <StitchedRows>
      {steps.map(({ key, text, detail, instructions, tile }, index) => {
        const isCompleted = completedKeys.includes(key);
        const color = isCompleted ? 'textMuted' : 'text';
        return (
          <CheckRow key={index} isChecked={isCompleted} onChange={isChecked => onChange(key, isChecked)}>
            <Text variant={detail || instructions ? 'strong' : 'body'} color={color}>
              {text}
            </Text>
            {detail ? (
              <Text variant="caption" color="textMuted">
                {detail}
              </Text>
            ) : null}
            {tile && <SewnBlock tile={tile} quilt={quilt} />}
            {instructions && <Instructions instructions={instructions} color={color} />}
          </CheckRow>
        );
      })}
    </StitchedRows>
  );
}

const styles = StyleSheet.create({
  instruction: { flexDirection: 'row', gap: SPACING.xs, marginTop: SPACING.sm },
  number: { flexShrink: 0, minWidth: SPACING.lg },
  text: { flex: 1 },
});
