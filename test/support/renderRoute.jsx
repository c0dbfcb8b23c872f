import { render } from '@testing-library/react-native';
import { App } from '../../src/App.jsx';
import { createTestServices } from './createTestServices.js';

/** Renders the app at `routeName` for a subscriber, and resolves to its services. */
export async function renderRoute(routeName, { params, services = createTestServices().services } = {}) {
  await services.billing.purchase('yearly');
  const linking = {
    prefixes: ['test://'],
    getInitialURL: () => `test://start?${new URLSearchParams(params)}`,
    config: { screens: { [routeName]: 'start' } },
  };
  render(<App services={services} linking={linking} />);
  return services;
}
