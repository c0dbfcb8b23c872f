import { SelectField } from './SelectField.jsx';

/** Covers the rounding of a preset's sizes to either unit's ruler marks. */
const MATCH_TOLERANCE_IN = 1 / 16;

/** Fills a width and a length from a named size, and names the size that `values` currently match. */
export function PresetField({ field, values, measure, onChange }) {
  const options = field.options.map(option => {
    const inputs = option.getInputs(measure);
    return { ...option, inputs, subtitle: measure.formatSize(...Object.values(inputs)) };
  });
  const selected = options.find(({ inputs }) =>
    Object.entries(inputs).every(([name, value]) => Math.abs(values[name] - value) <= MATCH_TOLERANCE_IN),
  );

  function applyPreset(presetValue) {
    const { inputs } = options.find(option => option.value === presetValue);
    Object.entries(inputs).forEach(([name, value]) => onChange(name, value));
  }

  return (
    <SelectField
      label={field.label}
      placeholder="Your own size"
      options={options}
      value={selected?.value}
      onChange={applyPreset}
    />
  );
}
