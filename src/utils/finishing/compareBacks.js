import { BUYING_UNIT, INCHES_PER_UNIT } from '../../constants/units.js';
import { roundCents } from '../fields/money.js';
import { createMeasureContext } from '../measure/index.js';
import { getPurchaseLength, listBackingLayouts } from './backing/options.js';
import { PRICE_FIELD_NAMES } from './fields.js';
import { getBackingSettings } from './finishPlan.js';

/** A price keeps the unit that it was typed in, so that a change of settings cannot alter its meaning. */
export function getPriceUnits(inputs, settings) {
  const hasPrice = Object.values(PRICE_FIELD_NAMES).some(name => inputs[name] !== null);
  return hasPrice ? inputs.priceUnits : settings.buyingUnits;
}

/**
 * Every back that works, from either fabric, as `{ layout, purchaseIn, costCents, isCheapest }`.
 * `costCents` is null without a price. No back is the cheapest until costs differ.
 */
export function compareBacks(inputs, settings) {
  const measure = createMeasureContext(getBackingSettings(inputs, settings));
  const priceUnitIn = INCHES_PER_UNIT[BUYING_UNIT[inputs.priceUnits]];
  const options = Object.entries(PRICE_FIELD_NAMES).flatMap(([type, priceName]) =>
    listBackingLayouts(inputs, type, measure).layouts.map(layout => {
      const purchaseIn = getPurchaseLength(layout, measure);
      const costCents =
        inputs[priceName] === null ? null : roundCents((purchaseIn / priceUnitIn) * inputs[priceName]);
      return { layout, purchaseIn, costCents };
    }),
  );
  const costs = options.map(option => option.costCents);
  const lowestCents = costs.includes(null) || new Set(costs).size === 1 ? undefined : Math.min(...costs);
  return options.map(option => ({ ...option, isCheapest: option.costCents === lowestCents }));
}
