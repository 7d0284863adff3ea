import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../timeUnits';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];
const TIME_UNITS = [
  {unit: 'day', unitMs: DAY_MS},
  {unit: 'hour', unitMs: HOUR_MS},
  {unit: 'minute', unitMs: MINUTE_MS},
];

export const isSameDay = (firstTime, secondTime) =>
  new Date(firstTime).toDateString() === new Date(secondTime).toDateString();

// Subtracting DAY_MS gives the wrong date around a daylight saving change.
const getPreviousDayTime = time => {
  const date = new Date(time);
  return date.setDate(date.getDate() - 1);
};

/** Formats times, numbers and distances for one language. */
export const createFormatters = ({t, language}) => {
  // The app is for Europe, where the 24-hour clock and day-first dates are usual in English too.
  const locale = language === 'en' ? 'en-GB' : language;
  const timeFormat = new Intl.DateTimeFormat(locale, {hour: '2-digit', minute: '2-digit'});
  const dayFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  const numberFormat = new Intl.NumberFormat(locale, {maximumFractionDigits: 1});

  const formatInLargestUnit = (style, durationMs) => {
    const timeUnit = TIME_UNITS.find(({unitMs}) => durationMs >= unitMs);
    return timeUnit
      ? t(`time.${style}.${timeUnit.unit}`, {count: Math.floor(durationMs / timeUnit.unitMs)})
      : t(`time.${style}.now`);
  };

  const formatDay = (time, now) => {
    if (isSameDay(time, now)) {
      return t('time.today');
    }
    return isSameDay(time, getPreviousDayTime(now)) ? t('time.yesterday') : dayFormat.format(time);
  };

  const formatCountdown = remainingMs => {
    const seconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
    return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  };

  const formatDistance = distanceM => {
    const roundedM = distanceM < 100 ? Math.round(distanceM) : Math.round(distanceM / 10) * 10;
    return roundedM < 1000
      ? t('units.meters', {value: roundedM})
      : t('units.kilometers', {value: numberFormat.format(distanceM / 1000)});
  };

  const formatDirection = degrees =>
    t(`directions.${COMPASS_POINTS[Math.round(degrees / 45) % 8]}`);

  return {
    /** 1,234.5 */
    formatNumber: value => numberFormat.format(value),
    /** 09:41 */
    formatTime: time => timeFormat.format(time),
    /** Today, Yesterday, 12 June 2027 */
    formatDay,
    /** just now, 2 min ago */
    formatAge: ageMs => formatInLargestUnit('age', ageMs),
    /** now, 2 min, 1 h */
    formatShortAge: ageMs => formatInLargestUnit('short', ageMs),
    /** 15 minutes, 1 hour. In the nominative, so a text that embeds it must not need another case. */
    formatDuration: durationMs => formatInLargestUnit('duration', durationMs),
    /** 9:42 */
    formatCountdown,
    /** 640 m, 1.2 km */
    formatDistance,
    /** North-east */
    formatDirection,
    /** North-east · 38° */
    formatBearing: degrees => `${formatDirection(degrees)} · ${Math.round(degrees) % 360}°`,
  };
};
