import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useCommand} from '../../../components/useCommand';
import {watchBluetoothState} from '../../../redux/pairing';
import {requestPermission} from '../../../redux/permissions';

const ERROR_CODES_BY_PERMISSION_STATUS = {
  denied: 'BLUETOOTH_DENIED',
  blocked: 'BLUETOOTH_DENIED',
  unavailable: 'BLUETOOTH_UNSUPPORTED',
};
const ERROR_CODES_BY_BLUETOOTH_STATE = {
  off: 'BLUETOOTH_OFF',
  unauthorized: 'BLUETOOTH_DENIED',
  unsupported: 'BLUETOOTH_UNSUPPORTED',
};

/** Tells whether a scan can start, and otherwise the `errorCode` of the cause once it is known. */
export const useBluetoothAccess = () => {
  const dispatch = useDispatch();
  const {runCommand, isPending} = useCommand();
  const permissionStatus = useSelector(state => state.permissions.statuses.bluetooth);
  const [bluetoothState, setBluetoothState] = useState(null);
  const [hasRequested, setHasRequested] = useState(false);
  const isGranted = permissionStatus === 'granted';

  useEffect(
    () => (isGranted ? dispatch(watchBluetoothState(setBluetoothState)) : undefined),
    [dispatch, isGranted],
  );

  return {
    canScan: isGranted && bluetoothState === 'on',
    errorCode: isGranted
      ? ERROR_CODES_BY_BLUETOOTH_STATE[bluetoothState]
      : ERROR_CODES_BY_PERMISSION_STATUS[permissionStatus],
    needsRequest: permissionStatus === 'denied' && !hasRequested,
    isRequesting: isPending,
    requestAccess: () =>
      runCommand(requestPermission('bluetooth'), {onSuccess: () => setHasRequested(true)}),
  };
};
