import {useTranslation} from 'react-i18next';

import {openAppSettings} from '../redux/permissions';
import ConfirmDialog from './ConfirmDialog';
import {useCommand} from './useCommand';

const ICONS = {camera: 'camera-off', microphone: 'microphone-off', location: 'map-marker-off'};

const PermissionDialog = ({name, onClose}) => {
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  return (
    <ConfirmDialog
      icon={ICONS[name]}
      title={t(`permissions.${name}.title`)}
      message={t(`permissions.${name}.reason`)}
      confirmLabel={t('common.openSettings')}
      cancelLabel={t('common.notNow')}
      onConfirm={() => runCommand(openAppSettings(), {onSuccess: onClose})}
      onCancel={onClose}
    />
  );
};

export default PermissionDialog;
