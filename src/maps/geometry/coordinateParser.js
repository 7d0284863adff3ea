// Reads a position as people type it. Input with two possible readings is refused, never guessed.
import Mgrs from 'geodesy/mgrs.js';
import Utm from 'geodesy/utm.js';
import findKey from 'lodash/findKey';
import inRange from 'lodash/inRange';
import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import sum from 'lodash/sum';
import uniqWith from 'lodash/uniqWith';

import AppError from '../../AppError';

export const CoordinateErrorCode = {
  UNRECOGNIZED: 'COORDINATES_UNRECOGNIZED',
  AMBIGUOUS_SEPARATOR: 'COORDINATES_AMBIGUOUS_SEPARATOR',
  AMBIGUOUS_LETTER: 'COORDINATES_AMBIGUOUS_LETTER',
  AMBIGUOUS_BAND: 'COORDINATES_AMBIGUOUS_BAND',
  HEMISPHERE_CONFLICT: 'COORDINATES_HEMISPHERE_CONFLICT',
  OUT_OF_RANGE: 'COORDINATES_OUT_OF_RANGE',
  GRID_MISMATCH: 'COORDINATES_GRID_MISMATCH',
};

export const MAX_COORDINATES_LENGTH = 160;

// Character classes of what keyboards produce for each sign.
export const DEGREE_SIGN = '[°º˚]';
export const MINUTE_SIGN = "['′’‘´`]";
export const SECOND_SIGN = `(?:["″”“]|${MINUTE_SIGN}{2})`;
export const MINUS_SIGN = '[-−–]';

export const HEMISPHERE_WORDS = {
  N: ['NORTH', 'NORD', 'NORTE'],
  S: ['SOUTH', 'SÜD', 'SUD', 'SUR'],
  E: ['EAST', 'OST', 'EST', 'ESTE'],
  W: ['WEST', 'OUEST', 'OESTE', 'OVEST'],
};

const GEO_LINK = /^GEO:([-+\d.]+), ?([-+\d.]+)(?:,[-+\d.]+)?((?:;[^?]*)?)(?:\?(.*))?$/;
const GEO_QUERY_POINT = /^([-+\d.]+)(?:,|%2C)(?: |%20)?([-+\d.]+)(?: |%20|\+)?(?:$|\(|%28)/;
// Fractions of a metre are matched but not read.
const UTM =
  /^(?:UTM:? ?)?(?:ZONE )?(\d\d?) ?([A-Z]),? ?(?:E:? ?)?(0?\d{6})(?:\.\d+|,\d\d?)? ?M?E?[ ,;/]+(?:N:? ?)?(\d{1,8})(?:\.\d+|,\d\d?)? ?M?N?$/;
const MGRS = /^(?:MGRS:? ?)?(\d\d?) ?([A-Z]) ?([A-Z]{2}) ?(\d{2,10})(?: (\d{2,5}))?$/;
const AXIS_LABEL = '(?:(LAT)(?:ITUDE)?|(LON|LNG)(?:G|GITUDE)?)[.:= ]*';
const createPartPattern = maxDigitCount => String.raw`(\d{1,${maxDigitCount}}(?:[.,]\d+)?)`;
const ANGLE = new RegExp(
  `^(?:${AXIS_LABEL})?([NSEWO])? ?([-+])?${createPartPattern(3)}` +
    `(?:(?: ?° ?|[ :])${createPartPattern(2)}(?:(?: ?' ?|[ :])${createPartPattern(2)}(?: ?")?|(?: ?')?)` +
    '|(?: ?°)?) ?([NSEWO])?$',
);
// Where the first angle can end: at a separator, after a unit, or beside a letter.
const ANGLE_BOUNDARY = /(?: ?[,;/] ?| |(?<=[°'"NSEWO])|(?=[NSEWO]))/y;

const BAND_LETTERS = 'CDEFGHJKLMNPQRSTUVWX';
const BAND_DEGREES = 8;
// A position that was rounded on a band's edge may fall just outside it.
const BAND_TOLERANCE_DEGREES = 0.05;
// From 32° N to 40° N. In the southern hemisphere, these northings lie between 58° S and 50° S.
const BAND_S_NORTHINGS_M = [3_535_000, 4_438_000];

const normalizeText = text =>
  text
    .replace(new RegExp(DEGREE_SIGN, 'g'), '°')
    .replace(new RegExp(SECOND_SIGN, 'g'), '"')
    .replace(new RegExp(MINUTE_SIGN, 'g'), "'")
    .replace(new RegExp(MINUS_SIGN, 'g'), '-')
    .normalize('NFKC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/\.$/, '')
    .replace(/^[([] ?(.*?) ?[)\]]$/, '$1')
    .toUpperCase()
    .replace(/\p{L}+/gu, word => findKey(HEMISPHERE_WORDS, words => words.includes(word)) ?? word);

const createPoint = (latitude, longitude) => {
  if (!(Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180)) {
    throw new AppError(CoordinateErrorCode.OUT_OF_RANGE, 'latitude or longitude is out of range');
  }
  return {latitude, longitude};
};

/** Android apps put the position into the `q` parameter, after the placeholder 0,0. */
const parseGeoLink = ([, latitude, longitude, parameters, query = '']) => {
  const searchText = /(?:^|&)Q=([^&]*)/.exec(query)?.[1];
  const queryMatch = GEO_QUERY_POINT.exec(searchText ?? '');
  const isPlaceholder = !Number(latitude) && !Number(longitude);
  if ((isPlaceholder && !queryMatch) || /;CRS=(?!WGS84)/.test(parameters)) {
    throw new AppError(CoordinateErrorCode.UNRECOGNIZED, 'geo link has no WGS 84 position');
  }
  return createPoint(...(queryMatch?.slice(1) ?? [latitude, longitude]).map(Number));
};

const isInBand = ({latitude}, band) => {
  const south = -80 + BAND_DEGREES * BAND_LETTERS.indexOf(band);
  const north = band === 'X' ? 84 : south + BAND_DEGREES;
  return latitude >= south - BAND_TOLERANCE_DEGREES && latitude <= north + BAND_TOLERANCE_DEGREES;
};

const createGridError = reason => new AppError(CoordinateErrorCode.GRID_MISMATCH, reason);

/** geodesy throws a RangeError for a zone, a letter or a distance that does not exist. */
const convertGridReference = createUtm => {
  try {
    const {lat, lon} = createUtm().toLatLon();
    return {latitude: lat, longitude: lon};
  } catch (error) {
    throw error.name === 'RangeError' ? createGridError('grid reference does not exist') : error;
  }
};

const assertInBand = (point, band) => {
  if (!BAND_LETTERS.includes(band) || !isInBand(point, band)) {
    throw createGridError(`northing is outside band ${band}`);
  }
  return point;
};

const getBand = ({latitude}) => BAND_LETTERS[Math.floor((latitude + 80) / BAND_DEGREES)];

/** `letter` is a latitude band or a hemisphere. For N, both readings give the same point. */
const parseUtm = ([, zone, letter, easting, northing]) => {
  const isHemisphere = ['N', 'S'].includes(letter);
  const hemisphere = letter < 'N' || letter === 'S' ? 'S' : 'N';
  const point = convertGridReference(
    () => new Utm(Number(zone), hemisphere, Number(easting), Number(northing)),
  );
  if (letter === 'S' && inRange(Number(northing), ...BAND_S_NORTHINGS_M)) {
    const message = `northing ${northing} is valid in band S and in the southern hemisphere`;
    const details = {northZone: `${zone}N`, southZone: zone + getBand(point)};
    throw new AppError(CoordinateErrorCode.AMBIGUOUS_BAND, message, details);
  }
  return isHemisphere ? point : assertInBand(point, letter);
};

const parseMgrs = ([, zone, band, square, firstDigits, secondDigits = '']) => {
  const digits = firstDigits + secondDigits;
  const digitCount = digits.length / 2;
  if (!Number.isInteger(digitCount) || ![0, digitCount].includes(secondDigits.length)) {
    throw createGridError('easting and northing must have the same number of digits');
  }
  const [easting, northing] = [digits.slice(0, digitCount), digits.slice(digitCount)].map(part =>
    Number(part.padEnd(5, '0')),
  );
  const createUtm = () => new Mgrs(Number(zone), band, ...square, easting, northing).toUtm();
  return assertInBand(convertGridReference(createUtm), band);
};

/** Returns null unless `text` is degrees, minutes and seconds of which only the last has decimals. */
const matchAngle = text => {
  const match = ANGLE.exec(text);
  if (!match) {
    return null;
  }
  const [, latitudeLabel, longitudeLabel, prefix, sign, degrees, minutes, seconds, suffix] = match;
  const parts = [degrees, minutes, seconds].filter(Boolean);
  if ((prefix && suffix) || parts.slice(0, -1).some(part => /[.,]/.test(part))) {
    return null;
  }
  const letter = prefix ?? suffix;
  return {
    parts: parts.map(part => Number(part.replace(',', '.'))),
    letter,
    hasMinus: sign === '-',
    isLatitude: Boolean(latitudeLabel) || ['N', 'S'].includes(letter),
    isLongitude: Boolean(longitudeLabel) || ['E', 'W', 'O'].includes(letter),
    isDelimited: Boolean(letter) || text.includes('°'),
  };
};

/** Lists every way to read `text` as two angles. Bare numbers divide equally between them. */
const listAnglePairs = text => {
  const pairs = range(1, text.length).flatMap(index => {
    ANGLE_BOUNDARY.lastIndex = index;
    if (!ANGLE_BOUNDARY.test(text)) {
      return [];
    }
    const pair = [text.slice(0, index), text.slice(ANGLE_BOUNDARY.lastIndex)].map(matchAngle);
    const isValid =
      pair.every(Boolean) &&
      (pair.every(angle => angle.isDelimited) || pair[0].parts.length === pair[1].parts.length);
    return isValid ? [pair] : [];
  });
  return uniqWith(pairs, isEqual);
};

const convertToDegrees = ({parts, letter, hasMinus}) => {
  if (parts.slice(1).some(part => part >= 60)) {
    throw new AppError(CoordinateErrorCode.OUT_OF_RANGE, 'minutes and seconds must be below 60');
  }
  const degrees = sum(parts.map((part, index) => part / 60 ** index));
  return hasMinus || ['S', 'W'].includes(letter) ? -degrees : degrees;
};

/** Either both angles name their axis or neither does, and then the latitude comes first. */
const convertAnglePair = pair => {
  if (pair.some(angle => angle.letter === 'O')) {
    const message = 'O means east in German and west in French, Spanish and Italian';
    throw new AppError(CoordinateErrorCode.AMBIGUOUS_LETTER, message);
  }
  const [latitude, longitude] = pair[0].isLongitude ? [pair[1], pair[0]] : pair;
  if (
    latitude.isLongitude ||
    longitude.isLatitude ||
    latitude.isLatitude !== longitude.isLongitude ||
    pair.some(angle => angle.letter && angle.hasMinus)
  ) {
    const message = 'hemisphere letters must name each axis once, without a minus sign';
    throw new AppError(CoordinateErrorCode.HEMISPHERE_CONFLICT, message);
  }
  return createPoint(convertToDegrees(latitude), convertToDegrees(longitude));
};

const parseAngles = text => {
  const pairs = listAnglePairs(text);
  // "46,5" and "46 21.9" are more likely one angle than two.
  if (pairs.length === 0 || matchAngle(text)) {
    throw new AppError(CoordinateErrorCode.UNRECOGNIZED, 'text has no known coordinate format');
  }
  if (pairs.length > 1) {
    const hasOneLetter = pairs.every(([first, second]) => !first.letter !== !second.letter);
    const {HEMISPHERE_CONFLICT, AMBIGUOUS_SEPARATOR} = CoordinateErrorCode;
    const message = `text divides into two angles in ${pairs.length} ways`;
    throw new AppError(hasOneLetter ? HEMISPHERE_CONFLICT : AMBIGUOUS_SEPARATOR, message);
  }
  return convertAnglePair(pairs[0]);
};

const FORMATS = [
  {pattern: GEO_LINK, parseMatch: parseGeoLink},
  {pattern: UTM, parseMatch: parseUtm},
  {pattern: MGRS, parseMatch: parseMgrs},
];

const parseText = input => {
  if (input.length > MAX_COORDINATES_LENGTH) {
    const message = `text length must be at most ${MAX_COORDINATES_LENGTH}, got ${input.length}`;
    throw new AppError(CoordinateErrorCode.UNRECOGNIZED, message);
  }
  const text = normalizeText(input);
  const format = FORMATS.find(({pattern}) => pattern.test(text));
  return format ? format.parseMatch(format.pattern.exec(text)) : parseAngles(text);
};

/**
 * Returns `{point: {latitude, longitude}, error: null}`, or `{point: null, error}` with an AppError
 * of CoordinateErrorCode. It does not throw, because half-typed input is the usual case.
 */
export const parseCoordinates = input => {
  try {
    return {point: parseText(input), error: null};
  } catch (error) {
    if (error instanceof AppError) {
      return {point: null, error};
    }
    throw error;
  }
};
