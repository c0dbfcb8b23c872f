import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState.jsx';
import { DeclaredFields } from '../../components/fields/DeclaredFields.jsx';
import { PerleNote } from '../../components/perle/PerleNote.jsx';
import { ProjectPickerDialog, ProjectSelectField } from '../../components/projects/ProjectPicker.jsx';
import { CalculationResult } from '../../components/results/CalculationResult.jsx';
import { Screen } from '../../components/Screen.jsx';
import { findCalculator } from '../../utils/calculators/index.js';
import { getVisibleFields } from '../../utils/fields/validateFields.js';
import { CalculatorOptions } from './CalculatorOptions.jsx';
import { useCalculatorForm } from './useCalculatorForm.js';
import { useSavedCalculation } from './useSavedCalculation.js';

function Calculator({ calculator, params }) {
  const form = useCalculatorForm(calculator, params);
  const calculation = useSavedCalculation(calculator, form, params.calculationId);
  const [isPickingProject, setIsPickingProject] = useState(false);
  const { inputs, result, projectId } = form;
  const fields = getVisibleFields(calculator.fields, inputs);
  const sizeFields = fields.filter(field => field.projectProperty);
  const hasErrors = Boolean(result.errors);

  const saveAction = {
    label: 'Save to project',
    variant: 'outline',
    disabled: hasErrors,
    onPress: () => (projectId ? calculation.saveToProject(projectId) : setIsPickingProject(true)),
  };
  const addAction = { label: 'Add to list', onPress: calculation.addNeedsToList };
  const deleteAction = {
    icon: 'trash-can-outline',
    label: 'Delete calculation',
    onPress: calculation.deleteCalculation,
  };

  function saveToPickedProject(pickedProjectId) {
    setIsPickingProject(false);
    return calculation.saveToProject(pickedProjectId);
  }

  return (
    <Screen
      title={calculator.title}
      keyboardSummary={result.headline}
      headerActions={calculation.isSavedToProject ? [deleteAction] : []}
      footerActions={result.needs?.length > 0 ? [saveAction, addAction] : [saveAction]}
    >
      <ProjectSelectField value={projectId} onChange={form.selectProject} />
      <DeclaredFields
        fields={fields.filter(field => !field.advanced)}
        values={inputs}
        errors={result.errors}
        measure={form.measure}
        onChange={form.setInput}
      />
      {hasErrors ? (
        <PerleNote mood="thinking">Fix the marked field and I’ll work it out.</PerleNote>
      ) : (
        <CalculationResult result={result} />
      )}
      <CalculatorOptions
        calculator={calculator}
        fields={fields.filter(field => field.advanced)}
        form={form}
      />
      {isPickingProject && (
        <ProjectPickerDialog
          title="Save to project"
          newProjectValues={Object.fromEntries(
            sizeFields.map(field => [field.projectProperty, inputs[field.name]]),
          )}
          onSelect={saveToPickedProject}
          onDismiss={() => setIsPickingProject(false)}
        />
      )}
    </Screen>
  );
}

/** Route parameters: `calculatorKey`, and optionally `projectId`, `calculationId` or `inputs`. */
export function CalculatorScreen({ navigation, route }) {
  const calculator = findCalculator(route.params?.calculatorKey);
  if (calculator)
    return <Calculator key={JSON.stringify(route.params)} calculator={calculator} params={route.params} />;
  return (
    <Screen title="Calculator">
      <EmptyState
        mood="thinking"
        title="That calculator is not here"
        message="It may need a newer version of Piecewise."
        actions={[{ label: 'See all calculators', onPress: () => navigation.replace('Calculators') }]}
      />
    </Screen>
  );
}
