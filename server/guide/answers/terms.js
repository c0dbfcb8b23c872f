import { createCalculatorLink, LINKS } from '../links.js';

export const TERM_ANSWERS = [
  {
    id: 'finished-size',
    questions: [
      'What is the difference between finished and unfinished size?',
      'What does finished size mean?',
      'Does the size include the seam allowance?',
      'What does unfinished mean?',
      'Why is my block half an inch bigger than its size?',
    ],
    keywords: 'cut block enter half',
    text: 'Finished size is what shows once a piece is sewn in on all sides. Unfinished, or cut, size includes the ¼ in seam allowances, so it’s ½ in larger: a 12 in finished block measures 12½ in on your table.',
    link: createCalculatorLink('seam_allowance'),
  },
  {
    id: 'abbreviations',
    questions: [
      'What does RST mean?',
      'What do the abbreviations in a pattern stand for?',
      'What does right sides together mean?',
    ],
    keywords: 'wst lof acronym right sides together',
    text: 'RST is right sides together (printed faces touching) and WST is wrong sides together. WOF is width of fabric and LOF is length of fabric. FQ is a fat quarter, HST a half-square triangle, QST a quarter-square triangle, and FMQ free-motion quilting.',
  },
  {
    id: 'slang',
    questions: ['What is a UFO?', 'What is a flimsy?'],
    keywords: 'wip bom lqs qal slang',
    text: 'A UFO is an unfinished object, a project that’s resting. A WIP is a work in progress, and a flimsy is a finished top that isn’t quilted yet. BOM is block of the month, QAL is a quilt-along, and LQS is your local quilt shop.',
  },
  {
    id: 'quilt-parts',
    questions: [
      'What is the difference between piecing and quilting?',
      'What is a quilt top?',
      'What is patchwork?',
      'What is a quilt block?',
      'What are the layers of a quilt?',
    ],
    keywords: 'parts layers three',
    text: 'Piecing, or patchwork, is sewing fabric pieces into blocks and the blocks into a quilt top. Quilting is the stitching that then holds the three layers together: top, batting and backing. Binding finishes the edge.',
  },
  {
    id: 'classic-blocks',
    questions: [
      'What is a nine patch?',
      'What is a log cabin block?',
      'What is a common block size?',
      'How do I sew a sawtooth star or an Ohio star block?',
      'How do I make a pinwheel?',
      'How do I make a log cabin?',
    ],
    keywords:
      'four patch rail fence pinwheel churn dash ohio sawtooth star traditional classic sampler block',
    text: 'A nine patch is squares in a 3 × 3 grid, a rail fence is strips side by side, a log cabin is strips around a center square, and a pinwheel is four half-square triangles. A sawtooth star is a center square with four flying geese and four corner squares, sewn in three rows, and an Ohio star has four hourglass units in a nine patch. Blocks of 6, 9 and 12 in are common. A project’s quilt plan draws these and many stars, and gives the cutting and sewing steps.',
    link: LINKS.projects,
  },
  {
    id: 'improv',
    questions: ['What is improv quilting?', 'What is a modern quilt?', 'What is a crazy quilt?'],
    keywords: 'improvisational style',
    text: 'Improv is piecing without a pattern: cut freely, sew, and trim things to fit. Modern quilts favor solids, bold contrast and open space. Crazy quilts are irregular scraps sewn to a foundation, with embroidery over the seams.',
  },
  {
    id: 'drop',
    questions: [
      'What is the drop of a quilt?',
      'How far should a quilt hang over the side of the bed?',
      'What is a pillow tuck?',
      'How much overhang goes on a bed?',
    ],
    keywords: 'mattress measure overhang floor',
    text: 'The drop is how far a quilt hangs down the sides and foot of the bed. Use the mattress depth plus 2 or 3 in, usually 12 to 16 in, or about 21 in to reach the floor. A pillow tuck adds about 10 in of length. The quilt-size planner adds it all up.',
    link: createCalculatorLink('quilt_size'),
  },
  {
    id: 'easing',
    questions: ['What does ease mean?', 'One row is longer than the other'],
    keywords: 'easing fit',
    text: 'To ease is to fit a slightly longer edge to a shorter one without a tuck. Pin the ends and the middle, then keep halving the gaps with more pins. Sew with the longer piece underneath, where the feed dogs take up the extra.',
  },
  {
    id: 'yard',
    questions: ['What is a yard of fabric?', 'What does yardage mean?'],
    keywords: 'bolt sold big',
    text: 'Yardage is fabric cut to length from the bolt. A yard is 36 in (91.44 cm) long, by the full width of the fabric, which is 42 to 44 in for quilting cotton. Most shops cut by the ⅛ yd, which is 4½ in.',
    link: createCalculatorLink('unit_converter'),
  },
];
