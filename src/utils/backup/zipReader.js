// fflate's unzipSync needs the whole archive in memory. Its streaming Unzip checks no CRC, and finds the end of a
// streamed entry by searching for a signature that a photo can contain. This reader uses the central directory.
import { inflateSync, strFromU8, ZipPassThrough } from 'fflate';
import { MAX_BACKUP_ENTRY_BYTES } from '../../constants/transferLimits.js';
import { BackupError } from './BackupError.js';

// Signatures, fixed sizes and field offsets of the ZIP format's records.
const LOCAL_HEADER = { signature: 0x04034b50, size: 30, nameLength: 26, extraLength: 28 };
const DIRECTORY_HEADER = {
  signature: 0x02014b50,
  size: 46,
  method: 10,
  crc: 16,
  storedSize: 20,
  originalSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
};
const END_RECORD = { signature: 0x06054b50, size: 22, directorySize: 12, directoryOffset: 16 };

const METHOD_STORED = 0;
const MAX_COMMENT_BYTES = 0xffff;

const readUint16 = (bytes, offset) => bytes[offset] | (bytes[offset + 1] << 8);
const readUint32 = (bytes, offset) => readUint16(bytes, offset) + readUint16(bytes, offset + 2) * 0x10000;

function computeCrc(bytes) {
  const entry = new ZipPassThrough('');
  entry.ondata = () => {};
  entry.push(bytes, true);
  return entry.crc >>> 0;
}

/** Returns the end-of-central-directory record within `tail`, or null. */
function findEndRecord(tail) {
  for (let offset = tail.length - END_RECORD.size; offset >= 0; offset -= 1) {
    if (readUint32(tail, offset) === END_RECORD.signature) return tail.subarray(offset);
  }
  return null;
}

function parseDirectory(directory) {
  const entriesByName = new Map();
  let header = directory;
  while (header.length > 0) {
    if (readUint32(header, 0) !== DIRECTORY_HEADER.signature)
      throw new BackupError('damaged', `Bad signature at directory entry ${entriesByName.size}`);
    const nameEnd = DIRECTORY_HEADER.size + readUint16(header, DIRECTORY_HEADER.nameLength);
    entriesByName.set(strFromU8(header.subarray(DIRECTORY_HEADER.size, nameEnd), true), {
      method: readUint16(header, DIRECTORY_HEADER.method),
      crc: readUint32(header, DIRECTORY_HEADER.crc),
      storedSize: readUint32(header, DIRECTORY_HEADER.storedSize),
      originalSize: readUint32(header, DIRECTORY_HEADER.originalSize),
      headerOffset: readUint32(header, DIRECTORY_HEADER.headerOffset),
    });
    header = header.subarray(
      nameEnd +
        readUint16(header, DIRECTORY_HEADER.extraLength) +
        readUint16(header, DIRECTORY_HEADER.commentLength),
    );
  }
  return entriesByName;
}

function inflateEntry(name, storedBytes, originalSize) {
  if (originalSize > MAX_BACKUP_ENTRY_BYTES)
    throw new BackupError('damaged', `${name} claims ${originalSize} bytes`);
  try {
    return inflateSync(storedBytes, { out: new Uint8Array(originalSize) });
  } catch (error) {
    throw new BackupError('damaged', `Cannot inflate ${name}: ${error.message}`);
  }
}

/** Opens the ZIP archive at `uri`. Resolves to `{ entryNames, readEntry(name), extractEntry(name, path) }`. */
export async function openZip(files, { uri, byteCount }) {
  async function readRange(offset, length) {
    if (length > MAX_BACKUP_ENTRY_BYTES || offset + length > byteCount)
      throw new BackupError('damaged', `Invalid range of ${length} bytes at ${offset} in ${byteCount} bytes`);
    return files.readUri(uri, { offset, length });
  }

  if (byteCount < END_RECORD.size) throw new BackupError('notBackup', `File has only ${byteCount} bytes`);
  const tailLength = Math.min(byteCount, END_RECORD.size + MAX_COMMENT_BYTES);
  const endRecord = findEndRecord(await readRange(byteCount - tailLength, tailLength));
  if (!endRecord) {
    const isTruncated = readUint32(await readRange(0, 4), 0) === LOCAL_HEADER.signature;
    throw new BackupError(isTruncated ? 'damaged' : 'notBackup', 'No end-of-central-directory record');
  }
  const entriesByName = parseDirectory(
    await readRange(
      readUint32(endRecord, END_RECORD.directoryOffset),
      readUint32(endRecord, END_RECORD.directorySize),
    ),
  );

  function getEntry(name) {
    if (!entriesByName.has(name)) throw new BackupError('damaged', `Missing entry ${name}`);
    return entriesByName.get(name);
  }

  async function readDataOffset({ headerOffset }) {
    const header = await readRange(headerOffset, LOCAL_HEADER.size);
    return (
      headerOffset +
      LOCAL_HEADER.size +
      readUint16(header, LOCAL_HEADER.nameLength) +
      readUint16(header, LOCAL_HEADER.extraLength)
    );
  }

  /** Verifies the CRC. */
  async function readEntry(name) {
    const entry = getEntry(name);
    const storedBytes = await readRange(await readDataOffset(entry), entry.storedSize);
    const bytes =
      entry.method === METHOD_STORED ? storedBytes : inflateEntry(name, storedBytes, entry.originalSize);
    if (computeCrc(bytes) !== entry.crc) throw new BackupError('damaged', `CRC mismatch in ${name}`);
    return bytes;
  }

  /** Writes an entry that `readEntry` has verified to `path`. */
  async function extractEntry(name, path) {
    const entry = getEntry(name);
    if (entry.method === METHOD_STORED)
      await files.importFile(uri, path, { offset: await readDataOffset(entry), length: entry.storedSize });
    else await files.writeFile(path, await readEntry(name));
  }

  return { entryNames: [...entriesByName.keys()], readEntry, extractEntry };
}
