import { Platform } from 'react-native';
import { check, openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

const CAMERA_PERMISSION = Platform.select({
  ios: PERMISSIONS.IOS.CAMERA,
  android: PERMISSIONS.ANDROID.CAMERA,
});

async function queryPermission(source, query) {
  // The system photo picker runs outside the app, and needs no permission on either platform.
  if (source === 'library') return 'granted';
  const result = await query(CAMERA_PERMISSION);
  return result === RESULTS.LIMITED ? 'granted' : result;
}

/** The `permissions` service. Its statuses are listed in utils/photos/photoAccess.js. */
export function createDevicePermissions() {
  return {
    async checkPermission(source) {
      const status = await queryPermission(source, check);
      // From `check`, "denied" means only that the permission has yet to be requested.
      return status === RESULTS.DENIED ? 'undetermined' : status;
    },
    /** Prompts if the system allows it. Never resolves to 'undetermined'. */
    requestPermission: source => queryPermission(source, request),
    openSettings: () => openSettings('application'),
  };
}
