import { PREVIEW_EDGE, THUMBNAIL_EDGE } from '../../constants/photos.js';
import { cropImage } from '../image/cropImage.js';
import { describeFabricColor } from '../value/fabricColor.js';
import { deletePhotos } from './photoFiles.js';

export { deleteUnreferencedPhotos } from './photoFiles.js';

// Both functions resolve to `{ photoPath, thumbnailPath, averageColor, colorFamily, value }`. After a
// rejection no file is left, and getPhotoErrorMessage gives the sentence to show.

/** The fraction of each side that is ignored, because it often shows the table. */
const MARGIN = 0.2;

function cropMargins(image) {
  const left = Math.floor(image.width * MARGIN);
  const top = Math.floor(image.height * MARGIN);
  return cropImage(image, { left, top, width: image.width - 2 * left, height: image.height - 2 * top });
}

async function completeFabricPhoto(services, photoPath, readSample) {
  const { saveResizedCopy } = await import('./photoImages.js');
  try {
    const colorProperties = describeFabricColor(await readSample());
    const thumbnailPath = await saveResizedCopy(services, photoPath, THUMBNAIL_EDGE);
    return { photoPath, thumbnailPath, ...colorProperties };
  } catch (error) {
    await deletePhotos(services, [photoPath]);
    throw error;
  }
}

/** Saves a photo from usePhotoPicker, and deletes the picker's temporary file. */
export async function saveFabricPhoto(services, pickedPhoto) {
  const { importPhoto, readResizedImage } = await import('./photoImages.js');
  const { name } = await importPhoto(services, pickedPhoto).finally(() =>
    services.files.deleteUri(pickedPhoto.uri),
  );
  return completeFabricPhoto(services, name, async () =>
    cropMargins(await readResizedImage(services, name, PREVIEW_EDGE)),
  );
}

/** Saves an RGB image that shows one fabric and nothing else. */
export async function saveFabricImage(services, image) {
  const { saveJpeg } = await import('./photoImages.js');
  return completeFabricPhoto(services, await saveJpeg(services, image), () => image);
}
