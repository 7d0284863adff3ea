import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';

import {MEMBER_COLORS, palette} from '../assets/palette';
import {selectMember, selectPack} from '../redux/packs';

const getColor = (member, isOwn) => {
  if (!member) {
    return palette.textSecondary;
  }
  return isOwn
    ? palette.secondary
    : MEMBER_COLORS.at((member.joinIndex - 1) % MEMBER_COLORS.length);
};

/** Returns {callsign, color, isOwn, isKnown, hasLeft}. Hearing the member causes no re-render. */
export const useMemberLabel = (packId, nodeId) => {
  const {t} = useTranslation();
  return useSelector(state => {
    const member = selectMember(state, packId, nodeId);
    const isOwn = selectPack(state, packId)?.ownNodeId === nodeId;
    return {
      callsign: member?.callsign ?? t('common.unknownMember'),
      color: getColor(member, isOwn),
      isOwn,
      isKnown: member !== null,
      hasLeft: member?.status === 'left',
    };
  }, shallowEqual);
};
