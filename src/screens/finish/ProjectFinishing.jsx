import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/Card.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Section } from '../../components/Section.jsx';
import { SPACING } from '../../constants/theme.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { getChecklistProgress } from '../../utils/finishing/checklist.js';
import { completeChoices, selectValidChoices } from '../../utils/finishing/choices.js';
import {
  calculateBinding,
  createFinishingEntries,
  getChosenBacking,
  getChosenBatting,
} from '../../utils/finishing/finishPlan.js';
import { ChecklistProgress } from './ChecklistProgress.jsx';
import { OutdatedListBanner } from './OutdatedListBanner.jsx';
import { summarizeResults } from './summarizeResults.js';
import { useChecklist } from './useChecklist.js';

export function ProjectFinishing({ projectId }) {
  const navigation = useNavigation();
  const measure = useMeasure();
  const project = useRecord('projects', projectId);
  const finishPlan = useRecord('finishPlans', projectId);
  const progress = getChecklistProgress(useChecklist(projectId));
  if (!project) return null;

  const choices = completeChoices(selectValidChoices(finishPlan?.choices ?? {}), measure);
  const inputs = { ...choices, widthIn: project.finishedWidthIn, lengthIn: project.finishedLengthIn };
  const openTab = tab => navigation.navigate('FinishPlanner', { projectId, tab });

  return (
    <Section title="Finishing">
      <ListCard>
        <ListRow
          icon="checkbox-multiple-blank-outline"
          title="Backing and binding"
          subtitle={summarizeResults({
            Backing: getChosenBacking(inputs, measure),
            Binding: calculateBinding(inputs, measure),
          })}
          onPress={() => openTab('backing')}
        />
        <ListRow
          icon="layers-triple-outline"
          title="Batting"
          subtitle={getChosenBatting(inputs).name}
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
      <OutdatedListBanner projectId={projectId} entries={createFinishingEntries(inputs, measure)} />
    </Section>
  );
}

const styles = StyleSheet.create({ checklist: { paddingBottom: SPACING.md } });
