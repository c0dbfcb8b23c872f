import { createLine, createRect } from '../diagram/shapes.js';
import {
  BACKING_JOIN_LOSS_IN,
  createStraightLayouts,
  selectCheaperLayout,
} from '../finishing/backingLayouts.js';
import { formatCount, isAtMost } from '../measure/index.js';
import { createBuyStep, createFabricNeed, getYardageValues } from '../needs/fabricNeed.js';
import { QUILT_SIZE_FIELDS } from './commonFields.js';

function selectLayout(layouts, { type, directional }) {
  if (directional) return layouts.upright;
  const seamless = [layouts.upright, layouts.turned].find(layout => layout.panels === 1);
  return type === 'wide' && seamless ? seamless : selectCheaperLayout(layouts);
}

function describeSeams({ panels, seams, isTurned }) {
  if (panels === 1) return isTurned ? '1 panel, turned, no seam' : '1 panel, no seam';
  return `${panels} panels, ${seams} ${panels === 2 ? 'seam' : 'seams'}`;
}

function createTip({ layout, layouts, inputs, fabricWidthIn }, measure) {
  const formatBuy = (panels, panelLengthIn) =>
    measure.formatPurchase(panels * (panelLengthIn + measure.squaringAllowanceIn));
  const { upright, turned } = layouts;
  const tight = (inputs.directional ? [upright] : [upright, turned]).find(
    ({ panels, spanIn, panelLengthIn }) =>
      isAtMost(spanIn, (panels - 1) * fabricWidthIn) && (panels - 1) * panelLengthIn < layout.needIn,
  );
  if (tight) {
    const panels = tight.panels - 1;
    const overhangIn = inputs.overhangIn - ((panels - 1) * BACKING_JOIN_LOSS_IN) / 2;
    if (overhangIn > 0) {
      return `A tight fit: ${panels} panels take ${formatBuy(panels, tight.panelLengthIn)} and leave ${measure.formatLength(overhangIn)} of overhang.`;
    }
  }
  if (layout.isTurned)
    return `One-way print? Keeping it upright takes ${formatBuy(upright.panels, upright.panelLengthIn)}.`;
  if (!inputs.directional && turned.needIn < layout.needIn) {
    return `If the print can run sideways, turn it and buy ${formatBuy(turned.panels, turned.panelLengthIn)}.`;
  }
  return null;
}

function createDiagram({ layout, inputs, backWidthIn, backLengthIn }, measure) {
  const seamLines = Array.from({ length: layout.panels - 1 }, (_, index) => {
    const offset = ((index + 1) * layout.spanIn) / layout.panels;
    return layout.isTurned
      ? createLine(0, offset, backWidthIn, offset, 'seam')
      : createLine(offset, 0, offset, backLengthIn, 'seam');
  });
  return {
    width: backWidthIn,
    height: backLengthIn,
    shapes: [
      createRect(0, 0, backWidthIn, backLengthIn, 'sky'),
      createRect(inputs.overhangIn, inputs.overhangIn, inputs.widthIn, inputs.lengthIn, 'pale', 'Quilt top'),
      ...seamLines,
    ],
    labels: {
      top: measure.formatLength(backWidthIn),
      left: measure.formatLength(backLengthIn),
      right: seamLines.length > 0 ? 'seam' : undefined,
    },
    description: `The quilt top over a back of ${describeSeams(layout)}`,
  };
}

export const backing = {
  key: 'backing',
  title: 'Backing',
  group: 'Finishing',
  summary: 'Panels, seams and yardage for the back',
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
        { value: 'pieced', label: 'Pieced' },
        { value: 'wide', label: 'Wide-back' },
      ],
    },
    { name: 'directional', type: 'toggle', label: 'One-way print', default: false, advanced: true },
    {
      name: 'overhangIn',
      type: 'length',
      label: 'Overhang each side',
      default: 4,
      min: 0,
      max: 12,
      advanced: true,
    },
  ],
  settingNames: ['usableWidthIn', 'wideBackWidthIn', 'squaringAllowanceIn'],

  compute(inputs, measure) {
    const { formatLength, formatSize, formatPurchase } = measure;
    const backWidthIn = inputs.widthIn + 2 * inputs.overhangIn;
    const backLengthIn = inputs.lengthIn + 2 * inputs.overhangIn;
    const fabricWidthIn = inputs.type === 'wide' ? measure.wideBackWidthIn : measure.usableWidthIn;
    const layouts = createStraightLayouts({ backWidthIn, backLengthIn, fabricWidthIn });
    const layout = selectLayout(layouts, inputs);
    const { panels, panelLengthIn, seams } = layout;
    const panelWidthIn = (layout.spanIn + (panels - 1) * BACKING_JOIN_LOSS_IN) / panels;
    const need = createFabricNeed({
      role: 'Backing',
      kind: 'panels',
      lengthIn: layout.needIn,
      fabricWidthIn,
      lengthCount: panels,
      pieces: [{ widthIn: panelWidthIn, lengthIn: panelLengthIn, count: panels }],
      directional: inputs.directional,
    });
    const yardage = getYardageValues(need, measure);

    return {
      values: { backWidthIn, backLengthIn, panels, panelLengthIn, seams, ...yardage },
      headline: `Buy ${formatPurchase(yardage.buyIn)}`,
      detail: `${describeSeams(layout)} · back ${formatSize(backWidthIn, backLengthIn)}`,
      diagrams: [createDiagram({ layout, inputs, backWidthIn, backLengthIn }, measure)],
      steps: [
        {
          text: `Add ${formatLength(inputs.overhangIn)} on every side`,
          result: formatSize(backWidthIn, backLengthIn),
        },
        {
          text: `${formatCount(panels, 'panel')} × ${formatLength(panelLengthIn)} = ${formatLength(need.lengthIn)}`,
          result: `needs ${formatPurchase(need.lengthIn)}`,
        },
        createBuyStep(need, measure),
      ],
      needs: [need],
      tip: createTip({ layout, layouts, inputs, fabricWidthIn }, measure),
    };
  },
};
