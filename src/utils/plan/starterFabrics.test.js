import { createFabric } from '../../../test/support/stashFixtures.js';
import { MAX_MIXED_FABRICS, STARTER_FABRICS } from '../../constants/quiltPlan.js';
import { createStarterFabrics } from './starterFabrics.js';

const PROJECT_ID = 'project';

function listBlockFabricNames(values) {
  const stashFabrics = values.map((value, index) =>
    createFabric(`${value}${index}`, { value, projectIds: [PROJECT_ID] }),
  );
  const { main, background, accent } = createStarterFabrics(stashFabrics, PROJECT_ID);
  return [main, background, accent].map(choices => choices.map(choice => choice.name));
}

test.each([
  { values: ['light', 'medium', 'dark'], expected: [['dark2'], ['light0'], ['medium1']] },
  { values: ['light', 'light', 'dark'], expected: [['dark2'], ['light0', 'light1'], ['dark2']] },
  { values: ['medium', 'medium'], expected: [['medium0'], ['Cream'], ['medium1']] },
])('assigns linked fabrics of values $values to the main, background and accent', ({ values, expected }) => {
  expect(listBlockFabricNames(values)).toEqual(expected);
});

test('ignores fabrics that are not linked to the project', () => {
  expect(createStarterFabrics([createFabric('Dots')], PROJECT_ID)).toEqual(STARTER_FABRICS);
});

test('limits a part to the size of a mix', () => {
  const [mainNames] = listBlockFabricNames(new Array(12).fill('dark'));
  expect(mainNames).toHaveLength(MAX_MIXED_FABRICS);
});
