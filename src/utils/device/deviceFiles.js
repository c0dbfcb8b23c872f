import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { createId } from '../storage/changes.js';
import { CACHE_DIRECTORY, createCachePath } from './cacheDirectory.js';
import { convertPathToUri, convertUriToPath, getParentDirectory } from './fileUris.js';

const resolvePath = path => `${fs.DocumentDirectoryPath}/${path}`;
const writeBytes = (absolutePath, bytes) => fs.writeFile(absolutePath, fromByteArray(bytes), 'base64');

/** `unlink` is recursive, and rejects when the path is missing. */
async function unlinkIfPresent(absolutePath) {
  try {
    await fs.unlink(absolutePath);
  } catch (error) {
    if (await fs.exists(absolutePath)) throw error;
  }
}

/** Calls `writeContent(stagingPath)` and renames the result to `path`, so that no file is left half written. */
async function writeViaStaging(path, writeContent) {
  const stagingPath = `${CACHE_DIRECTORY}/${createId()}`;
  const targetPath = resolvePath(path);
  await fs.mkdir(CACHE_DIRECTORY);
  try {
    await writeContent(stagingPath);
    await fs.mkdir(getParentDirectory(targetPath));
    // moveFile does not overwrite on iOS.
    if (await fs.exists(targetPath)) await fs.unlink(targetPath);
    await fs.moveFile(stagingPath, targetPath);
  } catch (error) {
    await unlinkIfPresent(stagingPath);
    throw error;
  }
}

async function readBase64(absolutePath, range) {
  if (!range) return fs.readFile(absolutePath, 'base64');
  // On iOS, a length of 0 reads to the end of the file.
  return range.length === 0 ? '' : fs.read(absolutePath, range.length, range.offset, 'base64');
}

async function copyContent(sourcePath, targetPath, range) {
  if (range) await fs.writeFile(targetPath, await readBase64(sourcePath, range), 'base64');
  else await fs.copyFile(sourcePath, targetPath);
}

/**
 * The `files` service. A `path` is relative to Documents, and its directories are created as needed.
 * A `uri` names any local file, such as a picker's result. Bytes are Uint8Arrays.
 * A `range` is an optional `{ offset, length }` within the file. Reading a missing file rejects; deleting one does not.
 * Converting between bytes and react-native-fs's base64 is slow on Hermes. `importFile` and `appendDocument` skip it.
 */
export function createDeviceFiles() {
  return {
    /** Synchronous, for <Image>. */
    getUri: path => convertPathToUri(resolvePath(path)),
    readFile: async path => toByteArray(await readBase64(resolvePath(path))),
    writeFile: (path, bytes) => writeViaStaging(path, stagingPath => writeBytes(stagingPath, bytes)),
    readTextFile: path => fs.readFile(resolvePath(path), 'utf8'),
    writeTextFile: (path, text) =>
      writeViaStaging(path, stagingPath => fs.writeFile(stagingPath, text, 'utf8')),

    getFileSize: async path => (await fs.stat(resolvePath(path))).size,

    /** Deletes a file, or a directory with its contents. */
    deleteFile: path => unlinkIfPresent(resolvePath(path)),

    /** The names of the files directly inside `directory`, in no particular order. */
    async listFiles(directory) {
      if (!(await fs.exists(resolvePath(directory)))) return [];
      const entries = await fs.readDir(resolvePath(directory));
      return entries.filter(entry => entry.isFile()).map(entry => entry.name);
    },

    /** Copies `uri`, or a `range` of it, to `path`. */
    importFile: (uri, path, range) =>
      writeViaStaging(path, stagingPath => copyContent(convertUriToPath(uri), stagingPath, range)),

    readUri: async (uri, range) => toByteArray(await readBase64(convertUriToPath(uri), range)),
    deleteUri: uri => unlinkIfPresent(convertUriToPath(uri)),

    /** Creates a temporary file called `name`, and resolves to its URI. */
    async writeCacheFile(name, bytes) {
      const absolutePath = await createCachePath(name);
      await writeBytes(absolutePath, bytes);
      return convertPathToUri(absolutePath);
    },

    appendToCacheFile: (uri, bytes) => fs.appendFile(convertUriToPath(uri), fromByteArray(bytes), 'base64'),

    /** Appends the file at `path` to the cache file `uri`. */
    appendDocument: async (uri, path) =>
      fs.appendFile(convertUriToPath(uri), await readBase64(resolvePath(path)), 'base64'),

    /** Deletes every file that `writeCacheFile` or the `sharing` service created. */
    clearCache: () => unlinkIfPresent(CACHE_DIRECTORY),

    /** `fontName` is a value of FONTS. */
    async readFont(fontName) {
      const base64 =
        Platform.OS === 'android'
          ? await fs.readFileAssets(`fonts/${fontName}.ttf`, 'base64')
          : await fs.readFile(`${fs.MainBundlePath}/${fontName}.ttf`, 'base64');
      return toByteArray(base64);
    },
  };
}
