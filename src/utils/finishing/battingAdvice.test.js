import { QUILT_USES, QUILTING_DENSITIES, WARMTH_LEVELS } from '../../constants/battingTypes.js';
import { createMeasureContext } from '../measure/index.js';
import { formatSpacing, suggestBattings } from './battingAdvice.js';

const COMBINATIONS = Object.keys(QUILT_USES).flatMap(use =>
  Object.keys(WARMTH_LEVELS).flatMap(warmth =>
    Object.keys(QUILTING_DENSITIES).map(density => ({ use, warmth, density })),
  ),
);

test('every combination has a suggestion and a different runner-up', () => {
  const nameCounts = COMBINATIONS.map(
    answers => new Set(suggestBattings(answers).map(batting => batting.name)).size,
  );
  expect(nameCounts).toEqual(Array(27).fill(2));
});

test('sparse quilting never gets a batting that needs close stitching', () => {
  const battings = COMBINATIONS.filter(({ density }) => density === 'sparse').flatMap(suggestBattings);
  expect(Math.min(...battings.map(batting => batting.maxSpacingIn))).toBe(8);
});

test('a baby quilt always gets a low loft that can be machine washed and dried', () => {
  const battings = COMBINATIONS.filter(({ use }) => use === 'baby').flatMap(suggestBattings);
  expect(battings.filter(batting => batting.loft !== 'Low' || !batting.isMachineDryable)).toEqual([]);
});

test('a warm bed quilt never gets a low loft', () => {
  const battings = COMBINATIONS.filter(({ use, warmth }) => use === 'bed' && warmth === 'warm').flatMap(
    suggestBattings,
  );
  expect(battings.map(batting => batting.loft)).not.toContain('Low');
});

test('a metric quilting distance is rounded down to whole centimeters', () => {
  expect(formatSpacing(8, createMeasureContext({ units: 'metric' }))).toBe('20 cm');
});
