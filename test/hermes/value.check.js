import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runOnHermes } from '../support/hermes.js';
import { encodeJpeg } from '../support/images.js';
import { drawPairAroundLight } from '../support/valueScenes.js';
import { encodeBmp } from '../../src/utils/image/bmp.js';
import { decodeJpeg } from '../../src/utils/image/jpeg.js';
import { encodePng } from '../../src/utils/image/png.js';
import { convertToGray, measureSpread } from '../../src/utils/value/luminance.js';

const photo = encodeJpeg(drawPairAroundLight({ width: 300, height: 200 }));
const image = decodeJpeg(photo);
const gray = convertToGray(image);
const result = await runOnHermes('test/hermes/entries/value.js', {
  input: { jpegBase64: photo.toString('base64'), positions: [0.17, 0.5, 0.83].map(x => ({ x, y: 0.5 })) },
});
const encodeBase64 = bytes => Buffer.from(bytes).toString('base64');

test('Hermes computes the spread score that Node does', () => {
  assert.equal(result.spreadScore, measureSpread(gray).spreadScore);
});

test('Hermes finds the pair that blends', () => {
  assert.equal(result.headline, 'Fabrics 1 and 3 blend');
});

test('Hermes suggests a pin’s color family and value', () => {
  assert.deepEqual([result.fabric.colorFamily, result.fabric.value], ['red', 'medium']);
});

test('Hermes encodes the gray picture that Node does', () => {
  assert.equal(result.pngBase64, encodeBase64(encodePng(gray.grayImage)));
});

test('Hermes decodes and flattens an opaque PNG without changing it', () => {
  assert.equal(result.bmpBase64, encodeBase64(encodeBmp(image)));
});
