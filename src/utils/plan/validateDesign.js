import { validateCutRequest } from '../cutting/validateCutRequest.js';
import { getFabricKey } from './planFabrics.js';
import { createQuiltGrid } from './quiltGrid.js';
import { validateTopSize } from './quiltSize.js';
import { getTopPieces } from './topPieces.js';

function validateCutting(design, measure) {
  const choices = Object.values(design.fabrics).flat();
  for (const [key, pieces] of Object.entries(getTopPieces(design, createQuiltGrid(design), measure))) {
    const error = validateCutRequest({ pieces, usableWidthIn: measure.usableWidthIn });
    if (error) return `${choices.find(choice => getFabricKey(choice) === key).name}: ${error}`;
  }
  return null;
}

/** Returns a message for the user when the design is too large or cannot be cut, or null. */
export function validateDesign(design, measure) {
  return validateTopSize(design, measure) ?? validateCutting(design, measure);
}
