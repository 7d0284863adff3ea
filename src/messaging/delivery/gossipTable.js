import sortBy from 'lodash/sortBy';

import {MAX_ITEM_AGE_MS} from '../../protocol/statusItems';
import {SECOND_MS} from '../../timeUnits';

// An item that a phone has heard this often has probably reached all of its neighbors.
const MAX_COPY_COUNT = 3;
// Copies of one item differ by this much in time: ages are rounded, and frames wait in radios.
const TIME_TOLERANCE_MS = 20 * SECOND_MS;
const AGE_TOLERANCE_RATIO = 0.1;

/**
 * The newest item per member, for data that every phone passes on until it has heard it often
 * enough. Items enter and leave as {nodeId, ageMs, ...}, so no two clocks are compared.
 */
export const createGossipTable = ({getTime}) => {
  // {item, time, copyCount}
  const rowsByNodeId = new Map();

  const getAgeMs = nodeId => getTime() - (rowsByNodeId.get(nodeId)?.time ?? -Infinity);

  const setItem = (item, copyCount) =>
    rowsByNodeId.set(item.nodeId, {item, time: getTime() - item.ageMs, copyCount});

  /** Returns whether `item` is newer than the known one, which it then replaces. */
  const mergeItem = (item, {isFirstHand = false} = {}) => {
    const gainMs = getAgeMs(item.nodeId) - item.ageMs;
    if (gainMs > (isFirstHand ? 0 : TIME_TOLERANCE_MS)) {
      setItem(item, 1);
      return true;
    }
    if (-gainMs <= TIME_TOLERANCE_MS + AGE_TOLERANCE_RATIO * item.ageMs) {
      rowsByNodeId.get(item.nodeId).copyCount += 1;
    }
    return false;
  };

  /** Returns the items that are still to be passed on, or at least `minCount`; least heard first. */
  const listItems = ({maxAgeMs = MAX_ITEM_AGE_MS, minCount = 0} = {}) => {
    const now = getTime();
    const rows = [...rowsByNodeId.values()].filter(({time}) => now - time <= maxAgeMs);
    return sortBy(rows, ['copyCount', ({time}) => -time])
      .filter(({copyCount}, index) => copyCount < MAX_COPY_COUNT || index < minCount)
      .map(({item, time}) => ({...item, ageMs: now - time}));
  };

  const changeCopyCount = (nodeId, getCopyCount) => {
    const row = rowsByNodeId.get(nodeId);
    if (row) {
      row.copyCount = getCopyCount(row.copyCount);
    }
  };

  return {
    getAgeMs,
    mergeItem,
    listItems,
    /** Replaces the known item with one that this phone has first-hand. */
    addItem: item => setItem(item, 0),
    /** Adds a stored item, which is not passed on again. A negative age means that the clock was set back. */
    restoreItem: item => item.ageMs >= 0 && setItem(item, MAX_COPY_COUNT),
    repeatItem: nodeId => changeCopyCount(nodeId, () => 0),
    recordSent: items =>
      items.forEach(({nodeId}) => changeCopyCount(nodeId, count => count + MAX_COPY_COUNT)),
  };
};
