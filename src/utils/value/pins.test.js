import fc from 'fast-check';
import { createImageArbitrary } from '../../../test/support/imageArbitraries.js';
import { drawBusyPrints, drawLightAndDark } from '../../../test/support/valueScenes.js';
import { MAX_PIN_COUNT, PATCH_SIZES } from '../../constants/valueCheck.js';
import { cropImage } from '../image/cropImage.js';
import { valueCheckSchema } from '../storage/schemas/valueCheck.js';
import { getMeanColor, getRgbLightness } from './lightness.js';
import { addPin, getPatchRect, measurePin, updatePin } from './pins.js';

const IMAGE = drawLightAndDark({ width: 200, height: 150 });
const coordinateArbitrary = fc.double({ min: -0.5, max: 1.5, noNaN: true });
const pinArbitrary = fc.record({
  number: fc.constant(1),
  x: coordinateArbitrary,
  y: coordinateArbitrary,
  size: fc.constantFrom(...Object.keys(PATCH_SIZES)),
});
const addPins = count => Array.from({ length: count }).reduce(pins => addPin(IMAGE, pins), []);

test('a patch lies inside any frame', () => {
  const edge = fc.integer({ min: 1, max: 1024 });
  fc.assert(
    fc.property(pinArbitrary, fc.record({ width: edge, height: edge }), (pin, frame) => {
      const { left, top, width, height } = getPatchRect(pin, frame);
      expect(
        Math.min(left, top, frame.width - left - width, frame.height - top - height),
      ).toBeGreaterThanOrEqual(0);
    }),
  );
});

test('any measured pin can be stored', () => {
  fc.assert(
    fc.property(createImageArbitrary(3), pinArbitrary, (image, pin) => {
      expect(valueCheckSchema.shape.pins.safeParse([measurePin(image, pin)]).error).toBeUndefined();
    }),
  );
});

test('white dots on navy measure within 4 L* of the whole fabric, wherever they are pinned', () => {
  const image = drawBusyPrints();
  const expected = getRgbLightness(
    getMeanColor(cropImage(image, { left: 0, top: 0, width: 480, height: 760 })),
  );
  const errors = [0.12, 0.17, 0.23, 0.31, 0.38].map(
    x => addPin(image, [], { x, y: 2 * x })[0].lightness - expected,
  );
  expect(Math.max(...errors.map(Math.abs))).toBeLessThan(4);
});

test('a moved pin is measured again', () => {
  const pins = addPin(IMAGE, [], { x: 0.25, y: 0.5 });
  expect(pins[0].lightness - updatePin(IMAGE, pins, 1, { x: 0.75 })[0].lightness).toBeGreaterThan(70);
});

test('a new pin takes the lowest unused number', () => {
  const pins = addPins(3).filter(pin => pin.number !== 2);
  expect(addPin(IMAGE, pins).map(pin => pin.number)).toEqual([1, 3, 2]);
});

test('a new pin takes the size of the last', () => {
  expect(addPin(IMAGE, updatePin(IMAGE, addPins(1), 1, { size: 'small' }))[1].size).toBe('small');
});

test('pins added without a position never coincide', () => {
  expect(new Set(addPins(MAX_PIN_COUNT).map(({ x, y }) => `${x},${y}`)).size).toBe(MAX_PIN_COUNT);
});

test('no pin is added past the limit', () => {
  expect(addPins(MAX_PIN_COUNT + 1)).toHaveLength(MAX_PIN_COUNT);
});
