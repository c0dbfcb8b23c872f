import { PHOTO_EDGE } from '../../../constants/photos.js';
import { runInSlices } from '../../async/slices.js';
import { deletePhotos, getPhotoPath } from '../../photos/photoFiles.js';
import { saveJpeg } from '../../photos/photoImages.js';
import { loadPrints } from './prints.js';
import { renderQuiltImage } from './quiltImage.js';

/** Saves a picture of `quilt` in its prints as a photo file, and resolves to its name. */
export async function saveQuiltJpeg({ services, measure }, quilt, longEdge) {
  const prints = await loadPrints(services, quilt.fabrics);
  return saveJpeg(services, await runInSlices(renderQuiltImage({ ...quilt, prints }, longEdge, measure)));
}

/** Resolves to the bytes of a full-size picture, and leaves no file. */
export async function encodeQuiltJpeg({ services, measure }, quilt) {
  const name = await saveQuiltJpeg({ services, measure }, quilt, PHOTO_EDGE);
  return services.files.readFile(getPhotoPath(name)).finally(() => deletePhotos(services, [name]));
}
