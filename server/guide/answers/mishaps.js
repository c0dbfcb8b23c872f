import { createCalculatorLink, LINKS } from '../links.js';

export const MISHAP_ANSWERS = [
  {
    id: 'wavy-borders',
    questions: [
      'Why are my borders wavy?',
      'My borders will not lie flat',
      'The edges of my quilt ripple',
      'How do I prevent wavy borders?',
      'My borders ruffle',
      'My quilt top will not lie flat',
    ],
    keywords: 'wave ruffle flare frill lettuce fullness floppy baggy wobbly pucker friendly frilly',
    text: 'Wavy borders are longer than the quilt’s middle, usually from sewing on a long strip and trimming it afterward. Take them off, measure the top through the center, and cut both borders to that measurement. Pin the ends, middle and quarters, and ease the rest to fit.',
    link: createCalculatorLink('borders'),
  },
  {
    id: 'bleeding',
    questions: [
      'My fabric bled in the wash',
      'The red dye ran into the white',
      'How do I stop colors from running?',
      'Will red fabric bleed?',
      'The colors ran in my quilt',
      'How do I fix a bleed?',
    ],
    keywords: 'bleed color catcher colorfast pink quilt navy leak transfer test vinegar stained',
    text: 'Don’t dry or iron it, since heat sets the dye. Wash it again with several color catchers. If the bleed stays, soak the quilt for about 12 hours, fully submerged, in a bathtub of hot water with dish soap or Synthrapol, then rinse well. An antique needs a conservator instead. Next time, prewash strong colors.',
  },
  {
    id: 'small-blocks',
    questions: [
      'Why are my blocks too small?',
      'My blocks came out the wrong size',
      'My blocks are all different sizes',
      'My block does not measure what it should',
      'My blocks are a quarter inch short',
    ],
    keywords:
      'smaller short uneven measure instead should undersized inconsistent bigger same 1/4 keep coming under off',
    text: 'It’s almost always the seam allowance: a hair too wide adds up over many seams. Try a scant ¼ in, and check that pressing leaves no fold at the seam. You can ease in about ⅛ in; for more, frame the blocks with strips and trim them all to one size.',
  },
  {
    id: 'lost-points',
    questions: [
      'Why are my triangle points cut off?',
      'How do I keep my points sharp?',
      'I keep losing my points',
    ],
    keywords: 'lose losing chopped blunt tips star disappear',
    text: 'A point needs ¼ in of fabric beyond it, or the seam allowance swallows it. Check that when you trim. Then pin, and sew with the point on top, so that you can see where the earlier seams cross, and pass one thread outside that X.',
  },
  {
    id: 'puckers',
    questions: [
      'Why does my quilt pucker?',
      'I have tucks on the back of my quilt',
      'My layers shift when I quilt',
      'The backing bunched up while quilting',
      'My seams pucker',
    ],
    keywords: 'pleats wrinkles folds bunch backing gather quilting',
    text: 'Puckers come from layers shifting. Baste more closely, about every 4 in, with the backing taped smooth but not stretched. Use a walking foot, ease the presser-foot pressure, and quilt from the center out. Tiny puckers vanish in the crinkle after a wash.',
  },
  {
    id: 'thread-breaks',
    questions: ['Why does my thread keep breaking?'],
    keywords: 'snap shred fray broke',
    text: 'Rethread the machine with the presser foot up, and put in a new needle, one size larger if the thread shreds. If it still breaks, lower the top tension a little, check that the spool isn’t snagging, and try fresh thread.',
  },
  {
    id: 'skipped-stitches',
    questions: ['Why is my machine skipping stitches?', 'My needle keeps breaking'],
    keywords: 'skip missed bent snap',
    text: 'Start with a new needle, pushed all the way up: a 90/14 for quilting. Then rethread and brush the lint from the bobbin area. Support the quilt’s weight and don’t pull it, since drag bends the needle, which then skips or breaks.',
  },
  {
    id: 'tension',
    questions: [
      'How do I fix my tension?',
      'Thread is bunching up underneath',
      'I get loops on the back',
      'There is a knot of thread under my fabric',
      'My bobbin thread shows on top',
      'I get a bird nest under the fabric',
    ],
    keywords:
      'bobbin bird nest eyelash tangle loose jam stitches showing mess clump snarl knotting underside loopy',
    text: 'Loops or a nest underneath mean trouble on top: rethread with the presser foot up, then raise the top tension a little. If bobbin thread shows on top, lower it. Eyelashes on free-motion curves mean that your hands are outrunning the needle. Test on a scrap sandwich.',
  },
  {
    id: 'machine-eats-fabric',
    questions: ['My machine eats the corners of my fabric'],
    keywords: 'chew sucked swallowed needle plate hole start pulled down',
    text: 'Start each seam on a scrap and chain your piece in right behind it, holding the thread tails. A fresh, fine needle and a straight-stitch plate also keep corners from being pushed down the hole.',
  },
  {
    id: 'stretched-bias',
    questions: ['My bias edges stretched', 'How do I stop triangles from stretching?', 'My blocks are wonky'],
    keywords: 'distorted warped shape skewed',
    text: 'Mist the block, pat it back to size, pin it square and let it dry. To prevent stretch, starch before cutting, handle bias edges gently, pin, and press straight down without steam. Sew with the bias piece underneath.',
  },
  {
    id: 'bent-strips',
    questions: ['Why do my strips have a bend in the middle?', 'My cut strips are not straight'],
    keywords: 'elbow v shape fold crooked kink',
    text: 'That bend means the cut wasn’t square to the fold. Refold the fabric so that it hangs without a twist, put a ruler line exactly on the fold, and trim a fresh edge. Square it again every few strips.',
  },
  {
    id: 'dull-blade',
    questions: ['My rotary cutter skips threads', 'When should I change my rotary blade?'],
    keywords: 'dull nick replace through',
    text: 'A rotary cutter that leaves threads uncut has a dull or nicked blade, so change it. Check that there’s only one blade in it, clean out the lint, and shift your mat if it has worn grooves.',
  },
  {
    id: 'bulky-seams',
    questions: ['How do I reduce bulky seams?', 'The center of my pinwheel has a lump'],
    keywords: 'bulk spin swirl thick bump meet',
    text: 'Press the seams open, or spin them: undo the few stitches inside the seam allowance at the center, and fan the seams all the same way around. A shot of steam and a wooden clapper flatten what’s left.',
  },
  {
    id: 'out-of-fabric',
    questions: ['I ran out of fabric', 'I cut my fabric wrong', 'My fabric is discontinued'],
    keywords: 'enough short miscut mistake more sold',
    text: 'It happens to everyone. Search for the name on the selvage, in case a shop still has it. Otherwise piece scraps together to make the size, or use another fabric of the same value and scatter it through the quilt, so that it looks planned.',
    link: LINKS.stash,
  },
  {
    id: 'small-backing',
    questions: ['My backing is too small', 'I do not have enough backing fabric'],
    keywords: 'short narrow wide back',
    text: 'Split the backing and sew in a strip of another fabric or some spare blocks. Put it well off center, so that it looks intended and isn’t trimmed away. The Finish Planner also shows thriftier layouts, such as a diagonal seam.',
    link: LINKS.finishPlanner,
  },
  {
    id: 'unpicking',
    questions: ['How do I unpick a seam?', 'I sewed a block in upside down'],
    keywords: 'rip ripper remove stitches undo wrong way mistake',
    text: 'With a seam ripper, cut every third or fourth stitch on one side, then lift the long thread off the other. Don’t pull the pieces apart, which stretches them. For one wrong block, open only the seams around it, turn it and sew it back.',
  },
  {
    id: 'bearding',
    questions: ['What is bearding?', 'Batting is poking through my fabric'],
    keywords: 'fibers fuzz fluff coming white tufts',
    text: 'That’s bearding: batting fibers working out through the fabric. Trim them rather than pull. A new, sharp needle, closely woven fabric and a bonded or scrim batting help prevent it, and black batting hides it in a dark quilt.',
  },
  {
    id: 'fraying',
    questions: ['How do I stop fabric from fraying?', 'My seams are coming apart'],
    keywords: 'unravel ravel undone splitting popping',
    text: 'Shorten your stitch to about 2 mm, and resew any seam that’s much narrower than ¼ in. Starch and gentle handling slow fraying. Pink or zigzag raw edges before prewashing, and stay-stitch around a finished top.',
  },
];
