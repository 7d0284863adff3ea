import {useTranslation} from 'react-i18next';

import StatusLine from '../../../components/StatusLine';
import {useFormatters} from '../../../components/useFormatters';
import {useNow} from '../../../components/useNow';

/** Says why a distance is missing or out of date, if it is. */
const OwnFixNote = ({ownMarker}) => {
  const {t} = useTranslation();
  const {formatAge} = useFormatters();
  const now = useNow();
  if (!ownMarker) {
    return <StatusLine text={t('map.marker.noOwnFix')} />;
  }
  const age = formatAge(now - ownMarker.fixedAt);
  return ownMarker.isStale && <StatusLine text={t('map.marker.oldOwnFix', {age})} />;
};

export default OwnFixNote;
