import { useEffect, useState } from 'react';
import { LoadingState } from '../../components/EmptyState.jsx';
import { NotFoundScreen } from '../../components/NotFoundScreen.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useRecord, useRecordStoreState } from '../../hooks/useRecords.js';
import { yieldToEventLoop } from '../../utils/async/timing.js';

/** The editor imports the image codecs, so it is loaded on first use. Returns undefined until then. */
function usePlanEditor() {
  const [{ PlanEditor, error }, setOutcome] = useState({});
  useEffect(() => {
    yieldToEventLoop()
      .then(() => import('./PlanEditor.jsx'))
      .then(setOutcome, loadError => setOutcome({ error: loadError }));
  }, []);
  if (error) throw error;
  return PlanEditor;
}

/** Route parameters: `projectId`. */
export function QuiltPlanScreen({ navigation, route }) {
  const project = useRecord('projects', route.params?.projectId);
  const isStashLoaded = useRecordStoreState(state => state.isFullyLoaded);
  const PlanEditor = usePlanEditor();

  if (!project) {
    return (
      <NotFoundScreen
        screenTitle="Quilt plan"
        title="A plan needs a project"
        message="Open one of your projects, or create one, and plan its quilt from there."
        action={{ label: 'Go to projects', onPress: () => navigation.replace('Projects') }}
      />
    );
  }
  if (!PlanEditor || !isStashLoaded) {
    return (
      <Screen title="Quilt plan">
        <LoadingState label="Laying out your quilt" />
      </Screen>
    );
  }
  return <PlanEditor key={project.id} projectId={project.id} />;
}
