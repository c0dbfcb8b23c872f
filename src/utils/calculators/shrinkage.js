import { MAX_YARDAGE_IN } from '../../constants/limits.js';
import { createRect } from '../diagram/shapes.js';
import { formatDecimal } from '../measure/index.js';
import { createBuyStep, createFabricNeed, getYardageValues } from '../needs/fabricNeed.js';
import { CUTTING_SETTING_NAMES, defineExample, QUILT_SIZE_FIELDS, showFieldsWhen } from './commonFields.js';
import { createNeedStep } from './commonSteps.js';
import { createSizedDiagram } from './diagrams/sizedDiagram.js';

const getRemainingShare = percent => 1 - percent / 100;

function describeDivision(inches, percent, measure) {
  return `${measure.formatLength(inches)} ÷ ${formatDecimal(getRemainingShare(percent), 4)}`;
}

function computeQuiltSize({ widthIn, lengthIn, percent }, measure) {
  const { formatLength, formatSize, roundCutSize, roundFinishedSize } = measure;
  const share = getRemainingShare(percent);
  const adjusted = { widthIn: roundCutSize(widthIn / share), lengthIn: roundCutSize(lengthIn / share) };
  const shrunk = {
    widthIn: roundFinishedSize(widthIn * share),
    lengthIn: roundFinishedSize(lengthIn * share),
  };
  const [insetX, insetY] = [(adjusted.widthIn - widthIn) / 2, (adjusted.lengthIn - lengthIn) / 2];
  const shapes = [
    createRect(0, 0, adjusted.widthIn, adjusted.lengthIn, 'gold'),
    createRect(insetX, insetY, widthIn, lengthIn, 'pale', 'After washing'),
  ];
  return {
    values: {
      adjustedWidthIn: adjusted.widthIn,
      adjustedLengthIn: adjusted.lengthIn,
      shrunkWidthIn: shrunk.widthIn,
      shrunkLengthIn: shrunk.lengthIn,
    },
    headline: formatSize(adjusted.widthIn, adjusted.lengthIn),
    detail: `Cut or piece to this, for ${formatSize(widthIn, lengthIn)} finished after ${formatDecimal(percent)}% shrinkage`,
    diagrams: [
      createSizedDiagram({ ...adjusted, shapes, description: 'The size before and after washing' }, measure),
    ],
    steps: [
      { text: describeDivision(widthIn, percent, measure), result: `${formatLength(adjusted.widthIn)} wide` },
      {
        text: describeDivision(lengthIn, percent, measure),
        result: `${formatLength(adjusted.lengthIn)} long`,
      },
      {
        text: `With nothing added, ${formatSize(widthIn, lengthIn)} would wash to`,
        result: formatSize(shrunk.widthIn, shrunk.lengthIn),
      },
    ],
  };
}

function computeYardage({ fabricLengthIn, percent }, measure) {
  const need = createFabricNeed({
    role: 'Fabric to prewash',
    lengthIn: fabricLengthIn / getRemainingShare(percent),
    fabricWidthIn: measure.usableWidthIn,
  });
  const yardage = getYardageValues(need, measure);
  const washedWidthIn = measure.roundFinishedSize(measure.usableWidthIn * getRemainingShare(percent));
  return {
    values: { washedWidthIn, ...yardage },
    headline: `Buy ${measure.formatPurchase(yardage.buyIn)}`,
    detail: `To cut ${measure.formatYardage(fabricLengthIn)} after ${formatDecimal(percent)}% shrinkage`,
    steps: [
      createNeedStep(describeDivision(fabricLengthIn, percent, measure), need, measure),
      createBuyStep(need, measure),
      {
        text: `The width shrinks too, from ${measure.formatLength(measure.usableWidthIn)} to`,
        result: measure.formatLength(washedWidthIn),
      },
    ],
    needs: [need],
  };
}

export const shrinkage = {
  key: 'shrinkage',
  title: 'Shrinkage',
  group: 'Conversion',
  summary: 'How much to add before the wash',
  keywords: ['shrink', 'prewash', 'pre-wash', 'washing', 'crinkle', 'flannel'],
  motif: 'shrinking',
  fields: [
    {
      name: 'subject',
      type: 'choice',
      label: 'What is washed',
      default: 'quilt',
      options: [
        { value: 'quilt', label: 'Quilt or piece' },
        { value: 'yardage', label: 'Yardage', keywords: ['prewash', 'buy'] },
      ],
    },
    ...showFieldsWhen('subject', 'quilt', QUILT_SIZE_FIELDS),
    ...showFieldsWhen('subject', 'yardage', [
      {
        name: 'fabricLengthIn',
        type: 'yardage',
        label: 'Length to cut',
        ...defineExample(108, 300),
        max: MAX_YARDAGE_IN,
      },
    ]),
    {
      name: 'percent',
      type: 'number',
      label: 'Shrinkage',
      suffix: '%',
      default: 3,
      min: 0,
      max: 10,
      keywords: ['%', 'percent'],
    },
  ],
  settingNames: CUTTING_SETTING_NAMES,

  compute(inputs, measure) {
    return {
      ...(inputs.subject === 'quilt' ? computeQuiltSize(inputs, measure) : computeYardage(inputs, measure)),
      tip: 'Quilting cotton and cotton batting lose about 3%, and flannel as much as 10%. A washed test square tells you for sure.',
    };
  },
};
