import { Platform } from 'react-native';
import { check, openSettings, request } from 'react-native-permissions';
import { describePermissionsContract } from '../../../test/contracts/permissionsContract.js';
import { createDevicePermissions } from './devicePermissions.js';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const permissions = createDevicePermissions();

beforeEach(() => jest.clearAllMocks());

describePermissionsContract('react-native-permissions adapter', status => {
  check.mockResolvedValue(status === 'undetermined' ? 'denied' : status);
  request.mockResolvedValue(status === 'undetermined' ? 'granted' : status);
  return permissions;
});

test('requests the platform’s camera permission', async () => {
  await permissions.requestPermission('camera');
  expect(request).toHaveBeenCalledWith(`${Platform.OS}.permission.CAMERA`);
});

test('limited access counts as granted', async () => {
  check.mockResolvedValue('limited');
  expect(await permissions.checkPermission('camera')).toBe('granted');
});

test('the library is granted without a prompt', async () => {
  expect(await permissions.requestPermission('library')).toBe('granted');
  expect(request).not.toHaveBeenCalled();
});

test('opens the app’s page in Settings', async () => {
  await permissions.openSettings();
  expect(openSettings).toHaveBeenCalledWith('application');
});
