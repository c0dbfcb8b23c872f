import fc from 'fast-check';
import jpeg from 'jpeg-js';
import { readFont, readPdfPages } from '../../../test/support/pdfFiles.js';
import { createDrawing, createHeading, createText, renderPdf, TEXT_STYLES } from './index.js';

async function renderBlocks(blocks, options) {
  const result = await renderPdf({
    title: 'Test',
    footerText: '',
    units: 'imperial',
    readFont,
    blocks,
    ...options,
  });
  return { ...result, pages: await readPdfPages(result.bytes) };
}

const createLines = count => Array.from({ length: count }, (_, index) => createText(`Line ${index + 1}`));

test.each([
  '⅛ ¼ ⅜ ½ ⅝ ¾ ⅞ 3×4',
  'Zoë, Nguyễn, Łucja',
  'Лоскутное',
  'Πάπλωμα',
  '桜のキルト',
  '拼布',
  '조각보',
  '(a) \\b <c> 1/2',
])('prints %s as text', async text => {
  const { pages } = await renderBlocks([createText(text, TEXT_STYLES.title), createText(text)]);
  expect(pages[0].text).toBe(`${text} ${text}`);
});

test('composes an accent that was typed as a separate mark', async () => {
  const { pages } = await renderBlocks([createText('Zoe\u0308')]);
  expect(pages[0].text).toBe('Zo\u00eb');
});

test('prints a box for a character that no typeface has, and reports it', async () => {
  const { pages, missingCharacters } = await renderBlocks([createText('Stars 🧵')]);
  expect(pages[0].text).toBe('Stars □');
  expect(missingCharacters).toEqual(['🧵']);
});

test('uses A4 for metric units', async () => {
  const { pages } = await renderBlocks(createLines(1), { units: 'metric' });
  expect(pages[0]).toMatchObject({ width: 595.28, height: 841.89 });
});

test('flows long content onto numbered pages', async () => {
  const { pages } = await renderBlocks(createLines(60));
  expect(pages.map(page => page.text.slice(-19))).toEqual(['Line 48 Page 1 of 2', 'Line 60 Page 2 of 2']);
});

test('moves a heading to the page of the block that follows it', async () => {
  const { pages } = await renderBlocks([
    createDrawing(650, () => {}),
    createHeading('Cutting'),
    ...createLines(1),
  ]);
  expect(pages[1].text).toMatch(/^Cutting Line 1/);
});

test('shrinks content to one page on request', async () => {
  expect((await renderBlocks(createLines(60), { prefersOnePage: true })).pageCount).toBe(1);
});

test('adds a page rather than shrink text past reading', async () => {
  expect((await renderBlocks(createLines(80), { prefersOnePage: true })).pageCount).toBe(2);
});

test('embeds a JPEG that is a view into a larger buffer', async () => {
  const { data } = jpeg.encode({ width: 2, height: 2, data: new Uint8Array(16) });
  const jpegs = { photo: Uint8Array.of(0, ...data).subarray(1) };
  const { bytes } = await renderBlocks(
    [createDrawing(20, canvas => canvas.drawImage('photo', 0, 0, 20, 20))],
    { jpegs },
  );
  expect(Buffer.from(bytes).includes(data)).toBe(true);
});

describe('wrapped text', () => {
  const monospaceFonts = {
    shapeText: text =>
      Array.from(text, character => ({ character, typeface: 'monospace', advance: 1, hexCode: character })),
  };
  const textArbitrary = fc.string({
    unit: fc.constantFrom('a', 'b', 'é', '桜', ' ', '\n'),
    maxLength: 120,
    size: 'max',
  });
  const widthArbitrary = fc.integer({ min: 1, max: 30 });

  function wrapText(text, width) {
    const lines = [];
    createText(text, { ...TEXT_STYLES.body, size: 1 })
      .layOut(width, monospaceFonts)
      .draw({ drawGlyphs: line => lines.push(line) }, 0, 0);
    return lines;
  }

  test('is never wider than its block', () => {
    fc.assert(
      fc.property(textArbitrary, widthArbitrary, (text, width) =>
        wrapText(text, width).every(line => line.length <= width),
      ),
    );
  });

  test('keeps every visible character, in order', () => {
    const removeSpaces = text => text.replace(/\s/g, '');
    fc.assert(
      fc.property(
        textArbitrary,
        widthArbitrary,
        (text, width) => removeSpaces(wrapText(text, width).join('')) === removeSpaces(text),
      ),
    );
  });
});
