import { JPEG_QUALITY, PICKED_PHOTO_EDGE } from '../../src/constants/photos.js';
import { PhotoError } from '../../src/utils/photos/photoError.js';
import { chooseFile } from './browserSharing.js';
import { showCropDialog } from './CropDialog.jsx';

const WHOLE_PHOTO = { left: 0, top: 0, right: 100, bottom: 100 };

/** The bitmap is upright: createImageBitmap applies the EXIF orientation. */
async function decodeBitmap(uri) {
  try {
    return await createImageBitmap(await (await fetch(uri)).blob());
  } catch (error) {
    throw new PhotoError('unreadable', error.message);
  }
}

/** `edges` are percentages. A JPEG's transparent areas become black, as on Android. */
async function renderPhoto(uri, { maxEdge, format }, edges = WHOLE_PHOTO) {
  const bitmap = await decodeBitmap(uri);
  const [left, right] = [edges.left, edges.right].map(percent => (percent * bitmap.width) / 100);
  const [top, bottom] = [edges.top, edges.bottom].map(percent => (percent * bitmap.height) / 100);
  const sourceSize = [right - left, bottom - top];
  const scale = Math.min(1, maxEdge / Math.max(...sourceSize));
  const targetSize = sourceSize.map(length => Math.max(1, Math.round(length * scale)));

  const canvas = new OffscreenCanvas(...targetSize);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, left, top, ...sourceSize, 0, 0, ...targetSize);
  bitmap.close();
  const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY / 100 });
  return URL.createObjectURL(blob);
}

/** The browser's `photos` service (see src/utils/device/devicePhotos.js). Temporary files are object URLs. */
export function createBrowserPhotos() {
  return {
    async pickPhoto(source) {
      const file = await chooseFile({
        accept: 'image/*',
        ...(source === 'camera' && { capture: 'environment' }),
      });
      return file && { uri: URL.createObjectURL(file), mimeType: file.type };
    },
    async cropPhoto(uri) {
      const edges = await showCropDialog(uri, WHOLE_PHOTO);
      if (!edges) return null;
      const options = { maxEdge: PICKED_PHOTO_EDGE, format: 'jpeg' };
      return { uri: await renderPhoto(uri, options, edges), mimeType: 'image/jpeg' };
    },
    resizePhoto: async (uri, options) => ({ uri: await renderPhoto(uri, options) }),
  };
}
