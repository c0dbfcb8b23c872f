import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createTestServices } from '../../../test/support/createTestServices.js';
import { CONTRASTING_PHOTO } from '../../../test/support/photoApp.js';
import { App } from '../../App.jsx';

const performAction = (element, actionName) =>
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });

async function pressButton(text) {
  const button = await screen.findByText(text);
  await act(async () => fireEvent.press(button));
}

async function openValueCheck() {
  const { services } = createTestServices();
  await services.billing.purchase('yearly');
  render(<App services={services} />);
  await pressButton('Value Check');
  return services;
}

async function openPhoto() {
  (await openValueCheck()).photos.queuePhoto(CONTRASTING_PHOTO);
  await pressButton('Take a photo');
  await waitFor(() => expect(screen.getByText('Save to project')).toBeEnabled());
}

test('a screen reader can adjust the slider', async () => {
  await openPhoto();
  fireEvent.press(screen.getByText('Slider'));
  performAction(screen.getByRole('adjustable'), 'increment');
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 60 });
});

test('a screen reader can move a pin', async () => {
  await openPhoto();
  await pressButton('Pin');
  performAction(screen.getByLabelText(/^Pin 1, Light, 25% across/), 'ArrowRight');
  expect(screen.getByLabelText(/^Pin 1, Light, 30% across/)).toBeOnTheScreen();
});

test('a refusal that only the request reports outlasts the next foreground check', async () => {
  const { permissions } = await openValueCheck();
  permissions.requestPermission = async () => 'blocked';
  await pressButton('Take a photo');
  await screen.findByText('Open Settings');
  const [, notifyAppState] = AppState.addEventListener.mock.lastCall;
  await act(async () => notifyAppState('active'));
  expect(screen.getByText('Open Settings')).toBeOnTheScreen();
});
