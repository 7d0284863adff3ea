/**
 * Estimates how many packets in the radio's transmit queue are this phone's frames. The radio
 * reports only a total that includes its relays, which can wait for a minute. Own frames leave the
 * queue first, so each decrease of the total is attributed to them.
 */
export const createOwnFrameCounter = () => {
  let ownCount = 0;
  let totalCount = 0;

  /** `addedCount` own frames were written since the last total. Returns the new estimate. */
  const recordTotal = (newTotalCount, addedCount) => {
    const departedCount = Math.max(0, totalCount + addedCount - newTotalCount);
    totalCount = newTotalCount;
    ownCount = Math.min(totalCount, Math.max(0, ownCount - departedCount) + addedCount);
    return ownCount;
  };

  return {recordTotal};
};
