import {useTranslation} from 'react-i18next';

import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import StatusMessage from '../../../components/StatusMessage';
import AndroidPermissionNote from './AndroidPermissionNote';

const BluetoothReason = ({isPending, onAllow}) => {
  const {t} = useTranslation();
  return (
    <Screen
      footer={
        <Button label={t('pairing.bluetooth.allow')} isLoading={isPending} onPress={onAllow} />
      }>
      <StatusMessage
        icon="bluetooth"
        title={t('pairing.bluetooth.reasonTitle')}
        message={t('pairing.bluetooth.reason')}>
        <AndroidPermissionNote />
      </StatusMessage>
    </Screen>
  );
};

export default BluetoothReason;
