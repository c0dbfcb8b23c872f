import { describeServerStoreContract } from '../../test/contracts/serverStoreContract.js';
import { openMemoryStore } from './memoryStore.js';

describeServerStoreContract('in memory', openMemoryStore);
