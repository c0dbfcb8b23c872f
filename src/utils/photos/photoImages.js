import { PHOTO_EDGE } from '../../constants/photos.js';
import { encodeBmp } from '../image/bmp.js';
import { decodeJpeg } from '../image/jpeg.js';
import { encodePng } from '../image/png.js';
import { createPhotoFile, deletePhotos, getPhotoPath } from './photoFiles.js';

// Moves pixels between photo files and images. It imports the codecs, so load it with `await import()`.

const TRANSPARENCY_PROBE_EDGE = 96;

/** Calls `consume(resizedPhoto)`, then deletes the resizer's temporary file. */
async function consumeResizedPhoto({ photos, files }, uri, options, consume) {
  const resizedPhoto = await photos.resizePhoto(uri, options);
  try {
    return await consume(resizedPhoto);
  } finally {
    await files.deleteUri(resizedPhoto.uri);
  }
}

function readResizedBytes(services, uri, options) {
  return consumeResizedPhoto(services, uri, options, resized => services.files.readUri(resized.uri));
}

/** Writes an upright JPEG without metadata, and resolves to its name. */
function saveResizedJpeg(services, uri, maxEdge) {
  return consumeResizedPhoto(services, uri, { maxEdge, format: 'jpeg' }, resized =>
    createPhotoFile(services, 'jpg', path => services.files.importFile(resized.uri, path)),
  );
}

const getPhotoUri = ({ files }, name) => files.getUri(getPhotoPath(name));

export function saveResizedCopy(services, name, maxEdge) {
  return saveResizedJpeg(services, getPhotoUri(services, name), maxEdge);
}

export function savePng(services, image) {
  return createPhotoFile(services, 'png', path => services.files.writeFile(path, encodePng(image)));
}

/** The native resizer encodes the JPEG: jpeg-js takes a second on Hermes, and needs `Buffer`. */
export async function saveJpeg(services, image) {
  const bmpName = await createPhotoFile(services, 'bmp', path =>
    services.files.writeFile(path, encodeBmp(image)),
  );
  try {
    return await saveResizedCopy(services, bmpName, PHOTO_EDGE);
  } finally {
    await deletePhotos(services, [bmpName]);
  }
}

export async function readImage(services, name) {
  return decodeJpeg(await services.files.readFile(getPhotoPath(name)));
}

export async function readResizedImage(services, name, maxEdge) {
  const uri = getPhotoUri(services, name);
  return decodeJpeg(await readResizedBytes(services, uri, { maxEdge, format: 'jpeg' }));
}

/** Resolves to the picture at `uri` over white, or to null if it is opaque. */
async function readFlattenedImage(services, uri) {
  const { decodePng, flattenOnWhite, hasTransparency } = await import('../image/transparency.js');
  const readRgba = async maxEdge =>
    decodePng(await readResizedBytes(services, uri, { maxEdge, format: 'png' }));
  if (!hasTransparency(await readRgba(TRANSPARENCY_PROBE_EDGE))) return null;
  return flattenOnWhite(await readRgba(PHOTO_EDGE));
}

/**
 * Copies a picked or cropped photo into the photo directory at PHOTO_EDGE. Transparent areas become white;
 * Android's resizer would make them black. Resolves to `{ name, isFlattened }`.
 */
export async function importPhoto(services, { uri, mimeType }) {
  const flattenedImage = mimeType === 'image/jpeg' ? null : await readFlattenedImage(services, uri);
  return flattenedImage
    ? { name: await saveJpeg(services, flattenedImage), isFlattened: true }
    : { name: await saveResizedJpeg(services, uri, PHOTO_EDGE), isFlattened: false };
}
