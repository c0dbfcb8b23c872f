import jpeg from 'jpeg-js';
import { JPEG_QUALITY } from '../../src/constants/photos.js';
import { encodePng } from '../../src/utils/image/png.js';

/** Returns the RGBA samples of an RGB image. `getAlpha(x, y)` is opaque by default. */
export function convertToRgba({ width, height, pixels }, getAlpha = () => 255) {
  const data = new Uint8Array(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    for (let channel = 0; channel < 3; channel++) data[index * 4 + channel] = pixels[index * 3 + channel];
    data[index * 4 + 3] = getAlpha(index % width, Math.floor(index / width));
  }
  return data;
}

/** Encodes an RGB image as a Buffer. `exifBuffer` is the optional content of an APP1 segment. */
export function encodeJpeg(image, exifBuffer) {
  const { width, height } = image;
  return jpeg.encode({ width, height, data: convertToRgba(image), exifBuffer }, JPEG_QUALITY).data;
}

/** Scales `image` to `width` in a Playwright page. Chromium subsamples chroma, as phones do and jpeg-js does not. */
export async function renderJpegInPage(page, image, width) {
  const dataUrl = await page.evaluate(
    async ({ pngBase64, quality, ...size }) => {
      const blob = await (await fetch(`data:image/png;base64,${pngBase64}`)).blob();
      const canvas = Object.assign(document.createElement('canvas'), size);
      canvas.getContext('2d').drawImage(await createImageBitmap(blob), 0, 0, size.width, size.height);
      return canvas.toDataURL('image/jpeg', quality);
    },
    {
      pngBase64: Buffer.from(encodePng(image)).toString('base64'),
      quality: JPEG_QUALITY / 100,
      width,
      height: (width * image.height) / image.width,
    },
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}
