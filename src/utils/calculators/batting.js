import { BATTING_PACKS } from '../../constants/battingSizes.js';
import { createIndexes } from '../diagram/grid.js';
import { createLine, createRect } from '../diagram/shapes.js';
import { ceilCount, formatCount, isAtMost } from '../measure/index.js';
import { createFabricNeed } from '../needs/fabricNeed.js';
import { defineExample, QUILT_SIZE_FIELDS } from './commonFields.js';
import { createSizedDiagram } from './diagrams/sizedDiagram.js';

export const BATTING_OVERHANG_IN = 4;

const coversSize = (sheet, widthIn, lengthIn) =>
  isAtMost(widthIn, sheet.widthIn) && isAtMost(lengthIn, sheet.lengthIn);

/** The smallest entry of BATTING_PACKS that covers the size either way round, or undefined. */
export function findBattingPack(widthIn, lengthIn) {
  return BATTING_PACKS.find(
    pack => coversSize(pack, widthIn, lengthIn) || coversSize(pack, lengthIn, widthIn),
  );
}

export function describePack(pack, measure) {
  return `${pack.name} pack, ${measure.formatSize(pack.widthIn, pack.lengthIn)}`;
}

/** Prefers fewer joins, then less length. Batting is joined edge to edge, so a join consumes none. */
function layOutRoll({ widthIn, lengthIn }, rollWidthIn) {
  const layouts = [
    { isTurned: false, panels: ceilCount(widthIn / rollWidthIn), panelLengthIn: lengthIn },
    { isTurned: true, panels: ceilCount(lengthIn / rollWidthIn), panelLengthIn: widthIn },
  ].map(layout => ({ ...layout, panels: Math.max(1, layout.panels) }));
  const [best] = layouts.sort((a, b) => a.panels - b.panels || a.panelLengthIn - b.panelLengthIn);
  return { ...best, lengthIn: best.panels * best.panelLengthIn };
}

function createPackPurchase(pack, cut, measure) {
  const isUpright = coversSize(pack, cut.widthIn, cut.lengthIn);
  return {
    headline: `${pack.name} pack`,
    source: measure.formatSize(pack.widthIn, pack.lengthIn),
    need: { lengthIn: pack.lengthIn, fabricWidthIn: pack.widthIn, pack: pack.name },
    sheet: isUpright ? [pack.widthIn, pack.lengthIn] : [pack.lengthIn, pack.widthIn],
    joins: [],
  };
}

function createRollPurchase({ isTurned, panels, panelLengthIn, lengthIn }, rollWidthIn, measure) {
  const spanIn = panels * rollWidthIn;
  return {
    headline: `Buy ${measure.formatPurchase(lengthIn)}`,
    source: `Off a ${measure.formatLength(rollWidthIn)} roll`,
    need: { lengthIn, fabricWidthIn: rollWidthIn, lengthCount: panels },
    sheet: isTurned ? [panelLengthIn, spanIn] : [spanIn, panelLengthIn],
    joins: createIndexes(panels - 1).map(index => {
      const offset = (index + 1) * rollWidthIn;
      return isTurned
        ? createLine(0, offset, panelLengthIn, offset, 'seam')
        : createLine(offset, 0, offset, panelLengthIn, 'seam');
    }),
  };
}

function createDiagram({ sheet: [widthIn, lengthIn], joins }, cut, inputs, measure) {
  const shapes = [
    createRect(0, 0, widthIn, lengthIn, 'waste'),
    createRect(0, 0, cut.widthIn, cut.lengthIn, 'cream'),
    createRect(inputs.overhangIn, inputs.overhangIn, inputs.widthIn, inputs.lengthIn, 'sky', 'Quilt top'),
    ...joins,
  ];
  const description = 'The quilt top on the batting, with its overhang and what is left over';
  return createSizedDiagram({ widthIn, lengthIn, shapes, description }, measure);
}

export const batting = {
  key: 'batting',
  title: 'Batting',
  group: 'Finishing',
  summary: 'The smallest pack, or off a roll',
  keywords: ['wadding', 'batt', 'filling', 'package'],
  motif: 'layers',
  fields: [
    ...QUILT_SIZE_FIELDS,
    {
      name: 'overhangIn',
      type: 'length',
      label: 'Overhang each side',
      ...defineExample(BATTING_OVERHANG_IN, 10),
      min: 0,
      max: 12,
      keywords: ['overhang', 'extra'],
    },
    {
      name: 'rollWidthIn',
      type: 'length',
      label: 'Roll width',
      hint: 'Also used if no pack fits',
      ...defineExample(90, 228),
      min: 20,
      keywords: ['roll', 'bolt'],
    },
    {
      name: 'form',
      type: 'choice',
      label: 'Sold as',
      default: 'pack',
      options: [
        { value: 'pack', label: 'In a pack', keywords: ['pack', 'package', 'precut'] },
        { value: 'roll', label: 'Off a roll', keywords: ['roll', 'bolt', 'by the yard', 'by the meter'] },
      ],
    },
  ],
  settingNames: ['buyingUnits'],

  compute(inputs, measure) {
    const { overhangIn, rollWidthIn } = inputs;
    const { formatLength, roundCutSize } = measure;
    const cut = {
      widthIn: roundCutSize(inputs.widthIn + 2 * overhangIn),
      lengthIn: roundCutSize(inputs.lengthIn + 2 * overhangIn),
    };
    const cutSize = measure.formatSize(cut.widthIn, cut.lengthIn);
    const pack = findBattingPack(cut.widthIn, cut.lengthIn);
    const roll = layOutRoll(cut, rollWidthIn);
    const purchase =
      pack && inputs.form === 'pack'
        ? createPackPurchase(pack, cut, measure)
        : createRollPurchase(roll, rollWidthIn, measure);

    return {
      values: {
        battingWidthIn: cut.widthIn,
        battingLengthIn: cut.lengthIn,
        pack: pack?.name ?? null,
        rollLengthIn: roll.lengthIn,
        rollPanels: roll.panels,
      },
      headline: purchase.headline,
      detail: `${purchase.source} · cut ${cutSize}`,
      diagrams: [createDiagram(purchase, cut, inputs, measure)],
      steps: [
        { text: `Add ${formatLength(overhangIn)} on every side`, result: `cut ${cutSize}` },
        {
          text: 'The smallest pack that covers it',
          result: pack ? describePack(pack, measure) : 'none is large enough',
        },
        {
          text: `${formatCount(roll.panels, 'length')} of ${formatLength(roll.panelLengthIn)} off a ${formatLength(rollWidthIn)} roll`,
          result: measure.formatPurchase(roll.lengthIn),
        },
      ],
      needs: [createFabricNeed({ role: 'Batting', kind: 'batting', ...purchase.need })],
      tip:
        purchase.joins.length > 0
          ? `Join the lengths edge to edge with a wide zigzag. A roll at least ${formatLength(Math.min(cut.widthIn, cut.lengthIn))} wide would need no join.`
          : null,
    };
  },
};
