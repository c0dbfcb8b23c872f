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
import { createCuttingGuide, describeCuttingRules } from '../cuttingGuide.js';
import { describeLayout, getDesignTitle } from '../describeDesign.js';
import { AMOUNT_LABELS, describeAmounts, describeBuyingRules } from '../describeSupplies.js';
import { createFinishingStage } from '../finishingGuide.js';
import { planTopCuts } from '../planEntries.js';
import { listSupplies } from '../planSupplies.js';
import { formatTopSize } from '../quiltSize.js';
import { createSewingGuide, describeSewingRules } from '../sewingGuide.js';
import { createBlockDrawing, createQuiltDrawing, createSwatch, QUILT_JPEG_NAME } from './drawings.js';

const COVER_HEIGHT = 330;
const LAYOUT_HEIGHT = 340;
const SWATCH_SIZE = 14;
const AMOUNT_WIDTH = 84;
const DIAGRAM_WIDTH = 280;
const BLOCK_SIZE = 84;
const INSTRUCTION_INDENT = 17;
const NUMBER_WIDTH = 16;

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

const createStepItem = ({ text }) => createBox(createChecklistItem({ text, done: false }), { top: 4 });

function createInstruction(text, index) {
  const row = createRow([createText(`${index + 1}.`), createText(text)], { widths: [NUMBER_WIDTH], gap: 2 });
  return createBox(row, { top: 2, sides: INSTRUCTION_INDENT });
}

function createSewingItem({ text, detail, instructions = [], tile }, fabrics) {
  const spans = [{ text: `${text}. `, font: 'semibold' }, { text: detail }];
  const body = createStack([createStepItem({ text: spans }), ...instructions.map(createInstruction)]);
  if (!tile) return createBox(body, { bottom: 4 });
  const drawing = createBox(createBlockDrawing(tile, fabrics, BLOCK_SIZE), { top: 6 });
  return createBox(createRow([body, drawing], { widths: [null, BLOCK_SIZE] }), { bottom: 4 });
}

function createCuttingSection({ title, diagram, legend, steps }) {
  const legendLines = legend.map(({ letter, text }) =>
    createText([{ text: `${letter}: `, font: 'semibold' }, { text }], TEXT_STYLES.caption),
  );
  const pieceList = createStack([createText(title), ...legendLines], 2);
  const overview = diagram
    ? createRow([pieceList, createDiagramBlock(diagram)], { widths: [null, DIAGRAM_WIDTH] })
    : pieceList;
  return [keepWithNext(createBox(overview, { top: 8, bottom: 2 })), ...steps.map(createStepItem)];
}

function createCutting(quilt, cuttingGuide, measure) {
  return [
    createHeading('Cutting'),
    keepWithNext(createNote(describeCuttingRules(quilt, measure))),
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

function createSewing(quilt, measure) {
  return [
    createHeading('Sewing'),
    keepWithNext(createNote(describeSewingRules(quilt, measure))),
    ...createSewingGuide(quilt, measure).flatMap(({ title, steps }) => [
      createSubheading(title),
      ...steps.map(step => createSewingItem(step, quilt.fabrics)),
    ]),
    createHeading('Layout'),
    createQuiltDrawing(quilt, { maxHeight: LAYOUT_HEIGHT, hasOutlines: true }),
  ];
}

/** The steps are one block, so the last page never holds only a few lines. */
function createFinishing({ title, steps }) {
  return [createHeading(title), createStack(steps.map(step => createSewingItem(step)))];
}

/** Resolves to the result of `renderPdf`. `quilt` is that of resolveQuilt, and `quiltJpeg` the bytes of its picture. */
export async function createPatternPdf({ records, project, quilt, quiltJpeg, measure, readFont }) {
  const { design } = quilt;
  const cutPlans = await runInSlices(planTopCuts(design, measure));
  const supplies = listSupplies(records, { projectId: project.id, design, cutPlans }, measure);
  const cuttingGuide = await runInSlices(createCuttingGuide(quilt, supplies, measure));
  return renderPdf({
    title: `${project.name}: quilt pattern`,
    blocks: [
      ...createCover(project, quilt, measure),
      ...createRequirements(records, supplies, measure),
      ...createCutting(quilt, cuttingGuide, measure),
      ...createSewing(quilt, measure),
      ...createFinishing(createFinishingStage(records, { projectId: project.id, design }, measure)),
    ],
    jpegs: { [QUILT_JPEG_NAME]: quiltJpeg },
    footerText: 'Planned with Piecewise',
    units: measure.units,
    readFont,
  });
}
