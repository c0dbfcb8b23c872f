import { Banner } from '../../components/Banner.jsx';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { PerleNote } from '../../components/perle/PerleNote.jsx';
import { ProjectCard } from '../../components/projects/ProjectCard.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Section } from '../../components/Section.jsx';
import { Text } from '../../components/Text.jsx';
import { useEntitlement } from '../../hooks/useEntitlement.js';
import { useProjects, useRecordStoreState } from '../../hooks/useRecords.js';
import { useServices } from '../../hooks/useServices.js';
import { countTrialDaysLeft } from '../../utils/billing/entitlementCache.js';
import { formatCount } from '../../utils/measure/index.js';
import { AskPerleCard } from './AskPerleCard.jsx';
import { HomeTiles } from './HomeTiles.jsx';

const RECENT_PROJECT_COUNT = 3;

function TrialNotice() {
  const daysLeft = countTrialDaysLeft(useEntitlement().entitlement, useServices().clock.getTime());
  if (daysLeft === null) return null;
  return (
    <Text variant="caption" color="textMuted" style={{ marginTop: -8 }}>
      {daysLeft === 0 ? 'Your free trial has ended' : `Free trial: ${formatCount(daysLeft, 'day')} left`}
    </Text>
  );
}

function QuarantineNotice() {
  const count = useRecordStoreState(state => state.quarantinedCount);
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      text={`${formatCount(count, 'saved item')} could not be read. We kept a copy aside, and the rest of your work is fine.`}
    />
  );
}

export function HomeScreen({ navigation }) {
  const projects = useProjects();
  return (
    <Screen
      title="Piecewise"
      isRoot
      headerActions={[
        { icon: 'cog-outline', label: 'Settings', onPress: () => navigation.navigate('Settings') },
      ]}
    >
      <TrialNotice />
      <QuarantineNotice />
      <AskPerleCard onPress={() => navigation.navigate('Chat')} />
      <HomeTiles />
      <Section title="Recent projects">
        {projects.slice(0, RECENT_PROJECT_COUNT).map(project => (
          <ProjectCard
            key={project.id}
            project={project}
            onPress={() => navigation.navigate('Project', { projectId: project.id })}
          />
        ))}
        {projects.length === 0 && (
          <Card>
            <PerleNote>Tell me a quilt’s size once, and I’ll fill it in everywhere.</PerleNote>
            <Button
              icon="plus"
              label="Create your first project"
              onPress={() => navigation.navigate('ProjectEditor')}
            />
          </Card>
        )}
      </Section>
    </Screen>
  );
}
