import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';

import Banner from '../../components/Banner';
import {useNow} from '../../components/useNow';
import {selectActivePack, selectMember} from '../../redux/packs';
import {HOUR_MS, MINUTE_MS} from '../../timeUnits';

// A phone in range transmits at least twice in this time.
const DISPLAY_DURATION_MS = HOUR_MS;
const MAX_NAME_COUNT = 2;

export const selectRecentOtherVersions = (state, now) =>
  (selectActivePack(state)?.otherVersions ?? []).filter(
    ({heardAt}) => Math.abs(now - heardAt) < DISPLAY_DURATION_MS,
  );

/** Newer versions come first, because the user can fix those. */
const selectWarning = (state, now, unknownName) => {
  const pack = selectActivePack(state);
  const recentPhones = selectRecentOtherVersions(state, now);
  if (recentPhones.length === 0) {
    return null;
  }
  const isNewer = recentPhones.some(phone => phone.isNewer);
  const callsigns = recentPhones
    .filter(phone => phone.isNewer === isNewer)
    .map(({nodeId}) => selectMember(state, pack.id, nodeId)?.callsign ?? unknownName);
  const shownNames = callsigns.slice(0, MAX_NAME_COUNT).join(', ');
  const otherCount = callsigns.length - MAX_NAME_COUNT;
  return {isNewer, names: otherCount > 0 ? `${shownNames} +${otherCount}` : shownNames};
};

/** Names the members in range whose app speaks another version of the wire format. */
const OtherVersionBanner = () => {
  const {t} = useTranslation();
  const now = useNow(MINUTE_MS);
  const unknownName = t('common.unknownMember');
  const warning = useSelector(state => selectWarning(state, now, unknownName), shallowEqual);
  if (!warning) {
    return null;
  }
  const versionKey = warning.isNewer ? 'newerVersion' : 'olderVersion';
  return (
    <Banner
      icon="update"
      title={t(`missingMessages.${versionKey}.title`, {names: warning.names})}
      message={t(`missingMessages.${versionKey}.message`)}
    />
  );
};

export default OtherVersionBanner;
