import { addGeneratedFabrics } from '../../dev/sampleData/generateFabrics.js';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage.js';
import { createTestStore } from '../support/createTestStore.js';
import { expect, getButton, getField, getRadio } from './fixtures.js';

export const getDuplicatePrompt = page => page.getByRole('dialog', { name: 'You already own this' });
export const getFabricCards = page => page.getByTestId('fabric-card').filter({ visible: true });
export const getFabricCard = (page, name) => getFabricCards(page).filter({ hasText: name });

export async function chooseCut(page, cut) {
  await getButton(page, /^Cut /).click();
  await getRadio(page, cut).click();
}

/** Fills the required fields of the fabric editor. */
export async function fillFabric(page, name, color = 'Blue') {
  await getField(page, 'Name').fill(name);
  await getRadio(page, color).click();
}

/** Adds one blue fat quarter named Blue Dot, and ends on the stash. */
export async function addBlueDot(page) {
  await page.goto('/stash');
  await getButton(page, 'Add fabric').click();
  await fillFabric(page, 'Blue Dot');
  await getButton(page, 'Save').click();
  await expect(getFabricCard(page, 'Blue Dot')).toContainText('1 fat quarter');
}

/** Writes `count` generated fabrics to storage. The page must be reloaded to show them. */
export async function storeGeneratedFabrics(page, count) {
  const storage = createMemoryStorage();
  await addGeneratedFabrics(await createTestStore(storage), count);
  await page.evaluate(
    entries => window.piecewiseDev.services.storage.setMany(entries),
    Object.fromEntries(storage.entries),
  );
}

export async function saveSecondBlueDot(page) {
  await getButton(page, 'Add fabric').click();
  await fillFabric(page, 'blue dot');
  await getButton(page, 'Save').click();
}
