import { createCalculatorLink, LINKS } from '../links.js';

export const BATTING_ANSWERS = [
  {
    id: 'batting-choice',
    questions: ['Which batting should I use?', 'What is batting?', 'Is cotton or polyester batting better?'],
    keywords: 'types kind choose difference blend fiber bamboo bed everyday',
    text: 'Batting (or wadding) is the quilt’s middle layer. Cotton is flat and breathable, and it crinkles. Polyester is light and puffy, and it doesn’t shrink. Wool is the warmest for its weight, and bamboo drapes softly. An 80/20 cotton blend suits most quilts. The Batting Helper can choose for yours.',
    link: LINKS.battingHelper,
  },
  {
    id: 'batting-baby',
    questions: ['Which batting is best for a baby quilt?'],
    keywords: 'batting crib newborn infant toddler child kid washable grandbaby',
    text: 'For a baby quilt, choose a low-loft cotton or 80/20 cotton blend: it’s soft, it breathes, and it stands up to constant washing. Quilt it closely and skip buttons and ties. Keep quilts out of the crib until the baby is a year old; they’re lovely for the floor.',
    link: LINKS.battingHelper,
  },
  {
    id: 'batting-warm',
    questions: ['What is the warmest batting?', 'Is wool batting good?', 'Which batting for a winter quilt?'],
    keywords: 'warm cold cozy warmth',
    text: 'Wool is the warmest batting for its weight. It breathes, resists creases and shows off quilting; wash it cool and gently. High-loft polyester is warm too and costs less, though it breathes less.',
    link: LINKS.battingHelper,
  },
  {
    id: 'batting-cool',
    questions: ['Which batting for a summer quilt?', 'What batting is coolest?'],
    keywords: 'hot climate lightweight light breathable thin sleeper weather',
    text: 'For a cool, light quilt, use a thin, low-loft cotton or a bamboo blend. Both breathe and drape well. Skip polyester, which holds heat.',
    link: LINKS.battingHelper,
  },
  {
    id: 'batting-wall',
    questions: ['Which batting for a wall hanging?', 'What batting for a table runner or placemats?'],
    keywords: 'art potholder pot holder hot pad',
    text: 'A wall hanging or table runner wants a dense, low-loft cotton or 80/20 blend with scrim, which hangs straight and lies flat. For pot holders, add a layer of insulated batting, and keep that out of the microwave.',
    link: LINKS.battingHelper,
  },
  {
    id: 'loft',
    questions: ['What is loft?', 'Should I use high or low loft batting?', 'How do I get a puffy quilt?'],
    keywords: 'thick thickness fluffy double layers',
    text: 'Loft is the batting’s thickness. Low loft is thin, flat and easy to quilt at home. High loft is thick and puffy: it shows off the stitching and suits tied quilts, but it’s bulky under the needle. For show quilts, many layer wool over cotton.',
    link: LINKS.battingHelper,
  },
  {
    id: 'scrim',
    questions: ['What is scrim?', 'Does batting have a right side?', 'Which side of the batting goes up?'],
    keywords: 'needle punched wrong',
    text: 'Scrim is a very thin stabilizing layer that the fibers are punched into. It makes batting stronger, so you can quilt farther apart. Needle-punched batting goes with its dimpled side up, and the bumpy or scrim side toward the backing.',
  },
  {
    id: 'quilting-distance',
    questions: ['How far apart can my quilting lines be?', 'How densely should I quilt?'],
    keywords: 'spacing distance close together density batting stitching',
    text: 'Your batting decides, and its package gives the greatest distance. Typically that’s 2 to 4 in apart for cotton without scrim, about 4 in for wool, polyester and 80/20, and up to 8 or 10 in for cotton with scrim. Closer quilting wears longer but feels stiffer.',
    link: LINKS.battingHelper,
  },
  {
    id: 'joining-batting',
    questions: ['Can I join pieces of batting?', 'My batting is too small'],
    keywords: 'scraps leftover together frankenbatting',
    text: 'Yes, you can join batting of the same kind. Overlap two pieces, cut through both for matching edges, then butt them together and join with a wide zigzag or fusible batting tape. Don’t leave an overlap, or you’ll feel a ridge.',
  },
  {
    id: 'preparing-batting',
    questions: ['Should I prewash batting?', 'How do I get creases out of batting?'],
    keywords: 'wrinkles wash',
    text: 'Most batting needs no prewashing, and some falls apart if you try. Cotton will shrink about 3 to 5% in the finished quilt; for a flat look, follow the label to soak it without agitation. To relax creases, lay it out overnight or tumble it briefly on low.',
  },
  {
    id: 'batting-packs',
    questions: ['What sizes does packaged batting come in?'],
    keywords: 'pack package roll standard',
    text: 'Packaged batting usually comes as crib (45 × 60 in), twin (72 × 90), full (81 × 96), queen (90 × 108) and king (120 × 120), or by the length off a roll. Go by the measurements rather than the name, since you need 4 in extra on each side.',
    link: createCalculatorLink('batting'),
  },
];
