import {useTranslation} from 'react-i18next';

import {useTheme} from '../../../assets/theme';
import DecisionPage from './DecisionPage';

const FirmwareStep = ({flow: {radio, info, selectRadio, returnToScan}}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  return (
    <DecisionPage
      icon="update"
      color={colors.warning}
      title={t('pairing.firmware.title')}
      message={t('errors.RADIO_FIRMWARE_TOO_OLD', {firmwareVersion: info.firmwareVersion})}
      tips={[
        {icon: 'numeric-1-circle', text: t('pairing.firmware.cableTip')},
        {icon: 'numeric-2-circle', text: t('pairing.firmware.flasherTip')},
        {icon: 'numeric-3-circle', text: t('pairing.firmware.installTip')},
      ]}
      proceedLabel={t('pairing.firmware.checkAgain')}
      onProceed={() => selectRadio(radio)}
      onChooseAnother={returnToScan}
    />
  );
};

export default FirmwareStep;
