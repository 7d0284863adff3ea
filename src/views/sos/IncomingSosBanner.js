import {useTranslation} from 'react-i18next';

import Banner from '../../components/Banner';
import {useMemberLabel} from '../../components/useMemberLabel';

const IncomingSosBanner = ({sos, packName, onPress}) => {
  const {t} = useTranslation();
  const {callsign} = useMemberLabel(sos.packId, sos.senderNodeId);
  return (
    <Banner
      tone="sos"
      icon="account-alert"
      title={t('sos.incoming.bannerTitle', {callsign, pack: packName})}
      message={t(`sos.confirmation.${sos.ownConfirmationStatus ?? 'none'}.title`)}
      onPress={onPress}
    />
  );
};

export default IncomingSosBanner;
