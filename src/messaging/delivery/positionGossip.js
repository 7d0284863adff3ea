import clamp from 'lodash/clamp';

import {findPack} from '../../database/packs';
import {MAX_ITEM_AGE_MS} from '../../protocol/statusItems';
import {SECOND_MS} from '../../timeUnits';
import {savePositionIfNewer} from '../content/positions';
import {getLiveSharingIntervalMs, isSharingLive} from '../positions/liveSharing';
import {TrafficClass} from '../transmission/trafficClasses';
import {createGossipTable} from './gossipTable';
import {drawJitterFactor} from './timing';

// Above this airtime in the hour, the interval grows by itself for each further BUDGET_STEP_MS.
const FREE_BUDGET_MS = 14 * SECOND_MS;
const BUDGET_STEP_MS = 5 * SECOND_MS;
const BRIDGED_FLOOD_INTERVAL_COUNT = 0.75;
const FLOOD_INTERVAL_COUNT = 2;
const MAX_FORWARDED_AGE_INTERVAL_COUNT = 4;

/** The StatusReason of live sharing. A phone sends its own position, and those that it has rarely heard. */
export const createPositionGossip = (context, {neighbors, recentMessages}) => {
  const {packId, ownNodeId, budget, getTime, getLatestFix} = context;
  const positions = createGossipTable(context);
  let isSharing = false;
  let sentFixedAt = null;
  // The start of the interval, or null if there is no position to pass on.
  let forwardingSince = null;
  let sentAt = -Infinity;
  let floodedAt = -Infinity;
  let intervalFactor = 1;

  const getIntervalMs = () =>
    getLiveSharingIntervalMs(context.ranking.nodeIds.length) *
    intervalFactor *
    context.getSlowdownFactor();

  const findUnsentFix = () => {
    const fix = isSharing ? getLatestFix() : null;
    return fix && fix.fixedAt !== sentFixedAt ? fix : null;
  };

  const loadSharing = transaction => {
    const wasSharing = isSharing;
    isSharing = isSharingLive(findPack(transaction, packId), transaction.now);
    sentAt = isSharing && !wasSharing ? -Infinity : sentAt;
  };

  const receiveStatus = (transaction, status, frame) => {
    for (const position of status.positions.filter(({nodeId}) => nodeId !== ownNodeId)) {
      if (positions.mergeItem(position)) {
        const fix = {...position, fixedAt: transaction.now - position.ageMs};
        savePositionIfNewer(transaction, {packId, nodeId: position.nodeId}, fix);
        forwardingSince ??= getTime() - getIntervalMs() * context.random.getFloat();
      }
    }
    if (frame.isFlooded && frame.hopCount === 0 && status.positions.length > 0) {
      floodedAt = getTime();
    }
  };

  const listOwnPositions = ({now}) => {
    const fix = findUnsentFix();
    return fix
      ? [{...fix, nodeId: ownNodeId, ageMs: clamp(now - fix.fixedAt, 0, MAX_ITEM_AGE_MS)}]
      : [];
  };

  const listForwardedPositions = ({isFlooded}) =>
    positions.listItems({
      maxAgeMs: MAX_FORWARDED_AGE_INTERVAL_COUNT * getIntervalMs(),
      minCount: isFlooded ? Infinity : 0,
    });

  /** A status for another reason takes the positions along once half of the interval has passed. */
  const listDuePositions = transaction =>
    findUnsentFix() && getTime() - sentAt > getIntervalMs() / 2
      ? [...listOwnPositions(transaction), ...listForwardedPositions({isFlooded: false})]
      : [];

  const listPlans = () => {
    const startAt = findUnsentFix() ? sentAt : Math.max(sentAt, forwardingSince ?? Infinity);
    return [{dueAt: startAt + getIntervalMs(), trafficClass: TrafficClass.LIVE_POSITION}];
  };

  /** Only a flood crosses a bridge, so one phone of each neighborhood floods for all. */
  const isFloodDue = () => {
    const isBridged = recentMessages.isPackBridged();
    const intervalCount = isBridged ? BRIDGED_FLOOD_INTERVAL_COUNT : FLOOD_INTERVAL_COUNT;
    return neighbors.needsRelays() && getTime() - floodedAt >= intervalCount * getIntervalMs();
  };

  const prepareStatus = transaction => {
    const ownPositions = listOwnPositions(transaction);
    if (ownPositions.length === 0 && listForwardedPositions({isFlooded: false}).length === 0) {
      forwardingSince = null;
      return null;
    }
    const isFlooded = ownPositions.length > 0 && isFloodDue();
    return {positions: [...ownPositions, ...listForwardedPositions({isFlooded})], isFlooded};
  };

  const recordSent = status => {
    if (status.positions.length === 0) {
      return;
    }
    const [firstPosition] = status.positions;
    positions.recordSent(status.positions);
    sentFixedAt = firstPosition.nodeId === ownNodeId ? firstPosition.fixedAt : sentFixedAt;
    sentAt = getTime();
    floodedAt = status.isFlooded ? sentAt : floodedAt;
    const budgetFactor = 1 + Math.max(0, budget.getUsedMs() - FREE_BUDGET_MS) / BUDGET_STEP_MS;
    intervalFactor = budgetFactor * drawJitterFactor(context);
  };

  return {loadSharing, receiveStatus, listDuePositions, listPlans, prepareStatus, recordSent};
};
