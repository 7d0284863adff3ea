// The steps that tell the user something about the selected radio and ask whether to proceed.
import {useTranslation} from 'react-i18next';

import {useTheme} from '../../../assets/theme';
import {useWarningGate} from '../../../components/ScrollArea';
import StatusMessage from '../../../components/StatusMessage';
import TipList from '../../../components/TipList';
import {useErrorText} from '../../../components/useErrorText';
import {createFirmwareError} from '../../../radio/rules/support';
import {SavedPinReminder} from '../SavedPinList';
import {CandidateCard, StepScreen, useSafetyNotice} from './StepParts';

const DecisionPage = ({
  illustration = 'radios',
  icon,
  title,
  message,
  tips,
  children,
  ...stepProps
}) => {
  const {colors} = useTheme();
  return (
    <StepScreen {...stepProps}>
      <StatusMessage
        illustration={illustration}
        icon={icon}
        color={colors.warning}
        title={title}
        message={message}
      />
      {tips && <TipList tips={tips} />}
      {children}
    </StepScreen>
  );
};

export const FirmwareStep = ({flow: {radio, info, selectRadio, returnToScan}}) => {
  const {t} = useTranslation();
  const errorText = useErrorText(createFirmwareError(info));
  return (
    <DecisionPage
      icon="update"
      title={t('pairing.firmware.title')}
      message={errorText}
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

export const OtherModelStep = ({flow: {completeStep, returnToScan}}) => {
  const {t} = useTranslation();
  const warningGate = useWarningGate();
  return (
    <DecisionPage
      icon="help"
      title={t('pairing.otherModel.title')}
      message={t('pairing.otherModel.message')}
      tips={[
        {icon: 'access-point', text: t('pairing.otherModel.bandTip')},
        {icon: 'clipboard-check-outline', text: t('pairing.otherModel.testTip')},
      ]}
      proceedLabel={t('pairing.otherModel.accept')}
      proceedVariant="secondary"
      warningGate={warningGate}
      onProceed={completeStep}
      onChooseAnother={returnToScan}
    />
  );
};

export const InUseStep = ({flow: {purpose, info, knownRadio, completeStep, returnToScan}}) => {
  const {t} = useTranslation();
  const {safetyTips, acceptSafetyNotice} = useSafetyNotice();
  const warningGate = useWarningGate();
  const isRepeater = info.role === 'repeater';

  const handleProceed = () => {
    acceptSafetyNotice();
    completeStep();
  };

  return (
    <DecisionPage
      illustration={isRepeater ? 'repeater' : 'radios'}
      icon={isRepeater ? 'exclamation-thick' : 'account-question-outline'}
      title={t(`pairing.inUse.titles.${info.role}`)}
      message={
        isRepeater
          ? t('pairing.inUse.repeaterConsequence')
          : t(`pairing.inUse.memberConsequences.${purpose}`)
      }
      proceedLabel={t(purpose === 'member' ? 'pairing.inUse.adopt' : 'pairing.inUse.change')}
      proceedVariant={isRepeater || purpose !== 'member' ? 'destructive' : 'primary'}
      warningGate={warningGate}
      onProceed={handleProceed}
      onChooseAnother={returnToScan}>
      <CandidateCard radio={knownRadio} />
      {safetyTips.length > 0 && <TipList tips={safetyTips} />}
    </DecisionPage>
  );
};

export const FailureStep = ({
  flow: {failure, operationStep, setupStage, knownRadio, returnToScan},
}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const errorText = useErrorText(failure.error);
  const isPartlyChanged = setupStage !== null;
  return (
    <DecisionPage
      icon="exclamation-thick"
      title={t(`pairing.failureTitles.${operationStep}`)}
      message={errorText}
      tips={
        isPartlyChanged && [
          {icon: 'alert-outline', color: colors.warning, text: t('pairing.partlyChanged')},
        ]
      }
      proceedLabel={t('common.tryAgain')}
      onProceed={failure.retryOperation}
      onChooseAnother={returnToScan}>
      {isPartlyChanged && <SavedPinReminder radios={[knownRadio]} />}
    </DecisionPage>
  );
};
