import { FONTS } from '../../src/constants/theme.js';

const BYTES = Uint8Array.from({ length: 256 }, (_, index) => index);
const RANGES = [
  [{ offset: 10, length: 3 }, [10, 11, 12]],
  [{ offset: 10, length: 0 }, []],
];
const TRUETYPE_SIGNATURE = [0, 1, 0, 0];

// Arrays, because a Uint8Array from Node's realm does not equal one from Jest's.
const expectBytes = async (promise, expected) => expect([...(await promise)]).toEqual([...expected]);

export function describeFilesContract(name, createFiles) {
  describe(`Files contract: ${name}`, () => {
    let files;
    beforeEach(async () => {
      files = await createFiles();
    });

    test('reads back every byte value from a new directory', async () => {
      await files.writeFile('photos/a.jpg', BYTES);
      await expectBytes(files.readFile('photos/a.jpg'), BYTES);
    });

    test('reads back non-ASCII text', async () => {
      await files.writeTextFile('notes.txt', '⅝ yd Crème 藍 🧵');
      expect(await files.readTextFile('notes.txt')).toBe('⅝ yd Crème 藍 🧵');
    });

    test('overwrites an existing file', async () => {
      await files.writeFile('a.jpg', BYTES);
      await files.writeFile('a.jpg', Uint8Array.of(7));
      await expectBytes(files.readFile('a.jpg'), [7]);
    });

    test('reports the size of a file in bytes', async () => {
      await files.writeFile('a.jpg', BYTES);
      expect(await files.getFileSize('a.jpg')).toBe(256);
    });

    test('rejects reading a missing file', async () => {
      await expect(files.readFile('missing.jpg')).rejects.toThrow('ENOENT');
    });

    test('ignores deleting a missing file', async () => {
      await expect(files.deleteFile('missing.jpg')).resolves.toBeUndefined();
    });

    test('lists only the files directly inside a directory', async () => {
      for (const path of ['photos/a.jpg', 'photos/nested/b.jpg', 'photos2/c.jpg'])
        await files.writeFile(path, BYTES);
      expect(await files.listFiles('photos')).toEqual(['a.jpg']);
    });

    test('deletes a directory and leaves its sibling', async () => {
      for (const path of ['photos/a.jpg', 'photos2/c.jpg']) await files.writeFile(path, BYTES);
      await files.deleteFile('photos');
      expect([await files.listFiles('photos'), await files.listFiles('photos2')]).toEqual([[], ['c.jpg']]);
    });

    test('reads a document through its URI', async () => {
      await files.writeFile('photos/a.jpg', BYTES);
      await expectBytes(files.readUri(files.getUri('photos/a.jpg')), BYTES);
    });

    test.each(RANGES)('reads the range %j', async (range, expected) => {
      await expectBytes(files.readUri(await files.writeCacheFile('a.zip', BYTES), range), expected);
    });

    test.each(RANGES)('imports the range %j', async (range, expected) => {
      await files.importFile(await files.writeCacheFile('a.zip', BYTES), 'photos/a.jpg', range);
      await expectBytes(files.readFile('photos/a.jpg'), expected);
    });

    test('appends a document to a cache file', async () => {
      await files.writeFile('photos/a.jpg', BYTES);
      const uri = await files.writeCacheFile('a.zip', Uint8Array.of(1));
      await files.appendDocument(uri, 'photos/a.jpg');
      await expectBytes(files.readUri(uri), [1, ...BYTES]);
    });

    test('appends to a cache file whose name has reserved characters', async () => {
      const uri = await files.writeCacheFile('50% off #2 1/2 é.zip', Uint8Array.of(1));
      await files.appendToCacheFile(uri, Uint8Array.of(2, 3));
      await expectBytes(files.readUri(uri), [1, 2, 3]);
    });

    test('keeps two cache files of one name apart', async () => {
      const uri = await files.writeCacheFile('a.pdf', Uint8Array.of(1));
      await files.writeCacheFile('a.pdf', Uint8Array.of(2));
      await expectBytes(files.readUri(uri), [1]);
    });

    test('keeps an imported file after its source is deleted', async () => {
      const uri = await files.writeCacheFile('a.jpg', BYTES);
      await files.importFile(uri, 'photos/a.jpg');
      await files.deleteUri(uri);
      await expect(files.readUri(uri)).rejects.toThrow();
      await expectBytes(files.readFile('photos/a.jpg'), BYTES);
    });

    test('clears the cache and leaves the documents', async () => {
      const uri = await files.writeCacheFile('a.zip', BYTES);
      await files.writeFile('photos/a.jpg', BYTES);
      await files.clearCache();
      await expect(files.readUri(uri)).rejects.toThrow();
      expect(await files.listFiles('photos')).toEqual(['a.jpg']);
    });

    test.each(Object.values(FONTS))('reads the bundled font %s', async fontName => {
      expect([...(await files.readFont(fontName)).subarray(0, 4)]).toEqual(TRUETYPE_SIGNATURE);
    });
  });
}
