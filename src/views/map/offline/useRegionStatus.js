import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useTheme} from '../../../assets/theme';
import {useFormatters} from '../../../components/useFormatters';
import {selectActiveRegionId} from '../../../redux/maps';

const MEGABYTE_BYTES = 1_000_000;
const getStyleByStatus = colors => ({
  waiting: {icon: 'clock-outline', color: colors.textSecondary},
  downloading: {icon: 'progress-download', color: colors.primaryText},
  ready: {icon: 'check', color: colors.success},
  failed: {icon: 'alert-circle-outline', color: colors.danger},
});

/** Returns {status, text, icon, color}. A region that is in line has the status 'waiting'. */
export const useRegionStatus = ({id, state, progressPct, sizeBytes}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const isActive = useSelector(selectActiveRegionId) === id;
  const status = state === 'downloading' && !isActive ? 'waiting' : state;
  const size = t('offlineMaps.megabytes', {value: formatNumber(sizeBytes / MEGABYTE_BYTES)});
  const text = t(`offlineMaps.status.${status}`, {percent: progressPct, size});
  return {status, text, ...getStyleByStatus(colors)[status]};
};
