import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/createTestServices.js';
import { createFabric, createItemValues, createStash } from '../../../test/support/stashFixtures.js';
import { App } from '../../App.jsx';

async function createServices() {
  const { services } = createTestServices();
  await services.billing.purchase('yearly');
  await createStash({
    storage: services.storage,
    fabrics: [createFabric('dot', { name: 'Blue Dot' })],
    items: [createItemValues('Points')],
  });
  return services;
}

async function pressText(text) {
  const element = await screen.findByText(text);
  await act(async () => {
    fireEvent.press(element);
  });
}

test('the stash shows a loading state until its fabrics have been read', async () => {
  const services = await createServices();
  const { getMany } = services.storage;
  let finishRead;
  const pendingRead = new Promise(resolve => {
    finishRead = resolve;
  });
  services.storage.getMany = keys =>
    keys.includes('fabrics:dot') ? pendingRead.then(() => getMany(keys)) : getMany(keys);

  render(<App services={services} />);
  await pressText('Stash');
  expect(await screen.findByText('Opening your stash')).toBeOnTheScreen();
  await act(async () => finishRead());
  expect(await screen.findByText('Blue Dot')).toBeOnTheScreen();
});

test('saving a fabric with an owned name raises the duplicate prompt', async () => {
  render(<App services={await createServices()} />);
  await pressText('Stash');
  await pressText('Add fabric');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'blue dot');
  fireEvent.press(screen.getByLabelText('Blue'));
  await pressText('Save');
  expect(await screen.findByText('You already own this')).toBeOnTheScreen();
});

test('a suggested fabric covers a shopping item', async () => {
  render(<App services={await createServices()} />);
  await pressText('Shopping List');
  await pressText('Check stash');
  await pressText('Use this');
  expect(await screen.findByText('1 fat quarter reserved')).toBeOnTheScreen();
});
