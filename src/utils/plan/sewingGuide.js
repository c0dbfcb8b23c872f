import { BLOCKS } from '../../constants/blocks.js';
import { formatCount } from '../measure/index.js';
import { getCutSizeIn, getOnPointSetCuts } from '../piecing/index.js';
import { joinPhrases } from '../text/joinPhrases.js';
import { listBlockUnits } from './blockGeometry.js';
import { getBlockSet, isOnPoint, measureTop } from './quiltSize.js';
import { countBlocks, countUnits } from './topPieces.js';
import { UNIT_TYPES } from './unitTypes.js';

// A step is `{ key, text, detail }`. One that sews blocks also has their `tile`.

const createStep = (text, ...sentences) => ({ key: text, text, detail: sentences.filter(Boolean).join(' ') });

function describeUnfinishedSize(widthIn, lengthIn, measure) {
  const [cutWidthIn, cutLengthIn] = [widthIn, lengthIn].map(inches => getCutSizeIn('patch', inches, measure));
  return `Each measures ${measure.formatSize(cutWidthIn, cutLengthIn)} with its seam allowances.`;
}

function listUnitSteps({ design, grid, fabrics }, measure) {
  const units = countUnits(design, grid).filter(unit => unit.type !== 'patch');
  return units.map(({ type, widthIn, lengthIn, fabricKeys, count }, index) => {
    const { name, method, describeFabrics } = UNIT_TYPES[type];
    const isFirstOfType = units.findIndex(unit => unit.type === type) === index;
    return createStep(
      `${formatCount(count, name)}: ${describeFabrics(...fabricKeys.map(key => fabrics[key].name))}`,
      isFirstOfType && method,
      describeUnfinishedSize(widthIn, lengthIn, measure),
    );
  });
}

function listBlockSteps({ design, grid, fabrics }, measure) {
  return countBlocks(grid)
    .filter(block => listBlockUnits(block.blockKey).length > 1)
    .map(({ blockKey, fabricKeys, count }) => {
      const names = Array.from(new Set(Object.values(fabricKeys)), key => fabrics[key].name);
      const step = createStep(
        `${formatCount(count, `${BLOCKS[blockKey].name} block`)}: ${joinPhrases(names)}`,
        describeUnfinishedSize(design.blockIn, design.blockIn, measure),
      );
      return { ...step, tile: { part: null, blockKey, turn: 0, fabricKeys } };
    });
}

function listOnPointSteps(design, measure) {
  const { settingTriangleCount, halfCornerstoneCount } = getOnPointSetCuts(getBlockSet(design), measure);
  return [
    createStep(
      'Cut the edge triangles',
      settingTriangleCount > 0 &&
        `Cut each setting square on both diagonals, for ${formatCount(settingTriangleCount, 'side triangle')}.`,
      'Cut each corner square on one diagonal, for the 4 corners.',
      halfCornerstoneCount > 0 &&
        `Cut each edge square on both diagonals, for ${formatCount(halfCornerstoneCount, 'half cornerstone')}.`,
    ),
    createStep(
      `Join ${formatCount(design.across + design.down - 1, 'diagonal row')}`,
      design.sashingIn > 0 &&
        'Put a sashing strip on both sides of each block in a row, and a row of sashing and cornerstones between rows and outside the first and last.',
      'End the rows with side triangles, and add the corners last.',
    ),
  ];
}

function listStraightSteps({ across, down, sashingIn, hasCornerstones, hasOuterSashing }) {
  const separator = hasCornerstones ? 'a row of sashing and cornerstones' : 'a long strip';
  return [
    createStep(
      `Join ${formatCount(down, 'row')} of ${formatCount(across, 'block')}`,
      'Turn each block as in the picture.',
      sashingIn > 0 &&
        `Put a sashing strip between blocks and ${separator} between rows${hasOuterSashing ? ', and the same around the outside' : ''}.`,
    ),
  ];
}

function listBorderSteps(design, measure) {
  return measureTop(design, measure).borders.map(({ sideLengthIn, endLengthIn }, index) =>
    createStep(
      `Add border ${index + 1}`,
      `Sides first, at ${measure.formatLength(sideLengthIn)}, then top and bottom, at ${measure.formatLength(endLengthIn)}.`,
      index === 0 && 'Measure your top through the middle before you trim them.',
    ),
  );
}

/** The non-empty stages of sewing `quilt`, `{ design, grid, fabrics }`, each `{ title, steps }`. */
export function createSewingGuide(quilt, measure) {
  const { design } = quilt;
  const settingSteps = isOnPoint(design) ? listOnPointSteps(design, measure) : listStraightSteps(design);
  return [
    { title: 'Units', steps: listUnitSteps(quilt, measure) },
    { title: 'Blocks', steps: listBlockSteps(quilt, measure) },
    { title: 'The top', steps: [...settingSteps, ...listBorderSteps(design, measure)] },
  ].filter(stage => stage.steps.length > 0);
}
