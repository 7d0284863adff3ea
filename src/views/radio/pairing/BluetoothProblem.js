import {useTranslation} from 'react-i18next';

import {useTheme} from '../../../assets/theme';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import StatusMessage from '../../../components/StatusMessage';
import {useCommand} from '../../../components/useCommand';
import {openAppSettings} from '../../../redux/permissions';
import AndroidPermissionNote from './AndroidPermissionNote';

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

const BluetoothProblem = ({errorCode, onRetry}) => {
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
        icon={icon}
        color={colors.warning}
        title={t(titleKey)}
        message={t(`errors.${errorCode}`)}>
        {isDenied && <AndroidPermissionNote />}
      </StatusMessage>
    </Screen>
  );
};

export default BluetoothProblem;
