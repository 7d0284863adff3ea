import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useFormatters} from '../../../components/useFormatters';
import {useNow} from '../../../components/useNow';
import {describeConcern} from '../../../locales/watchTexts';
import {isFixCurrent, isFixStale} from '../../../maps/geometry/fixes';
import {selectOwnFix} from '../../../redux/location';
import {selectActivePack} from '../../../redux/packs';
import {selectSosEvents} from '../../../redux/sos';
import {findMainConcern, needsLook} from '../../../watch/concerns';
import {listMarkers} from './markers';

const selectMarkers = (state, focus) => {
  const pack = selectActivePack(state);
  const sosEvents = selectSosEvents(state);
  return pack ? listMarkers({pack, sosEvents, ownFix: selectOwnFix(state), focus}) : [];
};

/** Returns [{nodeId, memberStatus, fix, concern}] for the members who need a look. */
const selectFlaggedMembers = state => {
  const pack = selectActivePack(state);
  return (pack?.members ?? [])
    .filter(({nodeId}) => needsLook(pack, nodeId))
    .map(({nodeId, memberStatus, fix}) => ({
      nodeId,
      memberStatus,
      fix,
      concern: findMainConcern(pack, nodeId),
    }));
};

/**
 * Returns the active pack's Markers, the most urgent first. Each also has a `title`, a `caption`, the
 * short `note` of its label, a `warning`, `isStale`, `needsLook`, `needsHelp` and `isUrgent`.
 */
export const useMarkers = focus => {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {formatAge, formatShortAge, formatDistance} = formatters;
  const now = useNow();
  const markers = useSelector(state => selectMarkers(state, focus), isEqual);
  const flaggedMembers = useSelector(selectFlaggedMembers, isEqual);

  const getTexts = ({kind, point, ...marker}) => {
    const callsign = marker.callsign ?? t('common.unknownMember');
    if (kind === 'place') {
      const origin = t('map.marker.placedBy', {callsign, age: formatAge(now - point.sentAt)});
      return {title: point.name, caption: `${t(`places.kinds.${point.kind}`)} · ${origin}`};
    }
    if (point.fixedAt === undefined) {
      const title = point.name ?? t('places.coordinates');
      return {title, caption: t('map.marker.fromMessage', {callsign})};
    }
    const getAge = format =>
      point.fixedAt === null ? t('map.marker.unknownAge') : format(now - point.fixedAt);
    const titles = {own: t('common.you'), sos: t('map.marker.sos', {callsign})};
    const accuracy = t('map.marker.accuracy', {distance: formatDistance(point.accuracyM)});
    return {
      title: titles[kind] ?? callsign,
      note: getAge(formatShortAge),
      caption: `${getAge(formatAge)} · ${accuracy}`,
      isStale: kind === 'own' ? !isFixCurrent(point, now) : isFixStale(point, now),
    };
  };

  const addTexts = marker => ({
    ...marker,
    note: null,
    warning: null,
    isStale: false,
    needsLook: false,
    needsHelp: marker.kind === 'sos',
    isUrgent: marker.kind === 'sos',
    ...getTexts(marker),
  });

  const addConcern = marker => {
    const member = flaggedMembers.find(({nodeId}) => nodeId === marker.nodeId);
    if (marker.kind !== 'member' || !member) {
      return marker;
    }
    const {concern} = member;
    return {
      ...marker,
      needsLook: true,
      needsHelp: concern.type === 'help',
      isUrgent: true,
      // A silent member's label keeps the age of the position.
      note: concern.type === 'silent' ? marker.note : t(`watch.pinNotes.${concern.type}`),
      warning: describeConcern({t, formatters, now}, concern, member),
    };
  };

  return sortBy(markers.map(addTexts).map(addConcern), [
    marker => !marker.needsHelp,
    marker => !marker.isUrgent,
  ]);
};
