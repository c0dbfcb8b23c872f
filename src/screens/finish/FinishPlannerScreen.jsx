import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { DeclaredFields } from '../../components/fields/DeclaredFields.jsx';
import { ProjectPickerDialog, ProjectSelectField } from '../../components/projects/ProjectPicker.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Text } from '../../components/Text.jsx';
import { SPACING } from '../../constants/theme.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useRecord } from '../../hooks/useRecords.js';
import { createOptions } from '../../utils/fields/options.js';
import {
  BACKING_FABRIC_FIELDS,
  BATTING_SIZE_FIELDS,
  BINDING_FIELDS,
  SIZE_FIELDS,
} from '../../utils/finishing/fields.js';
import { calculateBacking, calculateBatting, calculateBinding } from '../../utils/finishing/finishPlan.js';
import { BackingTab } from './BackingTab.jsx';
import { BattingTab } from './BattingTab.jsx';
import { Checklist } from './Checklist.jsx';
import { SquarenessCheck } from './SquarenessCheck.jsx';
import { summarizeResults } from './summarizeResults.js';
import { Tabs } from './Tabs.jsx';
import { useFinishActions } from './useFinishActions.js';
import { useFinishForm } from './useFinishForm.js';

const TAB_LABELS = {
  backing: 'Backing and Binding',
  batting: 'Batting Helper',
  checklist: 'Longarm Checklist',
};

/** The results that `tab` shows, by the role of their need. */
function getTabResults(tab, { getResult }) {
  if (tab === 'checklist') return {};
  if (tab === 'batting') return { Batting: getResult(calculateBatting, BATTING_SIZE_FIELDS) };
  return {
    Backing: getResult(calculateBacking, BACKING_FABRIC_FIELDS),
    Binding: getResult(calculateBinding, BINDING_FIELDS),
  };
}

function ProjectSize({ form, onEdit }) {
  const { isLargeText } = useLayout();
  return (
    <View style={[styles.sizeRow, !isLargeText && styles.compactRow]}>
      <Text>
        Quilt top:{' '}
        <Text variant="strong">{form.measure.formatSize(form.inputs.widthIn, form.inputs.lengthIn)}</Text>
      </Text>
      <Button variant="text" label="Change size" onPress={onEdit} style={styles.sizeButton} />
    </View>
  );
}

function FinishPlanner({ project, selectedTab, navigation }) {
  // The tapped tab paints before its content renders.
  const tab = useDeferredValue(selectedTab);
  const form = useFinishForm(project);
  const { listedRoles, addRolesToList, saveToProject } = useFinishActions(project, form);
  const [isPickingProject, setIsPickingProject] = useState(false);
  const hasQuiltPlan = useRecord('quiltPlans', project?.id) !== null;
  const results = getTabResults(tab, form);
  const openProjectPicker = () => setIsPickingProject(true);

  function getFooterActions() {
    if (tab === 'checklist') {
      const openHandover = () => navigation.navigate('HandoverSheet', { projectId: project.id });
      return project ? [{ label: 'Handover sheet', onPress: openHandover }] : [];
    }
    const roles = Object.keys(results);
    const disabled = Object.values(results).some(result => result.errors);
    const addAction = {
      label: roles.every(role => listedRoles.includes(role)) ? 'Update list' : 'Add to list',
      disabled,
      onPress: () => addRolesToList(roles),
    };
    return project
      ? [addAction]
      : [{ label: 'Save to project', variant: 'outline', disabled, onPress: openProjectPicker }, addAction];
  }

  function saveToPickedProject(projectId) {
    setIsPickingProject(false);
    return saveToProject(projectId);
  }

  return (
    <Screen
      title="Finish Planner"
      keyboardSummary={summarizeResults(results)}
      footerActions={getFooterActions()}
    >
      <ProjectSelectField
        value={project?.id ?? null}
        onChange={projectId => navigation.setParams({ projectId: projectId ?? undefined })}
      />
      {project ? (
        <ProjectSize
          form={form}
          onEdit={() =>
            navigation.navigate(hasQuiltPlan ? 'QuiltPlan' : 'ProjectEditor', { projectId: project.id })
          }
        />
      ) : (
        <DeclaredFields {...form.getFieldProps(SIZE_FIELDS)} />
      )}
      <Tabs
        options={createOptions(TAB_LABELS)}
        value={selectedTab}
        onChange={nextTab => navigation.setParams({ tab: nextTab })}
      />
      {tab === 'backing' && <BackingTab form={form} backing={results.Backing} binding={results.Binding} />}
      {tab === 'batting' && <BattingTab form={form} batting={results.Batting} />}
      {tab === 'checklist' && project && <Checklist project={project} />}
      {tab === 'checklist' && !project && (
        <EmptyState
          title="Each quilt has its own checklist"
          message="Save this one as a project to tick things off and print a handover sheet."
          actions={[{ label: 'Save to project', onPress: openProjectPicker }]}
        />
      )}
      {tab === 'checklist' && <SquarenessCheck project={project} form={form} />}
      {isPickingProject && (
        <ProjectPickerDialog
          title="Save to project"
          newProjectValues={{ finishedWidthIn: form.values.widthIn, finishedLengthIn: form.values.lengthIn }}
          onSelect={saveToPickedProject}
          onDismiss={() => setIsPickingProject(false)}
        />
      )}
    </Screen>
  );
}

/** Route parameters, both optional: `projectId`, and `tab` (a key of TAB_LABELS). */
export function FinishPlannerScreen({ navigation, route }) {
  const project = useRecord('projects', route.params?.projectId);
  const tab = Object.keys(TAB_LABELS).includes(route.params?.tab) ? route.params.tab : 'backing';
  return <FinishPlanner key={project?.id} project={project} selectedTab={tab} navigation={navigation} />;
}

const styles = StyleSheet.create({
  sizeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  compactRow: { marginVertical: -SPACING.md },
  sizeButton: { paddingHorizontal: SPACING.xs },
});
