import { describePhotoAccess } from './photoAccess.js';

test('a permission that has not been requested needs no notice', () => {
  expect(describePhotoAccess({ camera: 'undetermined', library: 'granted' })).toBeNull();
});

test.each([
  ['denied', 'granted', 'still choose a photo', true],
  ['blocked', 'granted', 'still choose a photo', true],
  ['unavailable', 'granted', 'No camera', false],
  ['granted', 'blocked', 'still take a photo', true],
  ['unavailable', 'denied', 'needs one of them', true],
  ['unavailable', 'unavailable', 'needs one of them', false],
])('camera %s and library %s says "%s"', (camera, library, expectedText, canOpenSettings) => {
  expect(describePhotoAccess({ camera, library })).toEqual({
    text: expect.stringContaining(expectedText),
    canOpenSettings,
  });
});
