import { createPermissionsStandIn } from '../standIns/permissions.js';
import { BlurOverlay } from './BlurOverlay.jsx';
import { createBrowserPhotos } from './browserPhotos.js';
import { readDevSetting } from './devSettings.js';
import { showSettingsDialog } from './SettingsDialog.jsx';

export function createBrowserPhotoServices() {
  return {
    photos: createBrowserPhotos(),
    permissions: createPermissionsStandIn({
      getStatus: source => readDevSetting(`${source}Permission`),
      openSettings: showSettingsDialog,
    }),
    blur: { BlurOverlay },
  };
}
