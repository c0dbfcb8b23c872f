import { createMemoryPhotos } from '../../dev/standIns/memoryPhotos.js';
import { createPermissionsStandIn } from '../../dev/standIns/permissions.js';

/** A test changes `permissions.statuses` to refuse a source. */
export function createTestPhotoServices(files) {
  const statuses = { camera: 'undetermined', library: 'granted' };
  const permissions = createPermissionsStandIn({ getStatus: source => statuses[source], openSettings() {} });
  return {
    photos: createMemoryPhotos(files),
    permissions: { ...permissions, statuses },
    blur: { BlurOverlay: () => null },
  };
}
