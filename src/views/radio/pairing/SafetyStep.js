import {useTranslation} from 'react-i18next';

import {useCommand} from '../../../components/useCommand';
import {saveSetting} from '../../../redux/settings';
import DecisionPage from './DecisionPage';

const SafetyStep = ({flow: {completeStep}}) => {
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();

  const acceptNotice = () =>
    runCommand(saveSetting('hasAcceptedSafetyNotice', true), {onSuccess: completeStep});

  return (
    <DecisionPage
      icon="shield-alert-outline"
      title={t('pairing.safety.title')}
      message={t('pairing.safety.message')}
      tips={[
        {icon: 'access-point', title: t('settings.band.title'), text: t('settings.band.summary')},
        {
          icon: 'information-outline',
          title: t('settings.disclaimer.title'),
          text: t('settings.disclaimer.summary'),
        },
      ]}
      proceedLabel={t('pairing.safety.accept')}
      isPending={isPending}
      onProceed={acceptNotice}
    />
  );
};

export default SafetyStep;
