import { screen } from '@testing-library/react-native';
import { renderRoute } from '../../test/support/renderRoute.jsx';
import { SCREEN_VIEWS } from '../../test/support/screenViews.js';
import { PUBLIC_ROUTES, SUBSCRIBER_ROUTES } from './routes.js';

test('SCREEN_VIEWS covers every route', () => {
  expect(new Set(SCREEN_VIEWS.map(view => view.route))).toEqual(
    new Set(Object.keys({ ...SUBSCRIBER_ROUTES, ...PUBLIC_ROUTES })),
  );
});

test.each(SCREEN_VIEWS)('$route renders with $params', async ({ route, params, heading }) => {
  await renderRoute(route, { params, hasSampleData: params !== undefined });
  expect(await screen.findAllByRole('heading', { name: heading })).not.toHaveLength(0);
});
