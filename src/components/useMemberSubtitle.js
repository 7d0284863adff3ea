import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useTheme} from '../assets/theme';
import {selectLastHeardAt} from '../redux/packs';
import {HOUR_MS} from '../timeUnits';
import {useFormatters} from './useFormatters';
import {useNow} from './useNow';

// A phone in range sends a state vector at least twice in this time, whatever the pack's size.
const SILENCE_WARNING_MS = HOUR_MS;

/** Returns the {text, color} below a callsign: when the member was last heard, or "You". */
export const useMemberSubtitle = ({lastHeardAt}, isOwn) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatAge, formatDuration} = useFormatters();
  const silenceMs = useNow() - lastHeardAt;

  if (isOwn) {
    return {text: t('common.you'), color: colors.textSecondary};
  }
  if (lastHeardAt === null) {
    return {text: t('members.neverHeard'), color: colors.warning};
  }
  if (silenceMs >= SILENCE_WARNING_MS) {
    const text = t('members.notHeardFor', {duration: formatDuration(silenceMs)});
    return {text, color: colors.warning};
  }
  return {text: t('members.heard', {age: formatAge(silenceMs)}), color: colors.textSecondary};
};

/** Returns the subtitle of the other member `nodeId`. */
export const useLastHeard = (packId, nodeId) => {
  const lastHeardAt = useSelector(state => selectLastHeardAt(state, packId, nodeId));
  return useMemberSubtitle({lastHeardAt}, false);
};
