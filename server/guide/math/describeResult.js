import { formatInUnit, formatPurchase } from '../../../src/utils/measure/index.js';
import { describeExtras } from './extras.js';

const MAX_STEP_COUNT = 8;

function describeConversion(result, { assignments, inputs, targetUnit }) {
  const format = unit => `${formatInUnit(inputs.lengthIn, unit)} ${unit}`;
  const unit = assignments[0]?.mention.unit ?? inputs.unit;
  const steps = result.steps.map(step => `• ${step.text}: ${step.result}`);
  return [
    `${format(unit)} is ${targetUnit && targetUnit !== unit ? format(targetUnit) : result.headline}`,
    ...steps,
  ];
}

/** Returns the lines of a reply that give `result`: the answer, its detail, the fabrics and the worked steps. */
export function describeResult(result, request, settings) {
  const { calculator, measure } = request;
  if (calculator.hasOwnUnits) return describeConversion(result, request);

  const steps = result.steps.filter(step => step.result).slice(-MAX_STEP_COUNT);
  const items = [
    ...result.fabrics.map(({ role, detail, amount }) => `${role}: ${detail}. ${amount}`),
    ...steps.map(step => `${step.text}: ${step.result}`),
  ];
  if (result.table) {
    items.push(`${result.table.title}: ${result.table.rows.map(row => row.join(' ')).join(', ')}`);
  }
  if (result.values.buyIn && measure.buyingUnits !== settings.buyingUnits) {
    const [need, buy] = [result.values.needIn, result.values.buyIn].map(inches =>
      formatPurchase(inches, settings.buyingUnits),
    );
    items.push(`In your usual unit: needs ${need}, buy ${buy}`);
  }
  return [
    ...describeExtras(request, result),
    `${calculator.title}: ${result.headline}`,
    result.detail,
    ...items.map(item => `• ${item}`),
  ];
}
