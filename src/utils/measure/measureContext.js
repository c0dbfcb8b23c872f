import { DEFAULT_SETTINGS } from '../../constants/settings.js';
import { formatLength, formatPurchase, formatSize, formatYardage } from './format.js';
import { roundCutSize, roundFinishedSize } from './round.js';

/** Returns `settings` with defaults filled in, plus the format and rounding functions bound to its units. */
export function createMeasureContext(settings) {
  const resolved = Object.fromEntries(
    Object.entries(DEFAULT_SETTINGS).map(([name, defaultValue]) => [name, settings?.[name] ?? defaultValue]),
  );
  const { units, buyingUnits } = resolved;
  return {
    formatLength: inches => formatLength(inches, units),
    formatSize: (widthIn, lengthIn) => formatSize(widthIn, lengthIn, units),
    formatYardage: inches => formatYardage(inches, buyingUnits),
    formatPurchase: inches => formatPurchase(inches, buyingUnits),
    roundCutSize: inches => roundCutSize(inches, units),
    roundFinishedSize: inches => roundFinishedSize(inches, units),
    ...resolved,
  };
}
