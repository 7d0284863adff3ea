import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import Button from '../../components/Button';
import Header from '../../components/Header';
import StepContent from '../../components/qr/StepContent';
import Screen from '../../components/Screen';
import {useBackButton} from '../../components/useBackButton';
import {useCommand} from '../../components/useCommand';
import {closeScreen, openHomeTab} from '../../navigation/routes';
import {MAX_CALLSIGN_LENGTH} from '../../protocol/limits';
import {findNameError} from '../../protocol/userText';
import {createJoinCard, getJoinCard, selectLatestCallsign} from '../../redux/membership';
import CallsignField from './CallsignField';
import JoinCardStep from './JoinCardStep';
import WelcomeScanStep from './WelcomeScanStep';

const CallsignStep = ({header, initialCallsign, isPending, onSubmit}) => {
  const {t} = useTranslation();
  const [callsign, setCallsign] = useState(initialCallsign);
  const [isSubmitted, setSubmitted] = useState(false);

  const submitCallsign = () => {
    setSubmitted(true);
    if (!findNameError(callsign, MAX_CALLSIGN_LENGTH) && !isPending) {
      onSubmit(callsign);
    }
  };

  const footer = (
    <Button
      icon="qrcode"
      label={t('joining.showCard')}
      isLoading={isPending}
      onPress={submitCallsign}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <StepContent
        stepNumber={1}
        title={t('joining.callsignTitle')}
        message={t('joining.callsignMessage')}>
        <CallsignField
          autoFocus
          value={callsign}
          isSubmitted={isSubmitted}
          onChangeText={setCallsign}
          onSubmitEditing={submitCallsign}
        />
      </StepContent>
    </Screen>
  );
};

const JoinPackScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();
  const latestCallsign = useSelector(selectLatestCallsign);
  const [card, setCard] = useState(null);
  // 'loading', 'card', 'callsign' or 'scan'
  const [step, setStep] = useState('loading');

  useEffect(() => {
    runCommand(getJoinCard(), {onSuccess: setCard}).then(() => setStep('card'));
  }, [runCommand]);

  const showCard = newCard => {
    setCard(newCard);
    setStep('card');
  };
  const createCard = input => runCommand(createJoinCard(input), {onSuccess: showCard});

  const returnsToCard = card !== null && step !== 'card';
  const goBack = () => (returnsToCard ? setStep('card') : closeScreen(navigation));
  useBackButton(goBack, returnsToCard);

  const header = <Header title={t('packs.join')} onBack={goBack} />;
  if (step === 'loading') {
    return <Screen header={header} />;
  }
  if (step === 'scan') {
    return <WelcomeScanStep header={header} onJoined={() => openHomeTab(navigation)} />;
  }
  if (step === 'callsign' || card === null) {
    return (
      <CallsignStep
        header={header}
        initialCallsign={card?.callsign ?? latestCallsign}
        isPending={isPending}
        onSubmit={callsign => createCard({callsign})}
      />
    );
  }
  return (
    <JoinCardStep
      header={header}
      card={card}
      isPending={isPending}
      onCreateCard={createCard}
      onChangeCallsign={() => setStep('callsign')}
      onScanWelcome={() => setStep('scan')}
    />
  );
};

export default JoinPackScreen;
