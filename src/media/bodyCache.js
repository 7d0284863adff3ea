/**
 * Caches the promise of `decodeBody(body)` by the content of `body`, so that concurrent callers
 * share one run. Beyond `maxEntryCount`, the least recently used entry is evicted.
 */
export const createBodyCache = (maxEntryCount, decodeBody) => {
  // A Map iterates in insertion order, and every use reinserts its key.
  const promises = new Map();

  const getResult = body => {
    const key = body.join();
    const promise = promises.get(key) ?? decodeBody(body);
    promises.delete(key);
    promises.set(key, promise);
    if (promises.size > maxEntryCount) {
      const [oldestKey] = promises.keys();
      promises.delete(oldestKey);
    }
    return promise;
  };

  return {getResult, clearResults: () => promises.clear()};
};
