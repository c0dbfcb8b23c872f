import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createHandoverPdf } from '../../src/utils/finishing/handoverPdf.js';
import { createHandoverRequest, LONGEST_WISHES } from '../support/handoverRequest.js';
import { runOnHermes } from '../support/hermes.js';
import { readFont, readFontsAsBase64, readPdfPages } from '../support/pdfFiles.js';

test('Hermes prints the same handover sheet as Node', async () => {
  const options = { name: 'Zoe\u0308 Лоскут 桜のキルト', choices: LONGEST_WISHES };
  const base64 = await runOnHermes('test/hermes/entries/handoverPdf.js', {
    input: { fonts: readFontsAsBase64(), options },
  });
  const expected = await createHandoverPdf({ ...createHandoverRequest(options), readFont });

  const pages = await readPdfPages(Buffer.from(base64, 'base64'));
  assert.match(pages[0].text, /Zoë Лоскут 桜のキルト.*1⅝ in/);
  assert.deepEqual(pages, await readPdfPages(expected.bytes));
});
