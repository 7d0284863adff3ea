import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import ProblemCard from '../../components/ProblemCard';
import {useCommand} from '../../components/useCommand';
import {Route} from '../../navigation/routes';
import {createFirmwareError} from '../../radio/rules/support';
import {openAppSettings} from '../../redux/permissions';
import {selectConnectionStatus, selectPairedRadio} from '../../redux/radio';

/** Explains why the radio is not connected, with the fix. Renders nothing while it is connected. */
const ConnectionProblem = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {runCommand} = useCommand();
  const radio = useSelector(selectPairedRadio);
  const status = useSelector(selectConnectionStatus);

  if (status === 'connected') {
    return null;
  }
  const openPairing = () => navigation.navigate(Route.PAIRING, {radio});
  const adviceByStatus = {
    none: {
      message: t('radio.advice.none'),
      fix: {label: t('start.pairRadio'), onPress: openPairing},
    },
    connecting: {message: t('radio.advice.connecting')},
    changingSettings: {message: t('radio.advice.changingSettings')},
    bluetoothOff: {message: t('errors.BLUETOOTH_OFF')},
    bluetoothDenied: {
      message: t('errors.BLUETOOTH_DENIED'),
      fix: {label: t('common.openSettings'), onPress: () => runCommand(openAppSettings())},
    },
    needsSetup: {
      message: t('radio.advice.needsSetup'),
      fix: {label: t('radio.pairAgain'), onPress: openPairing},
    },
    firmwareTooOld: {
      message: t('errors.RADIO_FIRMWARE_TOO_OLD', radio ? createFirmwareError(radio).details : {}),
      fix: {label: t('radio.showUpdateSteps'), onPress: openPairing},
    },
  };
  return <ProblemCard title={t('common.radioNotConnected')} {...adviceByStatus[status]} />;
};

export default ConnectionProblem;
