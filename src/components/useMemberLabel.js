import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';

import {useTheme} from '../assets/theme';
import {selectMember, selectPack} from '../redux/packs';

export const getMemberColor = (colors, member, isOwn) => {
  if (!member) {
    return colors.textSecondary;
  }
  return isOwn
    ? colors.secondary
    : colors.members.at((member.joinIndex - 1) % colors.members.length);
};

/** Returns {callsign, color, isOwn, isKnown, hasLeft}. Hearing the member causes no re-render. */
export const useMemberLabel = (packId, nodeId) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return useSelector(state => {
    const member = selectMember(state, packId, nodeId);
    const isOwn = selectPack(state, packId)?.ownNodeId === nodeId;
    return {
      callsign: member?.callsign ?? t('common.unknownMember'),
      color: getMemberColor(colors, member, isOwn),
      isOwn,
      isKnown: member !== null,
      hasLeft: member?.status === 'left',
    };
  }, shallowEqual);
};
