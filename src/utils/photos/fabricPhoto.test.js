import { createSolid, drawScene } from '../../../dev/sampleData/fabricScenes.js';
import { encodeJpeg } from '../../../test/support/images.js';
import { createPhotoApp, failFileCall, NOT_A_PICTURE } from '../../../test/support/photoApp.js';
import { THUMBNAIL_EDGE } from '../../constants/photos.js';
import { saveFabricImage, saveFabricPhoto } from './fabricPhoto.js';
import { readImage } from './photoImages.js';

const drawNavy = options =>
  drawScene({ fabrics: [createSolid('#212b4d')], width: 480, height: 80, ...options });
const NAVY_ON_WHITE_TABLE = encodeJpeg(drawNavy({ margin: 0.18 }));

let app;
beforeEach(async () => {
  app = await createPhotoApp();
});

const savePhoto = async bytes => saveFabricPhoto(app.services, await app.pickPhoto(bytes));

test('the suggestion ignores the table around the fabric', async () => {
  expect(await savePhoto(NAVY_ON_WHITE_TABLE)).toMatchObject({ colorFamily: 'blue', value: 'dark' });
});

test('the thumbnail is scaled down', async () => {
  const { thumbnailPath } = await savePhoto(NAVY_ON_WHITE_TABLE);
  expect((await readImage(app.services, thumbnailPath)).width).toBe(THUMBNAIL_EDGE);
});

test.each([
  ['a picked photo', () => savePhoto(NAVY_ON_WHITE_TABLE)],
  ['a pin’s crop', () => saveFabricImage(app.services, drawNavy())],
])('%s leaves only the photo and the thumbnail', async (_, save) => {
  const { photoPath, thumbnailPath } = await save();
  expect(app.services.files.listUris()).toEqual([
    expect.stringContaining(photoPath),
    expect.stringContaining(thumbnailPath),
  ]);
});

test('a file that is not a picture leaves no file', async () => {
  await expect(savePhoto(NOT_A_PICTURE)).rejects.toMatchObject({ code: 'unreadable' });
  expect(app.services.files.listUris()).toEqual([]);
});

test('a thumbnail that cannot be written leaves no file', async () => {
  failFileCall(app.services.files, 'importFile', 2);
  await expect(savePhoto(NAVY_ON_WHITE_TABLE)).rejects.toMatchObject({ code: 'storage' });
  expect(app.services.files.listUris()).toEqual([]);
});
