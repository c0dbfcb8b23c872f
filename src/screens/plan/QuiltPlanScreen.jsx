import { lazy, Suspense } from 'react';
import { EmptyState, LoadingState } from '../../components/EmptyState.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useRecord, useRecordStoreState } from '../../hooks/useRecords.js';

// The editor imports the image codecs, which stay out of the start-up path.
const PlanEditor = lazy(async () => ({ default: (await import('./PlanEditor.jsx')).PlanEditor }));

function LoadingScreen() {
  return (
    <Screen title="Quilt plan">
      <LoadingState label="Laying out your quilt" />
    </Screen>
  );
}

/** Route parameters: `projectId`. */
export function QuiltPlanScreen({ navigation, route }) {
  const project = useRecord('projects', route.params?.projectId);
  const isStashLoaded = useRecordStoreState(state => state.isFullyLoaded);

  if (!project) {
    return (
      <Screen title="Quilt plan">
        <EmptyState
          mood="thinking"
          title="A plan needs a project"
          message="Open one of your projects, or create one, and plan its quilt from there."
          actions={[{ label: 'Go to projects', onPress: () => navigation.replace('Projects') }]}
        />
      </Screen>
    );
  }
  if (!isStashLoaded) return <LoadingScreen />;
  return (
    <Suspense fallback={<LoadingScreen />}>
      <PlanEditor key={project.id} projectId={project.id} />
    </Suspense>
  );
}
