import {useTranslation} from 'react-i18next';

import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import StatusMessage from '../../../components/StatusMessage';
import {useCommand} from '../../../components/useCommand';
import {saveSetting} from '../../../redux/settings';
import TipList from '../TipList';

const SafetyStep = ({flow: {completeStep}}) => {
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();

  const acceptNotice = () =>
    runCommand(saveSetting('hasAcceptedSafetyNotice', true), {onSuccess: completeStep});

  return (
    <Screen
      footer={
        <Button label={t('pairing.safety.accept')} isLoading={isPending} onPress={acceptNotice} />
      }>
      <StatusMessage
        icon="shield-alert-outline"
        title={t('pairing.safety.title')}
        message={t('pairing.safety.message')}
      />
      <TipList
        tips={[
          {icon: 'access-point', title: t('settings.band.title'), text: t('settings.band.summary')},
          {
            icon: 'information-outline',
            title: t('settings.disclaimer.title'),
            text: t('settings.disclaimer.summary'),
          },
        ]}
      />
    </Screen>
  );
};

export default SafetyStep;
