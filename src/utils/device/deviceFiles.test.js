import * as fs from '@dr.pogodin/react-native-fs';
import { describeFilesContract } from '../../../test/contracts/filesContract.js';
import { createDeviceFiles } from './deviceFiles.js';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/support/nativeFileSystem.js'),
);

beforeEach(() => fs.resetFileSystem());

describeFilesContract('react-native-fs adapter', createDeviceFiles);

test('keeps the old content when a write fails partway', async () => {
  const files = createDeviceFiles();
  await files.writeTextFile('a.txt', 'old');
  fs.writeFile.mockImplementationOnce(async path => {
    await fs.writeFile(path, 'ne', 'utf8');
    throw new Error('ENOSPC');
  });
  await expect(files.writeTextFile('a.txt', 'new')).rejects.toThrow('ENOSPC');
  expect(await files.readTextFile('a.txt')).toBe('old');
});

test('reads a bare path, as the iOS cropper returns', async () => {
  await fs.mkdir('/tmp');
  await fs.writeFile('/tmp/100%.jpg', 'AQI=', 'base64');
  expect(await createDeviceFiles().readUri('/tmp/100%.jpg')).toEqual(Uint8Array.of(1, 2));
});
