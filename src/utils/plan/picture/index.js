// This folder imports the image codecs: reach it only through `await import()`.
export { loadPrints } from './prints.js';
export { renderQuiltImage } from './quiltImage.js';
export { createQuiltPicture, findBlockAt } from './quiltPicture.js';
export { createPaints } from './textures.js';
export { getTileUri } from './tileImages.js';
