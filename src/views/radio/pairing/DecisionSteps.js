// The steps that tell the user something about the selected radio and ask whether to proceed.
import {useTranslation} from 'react-i18next';

import {useTheme} from '../../../assets/theme';
import StatusMessage from '../../../components/StatusMessage';
import TipList from '../../../components/TipList';
import {useErrorText} from '../../../components/useErrorText';
import {useIsTallLayout} from '../../../components/useIsTallLayout';
import {createFirmwareError} from '../../../radio/rules/support';
import {SavedPinReminder} from '../SavedPinList';
import {CandidateCard, StepScreen, useSafetyNotice} from './StepParts';

const DecisionPage = ({icon, color, title, message, tips, children, ...buttonProps}) => {
  const showsIcon = useIsTallLayout();
  return (
    <StepScreen {...buttonProps}>
      <StatusMessage icon={showsIcon && icon} color={color} title={title} message={message} />
      {tips && <TipList tips={tips} />}
      {children}
    </StepScreen>
  );
};

export const FirmwareStep = ({flow: {radio, info, selectRadio, returnToScan}}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const errorText = useErrorText(createFirmwareError(info));
  return (
    <DecisionPage
      icon="update"
      color={colors.warning}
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
  const {colors} = useTheme();
  const {t} = useTranslation();
  return (
    <DecisionPage
      icon="help-circle-outline"
      color={colors.warning}
      title={t('pairing.otherModel.title')}
      message={t('pairing.otherModel.message')}
      tips={[
        {icon: 'access-point', text: t('pairing.otherModel.bandTip')},
        {icon: 'clipboard-check-outline', text: t('pairing.otherModel.testTip')},
      ]}
      proceedLabel={t('pairing.otherModel.accept')}
      onProceed={completeStep}
      onChooseAnother={returnToScan}
    />
  );
};

export const InUseStep = ({flow: {purpose, info, knownRadio, completeStep, returnToScan}}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {safetyNotice, acceptSafetyNotice} = useSafetyNotice();
  const isRepeater = info.role === 'repeater';

  const handleProceed = () => {
    acceptSafetyNotice();
    completeStep();
  };

  return (
    <DecisionPage
      icon={isRepeater ? 'radio-tower' : 'account-question-outline'}
      color={colors.warning}
      title={t(`pairing.inUse.titles.${info.role}`)}
      message={
        isRepeater
          ? t('pairing.inUse.repeaterConsequence')
          : t(`pairing.inUse.memberConsequences.${purpose}`)
      }
      proceedLabel={t(purpose === 'member' ? 'pairing.inUse.adopt' : 'pairing.inUse.change')}
      proceedVariant={isRepeater || purpose !== 'member' ? 'danger' : 'primary'}
      onProceed={handleProceed}
      onChooseAnother={returnToScan}>
      <CandidateCard radio={knownRadio} />
      {safetyNotice}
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
      icon={!isPartlyChanged && 'alert-circle-outline'}
      color={colors.warning}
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
