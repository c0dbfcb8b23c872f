/** Long edges, in pixels. */
export const PHOTO_EDGE = 1024;
export const THUMBNAIL_EDGE = 400;
export const PREVIEW_EDGE = 192;
/** A picked photo keeps more than PHOTO_EDGE, so that a crop of it is still sharp. */
export const PICKED_PHOTO_EDGE = 2048;

export const JPEG_QUALITY = 85;

/** What the user reads for each code of a PhotoError. */
export const PHOTO_ERROR_MESSAGES = {
  unreadable: 'That file is not a picture Piecewise can open. Choose a different photo.',
  unavailable: 'This device has no camera that Piecewise can use. Choose a photo from your library.',
  permission: 'Piecewise needs your permission for that. You can give it in Settings.',
  storage: 'The photo could not be kept. Your phone’s storage may be full: free some space and try again.',
  failed: 'That did not work. Please try again.',
};
