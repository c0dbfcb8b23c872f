import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Text } from '../../components/Text.jsx';
import { CHAT_FAILURE_MESSAGES } from '../../constants/chat.js';
import { useServices } from '../../hooks/useServices.js';

function FailureLine({ icon = 'alert-circle-outline', reason }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={20} color="danger" />
      <Text variant="caption" color="danger">
        Failed to send. {reason}
      </Text>
    </View>
  );
}

function OfflineNotice() {
  const navigation = useNavigation();
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(false);
  useEffect(() => {
    network.isOnline().then(setIsOnline);
    return network.subscribeToReconnect(() => setIsOnline(true));
  }, [network]);

  if (isOnline) return <FailureLine reason="There was no connection at the time." />;
  return (
    <>
      <FailureLine icon="wifi-off" reason={CHAT_FAILURE_MESSAGES.offline} />
      <Button
        variant="text"
        icon="calculator-variant-outline"
        label="Calculators work offline"
        onPress={() => navigation.navigate('Calculators')}
      />
    </>
  );
}

/** Says why a question failed. */
export function FailureNotice({ failureCode }) {
  return failureCode === 'offline' ? (
    <OfflineNotice />
  ) : (
    <FailureLine reason={CHAT_FAILURE_MESSAGES[failureCode]} />
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: 6, maxWidth: '100%' } });
