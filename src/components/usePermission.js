import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {
  openAppSettings,
  requestPermission,
  selectIsGranted,
  selectLocationAccess,
} from '../redux/permissions';
import ConfirmDialog from './ConfirmDialog';
import {useCommand} from './useCommand';

const ICONS = {camera: 'camera-off', microphone: 'microphone-off', location: 'map-marker-off'};

const PermissionDialog = ({name, onClose}) => {
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const isApproximate = useSelector(selectLocationAccess) === 'approximate';
  const subject = name === 'location' && isApproximate ? 'preciseLocation' : name;
  return (
    <ConfirmDialog
      icon={ICONS[name]}
      title={t(`permissions.${subject}.title`)}
      message={t(`permissions.${subject}.reason`)}
      confirmLabel={t('common.openSettings')}
      cancelLabel={t('common.notNow')}
      onConfirm={() => runCommand(openAppSettings(), {onSuccess: onClose})}
      onCancel={onClose}
    />
  );
};

/**
 * `runWithPermission(action)` asks for the permission if needed, then runs `action`.
 * Render `permissionDialog`, which explains a refusal and links to the settings.
 */
export const usePermission = name => {
  const isGranted = useSelector(state => selectIsGranted(state, name));
  const {runCommand} = useCommand();
  const [isDialogOpen, setDialogOpen] = useState(false);

  const runWithPermission = action => {
    if (isGranted) {
      action();
      return;
    }
    runCommand(requestPermission(name), {
      onSuccess: status => (status === 'granted' ? action() : setDialogOpen(true)),
    });
  };

  const permissionDialog = isDialogOpen && (
    <PermissionDialog name={name} onClose={() => setDialogOpen(false)} />
  );
  return {isGranted, runWithPermission, permissionDialog};
};
