import { Zip, ZipPassThrough } from 'fflate';
import { MAX_BACKUP_BYTES, MAX_BACKUP_ENTRY_BYTES } from '../../constants/transferLimits.js';
import { BackupError } from './BackupError.js';

/** Streams an uncompressed ZIP archive into the empty cache file `uri`, holding one entry in memory at a time. */
export function createZipWriter(files, uri) {
  const pendingChunks = [];
  let byteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
    byteCount += chunk.length;
  });

  function takeChunks() {
    if (byteCount > MAX_BACKUP_BYTES)
      throw new BackupError('tooLarge', `Archive exceeds ${MAX_BACKUP_BYTES} bytes`);
    return pendingChunks.splice(0);
  }

  /** Returns the chunks that the entry adds to the archive. */
  function encodeEntry(name, bytes) {
    if (bytes.length > MAX_BACKUP_ENTRY_BYTES)
      throw new BackupError('tooLarge', `${name} exceeds ${MAX_BACKUP_ENTRY_BYTES} bytes`);
    const entry = new ZipPassThrough(name);
    zip.add(entry);
    entry.push(bytes, true);
    return takeChunks();
  }

  return {
    async addEntry(name, bytes) {
      for (const chunk of encodeEntry(name, bytes)) await files.appendToCacheFile(uri, chunk);
    },

    /** The file at `path` is read for its CRC, and then copied, which is faster than writing its bytes. */
    async addDocument(name, path) {
      const bytes = await files.readFile(path);
      for (const chunk of encodeEntry(name, bytes)) {
        if (chunk === bytes) await files.appendDocument(uri, path);
        else await files.appendToCacheFile(uri, chunk);
      }
    },

    async finishArchive() {
      zip.end();
      for (const chunk of takeChunks()) await files.appendToCacheFile(uri, chunk);
    },
  };
}
