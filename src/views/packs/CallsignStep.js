import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Button from '../../components/Button';
import StepContent from '../../components/qr/StepContent';
import Screen from '../../components/Screen';
import {MAX_CALLSIGN_LENGTH} from '../../protocol/limits';
import {findNameError} from '../../protocol/userText';
import CallsignField from './CallsignField';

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

export default CallsignStep;
