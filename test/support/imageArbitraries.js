import fc from 'fast-check';

const edgeArbitrary = fc.integer({ min: 1, max: 12 });

/** Generates small images of random pixels. */
export function createImageArbitrary(channels) {
  return fc.tuple(edgeArbitrary, edgeArbitrary).chain(([width, height]) => {
    const length = width * height * channels;
    return fc
      .uint8Array({ minLength: length, maxLength: length })
      .map(pixels => ({ width, height, channels, pixels }));
  });
}
