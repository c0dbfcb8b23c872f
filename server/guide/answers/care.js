export const CARE_ANSWERS = [
  {
    id: 'washing',
    questions: [
      'How do I wash a quilt?',
      'Can a quilt go in the dryer?',
      'How do I care for a finished quilt?',
      'How do I clean a quilt?',
      'Should I wash a quilt before giving it away?',
      'How do I care for a quilt?',
      'Should I wash in hot or cold water?',
    ],
    keywords:
      'clean launder dry detergent washing machine tumble temperature handmade washer laundry soap often cycle',
    text: 'Wash a quilt in cold water on a gentle cycle, with mild detergent and no bleach. Add a few color catchers the first time. Take it out promptly, then tumble on low or dry it flat. Don’t hang it wet: the weight strains the stitches.',
  },
  {
    id: 'storing',
    questions: [
      'How should I store quilts?',
      'How do I keep a quilt from fading?',
      'Where should I keep quilts?',
    ],
    keywords: 'storage fold plastic bag closet sun moths long term away',
    text: 'Store a quilt clean, somewhere dark, cool and dry: flat on a spare bed, or in a cotton pillowcase or acid-free box. Avoid plastic, bare wood, attics and basements. Refold it a different way every few months, and keep it out of direct sun.',
  },
  {
    id: 'stains',
    questions: ['How do I get a stain out of a quilt?', 'I got blood on it'],
    keywords: 'blood coffee wine tea spill spot remove finger pricked ink grease pet',
    text: 'Blot the stain, don’t rub, and rinse it from the back with cold water. Work in a little mild detergent, or soak in oxygen bleach after testing a hidden spot. Keep it out of the dryer until the mark is gone, since heat sets it.',
  },
  {
    id: 'repairs',
    questions: ['How do I repair a torn quilt?', 'There is a hole in my quilt'],
    keywords: 'mend tear worn ripped chewed damaged',
    text: 'Close an open seam with a small ladder stitch. For a hole or a worn piece, tuck in a bit of batting, appliqué a patch of similar, prewashed fabric over it by hand, and quilt across it again. Mend before you wash.',
  },
  {
    id: 'antique-quilts',
    questions: ['How do I clean an antique quilt?', 'Can I wash a very old quilt?'],
    keywords: 'vintage heirloom grandmother fragile inherited musty grandma dirty smell yellowed',
    text: 'Be gentle: air an old quilt flat in the shade, or vacuum it on low through a mesh screen. Don’t machine wash or dry-clean it. If it’s sturdy and every color tests fast, soak it by hand in a tub and dry it flat. For a fragile or precious one, ask a textile conservator.',
  },
  {
    id: 'cutting-mat',
    questions: ['How do I clean my cutting mat?', 'My cutting mat is warped'],
    keywords: 'care healing',
    text: 'Keep a cutting mat flat and away from sun, irons and hot cars, since heat warps it for good. Rub lint out of the cuts with an eraser, and wash it with cool water and a little dish soap. A sharp blade makes it last longer.',
  },
];
