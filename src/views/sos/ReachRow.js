import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {palette} from '../../assets/palette';
import {selectPack} from '../../redux/packs';
import SosRow from './SosRow';

/** Counts the phones that acked an own SOS, which they do with nobody looking. */
const ReachRow = ({sos: {packId, reachedCount, recipientCount}}) => {
  const {t} = useTranslation();
  const isAlone = useSelector(state => selectPack(state, packId)?.memberCount === 1);

  if (isAlone) {
    return (
      <SosRow
        icon="account-alert"
        iconColor={palette.warning}
        title={t('sos.reach.aloneTitle')}
        subtitle={t('sos.reach.aloneMessage')}
      />
    );
  }
  return reachedCount === 0 ? (
    <SosRow
      icon="cellphone-off"
      title={t('sos.reach.noneTitle')}
      subtitle={t('sos.reach.noneMessage')}
    />
  ) : (
    <SosRow
      icon="cellphone-wireless"
      title={t('sos.reach.title', {reachedCount, count: recipientCount})}
      subtitle={t('sos.reach.message')}
    />
  );
};

export default ReachRow;
