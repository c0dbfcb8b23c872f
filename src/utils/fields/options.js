/** Converts `{ value: label }` or `{ value: { label, keywords? } }` to the options of a choice field. */
export function createOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, entry]) => ({
    value,
    label: entry.label ?? entry,
    ...(entry.keywords && { keywords: entry.keywords }),
  }));
}
