import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {palette} from '../../../assets/palette';
import {useFormatters} from '../../../components/useFormatters';
import {selectActiveRegionId} from '../../../redux/maps';

const MEGABYTE_BYTES = 1_000_000;
const STYLE_BY_STATUS = {
  waiting: {icon: 'clock-outline', color: palette.textSecondary},
  downloading: {icon: 'progress-download', color: palette.primaryText},
  ready: {icon: 'check', color: palette.success},
  failed: {icon: 'alert-circle-outline', color: palette.danger},
};

/** Returns {status, text, icon, color}. A region that is in line has the status 'waiting'. */
export const useRegionStatus = ({id, state, progressPct, sizeBytes}) => {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const isActive = useSelector(selectActiveRegionId) === id;
  const status = state === 'downloading' && !isActive ? 'waiting' : state;
  const size = t('offlineMaps.megabytes', {value: formatNumber(sizeBytes / MEGABYTE_BYTES)});
  const text = t(`offlineMaps.status.${status}`, {percent: progressPct, size});
  return {status, text, ...STYLE_BY_STATUS[status]};
};
