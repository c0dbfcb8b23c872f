import { ListCard } from '../../components/Card.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Section } from '../../components/Section.jsx';
import { DataSettings } from './DataSettings.jsx';
import { MeasurementSettings } from './MeasurementSettings.jsx';
import { SubscriptionSettings } from './SubscriptionSettings.jsx';

export function SettingsScreen({ navigation }) {
  return (
    <Screen title="Settings">
      <MeasurementSettings />
      <SubscriptionSettings />
      <DataSettings />
      <Section title="Help">
        <ListCard>
          <ListRow
            icon="email-outline"
            title="Contact support"
            onPress={() => navigation.navigate('Support')}
          />
          <ListRow icon="file-document-outline" title="Terms" onPress={() => navigation.navigate('Terms')} />
          <ListRow
            icon="shield-lock-outline"
            title="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
