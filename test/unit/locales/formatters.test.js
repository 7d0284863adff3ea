import {createFormatters} from '../../../src/locales/formatters';
import {createI18n} from '../../../src/locales/i18n';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';

const NOW = new Date('2027-06-14T00:30').getTime();

const i18n = createI18n();
const getFormatters = language => createFormatters({t: i18n.getFixedT(language), language});

describe('plurals', () => {
  test.each([
    ['en', 1, '1 hour'],
    ['en', 2, '2 hours'],
    ['de', 2, '2 Stunden'],
    ['fr', 1, '1 heure'],
    ['es', 2, '2 horas'],
    ['it', 2, '2 ore'],
    ['pl', 1, '1 godzina'],
    ['pl', 12, '12 godzin'],
    ['pl', 21, '21 godzin'],
    ['pl', 22, '22 godziny'],
    ['uk', 2, '2 години'],
    ['uk', 11, '11 годин'],
    ['uk', 21, '21 година'],
  ])('in %s, a duration of %d h is "%s"', (language, hourCount, expectedText) => {
    expect(getFormatters(language).formatDuration(hourCount * HOUR_MS)).toBe(expectedText);
  });

  test.each([
    ['de', 'vor 2 Tagen'],
    ['fr', 'il y a 2 jours'],
    ['pl', '2 dni temu'],
    ['uk', '2 дні тому'],
  ])('in %s, an age of 2 days is "%s"', (language, expectedText) => {
    expect(getFormatters(language).formatAge(2 * DAY_MS)).toBe(expectedText);
  });
});

describe('ages and countdowns', () => {
  const {formatAge, formatShortAge, formatCountdown} = getFormatters('en');

  test('an age is rounded down to its largest unit', () => {
    expect(formatShortAge(2 * HOUR_MS - 1)).toBe('1 h');
  });

  test('a negative age, from a clock that is ahead, is "just now"', () => {
    expect(formatAge(-5 * MINUTE_MS)).toBe('just now');
  });

  test('a countdown is rounded up to a second', () => {
    expect(formatCountdown(MINUTE_MS + 1)).toBe('1:01');
  });

  test('a countdown stops at zero', () => {
    expect(formatCountdown(-5 * SECOND_MS)).toBe('0:00');
  });
});

describe('dates', () => {
  test.each([
    ['en', '12 June 2027'],
    ['de', '12. Juni 2027'],
    ['fr', '12 juin 2027'],
    ['es', '12 de junio de 2027'],
    ['it', '12 giugno 2027'],
    ['pl', '12 czerwca 2027'],
    ['uk', '12 червня 2027'],
  ])('in %s, an earlier day is written as "%s"', (language, expectedText) => {
    const time = new Date('2027-06-12T23:59').getTime();

    expect(getFormatters(language).formatDay(time, NOW)).toContain(expectedText);
  });

  test('a time since midnight is today', () => {
    expect(getFormatters('de').formatDay(NOW - 30 * MINUTE_MS, NOW)).toBe('Heute');
  });

  test('a time just before midnight is yesterday', () => {
    expect(getFormatters('de').formatDay(NOW - 31 * MINUTE_MS, NOW)).toBe('Gestern');
  });

  test("the 23-hour day of Europe's change to summer time is yesterday", () => {
    const time = new Date('2027-03-28T12:00').getTime();
    const now = new Date('2027-03-29T00:30').getTime();

    expect(getFormatters('en').formatDay(time, now)).toBe('Yesterday');
  });

  test('English uses the 24-hour clock', () => {
    const time = new Date('2027-06-14T21:05').getTime();

    expect(getFormatters('en').formatTime(time)).toBe('21:05');
  });
});

describe('numbers', () => {
  test.each([
    ['en', '12,345.7'],
    ['de', '12.345,7'],
    ['pl', '12\u00a0345,7'],
  ])('in %s, 12345.67 is "%s"', (language, expectedText) => {
    expect(getFormatters(language).formatNumber(12345.67)).toBe(expectedText);
  });

  test.each([
    [42.4, '42 m'],
    [644, '640 m'],
    [996, '1 km'],
    [1240, '1.2 km'],
    [1_230_700, '1,231 km'],
  ])('a distance of %d m is rounded to "%s"', (distanceM, expectedText) => {
    expect(getFormatters('en').formatDistance(distanceM)).toBe(expectedText);
  });

  test("a distance has the language's decimal separator and unit", () => {
    expect(getFormatters('uk').formatDistance(1240)).toBe('1,2\u00a0км');
  });

  test('a bearing names its nearest compass point', () => {
    expect(getFormatters('de').formatBearing(38)).toBe('Nordost · 38°');
  });

  test('a bearing that rounds to 360° is 0°', () => {
    expect(getFormatters('en').formatBearing(359.7)).toBe('North · 0°');
  });
});

describe("the phone's time settings", () => {
  const TIME = Date.parse('2027-06-13T21:30Z');
  const createWithSettings = settings => createFormatters({t: i18n.t, language: 'en', ...settings});

  test.each([
    ['Europe/Warsaw', true, /^23:30$/],
    ['Europe/Kyiv', true, /^00:30$/],
    ['Europe/Kyiv', false, /^12:30\sam$/],
  ])('format a time in %s with uses24HourClock %s', (timeZone, uses24HourClock, expectedText) => {
    expect(createWithSettings({timeZone, uses24HourClock}).formatTime(TIME)).toMatch(expectedText);
  });

  test.each([
    ['Europe/Warsaw', '22:30'],
    ['Europe/Kyiv', 'Yesterday, 23:30'],
  ])('decide when a day ends in %s', (timeZone, expectedText) => {
    expect(createWithSettings({timeZone}).formatTimestamp(TIME - HOUR_MS, TIME)).toBe(expectedText);
  });
});

test('a countdown of more than an hour shows the hours', () => {
  expect(getFormatters('en').formatCountdown(114 * MINUTE_MS)).toBe('1:54:00');
});
