import { isAtMost } from '../measure/index.js';
import { allocateSupply } from './allocateSupply.js';
import { createFabricSupply, trimSupply } from './supply.js';

/** The total length that `reservations` take from each copy, up to the last copy that they cut into. */
function sumReservedLengths(reservations) {
  const totalsIn = [];
  for (const { lengthsIn } of reservations) {
    lengthsIn.forEach((lengthIn, copyIndex) => {
      totalsIn[copyIndex] = (totalsIn[copyIndex] ?? 0) + lengthIn;
    });
  }
  return totalsIn;
}

const areAllAtMost = (lengthsIn, limitsIn) =>
  lengthsIn.every((lengthIn, copyIndex) => isAtMost(lengthIn, limitsIn[copyIndex] ?? 0));

function trimTrailingZeros(values) {
  let length = values.length;
  while (values[length - 1] === 0) length -= 1;
  return values.slice(0, length);
}

/**
 * allocateSupply for `demand` of `item` on what `otherReservations` leave of `fabric`. The result also has the `supply`
 * and the item's new `reservation`. The layout ignores reservations made after the item's own while it still fits
 * beside them, so that its cutting steps do not change when another item takes its leftovers.
 */
export function allocateFabric({ item, demand, fabric, otherReservations, settings }) {
  const createSupply = reservedLengthsIn => ({
    ...createFabricSupply(fabric, [{ lengthsIn: reservedLengthsIn }], item.need, settings),
    lengthIn: fabric.lengthIn,
  });

  function allocateAfter(priorLengthsIn) {
    const supply = createSupply(priorLengthsIn);
    const allocation = allocateSupply({ demand, cutType: item.cutType, supply, settings });
    if (!allocation) return null;
    const lengthsIn = trimTrailingZeros(allocation.lengthsIn);
    return { ...allocation, supply, reservation: { fabricId: fabric.id, lengthsIn, priorLengthsIn } };
  }

  const reservedLengthsIn = sumReservedLengths(otherReservations);
  const priorLengthsIn =
    item.reservations.find(({ fabricId }) => fabricId === fabric.id)?.priorLengthsIn ?? reservedLengthsIn;
  const hasOnlyLaterReservations =
    areAllAtMost(priorLengthsIn, reservedLengthsIn) && !areAllAtMost(reservedLengthsIn, priorLengthsIn);
  if (hasOnlyLaterReservations) {
    const allocation = allocateAfter(priorLengthsIn);
    const freeLengthsIn = trimSupply(createSupply(reservedLengthsIn)).lengthsIn;
    if (allocation && areAllAtMost(allocation.lengthsIn, freeLengthsIn)) return allocation;
  }
  return allocateAfter(reservedLengthsIn);
}
