import fc from 'fast-check';
import { createHandoverRequest, LONGEST_WISHES } from '../../../test/support/handoverRequest.js';
import { readFont, readPdfPages } from '../../../test/support/pdfFiles.js';
import { createHandoverPdf } from './handoverPdf.js';

async function renderPages(options) {
  const { bytes } = await createHandoverPdf({ ...createHandoverRequest(options), readFont });
  return readPdfPages(bytes);
}

test('prints the sizes, batting, wishes, estimate and checklist', async () => {
  const [{ text }] = await renderPages({
    choices: { overhangIn: 4.3125, thread: 'Crème', pattern: 'Baptist fans' },
  });
  const expectedTexts = [
    'Étoile pour Zoë',
    '96 × 96 in',
    '104⅝ × 104⅝ in',
    '3 panels, vertical seams',
    'Low-loft 80/20 cotton blend',
    'Crème',
    'Baptist fans',
    '$230.40',
    'Checklist: 5 of 7 done',
    'Note quilting preference',
  ];
  expect(expectedTexts.filter(expected => !text.includes(expected))).toEqual([]);
});

test.each(['imperial', 'metric'])(
  'fits the longest name and wishes, with 30 items, on one %s page',
  async units => {
    const pages = await renderPages({
      name: 'W'.repeat(60),
      choices: LONGEST_WISHES,
      itemCount: 30,
      settings: { units },
    });
    expect(pages).toHaveLength(1);
  },
);

test('prints every item of a checklist that is too long for one page', async () => {
  const pages = await renderPages({ itemCount: 140 });
  expect(pages.flatMap(page => page.runs).filter(run => run.text === 'Square up')).toHaveLength(20);
});

test('keeps notes of many short lines on the paper', async () => {
  const pages = await renderPages({ choices: { notes: 'a\n'.repeat(300) } });
  expect(pages.flatMap(page => page.runs).filter(run => run.y < 0)).toEqual([]);
});

test('renders any text in the name and the notes', async () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 30, size: 'max' }),
    fc.string({ unit: 'binary', maxLength: 30, size: 'max' }),
  );
  await fc.assert(
    fc.asyncProperty(
      textArbitrary,
      async text => (await renderPages({ name: text, choices: { notes: text } })).length === 1,
    ),
    { numRuns: 20 },
  );
});
