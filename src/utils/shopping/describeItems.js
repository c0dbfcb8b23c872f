import { COLOR_FAMILIES, CUT_TYPES, FABRIC_VALUE_LABELS, FAT_CUT_TYPES } from '../../constants/fabrics.js';
import { INCHES_PER_YARD } from '../../constants/units.js';
import { formatCount, isAtMost, sumValues } from '../measure/index.js';
import { formatCutCount, formatOwnedLength, isPrecut } from '../stash/fabricAmount.js';
import { isBatting, isFabricItem, isNotion } from './demand.js';
import { groupItems } from './groupItems.js';
import { planPurchase } from './planPurchase.js';

/** A bought item's purchases, a covered item's need without the squaring allowance, or else what there is to buy. */
function listShownPurchases(item, settings) {
  const { status, need, purchases } = item;
  if (status === 'bought' && purchases.length > 0) return purchases;
  if (status === 'covered' && need)
    return [
      planPurchase({ ...item, cutType: 'yardage', amountYards: need.lengthIn / INCHES_PER_YARD }, settings),
    ];
  return [planPurchase(item, settings)];
}

/** The amount to ask for in a shop: "2⅝ yd", "3 fat quarters", "2 ×" or the name of a batting pack. */
export function formatItemAmount(item, measure) {
  if (isNotion(item)) return `${item.notionCount} ×`;
  const formatAmount = ({ cutType, pack, lengthIn, quantity }) =>
    isPrecut(cutType) ? formatCutCount(quantity, cutType) : (pack ?? formatOwnedLength(lengthIn, measure));
  return listShownPurchases(item, measure).map(formatAmount).join(' + ');
}

/** Says why an item that has purchases is still to buy. */
export function describeEarlierPurchases(item, measure) {
  const amount = formatItemAmount({ ...item, status: 'bought' }, measure);
  if (item.shortfall) return `On top of the ${amount} you bought`;
  return `The ${isBatting(item) ? `batting you bought (${amount})` : `${amount} you bought`} won’t fit now`;
}

/** What else matters at the counter: a pack size or unusual width, the yardage of fat cuts, the color and the designer line. */
export function listItemDetails(item, measure) {
  if (isNotion(item)) return [];
  const { need, colorFamily, value, designerLine } = item;
  const [{ cutType, quantity, pack, widthIn, lengthIn }, ...otherPurchases] = listShownPurchases(
    item,
    measure,
  );
  const hasSpecialWidth = need && !pack && (isBatting(item) || !isAtMost(widthIn, measure.usableWidthIn));
  const hasYardEquivalent =
    FAT_CUT_TYPES.includes(cutType) && otherPurchases.length === 0 && measure.buyingUnits === 'imperial';
  return [
    pack && otherPurchases.length === 0 && `${measure.formatSize(widthIn, lengthIn)} pack`,
    hasSpecialWidth && `${measure.formatLength(widthIn)} wide`,
    hasYardEquivalent && measure.formatYardage(quantity * CUT_TYPES[cutType].yardsEach * INCHES_PER_YARD),
    COLOR_FAMILIES[colorFamily]?.label,
    FABRIC_VALUE_LABELS[value],
    designerLine,
  ].filter(Boolean);
}

/** The totals of `items`, such as ["5⅛ yd", "2 fat quarters", "1 batting"]. Each item is rounded before it is added. */
export function listTotals(items, measure) {
  const purchases = items.filter(isFabricItem).flatMap(item => listShownPurchases(item, measure));
  const sumPurchases = (cutType, property) =>
    sumValues(purchases.filter(purchase => purchase.cutType === cutType).map(purchase => purchase[property]));
  const lengthIn = sumPurchases('yardage', 'lengthIn');
  const precutTotals = Object.keys(CUT_TYPES)
    .filter(isPrecut)
    .map(cutType => {
      const count = sumPurchases(cutType, 'quantity');
      return count > 0 && formatCutCount(count, cutType);
    });
  const battingCount = items.filter(isBatting).length;
  const notionCount = items.filter(isNotion).length;
  return [
    lengthIn > 0 && formatOwnedLength(lengthIn, measure),
    ...precutTotals,
    battingCount > 0 && formatCount(battingCount, 'batting'),
    notionCount > 0 && formatCount(notionCount, 'notion'),
  ].filter(Boolean);
}

/** The list as plain text. `records` supplies the names of projects. */
export function formatListText(records, items, measure) {
  function formatItem(item) {
    const project = records.getRecord('projects', item.projectId);
    const details = [...listItemDetails(item, measure), project && `for ${project.name}`].filter(Boolean);
    return `• ${formatItemAmount(item, measure)}: ${item.description}${details.length > 0 ? ` (${details.join(', ')})` : ''}`;
  }
  return groupItems(items)
    .map(group =>
      [
        group.title,
        ...group.items.map(formatItem),
        `Total: ${listTotals(group.items, measure).join(', ')}`,
      ].join('\n'),
    )
    .join('\n\n');
}
