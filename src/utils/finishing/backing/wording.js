import { formatCount } from '../../measure/index.js';

export const getSeamDirection = ({ isTurned }) => (isTurned ? 'horizontal' : 'vertical');

/** The short name of `layout` in a list of options. */
export function getLayoutTitle(layout) {
  const { method, isTurned, seamLines } = layout;
  if (method === 'tight') return 'Tight fit';
  if (method === 'split') return 'Split last length';
  if (method === 'diagonal') return 'Diagonal seam';
  if (seamLines.length === 0) return isTurned ? 'One piece, turned' : 'One piece, upright';
  return `${isTurned ? 'Horizontal' : 'Vertical'} ${seamLines.length === 1 ? 'seam' : 'seams'}`;
}

/** The panels and seams of `layout`, such as "2 panels, horizontal seam". */
export function describeLayout(layout) {
  const { method, isTurned, lengths, seamLines } = layout;
  if (method === 'diagonal') return '2 triangles, diagonal seam';
  if (method === 'split')
    return `${formatCount(lengths.length - 1, `${getSeamDirection(layout)} panel`)} and a joined strip`;
  if (seamLines.length === 0) return isTurned ? '1 panel, turned, no seam' : '1 panel, no seam';
  return `${lengths.length} panels, ${getSeamDirection(layout)} ${seamLines.length === 1 ? 'seam' : 'seams'}`;
}

/** The overhang that a tight fit leaves, such as "3½ in at each side". */
export function describeTightOverhang({ spanOverhangIn, isTurned }, measure) {
  return `${measure.formatLength(spanOverhangIn)} ${isTurned ? 'at the top and bottom' : 'at each side'}`;
}

export function describeOverhang(layout, measure) {
  const overhang = measure.formatLength(layout.overhangIn);
  return layout.method === 'tight'
    ? `${overhang}, but only ${describeTightOverhang(layout, measure)}`
    : `${overhang} on every side`;
}
