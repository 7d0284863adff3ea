import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useTheme} from '../assets/theme';
import {selectMember} from '../redux/packs';
import {isOverdue} from '../watch/contact';
import {useFormatters} from './useFormatters';
import {useNow} from './useNow';

const UNKNOWN_MEMBER = {lastHeardAt: null, joinedAt: 0};

/** Returns the {text, color} below a callsign: when the member was last heard, or "You". */
export const useMemberSubtitle = (member, isOwn) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatAge, formatDuration} = useFormatters();
  const now = useNow();
  const silenceMs = now - member.lastHeardAt;
  const color = isOverdue(member, now) ? colors.warning : colors.textSecondary;

  if (isOwn) {
    return {text: t('common.you'), color: colors.textSecondary};
  }
  if (member.lastHeardAt === null) {
    return {text: t('members.neverHeard'), color};
  }
  if (isOverdue(member, now)) {
    return {text: t('members.notHeardFor', {duration: formatDuration(silenceMs)}), color};
  }
  return {text: t('members.heard', {age: formatAge(silenceMs)}), color};
};

/** Returns the subtitle of the other member `nodeId`. */
export const useLastHeard = (packId, nodeId) => {
  const member = useSelector(state => selectMember(state, packId, nodeId));
  return useMemberSubtitle(member ?? UNKNOWN_MEMBER, false);
};
