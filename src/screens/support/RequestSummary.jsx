import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text.jsx';
import { SUPPORT_TOPICS } from '../../constants/support.js';
import { SPACING } from '../../constants/theme.js';
import { formatReference } from '../../utils/support/formatSupportRequest.js';
import { formatDate } from '../../utils/text/formatDate.js';
import { StatusBadge } from './StatusBadge.jsx';

/** `maxMessageLines` truncates the message. Omit it to show all of it. */
export function RequestSummary({ request: { id, topic, message, status, createdAt }, maxMessageLines }) {
  return (
    <View style={styles.summary}>
      <View style={styles.header}>
        <Text variant="strong">{SUPPORT_TOPICS[topic].label}</Text>
        <StatusBadge status={status} />
      </View>
      <Text numberOfLines={maxMessageLines}>{message}</Text>
      <Text variant="caption" color="textMuted">
        {formatDate(createdAt)} · Reference {formatReference(id)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
