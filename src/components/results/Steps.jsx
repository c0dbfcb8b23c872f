import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { StitchedRows } from '../Card.jsx';
import { Text } from '../Text.jsx';

/** Each step is `{ text, result? }`. */
export function Steps({ steps }) {
  return (
    <StitchedRows>
      {steps.map(({ text, result }, index) => (
        <Text key={index} style={styles.step}>
          {result ? `${text}: ` : text}
          {result ? <Text variant="strong">{result}</Text> : null}
        </Text>
      ))}
    </StitchedRows>
  );
}

const styles = StyleSheet.create({ step: { paddingVertical: SPACING.sm } });
