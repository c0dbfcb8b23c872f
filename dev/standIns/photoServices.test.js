import { describePermissionsContract } from '../../test/contracts/permissionsContract.js';
import { describePhotosContract } from '../../test/contracts/photosContract.js';
import { BLENDING_PHOTO, NOT_A_PICTURE } from '../../test/support/photoApp.js';
import { createMemoryFiles } from './memoryFiles.js';
import { createMemoryPhotos } from './memoryPhotos.js';
import { createPermissionsStandIn } from './permissions.js';

const BYTES_BY_OUTCOME = { photo: BLENDING_PHOTO, unreadableFile: NOT_A_PICTURE, cancellation: null };

describePhotosContract('in-memory stand-in', () => {
  const photos = createMemoryPhotos(createMemoryFiles());
  return { photos, arrange: outcome => photos.queuePhoto(BYTES_BY_OUTCOME[outcome]) };
});

describePermissionsContract('stand-in', status => createPermissionsStandIn({ getStatus: () => status }));
