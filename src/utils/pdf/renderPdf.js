import { PageSizes, PDFDocument } from 'pdf-lib';
import { yieldToEventLoop } from '../async/timing.js';
import { createRow, drawStacked } from './blocks.js';
import { createCanvas } from './canvas.js';
import { embedFonts } from './fonts.js';
import { paginateLayouts } from './paginate.js';
import { createText, TEXT_STYLES } from './textBlock.js';

const PAGE_SIZES = { imperial: PageSizes.Letter, metric: PageSizes.A4 };
const PAGE_MARGIN = 42;
const FOOTER_GAP = 8;
const PAGE_NUMBER_WIDTH = 70;

/** The scales tried in turn to fit one page. At the smallest, body text is 7.7 pt. */
const ONE_PAGE_SCALES = [1, 0.95, 0.9, 0.85, 0.8, 0.75, 0.7];

function layOutPages(blocks, fonts, area, scale) {
  const layouts = blocks.map(block => ({ ...block, ...block.layOut(area.width / scale, fonts) }));
  return { scale, pages: paginateLayouts(layouts, area.height / scale) };
}

function layOutOnePage(blocks, fonts, area) {
  for (const scale of ONE_PAGE_SCALES) {
    const result = layOutPages(blocks, fonts, area, scale);
    if (result.pages.length === 1) return result;
  }
  return null;
}

async function embedImages(document, jpegs) {
  const images = {};
  for (const [name, bytes] of Object.entries(jpegs)) {
    // pdf-lib reads a JPEG from the start of its buffer, whatever the view's byteOffset, so it gets a copy.
    images[name] = await document.embedJpg(new Uint8Array(bytes));
  }
  return images;
}

function createFooter(footerText, pageNumber, pageCount) {
  const pageLabel = pageCount > 1 ? `Page ${pageNumber} of ${pageCount}` : '';
  return createRow(
    [
      createText(footerText, TEXT_STYLES.caption),
      createText(pageLabel, { ...TEXT_STYLES.caption, align: 'right' }),
    ],
    { widths: [null, PAGE_NUMBER_WIDTH] },
  );
}

/**
 * Flows `blocks` (see blocks.js) onto pages. Resolves to `{ bytes, pageCount, missingCharacters }`.
 *   units           'imperial' prints on US Letter and 'metric' on A4
 *   readFont        `services.files.readFont`
 *   jpegs           JPEG bytes by name, for the canvas's `drawImage`
 *   prefersOnePage  shrinks the content to one page, unless that would make it too small to read
 */
export async function renderPdf({
  title,
  blocks,
  footerText,
  units,
  readFont,
  jpegs = {},
  prefersOnePage = false,
}) {
  const document = await PDFDocument.create();
  document.setTitle(title, { showInWindowTitleBar: true });
  document.setCreator('Piecewise');
  document.setLanguage('en-US');
  const fonts = await embedFonts(document, readFont);
  const images = await embedImages(document, jpegs);

  const [pageWidth, pageHeight] = PAGE_SIZES[units];
  const area = { width: pageWidth - 2 * PAGE_MARGIN, height: pageHeight - 2 * PAGE_MARGIN - FOOTER_GAP };
  const { scale, pages } =
    (prefersOnePage && layOutOnePage(blocks, fonts, area)) || layOutPages(blocks, fonts, area, 1);

  for (const [pageIndex, layouts] of pages.entries()) {
    await yieldToEventLoop();
    const page = document.addPage([pageWidth, pageHeight]);
    drawStacked(layouts, createCanvas(page, { left: PAGE_MARGIN, top: PAGE_MARGIN, scale, images }), {
      x: 0,
      y: 0,
      gap: 0,
    });
    createFooter(footerText, pageIndex + 1, pages.length)
      .layOut(area.width, fonts)
      .draw(createCanvas(page, { left: PAGE_MARGIN, top: pageHeight - PAGE_MARGIN, scale: 1 }), 0, 0);
  }
  return {
    bytes: await document.save(),
    pageCount: pages.length,
    missingCharacters: fonts.listMissingCharacters(),
  };
}
