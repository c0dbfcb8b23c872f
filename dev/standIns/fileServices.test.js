import { describeFilesContract } from '../../test/contracts/filesContract.js';
import { describeSharingContract } from '../../test/contracts/sharingContract.js';
import { createTestFileServices } from '../../test/support/fileServices.js';

describeFilesContract('in-memory stand-in', () => createTestFileServices().files);

describeSharingContract('in-memory stand-in', () => {
  const { files, sharing } = createTestFileServices();
  return { files, sharing, controls: sharing.controls };
});
