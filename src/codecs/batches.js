/**
 * Returns `[getItem(0), ..., getItem(count - 1)]`, and awaits `yieldToEventLoop` after every
 * `batchSize` items. Callers choose a `batchSize` that takes a few milliseconds on Hermes.
 */
export const computeInBatches = async ({count, batchSize, yieldToEventLoop}, getItem) => {
  const items = [];
  for (let index = 0; index < count; index++) {
    items.push(getItem(index));
    if (items.length % batchSize === 0 || items.length === count) {
      await yieldToEventLoop();
    }
  }
  return items;
};
