import { render } from '@testing-library/react-native';
import { loadSampleData } from '../../dev/sampleData/index.js';
import { App } from '../../src/App.jsx';
import { createTestServices } from './createTestServices.js';

/** Renders the app at `routeName` for a subscriber, and resolves to its services. */
export async function renderRoute(routeName, { params, hasSampleData = false } = {}) {
  const { services } = createTestServices();
  await services.billing.purchase('yearly');
  if (hasSampleData) await loadSampleData(services);
  const linking = {
    prefixes: ['test://'],
    getInitialURL: () => `test://start?${new URLSearchParams(params)}`,
    config: { screens: { [routeName]: 'start' } },
  };
  render(<App services={services} linking={linking} />);
  return services;
}
