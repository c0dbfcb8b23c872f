import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { DeclaredFields } from '../../components/fields/DeclaredFields.jsx';
import { ProjectPickerDialog, ProjectSelectField } from '../../components/projects/ProjectPicker.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Text } from '../../components/Text.jsx';
import { SPACING } from '../../constants/theme.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useRecord, useRecordStore } from '../../hooks/useRecords.js';
import { createOptions } from '../../utils/fields/options.js';
import {
  BACKING_FABRIC_FIELDS,
  BATTING_SIZE_FIELDS,
  BINDING_FIELDS,
  SIZE_FIELDS,
} from '../../utils/finishing/fields.js';
import { calculateBacking, calculateBatting, calculateBinding } from '../../utils/finishing/finishPlan.js';
import { describeOversize } from '../../utils/finishing/squareness.js';
import { sortDescending } from '../../utils/storage/sortRecords.js';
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
const TAB_OPTIONS = createOptions(TAB_LABELS);

/** The results that `tab` shows, by the role of their need. */
function getTabResults(tab, { getResult }) {
  if (tab === 'checklist') return {};
  if (tab === 'batting') return { Batting: getResult(calculateBatting, BATTING_SIZE_FIELDS) };
  return {
    Backing: getResult(calculateBacking, BACKING_FABRIC_FIELDS),
    Binding: getResult(calculateBinding, BINDING_FIELDS),
  };
}

function ProjectSize({ form: { plannedSize, measure }, onEdit }) {
  const { isLargeText } = useLayout();
  return (
    <View style={[styles.sizeRow, !isLargeText && styles.compactRow]}>
      <Text>
        Quilt top:{' '}
        <Text variant="strong">{measure.formatSize(plannedSize.widthIn, plannedSize.lengthIn)}</Text>
      </Text>
      <Button variant="text" label="Change size" onPress={onEdit} style={styles.sizeButton} />
    </View>
  );
}

function FinishPlanner({ project, selectedTab, navigation, onSelectProject, onSelectTab }) {
  const form = useFinishForm(project);
  // A tapped tab or control paints before the results are calculated and rendered.
  const tab = useDeferredValue(selectedTab);
  const deferredForm = useDeferredValue(form);
  const { listedRoles, addRolesToList, saveToProject } = useFinishActions(project, form);
  const [isPickingProject, setIsPickingProject] = useState(false);
  const hasQuiltPlan = useRecord('quiltPlans', project?.id) !== null;
  const results = useMemo(() => getTabResults(tab, deferredForm), [tab, deferredForm]);
  const oversizeNote = describeOversize(form.inputs, form.plannedSize, form.measure);
  const openProjectPicker = () => setIsPickingProject(true);

  function getFooterActions() {
    if (tab === 'checklist') {
      const openHandover = () => navigation.navigate('HandoverSheet', { projectId: project.id });
      return project ? [{ label: 'Handover sheet', onPress: openHandover }] : [];
    }
    const roles = Object.keys(results);
    const disabled = Object.values(results).some(result => result.errors);
    // Listed amounts follow the choices, so there is nothing to update.
    const listAction = roles.every(role => listedRoles.includes(role))
      ? { label: 'View list', onPress: () => navigation.navigate('ShoppingList') }
      : { label: 'Add to list', disabled, onPress: () => addRolesToList(roles) };
    return project
      ? [listAction]
      : [{ label: 'Save to project', variant: 'outline', disabled, onPress: openProjectPicker }, listAction];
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
      <ProjectSelectField value={project?.id ?? null} onChange={onSelectProject} />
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
      <Tabs options={TAB_OPTIONS} value={selectedTab} onChange={onSelectTab} />
      {tab !== 'checklist' && oversizeNote && (
        <Text variant="caption" color="textMuted">
          {oversizeNote}
        </Text>
      )}
      {tab === 'backing' && (
        <BackingTab
          form={form}
          deferredForm={deferredForm}
          backing={results.Backing}
          binding={results.Binding}
        />
      )}
      {tab === 'batting' && <BattingTab form={form} batting={results.Batting} />}
      {tab === 'checklist' && project && (
        <Checklist project={project} overhangIn={form.inputs.overhangIn} measure={form.measure} />
      )}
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

function findLatestUnfinishedProject(store) {
  return sortDescending(store.listRecords('projects'), 'updatedAt').find(
    ({ status }) => status !== 'finished',
  );
}

/**
 * Route parameters, both optional: `projectId`, which defaults to the latest unfinished project, and `tab`, the
 * key in TAB_LABELS of the initial tab.
 */
export function FinishPlannerScreen({ navigation, route }) {
  const store = useRecordStore();
  const [defaultProjectId, setDefaultProjectId] = useState(() => findLatestUnfinishedProject(store)?.id);
  const [tab, setTab] = useState(
    Object.keys(TAB_LABELS).includes(route.params?.tab) ? route.params.tab : 'backing',
  );
  const project = useRecord('projects', route.params?.projectId ?? defaultProjectId);

  function selectProject(projectId) {
    setDefaultProjectId(projectId);
    navigation.setParams({ projectId: projectId ?? undefined });
  }

  return (
    <FinishPlanner
      key={project?.id}
      project={project}
      selectedTab={tab}
      navigation={navigation}
      onSelectProject={selectProject}
      onSelectTab={setTab}
    />
  );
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
