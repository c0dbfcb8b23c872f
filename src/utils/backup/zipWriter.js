import { Zip, ZipPassThrough } from 'fflate';
import { MAX_BACKUP_BYTES } from '../../constants/transferLimits.js';
import { BackupError } from './BackupError.js';
import { concatBytes } from './concatBytes.js';

/** Streams an uncompressed ZIP archive into the empty cache file `uri`, holding one entry in memory at a time. */
export function createZipWriter(files, uri) {
  const pendingChunks = [];
  let byteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks() {
    const bytes = concatBytes(pendingChunks.splice(0));
    byteCount += bytes.length;
    if (byteCount > MAX_BACKUP_BYTES)
      throw new BackupError('tooLarge', `Archive exceeds ${MAX_BACKUP_BYTES} bytes`);
    await files.appendToCacheFile(uri, bytes);
  }

  return {
    async addEntry(name, bytes) {
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      entry.push(bytes, true);
      await flushChunks();
    },

    async finishArchive() {
      zip.end();
      await flushChunks();
    },
  };
}
