import { getPhotoPath } from '../utils/photos/photoFiles.js';
import { useServices } from './useServices.js';

/** The URI of a photo file for an Image, or null without a `name`. A missing file fires the Image's `onError`. */
export function usePhotoUri(name) {
  const { files } = useServices();
  return name ? files.getUri(getPhotoPath(name)) : null;
}
