/**
 * A `permissions` service (see src/utils/device/devicePermissions.js). `getStatus(source)` supplies each
 * status, and a prompt for an undetermined one is always accepted.
 */
export function createPermissionsStandIn({ getStatus, openSettings }) {
  return {
    checkPermission: async source => getStatus(source),
    requestPermission: async source => (getStatus(source) === 'undetermined' ? 'granted' : getStatus(source)),
    openSettings: async () => openSettings(),
  };
}
