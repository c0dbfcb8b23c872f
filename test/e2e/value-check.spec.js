import jpeg from 'jpeg-js';
import { readFileSync } from 'node:fs';
import { encodeJpeg } from '../support/images.js';
import {
  drawBusyPrints,
  drawLightAndDark,
  drawPairAroundLight,
  drawPairOnWhiteTable,
  drawSimilarPair,
} from '../support/valueScenes.js';
import {
  expect,
  fillQuiltSize,
  getAnswer,
  getButton,
  getField,
  getText,
  listPhotoFiles,
  openWithSampleData,
  test,
} from './fixtures.js';
import { expectNoAxeViolations, expectNoHorizontalOverflow } from './screenChecks.js';
import {
  chooseFile,
  getGrayPicture,
  openPhoto,
  openScene,
  openValueCheck,
  readPicture,
  setDevSettings,
} from './valueCheckFixtures.js';

const SAMPLE_URL = '/value-check?valueCheckId=sample-value-check';

// A big-endian TIFF block: orientation 6 (turn clockwise), and a GPS directory with a latitude reference.
const ROTATED_GPS_EXIF = Buffer.from(
  [
    '457869660000 4d4d002a00000008',
    '0002 011200030000000100060000 882500040000000100000026 00000000',
    '0001 00010002000000024e000000 00000000',
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

const getColorPicture = page => page.getByRole('img', { name: 'Your photo in color' });
const getPin = (page, number) => getButton(page, new RegExp(`^Pin ${number},`));
const getSlider = page => page.getByRole('slider', { name: 'Compare color and gray' });
const expectPhotoFileCount = (page, count) => expect.poll(() => listPhotoFiles(page)).toHaveLength(count);

/** `x` and `y` are fractions of the color picture. */
async function getPicturePoint(page, x, y) {
  const box = await getColorPicture(page).boundingBox();
  return [box.x + x * box.width, box.y + y * box.height];
}

async function tapPicture(page, x, y = 0.5) {
  await page.mouse.click(...(await getPicturePoint(page, x, y)), { delay: 100 });
}

async function dragTo(page, locator, x, y = 0.5) {
  await locator.hover();
  await page.mouse.down();
  await page.mouse.move(...(await getPicturePoint(page, x, y)), { steps: 30 });
  await page.mouse.up();
}

/** Encodes a picture whose left and right halves have the two CSS `colors`. */
async function renderHalves(page, options) {
  const dataUrl = await page.evaluate(({ width, height, colors, mimeType }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    colors.forEach((fillStyle, index) =>
      Object.assign(canvas.getContext('2d'), { fillStyle }).fillRect(
        (index * width) / 2,
        0,
        width / 2,
        height,
      ),
    );
    return canvas.toDataURL(mimeType);
  }, options);
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

async function saveToNewProject(page) {
  await getButton(page, 'Save to project').click();
  await getField(page, 'Name').fill('Baby Stars');
  await fillQuiltSize(page, '36', '48');
  await getButton(page, 'Create').click();
  await expect(page.getByRole('heading', { name: 'Baby Stars' })).toBeVisible();
}

test.describe('permissions', () => {
  test('with both sources refused, the screen explains and disables the picker', async ({ page }) => {
    await openValueCheck(page, { cameraPermission: 'blocked', libraryPermission: 'denied' });
    await expect(getText(page, /needs one of them/)).toBeVisible();
    await expect(getButton(page, 'Take a photo')).toBeDisabled();
    await expect(getButton(page, 'Choose a photo')).toBeDisabled();
    await expectNoAxeViolations(page);
  });

  test('the camera works on returning from Settings with it allowed', async ({ page }) => {
    await openValueCheck(page, { cameraPermission: 'blocked' });
    await getButton(page, 'Open Settings').click();
    await page.getByRole('checkbox', { name: 'Camera' }).check();
    await getButton(page, 'Back to Piecewise').click();
    await openPhoto(page, encodeJpeg(drawLightAndDark()), { button: 'Take a photo' });
    await expect(getAnswer(page)).toHaveText('Whole photo: contrasts');
  });
});

test.describe('a new check', () => {
  test.beforeEach(({ page }) => openValueCheck(page));

  const MISLEADING_SCENES = [
    ['two busy prints of one value', drawBusyPrints, [0.25, 0.75], 'Fabrics 1 and 2 blend'],
    ['a similar pair on a white table', drawPairOnWhiteTable, [0.25, 0.75], 'Fabrics 1 and 2 blend'],
    ['three fabrics of which two blend', drawPairAroundLight, [0.17, 0.5, 0.83], 'Fabrics 1 and 3 blend'],
  ];
  for (const [name, drawScene, positions, expectedAnswer] of MISLEADING_SCENES) {
    test(`pins find the pair in ${name}`, async ({ page }) => {
      await openScene(page, drawScene());
      for (const x of positions) await tapPicture(page, x);
      await expect(getAnswer(page)).toHaveText(expectedAnswer);
      await expect(getText(page, 'Whole photo: contrasts')).toBeVisible();
    });
  }

  test('a photo rotated by EXIF is measured upright', async ({ page }) => {
    await openPhoto(page, encodeJpeg(drawLightAndDark(), ROTATED_GPS_EXIF));
    await tapPicture(page, 0.75, 0.25);
    await expect(getPin(page, 1)).toHaveAccessibleName(/Light/);
    expect(await readPicture(getGrayPicture(page))).toMatchObject({ width: 768, height: 1024 });
  });

  test('the saved copy has no location data', async ({ page }) => {
    const photo = encodeJpeg(drawLightAndDark(), ROTATED_GPS_EXIF);
    await openPhoto(page, photo);
    expect(jpeg.decode(photo).exifBuffer).toBeDefined();
    expect((await readPicture(getColorPicture(page))).exifBuffer).toBeUndefined();
  });

  test('the transparent part of a PNG counts as white', async ({ page }) => {
    const options = { width: 600, height: 400, colors: ['transparent', '#f0e4c8'], mimeType: 'image/png' };
    await openPhoto(page, await renderHalves(page, options), options);
    await expect(getAnswer(page)).toHaveText('Whole photo: blends');
  });

  test('a progressive JPEG opens', async ({ page }) => {
    await openPhoto(page, readFileSync('test/fixtures/photos/progressive.jpg'));
    await expect(getAnswer(page)).toHaveText('Whole photo: contrasts');
  });

  test('a photo of one pixel can be pinned', async ({ page }) => {
    await openScene(page, drawLightAndDark({ width: 1, height: 1 }));
    await tapPicture(page, 0.9, 0.9);
    await expect(getPin(page, 1)).toHaveAccessibleName(/Light/);
  });

  test('a 48 megapixel photo is scaled to 1024 px', async ({ page }) => {
    const options = { width: 8000, height: 6000, colors: ['#f0e4c8', '#212b4d'], mimeType: 'image/jpeg' };
    await openPhoto(page, await renderHalves(page, options));
    expect(await readPicture(getColorPicture(page))).toMatchObject({ width: 1024, height: 768 });
  });

  test('a file that is not a picture gets a plain message', async ({ page }) => {
    await chooseFile(page, Buffer.from('name,color\n'));
    await expect(getText(page, /not a picture/)).toBeVisible();
    await expectPhotoFileCount(page, 0);
  });

  test('a crop measures only what it keeps', async ({ page }) => {
    await openScene(page, drawLightAndDark());
    await getButton(page, 'Crop photo').click();
    await page.getByRole('slider', { name: 'Right edge' }).fill('45');
    await getButton(page, 'Choose').click();
    await expect(getAnswer(page)).toHaveText('Whole photo: blends');
  });

  test('leaving with unsaved pins asks, and discarding leaves no file', async ({ page }) => {
    await openScene(page, drawSimilarPair());
    await tapPicture(page, 0.25);
    await getButton(page, 'Back').click();
    await getButton(page, 'Discard').click();
    await expectPhotoFileCount(page, 0);
  });
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a tap adds a pin without opening its options', async ({ page }) => {
    await openValueCheck(page);
    await openScene(page, drawLightAndDark());
    for (const x of [0.75, 0.25]) await page.touchscreen.tap(...(await getPicturePoint(page, x, 0.5)));
    await expect(getPin(page, 2)).toHaveAccessibleName(/Light/);
    await expect(getButton(page, 'Remove pin')).toBeHidden();
  });
});

test.describe('a check saved to a project', () => {
  test.beforeEach(async ({ page }) => {
    await openValueCheck(page);
    await openScene(page, drawSimilarPair());
    await tapPicture(page, 0.25);
    await tapPicture(page, 0.75);
    await saveToNewProject(page);
    await expectPhotoFileCount(page, 2);
  });

  const reopenCheck = page => getButton(page, /Fabrics 1 and 2 blend/).click();

  test('it reopens with its pins after a restart', async ({ page }) => {
    await page.reload();
    await reopenCheck(page);
    await expect(getPin(page, 2)).toHaveAccessibleName(/^Pin 2, Medium, 7[45]% across/);
  });

  test('deleting it deletes its files', async ({ page }) => {
    await reopenCheck(page);
    await getButton(page, 'Delete value check').click();
    await getButton(page, 'Delete').click();
    await expectPhotoFileCount(page, 0);
  });

  test('deleting the project deletes its files', async ({ page }) => {
    await getButton(page, 'Delete project').click();
    await getButton(page, 'Delete').click();
    await expectPhotoFileCount(page, 0);
  });

  test('without its photo it says so and keeps its answer', async ({ page }) => {
    await page.evaluate(() => window.piecewiseDev.services.files.deleteFile('photos'));
    await reopenCheck(page);
    await expect(getText(page, /no longer on your phone/)).toBeVisible();
    await expect(getAnswer(page)).toHaveText('Fabrics 1 and 2 blend');
  });
});

test.describe('the sample check', () => {
  test.beforeEach(async ({ page }) => {
    await openWithSampleData(page, SAMPLE_URL);
    await expect(getButton(page, 'Add a pin')).toBeEnabled();
  });

  test('fabrics are ranked from light to dark', async ({ page }) => {
    await expect(getButton(page, /^\d+ · /)).toHaveText([
      '1 · Light',
      '3 · Medium',
      '2 · Medium',
      '4 · Dark',
    ]);
  });

  test('dragging a pin measures where it lands', async ({ page }) => {
    await dragTo(page, getPin(page, 3), 0.7, 0.85);
    await expect(getAnswer(page)).toHaveText('Fabrics 3 and 4 blend');
  });

  test('removing a pin changes the answer', async ({ page }) => {
    await getPin(page, 3).click();
    await getButton(page, 'Remove pin').click();
    await expect(getAnswer(page)).toHaveText('All 3 fabrics contrast');
  });

  test('a pin becomes a stash fabric with its crop, color and value', async ({ page }) => {
    await getPin(page, 4).click();
    await getButton(page, 'Add to stash').click();
    await expect(getButton(page, 'Remove photo')).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Blue' })).toBeChecked();
    await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  test('a pin can be added and moved by keyboard', async ({ page }) => {
    await getButton(page, 'Add a pin').press('Enter');
    for (let count = 0; count < 12; count++) await getPin(page, 5).press('ArrowRight');
    await expect(getAnswer(page)).toHaveText('Fabrics 2, 3 and 5 blend');
  });

  test('a thirteenth pin is refused with the limit', async ({ page }) => {
    for (let count = 4; count < 13; count++) await getButton(page, 'Add a pin').click();
    await expect(getText(page, /holds 12 pins/)).toBeVisible();
    await expect(getButton(page, /^Pin \d+,/)).toHaveCount(12);
  });

  test('the slider follows a drag', async ({ page }) => {
    await page.getByRole('radio', { name: 'Slider' }).click();
    await dragTo(page, getSlider(page), 0.86);
    await expect(getSlider(page)).toHaveAttribute('aria-valuenow', /^8\d$/);
  });

  test('the slider follows the keyboard', async ({ page }) => {
    await page.getByRole('radio', { name: 'Slider' }).click();
    await getSlider(page).press('End');
    await getSlider(page).press('ArrowLeft');
    await expect(getSlider(page)).toHaveAttribute('aria-valuetext', '90% color');
  });

  test('squint blurs both pictures', async ({ page }) => {
    await page.getByRole('switch', { name: 'Squint' }).click();
    await expect(page.getByTestId('blur')).toHaveCount(2);
  });

  for (const colorScheme of ['light', 'dark']) {
    test(`the slider, pin options and pairs pass axe in ${colorScheme}`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await page.getByRole('radio', { name: 'Slider' }).click();
      await getPin(page, 1).click();
      await getButton(page, 'Compare every pair').click();
      await expectNoAxeViolations(page);
    });
  }

  test('side by side fits a small phone at 200% text', async ({ page }) => {
    await setDevSettings(page, { fontScale: 2 });
    await page.setViewportSize({ width: 320, height: 568 });
    await page.reload();
    await getButton(page, 'Add a pin').click();
    await expectNoHorizontalOverflow(page);
    await expectNoAxeViolations(page);
  });
});
