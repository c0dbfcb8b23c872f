import { ListCard } from '../../components/Card.jsx';
import { DeclaredFields } from '../../components/fields/DeclaredFields.jsx';
import { TextField } from '../../components/fields/TextField.jsx';
import { NotFoundScreen } from '../../components/NotFoundScreen.jsx';
import { Steps } from '../../components/results/Steps.jsx';
import { Screen } from '../../components/Screen.jsx';
import { CollapsibleSection, Section } from '../../components/Section.jsx';
import { Text } from '../../components/Text.jsx';
import { useRecord } from '../../hooks/useRecords.js';
import { useServices } from '../../hooks/useServices.js';
import { useSharePdf } from '../../hooks/useSharePdf.js';
import { getChecklistProgress } from '../../utils/finishing/checklist.js';
import { ESTIMATE_FIELDS, WISH_FIELDS } from '../../utils/finishing/fields.js';
import { calculateEstimate, getChosenBacking, getChosenBatting } from '../../utils/finishing/finishPlan.js';
import { getPhotoPath } from '../../utils/photos/photoFiles.js';
import { ResultOrPrompt } from './ResultOrPrompt.jsx';
import { summarizeResults } from './summarizeResults.js';
import { useChecklist } from './useChecklist.js';
import { useFinishForm } from './useFinishForm.js';

const MAIN_ESTIMATE_FIELDS = ESTIMATE_FIELDS.filter(field => !field.advanced);
const OTHER_ESTIMATE_FIELDS = ESTIMATE_FIELDS.filter(field => field.advanced);

function SheetSummary({ project, form: { inputs, measure }, checklist }) {
  const { backWidthIn, backLengthIn } = getChosenBacking(inputs, measure).values;
  const facts = [
    { text: 'Top', result: measure.formatSize(inputs.widthIn, inputs.lengthIn) },
    { text: 'Back', result: measure.formatSize(backWidthIn, backLengthIn) },
    { text: 'Batting', result: getChosenBatting(inputs).name },
    { text: 'Checklist', result: getChecklistProgress(checklist).summary },
  ];
  return (
    <Section title={project.name}>
      <Text color="textMuted">A one-page PDF to hand over with the quilt.</Text>
      <ListCard>
        <Steps steps={facts} />
      </ListCard>
    </Section>
  );
}

function Handover({ project }) {
  const { clock, files } = useServices();
  const form = useFinishForm(project);
  const checklist = useChecklist(project.id);
  const thumbnailPath = useRecord('quiltPlans', project.id)?.thumbnailPath;
  const sharePdf = useSharePdf();
  const estimate = form.getResult(calculateEstimate, ESTIMATE_FIELDS);

  /** Resolves to null without a readable thumbnail: the sheet is complete without it. */
  async function readThumbnail() {
    if (!thumbnailPath) return null;
    return files.readFile(getPhotoPath(thumbnailPath)).catch(error => {
      console.warn(`Failed to read thumbnail ${thumbnailPath}`, error);
      return null;
    });
  }

  async function createPdf(readFont) {
    const { createHandoverPdf } = await import('../../utils/finishing/handoverPdf.js');
    const { inputs, measure } = form;
    const thumbnailJpeg = await readThumbnail();
    return createHandoverPdf({
      project,
      inputs,
      checklist,
      thumbnailJpeg,
      measure,
      time: clock.getTime(),
      readFont,
    });
  }

  const shareAction = {
    label: 'Print or share',
    disabled: Boolean(estimate.errors),
    onPress: () => sharePdf({ name: `${project.name} handover`, createPdf }),
  };

  return (
    <Screen
      title="Handover sheet"
      keyboardSummary={summarizeResults({ Estimate: estimate })}
      footerActions={[shareAction]}
    >
      <SheetSummary project={project} form={form} checklist={checklist} />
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
    <NotFoundScreen
      screenTitle="Handover sheet"
      title="A handover sheet needs a project"
      message="Choose a project, then open its handover sheet."
      action={{ label: 'See my projects', onPress: () => navigation.replace('Projects') }}
    />
  );
}
