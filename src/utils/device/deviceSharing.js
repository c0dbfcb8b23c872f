import * as fs from '@dr.pogodin/react-native-fs';
import { errorCodes, keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { createCachePath } from './cacheDirectory.js';
import { convertPathToUri, convertUriToPath, getParentDirectory } from './fileUris.js';

const PICKED_FILE_NAME = 'picked-file';

/** Resolves to the one document of a system dialog's `request`, or to null if the user cancels. */
async function awaitDocument(request) {
  try {
    const [document] = await request;
    return document;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

/** keepLocalCopy creates a directory of its own, so its result is moved to where `clearCache` finds it. */
async function copyToCache(uri) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: PICKED_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  const copyPath = convertUriToPath(copy.localUri);
  const cachePath = await createCachePath(PICKED_FILE_NAME);
  await fs.moveFile(copyPath, cachePath);
  await fs.unlink(getParentDirectory(copyPath));
  return cachePath;
}

/** The `sharing` service. Dismissing a system dialog is never an error. */
export function createDeviceSharing(files) {
  return {
    async shareText({ title, text }) {
      await Share.open({ title, subject: title, message: text, failOnCancel: false });
    },

    /** The file stays in the cache, because on Android the receiving app reads it after this resolves. */
    async shareFile({ name, mimeType, bytes }) {
      const url = await files.writeCacheFile(name, bytes);
      await Share.open({ url, type: mimeType, failOnCancel: false });
    },

    /** Opens the system's save dialog for the cache file `uri`. Resolves to whether the user saved it. */
    async saveFile({ uri, name, mimeType }) {
      const document = await awaitDocument(
        saveDocuments({ sourceUris: [uri], fileName: name, mimeType, copy: true }),
      );
      if (document?.error) throw new Error(`saveDocuments failed: ${document.error}`);
      return document !== null;
    },

    /**
     * Resolves to `{ name, byteCount, uri }`, where `uri` is a cache copy, or to null if the user cancels.
     * A file known to be empty or larger than `maxByteCount` is not copied, and its `uri` is null.
     */
    async pickFile({ maxByteCount }) {
      // No type filter: Android document providers disagree on the MIME types of CSV and ZIP files.
      const document = await awaitDocument(pick());
      if (!document) return null;
      const name = document.name ?? PICKED_FILE_NAME;
      if (document.size === 0 || document.size > maxByteCount)
        return { name, byteCount: document.size, uri: null };
      const cachePath = await copyToCache(document.uri);
      // `document.size` is null when the provider does not report it.
      const { size } = await fs.stat(cachePath);
      return { name, byteCount: size, uri: convertPathToUri(cachePath) };
    },
  };
}
