/**
 * `createSubject()` returns `{ photos, arrange }`. `arrange(outcome)` prepares what the next calls meet:
 * 'photo', 'cancellation' or 'unreadableFile'.
 */
export function describePhotosContract(name, createSubject) {
  describe(`Photos contract: ${name}`, () => {
    const RESIZE_OPTIONS = { maxEdge: 16, format: 'jpeg' };
    const PROMPTS = [
      ['the camera', photos => photos.pickPhoto('camera')],
      ['the library', photos => photos.pickPhoto('library')],
      ['the cropper', photos => photos.cropPhoto('file:///photo.jpg', 1)],
    ];

    function createPhotos(outcome) {
      const { photos, arrange } = createSubject();
      arrange(outcome);
      return photos;
    }

    test.each(PROMPTS)('%s resolves to a URI and a MIME type', async (_, prompt) => {
      expect(await prompt(createPhotos('photo'))).toEqual({
        uri: expect.stringMatching(/^\w+:\/\//),
        mimeType: 'image/jpeg',
      });
    });

    test.each(PROMPTS)('%s resolves to null when cancelled', async (_, prompt) => {
      expect(await prompt(createPhotos('cancellation'))).toBeNull();
    });

    test('resizing creates another file', async () => {
      const photos = createPhotos('photo');
      const { uri } = await photos.pickPhoto('library');
      expect(await photos.resizePhoto(uri, RESIZE_OPTIONS)).toEqual({
        uri: expect.not.stringContaining(uri),
      });
    });

    test('resizing a file that is not a picture rejects as unreadable', async () => {
      const photos = createPhotos('unreadableFile');
      const { uri } = await photos.pickPhoto('library');
      await expect(photos.resizePhoto(uri, RESIZE_OPTIONS)).rejects.toMatchObject({ code: 'unreadable' });
    });
  });
}
