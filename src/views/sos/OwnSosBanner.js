import {useTranslation} from 'react-i18next';

import Banner from '../../components/Banner';
import {useOwnSosStatus} from './useOwnSosStatus';

const OwnSosBanner = ({sos, packName, onPress}) => {
  const {t} = useTranslation();
  const {title: statusTitle} = useOwnSosStatus(sos);
  return (
    <Banner
      tone="sos"
      icon="alarm-light"
      title={t('sos.own.bannerTitle', {pack: packName})}
      message={statusTitle}
      onPress={onPress}
    />
  );
};

export default OwnSosBanner;
