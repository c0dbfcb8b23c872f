import { describeFilesContract } from '../../test/contracts/filesContract.js';
import { readFontAsset } from '../../test/support/fileServices.js';
import { createBrowserFiles } from './browserFiles.js';

// Persistence in IndexedDB is covered by test/e2e/backup.spec.js.
const EMPTY_DATABASE = { listRows: async () => [], putRow: async () => {}, deleteRow: async () => {} };

describeFilesContract('browser stand-in', () =>
  createBrowserFiles({
    database: EMPTY_DATABASE,
    getFontUrl: fontName => URL.createObjectURL(new Blob([readFontAsset(fontName)])),
  }),
);
