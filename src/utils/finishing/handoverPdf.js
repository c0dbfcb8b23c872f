import { COLORWAYS, LIGHT_COLORS } from '../../constants/theme.js';
import { MOTIF_GRID, MOTIFS } from '../diagram/motifs.js';
import { createRect } from '../diagram/shapes.js';
import {
  createBox,
  createChecklistItem,
  createDiagramBlock,
  createDrawing,
  createHeading,
  createRow,
  createStack,
  createStep,
  createText,
  renderPdf,
  TEXT_STYLES,
} from '../pdf/index.js';
import { formatDate } from '../text/formatDate.js';
import { describeLayout, describeOverhang } from './backing/wording.js';
import { summarizeBatting } from './battingAdvice.js';
import { formatItemText, getChecklistProgress } from './checklist.js';
import { calculateBatting, calculateEstimate, getChosenBacking, getChosenBatting } from './finishPlan.js';
import { checkSquareness, LENGTH_FIELDS, WIDTH_FIELDS } from './squareness.js';

const PICTURE_SIZE = 54;
const THUMBNAIL_NAME = 'thumbnail';
const MAX_SHORT_NAME_LENGTH = 32;
const LONG_NAME_STYLE = { ...TEXT_STYLES.title, size: 19 };
const LABEL_WIDTH = 54;
const SIDE_COLUMN_WIDTH = 240;
const COLUMN_GAP = 24;
const DIAGRAM_HEIGHT = 170;
const WRITING_LINE_HEIGHT = 15;
/** A wish with more typed lines than this is run together, so that it stays on the page. */
const MAX_WISH_LINES = 12;
/** A longer checklist takes the room of the longarmer's lines. */
const MAX_ITEMS_WITH_RECEIPT = 16;

const createColumns = (mainBlocks, sideBlocks) =>
  createRow([createStack(mainBlocks), createStack(sideBlocks)], {
    widths: [null, SIDE_COLUMN_WIDTH],
    gap: COLUMN_GAP,
  });

function createLabeledRow(label, blocks) {
  const labelBlock = createBox(createText(label, TEXT_STYLES.caption), { top: 1.5 });
  return createBox(createRow([labelBlock, createStack(blocks)], { widths: [LABEL_WIDTH], gap: 0 }), {
    bottom: 7,
  });
}

function createFact(label, value, details) {
  return createLabeledRow(label, [
    createText(value, TEXT_STYLES.strong),
    ...details.filter(Boolean).map(detail => createText(detail)),
  ]);
}

/** A labeled `text`. An empty one prints as a line to write on. */
function createEntry(label, text) {
  const writingLine = createDrawing(WRITING_LINE_HEIGHT + 4, (canvas, { x, y, width }) =>
    canvas.drawLine(x, y + WRITING_LINE_HEIGHT, x + width, y + WRITING_LINE_HEIGHT, {
      stroke: LIGHT_COLORS.outline,
    }),
  );
  const lines = text.trim().split(/\s*\n\s*/);
  const compactText = lines.join(lines.length > MAX_WISH_LINES ? ' · ' : '\n');
  return createLabeledRow(label, [compactText ? createText(compactText) : writingLine]);
}

function createStarBlock() {
  return createDiagramBlock(
    {
      width: MOTIF_GRID,
      height: MOTIF_GRID,
      shapes: [createRect(0, 0, MOTIF_GRID, MOTIF_GRID, 0), ...MOTIFS.star],
    },
    { maxHeight: PICTURE_SIZE, tones: COLORWAYS.indigo.map(fill => ({ fill })), isOutlined: false },
  );
}

function createThumbnail({ finishedWidthIn, finishedLengthIn }) {
  const scale = PICTURE_SIZE / Math.max(finishedWidthIn, finishedLengthIn);
  const [width, height] = [finishedWidthIn * scale, finishedLengthIn * scale];
  return createDrawing(PICTURE_SIZE, (canvas, { x, y }) =>
    canvas.drawImage(THUMBNAIL_NAME, x, y + (PICTURE_SIZE - height) / 2, width, height),
  );
}

function createHeader(project, picture) {
  const titles = createStack([
    createText('Longarm handover sheet', { ...TEXT_STYLES.strong, color: LIGHT_COLORS.danger }),
    createText(
      project.name,
      project.name.length > MAX_SHORT_NAME_LENGTH ? LONG_NAME_STYLE : TEXT_STYLES.title,
    ),
  ]);
  return createRow([picture, createBox(titles, { top: 2 })], { widths: [PICTURE_SIZE], gap: 14 });
}

function describeMeasurements(inputs, measure) {
  const squareness = checkSquareness(inputs, measure);
  if (!squareness) return [];
  const listValues = fields => fields.map(({ name }) => measure.formatLength(inputs[name])).join(', ');
  return [`Widths: ${listValues(WIDTH_FIELDS)}`, `Lengths: ${listValues(LENGTH_FIELDS)}`, squareness.verdict];
}

function createLayersSection(inputs, measure) {
  const { formatLength, formatSize } = measure;
  const backing = getChosenBacking(inputs, measure);
  const { battingWidthIn, battingLengthIn } = calculateBatting(inputs, measure).values;
  const batting = getChosenBatting(inputs);
  const facts = [
    createFact('Top', formatSize(inputs.widthIn, inputs.lengthIn), describeMeasurements(inputs, measure)),
    createFact('Back', formatSize(backing.values.backWidthIn, backing.values.backLengthIn), [
      describeLayout(backing.layout),
      `Overhang: ${describeOverhang(backing.layout, measure)}`,
      inputs.directional && 'One-way print: keep it upright with the top',
    ]),
    createFact('Batting', batting.name, [
      `At least ${formatSize(battingWidthIn, battingLengthIn)}`,
      summarizeBatting(batting, measure),
    ]),
    createFact('Binding', inputs.bindingCalculatorKey === 'binding_bias' ? 'Bias' : 'Straight grain', [
      `Strips cut ${formatLength(inputs.stripWidthIn)} wide`,
    ]),
  ];
  return createColumns(
    [createHeading('The layers'), ...facts],
    [createHeading('The back'), createDiagramBlock(backing.diagrams[0], { maxHeight: DIAGRAM_HEIGHT })],
  );
}

function createOrderSection(inputs, measure) {
  const estimate = calculateEstimate(inputs, measure);
  return createColumns(
    [
      createHeading('Quilting wishes'),
      createEntry('From', inputs.contact),
      createEntry('Thread', inputs.thread),
      createEntry('Pattern', inputs.pattern),
      createEntry('Notes', inputs.notes),
    ],
    [
      createHeading('Cost estimate'),
      createBox(createText(estimate.headline, TEXT_STYLES.answer), { bottom: 4 }),
      ...estimate.steps.map(createStep),
      createText('The maker’s own estimate, not a quote.', TEXT_STYLES.caption),
    ],
  );
}

/** Two columns, read downward. Each row is a block, so that a very long list can run onto another page. */
function createChecklistSection(items) {
  if (items.length === 0) return [];
  const rowCount = Math.ceil(items.length / 2);
  const createCell = index => items.slice(index, index + 1).map(createChecklistItem);
  const rows = Array.from({ length: rowCount }, (_, index) =>
    createBox(createColumns(createCell(index), createCell(index + rowCount)), { bottom: 4 }),
  );
  return [createHeading(`Checklist: ${getChecklistProgress(items).summary}`), ...rows];
}

/** Lines for the longarmer to fill in at drop-off. */
function createReceiptSection() {
  const lines = ['Received', 'Ready by', 'Quote'].map(label => createEntry(label, ''));
  return [createHeading('For the longarmer'), createRow(lines, { gap: COLUMN_GAP })];
}

/**
 * Resolves to the result of `renderPdf`. `inputs` are those of createFinishInputs, `time` is epoch milliseconds,
 * and the optional `thumbnailJpeg` is the bytes of the quilt plan's picture.
 */
export function createHandoverPdf({ project, inputs, checklist, thumbnailJpeg, measure, time, readFont }) {
  const items = checklist.map(item => ({ ...item, text: formatItemText(item, inputs, measure) }));
  return renderPdf({
    title: `${project.name}: longarm handover sheet`,
    blocks: [
      createHeader(project, thumbnailJpeg ? createThumbnail(project) : createStarBlock()),
      createLayersSection(inputs, measure),
      createOrderSection(inputs, measure),
      ...createChecklistSection(items),
      ...(checklist.length <= MAX_ITEMS_WITH_RECEIPT ? createReceiptSection() : []),
    ],
    footerText: `Planned with Piecewise · ${formatDate(time)}`,
    units: measure.units,
    readFont,
    jpegs: thumbnailJpeg ? { [THUMBNAIL_NAME]: thumbnailJpeg } : {},
    prefersOnePage: true,
  });
}
