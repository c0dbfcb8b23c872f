import UPNG from '@pdf-lib/upng';
import { convertToRgba } from '../../../test/support/images.js';
import {
  BLENDING_PHOTO,
  CONTRASTING_PHOTO,
  createPhotoApp,
  failFileCall,
  NOT_A_PICTURE,
} from '../../../test/support/photoApp.js';
import { drawLightAndDark } from '../../../test/support/valueScenes.js';
import { getPhotoPath } from '../photos/photoFiles.js';

let app;
let files;
let draft;

beforeEach(async () => {
  app = await createPhotoApp();
  files = app.services.files;
  draft = app.createDraft();
});

const getCheck = () => draft.state.getState().check;
const openPhoto = async bytes => draft.openPhoto(await app.pickPhoto(bytes));
const saveDraft = () => draft.saveToProject('project', app.store.runTransaction);
const listSavedChecks = () => app.store.listRecords('valueChecks');

async function saveAndCloseCheck() {
  await openPhoto(CONTRASTING_PHOTO);
  draft.addPin();
  await saveDraft();
  await draft.discardFiles();
  return listSavedChecks()[0];
}

async function reopenCheck(savedCheck) {
  draft = app.createDraft(savedCheck);
  await draft.reopenPhoto();
}

test('a gray preview arrives before the verdict', async () => {
  const checks = [];
  draft.state.subscribe(({ check }) => checks.push(check));
  await openPhoto(BLENDING_PHOTO);
  expect(checks.find(check => check?.previewPath)).not.toHaveProperty('verdict');
});

test('a transparent area counts as white', async () => {
  const rgba = convertToRgba(drawLightAndDark({ width: 80, height: 60 }), x => (x < 40 ? 255 : 0));
  await openPhoto(new Uint8Array(UPNG.encode([rgba.buffer], 80, 60, 0)));
  expect(getCheck().verdict).toBe('blends');
});

test('discarding after a second photo and a crop leaves no file', async () => {
  await openPhoto(BLENDING_PHOTO);
  await openPhoto(CONTRASTING_PHOTO);
  app.services.photos.queuePhoto(BLENDING_PHOTO);
  await draft.cropPhoto();
  await draft.discardFiles();
  expect(files.listUris()).toEqual([]);
});

test('discarding during the analysis leaves no file', async () => {
  const opening = draft.openPhoto(await app.pickPhoto(BLENDING_PHOTO));
  await Promise.all([opening, draft.discardFiles()]);
  expect(files.listUris()).toEqual([]);
});

test('discarding during a save keeps exactly the two saved files', async () => {
  await openPhoto(BLENDING_PHOTO);
  await Promise.all([saveDraft(), draft.discardFiles()]);
  const [{ originalPath, grayscalePath }] = listSavedChecks();
  expect(files.listUris()).toEqual([originalPath, grayscalePath].map(getPhotoPath).map(files.getUri));
});

test('a file that is not a picture leaves the current check and its files', async () => {
  await openPhoto(BLENDING_PHOTO);
  draft.addPin();
  const expected = [draft.state.getState(), files.listUris()];
  await expect(openPhoto(NOT_A_PICTURE)).rejects.toMatchObject({ code: 'unreadable' });
  expect([draft.state.getState(), files.listUris()]).toEqual(expected);
});

test.each([
  ['importFile', 1],
  ['writeFile', 1],
  ['writeFile', 2],
  ['importFile', 2],
])('a full disk at %s call %i is reported and leaves no file', async (method, callNumber) => {
  failFileCall(files, method, callNumber);
  await expect(openPhoto(BLENDING_PHOTO)).rejects.toMatchObject({ code: 'storage' });
  expect(files.listUris()).toEqual([]);
});

test('a cancelled crop keeps the pins', async () => {
  await openPhoto(BLENDING_PHOTO);
  draft.addPin();
  await draft.cropPhoto();
  expect(getCheck().pins).toHaveLength(1);
});

test('a save that did not commit leaves the changes unsaved', async () => {
  await openPhoto(BLENDING_PHOTO);
  await draft.saveToProject('project', async () => null);
  expect(draft.state.getState().hasChanges).toBe(true);
});

test('cropping a reopened check updates its record', async () => {
  await reopenCheck(await saveAndCloseCheck());
  app.services.photos.queuePhoto(BLENDING_PHOTO);
  await draft.cropPhoto();
  await saveDraft();
  expect(listSavedChecks()).toMatchObject([{ verdict: 'blends', pins: [] }]);
});

test('a new photo in a reopened check is saved beside it', async () => {
  await reopenCheck(await saveAndCloseCheck());
  await openPhoto(BLENDING_PHOTO);
  await saveDraft();
  expect(listSavedChecks().map(check => check.verdict)).toEqual(['contrasts', 'blends']);
});

test('a missing photo keeps the saved results', async () => {
  const savedCheck = await saveAndCloseCheck();
  await files.deleteFile(getPhotoPath(savedCheck.originalPath));
  await reopenCheck(savedCheck);
  expect(draft.state.getState()).toMatchObject({ isMissing: true, check: savedCheck });
});

test('a missing gray picture is rebuilt from the photo', async () => {
  const savedCheck = await saveAndCloseCheck();
  const expectedBytes = await files.readFile(getPhotoPath(savedCheck.grayscalePath));
  await files.deleteFile(getPhotoPath(savedCheck.grayscalePath));
  await reopenCheck(savedCheck);
  await draft.rebuildGrayPicture();
  expect(await files.readFile(getPhotoPath(getCheck().grayscalePath))).toEqual(expectedBytes);
});
