/** The `threadId` of the pack chat. That of a direct thread is the other member's `nodeId`. */
export const PACK_THREAD_ID = -1;

export const getThreadKey = ({packId, threadId}) => `${packId}/${threadId}`;

/** `first` may be null. */
export const isSameThread = (first, second) =>
  first?.packId === second.packId && first?.threadId === second.threadId;

/** Orders a timeline. A cursor is {sortKey, localId}, which every message has too. */
export const compareCursors = (first, second) =>
  first.sortKey - second.sortKey || first.localId - second.localId;
