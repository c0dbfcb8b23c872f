import { FAT_CUT_TYPES, MIN_REMNANT_LENGTH_IN } from '../../constants/fabrics.js';
import { isAtMost } from '../measure/index.js';

// A supply is fabric that can be cut: `{ cutType, widthIn, lengthsIn }`, with one free length for each copy.

/** Quilting cotton is sold up to this wide, selvages included. */
const MAX_BOLT_WIDTH_IN = 45;

/** A fat cut loses one selvage from its width, and a straightening cut from its length. */
const FAT_CUT_TRIM = { widthIn: 1, lengthIn: 0.5 };

/** The `{ widthIn, lengthIn }` that pieces can be cut from in one copy of a fabric or a purchase. */
export function getTrimmedSize({ cutType, widthIn, lengthIn }) {
  if (!FAT_CUT_TYPES.includes(cutType)) return { widthIn, lengthIn };
  return {
    widthIn: Math.max(0, widthIn - FAT_CUT_TRIM.widthIn),
    lengthIn: Math.max(0, lengthIn - FAT_CUT_TRIM.lengthIn),
  };
}

/** Applies getTrimmedSize to each copy. Reservations exclude the trim, so a shared copy loses it only once. */
export function trimSupply({ cutType, widthIn, lengthsIn }) {
  const sizes = lengthsIn.map(lengthIn => getTrimmedSize({ cutType, widthIn, lengthIn }));
  return { cutType, widthIn: sizes[0].widthIn, lengthsIn: sizes.map(size => size.lengthIn) };
}

/** Yardage entered at its bolt width, such as 44 in, counts only for the usable width that `need` or `settings` assume. */
export function getUsableWidthIn({ cutType, widthIn }, need, settings) {
  if (cutType !== 'yardage' || !isAtMost(widthIn, MAX_BOLT_WIDTH_IN)) return widthIn;
  const needWidthIn = need && isAtMost(need.fabricWidthIn, MAX_BOLT_WIDTH_IN) ? need.fabricWidthIn : 0;
  return Math.min(widthIn, Math.max(settings.usableWidthIn, needWidthIn));
}

/** The length left in each copy of `fabric` after `reservations`. A remnant too short to use is 0. */
export function getFreeLengths({ lengthIn, quantity }, reservations) {
  const freeLengthsIn = new Array(quantity).fill(lengthIn);
  for (const { lengthsIn } of reservations) {
    lengthsIn.slice(0, quantity).forEach((reservedIn, copyIndex) => {
      freeLengthsIn[copyIndex] -= reservedIn;
    });
  }
  return freeLengthsIn.map(freeIn =>
    freeIn === lengthIn || isAtMost(MIN_REMNANT_LENGTH_IN, freeIn) ? freeIn : 0,
  );
}

/** Maps each fabric id to the reservations on it, each `{ item, lengthsIn }`. */
export function groupReservationsByFabric(items) {
  const groups = new Map();
  for (const item of items) {
    for (const { fabricId, lengthsIn } of item.reservations) {
      groups.set(fabricId, [...(groups.get(fabricId) ?? []), { item, lengthsIn }]);
    }
  }
  return groups;
}

/** A mutable index of the reservations of `items`, less those on the fabrics in `excludedFabricIds`. */
export function createReservationIndex(items, excludedFabricIds) {
  let entries = [];

  function addReservations(item) {
    entries.push(...item.reservations.map(reservation => ({ ...reservation, itemId: item.id })));
  }

  function removeReservations(itemId) {
    entries = entries.filter(entry => entry.itemId !== itemId);
  }

  const listReservations = fabricId => entries.filter(entry => entry.fabricId === fabricId);

  items.forEach(addReservations);
  entries = entries.filter(entry => !excludedFabricIds.includes(entry.fabricId));
  return { listReservations, addReservations, removeReservations };
}

/** The part of `fabric` that `reservations` leave free for `need`. */
export function createFabricSupply(fabric, reservations, need, settings) {
  return {
    cutType: fabric.cutType,
    widthIn: getUsableWidthIn(fabric, need, settings),
    lengthsIn: getFreeLengths(fabric, reservations),
  };
}
