/**
 * The `permissions` service reports one of these for a source, 'camera' or 'library':
 *   granted, undetermined (a request would prompt), denied, blocked (only Settings can change it), unavailable
 */
export const isSourceUsable = status => status === 'granted' || status === 'undetermined';

/** Returns `{ text, canOpenSettings }` to explain a source that cannot be used, or null. */
export function describePhotoAccess({ camera, library }) {
  if (isSourceUsable(camera) && isSourceUsable(library)) return null;
  const canOpenSettings = [camera, library].some(status => status === 'denied' || status === 'blocked');
  const cameraProblem = camera === 'unavailable' ? 'No camera is available.' : 'Camera access is off.';
  const libraryProblem =
    library === 'unavailable' ? 'No photo library is available.' : 'Photo library access is off.';

  let text = `${cameraProblem} ${libraryProblem} Piecewise needs one of them to see your fabrics.`;
  if (isSourceUsable(library)) text = `${cameraProblem} You can still choose a photo from your library.`;
  if (isSourceUsable(camera)) text = `${libraryProblem} You can still take a photo.`;
  return { text, canOpenSettings };
}
