import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme.js';

/** The scrolling body of a tool. `footer` holds what large text displaces from above it. */
export function Panel({ footer, children }) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {children}
      {footer}
    </ScrollView>
  );
}

/** Lays steppers two to a row, or one when they do not fit. */
export function StepperRow(props) {
  return <View style={styles.row} {...props} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
