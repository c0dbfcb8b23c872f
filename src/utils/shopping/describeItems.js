import { COLOR_FAMILIES, CUT_TYPES, FABRIC_VALUE_LABELS, FAT_CUT_TYPES } from '../../constants/fabrics.js';
import { INCHES_PER_YARD } from '../../constants/units.js';
import { formatCount, isAtMost, sumValues } from '../measure/index.js';
import { formatCutCount, isPrecut } from '../stash/fabricAmount.js';
import { sortAscending } from '../storage/sortRecords.js';
import { isBatting } from './demand.js';
import { planPurchase } from './planPurchase.js';

const GROUP_TITLES = { to_buy: 'To buy', covered: 'Covered by your stash', bought: 'Bought' };

/** What a bought item's purchases were, or else what there is to buy. */
const listShownPurchases = (item, settings) =>
  item.status === 'bought' && item.purchases.length > 0 ? item.purchases : [planPurchase(item, settings)];

/** The amount to ask for in a shop: "2⅝ yd", "3 fat quarters" or the name of a batting pack. */
export function formatItemAmount(item, measure) {
  const formatAmount = ({ cutType, pack, lengthIn, quantity }) =>
    isPrecut(cutType) ? formatCutCount(quantity, cutType) : (pack ?? measure.formatYardage(lengthIn));
  return listShownPurchases(item, measure).map(formatAmount).join(' + ');
}

/** What else matters at the counter: an unusual width, the yardage of fat cuts, the color and the designer line. */
export function listItemDetails(item, measure) {
  const { need, colorFamily, value, designerLine } = item;
  const hasSpecialWidth =
    need && !need.pack && (isBatting(item) || !isAtMost(need.fabricWidthIn, measure.usableWidthIn));
  const [{ cutType, quantity }, ...otherPurchases] = listShownPurchases(item, measure);
  const hasYardEquivalent =
    FAT_CUT_TYPES.includes(cutType) && otherPurchases.length === 0 && measure.buyingUnits === 'imperial';
  return [
    hasSpecialWidth && `${measure.formatLength(need.fabricWidthIn)} wide`,
    hasYardEquivalent && measure.formatYardage(quantity * CUT_TYPES[cutType].yardsEach * INCHES_PER_YARD),
    COLOR_FAMILIES[colorFamily]?.label,
    FABRIC_VALUE_LABELS[value],
    designerLine,
  ].filter(Boolean);
}

/** The totals of `items`, such as ["5⅛ yd", "2 fat quarters", "1 batting"]. Each item is rounded before it is added. */
export function listTotals(items, measure) {
  const fabricItems = items.filter(item => !isBatting(item));
  const purchases = fabricItems.flatMap(item => listShownPurchases(item, measure));
  const sumPurchases = (cutType, property) =>
    sumValues(purchases.filter(purchase => purchase.cutType === cutType).map(purchase => purchase[property]));
  const lengthIn = sumPurchases('yardage', 'lengthIn');
  const precutTotals = Object.keys(CUT_TYPES)
    .filter(isPrecut)
    .map(cutType => {
      const count = sumPurchases(cutType, 'quantity');
      return count > 0 && formatCutCount(count, cutType);
    });
  const battingCount = items.length - fabricItems.length;
  return [
    lengthIn > 0 && measure.formatYardage(lengthIn),
    ...precutTotals,
    battingCount > 0 && formatCount(battingCount, 'batting'),
  ].filter(Boolean);
}

/** The non-empty groups of the list, each `{ status, title, items }`, with the oldest item first. */
export function groupItems(items) {
  const entries = items.map(item => ({ item, id: item.id, key: item.createdAt + item.description }));
  const sortedItems = sortAscending(entries, 'key').map(entry => entry.item);
  return Object.entries(GROUP_TITLES)
    .map(([status, title]) => ({ status, title, items: sortedItems.filter(item => item.status === status) }))
    .filter(group => group.items.length > 0);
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
