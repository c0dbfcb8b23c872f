import { formatCount } from '../../measure/index.js';
import { createBuyStep } from '../../needs/fabricNeed.js';
import { getAddedWidth, getBackSize } from './layouts.js';
import { createBackingNeed } from './options.js';
import { describeOverhang } from './wording.js';

/** BACKING_SEAM_IN as it is sewn. The metric seam is rounded down, so it never takes more than planned. */
const SEAM_LABELS = { imperial: '½ in', metric: '1.2 cm' };

function describeLengths({ method, lengths, runIn, needIn, repeatIn }, { formatLength }) {
  const describePanels = count => `${formatCount(count, 'panel')} × ${formatLength(runIn)}`;
  if (method === 'diagonal') return `1 length of ${formatLength(needIn)}, cut corner to corner`;
  if (method === 'split') {
    const { lengthIn } = lengths[lengths.length - 1];
    return `${describePanels(lengths.length - 1)} + ${formatLength(lengthIn)} to split = ${formatLength(needIn)}`;
  }
  const matching =
    repeatIn && lengths.length > 1
      ? ` + ${formatLength(needIn - lengths.length * runIn)} to match the repeat`
      : '';
  return `${describePanels(lengths.length)}${matching} = ${formatLength(needIn)}`;
}

/** The steps that lead from the size of the top to the amount to buy. */
export function createYardageSteps(layout, measure) {
  const need = createBackingNeed(layout);
  return [
    {
      text: `Add ${describeOverhang(layout, measure)}`,
      result: measure.formatSize(...getBackSize(layout)),
    },
    { text: describeLengths(layout, measure), result: `needs ${measure.formatPurchase(need.lengthIn)}` },
    createBuyStep(need, measure),
  ];
}

function createCutStep(count, lengthIn, { formatLength }) {
  return {
    text: 'Square the end and cut',
    result: `${formatCount(count, 'length')} of ${formatLength(lengthIn)}`,
  };
}

function createSewStep(text, seamCount, { units }) {
  return {
    text,
    result: `${SEAM_LABELS[units]} ${seamCount === 1 ? 'seam' : 'seams'}, pressed open`,
  };
}

function createTrimStep(text, layout, { formatSize }) {
  return { text, result: formatSize(...getBackSize(layout)) };
}

function listStraightSteps(layout, measure) {
  const { lengths, seamLines, runIn, repeatIn, crossRepeatIn } = layout;
  const cutStep = createCutStep(lengths.length, runIn, measure);
  if (seamLines.length === 0) return [cutStep, createTrimStep('Trim it square', layout, measure)];

  const trimText =
    layout.method === 'tight'
      ? 'Trim nothing from the long edges, and check the size'
      : 'Trim both outer edges equally, so that no seam lands in the overhang';
  return [
    cutStep,
    repeatIn && {
      text: 'Start each length at the same point of the print',
      result: `every ${measure.formatLength(lengths[1].startIn)}`,
    },
    crossRepeatIn && {
      text: 'Mark two sewing lines on each length, centered, where the print is the same',
      result: `${measure.formatLength(getAddedWidth(layout))} apart`,
    },
    createSewStep('Join the lengths side by side', seamLines.length, measure),
    createTrimStep(trimText, layout, measure),
  ].filter(Boolean);
}

function listSplitSteps(layout, measure) {
  const { lengths, runIn, stripCount, fabricWidthIn } = layout;
  const fullPanelCount = lengths.length - 1;
  const [sewText, trimText] =
    fullPanelCount === 1
      ? [
          'Sew that strip along one side of the panel',
          'Trim only the wide panel, so the seam stays under the top',
        ]
      : [
          'Join the lengths side by side, with that strip between the first two',
          'Trim both outer panels equally',
        ];
  return [
    createCutStep(fullPanelCount, runIn, measure),
    { text: 'Cut one shorter length', result: measure.formatLength(lengths[fullPanelCount].lengthIn) },
    {
      text: 'Split it parallel to the selvage',
      result: `${stripCount} equal strips, about ${measure.formatLength(measure.roundFinishedSize(fabricWidthIn / stripCount))} wide`,
    },
    createSewStep('Join the strips end to end', stripCount - 1, measure),
    createSewStep(sewText, fullPanelCount, measure),
    createTrimStep(trimText, layout, measure),
  ];
}

function listDiagonalSteps(layout, measure) {
  return [
    createCutStep(1, layout.needIn, measure),
    { text: 'Fold it from corner to corner and cut along the fold', result: '2 long triangles' },
    {
      text: 'With both right side up, slide one along the cut so that each narrow point sticks out',
      result: measure.formatLength(layout.slideIn),
    },
    createSewStep('Pin the stretchy bias edges well and sew', 1, measure),
    createTrimStep('Cut off both points, then trim opposite edges equally', layout, measure),
  ];
}

const STEP_BUILDERS = { split: listSplitSteps, diagonal: listDiagonalSteps };

/** What to cut and how to sew it. */
export function createSewingSteps(layout, measure) {
  const listSteps = STEP_BUILDERS[layout.method] ?? listStraightSteps;
  const grain = layout.isTurned ? 'across the quilt' : 'down the quilt';
  return [
    {
      text: 'Direction of the fabric’s length',
      result: layout.directional ? `${grain}, with the print upright on every piece` : grain,
    },
    { text: 'Trim off the selvages', result: `${measure.formatLength(layout.fabricWidthIn)} wide` },
    ...listSteps(layout, measure),
  ];
}
