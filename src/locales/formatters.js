import memoize from 'lodash/memoize';
import round from 'lodash/round';

import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../timeUnits';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];
const TIME_UNITS = [
  {unit: 'day', unitMs: DAY_MS},
  {unit: 'hour', unitMs: HOUR_MS},
  {unit: 'minute', unitMs: MINUTE_MS},
];

// Every zone's offset from UTC is a multiple of this, so no day begins within such an interval.
const ZONE_OFFSET_UNIT_MS = 15 * MINUTE_MS;

const getCompassPoint = degrees => COMPASS_POINTS[Math.round(degrees / 45) % 8];

/** Returns `getDayIndex(time)`: the number of calendar days in `timeZone` since 1 January 1970. */
const createDayIndexGetter = timeZone => {
  const dateFormat = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  });
  const getDayOfInterval = memoize(intervalIndex => {
    const dateText = dateFormat.format(intervalIndex * ZONE_OFFSET_UNIT_MS);
    const [month, day, year] = dateText.match(/\d+/g).map(Number);
    return Date.UTC(year, month - 1, day) / DAY_MS;
  });
  return time => getDayOfInterval(Math.floor(time / ZONE_OFFSET_UNIT_MS));
};

/**
 * Formats times, numbers and distances for one language. `timeZone` is passed in, because the
 * JavaScript engine caches its default zone and misses a change while the app runs.
 */
export const createFormatters = ({t, language, timeZone, uses24HourClock = true}) => {
  // The app is for Europe, where day-first dates are usual in English too.
  const locale = language === 'en' ? 'en-GB' : language;
  const timeFormat = new Intl.DateTimeFormat(locale, {
    timeZone,
    hourCycle: uses24HourClock ? 'h23' : 'h12',
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
  });
  const dayFormat = new Intl.DateTimeFormat(locale, {
    timeZone,
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  const shortDayFormat = new Intl.DateTimeFormat(locale, {
    timeZone,
    day: 'numeric',
    month: 'short',
  });
  const getDayIndex = createDayIndexGetter(timeZone);
  const numberFormat = new Intl.NumberFormat(locale, {maximumFractionDigits: 1});

  const formatInLargestUnit = (style, durationMs) => {
    const timeUnit = TIME_UNITS.find(({unitMs}) => durationMs >= unitMs);
    return timeUnit
      ? t(`time.${style}.${timeUnit.unit}`, {count: Math.floor(durationMs / timeUnit.unitMs)})
      : t(`time.${style}.now`);
  };

  const isSameDay = (firstTime, secondTime) => getDayIndex(firstTime) === getDayIndex(secondTime);

  const formatTime = time => timeFormat.format(time);

  const formatDay = (time, now) => {
    const elapsedDayCount = getDayIndex(now) - getDayIndex(time);
    if (elapsedDayCount === 0) {
      return t('time.today');
    }
    return elapsedDayCount === 1 ? t('time.yesterday') : dayFormat.format(time);
  };

  const formatTimestamp = (time, now) =>
    isSameDay(time, now) ? formatTime(time) : `${formatDay(time, now)}, ${formatTime(time)}`;

  const formatEndTime = (time, now) =>
    time - now < DAY_MS - HOUR_MS
      ? formatTime(time)
      : `${shortDayFormat.format(time)}, ${formatTime(time)}`;

  const formatCountdown = remainingMs => {
    const seconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
    const minutes = Math.floor(seconds / 60);
    const [firstField, ...fields] =
      minutes < 60
        ? [minutes, seconds % 60]
        : [Math.floor(minutes / 60), minutes % 60, seconds % 60];
    return [firstField, ...fields.map(field => String(field).padStart(2, '0'))].join(':');
  };

  const formatDistance = distanceM => {
    const roundedM = distanceM < 100 ? Math.round(distanceM) : Math.round(distanceM / 10) * 10;
    const kilometers = round(distanceM / 1000, distanceM < 100_000 ? 1 : 0);
    return roundedM < 1000
      ? t('units.meters', {value: roundedM})
      : t('units.kilometers', {value: numberFormat.format(kilometers)});
  };

  // The altitude of a fix is accurate to about 10 m at best.
  const formatHeightDifference = differenceM => {
    const value = round(Math.abs(differenceM), -1);
    if (value === 0) {
      return t('units.sameHeight');
    }
    return t(differenceM > 0 ? 'units.metersHigher' : 'units.metersLower', {
      value: numberFormat.format(value),
    });
  };

  const formatDirection = degrees => t(`directions.${getCompassPoint(degrees)}`);

  return {
    isSameDay,
    /** 1,234.5 */
    formatNumber: value => numberFormat.format(value),
    /** 09:41, 9:41 am */
    formatTime,
    /** "09:41" on the day of `now`, and otherwise "Yesterday, 09:41" */
    formatTimestamp,
    /** "19:00" if that is its next occurrence after `now`, and otherwise "14 Jun, 19:00" */
    formatEndTime,
    /** Today, Yesterday, 12 June 2027 */
    formatDay,
    /** just now, 2 min ago */
    formatAge: ageMs => formatInLargestUnit('age', ageMs),
    /** now, 2 min, 1 h */
    formatShortAge: ageMs => formatInLargestUnit('short', ageMs),
    /** 15 minutes, 1 hour. In the nominative, so a text that embeds it must not need another case. */
    formatDuration: durationMs => formatInLargestUnit('duration', durationMs),
    /** 9:42, 1:54:00 */
    formatCountdown,
    /** 640 m, 1.2 km */
    formatDistance,
    /** 310 m lower, same height */
    formatHeightDifference,
    /** North-east */
    formatDirection,
    /** north-east, in the form that follows a distance */
    formatTowards: degrees => t(`towards.${getCompassPoint(degrees)}`),
    /** North-east · 38° */
    formatBearing: degrees => `${formatDirection(degrees)} · ${Math.round(degrees) % 360}°`,
  };
};

// Creating Intl formats is slow on Hermes, so all callers share one set per language and settings.
const getCachedFormatters = memoize(createFormatters, ({language, timeZone, uses24HourClock}) =>
  [language, timeZone, uses24HourClock].join(),
);

/** Returns the formatters for the app's language and the phone's current time settings. */
export const getFormatters = ({i18n, appInfo}) =>
  getCachedFormatters({
    t: i18n.getFixedT(i18n.language),
    language: i18n.language,
    ...appInfo.getTimeSettings(),
  });
