import { MAX_PIN_COUNT, PATCH_SIZES } from '../../constants/valueCheck.js';
import { cropImage } from '../image/cropImage.js';
import { clampValue } from '../measure/index.js';
import { getMeanColor, getRgbLightness } from './lightness.js';

// A pin's shape is in storage/schemas/valueCheck.js. A `frame` is the `{ width, height }` of the photo, in
// pixels or on screen.

const createGrid = size =>
  Array.from({ length: size * size }, (_, index) => ({
    x: ((index % size) + 0.5) / size,
    y: (Math.floor(index / size) + 0.5) / size,
  }));

/** Where pins that are added without a pointer start: the four quarters, then a finer grid. */
const START_POSITIONS = [...createGrid(2), ...createGrid(4)];
/** As a fraction of the photo. A position this far from every pin is as good as any. */
const SUFFICIENT_CLEARANCE = 0.25;

/** The square that `pin` samples, in whole units, moved inside the frame if the pin is near an edge. */
export function getPatchRect({ x, y, size }, frame) {
  const side = Math.max(1, Math.round(PATCH_SIZES[size].fraction * Math.min(frame.width, frame.height)));
  return {
    left: clampValue(Math.round(x * frame.width - side / 2), 0, frame.width - side),
    top: clampValue(Math.round(y * frame.height - side / 2), 0, frame.height - side),
    width: side,
    height: side,
  };
}

export function cropPatch(image, pin) {
  return cropImage(image, getPatchRect(pin, image));
}

/** Returns `pin` centered on its patch, with the patch's lightness to one decimal. */
export function measurePin(image, pin) {
  const { left, top, width, height } = getPatchRect(pin, image);
  return {
    ...pin,
    x: (left + width / 2) / image.width,
    y: (top + height / 2) / image.height,
    lightness: Number(getRgbLightness(getMeanColor(cropPatch(image, pin))).toFixed(1)),
  };
}

function findFreePosition(pins) {
  const clearances = START_POSITIONS.map(({ x, y }) =>
    Math.min(SUFFICIENT_CLEARANCE, ...pins.map(pin => Math.hypot(pin.x - x, pin.y - y))),
  );
  return START_POSITIONS[clearances.indexOf(Math.max(...clearances))];
}

/** The new pin takes the lowest unused number and the last pin's size. A full list is returned unchanged. */
export function addPin(image, pins, { x, y } = findFreePosition(pins)) {
  if (pins.length >= MAX_PIN_COUNT) return pins;
  let number = 1;
  while (pins.some(pin => pin.number === number)) number++;
  return [...pins, measurePin(image, { number, x, y, size: pins[pins.length - 1]?.size ?? 'medium' })];
}

/** `changes` holds any of `x`, `y` and `size`. */
export function updatePin(image, pins, number, changes) {
  return pins.map(pin => (pin.number === number ? measurePin(image, { ...pin, ...changes }) : pin));
}
