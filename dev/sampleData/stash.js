import { DEFAULT_SETTINGS } from '../../src/constants/settings.js';
import { calculate } from '../../src/utils/calculators/index.js';
import { createDemand } from '../../src/utils/shopping/demand.js';
import { saveItem } from '../../src/utils/shopping/itemChanges.js';
import { markItemBought } from '../../src/utils/shopping/purchaseChanges.js';
import { syncSourceItems } from '../../src/utils/shopping/syncSourceItems.js';
import { saveFabric } from '../../src/utils/stash/fabricChanges.js';
import { getCutValues } from '../../src/utils/stash/fabricForm.js';
import { formatHexColor, getMeanColor } from '../../src/utils/value/lightness.js';
import { drawFabricPrint } from './fabricPrints.js';
import { SAMPLE_PROJECTS } from './projects.js';

const PRINT_SIZE = 360;
const DAY_MS = 86_400_000;
const [BABY_STARS, ORCHARD] = SAMPLE_PROJECTS;

// Columns: name, color family, value, cut type, print (pattern, ground, ink), other properties.
// prettier-ignore
const SAMPLE_FABRICS = [
  ['Blue Dot', 'blue', 'medium', 'fat_quarter', 'dots #4E7DB3 #FFFFFF', { quantity: 2, designerLine: 'Harbor Basics', projectIds: [BABY_STARS.id] }],
  ['Butter Gingham', 'yellow', 'light', 'yardage', 'gingham #FFF6DF #F0CB80', { lengthIn: 54, designerLine: 'Picnic Day', projectIds: [BABY_STARS.id] }],
  ['Madder Stripe', 'red', 'medium', 'yardage', 'stripes #C65D47 #E5A595', { lengthIn: 27, notes: 'Prewashed. Top shelf, with the bindings.' }],
  ['Midnight Spot', 'blue', 'dark', 'yardage', 'dots #212B4A #56628A', { lengthIn: 108, designerLine: 'Harbor Basics' }],
  ['Sage Plaid', 'green', 'light', 'fat_eighth', 'plaid #E6EFE4 #5F8A70', { designerLine: 'Picnic Day' }],
  ['Blush Dot', 'pink', 'light', 'charm', 'dots #F4D3C8 #FFFFFF', { quantity: 42 }],
  ['Orchard Blossom', 'green', 'medium', 'fat_quarter', 'flowers #4D7560 #F3EAD0', { quantity: 4, designerLine: 'Hedgerow', projectIds: [ORCHARD.id] }],
  ['Mill Ticking', 'white', 'light', 'yardage', 'ticking #FAF6EC #A9B6C9', { lengthIn: 81, fiber: 'Cotton and linen' }],
  ['Marigold', 'orange', 'medium', 'ten_inch_square', 'flowers #CF6F28 #FBE3B8', { quantity: 12, designerLine: 'Hedgerow' }],
  ['Plum Stitch', 'purple', 'dark', 'precut_strip', 'crosses #472B63 #B9A0D4', { quantity: 20 }],
  ['Lagoon Check', 'teal', 'medium', 'scrap', 'gingham #7CC0BB #1F6B6B', { widthIn: 14, lengthIn: 11 }],
  ['Walnut Solid', 'brown', 'dark', 'yardage', null, { lengthIn: 18 }],
];

const createFabricId = name => `sample-${name.toLowerCase().replace(/ /g, '-')}`;

async function savePrint(services, print) {
  const { savePng } = await import('../../src/utils/photos/photoImages.js');
  const [pattern, ground, ink] = print.split(' ');
  const image = drawFabricPrint({ pattern, ground, ink }, PRINT_SIZE);
  const name = await savePng(services, image);
  return { photoPath: name, thumbnailPath: name, averageColor: formatHexColor(getMeanColor(image)) };
}

async function addSampleFabrics(store, services) {
  const fabrics = [];
  for (const [name, colorFamily, value, cutType, print, properties] of SAMPLE_FABRICS) {
    fabrics.push({
      id: createFabricId(name),
      createdAt: new Date(services.clock.getTime() - (fabrics.length + 1) * DAY_MS).toISOString(),
      name,
      colorFamily,
      value,
      quantity: 1,
      fiber: 'Cotton',
      ...getCutValues(cutType, DEFAULT_SETTINGS),
      ...(print && (await savePrint(services, print))),
      ...properties,
    });
  }
  await store.runTransaction(transaction => fabrics.flatMap(fabric => saveFabric(transaction, fabric)));
}

async function addSampleItems(store) {
  const size = { widthIn: ORCHARD.finishedWidthIn, lengthIn: ORCHARD.finishedLengthIn };
  const entries = [
    { need: calculate('backing', size).needs[0] },
    {
      need: calculate('binding_straight', size).needs[0],
      chosenFabricIds: [createFabricId('Madder Stripe')],
    },
  ];
  const squaresNeed = calculate('hst', { finishedIn: 4, count: 108 }).needs[0];
  const items = [
    {
      id: 'sample-pinwheels',
      description: 'Pinwheel blades',
      colorFamily: 'green',
      projectId: ORCHARD.id,
      ...createDemand(squaresNeed, DEFAULT_SETTINGS),
    },
    {
      id: 'sample-star-points',
      description: 'Star points',
      colorFamily: 'blue',
      projectId: BABY_STARS.id,
      cutType: 'fat_quarter',
      amountYards: 0.25,
    },
    {
      id: 'sample-background',
      description: 'Cream background',
      colorFamily: 'white',
      value: 'light',
      amountYards: 1.5,
    },
  ];
  await store.runTransaction(transaction =>
    syncSourceItems(transaction, {
      source: { type: 'finishPlan', id: ORCHARD.id },
      projectId: ORCHARD.id,
      entries,
    }),
  );
  await store.runTransaction(transaction => items.flatMap(item => saveItem(transaction, item)));
  await store.runTransaction(transaction => markItemBought(transaction, 'sample-background'));
}

export async function addSampleStash(store, services) {
  await addSampleFabrics(store, services);
  await addSampleItems(store);
}
