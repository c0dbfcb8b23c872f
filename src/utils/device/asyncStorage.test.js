import { TurboModuleRegistry } from 'react-native';
import { describeStorageContract } from '../../../test/contracts/storageContract.js';

// The library's own JavaScript runs over this stand-in for its native module.
const valuesByKey = new Map();
const nativeModule = {
  getKeys: async () => [...valuesByKey.keys()],
  getValues: async (databaseName, keys) => keys.map(key => ({ key, value: valuesByKey.get(key) ?? null })),
  setValues: async (databaseName, entries) =>
    entries.forEach(({ key, value }) => valuesByKey.set(key, value)),
  removeValues: async (databaseName, keys) => keys.forEach(key => valuesByKey.delete(key)),
};
jest
  .spyOn(TurboModuleRegistry, 'get')
  .mockImplementation(name => (name === 'RNAsyncStorage' ? nativeModule : null));

describeStorageContract('AsyncStorage', () => {
  valuesByKey.clear();
  return jest.requireActual('@react-native-async-storage/async-storage').createAsyncStorage('piecewise');
});
