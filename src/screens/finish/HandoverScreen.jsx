import { EmptyState } from '../../components/EmptyState.jsx';
import { DeclaredFields } from '../../components/fields/DeclaredFields.jsx';
import { TextField } from '../../components/fields/TextField.jsx';
import { PerleNote } from '../../components/perle/PerleNote.jsx';
import { Screen } from '../../components/Screen.jsx';
import { CollapsibleSection, Section } from '../../components/Section.jsx';
import { useRecord } from '../../hooks/useRecords.js';
import { useServices } from '../../hooks/useServices.js';
import { useSharePdf } from '../../hooks/useSharePdf.js';
import { ESTIMATE_FIELDS, WISH_FIELDS } from '../../utils/finishing/fields.js';
import { calculateEstimate } from '../../utils/finishing/finishPlan.js';
import { ResultOrPrompt } from './ResultOrPrompt.jsx';
import { useChecklist } from './useChecklist.js';
import { useFinishForm } from './useFinishForm.js';

const MAIN_ESTIMATE_FIELDS = ESTIMATE_FIELDS.filter(field => !field.advanced);
const OTHER_ESTIMATE_FIELDS = ESTIMATE_FIELDS.filter(field => field.advanced);

function Handover({ project }) {
  const { clock } = useServices();
  const form = useFinishForm(project);
  const checklist = useChecklist(project.id);
  const sharePdf = useSharePdf();
  const estimate = form.getResult(calculateEstimate, ESTIMATE_FIELDS);

  async function createPdf(readFont) {
    const { createHandoverPdf } = await import('../../utils/finishing/handoverPdf.js');
    const { inputs, measure } = form;
    return createHandoverPdf({ project, inputs, checklist, measure, time: clock.getTime(), readFont });
  }

  const shareAction = {
    label: 'Print or share PDF',
    icon: 'printer-outline',
    disabled: Boolean(estimate.errors),
    onPress: () => sharePdf({ name: `${project.name} handover`, createPdf }),
  };

  return (
    <Screen title="Handover sheet" footerActions={[shareAction]}>
      <PerleNote>
        One page to go with {project.name}: its sizes, back, batting and checklist, plus whatever you add
        here.
      </PerleNote>
      <Section title="Quilting wishes">
        {WISH_FIELDS.map(({ name, ...fieldProps }) => (
          <TextField
            key={name}
            {...fieldProps}
            value={form.values[name]}
            onChangeText={text => form.setValues({ [name]: text })}
          />
        ))}
      </Section>
      <Section title="Cost estimate">
        <DeclaredFields {...form.getFieldProps(MAIN_ESTIMATE_FIELDS, estimate.errors)} />
        <CollapsibleSection
          title="More options"
          subtitle={OTHER_ESTIMATE_FIELDS.map(field => field.label).join(' · ')}
          isForcedOpen={OTHER_ESTIMATE_FIELDS.some(field => estimate.errors?.[field.name])}
        >
          <DeclaredFields {...form.getFieldProps(OTHER_ESTIMATE_FIELDS, estimate.errors)} />
        </CollapsibleSection>
        <ResultOrPrompt result={{ ...estimate, diagrams: [] }} />
      </Section>
    </Screen>
  );
}

/** Route parameters: `projectId`. */
export function HandoverScreen({ navigation, route }) {
  const project = useRecord('projects', route.params?.projectId);
  if (project) return <Handover key={project.id} project={project} />;
  return (
    <Screen title="Handover sheet">
      <EmptyState
        mood="thinking"
        title="A handover sheet needs a project"
        message="Choose a project, then open its handover sheet."
        actions={[{ label: 'See my projects', onPress: () => navigation.replace('Projects') }]}
      />
    </Screen>
  );
}
