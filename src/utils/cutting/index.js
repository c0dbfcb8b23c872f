export { describeCutPlan } from './describeCutPlan.js';
export { fitPieces } from './fitPieces.js';
export { countJoinedStrips } from './joinedStrips.js';
export { layOutOneSize } from './layOutOneSize.js';
export { formatLetter } from './pieceLetters.js';
export { measureCutPlan, planCuts, searchCutPlan, searchStripLayout } from './planCuts.js';
