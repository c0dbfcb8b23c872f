import { createDesign } from '../../../test/support/planFixtures.js';
import { createFabric } from '../../../test/support/stashFixtures.js';
import { SOLIDS } from '../../constants/quiltPlan.js';
import { createStashChoice, hasCustomMix, toggleMixChoice } from './planFabrics.js';

const DOTS = createStashChoice(createFabric('Dots'));
const STRIPES = createStashChoice(createFabric('Stripes'));

test('the two default accent colors are not a custom mix', () => {
  expect(hasCustomMix(createDesign(), 'accent')).toBe(false);
});

test.each(['main', 'accent'])('the first stash fabric mixed into the %s replaces the defaults', part => {
  expect(toggleMixChoice(createDesign(), part, DOTS)).toEqual([DOTS]);
});

test('a second stash fabric joins the mix', () => {
  const design = createDesign({ fabrics: { accent: [DOTS] } });
  expect(toggleMixChoice(design, 'accent', STRIPES)).toEqual([DOTS, STRIPES]);
});

test('a plain color can be mixed with the default one', () => {
  expect(toggleMixChoice(createDesign(), 'main', SOLIDS.teal)).toEqual([SOLIDS.indigo, SOLIDS.teal]);
});
