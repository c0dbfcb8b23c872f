import { BlurOverlay } from './BlurOverlay.jsx';
import { createDevicePermissions } from './devicePermissions.js';
import { createDevicePhotos } from './devicePhotos.js';

export function createPhotoServices() {
  return { photos: createDevicePhotos(), permissions: createDevicePermissions(), blur: { BlurOverlay } };
}
