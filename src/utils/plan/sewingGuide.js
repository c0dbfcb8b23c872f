import { BLOCKS, PLAIN_BLOCK_KEY } from '../../constants/blocks.js';
import { BORDER_PARTS } from '../../constants/quiltPlan.js';
import { formatCount } from '../measure/index.js';
import { getCutSizeIn, getEdgeSashingIn, getOnPointSetCuts, SIDE_BORDER_LABEL } from '../piecing/index.js';
import { joinPhrases } from '../text/joinPhrases.js';
import { listAssemblyInstructions } from './blockAssembly.js';
import { findTurnableBlockKey, listBlockUnits } from './blockGeometry.js';
import { assignPieceLetters } from './pieceLetters.js';
import { getPartFabricKey, hasOneWayFabric } from './planFabrics.js';
import { getBlockSet, isOnPoint, measureTop } from './quiltSize.js';
import { countBlocks, countUnits, getSettingPieces, resolveUnit } from './topPieces.js';
import { UNIT_TYPES } from './unitTypes.js';

// A step is `{ key, text, detail, instructions? }`. One that sews blocks also has their `tile`.
// Below, `quilt` also has the `getLetter` of assignPieceLetters.

export function createStep(text, ...sentences) {
  return { key: text, text, detail: sentences.filter(Boolean).join(' ') };
}

function describeUnfinishedSize(widthIn, lengthIn, measure) {
  const [cutWidthIn, cutLengthIn] = [widthIn, lengthIn].map(inches => getCutSizeIn('patch', inches, measure));
  return `Each measures ${measure.formatSize(cutWidthIn, cutLengthIn)} with its seam allowances.`;
}

/** The `{ letter, fabricName }` of each piece in `unit`, one of countUnits. */
function listUnitPieces(unit, { fabrics, getLetter }, measure) {
  return UNIT_TYPES[unit.type].getPieces(unit, measure).map((piece, index) => {
    const fabricKey = unit.fabricKeys[index];
    return { letter: getLetter(fabricKey, piece), fabricName: fabrics[fabricKey].name };
  });
}

function listUnitSteps(quilt, measure) {
  const units = countUnits(quilt.design, quilt.grid).filter(unit => unit.type !== 'patch');
  return units.map(unit => {
    const { name, listInstructions, describeFabrics } = UNIT_TYPES[unit.type];
    const isFirstOfType = units.find(({ type }) => type === unit.type) === unit;
    const pieceNames = listUnitPieces(unit, quilt, measure).map(
      ({ letter, fabricName }) => `${fabricName} (${letter})`,
    );
    const step = createStep(
      `${formatCount(unit.count, name)}: ${describeFabrics(...pieceNames)}`,
      describeUnfinishedSize(unit.widthIn, unit.lengthIn, measure),
    );
    return isFirstOfType ? { ...step, instructions: listInstructions(measure) } : step;
  });
}

function createBlockStep(block, quilt, measure) {
  const { design, fabrics } = quilt;
  const { blockKey, fabricKeys, count } = block;

  function describeUnit(blockUnit) {
    const pieces = listUnitPieces(resolveUnit(blockUnit, block, design), quilt, measure);
    const name = UNIT_TYPES[blockUnit.type].name ?? pieces[0].fabricName;
    return `${name} (${pieces.map(piece => piece.letter).join('+')})`;
  }

  const names = Array.from(new Set(Object.values(fabricKeys)), key => fabrics[key].name);
  return {
    ...createStep(
      `${formatCount(count, `${BLOCKS[blockKey].name} block`)}: ${joinPhrases(names)}`,
      describeUnfinishedSize(design.blockIn, design.blockIn, measure),
      'Lay one out as in its picture, then sew in this order.',
    ),
    instructions: listAssemblyInstructions(blockKey, describeUnit),
    tile: { part: null, blockKey, turn: 0, fabricKeys },
  };
}

function listBlockSteps(quilt, measure) {
  return countBlocks(quilt.grid)
    .filter(block => listBlockUnits(block.blockKey).length > 1)
    .map(block => createBlockStep(block, quilt, measure));
}

/** The letters of the pieces of `parts`, which lie outside the blocks, by the label of the piece. */
function getLettersByLabel({ design, getLetter }, parts, measure) {
  const piecesByPart = getSettingPieces(design, measure);
  return Object.fromEntries(
    parts.flatMap(part =>
      piecesByPart[part].map(piece => [piece.label, getLetter(getPartFabricKey(design, part), piece)]),
    ),
  );
}

function describePlainBlocks(quilt, measure) {
  const [plainUnit] = listBlockUnits(PLAIN_BLOCK_KEY);
  const letters = countBlocks(quilt.grid)
    .filter(block => block.blockKey === PLAIN_BLOCK_KEY)
    .flatMap(block => listUnitPieces(resolveUnit(plainUnit, block, quilt.design), quilt, measure))
    .map(piece => piece.letter);
  return letters.length > 0 ? `Alternate the blocks with the plain squares (${letters.join(', ')}).` : null;
}

function describeBlockPlacement({ design, grid }) {
  if (findTurnableBlockKey(design)) return 'Turn each block as in the picture of the quilt.';
  return countBlocks(grid).length > 1 ? 'Place the blocks as in the picture of the quilt.' : null;
}

function describeOnPointSashing(letters) {
  const pieces = joinPhrases(
    [
      'sashing strips',
      letters.cornerstone && `cornerstones (${letters.cornerstone})`,
      letters['edge square'] && `a half cornerstone (${letters['edge square']}) at each end`,
    ].filter(Boolean),
  );
  return `Put a sashing strip (${letters['sashing strip']}) between the blocks of a row and at both ends. Between rows, and outside the first and last, goes a row of ${pieces}.`;
}

/** Beside whole cornerstones, a side triangle spans a row of blocks and one row of sashing. */
function listSideTriangleSentences(design) {
  const hasWholeCornerstones = getEdgeSashingIn(getBlockSet(design)) > 0;
  const hasEqualRows = design.across !== design.down;
  return [
    hasWholeCornerstones &&
      'A side triangle also spans a cornerstone, so first sew each sashing row to the longer block row beside it.',
    hasWholeCornerstones &&
      hasEqualRows &&
      'Between two equally long rows, leave the ends of the sashing unsewn until their triangles are in.',
    'End the rows with side triangles, except where a corner triangle goes, then join the rows.',
  ];
}

function listOnPointSteps(quilt, measure) {
  const { design } = quilt;
  const { settingTriangleCount, halfCornerstoneCount } = getOnPointSetCuts(getBlockSet(design), measure);
  const letters = getLettersByLabel(quilt, ['setting', 'sashing', 'cornerstone'], measure);
  return [
    createStep(
      'Cut the edge triangles',
      settingTriangleCount > 0 &&
        `Cut each setting square (${letters['setting square']}) on both diagonals, for ${formatCount(settingTriangleCount, 'side triangle')}.`,
      `Cut each corner square (${letters['corner square']}) on one diagonal, for the 4 corners.`,
      halfCornerstoneCount > 0 &&
        `Cut each edge square (${letters['edge square']}) on both diagonals, for ${formatCount(halfCornerstoneCount, 'half cornerstone')}.`,
    ),
    createStep(
      `Join ${formatCount(design.across + design.down - 1, 'diagonal row')}`,
      describePlainBlocks(quilt, measure),
      describeBlockPlacement(quilt),
      design.sashingIn > 0 && describeOnPointSashing(letters),
      ...(settingTriangleCount > 0 ? listSideTriangleSentences(design) : []),
      'Add the corner triangles last.',
    ),
  ];
}

function listStraightSteps(quilt, measure) {
  const { across, down, sashingIn, hasCornerstones, hasOuterSashing } = quilt.design;
  const letters = getLettersByLabel(quilt, ['sashing', 'cornerstone'], measure);
  const hasSashingColumns = sashingIn > 0 && (across > 1 || hasOuterSashing);
  const hasSashingRows = sashingIn > 0 && (down > 1 || hasOuterSashing);
  const cornerstones = letters.cornerstone ? ` and cornerstones (${letters.cornerstone})` : '';
  const separator = hasCornerstones
    ? `a row of sashing (${letters['sashing strip']})${cornerstones}`
    : `a long strip (${letters['long strip']})`;
  return [
    createStep(
      `Join ${formatCount(down, 'row')} of ${formatCount(across, 'block')}`,
      describePlainBlocks(quilt, measure),
      describeBlockPlacement(quilt),
      hasSashingColumns &&
        `Put a sashing strip (${letters['sashing strip']}) between blocks${hasOuterSashing ? ' and at both ends of a row' : ''}.`,
      hasSashingRows &&
        `Put ${separator} between rows${hasOuterSashing ? ', and at the top and bottom' : ''}.`,
      'Sew each row, press the seams of neighboring rows in opposite directions, then join the rows.',
    ),
  ];
}

function listBorderSteps(quilt, measure) {
  return measureTop(quilt.design, measure).borders.map(({ sideLengthIn, endLengthIn }, index) => {
    const letters = getLettersByLabel(quilt, [BORDER_PARTS[index]], measure);
    return createStep(
      `Add border ${index + 1}`,
      `Sides (${letters[SIDE_BORDER_LABEL]}) first, at ${measure.formatLength(sideLengthIn)}, then top and bottom (${letters['end border']}), at ${measure.formatLength(endLengthIn)}.`,
      index === 0 && 'Measure your top through the middle before you cut them to length.',
    );
  });
}

/** The non-empty stages of sewing the top of `resolvedQuilt`, `{ design, grid, fabrics }`, each `{ title, steps }`. */
export function createSewingGuide(resolvedQuilt, measure) {
  const quilt = { ...resolvedQuilt, ...assignPieceLetters(resolvedQuilt, measure) };
  const listSettingSteps = isOnPoint(quilt.design) ? listOnPointSteps : listStraightSteps;
  return [
    { title: 'Units', steps: listUnitSteps(quilt, measure) },
    { title: 'Blocks', steps: listBlockSteps(quilt, measure) },
    { title: 'The top', steps: [...listSettingSteps(quilt, measure), ...listBorderSteps(quilt, measure)] },
  ].filter(stage => stage.steps.length > 0);
}

export function describeSewingRules(quilt, { seamAllowanceIn, formatLength }) {
  const rules = `Sew right sides together with a ${formatLength(seamAllowanceIn)} seam. Letters are those of the cutting steps.`;
  return hasOneWayFabric(quilt)
    ? `${rules} To keep a one-way print upright, lay out each block as it is turned in the quilt. On some triangles the print will run sideways.`
    : rules;
}
