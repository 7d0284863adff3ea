import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';

import {requestPermission} from '../redux/permissions';
import {useCommand} from './useCommand';

const getCameraStatus = ({permissionStatus, hasRequested, hasFailed}) => {
  if (hasFailed || permissionStatus === 'unavailable') {
    return 'failed';
  }
  if (permissionStatus === 'granted') {
    return 'ready';
  }
  return hasRequested ? 'denied' : 'requesting';
};

/** Requests the permission once. `status` is 'requesting', 'ready', 'denied' or 'failed'. */
export const useCamera = () => {
  const {runCommand} = useCommand();
  const permissionStatus = useSelector(state => state.permissions.statuses.camera);
  const [hasRequested, setHasRequested] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const needsRequest = permissionStatus !== 'granted' && !hasRequested;

  useEffect(() => {
    if (needsRequest) {
      runCommand(requestPermission('camera')).then(() => setHasRequested(true));
    }
  }, [needsRequest, runCommand]);

  return {
    status: getCameraStatus({permissionStatus, hasRequested, hasFailed}),
    reportFailure: () => setHasFailed(true),
    restartCamera: () => {
      setHasFailed(false);
      setHasRequested(false);
    },
  };
};
