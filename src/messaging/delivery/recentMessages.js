import {MINUTE_MS, SECOND_MS} from '../../timeUnits';

const RECORD_COUNT = 4;
// From this size of pack, the receipts of a message that follows another within QUICK_REPLY_MS wait
// up to DEFERRAL_MS for a third, so that one status covers two messages.
const MIN_DEFERRING_MEMBER_COUNT = 8;
const QUICK_REPLY_MS = 24 * SECOND_MS;
const DEFERRAL_MS = 30 * SECOND_MS;
const CONVERSATION_MS = MINUTE_MS;

/** Draws conclusions about the pack from the ReceiptRecords of its newest messages. */
export const createRecentMessages = (context, {neighbors}) => {
  const {getTime} = context;
  // {record, addedAt, isDeferred}, oldest first.
  let items = [];

  const getDeferralMs = () =>
    context.ranking.nodeIds.length >= MIN_DEFERRING_MEMBER_COUNT ? DEFERRAL_MS : 0;

  const listRecords = () => items.map(({record}) => record);

  const countBridgedRecords = () => listRecords().filter(record => record.isBridged).length;

  /** Adds a message at its first transmission, and returns the deferral of its receipts. */
  const addRecord = record => {
    if (record.recipientNodeId !== null) {
      return 0;
    }
    const previous = items.at(-1);
    const isDeferred =
      previous !== undefined &&
      !previous.isDeferred &&
      !record.isUrgent &&
      getTime() - previous.addedAt < QUICK_REPLY_MS;
    items = [...items, {record, addedAt: getTime(), isDeferred}].slice(-RECORD_COUNT);
    return isDeferred ? getDeferralMs() : 0;
  };

  return {
    addRecord,
    listRecords,
    /** Returns how long receipts may be waiting for the next message: 0 outside a conversation. */
    getConversationDelayMs: () =>
      getTime() - (items.at(-2)?.addedAt ?? -Infinity) < CONVERSATION_MS ? getDeferralMs() : 0,
    /** Returns whether `nodeId` has missed all of them. */
    isAbsent: nodeId =>
      items.length === RECORD_COUNT && !listRecords().some(record => record.receipts.has(nodeId)),
    hasBridgedRecord: () => countBridgedRecords() > 0,
    /** Returns whether a radio without a phone seems to be the only link between two groups. */
    isPackBridged: () =>
      neighbors.isBehindRelay() || countBridgedRecords() >= Math.max(1, items.length / 2),
  };
};
