import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { NotFoundScreen } from '../../components/NotFoundScreen.jsx';
import { ProjectThumbnail } from '../../components/projects/ProjectThumbnail.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Text } from '../../components/Text.jsx';
import { SPACING } from '../../constants/theme.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useRetainedRecord } from '../../hooks/useRetainedRecord.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import { deleteProject } from '../../utils/projects/projectChanges.js';
import { ProjectFinishing } from '../finish/ProjectFinishing.jsx';
import { ProjectPlan } from '../plan/ProjectPlan.jsx';
import { ProjectFabrics } from '../stash/ProjectFabrics.jsx';
import { ProjectValueChecks } from '../valueCheck/ProjectValueChecks.jsx';
import { ProjectCalculations } from './ProjectCalculations.jsx';
import { ProjectStatusField } from './ProjectStatusField.jsx';

function ProjectSummary({ project }) {
  const { formatSize } = useMeasure();
  const { isLargeText } = useLayout();
  return (
    <View style={styles.summary}>
      {!isLargeText && <ProjectThumbnail project={project} size={96} />}
      <View style={styles.summaryText}>
        <Text variant="title">{formatSize(project.finishedWidthIn, project.finishedLengthIn)}</Text>
        <ProjectStatusField project={project} />
      </View>
    </View>
  );
}

/** Route parameters: `projectId`. */
export function ProjectScreen({ navigation, route }) {
  const projectId = route.params?.projectId;
  const project = useRetainedRecord('projects', projectId);
  const runTransaction = useTransaction();
  const { confirmAction } = useFeedback();

  if (!project) {
    return (
      <NotFoundScreen
        screenTitle="Project"
        title="This project is gone"
        message="It has been deleted."
        action={{ label: 'Go home', onPress: () => navigation.popToTop() }}
      />
    );
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: `Delete ${project.name}?`,
      message: 'Everything saved in this project goes with it. Your stash and shopping list stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await runTransaction(transaction => deleteProject(transaction, projectId))))
      navigation.goBack();
  }

  return (
    <Screen
      title={project.name}
      headerActions={[
        {
          icon: 'pencil-outline',
          label: 'Edit project',
          onPress: () => navigation.navigate('ProjectEditor', { projectId }),
        },
      ]}
    >
      <ProjectSummary project={project} />
      <ProjectPlan projectId={projectId} />
      <ProjectFinishing projectId={projectId} />
      <ProjectFabrics projectId={projectId} />
      <ProjectValueChecks projectId={projectId} />
      <ProjectCalculations projectId={projectId} />
      <Button
        variant="dangerText"
        icon="trash-can-outline"
        label="Delete project"
        onPress={confirmDeletion}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  summaryText: { flex: 1, gap: SPACING.sm },
});
