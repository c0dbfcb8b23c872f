/** Converts `{ value: label }` or `{ value: { label } }` to the options of a choice field. */
export function createOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, entry]) => ({ value, label: entry.label ?? entry }));
}
