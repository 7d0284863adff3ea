import {useRef, useState} from 'react';

import {useServices} from '../../components/ServicesContext';
import {useCommand} from '../../components/useCommand';
import {SECOND_MS} from '../../timeUnits';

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
  const scansByText = useRef(new Map());
  const isRunning = useRef(false);

  const runScan = async qrText => {
    const scan = {error: null, expiresAt: clock.getTime() + RESULT_LIFETIME_MS};
    scansByText.current.set(qrText, scan);
    isRunning.current = true;
    await runCommand(createCommand(qrText), {
      onSuccess: result => onSuccess(result, qrText),
      onError: error => {
        scan.error = error;
      },
    });
    isRunning.current = false;
    return scan;
  };

  const scanCode = async qrText => {
    if (isRunning.current) {
      return;
    }
    const cachedScan = scansByText.current.get(qrText);
    const scan = cachedScan?.expiresAt > clock.getTime() ? cachedScan : await runScan(qrText);
    setScanError(scan.error);
  };

  return {scanCode, scanError};
};
