import {useTranslation} from 'react-i18next';

import StatusMessage from '../../../components/StatusMessage';
import TipList from '../../../components/TipList';

const NoRadioFound = ({hasPairedRadio}) => {
  const {t} = useTranslation();
  return (
    <>
      <StatusMessage
        icon="magnify"
        title={t(hasPairedRadio ? 'pairing.scan.noOtherFound' : 'pairing.scan.noneFound')}
        message={t('pairing.scan.stillSearching')}
      />
      <TipList
        tips={[
          {icon: 'power', text: t('pairing.scan.powerTip')},
          {icon: 'cellphone-link-off', text: t('pairing.scan.otherPhoneTip')},
          {icon: 'radio-handheld', text: t('pairing.scan.modelTip')},
        ]}
      />
    </>
  );
};

export default NoRadioFound;
