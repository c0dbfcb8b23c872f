import { StyleSheet, View } from 'react-native';
import { Card, StitchedRows } from '../../components/Card.jsx';
import { Chip, ChipRow } from '../../components/Chip.jsx';
import { LabeledControl } from '../../components/fields/FieldFrame.jsx';
import { SwitchRow } from '../../components/fields/SwitchRow.jsx';
import { TextField } from '../../components/fields/TextField.jsx';
import { Text } from '../../components/Text.jsx';
import { SUPPORT_TOPICS } from '../../constants/support.js';
import { SPACING } from '../../constants/theme.js';
import { listDiagnostics } from '../../utils/support/formatSupportRequest.js';

function DiagnosticsPreview({ diagnostics }) {
  return (
    <StitchedRows>
      {listDiagnostics(diagnostics).map(({ label, value }) => (
        <View key={label} style={styles.diagnostic}>
          <Text color="textMuted">{label}</Text>
          <Text testID="diagnostic-value" variant="strong">
            {value}
          </Text>
        </View>
      ))}
    </StitchedRows>
  );
}

/** `form` is the result of useSupportForm. */
export function SupportFields({ form: { values, errors, diagnostics, updateValues } }) {
  const getTextFieldProps = name => ({
    value: values[name],
    error: errors[name],
    onChangeText: text => updateValues({ [name]: text }),
  });

  return (
    <>
      <TextField
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        {...getTextFieldProps('name')}
      />
      <TextField
        label="Email for our reply"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...getTextFieldProps('email')}
      />
      <LabeledControl label="Topic">
        <ChipRow role="radiogroup" aria-label="Topic">
          {Object.entries(SUPPORT_TOPICS).map(([topic, { label }]) => (
            <Chip
              key={topic}
              role="radio"
              label={label}
              isSelected={topic === values.topic}
              onPress={() => updateValues({ topic })}
            />
          ))}
        </ChipRow>
      </LabeledControl>
      <TextField
        label="Message"
        multiline
        hint={SUPPORT_TOPICS[values.topic].hint}
        {...getTextFieldProps('message')}
      />
      <Card style={styles.diagnostics}>
        <SwitchRow
          label="Include app diagnostics"
          hint={
            values.includeDiagnostics
              ? 'Only these details are sent.'
              : 'App version, system and phone model.'
          }
          value={values.includeDiagnostics}
          onChange={includeDiagnostics => updateValues({ includeDiagnostics })}
        />
        {values.includeDiagnostics && <DiagnosticsPreview diagnostics={diagnostics} />}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  diagnostics: { paddingVertical: SPACING.sm },
  diagnostic: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: 6,
  },
});
