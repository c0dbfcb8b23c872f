import { DeclaredFields } from '../../components/fields/DeclaredFields.jsx';
import { SegmentedControl } from '../../components/fields/SegmentedControl.jsx';
import { CollapsibleSection } from '../../components/Section.jsx';
import { SETTING_FIELDS } from '../../constants/settings.js';
import { SEWING_UNIT_OPTIONS } from '../../constants/units.js';

/** Rarely changed inputs, and overrides of the settings for this calculation only. */
export function CalculatorOptions({ calculator, fields, form }) {
  const { measure, result } = form;
  const settingFields = SETTING_FIELDS.filter(field => calculator.settingNames.includes(field.name)).map(
    ({ hint, ...field }) => field,
  );
  const allFields = [...fields, ...settingFields];

  return (
    <CollapsibleSection
      title="More options"
      subtitle={['Units', ...allFields.map(field => field.label.toLowerCase())].join(', ')}
      isForcedOpen={allFields.some(field => result.errors?.[field.name])}
    >
      <SegmentedControl
        label="Units"
        options={SEWING_UNIT_OPTIONS}
        value={measure.units}
        onChange={units => form.setOverride('units', units)}
      />
      <DeclaredFields
        fields={fields}
        values={form.inputs}
        errors={result.errors}
        measure={measure}
        onChange={form.setInput}
      />
      <DeclaredFields
        fields={settingFields}
        values={form.settingValues}
        errors={result.errors}
        measure={measure}
        onChange={form.setOverride}
      />
    </CollapsibleSection>
  );
}
