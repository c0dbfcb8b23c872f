import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { Screen } from '../../components/Screen.jsx';
import { RequestSummary } from './RequestSummary.jsx';
import { useStatusDisplay } from './useStatusDisplay.js';

/** Follows the status of the request that was just submitted. */
export function RequestConfirmation({ request, onEdit, onClose }) {
  const navigation = useNavigation();
  const { title, mood, getExplanation } = useStatusDisplay(request.status);
  const footerActions =
    request.status === 'failed'
      ? [{ label: 'Edit message', onPress: () => onEdit(request) }]
      : [
          { label: 'Write another', variant: 'outline', onPress: onClose },
          { label: 'Done', onPress: navigation.canGoBack() ? navigation.goBack : onClose },
        ];

  return (
    <Screen title="Support" footerActions={footerActions}>
      <View style={styles.content}>
        <View role="status" aria-live="polite">
          <EmptyState title={title} message={getExplanation(request)} mood={mood} />
        </View>
        <Card>
          <RequestSummary request={request} maxMessageLines={6} />
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
