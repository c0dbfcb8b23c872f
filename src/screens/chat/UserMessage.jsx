import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { Text } from '../../components/Text.jsx';
import { RADII, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { FailureNotice } from './FailureNotice.jsx';

export function UserMessage({ message, canRetry, onRetry, onEdit }) {
  const colors = useColors();
  const { text, status, failureCode } = message;
  const needsEditing = failureCode === 'rejected';

  return (
    <View testID="user-message" style={styles.message}>
      <View style={[styles.bubble, { backgroundColor: colors.hero }]}>
        <Text selectable color="onHero">
          {text}
        </Text>
      </View>
      {status === 'failed' && (
        <>
          <FailureNotice failureCode={failureCode} />
          <View style={styles.actions}>
            <Button
              variant={needsEditing ? 'outline' : 'text'}
              label="Edit"
              onPress={() => onEdit(message)}
            />
            <Button
              variant={needsEditing ? 'text' : 'outline'}
              icon="refresh"
              label="Retry"
              disabled={!canRetry}
              onPress={() => onRetry(message)}
            />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-end', gap: SPACING.sm },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.lg,
    borderBottomRightRadius: SPACING.xs,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.xs },
});
