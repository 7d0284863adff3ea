/** The `threadId` of the pack chat. That of a direct thread is the other member's `nodeId`. */
export const PACK_THREAD_ID = -1;

export const getThreadKey = ({packId, threadId}) => `${packId}/${threadId}`;
