import { FABRIC_VALUE_LABELS } from '../../constants/fabrics.js';
import { classifyLightness } from '../../utils/value/lightness.js';

const STEP = 0.05;

const createMove = (direction, key, deltaX, deltaY) => ({
  key,
  label: `Move ${direction}`,
  icon: `arrow-${direction}`,
  getPosition: ({ x, y }) => ({ x: x + deltaX, y: y + deltaY }),
});

/** The moves that buttons, arrow keys and screen reader actions all offer. */
export const PIN_MOVES = [
  createMove('left', 'ArrowLeft', -STEP, 0),
  createMove('up', 'ArrowUp', 0, -STEP),
  createMove('down', 'ArrowDown', 0, STEP),
  createMove('right', 'ArrowRight', STEP, 0),
];

export const getValueLabel = pin => FABRIC_VALUE_LABELS[classifyLightness(pin.lightness)];

export const describePinPosition = ({ x, y }) =>
  `${Math.round(x * 100)}% across, ${Math.round(y * 100)}% down`;
