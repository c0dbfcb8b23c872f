import { formatPurchase } from '../../../src/utils/measure/index.js';
import { describeExtras } from './extras.js';

const MAX_STEP_COUNT = 8;

/** Returns the lines of a reply that give `result`: the answer, its detail, the fabrics and the worked steps. */
export function describeResult(result, request, settings) {
  const { calculator, values, measure, assignments } = request;
  if (calculator.hasOwnUnits) return [`${result.detail} = ${result.headline}`];

  const steps = result.steps.filter(step => step.result).slice(-MAX_STEP_COUNT);
  const precutName = assignments.find(({ slot }) => slot.isFabric)?.mention.name;
  const items = [
    ...describeExtras(values, result, precutName),
    ...result.fabrics.map(({ role, detail, amount }) => `${role}: ${detail}. ${amount}`),
    ...steps.map(step => `${step.text}: ${step.result}`),
  ];
  if (result.table)
    items.push(`${result.table.title}: ${result.table.rows.map(row => row.join(' ')).join(', ')}`);
  if (result.values.buyIn && measure.buyingUnits !== settings.buyingUnits) {
    const [need, buy] = [result.values.needIn, result.values.buyIn].map(inches =>
      formatPurchase(inches, settings.buyingUnits),
    );
    items.push(`In your usual unit: needs ${need}, buy ${buy}`);
  }
  return [`${calculator.title}: ${result.headline}`, result.detail, ...items.map(item => `• ${item}`)];
}
