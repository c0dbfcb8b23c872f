import { DeclaredFields } from '../../components/fields/DeclaredFields.jsx';
import { SegmentedControl } from '../../components/fields/SegmentedControl.jsx';
import { CollapsibleSection } from '../../components/Section.jsx';
import { SETTING_FIELDS } from '../../constants/settings.js';
import { BUYING_UNIT_OPTIONS, SEWING_UNIT_OPTIONS } from '../../constants/units.js';
import { getVisibleFields } from '../../utils/fields/validateFields.js';
import { joinPhrases } from '../../utils/text/joinPhrases.js';

const MAX_SUMMARY_LENGTH = 40;

/** The visible inputs, then the settings that can be overridden for this calculation only. */
function listFields({ fields, settingNames, mainSettingNames = [] }, { inputs, measure }) {
  const settingFields = SETTING_FIELDS.filter(field => settingNames.includes(field.name)).map(
    ({ hint, ...field }) => ({ ...field, advanced: !mainSettingNames.includes(field.name) }),
  );
  return [...getVisibleFields(fields, inputs, measure), ...settingFields];
}

function FormFields({ calculator, fields, form }) {
  const setValue = (name, value) =>
    calculator.settingNames.includes(name) ? form.setOverride(name, value) : form.setInput(name, value);
  return (
    <DeclaredFields
      fields={fields}
      values={{ ...form.settingValues, ...form.inputs }}
      errors={form.errors}
      measure={form.measure}
      onChange={setValue}
    />
  );
}

export function MainFields({ calculator, form }) {
  const fields = listFields(calculator, form).filter(field => !field.advanced);
  return <FormFields calculator={calculator} fields={fields} form={form} />;
}

/** Names what is folded away, on one line. */
function summarizeOptions(fields) {
  const names = ['Units', ...fields.map(field => field.label.toLowerCase())];
  const summary = joinPhrases(names);
  return summary.length <= MAX_SUMMARY_LENGTH ? summary : joinPhrases([...names.slice(0, 2), 'more']);
}

/**
 * Units and rarely changed fields, folded away. They belong above the result, whose height changes with each
 * keystroke and would move a field below it out of view.
 */
export function MoreOptions({ calculator, form }) {
  const fields = listFields(calculator, form).filter(field => field.advanced);
  return (
    <CollapsibleSection
      title="More options"
      subtitle={summarizeOptions(fields)}
      isForcedOpen={fields.some(field => form.errors?.[field.name])}
    >
      <SegmentedControl
        label="Units"
        options={SEWING_UNIT_OPTIONS}
        value={form.measure.units}
        onChange={units => form.setOverride('units', units)}
      />
      {calculator.settingNames.includes('buyingUnits') && (
        <SegmentedControl
          label="Buying units"
          options={BUYING_UNIT_OPTIONS}
          value={form.measure.buyingUnits}
          onChange={buyingUnits => form.setOverride('buyingUnits', buyingUnits)}
        />
      )}
      <FormFields calculator={calculator} fields={fields} form={form} />
    </CollapsibleSection>
  );
}
