import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Text } from '../../components/Text.jsx';
import { CHAT_FAILURE_MESSAGES } from '../../constants/chat.js';
import { RADII, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';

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
          <View style={styles.failure}>
            <Icon
              name={failureCode === 'offline' ? 'wifi-off' : 'alert-circle-outline'}
              size={20}
              color="danger"
            />
            <Text variant="caption" color="danger">
              Failed to send. {CHAT_FAILURE_MESSAGES[failureCode]}
            </Text>
          </View>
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
  failure: { flexDirection: 'row', gap: 6, maxWidth: '100%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.xs },
});
