import { validateCutRequest } from '../cutting/validateCutRequest.js';
import { listCutRequests } from './cutRequests.js';
import { getFabricKey } from './planFabrics.js';
import { validateTopSize } from './quiltSize.js';

function validateCutting(design, measure) {
  const choices = Object.values(design.fabrics).flat();
  for (const request of listCutRequests(design, measure)) {
    const error = validateCutRequest(request);
    if (error) return `${choices.find(choice => getFabricKey(choice) === request.fabricKey).name}: ${error}`;
  }
  return null;
}

/** Returns a message for the user when the design is too large or cannot be cut, or null. */
export function validateDesign(design, measure) {
  return validateTopSize(design, measure) ?? validateCutting(design, measure);
}
