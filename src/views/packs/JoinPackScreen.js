import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import Button from '../../components/Button';
import Header from '../../components/Header';
import Illustration from '../../components/illustrations/Illustration';
import StepContent from '../../components/qr/StepContent';
import Screen from '../../components/Screen';
import {useBackButton} from '../../components/useBackButton';
import {useCommand} from '../../components/useCommand';
import {closeScreen, openSharingChoice} from '../../navigation/routes';
import {MAX_CALLSIGN_LENGTH} from '../../protocol/limits';
import {findNameError} from '../../protocol/userText';
import {createJoinCard, openJoinCard} from '../../redux/membership';
import CallsignField from './CallsignField';
import JoinCardStep from './JoinCardStep';
import WelcomeScanStep, {useWelcomeScan} from './WelcomeScanStep';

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
      <Illustration isCentered name="joining" />
    </Screen>
  );
};

const JoinPackScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();
  const [card, setCard] = useState(null);
  // 'loading', 'card', 'callsign' or 'scan'
  const [step, setStep] = useState('loading');
  const scan = useWelcomeScan({
    onPartScanned: () => setStep('scan'),
    onJoined: () => openSharingChoice(navigation),
  });

  useEffect(() => {
    runCommand(openJoinCard(), {onSuccess: setCard}).then(() => setStep('card'));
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
    return <WelcomeScanStep header={header} scan={scan} />;
  }
  if (step === 'callsign' || card === null) {
    return (
      <CallsignStep
        header={header}
        initialCallsign={card?.callsign ?? ''}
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
      scan={scan}
      onScanWelcome={() => setStep('scan')}
    />
  );
};

export default JoinPackScreen;
