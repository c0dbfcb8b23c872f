import { formatItemAmount, listTotals } from '../shopping/describeItems.js';
import { formatReservedAmount } from '../stash/fabricAmount.js';
import { joinPhrases } from '../text/joinPhrases.js';
import { formatTopSize } from './quiltSize.js';

export const AMOUNT_LABELS = { need: 'Need', inStash: 'From stash', toBuy: 'To buy' };

/** The amounts of a supply's `item`, by key of AMOUNT_LABELS. An amount of nothing is null. */
export function describeAmounts(records, item, measure) {
  const reservedAmounts = item.reservations.map(reservation =>
    formatReservedAmount(records.getRecord('fabrics', reservation.fabricId), [reservation], measure),
  );
  const usedAmounts = item.uses.length > 0 ? [item.isUsed ? 'Used' : 'Some used'] : [];
  const metAmount = item.status === 'bought' ? 'Bought' : null;
  return {
    need: item.need.pack ?? measure.formatPurchase(item.need.lengthIn),
    inStash: [...usedAmounts, ...reservedAmounts].join(' + ') || null,
    toBuy: item.status === 'to_buy' ? formatItemAmount(item, measure) : metAmount,
  };
}

/** The `{ headline, detail }` of what is left to buy. */
export function summarizeSupplies(supplies, design, measure) {
  const openItems = supplies.map(supply => supply.item).filter(item => item.status === 'to_buy');
  const [firstTotal, ...otherTotals] = listTotals(openItems, measure);
  const quilt = `your ${formatTopSize(design, measure)} quilt`;
  if (!firstTotal) return { headline: 'Nothing to buy', detail: `You have everything for ${quilt}` };
  return {
    headline: `Buy ${firstTotal}`,
    detail: otherTotals.length > 0 ? `plus ${joinPhrases(otherTotals)}, for ${quilt}` : `for ${quilt}`,
  };
}

export function describeBuyingRules({ usableWidthIn, squaringAllowanceIn, formatLength }) {
  return `Yardage assumes ${formatLength(usableWidthIn)} of usable width. Each length to buy includes ${formatLength(squaringAllowanceIn)} for squaring up.`;
}
