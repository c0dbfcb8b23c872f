import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { Button } from './Button.jsx';
import { Perle } from './perle/Perle.jsx';
import { Heading, Text } from './Text.jsx';

/** An empty or error state. `actions` are Button props, and say what to do next. */
export function EmptyState({ title, message, mood, actions = [] }) {
  return (
    <View style={styles.container}>
      <Perle size={96} mood={mood} />
      <Heading align="center">{title}</Heading>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      {actions.map(action => (
        <Button key={action.label} {...action} />
      ))}
    </View>
  );
}

export function LoadingState({ label }) {
  const colors = useColors();
  return (
    <View testID="loading" style={styles.container}>
      <ActivityIndicator aria-label={label} size="large" color={colors.primary} />
      <Text color="textMuted" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.sm,
  },
});
