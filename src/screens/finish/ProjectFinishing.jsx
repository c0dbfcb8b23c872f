import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/Card.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Section } from '../../components/Section.jsx';
import { Text } from '../../components/Text.jsx';
import { SPACING } from '../../constants/theme.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { getChecklistProgress } from '../../utils/finishing/checklist.js';
import { selectValidChoices } from '../../utils/finishing/choices.js';
import { calculateBinding, getChosenBacking, getChosenBatting } from '../../utils/finishing/finishPlan.js';
import { createFinishInputs } from '../../utils/finishing/inputs.js';
import { describeOversize } from '../../utils/finishing/squareness.js';
import { getProjectSize } from '../../utils/projects/getProjectSize.js';
import { ChecklistProgress } from './ChecklistProgress.jsx';
import { summarizeResults } from './summarizeResults.js';
import { useChecklist } from './useChecklist.js';

function summarizeFinishing(project, finishPlan, measure) {
  const plannedSize = getProjectSize(project);
  const inputs = createFinishInputs(selectValidChoices(finishPlan?.choices ?? {}), plannedSize, measure);
  return {
    fabrics: summarizeResults({
      Backing: getChosenBacking(inputs, measure),
      Binding: calculateBinding(inputs, measure),
    }),
    batting: getChosenBatting(inputs).name,
    oversizeNote: describeOversize(inputs, plannedSize, measure),
  };
}

export function ProjectFinishing({ projectId }) {
  const navigation = useNavigation();
  const measure = useMeasure();
  const project = useRecord('projects', projectId);
  // The planner saves on each tap while it covers this screen, and must not wait for this recalculation.
  const finishPlan = useDeferredValue(useRecord('finishPlans', projectId));
  const summary = useMemo(
    () => project && summarizeFinishing(project, finishPlan, measure),
    [project, finishPlan, measure],
  );
  const progress = getChecklistProgress(useChecklist(projectId));
  if (!project) return null;

  const openTab = tab => navigation.navigate('FinishPlanner', { projectId, tab });

  return (
    <Section title="Finishing">
      <ListCard>
        <ListRow
          icon="checkbox-multiple-blank-outline"
          title="Backing and binding"
          subtitle={summary.fabrics}
          onPress={() => openTab('backing')}
        />
        <ListRow
          icon="layers-triple-outline"
          title="Batting"
          subtitle={summary.batting}
          onPress={() => openTab('batting')}
        />
        <View style={styles.checklist}>
          <ListRow
            icon="format-list-checks"
            title="Longarm checklist"
            subtitle={progress.summary}
            onPress={() => openTab('checklist')}
          />
          <ChecklistProgress progress={progress} />
        </View>
        <ListRow
          icon="file-document-outline"
          title="Handover sheet"
          subtitle="One page for your longarmer"
          onPress={() => navigation.navigate('HandoverSheet', { projectId })}
        />
      </ListCard>
      {summary.oversizeNote && (
        <Text variant="caption" color="textMuted">
          {summary.oversizeNote}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ checklist: { paddingBottom: SPACING.md } });
