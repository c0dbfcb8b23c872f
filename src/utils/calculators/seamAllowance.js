import { createLine, createOutline, createRect, createTriangle } from '../diagram/shapes.js';
import { createOptions } from '../fields/options.js';
import { isAtMost } from '../measure/index.js';
import { getAllowanceIn, getCutSizeIn } from '../piecing/index.js';
import { defineExample } from './commonFields.js';
import { describeRounding } from './commonSteps.js';

const SHAPES = {
  square: { label: 'Square', allowance: 'patch', side: 'Each side' },
  rectangle: { label: 'Rectangle', allowance: 'patch', side: 'Each way' },
  half_square: {
    label: 'Half-square triangle',
    allowance: 'halfSquare',
    side: 'On a short side',
    keywords: ['HST'],
    instructions: 'A square of the cut size, halved on the diagonal, gives two.',
  },
  quarter_square: {
    label: 'Quarter-square triangle',
    allowance: 'quarterSquare',
    side: 'On the long side',
    keywords: ['QST'],
    instructions: 'A square of the cut size, cut on both diagonals, gives four.',
  },
};

/** The size fields of one mode. Only a rectangle has a length. */
function defineSizeFields(mode, label, [size, length]) {
  return [
    { ...size, type: 'length', label: `${label} size`, isVisible: inputs => inputs.mode === mode },
    {
      ...length,
      type: 'length',
      label: `${label} length`,
      isVisible: inputs => inputs.mode === mode && inputs.shape === 'rectangle',
    },
  ];
}

function createSeamLines(points) {
  return createOutline(points).map(({ x1, y1, x2, y2 }) => createLine(x1, y1, x2, y2, 'seam'));
}

/** The cut piece with its seam lines. Returns `{ height, shapes }`. */
function createDrawing(allowance, [width, length = width], seam) {
  // At a 45° point, the seam lines meet this far along the edge from the tip.
  const tip = seam * (1 + Math.SQRT2);
  if (allowance === 'halfSquare') {
    return {
      height: width,
      shapes: [
        createTriangle(0, 0, width, width, 'sky', 'topLeft'),
        ...createOutline([
          [0, 0],
          [width, 0],
          [0, width],
        ]),
        ...createSeamLines([
          [seam, seam],
          [width - tip, seam],
          [seam, width - tip],
        ]),
      ],
    };
  }
  if (allowance === 'quarterSquare') {
    const height = width / 2;
    return {
      height,
      shapes: [
        createTriangle(0, 0, width, height, 'sky', 'bottom'),
        ...createOutline([
          [0, 0],
          [width, 0],
          [height, height],
        ]),
        ...createSeamLines([
          [tip, seam],
          [width - tip, seam],
          [height, height - seam * Math.SQRT2],
        ]),
      ],
    };
  }
  return {
    height: length,
    shapes: [
      createRect(0, 0, width, length, 'sky'),
      ...createSeamLines([
        [seam, seam],
        [width - seam, seam],
        [width - seam, length - seam],
        [seam, length - seam],
      ]),
    ],
  };
}

export const seamAllowance = {
  key: 'seam_allowance',
  title: 'Seam allowance',
  group: 'Conversion',
  summary: 'Finished size to cut size, and back',
  keywords: ['unfinished', 'cut size', 'finished size', 'quarter inch', 'scant'],
  motif: 'seamLine',
  fields: [
    {
      name: 'mode',
      type: 'choice',
      label: 'Direction',
      default: 'to_cut',
      options: [
        { value: 'to_cut', label: 'Finished to cut' },
        {
          value: 'to_finished',
          label: 'Cut to finished',
          keywords: ['finish at', 'finishes at', 'once sewn'],
        },
      ],
    },
    {
      name: 'shape',
      type: 'choice',
      label: 'Shape',
      default: 'square',
      options: createOptions(SHAPES),
    },
    ...defineSizeFields('to_cut', 'Finished', [
      { name: 'finishedIn', ...defineExample(4, 10), keywords: ['finished'] },
      { name: 'finishedLengthIn', ...defineExample(6, 15) },
    ]),
    ...defineSizeFields('to_finished', 'Cut', [
      { name: 'cutIn', ...defineExample(5, 12), keywords: ['cut', 'unfinished'] },
      { name: 'cutLengthIn', ...defineExample(10, 18) },
    ]),
  ],
  settingNames: ['seamAllowanceIn'],
  mainSettingNames: ['seamAllowanceIn'],

  compute(inputs, measure) {
    const { allowance, side, instructions, label } = SHAPES[inputs.shape];
    const { formatLength, seamAllowanceIn } = measure;
    const isToCut = inputs.mode === 'to_cut';
    const allowanceIn = getAllowanceIn(allowance, measure);
    const allNames = isToCut ? ['finishedIn', 'finishedLengthIn'] : ['cutIn', 'cutLengthIn'];
    const names = allNames.slice(0, inputs.shape === 'rectangle' ? 2 : 1);
    const tooSmallName = !isToCut && names.find(name => isAtMost(inputs[name], allowanceIn));
    if (tooSmallName)
      return { errors: { [tooSmallName]: `The seams alone take ${formatLength(allowanceIn)}` } };

    const givenSizes = names.map(name => inputs[name]);
    const cutSizes = isToCut
      ? givenSizes.map(sizeIn => getCutSizeIn(allowance, sizeIn, measure))
      : givenSizes;
    const finishedSizes = isToCut ? givenSizes : givenSizes.map(sizeIn => sizeIn - allowanceIn);
    const [cut, finished] = [cutSizes, finishedSizes].map(sizes =>
      sizes.length === 1 ? formatLength(sizes[0]) : measure.formatSize(...sizes),
    );
    const rounding =
      givenSizes.map(sizeIn => describeRounding(sizeIn + allowanceIn, measure)).find(Boolean) ?? '';
    const sumStep = isToCut
      ? {
          text: `${side}, ${finished} finished + ${formatLength(allowanceIn)}${rounding}`,
          result: `cut ${cut}`,
        }
      : { text: `${side}, ${cut} cut − ${formatLength(allowanceIn)}`, result: `${finished} finished` };

    return {
      values: {
        allowanceIn,
        cutIn: cutSizes[0],
        cutLengthIn: cutSizes[1] ?? null,
        finishedIn: finishedSizes[0],
        finishedLengthIn: finishedSizes[1] ?? null,
      },
      headline: isToCut ? `Cut ${cut}` : `${finished} finished`,
      detail: `${isToCut ? `${finished} finished` : `Cut ${cut}`}, with ${formatLength(seamAllowanceIn)} seams`,
      diagrams: [
        {
          width: cutSizes[0],
          ...createDrawing(allowance, cutSizes, seamAllowanceIn),
          labels: { top: `${cut} cut`, bottom: `${finished} finished, inside the seams` },
          description: `${label} with its seam lines`,
        },
      ],
      steps: instructions ? [sumStep, { text: instructions }] : [sumStep],
    };
  },
};
