import {
  createFirstProject,
  expect,
  getAnswer,
  getButton,
  getField,
  getText,
  openCalculator,
  startTrial,
  test,
} from './fixtures.js';
import { expectNoAxeViolations, expectNoHorizontalOverflow } from './screenChecks.js';

const QUEEN_SIZE = { 'Finished width': '90', 'Finished length': '95' };

/** For each calculator: the options to choose, the text to type, and the expected answer. */
const JOURNEYS = {
  quilt_size: { type: { Drop: '15', 'Finished block': '10' }, answer: '9 × 10 blocks' },
  standard_sizes: { choose: ['Australia'], answer: '91 × 94 in' },
  on_point: { type: { 'Finished sashing': '2', 'Blocks down': '4' }, answer: '82 × 82 in' },
  borders: { choose: ['Mitered', 'Lengthwise'], answer: 'Buy 2¾ yd' },
  sashing: { type: { 'Blocks across': '3', 'Blocks down': '4' }, answer: '31 sashing strips' },
  hst: { choose: ['8 at a time'], type: { 'Finished size': '3 1/2' }, answer: 'Cut 8¾ in squares' },
  qst: { type: { 'Finished size': '6"' }, answer: 'Cut 7¼ in squares' },
  flying_geese: { choose: ['Stitch and flip'], type: { 'Finished width': '4' }, answer: 'Cut 2½ × 4½ in' },
  square_in_square: { type: { 'Finished size': '8' }, answer: 'Cut 6¼ and 4⅞ in' },
  setting_triangles: { type: { 'Finished sashing': '2' }, answer: 'Cut 21⅛ in squares' },
  corner_triangles: { type: { 'Finished sashing': '2' }, answer: 'Cut 12¼ in squares' },
  yardage: { type: { 'Piece 1, how many': '60' }, answer: '84 pieces' },
  cut_list: { type: { 'Cut piece width': '5', 'Cut piece length': '5' }, answer: '12 pieces' },
  strips: { choose: ['I need strips'], type: { 'How many': '20' }, answer: 'Buy 1½ yd' },
  backing: { choose: ['Wide-back'], type: QUEEN_SIZE, answer: 'Buy 3 yd' },
  binding_straight: { type: QUEEN_SIZE, answer: '11 strips' },
  binding_bias: { type: QUEEN_SIZE, answer: '32 in square' },
  batting: { type: QUEEN_SIZE, answer: 'King pack' },
  unit_converter: { type: { Length: '5/8' }, answer: '57.15 cm' },
  seam_allowance: { type: { 'Seam allowance': '3/8' }, answer: 'Cut 4¾ in' },
  shrinkage: { type: { ...QUEEN_SIZE, Shrinkage: '5%' }, answer: '94¾ × 100 in' },
  longarm_cost: { type: { 'Rate per sq in': '1.75', Thread: '$6.50', Tax: '8' }, answer: '$97.74' },
};

const getOption = (page, name) => page.getByRole('radio', { name, exact: true });

async function fillFields(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await getField(page, label).fill(text);
}

function openWithInputs(page, calculatorKey, inputs) {
  return page.goto(`/calculator?${new URLSearchParams({ calculatorKey, inputs: JSON.stringify(inputs) })}`);
}

async function openFromCatalog(page, query, title) {
  await page.getByRole('searchbox').fill(query);
  await getButton(page, new RegExp(`^${title}`)).click();
}

test.beforeEach(({ page }) => startTrial(page));

for (const [key, { choose = [], type = {}, answer }] of Object.entries(JOURNEYS)) {
  test(`${key} answers on the first screenful`, async ({ page }) => {
    await openCalculator(page, key);
    await expect(getAnswer(page)).toBeInViewport({ ratio: 1 });
    for (const option of choose) await getOption(page, option).click();
    await fillFields(page, type);
    await expect(getAnswer(page)).toContainText(answer);
    await expectNoAxeViolations(page);
  });
}

test('the catalog finds a calculator by a quilter’s word', async ({ page }) => {
  await getButton(page, /^Calculators/).click();
  await openFromCatalog(page, 'wadding', 'Batting');
  await expect(getAnswer(page)).toContainText('Twin pack');
});

test('a precut fills in the fabric’s size', async ({ page }) => {
  await openCalculator(page, 'cut_list');
  await getButton(page, /Fat quarter/).click();
  await getOption(page, /^10 in square/).click();
  await expect(getField(page, 'Fabric width')).toHaveValue('10');
  await expect(getAnswer(page)).toContainText('8 pieces');
});

test('a standard size starts a project', async ({ page }) => {
  await openCalculator(page, 'standard_sizes');
  await getButton(page, 'Start a project').click();
  await getField(page, 'Name').fill('Guest room');
  await getButton(page, 'Create project').click();
  await expect(page.getByRole('heading', { name: 'Guest room' })).toBeVisible();
  await expect(getText(page, /90 × 95 in/).first()).toBeVisible();
});

test('the quilt-size planner starts from the size of its project', async ({ page }) => {
  await createFirstProject(page);
  await getButton(page, 'Add a calculation').click();
  await openFromCatalog(page, 'planner', 'Quilt-size planner');
  await expect(getAnswer(page)).toContainText('3 × 4 blocks');
});

test('a wide-back listed from the calculator is the back of the Finish Planner', async ({ page }) => {
  await createFirstProject(page);
  await getButton(page, 'Add a calculation').click();
  await openFromCatalog(page, 'backing', 'Backing Panels');
  await getOption(page, 'Wide-back').click();
  await getButton(page, 'Add to list').click();
  await expect(getText(page, 'Added to your shopping list')).toBeVisible();

  await page.goto('/finish-planner');
  await expect(getAnswer(page)).toContainText('Buy 1⅝ yd');
  await getButton(page, 'Add to list').click();
  await getButton(page, 'View list').click();
  await expect(page.getByRole('checkbox', { name: /Backing/ })).toHaveCount(1);
});

test('the next calculator opens on the project that the last one was saved to', async ({ page }) => {
  await createFirstProject(page);
  await page.goto('/calculators');
  await openFromCatalog(page, 'HST', 'Half-square');
  await getButton(page, 'Save to project').click();
  await getOption(page, /^Baby Stars/).click();
  await expect(getText(page, 'Saved to Baby Stars')).toBeVisible();
  await getButton(page, 'Back').click();
  await openFromCatalog(page, 'wadding', 'Batting');
  await expect(getAnswer(page)).toContainText('Crib pack');
});

test('each border goes to the shopping list as its own fabric', async ({ page }) => {
  await openCalculator(page, 'borders');
  await getButton(page, 'Add a border').click();
  await getButton(page, 'Add to list').click();
  await getButton(page, 'View').click();
  await expect(page.getByRole('checkbox', { name: /Border [12]/ })).toHaveCount(2);
});

test('a fabric opens to its cutting instructions', async ({ page }) => {
  await openCalculator(page, 'hst');
  await getButton(page, /^Light squares/).click();
  await expect(getText(page, /cut 8 squares 4⅞ in/)).toBeVisible();
});

test('removing an invalid piece keeps the other rows and restores the answer', async ({ page }) => {
  await openCalculator(page, 'yardage');
  await getField(page, 'Piece 1, cut width').fill('wide');
  await expect(getAnswer(page)).toHaveCount(0);
  await getButton(page, 'Remove piece 1').click();
  await expect(getField(page, 'Piece 1, cut width')).toHaveValue('2½');
  await expect(getAnswer(page)).toContainText('24 pieces');
});

test('a long piece can be joined from strips', async ({ page }) => {
  await openWithInputs(page, 'yardage', { pieces: [{ widthIn: 4.5, lengthIn: 79.75, count: 1 }] });
  await page.getByRole('switch', { name: /Can be joined/ }).click();
  await expect(getText(page, /^Cut 3 strips 4½ in wide/)).toBeVisible();
});

test('an edit during planning gives the plan for the edited list', async ({ page }) => {
  const pieces = Array.from({ length: 20 }, (_, index) => ({
    widthIn: 2 + index / 4,
    lengthIn: 5.5,
    count: 50,
  }));
  await openWithInputs(page, 'yardage', { pieces });
  await getField(page, 'Piece 1, how many').clear();
  await getField(page, 'Piece 1, how many').pressSequentially('125');
  await expect(getAnswer(page)).toContainText(/1,?075 pieces/);
});

test('a saved list reopens with its rows', async ({ page }) => {
  await createFirstProject(page);
  await getButton(page, 'Add a calculation').click();
  await openFromCatalog(page, 'cutting plan', 'Yardage');
  await getButton(page, 'Add a piece').click();
  await getField(page, 'Piece 3, how many').fill('36');
  await getButton(page, 'Save to project').click();
  await expect(getText(page, 'Saved to Baby Stars.')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^Yardage: /).click();
  await expect(getField(page, 'Piece 3, how many')).toHaveValue('36');
});

test('leaving an unsaved list asks first', async ({ page }) => {
  await getButton(page, /^Calculators/).click();
  await openFromCatalog(page, 'cutting plan', 'Yardage');
  await getButton(page, 'Add a piece').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Piece 3, how many')).toBeVisible();
});

test('more than 100 yd is not added to the shopping list', async ({ page }) => {
  await openWithInputs(page, 'hst', { count: 20000 });
  await getButton(page, 'Add to list').click();
  await expect(getText(page, 'The shopping list takes up to 100 yd of one fabric.')).toBeVisible();
});

test('a link can override a setting', async ({ page }) => {
  await openWithInputs(page, 'hst', { finishedIn: 4, seamAllowanceIn: 0.5 });
  await expect(getAnswer(page)).toContainText('Cut 5¾ in squares');
});

test('the list has the amount of a calculation with its own squaring allowance', async ({ page }) => {
  await openWithInputs(page, 'binding_straight', { squaringAllowanceIn: 9 });
  await expect(getAnswer(page)).toContainText('Buy ⅞ yd');
  await getButton(page, 'Add to list').click();
  await getButton(page, 'View').click();
  await expect(page.getByRole('checkbox', { name: /Binding/ })).toContainText('⅞ yd');
});

test('an emptied setting shows an error and no answer', async ({ page }) => {
  await openCalculator(page, 'seam_allowance');
  await getField(page, 'Seam allowance').clear();
  await expect(getText(page, 'Enter a number')).toBeVisible();
  await expect(getAnswer(page)).toHaveCount(0);
});

test('a metric user starts from a metric example', async ({ page }) => {
  await getButton(page, 'Settings').click();
  await getOption(page, 'Centimeters').click();
  await expect(getOption(page, 'Centimeters')).toBeChecked();
  await openCalculator(page, 'hst');
  await expect(getField(page, 'Finished size')).toHaveValue('10');
});

for (const key of ['yardage', 'standard_sizes', 'flying_geese', 'unit_converter']) {
  test(`${key} fits a small phone at 200% text`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.evaluate(() => localStorage.setItem('dev.fontScale', '2'));
    await openCalculator(page, key);
    await expect(getAnswer(page)).toBeVisible();
    await expectNoHorizontalOverflow(page);
  });
}
