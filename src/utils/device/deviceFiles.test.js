import * as fs from '@dr.pogodin/react-native-fs';
import { describeFilesContract } from '../../../test/contracts/filesContract.js';
import { CACHE_DIRECTORY } from './cacheDirectory.js';
import { createDeviceFiles } from './deviceFiles.js';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/support/nativeFileSystem.js'),
);

beforeEach(() => fs.resetFileSystem());

describeFilesContract('react-native-fs adapter', createDeviceFiles);

function failNextWritePartway() {
  fs.writeFile.mockImplementationOnce(async path => {
    await fs.writeFile(path, 'ne', 'utf8');
    throw new Error('ENOSPC');
  });
}

test('keeps the old content when a write fails partway', async () => {
  const files = createDeviceFiles();
  await files.writeTextFile('a.txt', 'old');
  failNextWritePartway();
  await expect(files.writeTextFile('a.txt', 'new')).rejects.toThrow('ENOSPC');
  expect(await files.readTextFile('a.txt')).toBe('old');
});

test('frees the space of a write that fails partway', async () => {
  failNextWritePartway();
  await expect(createDeviceFiles().writeTextFile('a.txt', 'new')).rejects.toThrow('ENOSPC');
  expect(await fs.readDir(CACHE_DIRECTORY)).toEqual([]);
});

test('reads a bare path, as the iOS cropper returns', async () => {
  await fs.mkdir('/tmp');
  await fs.writeFile('/tmp/100%.jpg', 'AQI=', 'base64');
  expect(await createDeviceFiles().readUri('/tmp/100%.jpg')).toEqual(Uint8Array.of(1, 2));
});
