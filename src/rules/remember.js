/** Memoizes a function of one key, keeping the `limit` most recently used results. */
export function remember(compute, limit = Infinity) {
  const results = new Map();
  return (key) => {
    const result = results.has(key) ? results.get(key) : compute(key);
    results.delete(key);
    results.set(key, result);
    if (results.size > limit) results.delete(results.keys().next().value);
    return result;
  };
}
