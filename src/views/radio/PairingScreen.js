import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import Header from '../../components/Header';
import {useBackButton} from '../../components/useBackButton';
import {Route} from '../../navigation/routes';
import ConnectingStep from './pairing/ConnectingStep';
import ConsentStep from './pairing/ConsentStep';
import FailureStep from './pairing/FailureStep';
import FirmwareStep from './pairing/FirmwareStep';
import OtherModelStep from './pairing/OtherModelStep';
import {PERMISSION_STEPS, Step} from './pairing/pairingSteps';
import PermissionStep from './pairing/PermissionStep';
import RepeaterReadyStep from './pairing/RepeaterReadyStep';
import SafetyStep from './pairing/SafetyStep';
import ScanStep from './pairing/ScanStep';
import SetupProgressStep from './pairing/SetupProgressStep';
import {usePairingFlow} from './pairing/usePairingFlow';

const STEP_VIEWS = {
  [Step.SCAN]: ScanStep,
  [Step.CONNECTING]: ConnectingStep,
  [Step.FIRMWARE]: FirmwareStep,
  [Step.OTHER_MODEL]: OtherModelStep,
  [Step.SAFETY]: SafetyStep,
  [Step.CONSENT]: ConsentStep,
  [Step.SETTING_UP]: SetupProgressStep,
  [Step.NOTIFICATIONS]: PermissionStep,
  [Step.LOCATION]: PermissionStep,
  [Step.REPEATER_READY]: RepeaterReadyStep,
  [Step.FAILURE]: FailureStep,
};
const STEPS_AFTER_SUCCESS = [...PERMISSION_STEPS, Step.REPEATER_READY];

const finishPairing = navigation => {
  const previousRoute = navigation.getState().routes.at(-2);
  if (previousRoute?.name === Route.START) {
    navigation.replace(Route.PACKS);
  } else {
    navigation.goBack();
  }
};

/** Route params: `role`, and `radio` ({id, name}) to connect to it without a scan. */
const PairingScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const {role = 'member', radio: initialRadio} = route.params ?? {};
  const flow = usePairingFlow({role, initialRadio});

  // An SOS can open another screen during a set-up. That screen must not be the one that closes.
  useEffect(() => {
    if (flow.isFinished && isFocused) {
      finishPairing(navigation);
    }
  }, [flow.isFinished, isFocused, navigation]);

  const handleBack = () => {
    if (STEPS_AFTER_SUCCESS.includes(flow.step)) {
      finishPairing(navigation);
    } else if (flow.step === Step.SCAN || flow.radio === initialRadio) {
      navigation.goBack();
    } else {
      flow.returnToScan();
    }
  };
  useBackButton(handleBack);

  const StepView = STEP_VIEWS[flow.step];
  return (
    <>
      <Header title={t(`pairing.titles.${role}`)} onBack={handleBack} />
      <StepView key={flow.step} flow={flow} />
    </>
  );
};

export default PairingScreen;
