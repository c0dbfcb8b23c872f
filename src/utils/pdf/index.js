// pdf-lib and fontkit are large: reach this module only through `await import()`.
export {
  createBox,
  createChecklistItem,
  createDrawing,
  createHeading,
  createRow,
  createStack,
  createStep,
  createStitchLine,
} from './blocks.js';
export { createDiagramBlock } from './diagramBlock.js';
export { renderPdf } from './renderPdf.js';
export { createText, TEXT_STYLES } from './textBlock.js';
