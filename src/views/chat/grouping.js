import {MINUTE_MS} from '../../timeUnits';

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

/** The time of a message's day heading. Unlike `sentAt`, it follows the timeline's order. */
export const getTimelineTime = ({sortKey, storedAt}) => Math.min(sortKey, storedAt);

export const isFirstOfDay = (previousMessage, message, isSameDay) =>
  !previousMessage || !isSameDay(getTimelineTime(previousMessage), getTimelineTime(message));

/** A group is a run of bubbles from one sender. Either message is null at an end of the list. */
export const isSameGroup = (previousMessage, message, isSameDay) =>
  [previousMessage, message].every(item => item && !item.isSystemLine) &&
  previousMessage.senderNodeId === message.senderNodeId &&
  message.sortKey - previousMessage.sortKey < MAX_GROUP_GAP_MS &&
  !isFirstOfDay(previousMessage, message, isSameDay);
