import { MAX_YARDAGE_IN } from '../../constants/limits.js';
import { createGrid } from '../diagram/grid.js';
import { createRect } from '../diagram/shapes.js';
import { floorCount, formatCount } from '../measure/index.js';
import { createBuyStep, createFabricNeed, getYardageValues } from '../needs/fabricNeed.js';
import {
  CUTTING_SETTING_NAMES,
  defineCountField,
  defineExample,
  GRAIN_FIELD,
  MIN_CUT_IN,
  showFieldsWhen,
} from './commonFields.js';
import { createNeedStep } from './commonSteps.js';
import { createSizedDiagram } from './diagrams/sizedDiagram.js';

function createDiagram({ lengthIn, strips, stripWidthIn, isLengthwise }, measure) {
  const widthIn = measure.usableWidthIn;
  const grid = isLengthwise
    ? { cellWidth: stripWidthIn, cellHeight: lengthIn, columns: strips, rows: 1 }
    : { cellWidth: widthIn, cellHeight: stripWidthIn, columns: 1, rows: strips };
  const shapes = [createRect(0, 0, widthIn, lengthIn, 'waste'), ...createGrid({ ...grid, tone: 'sky' })];
  const description = `${formatCount(strips, 'strip')} cut ${isLengthwise ? 'along' : 'across'} the fabric`;
  return createSizedDiagram({ widthIn, lengthIn, shapes, description }, measure);
}

function computeStripCount({ fabricLengthIn, stripWidthIn, grain }, measure) {
  const { usableWidthIn, squaringAllowanceIn, formatLength, formatSize } = measure;
  const isLengthwise = grain === 'lengthwise';
  const [spanIn, stripLengthIn] = isLengthwise
    ? [usableWidthIn, fabricLengthIn]
    : [fabricLengthIn, usableWidthIn];
  const strips = floorCount(spanIn / stripWidthIn);
  if (strips === 0)
    return { errors: { stripWidthIn: `There is only ${formatLength(spanIn)} to cut it from` } };
  const leftoverIn = Math.max(0, spanIn - strips * stripWidthIn);
  const stripsAfterSquaring = isLengthwise
    ? strips
    : Math.max(0, floorCount((spanIn - squaringAllowanceIn) / stripWidthIn));

  return {
    values: { strips, stripLengthIn, leftoverIn, stripsAfterSquaring },
    headline: formatCount(strips, 'strip'),
    detail: `Cut ${formatSize(stripWidthIn, stripLengthIn)} · ${formatLength(leftoverIn)} left over`,
    diagrams: [createDiagram({ lengthIn: fabricLengthIn, strips, stripWidthIn, isLengthwise }, measure)],
    steps: [
      {
        text: `${formatLength(spanIn)} ÷ ${formatLength(stripWidthIn)}, rounded down`,
        result: formatCount(strips, 'strip'),
      },
      {
        text: `${strips} × ${formatLength(stripLengthIn)}, before any joins`,
        result: formatLength(strips * stripLengthIn),
      },
    ],
    tip:
      stripsAfterSquaring < strips
        ? `If straightening the edge takes ${formatLength(squaringAllowanceIn)}, you will get ${stripsAfterSquaring}.`
        : null,
  };
}

function computeFabricLength({ count, stripWidthIn }, measure) {
  const { usableWidthIn } = measure;
  const need = createFabricNeed({
    role: 'Strips',
    lengthIn: count * stripWidthIn,
    fabricWidthIn: usableWidthIn,
    pieces: [{ widthIn: usableWidthIn, lengthIn: stripWidthIn, count, label: 'strip' }],
  });
  const yardage = getYardageValues(need, measure);
  return {
    values: { strips: count, stripLengthIn: usableWidthIn, ...yardage },
    headline: `Buy ${measure.formatPurchase(yardage.buyIn)}`,
    detail: `${formatCount(count, 'strip')} cut ${measure.formatSize(stripWidthIn, usableWidthIn)}`,
    diagrams: [createDiagram({ lengthIn: need.lengthIn, strips: count, stripWidthIn }, measure)],
    steps: [
      createNeedStep(`${count} × ${measure.formatLength(stripWidthIn)}`, need, measure),
      createBuyStep(need, measure),
    ],
    needs: [need],
  };
}

export const strips = {
  key: 'strips',
  title: 'Strips from fabric',
  group: 'Cutting',
  summary: 'How many, or how much to buy',
  keywords: ['WOF', 'width of fabric', 'LOF', 'jelly roll', 'strip set', 'selvage', 'selvedge'],
  motif: 'strips',
  fields: [
    {
      name: 'mode',
      type: 'choice',
      label: 'Start from',
      default: 'from_fabric',
      options: [
        { value: 'from_fabric', label: 'I have fabric', keywords: ['how many strips'] },
        {
          value: 'from_count',
          label: 'I need strips',
          keywords: ['how much fabric', 'how many yards', 'buy'],
        },
      ],
    },
    {
      name: 'stripWidthIn',
      type: 'length',
      label: 'Cut strip width',
      ...defineExample(2.5, 6.5),
      min: MIN_CUT_IN,
      keywords: ['strip', 'wide'],
    },
    ...showFieldsWhen('mode', 'from_fabric', [
      {
        name: 'fabricLengthIn',
        type: 'yardage',
        label: 'Fabric length',
        ...defineExample(36, 100),
        max: MAX_YARDAGE_IN,
        keywords: ['fabric', 'from'],
      },
      GRAIN_FIELD,
    ]),
    ...showFieldsWhen('mode', 'from_count', [defineCountField(12, ['strips'])]),
  ],
  settingNames: CUTTING_SETTING_NAMES,

  compute(inputs, measure) {
    return inputs.mode === 'from_fabric'
      ? computeStripCount(inputs, measure)
      : computeFabricLength(inputs, measure);
  },
};
