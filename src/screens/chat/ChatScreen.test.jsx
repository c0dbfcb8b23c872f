import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { CANNED_REPLY } from '../../../test/support/fakeBackend.js';
import { renderRoute } from '../../../test/support/renderRoute.jsx';

async function submitQuestion(text) {
  const input = await screen.findByLabelText('Your question');
  fireEvent.changeText(input, text);
  fireEvent(input, 'submitEditing');
}

test('the keyboard’s send key gets a reply, which is announced', async () => {
  await renderRoute('Chat');
  await submitQuestion('Hello');
  expect(await screen.findByText(CANNED_REPLY.text)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(CANNED_REPLY.text);
});

test('a link to an unknown route is not shown', async () => {
  const { chat } = await renderRoute('Chat');
  chat.requestReply.mockResolvedValueOnce({ text: 'Reply', link: { label: 'Open', route: 'Unknown' } });
  await submitQuestion('Hello');
  await screen.findByText('Reply');
  expect(screen.queryByText('Open')).toBeNull();
});

test('a question that failed offline stops saying so after reconnecting', async () => {
  const { network } = await renderRoute('Chat');
  network.setOnline(false);
  await submitQuestion('Hello');
  await screen.findByText(/offline, try later/);
  await act(async () => network.setOnline(true));
  expect(screen.getByText(/no connection at the time/)).toBeOnTheScreen();
});

test('a question that cannot be stored returns to the composer', async () => {
  const { storage } = await renderRoute('Chat');
  await screen.findByLabelText('Your question');
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Disk full'));
  await submitQuestion('Hello');
  fireEvent.press(await screen.findByText('Not now'));
  expect(await screen.findByDisplayValue('Hello')).toBeOnTheScreen();
});
