import { createLine, createRect } from '../diagram/shapes.js';
import { ceilCount, formatCount } from '../measure/index.js';
import { createBuyStep, createFabricNeed, getYardageValues } from '../needs/fabricNeed.js';
import { BINDING_STRIP_FIELD, QUILT_SIZE_FIELDS } from './commonFields.js';

/** Extra binding for the four miters and the final join. */
const BINDING_EXTRA_IN = 12;

function createDiagram(strips, stripWidthIn, measure) {
  const width = measure.usableWidthIn;
  const shapes = Array.from({ length: strips }, (_, index) => {
    const y = index * stripWidthIn;
    return [
      createRect(0, y, width, stripWidthIn, index % 2 === 0 ? 'sky' : 'pale'),
      createLine(width - stripWidthIn, y + stripWidthIn, width, y, 'seam'),
    ];
  }).flat();
  return {
    width,
    height: strips * stripWidthIn,
    shapes,
    labels: {
      top: measure.formatLength(width),
      left: measure.formatLength(strips * stripWidthIn),
      right: 'joins',
    },
    description: `${formatCount(strips, 'strip')} cut across the fabric, joined on the diagonal`,
  };
}

export const bindingStraight = {
  key: 'binding_straight',
  title: 'Straight binding',
  group: 'Finishing',
  summary: 'Strips and yardage, with the joins counted',
  keywords: ['bind', 'edge', 'double fold', 'cross grain', 'WOF'],
  motif: 'frame',
  fields: [...QUILT_SIZE_FIELDS, BINDING_STRIP_FIELD],
  settingNames: ['usableWidthIn', 'squaringAllowanceIn'],

  compute({ widthIn, lengthIn, stripWidthIn }, measure) {
    const { usableWidthIn, formatLength, formatPurchase } = measure;
    const bindingLengthIn = 2 * (widthIn + lengthIn) + BINDING_EXTRA_IN;
    // Each diagonal join consumes one strip width.
    const strips = ceilCount((bindingLengthIn - stripWidthIn) / (usableWidthIn - stripWidthIn));
    const joinedLengthIn = strips * usableWidthIn - (strips - 1) * stripWidthIn;
    const need = createFabricNeed({
      role: 'Binding',
      lengthIn: strips * stripWidthIn,
      fabricWidthIn: usableWidthIn,
      pieces: [
        {
          widthIn: stripWidthIn,
          lengthIn: bindingLengthIn,
          count: 1,
          joinable: true,
          joinLossIn: stripWidthIn,
        },
      ],
    });
    const yardage = getYardageValues(need, measure);

    return {
      values: { bindingLengthIn, strips, joinedLengthIn, ...yardage },
      headline: `Buy ${formatPurchase(yardage.buyIn)}`,
      detail: `${formatCount(strips, 'strip')} cut ${formatLength(stripWidthIn)} wide · ${formatLength(bindingLengthIn)} of binding`,
      diagrams: [createDiagram(strips, stripWidthIn, measure)],
      steps: [
        {
          text: `2 × (${formatLength(widthIn)} + ${formatLength(lengthIn)}), plus ${formatLength(BINDING_EXTRA_IN)} for corners and closing`,
          result: formatLength(bindingLengthIn),
        },
        {
          text: `Strips of ${formatLength(usableWidthIn)}, less ${formatLength(stripWidthIn)} at each diagonal join`,
          result: `${formatLength(joinedLengthIn)} from ${formatCount(strips, 'strip')}`,
        },
        {
          text: `${strips} × ${formatLength(stripWidthIn)} = ${formatLength(need.lengthIn)}`,
          result: `needs ${formatPurchase(need.lengthIn)}`,
        },
        createBuyStep(need, measure),
      ],
      needs: [need],
    };
  },
};
