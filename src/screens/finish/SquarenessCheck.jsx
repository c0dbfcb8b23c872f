import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner.jsx';
import { DeclaredFields } from '../../components/fields/DeclaredFields.jsx';
import { FieldRow } from '../../components/fields/FieldFrame.jsx';
import { Section } from '../../components/Section.jsx';
import { Heading, Text } from '../../components/Text.jsx';
import { SPACING } from '../../constants/theme.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useTransaction } from '../../hooks/useTransaction.js';
import { checkSquareness, LENGTH_FIELDS, WIDTH_FIELDS } from '../../utils/finishing/squareness.js';
import { updateProject } from '../../utils/projects/projectChanges.js';

function MeasurementColumn({ title, fields, form }) {
  return (
    <View style={styles.column}>
      <Heading level={3} variant="strong">
        {title}
      </Heading>
      {fields.map(field => (
        <DeclaredFields key={field.name} {...form.getFieldProps([field])} />
      ))}
    </View>
  );
}

function Verdict({ squareness, project, form }) {
  const runTransaction = useTransaction();
  const { showToast } = useFeedback();
  const { tone, verdict, advice, widthIn, lengthIn } = squareness;
  const measuredSize = form.measure.formatSize(widthIn, lengthIn);
  const isPlannedSize = measuredSize === form.measure.formatSize(form.inputs.widthIn, form.inputs.lengthIn);

  async function applyMeasuredSize() {
    if (project) {
      const size = { finishedWidthIn: widthIn, finishedLengthIn: lengthIn };
      if (!(await runTransaction(transaction => updateProject(transaction, project.id, size)))) return;
    } else {
      form.setValues({ widthIn, lengthIn });
    }
    showToast(`The back, binding and batting are now planned for ${measuredSize}.`);
  }

  return (
    <Banner
      tone={tone}
      text={`${verdict} ${advice}`}
      action={!isPlannedSize && { label: `Plan for ${measuredSize}`, onPress: applyMeasuredSize }}
    />
  );
}

export function SquarenessCheck({ project, form }) {
  const hasErrors = Boolean(form.getErrors([...WIDTH_FIELDS, ...LENGTH_FIELDS]));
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
