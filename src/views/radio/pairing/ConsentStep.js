import {useTranslation} from 'react-i18next';

import DecisionPage from './DecisionPage';

const ICONS_BY_ROLE = {member: 'radio-handheld', repeater: 'radio-tower'};

const ConsentStep = ({flow: {role, radio, info, startSetup, returnToScan}}) => {
  const {t} = useTranslation();
  return (
    <DecisionPage
      icon={ICONS_BY_ROLE[role]}
      title={t(`pairing.consent.${role}.title`)}
      message={t('pairing.consent.radio', {
        name: radio.name,
        firmwareVersion: info.firmwareVersion,
      })}
      tips={[
        {icon: 'access-point', text: t(`pairing.consent.${role}.purpose`)},
        {icon: 'swap-horizontal', text: t('pairing.consent.channel')},
        {icon: 'map-marker-off-outline', text: t('pairing.consent.broadcasts')},
      ]}
      proceedLabel={t(`pairing.consent.${role}.accept`)}
      onProceed={startSetup}
      onChooseAnother={returnToScan}
    />
  );
};

export default ConsentStep;
