export { describeCutPlan, formatPieceCount } from './describeCutPlan.js';
export { fitPieces } from './fitPieces.js';
export { countJoinedStrips, getJoinedLengthIn } from './joinedStrips.js';
export { layOutOneSize } from './layOutOneSize.js';
export { formatLetter } from './pieceLetters.js';
export { measureCutPlan, planCuts, searchStripLayout } from './planCuts.js';
