import isEqual from 'lodash/isEqual';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useFormatters} from '../../../components/useFormatters';
import {useNow} from '../../../components/useNow';
import {isFixCurrent, isFixStale} from '../../../maps/geometry/fixes';
import {selectOwnFix} from '../../../redux/location';
import {selectActivePack} from '../../../redux/packs';
import {selectSosEvents} from '../../../redux/sos';
import {listMarkers} from './markers';

const selectMarkers = (state, focus) => {
  const pack = selectActivePack(state);
  return pack
    ? listMarkers({pack, sosEvents: selectSosEvents(state), ownFix: selectOwnFix(state), focus})
    : [];
};

/** Returns the active pack's markers, each with its `title`, `shortAge`, `caption` and `isStale`. */
export const useMarkers = focus => {
  const {t} = useTranslation();
  const {formatAge, formatShortAge, formatDistance} = useFormatters();
  const now = useNow();
  const markers = useSelector(state => selectMarkers(state, focus), isEqual);

  const describeMarker = marker => {
    const {kind, fixedAt} = marker;
    const callsign = marker.callsign ?? t('common.unknownMember');
    const getAge = format =>
      fixedAt === null ? t('map.marker.unknownAge') : format(now - fixedAt);
    if (kind === 'rallyPoint') {
      const caption = t('map.marker.placedBy', {callsign, age: getAge(formatAge)});
      return {title: marker.name, shortAge: null, caption, isStale: false};
    }
    const titles = {own: t('common.you'), sos: t('map.marker.sos', {callsign})};
    const accuracy = t('map.marker.accuracy', {distance: formatDistance(marker.accuracyM)});
    return {
      title: titles[kind] ?? callsign,
      shortAge: getAge(formatShortAge),
      caption: `${getAge(formatAge)} · ${accuracy}`,
      isStale: kind === 'own' ? !isFixCurrent(marker, now) : isFixStale(marker, now),
    };
  };

  return markers.map(marker => ({...marker, ...describeMarker(marker)}));
};
