import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { JPEG_QUALITY, PHOTO_EDGE, PICKED_PHOTO_EDGE } from '../../constants/photos.js';
import { PhotoError } from '../photos/photoError.js';
import { convertPathToUri, convertUriToPath } from './fileUris.js';

const PICKER_OPTIONS = { mediaType: 'photo', maxWidth: PICKED_PHOTO_EDGE, maxHeight: PICKED_PHOTO_EDGE };

const ERROR_CODES = {
  camera_unavailable: 'unavailable',
  permission: 'permission',
  // Up to Android 10, the cropper asks for storage access.
  E_NO_LIBRARY_PERMISSION: 'permission',
  E_CANNOT_SAVE_IMAGE: 'storage',
};

/**
 * iOS opens the crop frame at this shape and fits the result into this size, or else into 200 × 200.
 * Android needs none, and given one would stretch a freely shaped crop to it.
 */
function getCropperSize(aspectRatio) {
  if (Platform.OS === 'android') return {};
  return {
    width: Math.round(PHOTO_EDGE * Math.max(aspectRatio, 1)),
    height: Math.round(PHOTO_EDGE / Math.min(aspectRatio, 1)),
  };
}

/**
 * The `photos` service. Each result names a temporary file, which the caller deletes with `files.deleteUri`.
 * A cancellation resolves to null, and a failure rejects with a PhotoError.
 */
export function createDevicePhotos() {
  return {
    /** `source` is 'camera' or 'library'. Resolves to `{ uri, mimeType }`. */
    async pickPhoto(source) {
      const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
      const { didCancel, errorCode, errorMessage, assets } = await launchPicker(PICKER_OPTIONS);
      if (errorCode) throw new PhotoError(ERROR_CODES[errorCode] ?? 'failed', errorMessage ?? errorCode);
      if (didCancel || assets.length === 0) return null;
      const [{ uri, type }] = assets;
      return { uri, mimeType: type === 'image/jpg' ? 'image/jpeg' : type };
    },

    /** Shows the cropper for a photo of the given width-to-height ratio. Resolves to `{ uri, mimeType }`. */
    async cropPhoto(uri, aspectRatio) {
      try {
        const { path } = await ImageCropPicker.openCropper({
          path: uri,
          mediaType: 'photo',
          freeStyleCropEnabled: true,
          compressImageQuality: 1,
          cropperToolbarTitle: 'Crop to the fabrics',
          ...getCropperSize(aspectRatio),
        });
        // iOS returns a bare path, and Android a file URI.
        return { uri: convertPathToUri(convertUriToPath(path)), mimeType: 'image/jpeg' };
      } catch (error) {
        if (error.code === 'E_PICKER_CANCELLED') return null;
        throw new PhotoError(ERROR_CODES[error.code] ?? 'failed', error.message);
      }
    },

    /**
     * Re-encodes a picture as `format` ('jpeg' or 'png'): upright, without metadata, and scaled down to at
     * most `maxEdge` pixels. Only a PNG keeps transparency. Resolves to `{ uri }`.
     */
    async resizePhoto(uri, { maxEdge, format }) {
      const [rotation, outputPath, keepMetadata] = [0, null, false];
      try {
        const resized = await ImageResizer.createResizedImage(
          uri,
          maxEdge,
          maxEdge,
          format.toUpperCase(),
          JPEG_QUALITY,
          rotation,
          outputPath,
          keepMetadata,
          { mode: 'contain', onlyScaleDown: true },
        );
        return { uri: resized.uri };
      } catch (error) {
        throw new PhotoError(error.message.includes('ENOSPC') ? 'storage' : 'unreadable', error.message);
      }
    },
  };
}
