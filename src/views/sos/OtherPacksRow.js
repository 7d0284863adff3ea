import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import {selectPack, selectPacks} from '../../redux/packs';
import SosRow from './SosRow';

/** Tells how to alert another pack, if the pack `packId` has nobody else and another one has. */
const OtherPacksRow = ({packId}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const isAlone = useSelector(state => selectPack(state, packId)?.memberCount === 1);
  const hasSharedPack = useSelector(state => selectPacks(state).some(pack => pack.memberCount > 1));
  if (!isAlone || !hasSharedPack) {
    return null;
  }
  return (
    <SosRow
      icon="account-switch"
      iconColor={colors.warning}
      title={t('sos.own.otherPacksTitle')}
      subtitle={t('sos.own.otherPacksMessage')}
    />
  );
};

export default OtherPacksRow;
