import { fireEvent, render, screen } from '@testing-library/react-native';
import { createTestServices } from '../test/support/createTestServices.js';
import { App } from './App.jsx';
import { createStoreBilling } from './utils/device/storeBilling.js';

test('starting the trial leads from the paywall to Home', async () => {
  render(<App services={createTestServices().services} />);
  fireEvent.press(await screen.findByText('$39.99 a year'));
  expect(await screen.findByText('Create your first project')).toBeOnTheScreen();
});

test('a build without the StoreBilling module says that the store is unavailable', async () => {
  render(<App services={{ ...createTestServices().services, billing: createStoreBilling(null) }} />);
  expect(await screen.findByText(/store is unavailable/)).toBeOnTheScreen();
});
