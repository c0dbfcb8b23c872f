import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createImage } from '../../src/utils/plan/picture/rasterize.js';
import { runOnHermes } from '../support/hermes.js';
import { encodeJpeg } from '../support/images.js';
import { readFontsAsBase64, readPdfPages } from '../support/pdfFiles.js';
import { main } from './entries/plan.js';

const input = {
  fonts: readFontsAsBase64(),
  quiltJpeg: Buffer.from(encodeJpeg(createImage(8, 8))).toString('base64'),
};
const { pdf: actualPdf, ...actualDrawings } = await runOnHermes('test/hermes/entries/plan.js', { input });
const { pdf: expectedPdf, ...expectedDrawings } = await main(input);

test('Hermes draws the same quilt as Node', () => {
  assert.deepEqual(actualDrawings, expectedDrawings);
});

test('Hermes prints the same pattern as Node', async () => {
  const readPages = base64 => readPdfPages(Buffer.from(base64, 'base64'));
  const pages = await readPages(actualPdf);
  assert.match(pages[0].text, /96 × 96 in/);
  assert.deepEqual(pages, await readPages(expectedPdf));
});
