import { formatAmount } from '../../../src/utils/fields/money.js';
import { formatDecimal } from '../../../src/utils/measure/index.js';
import { isVisible } from './inputs.js';
import { getSlots } from './slots.js';

function formatValue(field, [value, lengthValue], { inputs, measure }) {
  const unit = field.suffix ?? field.getUnit?.(inputs) ?? '';
  if (field.type === 'length') {
    return lengthValue ? measure.formatSize(value, lengthValue) : measure.formatLength(value);
  }
  if (field.type === 'yardage') return measure.formatYardage(value);
  // A money unit is a currency symbol, and for a rate its area: "$/sq ft".
  if (field.type === 'money') return unit.slice(0, 1) + formatAmount(value) + unit.slice(1);
  return lengthValue ? `${value} × ${lengthValue}` : formatDecimal(value, 3) + unit;
}

function describeSlot(slot, request) {
  const { values, inputs, assignments } = request;
  const { field, lengthField, path, lengthPath } = slot;
  const getValue = name => inputs[name] ?? values[name];
  const isUsed = values[path] !== undefined || Boolean(inputs[path]);
  if (!isUsed || field.type === 'choice' || slot.listName) return [];
  const hasLength = lengthField && isVisible(lengthField, inputs, request.measure);
  const text = `${slot.label} ${formatValue(field, [getValue(path), hasLength && getValue(lengthPath)], request)}`;
  const mention = assignments.find(assignment => assignment.slot === slot)?.mention;
  if (!mention && request.usesEarlierValues && slot.need === 'required') return `${text} (from earlier)`;
  return mention?.name ? `${text} (${mention.name})` : text;
}

function describeRows(field, request) {
  const slots = getSlots(request.calculator).filter(
    slot => slot.listName === field.name && request.values[slot.path],
  );
  if (slots.length === 0) return [];
  return request.inputs[field.name].map(row =>
    slots
      .filter(slot => row[slot.field.name] !== undefined)
      .map(
        slot =>
          `${slot.label} ${formatValue(slot.field, [row[slot.field.name], row[slot.lengthField?.name]], request)}`,
      )
      .join(', '),
  );
}

function describeOption(field, { values, inputs }, includesDefaults) {
  const value = inputs[field.name];
  if (values[field.name] === undefined && !(includesDefaults && value && !field.advanced)) return [];
  if (field.type === 'toggle') return `${field.label.toLowerCase()}${value ? '' : ': no'}`;
  return field.options.find(option => option.value === value).label.toLowerCase();
}

/**
 * Returns a phrase for each input of `request` that is not missing. With `result`, it includes the
 * defaults and settings that the result rests on.
 */
export function describeInputs(request, result) {
  const { calculator, values, inputs, measure, missingSlots } = request;
  if (calculator.hasOwnUnits) return [];
  const slots = getSlots(calculator);
  const fields = calculator.fields.filter(field => isVisible(field, inputs, measure));
  const fabricWidthIn =
    missingSlots.length === 0 && result?.needs.find(need => need.kind !== 'batting')?.fabricWidthIn;
  const isWidthSetting = slot => slot.path === 'usableWidthIn' || slot.path === 'wideBackWidthIn';
  // A choice that only selects which fields apply is evident from those fields.
  const isOption = field =>
    (field.type === 'choice' || field.type === 'toggle') &&
    !['mode', 'subject'].includes(field.name) &&
    !slots.some(slot => slot.field === field);

  return [
    ...slots
      .filter(slot => isVisible(slot.field, inputs, measure) && !missingSlots.includes(slot))
      .filter(slot =>
        result
          ? !(fabricWidthIn && isWidthSetting(slot))
          : (values[slot.lengthPath ?? slot.path] ?? values[slot.path]),
      )
      .flatMap(slot => describeSlot(slot, request)),
    ...fields.filter(field => field.type === 'list').flatMap(field => describeRows(field, request)),
    ...fields.filter(isOption).flatMap(field => describeOption(field, request, Boolean(result))),
    ...(fabricWidthIn ? [`${measure.formatLength(fabricWidthIn)} of usable fabric width`] : []),
  ];
}
