import { FABRIC_VALUE_LABELS } from '../../constants/fabrics.js';
import { joinPhrases } from '../text/joinPhrases.js';
import { classifyGap, classifyLightness } from './lightness.js';

const getGap = (a, b) => Number(Math.abs(a.lightness - b.lightness).toFixed(1));
const getRelation = (a, b) => classifyGap(getGap(a, b));
const listNumbers = pins => pins.map(pin => pin.number).sort((a, b) => a - b);

const formatPins = (pins, conjunction) => joinPhrases(listNumbers(pins), conjunction);

/** Lightest first. */
export function rankPins(pins) {
  return [...pins].sort((a, b) => b.lightness - a.lightness || a.number - b.number);
}

/** Every pair as `{ numbers, gap, relation }`, closest first. */
export function listPairs(pins) {
  return pins
    .flatMap((first, index) =>
      pins.slice(index + 1).map(second => ({
        numbers: listNumbers([first, second]),
        gap: getGap(first, second),
        relation: getRelation(first, second),
      })),
    )
    .sort((a, b) => a.gap - b.gap);
}

/** The largest sets in which every two pins blend. Sets can overlap, and every blending pair is in one. */
export function findBlendingGroups(pins) {
  const rankedPins = rankPins(pins);
  const runs = rankedPins.map((first, index) =>
    rankedPins.slice(index).filter(pin => getRelation(first, pin) === 'blends'),
  );
  // A run that is shorter than the one before it is that run without its first pin.
  return runs.filter((run, index) => run.length > 1 && (index === 0 || run.length >= runs[index - 1].length));
}

function describeBlends(pins, pairCount) {
  const groups = findBlendingGroups(pins);
  if (groups.length > 1) {
    return {
      headline: `${pairCount} pairs blend`,
      advice: `Fabrics ${groups.map(group => `${formatPins(group)} blend`).join('; ')}. Keep those apart if you want the shapes to show.`,
    };
  }
  const [group] = groups;
  const separators = pins.filter(pin => group.every(member => getRelation(pin, member) === 'contrasts'));
  const separator = separators.length > 0 ? formatPins(separators, 'or') : 'a contrasting fabric';
  return {
    headline: `Fabrics ${formatPins(group)} blend`,
    advice: `Put ${separator} between ${formatPins(group)} if you want the shapes to show.`,
  };
}

function describeSubtlePairs(pairs) {
  const closest = pairs[0].numbers.join(' and ');
  return {
    headline:
      pairs.length === 1 ? `Fabrics ${closest} are a subtle pair` : `${pairs.length} pairs are subtle`,
    advice: `Nothing blends, but a seam between ${closest} will look soft from across the room.`,
  };
}

function describeContrast(pins) {
  return {
    headline:
      pins.length === 2 ? `Fabrics ${formatPins(pins)} contrast` : `All ${pins.length} fabrics contrast`,
    advice: 'Your shapes will show however you arrange them.',
  };
}

function describeMissingValues(pins) {
  const missingValues = Object.keys(FABRIC_VALUE_LABELS).filter(value =>
    pins.every(pin => classifyLightness(pin.lightness) !== value),
  );
  return missingValues.length > 0 ? ` I see no ${joinPhrases(missingValues, 'or')} fabric in this pull.` : '';
}

/** Returns `{ relation, headline, advice }`, where `relation` is the closest pair's, or null below two pins. */
export function comparePins(pins) {
  if (pins.length < 2) return null;
  const allPairs = listPairs(pins);
  const { relation } = allPairs[0];
  const pairs = allPairs.filter(pair => pair.relation === relation);
  const describers = {
    blends: () => describeBlends(pins, pairs.length),
    subtle: () => describeSubtlePairs(pairs),
    contrasts: () => describeContrast(pins),
  };
  const { headline, advice } = describers[relation]();
  return { relation, headline, advice: advice + describeMissingValues(pins) };
}
