// Whether the phone can scan for radios, and the screens that say why it cannot.
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import StatusMessage from '../../../components/StatusMessage';
import {useCommand} from '../../../components/useCommand';
import {ERROR_CODES_BY_BLUETOOTH_STATE} from '../../../radio/rules/support';
import {watchBluetoothState} from '../../../redux/pairing';
import {openAppSettings, requestPermission} from '../../../redux/permissions';

const ERROR_CODES_BY_PERMISSION_STATUS = {
  denied: 'BLUETOOTH_DENIED',
  blocked: 'BLUETOOTH_DENIED',
  unavailable: 'BLUETOOTH_UNSUPPORTED',
};

/** Tells whether a scan can start, and otherwise the `errorCode` of the cause once it is known. */
export const useBluetoothAccess = () => {
  const dispatch = useDispatch();
  const {runCommand} = useCommand();
  const permissionStatus = useSelector(state => state.permissions.statuses.bluetooth);
  const [bluetoothState, setBluetoothState] = useState(null);
  const [hasRequested, setHasRequested] = useState(false);
  const isGranted = permissionStatus === 'granted';
  const needsRequest = permissionStatus === 'denied' && !hasRequested;

  useEffect(() => {
    if (needsRequest) {
      runCommand(requestPermission('bluetooth')).then(() => setHasRequested(true));
    }
  }, [needsRequest, runCommand]);

  useEffect(
    () => (isGranted ? dispatch(watchBluetoothState(setBluetoothState)) : undefined),
    [dispatch, isGranted],
  );

  return {
    canScan: isGranted && bluetoothState === 'on',
    errorCode: isGranted
      ? ERROR_CODES_BY_BLUETOOTH_STATE[bluetoothState]
      : ERROR_CODES_BY_PERMISSION_STATUS[permissionStatus],
    needsRequest,
  };
};

const NEARBY_DEVICES_API_LEVEL = 31;

/** Android has no permission named Bluetooth, so this names the one that the user must allow. */
const AndroidPermissionNote = () => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  if (Platform.OS !== 'android') {
    return null;
  }
  const hasNearbyDevices = Platform.Version >= NEARBY_DEVICES_API_LEVEL;
  return (
    <AppText variant="caption" color={colors.textSecondary} isCentered>
      {t(hasNearbyDevices ? 'pairing.bluetooth.nearbyNote' : 'pairing.bluetooth.locationNote')}
    </AppText>
  );
};

/** Is shown behind the system's prompt. */
export const BluetoothReason = () => {
  const {t} = useTranslation();
  return (
    <Screen>
      <StatusMessage
        illustration="radios"
        title={t('pairing.bluetooth.reasonTitle')}
        message={t('pairing.bluetooth.reason')}>
        <AndroidPermissionNote />
      </StatusMessage>
    </Screen>
  );
};

// The scan starts by itself when Bluetooth comes on, so BLUETOOTH_OFF needs no button.
const PROBLEMS_BY_ERROR_CODE = {
  BLUETOOTH_DENIED: {icon: 'shield-lock-outline', titleKey: 'pairing.bluetooth.deniedTitle'},
  BLUETOOTH_OFF: {icon: 'bluetooth-off', titleKey: 'pairing.bluetooth.offTitle'},
  BLUETOOTH_UNSUPPORTED: {icon: 'cellphone-off', titleKey: 'pairing.bluetooth.unsupportedTitle'},
  BLUETOOTH_NEEDS_LOCATION: {
    icon: 'map-marker-off',
    titleKey: 'pairing.bluetooth.locationOffTitle',
    canRetry: true,
  },
};
const SCAN_FAILURE = {
  icon: 'alert-circle-outline',
  titleKey: 'pairing.scan.failedTitle',
  canRetry: true,
};

export const BluetoothProblem = ({errorCode, onRetry}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const {icon, titleKey, canRetry} = PROBLEMS_BY_ERROR_CODE[errorCode] ?? SCAN_FAILURE;
  const isDenied = errorCode === 'BLUETOOTH_DENIED';

  const settingsButton = isDenied && (
    <Button label={t('common.openSettings')} onPress={() => runCommand(openAppSettings())} />
  );
  const retryButton = canRetry && (
    <Button label={t('pairing.scan.searchAgain')} icon="refresh" onPress={onRetry} />
  );
  return (
    <Screen footer={settingsButton || retryButton}>
      <StatusMessage
        illustration="radios"
        icon={icon}
        color={colors.warning}
        title={t(titleKey)}
        message={t(`errors.${errorCode}`)}>
        {isDenied && <AndroidPermissionNote />}
      </StatusMessage>
    </Screen>
  );
};
