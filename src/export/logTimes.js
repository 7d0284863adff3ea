import memoize from 'lodash/memoize';

import {MINUTE_MS} from '../timeUnits';

// No zone changes its offset from UTC within such an interval.
const INTERVAL_MS = 15 * MINUTE_MS;

/** Formats times to the second as in ISO 8601, which reads the same in every country. */
export const createLogTimes = timeZone => {
  const localFormat = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  const getOffsetMs = memoize(time => {
    const [month, day, year, hour, minute] = localFormat.format(time).match(/\d+/g).map(Number);
    return Date.UTC(year, month - 1, day, hour, minute) - time;
  });

  const splitTime = time => {
    const offsetMs = getOffsetMs(Math.floor(time / INTERVAL_MS) * INTERVAL_MS);
    const [date, clock] = new Date(time + offsetMs).toISOString().split(/[T.]/);
    return {date, clock, offsetMs};
  };

  return {
    /** 2027-06-12 (UTC+02:00) */
    formatDay: time => {
      const {date, offsetMs} = splitTime(time);
      const offset = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
      return `${date} (UTC${offsetMs < 0 ? '-' : '+'}${offset})`;
    },
    /** 2027-06-12 09:41:05, without the date if it is that of `referenceTime` */
    formatTime: (time, referenceTime = 0) => {
      const {date, clock} = splitTime(time);
      return date === splitTime(referenceTime).date ? clock : `${date} ${clock}`;
    },
  };
};
