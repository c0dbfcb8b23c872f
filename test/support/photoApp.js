import { createValueCheckDraft } from '../../src/utils/value/valueCheckDraft.js';
import { createTestServices } from './createTestServices.js';
import { createTestStore } from './createTestStore.js';
import { encodeJpeg } from './images.js';
import { drawLightAndDark, drawSimilarPair } from './valueScenes.js';

const SMALL_SIZE = { width: 80, height: 60 };
export const BLENDING_PHOTO = encodeJpeg(drawSimilarPair(SMALL_SIZE));
export const CONTRASTING_PHOTO = encodeJpeg(drawLightAndDark(SMALL_SIZE));
export const NOT_A_PICTURE = Buffer.from('name,color\n');

/** In-memory services and a loaded store, with shortcuts for tests of photo handling. */
export async function createPhotoApp() {
  const { services } = createTestServices();
  const store = await createTestStore(services.storage);
  return {
    services,
    store,
    pickPhoto(bytes) {
      services.photos.queuePhoto(bytes);
      return services.photos.pickPhoto('library');
    },
    createDraft: savedCheck =>
      createValueCheckDraft({ services, records: store, savedCheck, waitForPaint() {} }),
  };
}

/** Makes the `callNumber`th call of `files[method]` reject, as a full disk does. */
export function failFileCall(files, method, callNumber) {
  const callThrough = files[method];
  let callCount = 0;
  files[method] = (...args) =>
    ++callCount === callNumber ? Promise.reject(new Error('ENOSPC')) : callThrough(...args);
}
