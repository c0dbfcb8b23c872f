/** The part of AsyncStorage's interface that the app relies on. */
export function describeStorageContract(name, createStorage) {
  describe(`Storage contract: ${name}`, () => {
    let storage;
    beforeEach(async () => {
      storage = createStorage();
      await storage.setMany({ a: '1', b: '2' });
    });

    test('reads null for a missing key', async () => {
      expect(await storage.getItem('missing')).toBeNull();
    });

    test('overwrites a value', async () => {
      await storage.setItem('a', '⅝ 🧵');
      expect(await storage.getItem('a')).toBe('⅝ 🧵');
    });

    test('reads a batch by key, with null for a missing one', async () => {
      expect(await storage.getMany(['b', 'missing'])).toEqual({ b: '2', missing: null });
    });

    test('leaves other keys alone when it writes a batch', async () => {
      await storage.setMany({ b: '3', c: '4' });
      expect(await storage.getMany(await storage.getAllKeys())).toEqual({ a: '1', b: '3', c: '4' });
    });

    test('removes a batch that names a missing key', async () => {
      await storage.removeMany(['a', 'missing']);
      expect(await storage.getAllKeys()).toEqual(['b']);
    });
  });
}
