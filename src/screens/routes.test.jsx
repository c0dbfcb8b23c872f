import { screen, waitFor } from '@testing-library/react-native';
import { loadSampleData } from '../../dev/sampleData/index.js';
import { createTestServices } from '../../test/support/createTestServices.js';
import { renderRoute } from '../../test/support/renderRoute.jsx';
import { SCREEN_VIEWS } from '../../test/support/screenViews.js';
import { PUBLIC_ROUTES, SUBSCRIBER_ROUTES } from './routes.js';

const { services } = createTestServices();
beforeAll(() => loadSampleData(services), 180_000);

test('SCREEN_VIEWS covers every route', () => {
  expect(new Set(SCREEN_VIEWS.map(view => view.route))).toEqual(
    new Set(Object.keys({ ...SUBSCRIBER_ROUTES, ...PUBLIC_ROUTES })),
  );
});

test.each(SCREEN_VIEWS)('$route renders with $params', async ({ route, params, heading }) => {
  await renderRoute(route, { params, services });
  expect(await screen.findAllByRole('heading', { name: heading })).not.toHaveLength(0);
  await waitFor(() => expect(screen.queryAllByTestId('loading').length).toBe(0));
  expect(screen.queryByText('I dropped a stitch')).toBeNull();
});
