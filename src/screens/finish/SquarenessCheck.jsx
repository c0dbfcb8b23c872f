import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner.jsx';
import { DeclaredFields } from '../../components/fields/DeclaredFields.jsx';
import { FieldRow } from '../../components/fields/FieldFrame.jsx';
import { Section } from '../../components/Section.jsx';
import { Heading, Text } from '../../components/Text.jsx';
import { SPACING } from '../../constants/theme.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import {
  checkSquareness,
  createMeasurementChoices,
  describeOversize,
  LENGTH_FIELDS,
  MEASUREMENT_FIELDS,
  WIDTH_FIELDS,
} from '../../utils/finishing/squareness.js';
import { updateProject } from '../../utils/projects/projectChanges.js';
import { includeFinishingUpdates } from '../../utils/shopping/refreshListedItems.js';

function MeasurementColumn({ title, fields, form }) {
  const setMeasurement = (name, value) =>
    form.setValues(createMeasurementChoices({ ...form.values, [name]: value }, form.plannedSize));
  return (
    <View style={styles.column}>
      <Heading level={3} variant="strong">
        {title}
      </Heading>
      {fields.map(field => (
        <DeclaredFields key={field.name} {...form.getFieldProps([field])} onChange={setMeasurement} />
      ))}
    </View>
  );
}

function Verdict({ squareness, project, form }) {
  const runTransaction = useTransaction();
  const { showToast } = useFeedback();
  const { tone, verdict, advice, widthIn, lengthIn } = squareness;
  const measuredSize = form.measure.formatSize(widthIn, lengthIn);
  const oversizeNote = describeOversize(form.inputs, form.plannedSize, form.measure);
  // A quilt plan alone sets its project's size.
  const hasQuiltPlan = useRecord('quiltPlans', project?.id) !== null;
  const canResize =
    !hasQuiltPlan && measuredSize !== form.measure.formatSize(form.inputs.widthIn, form.inputs.lengthIn);

  async function applyMeasuredSize() {
    if (project) {
      const size = { finishedWidthIn: widthIn, finishedLengthIn: lengthIn };
      const commit = await runTransaction(transaction =>
        includeFinishingUpdates(transaction, updateProject(transaction, project.id, size), {
          projectId: project.id,
        }),
      );
      if (!commit) return;
    }
    form.setValues({ widthIn, lengthIn, ...createMeasurementChoices(form.values, { widthIn, lengthIn }) });
    showToast(`The back, binding and batting are now planned for ${measuredSize}.`);
  }

  return (
    <Banner
      tone={tone}
      text={[verdict, advice, oversizeNote].filter(Boolean).join(' ')}
      action={canResize && { label: `Plan for ${measuredSize}`, onPress: applyMeasuredSize }}
    />
  );
}

export function SquarenessCheck({ project, form }) {
  const hasErrors = Boolean(form.getErrors(MEASUREMENT_FIELDS));
  const squareness = hasErrors ? null : checkSquareness(form.inputs, form.measure);
  return (
    <Section title="Is the top square?">
      <Text color="textMuted">Lay it flat and measure it three times each way.</Text>
      <FieldRow>
        <MeasurementColumn title="Width" fields={WIDTH_FIELDS} form={form} />
        <MeasurementColumn title="Length" fields={LENGTH_FIELDS} form={form} />
      </FieldRow>
      {squareness && <Verdict squareness={squareness} project={project} form={form} />}
    </Section>
  );
}

const styles = StyleSheet.create({ column: { gap: SPACING.sm } });
