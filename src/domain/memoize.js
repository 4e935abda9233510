/** Caches `compute` per argument object. Records and collections are immutable, so this is safe. */
export function memoizeByIdentity(compute) {
  const results = new WeakMap();
  return (argument) => {
    if (!results.has(argument)) results.set(argument, compute(argument));
    return results.get(argument);
  };
}
