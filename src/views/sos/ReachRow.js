import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import {selectPack} from '../../redux/packs';
import SosRow from './SosRow';

const getReachIcons = colors => ({
  alone: {icon: 'account-alert', iconColor: colors.warning},
  none: {icon: 'cellphone-off'},
  some: {icon: 'cellphone-wireless'},
});

const selectReach = (state, {packId, reachedCount}) => {
  if (selectPack(state, packId)?.memberCount === 1) {
    return 'alone';
  }
  return reachedCount === 0 ? 'none' : 'some';
};

/** Counts the phones that acked an own SOS. Unlike a confirmation, an ack is automatic. */
const ReachRow = ({sos}) => {
  const {colors} = useTheme();
  const {reachedCount, recipientCount} = sos;
  const {t} = useTranslation();
  const reach = useSelector(state => selectReach(state, sos));
  return (
    <SosRow
      {...getReachIcons(colors)[reach]}
      title={t(`sos.reach.${reach}.title`, {reachedCount, count: recipientCount})}
      subtitle={t(`sos.reach.${reach}.message`)}
    />
  );
};

export default ReachRow;
