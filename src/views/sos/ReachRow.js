import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {palette} from '../../assets/palette';
import {selectPack} from '../../redux/packs';
import SosRow from './SosRow';

const REACH_ICONS = {
  alone: {icon: 'account-alert', iconColor: palette.warning},
  none: {icon: 'cellphone-off'},
  some: {icon: 'cellphone-wireless'},
};

const selectReach = (state, {packId, reachedCount}) => {
  if (selectPack(state, packId)?.memberCount === 1) {
    return 'alone';
  }
  return reachedCount === 0 ? 'none' : 'some';
};

/** Counts the phones that acked an own SOS. Unlike a confirmation, an ack is automatic. */
const ReachRow = ({sos}) => {
  const {reachedCount, recipientCount} = sos;
  const {t} = useTranslation();
  const reach = useSelector(state => selectReach(state, sos));
  return (
    <SosRow
      {...REACH_ICONS[reach]}
      title={t(`sos.reach.${reach}.title`, {reachedCount, count: recipientCount})}
      subtitle={t(`sos.reach.${reach}.message`)}
    />
  );
};

export default ReachRow;
