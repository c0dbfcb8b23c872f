import DeviceInfo from 'react-native-device-info';

/** The DeviceInfo service. It reads no device name or identifier, because those are personal data. */
export const deviceInfo = {
  getDiagnostics: () => ({
    appVersion: DeviceInfo.getVersion(),
    buildNumber: DeviceInfo.getBuildNumber(),
    operatingSystem: `${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`,
    deviceModel: DeviceInfo.getModel(),
  }),
};
