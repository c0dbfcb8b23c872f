import { MAX_FABRIC_QUANTITY, MAX_NOTES_LENGTH } from '../../constants/fabrics.js';
import { isSameLength } from '../measure/index.js';

const mergeNotes = (fabric, added) => [...new Set([fabric.notes, added.notes])].filter(Boolean).join('\n');

/** Whether `candidate` is more copies of the same cut as `fabric`. Lengths that differ cannot be added up. */
export function canMergeFabrics(fabric, candidate) {
  return (
    fabric.cutType === candidate.cutType &&
    isSameLength(fabric.widthIn, candidate.widthIn) &&
    isSameLength(fabric.lengthIn, candidate.lengthIn) &&
    fabric.quantity + candidate.quantity <= MAX_FABRIC_QUANTITY &&
    mergeNotes(fabric, candidate).length <= MAX_NOTES_LENGTH
  );
}

/** Returns `fabric` with the copies and projects of `added`, whose details fill in those that `fabric` lacks. */
export function mergeFabric(fabric, added) {
  const { photoPath, thumbnailPath, averageColor } = fabric.photoPath || !added.photoPath ? fabric : added;
  return {
    ...fabric,
    photoPath,
    thumbnailPath,
    averageColor,
    quantity: fabric.quantity + added.quantity,
    designerLine: fabric.designerLine ?? added.designerLine,
    notes: mergeNotes(fabric, added) || null,
    projectIds: [...new Set([...fabric.projectIds, ...added.projectIds])],
  };
}
