import { REGION_LABELS, STANDARD_SIZES } from '../../constants/standardSizes.js';
import { createRect } from '../diagram/shapes.js';
import { getStandardQuiltSize } from '../projects/standardSizes.js';
import { BATTING_OVERHANG_IN, describePack, findBattingPack } from './batting.js';
import { createSizedDiagram } from './diagrams/sizedDiagram.js';
import { createStandardSizeOption } from './standardSizeOptions.js';

function describeFit(quilt, mattress, measure) {
  const { formatLength, formatSize, roundFinishedSize } = measure;
  const widthIn = roundFinishedSize(mattress.widthIn);
  const lengthIn = roundFinishedSize(mattress.lengthIn);
  const sideDropIn = (quilt.widthIn - widthIn) / 2;
  const footDropIn = Math.max(0, quilt.lengthIn - lengthIn);
  return {
    shapes: [createRect(sideDropIn, 0, widthIn, quilt.lengthIn - footDropIn, 'pale', 'Mattress')],
    steps: [
      { text: 'Mattress', result: formatSize(widthIn, lengthIn) },
      { text: 'Drop at each side', result: formatLength(roundFinishedSize(sideDropIn)) },
      { text: 'Drop at the foot', result: formatLength(footDropIn) },
    ],
  };
}

export const standardSizes = {
  key: 'standard_sizes',
  title: 'Standard sizes',
  group: 'Size',
  summary: 'US, UK, EU and Australian beds',
  keywords: ['size chart', 'mattress', ...new Set(STANDARD_SIZES.map(size => size.name))],
  motif: 'nestedSizes',
  fields: [
    {
      name: 'size',
      type: 'choice',
      label: 'Size',
      groupLabel: 'Region',
      default: 'us_queen',
      metricExample: 'eu_double',
      options: STANDARD_SIZES.map(createStandardSizeOption),
    },
  ],
  settingNames: [],
  startsProject: true,

  compute(inputs, measure) {
    const { region, name, mattress } = STANDARD_SIZES.find(size => size.key === inputs.size);
    const quilt = getStandardQuiltSize(inputs.size, measure.units);
    const formatQuilt = ({ widthIn, lengthIn }) => measure.formatSize(widthIn, lengthIn);
    const fit = mattress ? describeFit(quilt, mattress, measure) : { shapes: [], steps: [] };
    const pack = findBattingPack(
      quilt.widthIn + 2 * BATTING_OVERHANG_IN,
      quilt.lengthIn + 2 * BATTING_OVERHANG_IN,
    );
    const title = `${REGION_LABELS[region]} ${name}`;

    return {
      values: quilt,
      headline: formatQuilt(quilt),
      detail: `${title} · a typical finished size`,
      diagrams: [
        createSizedDiagram(
          {
            ...quilt,
            shapes: [createRect(0, 0, quilt.widthIn, quilt.lengthIn, 'sky'), ...fit.shapes],
            description: mattress ? `${title} quilt spread over its mattress` : `${title} quilt`,
          },
          measure,
        ),
      ],
      steps: [
        ...fit.steps,
        { text: 'Batting, with room for a longarm', result: describePack(pack, measure) },
      ],
      table: {
        title: `${REGION_LABELS[region]} finished sizes`,
        rows: STANDARD_SIZES.filter(size => size.region === region).map(size => [
          size.name,
          formatQuilt(getStandardQuiltSize(size.key, measure.units)),
        ]),
      },
      quiltSize: quilt,
      tip: mattress
        ? 'Mattress depths vary a lot. For an exact drop, measure the bed and use the quilt-size planner.'
        : null,
    };
  },
};
