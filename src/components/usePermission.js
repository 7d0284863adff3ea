import {useState} from 'react';
import {useSelector} from 'react-redux';

import {requestPermission, selectIsGranted} from '../redux/permissions';
import PermissionDialog from './PermissionDialog';
import {useCommand} from './useCommand';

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
