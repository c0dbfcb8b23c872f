import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/createTestServices.js';
import { BABY_STARS, createTestStore } from '../../../test/support/createTestStore.js';
import { App } from '../../App.jsx';
import { getSavedChoices } from '../../utils/finishing/choices.js';
import { createProject } from '../../utils/projects/projectChanges.js';

// The first PDF loads pdf-lib and fontkit.
const PDF_WAIT_OPTIONS = { timeout: 50_000 };

async function openFromProject(rowTitle) {
  const { services } = createTestServices();
  const store = await createTestStore(services.storage);
  await store.runTransaction(transaction => createProject(transaction, BABY_STARS));
  await services.billing.purchase('yearly');
  render(<App services={services} />);
  fireEvent.press(await screen.findByText(BABY_STARS.name));
  fireEvent.press(await screen.findByText(rowTitle));
  return services;
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

test('a choice that fails to save is saved by Try again', async () => {
  const { storage } = await openFromProject('Backing and binding');
  const option = await screen.findByText('Diagonal seam');
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('ENOSPC'));
  fireEvent.press(option);
  fireEvent.press(await screen.findByText('Try again'));
  await waitFor(async () =>
    expect(getSavedChoices(await createTestStore(storage), BABY_STARS.id).layout).toBe('diagonal'),
  );
});

test('a PDF that fails to share is shared by Try again', async () => {
  const { sharing } = await openFromProject('Handover sheet');
  jest.spyOn(sharing, 'shareFile').mockRejectedValueOnce(new Error('ENOSPC'));
  fireEvent.press(await screen.findByText('Print or share'));
  fireEvent.press(await screen.findByText('Try again', {}, PDF_WAIT_OPTIONS));
  await waitFor(
    () =>
      expect(sharing.controls.sharedItems).toMatchObject([
        { name: 'Baby Stars handover.pdf', mimeType: 'application/pdf' },
      ]),
    PDF_WAIT_OPTIONS,
  );
});
