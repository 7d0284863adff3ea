import minBy from 'lodash/minBy';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useFormatters} from '../../components/useFormatters';
import {useNow} from '../../components/useNow';
import {isFixCurrent, isFixStale} from '../../maps/geometry/fixes';
import {formatDecimalDegrees, formatUtm, getCourse} from '../../maps/geometry/geodesy';
import {selectPack} from '../../redux/packs';

// A place that is farther away does not help a rescuer to find the spot.
const MAX_PLACE_DISTANCE_M = 10_000;

/**
 * What a rescue service asks for, as texts. A fact that is not known is null.
 *
 * @typedef {object} RescueFacts
 * @property {string} coordinates
 * @property {?string} measurement The accuracy and time of a Fix.
 * @property {boolean} isStale
 * @property {{label: string, value: string}[]} details Altitude, UTM and nearest place.
 * @property {string} text All of these, one per line.
 */

/**
 * `point` is a Fix, a place with a `name`, or null.
 *
 * @returns {?RescueFacts}
 */
export const useRescueFacts = (packId, point) => {
  const {t} = useTranslation();
  const {formatAge, formatDistance, formatTowards, formatTimestamp, formatNumber} = useFormatters();
  const now = useNow();
  const places = useSelector(state => selectPack(state, packId)?.places) ?? [];
  if (!point) {
    return null;
  }

  const formatMeasurement = () => {
    const accuracy = formatDistance(point.accuracyM);
    if (point.fixedAt === null) {
      return t('rescue.measuredUnknown', {accuracy});
    }
    const text = t('rescue.measuredAt', {accuracy, time: formatTimestamp(point.fixedAt, now)});
    return isFixCurrent(point, now) ? text : `${text} · ${formatAge(now - point.fixedAt)}`;
  };

  const formatNearestPlace = () => {
    // The name of a hazard means nothing to a rescue service.
    const courses = places
      .filter(place => place.name !== point.name && place.kind !== 'hazard')
      .map(place => ({name: place.name, ...getCourse(place, point, now)}));
    const course = minBy(courses, 'distanceM');
    if (!course || course.distanceM > MAX_PLACE_DISTANCE_M) {
      return null;
    }
    const {name, distanceM, bearingDegrees} = course;
    return bearingDegrees === null
      ? t('rescue.nearPlace', {name})
      : t('rescue.fromPlace', {
          name,
          distance: formatDistance(distanceM),
          direction: formatTowards(bearingDegrees),
        });
  };

  const altitude =
    Number.isFinite(point.altitudeM) &&
    t('units.meters', {value: formatNumber(Math.round(point.altitudeM))});
  const details = [
    {label: t('rescue.altitude'), value: altitude},
    {label: t('map.marker.utm'), value: formatUtm(point)},
    {label: t('rescue.nearestPlace'), value: formatNearestPlace()},
  ].filter(({value}) => value);
  const coordinates = formatDecimalDegrees(point);
  const isFix = point.accuracyM !== undefined;
  const measurement = isFix ? formatMeasurement() : null;
  const lines = [
    coordinates,
    measurement,
    ...details.map(({label, value}) => `${label}: ${value}`),
  ];
  return {
    coordinates,
    measurement,
    isStale: isFix && isFixStale(point, now),
    details,
    text: lines.filter(Boolean).join('\n'),
  };
};
