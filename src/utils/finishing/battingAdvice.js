import { BATTING_PREFERENCES, BATTING_TYPES, QUILTING_DENSITIES } from '../../constants/battingTypes.js';
import { INCHES_PER_UNIT, SEWING_UNIT } from '../../constants/units.js';
import { floorCount } from '../measure/index.js';

const MIN_BABY_LENGTH_IN = 36;
/** The size of a crib batting. */
const MAX_BABY_SIZE = { widthIn: 45, lengthIn: 60 };

/** The key of QUILT_USES that a top of this size most likely has. */
export function getDefaultUse({ widthIn, lengthIn }) {
  const shortSideIn = Math.min(widthIn, lengthIn);
  const longSideIn = Math.max(widthIn, lengthIn);
  if (longSideIn < MIN_BABY_LENGTH_IN) return 'wall';
  return shortSideIn <= MAX_BABY_SIZE.widthIn && longSideIn <= MAX_BABY_SIZE.lengthIn ? 'baby' : 'bed';
}

const USE_REASONS = {
  wall: 'A wall quilt needs a stable batting to hang flat.',
  baby: 'A baby quilt is washed often and should stay thin and supple, so it gets a low loft at any warmth.',
};

const BED_REASONS = {
  light: 'A thin batting suits summer, a warm house or layering.',
  medium: 'It is a year-round weight for a bed or a sofa.',
  warm: 'More loft traps more air for cold nights.',
};

function suitsDensity(batting, { use, density }) {
  const losesDrape = density === 'dense' && use !== 'wall' && batting.isStiffWhenDense;
  return batting.maxSpacingIn >= QUILTING_DENSITIES[density].spacingIn && !losesDrape;
}

/** Returns the best batting and the runner-up: entries of BATTING_TYPES, each with a `key` and a `name`. */
export function suggestBattings({ use, warmth, density }) {
  return BATTING_PREFERENCES[use][warmth]
    .map(key => ({ key, ...BATTING_TYPES[key] }))
    .filter(batting => suitsDensity(batting, { use, density }))
    .slice(0, 2)
    .map(batting => ({ ...batting, name: `${batting.loft}-loft ${batting.fiber}` }));
}

/** Formats a quilting distance in whole inches or centimeters, rounded down. */
export function formatSpacing(spacingIn, { units }) {
  const unit = SEWING_UNIT[units];
  return `${floorCount(spacingIn / INCHES_PER_UNIT[unit])} ${unit}`;
}

/** The reasons for `batting`, then its figures, as steps of `{ text, result? }`. */
export function explainBatting(batting, { use, warmth }, measure) {
  return [
    { text: `${use === 'bed' ? BED_REASONS[warmth] : USE_REASONS[use]} ${batting.character}` },
    { text: 'Typical greatest quilting distance', result: formatSpacing(batting.maxSpacingIn, measure) },
    { text: 'Shrinkage', result: batting.shrinkage },
    {
      text: 'Care',
      result: batting.isMachineDryable ? 'machine wash, tumble dry low' : 'gentle cool wash, air dry',
    },
  ];
}

export function summarizeBatting({ maxSpacingIn, shrinkage }, measure) {
  return `Quilt up to ${formatSpacing(maxSpacingIn, measure)} apart · shrinks ${shrinkage}`;
}
