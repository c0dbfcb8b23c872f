import { LINKS } from '../links.js';

export const COLOR_ANSWERS = [
  {
    id: 'value-term',
    questions: [
      'What is value in quilting?',
      'Why does value matter more than color?',
      'What does value mean?',
      'What are lights, mediums and darks?',
      'Why is contrast important?',
    ],
    keywords: 'light medium dark tone hue fabric important work credit scrap',
    text: 'Value is how light or dark a fabric is, whatever its color. It’s the contrast between light, medium and dark that makes a pattern show, and it’s relative: a medium looks dark beside cream. Value Check shows your fabrics in black and white, so you can see it.',
    link: LINKS.valueCheck,
  },
  {
    id: 'choosing-colors',
    questions: [
      'How do I choose colors for a quilt?',
      'How do I pick fabrics that go together?',
      'What colors go with blue?',
      'How do I choose colors?',
      'How do I choose fabrics?',
      'How do I build a palette?',
    ],
    keywords:
      'palette scheme coordinate wheel complementary analogous combination focus pull match green yellow navy pink purple orange teal red brown gray black boy girl man baby clash bright pastel warm cool christmas rainbow',
    text: 'Start with one print that you love and pull colors from it. Neighbors on the color wheel feel calm, and a little of the opposite color adds spark. Then make sure that you have light, medium and dark values: a photo in Value Check will show whether there’s enough contrast.',
    link: LINKS.valueCheck,
  },
  {
    id: 'flat-quilt',
    questions: [
      'Why does my quilt look flat and muddy?',
      'The pattern disappears in my blocks',
      'How do I make the design pop?',
      'My design does not show up',
      'Everything blends together in my quilt',
      'All my fabrics are medium',
    ],
    keywords: 'dull boring mushy washed out lost stand star blah bland lifeless drab background',
    text: 'That’s nearly always too many fabrics of medium value. The colors differ, but without light and dark there’s no contrast, and the shapes blend. Photograph them in Value Check, then swap one of each blending pair for something clearly lighter or darker.',
    link: LINKS.valueCheck,
  },
  {
    id: 'print-scale',
    questions: [
      'How do I mix prints?',
      'My quilt looks too busy',
      'What is a blender fabric?',
      'What are solids?',
      'Do I have too many prints?',
      'What is tone on tone?',
    ],
    keywords: 'scale solids large small floral tonal chaotic stripes dots polka together',
    text: 'Vary the scale: one large print, a few medium ones, and small prints, solids or blenders (tone-on-tone prints that read as solid) to rest the eye. Keep large prints for large pieces, and put something quiet between two busy fabrics.',
    link: LINKS.valueCheck,
  },
  {
    id: 'background-fabric',
    questions: [
      'What is low volume fabric?',
      'What background color should I use?',
      'Which neutral should I use?',
    ],
    keywords: 'neutral white cream negative space gray black bright prints',
    text: 'Choose a background that’s clearly lighter or darker than everything that touches it. White, cream, gray and navy all work. Low-volume fabrics are pale, quiet prints that read as light from a distance, so they add interest without stealing contrast.',
    link: LINKS.valueCheck,
  },
  {
    id: 'binding-color',
    questions: ['What color should my binding be?', 'How do I choose a border or binding fabric?'],
    keywords: 'frame pick',
    text: 'A dark binding or border frames the quilt and hides wear; one that matches the background lets the design float. Repeating a color from the blocks always works, and so does a stripe. Tuck each candidate under the edge with only a sliver showing, and step back.',
  },
  {
    id: 'fabric-count',
    questions: ['How many fabrics should I use in a quilt?', 'How many colors should a quilt have?'],
    keywords: 'different prints',
    text: 'Two fabrics with good contrast are enough, and five to eight make a rich quilt that’s still easy to balance: one focus print, a background, and a few lights, mediums and darks. In a scrap quilt, the more the better.',
    link: LINKS.valueCheck,
  },
];
