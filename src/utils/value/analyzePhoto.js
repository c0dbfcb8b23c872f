import { PREVIEW_EDGE } from '../../constants/photos.js';
import { readImage, readResizedImage, saveJpeg, savePng } from '../photos/photoImages.js';
import { convertToGray, measureSpread } from './luminance.js';

const getAspectRatio = ({ width, height }) => width / height;

/**
 * Analyzes the photo file `originalPath` in three steps, and awaits `onProgress(properties)` after each:
 *   1. `{ previewPath, aspectRatio }`, a small gray picture to show meanwhile
 *   2. `{ image, aspectRatio, spreadScore, verdict }`, from the full image; a small one can flip the verdict
 *   3. `{ grayscalePath }`, the full gray picture
 */
export async function analyzePhoto(services, originalPath, onProgress) {
  const preview = await readResizedImage(services, originalPath, PREVIEW_EDGE);
  const previewPath = await savePng(services, convertToGray(preview).grayImage);
  await onProgress({ previewPath, aspectRatio: getAspectRatio(preview) });

  const image = await readImage(services, originalPath);
  const gray = convertToGray(image);
  await onProgress({ image, aspectRatio: getAspectRatio(image), ...measureSpread(gray) });

  await onProgress({ grayscalePath: await saveJpeg(services, gray.grayImage) });
}
