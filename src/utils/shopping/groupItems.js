import { sortAscending } from '../storage/sortRecords.js';
import { isItemCleared, listUnclearedPurchases } from './clearItems.js';

const GROUP_TITLES = { to_buy: 'To buy', covered: 'Covered by your stash', bought: 'Bought' };

/** An item that outgrew its purchases has two rows: itself, and a bought copy with its uncleared purchases. */
function listRows(item) {
  if (isItemCleared(item)) return [];
  const purchases = listUnclearedPurchases(item);
  const boughtRow = { ...item, status: 'bought', purchases };
  if (item.status === 'bought') return [purchases.length === item.purchases.length ? item : boughtRow];
  return purchases.length > 0 ? [item, boughtRow] : [item];
}

/** The non-empty groups of the list, each `{ status, title, items }`, with the oldest item first. */
export function groupItems(items) {
  const entries = items.map(item => ({ item, id: item.id, key: item.createdAt + item.description }));
  const rows = sortAscending(entries, 'key').flatMap(entry => listRows(entry.item));
  return Object.entries(GROUP_TITLES)
    .map(([status, title]) => ({ status, title, items: rows.filter(row => row.status === status) }))
    .filter(group => group.items.length > 0);
}
