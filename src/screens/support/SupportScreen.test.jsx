import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestStore } from '../../../test/support/createTestStore.js';
import { renderRoute } from '../../../test/support/renderRoute.jsx';

async function fillForm() {
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Test Quilter');
  fireEvent.changeText(screen.getByLabelText('Email for our reply'), 'quilter@example.com');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Hello');
}

const listStoredRequests = async storage => (await createTestStore(storage)).listRecords('supportRequests');

test('unmounting before the debounce elapses saves the draft', async () => {
  const { storage } = await renderRoute('Support');
  await fillForm();
  screen.unmount();
  await waitFor(async () =>
    expect(await listStoredRequests(storage)).toMatchObject([{ status: 'draft', message: 'Hello' }]),
  );
});

test('a double tap on Send stores one request and no draft', async () => {
  const { storage } = await renderRoute('Support');
  await fillForm();
  fireEvent.press(screen.getByText('Send'));
  fireEvent.press(screen.getByText('Send'));
  await screen.findByText('Sent');
  expect(await listStoredRequests(storage)).toMatchObject([{ status: 'sent' }]);
});
