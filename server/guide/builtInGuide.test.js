import fc from 'fast-check';
import { MAX_QUESTION_LENGTH, MAX_REPLY_LENGTH, STARTER_QUESTIONS } from '../../src/constants/chat.js';
import { chatReplySchema } from '../../src/utils/api/chatSchemas.js';
import { calculate, calculators } from '../../src/utils/calculators/index.js';
import { askGuide } from '../../test/support/askGuide.js';

const METRIC_SETTINGS = { units: 'metric', buyingUnits: 'metric' };

const QUESTIONS_BY_CALCULATOR = {
  quilt_size: 'how many 10 inch blocks for 70 x 90',
  standard_sizes: 'how big is a twin quilt',
  on_point: '10" blocks on point, 4 across and 5 down',
  borders: '5 inch border on 50x60',
  sashing: '4x5 layout of 12" blocks with 2" sashing',
  hst: '24 HSTs finishing at 3" with a 3/8 seam',
  qst: 'sixteen 5 inch hourglass units',
  flying_geese: '20 flying geese, 2 x 4',
  square_in_square: 'twelve 8 inch economy blocks',
  setting_triangles: '10 setting triangles for 9" blocks',
  corner_triangles: 'corner triangles for 9" blocks',
  yardage: 'how much fabric for 80 squares at 4.5"',
  cut_list: 'how many 3" squares from a fat eighth',
  strips: 'how many 2" strips from 1 yard',
  backing: 'backing for 150 x 200 cm',
  binding_straight: 'binding for 50x70 from 42" wide fabric',
  binding_bias: 'bias binding for 50x70',
  batting: 'how much batting for 50x70',
  unit_converter: '3/8 yd in meters',
  seam_allowance: 'what do I cut for a 6 inch finished square',
  shrinkage: '50x70 after 5% shrinkage',
  longarm_cost: 'longarm 50x70 at 3 cents',
};

test.each(calculators.map(({ key }) => key))(
  'a %s question links to inputs that reproduce its answer',
  async key => {
    const { text, link } = await askGuide(QUESTIONS_BY_CALCULATOR[key]);
    const { calculatorKey, inputs } = link.params;
    expect(calculatorKey).toBe(key);
    expect(text.split('\n')[0]).toContain(calculate(key, inputs, inputs).headline);
  },
);

test.each(STARTER_QUESTIONS.map(({ text }) => text))(
  'the starter question "%s" gets an answer with a link',
  async question => {
    expect(['Calculator', 'FinishPlanner', 'ValueCheck']).toContain((await askGuide(question)).link.route);
  },
);

test('says back the inputs and the settings that a figure rests on', async () => {
  expect((await askGuide('binding for 70 by 84')).text).toContain(
    'This is a suggestion, based on: quilt 70 × 84 in; cut strip width 2½ in; 40 in of usable fabric width.',
  );
});

test('gives no figure that depends on an example count', async () => {
  expect((await askGuide('3 inch HSTs')).text).not.toMatch(/\byd\b|24/);
});

test("uses the user's fabric width", async () => {
  expect((await askGuide('binding for 70 x 84', { usableWidthIn: 44 })).text).toContain('8 strips');
});

test("reads a size without a unit in the user's sewing unit", async () => {
  expect((await askGuide('backing for 150 x 200', METRIC_SETTINGS)).text).toContain('quilt 150 × 200 cm');
});

test("buys in the user's buying unit for a size in inches", async () => {
  expect((await askGuide('backing for 60" x 80"', { buyingUnits: 'metric' })).text).toContain('Buy 4.6 m');
});

test('asks for the unit of a size that is unlikely in the sewing unit', async () => {
  expect((await askGuide('backing for 150 x 200')).text).toBe('Is “150 x 200” in inches or centimeters?');
});

test('reads that size again in the unit of the reply', async () => {
  expect((await askGuide(['backing for 150 x 200', 'cm'])).text).toContain('quilt 150 × 200 cm');
});

test.each([
  'what’s a scant 1/4',
  'what should go inside a quilt for a newborn',
  'what’s in a layer cake',
  'binding for 40 x 50',
])('an earlier calculation does not change the answer to "%s"', async question => {
  expect(await askGuide(['backing for 90x100 from 108" fabric', question])).toEqual(await askGuide(question));
});

test('when unsure, offers the support form with the question filled in', async () => {
  const question = 'How do I get my quilt appraised?';
  expect((await askGuide(question)).link).toMatchObject({
    route: 'Support',
    params: { inputs: { message: question } },
  });
});

test('refuses a message with too many numbers', async () => {
  expect((await askGuide('cut 12 3x4 '.repeat(90))).text).toMatch(/more numbers than I can keep straight/);
});

test('does not read earlier messages past the context limit', async () => {
  const longMessage = 'la '.repeat(MAX_QUESTION_LENGTH).slice(0, MAX_QUESTION_LENGTH);
  expect((await askGuide(['backing for 60x80', longMessage, 'how much binding?'])).text).toMatch(/What size/);
});

test('any size, however it is typed, reaches the calculator unchanged', async () => {
  const side = fc.integer({ min: 20 * 4, max: 120 * 4 }).map(quarters => quarters / 4);
  const formatSide = fc.constantFrom(
    String,
    inches => `${inches}"`,
    inches => `${Math.floor(inches)}${['', '¼', '½', '¾'][(inches * 4) % 4]} in`,
    inches => `${Math.floor(inches)}${['', ' 1/4', '-1/2', ' 3/4'][(inches * 4) % 4]} inches`,
  );
  const separator = fc.constantFrom(' x ', ' by ', '×', ' X ');
  const template = fc.constantFrom('backing for #', 'my quilt is #, how much binding?', '# batting');
  await fc.assert(
    fc.asyncProperty(
      side,
      side,
      formatSide,
      separator,
      template,
      async (widthIn, lengthIn, format, by, text) => {
        const { link } = await askGuide(text.replace('#', format(widthIn) + by + format(lengthIn)));
        expect(link.params.inputs).toMatchObject({ widthIn, lengthIn });
      },
    ),
    { numRuns: 300 },
  );
});

test('any conversation gets a well-formed reply', async () => {
  const words = [
    ...Object.values(QUESTIONS_BY_CALCULATOR),
    'and no queen bed drop wide long constructor 0 1/0 $ yes',
  ].flatMap(text => text.split(' '));
  const word = fc.oneof(
    { weight: 12, arbitrary: fc.constantFrom(...words) },
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const message = fc.array(word, { minLength: 1, maxLength: 12 }).map(someWords => someWords.join(' '));
  await fc.assert(
    fc.asyncProperty(
      fc.array(message, { minLength: 1, maxLength: 3 }),
      fc.constantFrom({}, METRIC_SETTINGS),
      async (questions, settings) => {
        const { text } = chatReplySchema.parse(await askGuide(questions, settings));
        expect(text).not.toMatch(/NaN|undefined|Infinity|\[object/);
        expect(text.length).toBeLessThanOrEqual(MAX_REPLY_LENGTH);
      },
    ),
    { numRuns: 2000 },
  );
});

test('says first that a size given by a bed’s name is assumed', async () => {
  const { text } = await askGuide(['How much backing do I need for my Wedding Queen?']);
  expect(text).toMatch(/^I can’t see your quilt, so this is for a standard .*Queen, 90 × 95 in/);
});

test('does not correct "wedding" to "wadding"', async () => {
  expect((await askGuide(['backing for my 60 x 80 wedding quilt'])).text).not.toContain('Batting');
});
