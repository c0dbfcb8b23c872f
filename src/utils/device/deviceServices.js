import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { PixelRatio, TurboModuleRegistry } from 'react-native';
import { createBackendServices } from './backendServices.js';
import { createFileServices } from './fileServices.js';
import { createPhotoServices } from './photoServices.js';
import { createStoreBilling } from './storeBilling.js';

/** The phone's real services. Only phone entry points import this module. */
export function createDeviceServices() {
  return {
    storage: createAsyncStorage('piecewise'),
    billing: createStoreBilling(TurboModuleRegistry.get('StoreBilling')),
    clock: { getTime: () => Date.now() },
    display: { getFontScale: () => PixelRatio.getFontScale() },
    ...createFileServices(),
    ...createPhotoServices(),
    ...createBackendServices(),
  };
}
