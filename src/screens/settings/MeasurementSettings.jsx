import { useState } from 'react';
import { DeclaredFields } from '../../components/fields/DeclaredFields.jsx';
import { LabeledControl } from '../../components/fields/FieldFrame.jsx';
import { SegmentedControl } from '../../components/fields/SegmentedControl.jsx';
import { Section } from '../../components/Section.jsx';
import { SETTING_FIELDS } from '../../constants/settings.js';
import { BUYING_UNIT_OPTIONS, SEWING_UNIT_OPTIONS } from '../../constants/units.js';
import { useMeasure } from '../../hooks/useSettings.js';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard.js';
import { validateFields } from '../../utils/fields/validateFields.js';
import { useSaveSettings } from './useSaveSettings.js';

/** Each valid edit is saved as it is typed. */
export function MeasurementSettings() {
  const measure = useMeasure();
  const saveSettings = useSaveSettings();
  const [initialValues] = useState(measure);
  const [typedValues, setTypedValues] = useState({});
  const values = { ...measure, ...typedValues };
  const errors = validateFields(SETTING_FIELDS, values, measure);
  useUnsavedChangesGuard(errors !== null);

  function changeField(name, value) {
    setTypedValues({ ...typedValues, [name]: value });
    const isInvalid = validateFields(SETTING_FIELDS, { ...values, [name]: value }, measure)?.[name];
    // An invalid entry restores the initial value, so that a valid prefix (25 of 250) is not kept.
    saveSettings({ [name]: isInvalid ? initialValues[name] : value });
  }

  return (
    <>
      <Section title="Units">
        <LabeledControl label="I sew in">
          <SegmentedControl
            label="Sewing units"
            options={SEWING_UNIT_OPTIONS}
            value={measure.units}
            onChange={units => saveSettings({ units })}
          />
        </LabeledControl>
        <LabeledControl label="I buy in">
          <SegmentedControl
            label="Buying units"
            options={BUYING_UNIT_OPTIONS}
            value={measure.buyingUnits}
            onChange={buyingUnits => saveSettings({ buyingUnits })}
          />
        </LabeledControl>
      </Section>
      <Section title="Sewing and fabric">
        {SETTING_FIELDS.map(field => (
          <DeclaredFields
            key={field.name}
            fields={[field]}
            values={values}
            errors={errors}
            measure={measure}
            onChange={changeField}
          />
        ))}
      </Section>
    </>
  );
}
