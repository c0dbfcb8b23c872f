import { BLOCKS } from '../../constants/blocks.js';
import { formatCount } from '../measure/index.js';
import { isOnPoint } from './quiltSize.js';

/** Such as "Nine Patch and Snowball". */
export function getDesignTitle({ blockKey, alternateKey }) {
  return [blockKey, alternateKey]
    .filter(Boolean)
    .map(key => BLOCKS[key].name)
    .join(' and ');
}

/** Such as "12 in blocks, 4 × 4 on point, with sashing and 2 borders". */
export function describeLayout(design, measure) {
  const { blockIn, across, down, sashingIn, borderWidthsIn } = design;
  const additions = [
    sashingIn > 0 && 'sashing',
    borderWidthsIn.length > 0 && formatCount(borderWidthsIn.length, 'border'),
  ].filter(Boolean);
  return [
    `${measure.formatLength(blockIn)} blocks`,
    `${across} × ${down}${isOnPoint(design) ? ' on point' : ''}`,
    additions.length > 0 && `with ${additions.join(' and ')}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** What Perle says about the `pairs` of listBlendingPairs. */
export function describeBlending(pairs) {
  const [firstPair, ...otherPairs] = pairs.map(([first, second]) => `${first.name} and ${second.name}`);
  return [
    `${firstPair} touch, and they blend.`,
    otherPairs.length > 0 && `So do ${otherPairs.join('; ')}.`,
    'Swap one for something lighter or darker if you want that seam to show.',
  ]
    .filter(Boolean)
    .join(' ');
}
