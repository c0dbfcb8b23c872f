import { createStore } from 'zustand/vanilla';
import { createSerialQueue } from '../async/createSerialQueue.js';
import { deleteUnreferencedPhotos, getPhotoPath } from '../photos/photoFiles.js';
import { createId, putRecord } from '../storage/changes.js';
import { convertToGray } from './luminance.js';
import { addPin, updatePin } from './pins.js';

const FILE_PROPERTIES = ['originalPath', 'previewPath', 'grayscalePath'];
const listFileNames = check => FILE_PROPERTIES.map(property => check?.[property]).filter(Boolean);

/**
 * The value check on screen, starting from `savedCheck` if there is one. It owns its files until they are
 * saved. `waitForPaint()` resolves once the latest state is on screen, since decoding blocks the thread.
 *
 * `state` is a zustand store of:
 *   check       null, or the properties of a record as they become known, with `previewPath` and `image`
 *   isLoading   a photo is being imported, analyzed or reopened
 *   isMissing   the saved photo cannot be read
 *   hasChanges  `check` differs from what is saved
 */
export function createValueCheckDraft({ services, records, savedCheck = null, waitForPaint }) {
  const { files, photos } = services;
  const enqueueTask = createSerialQueue();
  const state = createStore(() => ({
    check: savedCheck,
    isLoading: false,
    isMissing: false,
    hasChanges: false,
  }));
  const createdNames = new Set();
  // The picker's file is larger than the saved copy, so crops are cut from it.
  let cropSourceUri = null;

  const getCheck = () => state.getState().check;

  function updateCheck(properties) {
    listFileNames(properties).forEach(name => createdNames.add(name));
    state.setState({ check: { ...getCheck(), ...properties } });
  }

  async function deleteCreatedFiles(retainedNames) {
    const names = [...createdNames].filter(name => !retainedNames.includes(name));
    names.forEach(name => createdNames.delete(name));
    await deleteUnreferencedPhotos(services, records, names);
  }

  async function replaceCropSource(uri) {
    const previousUri = cropSourceUri;
    cropSourceUri = uri;
    if (previousUri) await files.deleteUri(previousUri);
  }

  /** Resolves to importPhoto's result. After a rejection the state is as it was. */
  async function loadPhoto(photo, id) {
    const previousState = state.getState();
    state.setState({ check: null, isLoading: true, isMissing: false, hasChanges: true });
    try {
      const { importPhoto } = await import('../photos/photoImages.js');
      const { analyzePhoto } = await import('./analyzePhoto.js');
      const importedPhoto = await importPhoto(services, photo);
      updateCheck({ id, originalPath: importedPhoto.name, pins: [] });
      await analyzePhoto(services, importedPhoto.name, properties => {
        updateCheck(properties);
        return waitForPaint();
      });
      state.setState({ isLoading: false });
      return importedPhoto;
    } catch (error) {
      state.setState(previousState);
      throw error;
    } finally {
      await deleteCreatedFiles(listFileNames(getCheck()));
    }
  }

  async function openPhoto(pickedPhoto) {
    try {
      const { isFlattened } = await loadPhoto(pickedPhoto, createId());
      await replaceCropSource(isFlattened ? null : pickedPhoto.uri);
    } finally {
      if (cropSourceUri !== pickedPhoto.uri) await files.deleteUri(pickedPhoto.uri);
    }
  }

  async function cropPhoto() {
    const { id, originalPath, aspectRatio } = getCheck();
    const sourceUri = cropSourceUri ?? files.getUri(getPhotoPath(originalPath));
    const croppedPhoto = await photos.cropPhoto(sourceUri, aspectRatio);
    if (croppedPhoto) await loadPhoto(croppedPhoto, id).finally(() => files.deleteUri(croppedPhoto.uri));
  }

  async function reopenPhoto() {
    if (!savedCheck) return;
    state.setState({ isLoading: true });
    const { readImage } = await import('../photos/photoImages.js');
    await waitForPaint();
    const image = await readImage(services, savedCheck.originalPath).catch(() => null);
    updateCheck({ image });
    state.setState({ isLoading: false, isMissing: image === null });
  }

  async function rebuildGrayPicture() {
    const { image, grayscalePath } = getCheck() ?? {};
    if (!image || grayscalePath !== savedCheck?.grayscalePath) return;
    const { saveJpeg } = await import('../photos/photoImages.js');
    updateCheck({ grayscalePath: await saveJpeg(services, convertToGray(image).grayImage) });
  }

  function changePins(getNextPins) {
    const { image, pins } = getCheck() ?? {};
    if (!image) return;
    updateCheck({ pins: getNextPins(image, pins) });
    state.setState({ hasChanges: true });
  }

  async function saveToProject(projectId, runTransaction) {
    const commit = await runTransaction(({ getRecord, now }) => {
      const { image, previewPath, ...check } = getCheck();
      const createdAt = getRecord('valueChecks', check.id)?.createdAt ?? now;
      return [putRecord('valueChecks', { ...check, projectId, createdAt })];
    });
    if (commit) state.setState({ hasChanges: false });
    return Boolean(commit);
  }

  async function discardFiles() {
    await deleteCreatedFiles([]);
    await replaceCropSource(null);
  }

  // Tasks are serialized, so a save waits for the analysis and a discard waits for the save.
  return {
    state,
    /** Starts a new check, and takes over the picker's temporary file. */
    openPhoto: pickedPhoto => enqueueTask(() => openPhoto(pickedPhoto)),
    /** A crop that is not cancelled replaces this check's photo, and clears its pins. */
    cropPhoto: () => enqueueTask(cropPhoto),
    /** Decodes the saved photo, so that its pins can change. */
    reopenPhoto: () => enqueueTask(reopenPhoto),
    /** Replaces a saved gray picture that failed to load. */
    rebuildGrayPicture: () => enqueueTask(rebuildGrayPicture),
    /** Resolves to whether `runTransaction` committed. */
    saveToProject: (projectId, runTransaction) => enqueueTask(() => saveToProject(projectId, runTransaction)),
    /** Deletes every file of this draft that was not saved. */
    discardFiles: () => enqueueTask(discardFiles),

    /** Returns the last pin. Without a `position`, the pin goes on a free spot. */
    addPin(position) {
      changePins((image, pins) => addPin(image, pins, position));
      const { pins } = getCheck();
      return pins[pins.length - 1];
    },
    updatePin: (number, changes) => changePins((image, pins) => updatePin(image, pins, number, changes)),
    removePin: number => changePins((_, pins) => pins.filter(pin => pin.number !== number)),
  };
}
