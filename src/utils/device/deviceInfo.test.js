import { Platform } from 'react-native';
import { describeDeviceInfoContract } from '../../../test/contracts/deviceInfoContract.js';
import { deviceInfo } from './deviceInfo.js';

// Only the native module is replaced, so the library's own JavaScript runs.
jest.mock('react-native-device-info', () => {
  jest.requireActual('react-native').NativeModules.RNDeviceInfo = {
    appVersion: '1.2.0',
    buildNumber: '34',
    systemName: 'iOS',
    systemVersion: '16',
    model: 'Test Phone',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('react-native-device-info');
});

describeDeviceInfoContract('react-native-device-info', deviceInfo);

test('maps the native constants to diagnostics', () => {
  expect(deviceInfo.getDiagnostics()).toEqual({
    appVersion: '1.2.0',
    buildNumber: '34',
    operatingSystem: Platform.select({ ios: 'iOS 16', android: 'Android 16' }),
    deviceModel: 'Test Phone',
  });
});
