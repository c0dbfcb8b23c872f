import { strFromU8, strToU8 } from 'fflate';
import { concatBytes } from '../../src/utils/image/concatBytes.js';
import { listChildNames, selectSubtree } from './filePaths.js';

const CACHE_URI = 'memory://cache';
const getUri = path => `memory://documents/${path}`;

/**
 * An in-memory `files` service (see src/utils/device/deviceFiles.js) that also runs on Hermes.
 * `readFont(fontName)` supplies the bytes of the bundled fonts. `listUris` is exposed for assertions.
 */
export function createMemoryFiles({ readFont } = {}) {
  const chunksByUri = new Map();
  let cacheFileCount = 0;

  function readBytes(uri, range) {
    const chunks = chunksByUri.get(uri);
    if (!chunks) throw new Error(`ENOENT: no such file ${uri}`);
    if (chunks.length > 1) chunksByUri.set(uri, [concatBytes(chunks)]);
    const [bytes] = chunksByUri.get(uri);
    return range ? bytes.subarray(range.offset, range.offset + range.length) : bytes;
  }

  function writeBytes(uri, bytes) {
    chunksByUri.set(uri, [concatBytes([bytes])]);
  }

  const readUri = async (uri, range) => concatBytes([readBytes(uri, range)]);

  async function appendToCacheFile(uri, bytes) {
    chunksByUri.get(uri).push(concatBytes([bytes]));
  }

  async function deleteUri(uri) {
    selectSubtree(chunksByUri.keys(), uri).forEach(match => chunksByUri.delete(match));
  }

  return {
    listUris: () => [...chunksByUri.keys()],
    getUri,
    readUri,
    deleteUri,
    readFile: path => readUri(getUri(path)),
    writeFile: async (path, bytes) => writeBytes(getUri(path), bytes),
    readTextFile: async path => strFromU8(readBytes(getUri(path))),
    writeTextFile: async (path, text) => writeBytes(getUri(path), strToU8(text)),
    getFileSize: async path => readBytes(getUri(path)).length,
    deleteFile: path => deleteUri(getUri(path)),
    listFiles: async directory => listChildNames(chunksByUri.keys(), getUri(directory)),
    importFile: async (uri, path, range) => writeBytes(getUri(path), readBytes(uri, range)),
    async writeCacheFile(name, bytes) {
      cacheFileCount += 1;
      const uri = `${CACHE_URI}/${cacheFileCount}/${name}`;
      writeBytes(uri, bytes);
      return uri;
    },
    appendToCacheFile,
    appendDocument: async (uri, path) => appendToCacheFile(uri, readBytes(getUri(path))),
    clearCache: () => deleteUri(CACHE_URI),
    readFont: async fontName => readFont(fontName),
  };
}
