import * as fs from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { describeSharingContract } from '../../../test/contracts/sharingContract.js';
import { createFileServices } from './fileServices.js';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/support/nativeFileSystem.js'),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const CANCELLATION = Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' });

/** Gives the mocked libraries their documented replies, driven by `controls`. */
function createSubject() {
  fs.resetFileSystem();
  const { files, sharing } = createFileServices();
  const controls = { sharedItems: [], fileToPick: null, cancelsSave: false };

  async function receiveFile(uri, mimeType) {
    controls.sharedItems.push({
      name: decodeURIComponent(uri.split('/').pop()),
      mimeType,
      bytes: await files.readUri(uri),
    });
  }

  Share.open.mockImplementation(async ({ url, type, title, message, failOnCancel = true }) => {
    if (url) await receiveFile(url, type);
    else controls.sharedItems.push({ title, text: message });
    // The sheet is then dismissed.
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true };
  });
  saveDocuments.mockImplementation(async ({ sourceUris, mimeType, fileName }) => {
    if (controls.cancelsSave) throw CANCELLATION;
    await receiveFile(sourceUris[0], mimeType);
    return [{ uri: 'content://saved', name: fileName, error: null }];
  });
  pick.mockImplementation(async () => {
    if (!controls.fileToPick) throw CANCELLATION;
    return [
      { uri: 'content://picked', name: controls.fileToPick.name, size: controls.fileToPick.bytes.length },
    ];
  });
  keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    const directory = `${fs.CachesDirectoryPath}/unique`;
    await fs.mkdir(directory);
    await fs.writeFile(`${directory}/${fileName}`, controls.fileToPick.bytes);
    return [{ status: 'success', localUri: encodeURI(`file://${directory}/${fileName}`) }];
  });
  return { files, sharing, controls };
}

describeSharingContract('share sheet and document picker adapter', createSubject);

describe('replies that only the native libraries give', () => {
  let sharing;
  beforeEach(() => {
    const subject = createSubject();
    subject.controls.fileToPick = { name: 'a.csv', bytes: Uint8Array.of(1, 2) };
    ({ sharing } = subject);
  });

  test('measures a picked file whose provider reports no size', async () => {
    pick.mockResolvedValueOnce([{ uri: 'content://picked', name: null, size: null }]);
    expect((await sharing.pickFile({ maxByteCount: 9 })).byteCount).toBe(2);
  });

  test('rejects when the copy resolves with an error', async () => {
    keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'No space left' }]);
    await expect(sharing.pickFile({ maxByteCount: 9 })).rejects.toThrow('No space left');
  });

  test('rejects when the save resolves with an error', async () => {
    saveDocuments.mockResolvedValueOnce([{ uri: 'content://saved', error: 'No data was copied' }]);
    await expect(sharing.saveFile({ uri: 'file:///a.zip' })).rejects.toThrow('No data was copied');
  });
});
