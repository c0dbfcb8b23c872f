import { createBackDiagram } from '../finishing/backing/diagrams.js';
import { getBackSize } from '../finishing/backing/layouts.js';
import { createBackingNeed, getPurchaseLength, listBackingLayouts } from '../finishing/backing/options.js';
import { createSewingSteps, createYardageSteps } from '../finishing/backing/steps.js';
import { describeLayout, describeTightOverhang, getSeamDirection } from '../finishing/backing/wording.js';
import { getYardageValues } from '../needs/fabricNeed.js';
import { defineExample, DIRECTIONAL_FIELD, QUILT_SIZE_FIELDS } from './commonFields.js';

/** Layouts that cannot be sewn from the diagram alone. */
const METHODS_WITH_SEWING_STEPS = ['split', 'diagonal'];
const REPEAT_FIELD = { type: 'length', default: null, min: 0, max: 72, optional: true, advanced: true };

function getSeamsValue(layout) {
  if (layout.seamLines.length === 0) return 'none';
  return layout.method === 'diagonal' ? 'diagonal' : getSeamDirection(layout);
}

function createTip(layout, layouts, inputs, measure) {
  if (![layout.method, 'standard'].includes(inputs.layout)) {
    return 'The layout you chose does not suit this size and fabric, so this is the standard one.';
  }
  const getPurchaseIn = option => getPurchaseLength(option, measure);
  const formatBuy = option => measure.formatPurchase(getPurchaseIn(option));
  const findCheaper = method =>
    layouts.find(option => option.method === method && getPurchaseIn(option) < getPurchaseIn(layout));

  const tight = findCheaper('tight');
  if (tight) {
    return `A tight fit: ${tight.lengths.length} panels take ${formatBuy(tight)} and leave ${describeTightOverhang(tight, measure)}.`;
  }
  const turned = findCheaper('turned');
  if (turned) return `If the print can run sideways, turn it and buy ${formatBuy(turned)}.`;
  const upright =
    layout.isTurned &&
    listBackingLayouts({ ...inputs, directional: true }, inputs.type, measure).standardLayout;
  if (upright) return `One-way print? Keeping it upright takes ${formatBuy(upright)}.`;
  const split = findCheaper('split');
  return split
    ? `The last panel is narrow. Split a shorter length for it and buy ${formatBuy(split)}.`
    : null;
}

export const backing = {
  key: 'backing',
  title: 'Backing',
  group: 'Finishing',
  summary: 'Panels, seams and yardage',
  keywords: ['back', 'wide-back', 'wideback', '108', 'lining', 'minky'],
  motif: 'rails',
  fields: [
    ...QUILT_SIZE_FIELDS,
    {
      name: 'type',
      type: 'choice',
      label: 'Backing type',
      default: 'pieced',
      options: [
        { value: 'pieced', label: 'Pieced', keywords: ['pieced'] },
        { value: 'wide', label: 'Wide-back', keywords: ['wide-back', 'wideback', 'wide back', 'extra wide'] },
      ],
    },
    {
      name: 'layout',
      type: 'choice',
      label: 'Layout',
      default: 'standard',
      advanced: true,
      options: [
        {
          value: 'standard',
          label: 'Standard',
          subtitle: 'Straight seams in the thriftier direction, or a wide-back in one piece',
        },
        { value: 'upright', label: 'Upright', subtitle: 'Any seams are vertical', keywords: ['vertical'] },
        {
          value: 'turned',
          label: 'Turned',
          subtitle: 'Any seams are horizontal',
          keywords: ['horizontal', 'sideways'],
        },
        {
          value: 'tight',
          label: 'Tight fit',
          subtitle: 'A panel fewer, with a little less overhang',
          keywords: ['tight fit'],
        },
        {
          value: 'split',
          label: 'Split last length',
          subtitle: 'A narrow last panel joined from short strips',
        },
        {
          value: 'diagonal',
          label: 'Diagonal seam',
          subtitle: 'For a back up to 1½ fabric widths',
          keywords: ['diagonal'],
        },
      ],
    },
    { ...DIRECTIONAL_FIELD, advanced: true },
    {
      name: 'overhangIn',
      type: 'length',
      label: 'Overhang each side',
      hint: 'Longarmers ask for 4 to 6 in (10 to 15 cm)',
      ...defineExample(4, 10),
      min: 0,
      max: 12,
      advanced: true,
      keywords: ['overhang', 'extra'],
    },
    { ...REPEAT_FIELD, name: 'repeatIn', label: 'Repeat along fabric', keywords: ['repeat'] },
    { ...REPEAT_FIELD, name: 'crossRepeatIn', label: 'Repeat across fabric' },
  ],
  settingNames: ['usableWidthIn', 'wideBackWidthIn', 'squaringAllowanceIn', 'buyingUnits'],

  /** The result also holds `layout` (see finishing/backing/layouts.js). */
  compute(inputs, measure) {
    const { standardLayout, layouts } = listBackingLayouts(inputs, inputs.type, measure);
    if (!standardLayout) return { errors: { crossRepeatIn: 'Too wide to match on this fabric' } };
    const layout = layouts.find(option => option.method === inputs.layout) ?? standardLayout;
    const [backWidthIn, backLengthIn] = getBackSize(layout);
    const need = createBackingNeed(layout);
    const yardage = getYardageValues(need, measure);
    const sewingSteps = METHODS_WITH_SEWING_STEPS.includes(layout.method)
      ? createSewingSteps(layout, measure)
      : [];

    return {
      values: {
        backWidthIn,
        backLengthIn,
        panels: layout.lengths.length,
        panelLengthIn: layout.lengths[0].lengthIn,
        seams: getSeamsValue(layout),
        ...yardage,
      },
      headline: `Buy ${measure.formatPurchase(yardage.buyIn)}`,
      detail: `${describeLayout(layout)} · back ${measure.formatSize(backWidthIn, backLengthIn)}`,
      diagrams: [createBackDiagram(layout, inputs, measure)],
      steps: [...createYardageSteps(layout, measure), ...sewingSteps],
      needs: [need],
      tip: createTip(layout, layouts, inputs, measure),
      layout,
    };
  },
};
