import { listChildNames, selectSubtree } from '../standIns/filePaths.js';

const MIME_TYPES = { jpg: 'image/jpeg', png: 'image/png' };
// An <Image> fails to load this, as it does a missing file on a phone.
const MISSING_FILE_URI = 'data:image/png;base64,';

const readBlob = async blob => new Uint8Array(await blob.arrayBuffer());

/**
 * The browser's `files` service (see src/utils/device/deviceFiles.js). Documents persist in `database`;
 * the cache lasts until the page unloads. Any URL that `fetch` accepts also serves as a `uri`.
 */
export async function createBrowserFiles({ database, getFontUrl }) {
  const blobsByPath = new Map((await database.listRows()).map(({ path, blob }) => [path, blob]));
  const objectUrlsByPath = new Map();
  const cacheBlobsByUri = new Map();
  let cacheFileCount = 0;

  function getBlob(path) {
    if (!blobsByPath.has(path)) throw new Error(`ENOENT: no such file ${path}`);
    return blobsByPath.get(path);
  }

  async function fetchBlob(uri, range) {
    const blob = cacheBlobsByUri.get(uri) ?? (await (await fetch(uri)).blob());
    return range ? blob.slice(range.offset, range.offset + range.length) : blob;
  }

  function revokeObjectUrl(path) {
    if (objectUrlsByPath.has(path)) URL.revokeObjectURL(objectUrlsByPath.get(path));
    objectUrlsByPath.delete(path);
  }

  async function writeFile(path, content) {
    const blob = new Blob([content], { type: MIME_TYPES[path.split('.').pop()] });
    await database.putRow({ path, blob });
    blobsByPath.set(path, blob);
    revokeObjectUrl(path);
  }

  const readUri = async (uri, range) => readBlob(await fetchBlob(uri, range));

  async function appendToCacheFile(uri, content) {
    cacheBlobsByUri.set(uri, new Blob([cacheBlobsByUri.get(uri), content]));
  }

  return {
    getUri(path) {
      if (!blobsByPath.has(path)) return MISSING_FILE_URI;
      if (!objectUrlsByPath.has(path)) objectUrlsByPath.set(path, URL.createObjectURL(getBlob(path)));
      return objectUrlsByPath.get(path);
    },
    readFile: async path => readBlob(getBlob(path)),
    writeFile,
    readTextFile: async path => getBlob(path).text(),
    writeTextFile: writeFile,
    getFileSize: async path => getBlob(path).size,
    async deleteFile(path) {
      for (const match of selectSubtree(blobsByPath.keys(), path)) {
        await database.deleteRow(match);
        blobsByPath.delete(match);
        revokeObjectUrl(match);
      }
    },
    listFiles: async directory => listChildNames(blobsByPath.keys(), directory),
    importFile: async (uri, path, range) => writeFile(path, await readUri(uri, range)),
    readUri,
    async deleteUri(uri) {
      cacheBlobsByUri.delete(uri);
      URL.revokeObjectURL(uri);
    },
    async writeCacheFile(name, content) {
      cacheFileCount += 1;
      const uri = `cache://${cacheFileCount}/${encodeURIComponent(name)}`;
      cacheBlobsByUri.set(uri, new Blob([content]));
      return uri;
    },
    appendToCacheFile,
    appendDocument: async (uri, path) => appendToCacheFile(uri, await readBlob(getBlob(path))),
    clearCache: async () => cacheBlobsByUri.clear(),
    readFont: fontName => readUri(getFontUrl(fontName)),
  };
}
