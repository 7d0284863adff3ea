import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {usePermission} from '../../../components/usePermission';
import {getCurrentFix} from '../../../redux/positions';
import WaitingForFixDialog from './WaitingForFixDialog';

/**
 * `runWithFix(action)` asks for the permission and waits for a current fix as needed, then calls
 * `action(fix)`. Render `fixDialogs`.
 */
export const useCurrentFix = () => {
  const dispatch = useDispatch();
  const {runWithPermission, permissionDialog} = usePermission('location');
  const [request, setRequest] = useState(null);

  const runOrWait = action => {
    const fix = dispatch(getCurrentFix());
    setRequest(fix ? null : {action});
    if (fix) {
      action(fix);
    }
  };

  const waitingDialog = request && (
    <WaitingForFixDialog
      onFix={() => runOrWait(request.action)}
      onCancel={() => setRequest(null)}
    />
  );
  return {
    runWithFix: action => runWithPermission(() => runOrWait(action)),
    fixDialogs: permissionDialog || waitingDialog,
  };
};
