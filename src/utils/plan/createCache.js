/** Returns `getCached(key, createValue)`, which keeps the `maxSize` most recently used values. */
export function createCache(maxSize = Infinity) {
  const values = new Map();
  return function getCached(key, createValue) {
    const value = values.has(key) ? values.get(key) : createValue();
    values.delete(key);
    values.set(key, value);
    if (values.size > maxSize) values.delete(values.keys().next().value);
    return value;
  };
}
