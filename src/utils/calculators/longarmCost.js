import { INCHES_PER_UNIT } from '../../constants/units.js';
import { CENTS_PER_UNIT, formatMoney, roundCents } from '../fields/money.js';
import { createOptions } from '../fields/options.js';
import { formatDecimal } from '../measure/index.js';
import { QUILT_SIZE_FIELDS } from './commonFields.js';

const MAX_FEE_CENTS = 1_000_000;
/** No longarmer charges less, so a lower rate was typed in dollars, pounds or euros. */
const MIN_CENTS_PER_SQUARE_INCH = 0.2;

export const CURRENCIES = {
  dollar: { label: 'Dollars', symbol: '$', centSymbol: '¢' },
  pound: { label: 'Pounds', symbol: '£', centSymbol: 'p', keywords: ['£', 'pence'] },
  euro: { label: 'Euros', symbol: '€', centSymbol: 'c', keywords: ['€'] },
};

const AREA_UNITS = {
  in: { label: 'Square inch' },
  ft: { label: 'Square foot', keywords: ['sq ft', 'square feet'] },
  yd: { label: 'Square yard', keywords: ['sq yd'] },
  m: { label: 'Square meter', keywords: ['square metre'] },
};

function defineMoneyField(name, label, keywords) {
  const getUnit = inputs => CURRENCIES[inputs.currency]?.symbol;
  return { name, type: 'money', label, min: 0, max: MAX_FEE_CENTS, getUnit, keywords };
}

const defineFeeField = (...parameters) => ({ ...defineMoneyField(...parameters), default: 0, emptyValue: 0 });

export const longarmCost = {
  key: 'longarm_cost',
  title: 'Longarm cost',
  group: 'Cost',
  summary: 'Quilting, batting, binding, thread and tax',
  keywords: [
    'long arm',
    'longarmer',
    'price',
    'charge',
    'quote',
    'estimate',
    'edge to edge',
    'E2E',
    'pantograph',
  ],
  motif: 'star',
  fields: [
    ...QUILT_SIZE_FIELDS,
    {
      name: 'centsPerSquareInch',
      type: 'number',
      label: 'Rate per sq in',
      default: 2.5,
      max: 100,
      getUnit: inputs => CURRENCIES[inputs.currency]?.centSymbol,
      keywords: ['cents', 'cent', '¢', 'rate', 'charges', 'square inch'],
      isVisible: inputs => inputs.areaUnit === 'in',
    },
    {
      ...defineMoneyField('areaRateCents', 'Rate', ['rate']),
      default: 400,
      getUnit: inputs => `${CURRENCIES[inputs.currency]?.symbol}/sq ${inputs.areaUnit}`,
      isVisible: inputs => inputs.areaUnit !== 'in',
    },
    defineFeeField('minimumCents', 'Minimum charge', ['minimum']),
    defineFeeField('battingCents', 'Batting', ['batting', 'wadding']),
    defineFeeField('bindingCents', 'Binding', ['binding']),
    defineFeeField('threadCents', 'Thread', ['thread']),
    {
      name: 'taxPercent',
      type: 'number',
      label: 'Tax',
      suffix: '%',
      default: 0,
      emptyValue: 0,
      min: 0,
      max: 50,
      keywords: ['tax', 'VAT', 'GST'],
    },
    {
      name: 'areaUnit',
      type: 'choice',
      label: 'Charged by',
      default: 'in',
      options: createOptions(AREA_UNITS),
      advanced: true,
    },
    {
      name: 'currency',
      type: 'choice',
      label: 'Currency',
      default: 'dollar',
      options: createOptions(CURRENCIES),
      advanced: true,
    },
  ],
  settingNames: [],

  compute(inputs, measure) {
    const { widthIn, lengthIn, areaUnit, minimumCents, battingCents, bindingCents, threadCents, taxPercent } =
      inputs;
    const { symbol, centSymbol } = CURRENCIES[inputs.currency];
    const formatCents = cents => formatMoney(cents, symbol);
    const isPerSquareInch = areaUnit === 'in';
    const rateCents = isPerSquareInch ? inputs.centsPerSquareInch : inputs.areaRateCents;
    if (isPerSquareInch && rateCents < MIN_CENTS_PER_SQUARE_INCH) {
      const intendedRate = formatDecimal(rateCents * CENTS_PER_UNIT);
      return {
        errors: { centsPerSquareInch: `For ${symbol}${formatDecimal(rateCents, 4)}, enter ${intendedRate}` },
      };
    }
    const area = (widthIn * lengthIn) / INCHES_PER_UNIT[areaUnit] ** 2;

    const areaCents = roundCents(area * rateCents);
    const quiltingCents = Math.max(areaCents, minimumCents);
    const subtotalCents = quiltingCents + battingCents + bindingCents + threadCents;
    const taxCents = roundCents((subtotalCents * taxPercent) / 100);
    const totalCents = subtotalCents + taxCents;

    const areaText = `${formatDecimal(area)} sq ${areaUnit}`;
    const rateText = isPerSquareInch ? formatDecimal(rateCents, 4) + centSymbol : formatCents(rateCents);
    const extraSteps = [
      ['The minimum charge applies instead', areaCents < minimumCents ? minimumCents : 0],
      ['Batting', battingCents],
      ['Binding', bindingCents],
      ['Thread', threadCents],
      [`Tax at ${formatDecimal(taxPercent, 3)}% of ${formatCents(subtotalCents)}`, taxCents],
    ]
      .filter(([, cents]) => cents > 0)
      .map(([text, cents]) => ({ text, result: formatCents(cents) }));

    return {
      values: { quiltingCents, battingCents, bindingCents, threadCents, subtotalCents, taxCents, totalCents },
      headline: formatCents(totalCents),
      detail: `${areaText} at ${rateText}${totalCents > areaCents ? ', with charges' : ''}`,
      steps: [
        { text: `${measure.formatSize(widthIn, lengthIn)} finished`, result: areaText },
        { text: `Quilting, ${areaText} × ${rateText}`, result: formatCents(areaCents) },
        ...extraSteps,
        { text: 'Total', result: formatCents(totalCents) },
      ],
    };
  },
};
