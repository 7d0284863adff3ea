/** Sums airtime over the last `bucketCount` buckets of `bucketMs`, the current one included. */
export const createAirtimeWindow = ({clock, bucketMs, bucketCount}) => {
  const startTime = clock.getTime();
  const buckets = [];
  let totalMs = 0;

  const getBucketIndex = () => Math.floor((clock.getTime() - startTime) / bucketMs);

  const removeExpiredBuckets = currentIndex => {
    while (buckets.length > 0 && buckets[0].index <= currentIndex - bucketCount) {
      totalMs -= buckets.shift().airtimeMs;
    }
  };

  const addAirtime = airtimeMs => {
    const index = getBucketIndex();
    if (buckets.at(-1)?.index !== index) {
      removeExpiredBuckets(index);
      buckets.push({index, airtimeMs: 0});
    }
    // The firmware counts whole milliseconds.
    const wholeMs = Math.floor(airtimeMs);
    buckets.at(-1).airtimeMs += wholeMs;
    totalMs += wholeMs;
  };

  /** Returns the used fraction of the window, from 0 to 1. */
  const getUtilization = () => {
    removeExpiredBuckets(getBucketIndex());
    return totalMs / (bucketMs * bucketCount);
  };

  return {addAirtime, getUtilization};
};
