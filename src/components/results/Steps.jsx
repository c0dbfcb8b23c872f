import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { StitchedRows } from '../Card.jsx';
import { Text } from '../Text.jsx';

/** Each step is `{ text, result? }`. A result that does not fit beside its text moves down whole. */
export function Steps({ steps }) {
  return (
    <StitchedRows>
      {steps.map(({ text, result }, index) => (
        <View key={index} accessible style={styles.step}>
          <Text>{result ? `${text}: ` : text}</Text>
          {result ? <Text variant="strong">{result}</Text> : null}
        </View>
      ))}
    </StitchedRows>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: SPACING.sm },
});
