import { encodeJpeg } from '../../../../test/support/images.js';
import { createPatternRequest } from '../../../../test/support/patternRequest.js';
import { readFont, readPdfPages } from '../../../../test/support/pdfFiles.js';
import { ON_POINT_EDIT } from '../../../../test/support/planFixtures.js';
import { SOLIDS } from '../../../constants/quiltPlan.js';
import { createImage } from '../picture/rasterize.js';
import { createPatternPdf } from './patternPdf.js';

async function renderPages(edit) {
  const quiltJpeg = new Uint8Array(encodeJpeg(createImage(8, 8)));
  const { bytes } = await createPatternPdf({ ...(await createPatternRequest(edit)), quiltJpeg, readFont });
  return readPdfPages(bytes);
}

test('prints the requirements, cutting, layout and sewing', async () => {
  const text = (await renderPages(ON_POINT_EDIT)).map(page => page.text).join(' ');
  const expectedTexts = [
    'Baby Stars',
    '96 × 96 in',
    'Fabric requirements',
    'Backing',
    '64 rectangles 2½ × 12½ in',
    '40 squares 2½ in',
    '3 squares 21⅛ in',
    '100 flying geese units',
    'Join 7 diagonal rows',
    'first, at 82½ in',
  ];
  expect(expectedTexts.filter(expected => !text.includes(expected))).toEqual([]);
});

test('names a one-way print and cuts its side borders lengthwise', async () => {
  const pages = await renderPages({ borderWidthsIn: [4], oneWayFabricKeys: [SOLIDS.madder.color] });
  expect(pages.map(page => page.text).join(' ')).toMatch(
    /one-way print.*Cut 1 full-width panel 48½ in long/s,
  );
});

test('ends with the backing, quilting and binding on one page', async () => {
  const pages = await renderPages({});
  expect(pages.at(-1).text).toMatch(/Make the back.*Layer and quilt.*Bind the edges/s);
});

test('keeps the text of a 24-fabric quilt on its pages', async () => {
  const solids = Object.values(SOLIDS);
  const fabrics = { main: solids.slice(0, 8), background: solids.slice(8, 16), accent: solids.slice(16, 24) };
  const pages = await renderPages({ ...ON_POINT_EDIT, blockKey: 'log_cabin', fabrics });
  const strayRuns = pages.flatMap(({ runs, width, height }) =>
    runs.filter(({ x, y }) => x < 0 || x > width || y < 0 || y > height),
  );
  expect(strayRuns).toEqual([]);
}, 30_000);
