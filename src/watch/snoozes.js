import {DAY_MS, HOUR_MS, MINUTE_MS} from '../timeUnits';

/** The `nodeId` of the snooze that covers every member. */
export const PACK_SNOOZE_ID = -1;
export const MEMBER_SNOOZE_MS = HOUR_MS;

const MORNING_TIME_OF_DAY_MS = 7 * HOUR_MS;

export const getSnoozeEnd = (watch, nodeId) => watch.snoozeEndByNodeId[nodeId] ?? null;

export const isSnoozed = (watch, nodeId) => getSnoozeEnd(watch, nodeId) !== null;

/** Returns the next 07:00 in `timeZone`, at which a snooze for the night ends. */
export const getNextMorning = (now, timeZone) => {
  const options = {timeZone, hourCycle: 'h23', hour: 'numeric', minute: 'numeric'};
  const [hour, minute] = new Intl.DateTimeFormat('en-GB', options).format(now).match(/\d+/g);
  const remainingMs = MORNING_TIME_OF_DAY_MS - hour * HOUR_MS - minute * MINUTE_MS;
  return now - (now % MINUTE_MS) + remainingMs + (remainingMs > 0 ? 0 : DAY_MS);
};
