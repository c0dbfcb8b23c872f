const FILE = { name: 'Baby Stars.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(1, 2, 3) };

/** `createSubject` returns `{ files, sharing, controls }`, with the controls of memorySharing.js. */
export function describeSharingContract(name, createSubject) {
  describe(`Sharing contract: ${name}`, () => {
    let files;
    let sharing;
    let controls;
    beforeEach(() => {
      ({ files, sharing, controls } = createSubject());
    });

    async function saveFile() {
      const uri = await files.writeCacheFile(FILE.name, FILE.bytes);
      return sharing.saveFile({ uri, name: FILE.name, mimeType: FILE.mimeType });
    }

    test('shares text', async () => {
      await sharing.shareText({ title: 'List', text: '⅝ yd' });
      expect(controls.sharedItems).toEqual([{ title: 'List', text: '⅝ yd' }]);
    });

    test('shares a file under its name', async () => {
      await sharing.shareFile(FILE);
      expect(controls.sharedItems).toEqual([FILE]);
    });

    test('saves a cache file', async () => {
      expect(await saveFile()).toBe(true);
      expect(controls.sharedItems).toEqual([FILE]);
    });

    test('resolves to false when the save dialog is cancelled', async () => {
      controls.cancelsSave = true;
      expect(await saveFile()).toBe(false);
    });

    test('resolves to null when the picker is cancelled', async () => {
      expect(await sharing.pickFile({ maxByteCount: 3 })).toBeNull();
    });

    test('returns a readable copy of the picked file', async () => {
      controls.fileToPick = FILE;
      const picked = await sharing.pickFile({ maxByteCount: 3 });
      expect(picked).toMatchObject({ name: FILE.name, byteCount: 3 });
      expect(await files.readUri(picked.uri)).toEqual(FILE.bytes);
    });

    test('puts the picked copy where clearCache deletes it', async () => {
      controls.fileToPick = FILE;
      const { uri } = await sharing.pickFile({ maxByteCount: 3 });
      await files.clearCache();
      await expect(files.readUri(uri)).rejects.toThrow();
    });

    test.each([0, 4])('does not copy a picked file of %i bytes', async byteCount => {
      controls.fileToPick = { name: 'a.zip', bytes: new Uint8Array(byteCount) };
      expect(await sharing.pickFile({ maxByteCount: 3 })).toEqual({ name: 'a.zip', byteCount, uri: null });
    });
  });
}
