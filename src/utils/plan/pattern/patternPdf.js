import { BLOCKS } from '../../../constants/blocks.js';
import { LIGHT_COLORS } from '../../../constants/theme.js';
import { runInSlices } from '../../async/slices.js';
import {
  createBox,
  createChecklistItem,
  createDiagramBlock,
  createHeading,
  createRow,
  createStack,
  createStitchLine,
  createText,
  renderPdf,
  TEXT_STYLES,
} from '../../pdf/index.js';
import { splitIntoBatches } from '../../storage/splitIntoBatches.js';
import { createCuttingGuide, describeCuttingRules } from '../cuttingGuide.js';
import { describeLayout, getDesignTitle } from '../describeDesign.js';
import { AMOUNT_LABELS, describeAmounts, describeBuyingRules } from '../describeSupplies.js';
import { planTopCuts } from '../planEntries.js';
import { listSupplies } from '../planSupplies.js';
import { formatTopSize } from '../quiltSize.js';
import { createSewingGuide } from '../sewingGuide.js';
import { countBlocks } from '../topPieces.js';
import { createBlockDrawing, createQuiltDrawing, createSwatch, QUILT_JPEG_NAME } from './drawings.js';

const COVER_HEIGHT = 330;
const LAYOUT_HEIGHT = 380;
const SWATCH_SIZE = 14;
const AMOUNT_WIDTH = 84;
const DIAGRAM_WIDTH = 280;
const BLOCK_SIZE = 96;
const BLOCKS_PER_ROW = 4;

const keepWithNext = block => ({ ...block, keepWithNext: true });
const createNote = text => createBox(createText(text, TEXT_STYLES.caption), { top: 4, bottom: 4 });
const createSubheading = text =>
  keepWithNext(createBox(createText(text, TEXT_STYLES.strong), { top: 6, bottom: 4 }));

function createCover(project, quilt, measure) {
  const { design } = quilt;
  return [
    createText(`Quilt pattern: ${getDesignTitle(design)}`, {
      ...TEXT_STYLES.strong,
      color: LIGHT_COLORS.danger,
    }),
    createText(project.name, TEXT_STYLES.title),
    createText(`${formatTopSize(design, measure)} · ${describeLayout(design, measure)}`),
    createBox(createQuiltDrawing(quilt, { maxHeight: COVER_HEIGHT }), { top: 14 }),
  ];
}

function createFabricLabel({ title, subtitle, fabric }) {
  const label = createText([{ text: title, font: 'semibold' }, { text: ` · ${subtitle}` }]);
  return createRow([createSwatch(fabric?.color, SWATCH_SIZE), label], { widths: [SWATCH_SIZE], gap: 7 });
}

function createRequirements(records, supplies, measure) {
  const createTableRow = (label, amounts, style) =>
    createRow([label, ...Object.keys(AMOUNT_LABELS).map(key => createText(amounts[key] ?? '–', style))], {
      widths: [null, AMOUNT_WIDTH, AMOUNT_WIDTH, AMOUNT_WIDTH],
      gap: 6,
    });
  const rows = supplies.map(supply => {
    const row = createTableRow(createFabricLabel(supply), describeAmounts(records, supply.item, measure));
    return createStack([createBox(row, { top: 4, bottom: 4 }), createStitchLine()]);
  });
  return [
    createHeading('Fabric requirements'),
    keepWithNext(
      createTableRow(createText('Fabric', TEXT_STYLES.caption), AMOUNT_LABELS, TEXT_STYLES.caption),
    ),
    ...rows,
    createNote(describeBuyingRules(measure)),
  ];
}

function createStepItem({ text, detail }) {
  const spans = detail ? [{ text: `${text}. `, font: 'semibold' }, { text: detail }] : text;
  return createBox(createChecklistItem({ text: spans, done: false }), { top: 4 });
}

function createCuttingSection({ title, diagram, legend, steps }) {
  const legendLines = legend.map(({ letter, text }) =>
    createText([{ text: `${letter}: `, font: 'semibold' }, { text }], TEXT_STYLES.caption),
  );
  const overview = createRow(
    [createStack([createText(title), ...legendLines], 2), createDiagramBlock(diagram)],
    {
      widths: [null, DIAGRAM_WIDTH],
    },
  );
  return [keepWithNext(createBox(overview, { top: 8, bottom: 2 })), ...steps.map(createStepItem)];
}

function createCutting(cuttingGuide, measure) {
  return [
    createHeading('Cutting'),
    keepWithNext(createNote(describeCuttingRules(measure))),
    ...cuttingGuide.flatMap(supply => {
      const label = createBox(createFabricLabel(supply), {
        top: 5,
        bottom: 5,
        sides: 6,
        fill: LIGHT_COLORS.background,
      });
      return [keepWithNext(createBox(label, { top: 12 })), ...supply.sections.flatMap(createCuttingSection)];
    }),
  ];
}

function createLayout(quilt, measure) {
  const blockFigures = countBlocks(quilt.grid).map(block =>
    createStack(
      [
        createBlockDrawing(block, quilt.fabrics, BLOCK_SIZE),
        createText(`${block.count} × ${BLOCKS[block.blockKey].name}`, TEXT_STYLES.caption),
      ],
      3,
    ),
  );
  const createBlockRow = figures =>
    createBox(createRow(figures, { widths: figures.map(() => BLOCK_SIZE + 24) }), { top: 12 });
  return [
    createHeading('Layout'),
    createQuiltDrawing(quilt, { maxHeight: LAYOUT_HEIGHT, hasOutlines: true }),
    ...splitIntoBatches(blockFigures, BLOCKS_PER_ROW).map(createBlockRow),
    createHeading('Sewing'),
    ...createSewingGuide(quilt, measure).flatMap(({ title, steps }) => [
      createSubheading(title),
      ...steps.map(createStepItem),
    ]),
  ];
}

/** Resolves to the result of `renderPdf`. `quilt` is that of resolveQuilt, and `quiltJpeg` the bytes of its picture. */
export async function createPatternPdf({ records, project, quilt, quiltJpeg, measure, readFont }) {
  const { design } = quilt;
  const cutPlans = await runInSlices(planTopCuts(design, measure));
  const supplies = listSupplies(records, { projectId: project.id, design, cutPlans }, measure);
  const cuttingGuide = await runInSlices(createCuttingGuide(supplies, measure));
  return renderPdf({
    title: `${project.name}: quilt pattern`,
    blocks: [
      ...createCover(project, quilt, measure),
      ...createRequirements(records, supplies, measure),
      ...createCutting(cuttingGuide, measure),
      ...createLayout(quilt, measure),
    ],
    jpegs: { [QUILT_JPEG_NAME]: quiltJpeg },
    footerText: 'Planned with Piecewise',
    units: measure.units,
    readFont,
  });
}
