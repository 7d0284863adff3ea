import {useRef, useState} from 'react';

import {SECOND_MS} from '../../timeUnits';
import {useServices} from '../ServicesContext';
import {useCommand} from '../useCommand';

// A result expires because its cause can be temporary, such as a storage failure.
const RESULT_LIFETIME_MS = 15 * SECOND_MS;

/**
 * `scanCode(qrText)` runs the thunk `createCommand(qrText)`, then `onSuccess(result, qrText)`.
 * The camera reports a code in every frame, so one scan runs at a time and a repeated text reuses
 * its result. `scanError` is the failure of the latest code, or null.
 */
export const useScanCommand = ({createCommand, onSuccess}) => {
  const {clock} = useServices();
  const {runCommand} = useCommand();
  const [scanError, setScanError] = useState(null);
  const scansByTextRef = useRef(new Map());
  const isRunningRef = useRef(false);

  const runScan = async qrText => {
    const scan = {error: null, expiresAt: clock.getTime() + RESULT_LIFETIME_MS};
    scansByTextRef.current.set(qrText, scan);
    isRunningRef.current = true;
    await runCommand(createCommand(qrText), {
      onSuccess: result => onSuccess(result, qrText),
      onError: error => {
        scan.error = error;
      },
    });
    isRunningRef.current = false;
    return scan;
  };

  const scanCode = async qrText => {
    if (isRunningRef.current) {
      return;
    }
    const cachedScan = scansByTextRef.current.get(qrText);
    const scan = cachedScan?.expiresAt > clock.getTime() ? cachedScan : await runScan(qrText);
    setScanError(scan.error);
  };

  return {scanCode, scanError};
};
