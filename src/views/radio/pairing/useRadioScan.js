import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import {useEffect, useReducer, useState} from 'react';
import {useDispatch} from 'react-redux';

import {getErrorCode} from '../../../AppError';
import {useServices} from '../../../components/ServicesContext';
import {useIsScreenVisible} from '../../../components/useIsScreenVisible';
import {startRadioScan} from '../../../redux/pairing';
import {SECOND_MS} from '../../../timeUnits';

const SCAN_TIMEOUT_MS = 10 * SECOND_MS;
// A radio in range is reported about once a second.
const RESULT_LIFETIME_MS = 6 * SECOND_MS;
const STRONG_SIGNAL_DBM = -65;
const FAIR_SIGNAL_DBM = -80;

const getSignalLevel = rssi => {
  if (rssi >= STRONG_SIGNAL_DBM) {
    return 'strong';
  }
  return rssi >= FAIR_SIGNAL_DBM ? 'fair' : 'weak';
};

/** Sorts by each radio's first RSSI, strongest first, so that a varying signal moves no row. */
const mergeResult = (radios, {id, name, rssi}) => {
  const previous = radios.find(radio => radio.id === id);
  const firstRssi = previous?.firstRssi ?? rssi;
  const result = {id, name, firstRssi, signalLevel: getSignalLevel(rssi)};
  if (!previous) {
    return sortBy([...radios, result], radio => -radio.firstRssi);
  }
  // Returning `radios` itself causes no re-render.
  return isEqual(previous, result)
    ? radios
    : radios.map(radio => (radio === previous ? result : radio));
};

/**
 * Scans while `isEnabled` on a visible screen. `radios` holds {id, name, signalLevel}.
 * `hasTimedOut` is set after SCAN_TIMEOUT_MS, but the scan continues.
 */
export const useRadioScan = isEnabled => {
  const dispatch = useDispatch();
  const {clock} = useServices();
  const isVisible = useIsScreenVisible();
  const [restartCount, restartScan] = useReducer(count => count + 1, 0);
  const [radios, setRadios] = useState([]);
  const [errorCode, setErrorCode] = useState(null);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (!isEnabled || !isVisible) {
      return undefined;
    }
    setRadios([]);
    setErrorCode(null);
    setHasTimedOut(false);
    const timerId = clock.setTimeout(() => setHasTimedOut(true), SCAN_TIMEOUT_MS);
    const expiryTimerIds = new Map();
    const handleResult = result => {
      const removeResult = () => setRadios(current => current.filter(({id}) => id !== result.id));
      clock.clearTimeout(expiryTimerIds.get(result.id));
      expiryTimerIds.set(result.id, clock.setTimeout(removeResult, RESULT_LIFETIME_MS));
      setRadios(current => mergeResult(current, result));
    };
    const stopScan = dispatch(
      startRadioScan({
        onRadio: handleResult,
        onError: error => setErrorCode(getErrorCode(error)),
      }),
    );
    return () => {
      [timerId, ...expiryTimerIds.values()].forEach(id => clock.clearTimeout(id));
      stopScan();
    };
  }, [clock, dispatch, isEnabled, isVisible, restartCount]);

  return {radios, errorCode, hasTimedOut, restartScan};
};
