import { PHOTO_ERROR_MESSAGES } from '../../constants/photos.js';

/** `code` is a key of PHOTO_ERROR_MESSAGES. */
export class PhotoError extends Error {
  constructor(code, detail) {
    super(`Photo operation failed with code "${code}": ${detail}`);
    this.name = 'PhotoError';
    this.code = code;
  }
}

/** The sentence to show for any error from picking, cropping or saving a photo. */
export function getPhotoErrorMessage(error) {
  return PHOTO_ERROR_MESSAGES[error instanceof PhotoError ? error.code : 'failed'];
}
