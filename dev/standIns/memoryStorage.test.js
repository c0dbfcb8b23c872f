import { describeStorageContract } from '../../test/contracts/storageContract.js';
import { createMemoryStorage } from './memoryStorage.js';

describeStorageContract('in-memory stand-in', createMemoryStorage);
