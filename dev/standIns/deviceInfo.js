export const deviceInfoStandIn = {
  getDiagnostics: () => ({
    appVersion: '1.0.0',
    buildNumber: '1',
    operatingSystem: 'Web',
    deviceModel: 'Browser preview',
  }),
};
