import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import ConfirmDialog from '../../components/ConfirmDialog';
import Header from '../../components/Header';
import {useBackButton} from '../../components/useBackButton';
import {closeScreen, Route} from '../../navigation/routes';
import {FailureStep, FirmwareStep, InUseStep, OtherModelStep} from './pairing/DecisionSteps';
import {BatchStep, ConsentStep} from './pairing/FormSteps';
import {PERMISSION_STEPS, Step} from './pairing/pairingSteps';
import PermissionStep from './pairing/PermissionStep';
import {ConnectingStep, ReadyStep, SettingUpStep} from './pairing/ProgressSteps';
import ScanStep from './pairing/ScanStep';
import {usePairingFlow} from './pairing/usePairingFlow';

const STEP_VIEWS = {
  [Step.BATCH]: BatchStep,
  [Step.SCAN]: ScanStep,
  [Step.CONNECTING]: ConnectingStep,
  [Step.FIRMWARE]: FirmwareStep,
  [Step.OTHER_MODEL]: OtherModelStep,
  [Step.IN_USE]: InUseStep,
  [Step.CONSENT]: ConsentStep,
  [Step.SETTING_UP]: SettingUpStep,
  [Step.READY]: ReadyStep,
  [Step.NOTIFICATIONS]: PermissionStep,
  [Step.LOCATION]: PermissionStep,
  [Step.FAILURE]: FailureStep,
};
const STEPS_AFTER_SUCCESS = [...PERMISSION_STEPS, Step.READY];

const finishPairing = (navigation, nextRouteName) => {
  const previousRoute = navigation.getState().routes.at(-2);
  if (previousRoute?.name === Route.START) {
    navigation.replace(nextRouteName);
  } else {
    navigation.goBack();
  }
};

const BackHeader = ({title, onBack}) => {
  useBackButton(onBack);
  return <Header title={title} onBack={onBack} />;
};

/** The header while a set-up runs. Going back does not stop it, which a dialog says first. */
const SetupHeader = ({title, navigation}) => {
  const {t} = useTranslation();
  const [isDialogOpen, setDialogOpen] = useState(false);

  useEffect(() => {
    navigation.setOptions({gestureEnabled: false});
    return () => navigation.setOptions({gestureEnabled: undefined});
  }, [navigation]);

  return (
    <>
      <BackHeader title={title} onBack={() => setDialogOpen(true)} />
      {isDialogOpen && (
        <ConfirmDialog
          title={t('pairing.leave.title')}
          message={t('pairing.leave.message')}
          confirmLabel={t('pairing.leave.confirm')}
          cancelLabel={t('pairing.leave.stay')}
          isCancelPreferred
          onConfirm={() => closeScreen(navigation)}
          onCancel={() => setDialogOpen(false)}
        />
      )}
    </>
  );
};

/**
 * Route params: a PairingPurpose `purpose`, `radio` ({id, name}) to connect without a scan, and the
 * `nextRouteName` that follows a pairing which began on the Start screen.
 */
const PairingScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const {purpose = 'member', radio: initialRadio, nextRouteName = Route.PACKS} = route.params ?? {};
  const flow = usePairingFlow({purpose, initialRadio});

  // An SOS can open another screen during a set-up. That screen must not be the one that closes.
  useEffect(() => {
    if (flow.isFinished && isFocused) {
      finishPairing(navigation, nextRouteName);
    }
  }, [flow.isFinished, isFocused, navigation, nextRouteName]);

  const handleBack = () => {
    if (STEPS_AFTER_SUCCESS.includes(flow.step)) {
      flow.finishFlow();
    } else if ([Step.BATCH, Step.SCAN].includes(flow.step) || flow.radio === initialRadio) {
      navigation.goBack();
    } else {
      flow.returnToScan();
    }
  };

  const title = t(`pairing.titles.${purpose}`);
  const StepView = STEP_VIEWS[flow.step];
  return (
    <>
      {flow.step === Step.SETTING_UP ? (
        <SetupHeader title={title} navigation={navigation} />
      ) : (
        <BackHeader title={title} onBack={handleBack} />
      )}
      <StepView key={flow.step} flow={flow} />
    </>
  );
};

export default PairingScreen;
