import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { NotFoundScreen } from '../../components/NotFoundScreen.jsx';
import { ProjectPickerDialog, ProjectSelectField } from '../../components/projects/ProjectPicker.jsx';
import { Screen } from '../../components/Screen.jsx';
import { findCalculator } from '../../utils/calculators/index.js';
import { getVisibleFields } from '../../utils/fields/validateFields.js';
import { MainFields, MoreOptions } from './CalculatorFields.jsx';
import { LiveResult, useDisplayedAnswer } from './LiveResult.jsx';
import { useCalculatorForm } from './useCalculatorForm.js';
import { useCatalogProject } from './useCatalogProject.js';
import { useSavedCalculation } from './useSavedCalculation.js';

/** The size to prefill a new project with: the one that the result arrives at, or else the one typed. */
function getNewProjectValues(calculator, { inputs, measure, result }) {
  if (result?.quiltSize) {
    return { finishedWidthIn: result.quiltSize.widthIn, finishedLengthIn: result.quiltSize.lengthIn };
  }
  const sizeFields = getVisibleFields(calculator.fields, inputs, measure).filter(
    field => field.projectProperty,
  );
  return Object.fromEntries(sizeFields.map(field => [field.projectProperty, inputs[field.name]]));
}

function Calculator({ calculator, params }) {
  const navigation = useNavigation();
  const form = useCalculatorForm(calculator, params);
  const calculation = useSavedCalculation(calculator, form, params.calculationId);
  const answer = useDisplayedAnswer(form);
  const [isPickingProject, setIsPickingProject] = useState(false);
  const { result, lastAnswer, projectId } = form;
  useCatalogProject(projectId);
  // The project comes first only where it fills in the fields right under it.
  const startsWithQuiltSize = Boolean(calculator.fields[0].projectProperty);

  const saveAction = {
    label: 'Save to project',
    variant: 'outline',
    onPress: () => (projectId ? calculation.saveToProject(projectId) : setIsPickingProject(true)),
  };
  const addAction = { label: 'Add to list', onPress: calculation.addNeedsToList };
  const startAction = {
    label: 'Start a project',
    onPress: () => navigation.push('ProjectEditor', { inputs: getNewProjectValues(calculator, form) }),
  };
  const deleteAction = {
    icon: 'trash-can-outline',
    label: 'Delete calculation',
    onPress: calculation.deleteCalculation,
  };
  const footerActions = [
    saveAction,
    ...(lastAnswer?.result.needs.length > 0 ? [addAction] : []),
    ...(calculator.startsProject ? [startAction] : []),
  ].map(action => ({ ...action, disabled: !result || Boolean(result.errors) }));

  function saveToPickedProject(pickedProjectId) {
    setIsPickingProject(false);
    return calculation.saveToProject(pickedProjectId);
  }

  return (
    <Screen
      title={calculator.title}
      keyboardSummary={answer.headline}
      headerActions={calculation.isSavedToProject ? [deleteAction] : []}
      footerActions={footerActions}
    >
      {startsWithQuiltSize && <ProjectSelectField value={projectId} onChange={form.selectProject} />}
      <MainFields calculator={calculator} form={form} />
      {!calculator.hasOwnUnits && <MoreOptions calculator={calculator} form={form} />}
      <LiveResult answer={answer} lastAnswer={lastAnswer} />
      {!startsWithQuiltSize && <ProjectSelectField value={projectId} onChange={form.linkProject} />}
      {isPickingProject && (
        <ProjectPickerDialog
          title="Save to project"
          newProjectValues={getNewProjectValues(calculator, form)}
          onSelect={saveToPickedProject}
          onDismiss={() => setIsPickingProject(false)}
        />
      )}
    </Screen>
  );
}

/**
 * Route parameters: `calculatorKey`, and optionally `projectId`, `calculationId` or `inputs`. A setting named in
 * `inputs` overrides the user's for this calculation.
 */
export function CalculatorScreen({ navigation, route }) {
  const calculator = findCalculator(route.params?.calculatorKey);
  if (calculator)
    return <Calculator key={JSON.stringify(route.params)} calculator={calculator} params={route.params} />;
  return (
    <NotFoundScreen
      screenTitle="Calculator"
      title="That calculator is not here"
      message="It may need a newer version of Piecewise."
      action={{ label: 'See all calculators', onPress: () => navigation.replace('Calculators') }}
    />
  );
}
