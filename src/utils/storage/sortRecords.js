function compareValues(a, b) {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

export function sortAscending(records, property) {
  return [...records].sort((a, b) => compareValues(a[property], b[property]) || compareValues(a.id, b.id));
}

export function sortDescending(records, property) {
  return sortAscending(records, property).reverse();
}
