import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { describePhotosContract } from '../../../test/contracts/photosContract.js';
import { createDevicePhotos } from './devicePhotos.js';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('react-native-image-crop-picker', () => ({ openCropper: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));

// Replies and error codes are those of each library's native source.
const PICKER_REPLY = {
  assets: [
    { uri: 'file:///tmp/picked.jpg', type: Platform.select({ ios: 'image/jpg', android: 'image/jpeg' }) },
  ],
};
const CROPPER_REPLY = { path: Platform.select({ ios: '/tmp/crop.jpg', android: 'file:///tmp/crop.jpg' }) };
const createNativeError = (code, message = code) => Object.assign(new Error(message), { code });

const { createResizedImage } = ImageResizer;
const { openCropper } = ImageCropPicker;
const photos = createDevicePhotos();

function arrange(outcome) {
  const pickerReply = outcome === 'cancellation' ? { didCancel: true } : PICKER_REPLY;
  launchCamera.mockResolvedValue(pickerReply);
  launchImageLibrary.mockResolvedValue(pickerReply);
  openCropper.mockResolvedValue(CROPPER_REPLY);
  createResizedImage.mockResolvedValue({ uri: 'file:///cache/resized.JPEG', path: '/cache/resized.JPEG' });
  if (outcome === 'cancellation') openCropper.mockRejectedValue(createNativeError('E_PICKER_CANCELLED'));
  if (outcome === 'unreadableFile')
    createResizedImage.mockRejectedValue(
      createNativeError('EUNSPECIFIED', 'Unable to load source image from path'),
    );
}

beforeEach(() => arrange('photo'));

describePhotosContract('native adapter', () => ({ photos, arrange }));

test('the picker scales a large photo down before JavaScript sees it', async () => {
  await photos.pickPhoto('library');
  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    maxWidth: 2048,
    maxHeight: 2048,
  });
});

test.each([
  ['camera_unavailable', 'unavailable'],
  ['permission', 'permission'],
  ['others', 'failed'],
])('the picker error %s rejects as %s', async (errorCode, code) => {
  launchCamera.mockResolvedValue({ errorCode });
  await expect(photos.pickPhoto('camera')).rejects.toMatchObject({ code });
});

test.each([
  ['E_NO_LIBRARY_PERMISSION', 'permission'],
  ['E_CANNOT_SAVE_IMAGE', 'storage'],
  ['E_NO_IMAGE_DATA_FOUND', 'failed'],
])('the cropper error %s rejects as %s', async (nativeCode, code) => {
  openCropper.mockRejectedValue(createNativeError(nativeCode));
  await expect(photos.cropPhoto('file:///photo.jpg', 1)).rejects.toMatchObject({ code });
});

test('only the iOS cropper is given an output size', async () => {
  await photos.cropPhoto('file:///photo.jpg', 0.5);
  const [{ width, height }] = openCropper.mock.lastCall;
  expect({ width, height }).toEqual(Platform.select({ ios: { width: 1024, height: 2048 }, android: {} }));
});

test('the resizer drops metadata and never scales up', async () => {
  await photos.resizePhoto('file:///photo.jpg', { maxEdge: 1024, format: 'jpeg' });
  expect(createResizedImage).toHaveBeenLastCalledWith(
    'file:///photo.jpg',
    1024,
    1024,
    'JPEG',
    85,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

test('a resize on a full disk rejects as a storage error', async () => {
  createResizedImage.mockRejectedValue(new Error('write failed: ENOSPC (No space left on device)'));
  await expect(photos.resizePhoto('file:///photo.jpg', { maxEdge: 8, format: 'png' })).rejects.toMatchObject({
    code: 'storage',
  });
});
