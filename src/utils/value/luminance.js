import { CONTRAST_SCORE } from '../../constants/valueCheck.js';

// Luminance is counted in thousandths, which makes 0.299R + 0.587G + 0.114B an integer. A histogram of
// those integers gives exactly the percentiles that sorting would.
const MAX_LUMINANCE = 255_000;

/** The luminance of the `rank`th pixel, counted from `start` in the direction of `step`. */
function findRankedLuminance(histogram, rank, start, step) {
  let luminance = start;
  for (let count = histogram[luminance]; count < rank; count += histogram[luminance]) luminance += step;
  return luminance;
}

/** Converts an RGB image. Returns `{ grayImage, histogram }`, where the histogram is for measureSpread. */
export function convertToGray({ width, height, pixels }) {
  const pixelCount = width * height;
  const grayPixels = new Uint8Array(pixelCount);
  const histogram = new Uint32Array(MAX_LUMINANCE + 1);
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 3) {
    const luminance = 299 * pixels[offset] + 587 * pixels[offset + 1] + 114 * pixels[offset + 2];
    histogram[luminance]++;
    grayPixels[index] = (luminance + 500) / 1000;
  }
  return { grayImage: { width, height, channels: 1, pixels: grayPixels }, histogram };
}

/** The 95th minus the 5th percentile of luminance, by nearest rank and scaled to 0–100, and its verdict. */
export function measureSpread({ grayImage, histogram }) {
  const pixelCount = grayImage.pixels.length;
  const getRank = percentile => Math.ceil((percentile * pixelCount) / 100);
  const low = findRankedLuminance(histogram, getRank(5), 0, 1);
  const high = findRankedLuminance(histogram, pixelCount + 1 - getRank(95), MAX_LUMINANCE, -1);
  const spreadScore = (100 * (high - low)) / MAX_LUMINANCE;
  return { spreadScore, verdict: spreadScore < CONTRAST_SCORE ? 'blends' : 'contrasts' };
}

export const describeWholePhoto = ({ verdict }) => `Whole photo: ${verdict}`;
