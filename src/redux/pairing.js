import {createThunk} from './createThunk';

export {FACTORY_PIN} from '../radio/radioLink';

/** Returns the unsubscribe function. On iOS the first call opens the permission prompt. */
export const watchBluetoothState = createThunk(({radio}, listener) =>
  radio.watchBluetoothState(listener),
);

/** Takes {onRadio({id, name, rssi}), onError(error)} and returns the function that stops it. */
export const startRadioScan = createThunk(({radio}, listeners) => radio.startScan(listeners));

/** Resolves with the RadioInfo. The paired radio is disconnected until adoption or release. */
export const connectCandidate = createThunk(({radio}, candidate) =>
  radio.connectCandidate(candidate),
);

export const setUpCandidate = createThunk(({radio}, role, onProgress) =>
  radio.setUpCandidate(role, {onProgress}),
);

export const adoptCandidate = createThunk(({radio}) => radio.adoptCandidate());

export const releaseCandidate = createThunk(({radio}) => radio.releaseCandidate());

export const forgetRadio = createThunk(({radio}) => radio.forgetRadio());

/** Applies to the candidate if there is one, and otherwise to the paired radio. */
export const changeRadioPin = createThunk(({radio}, pinText) => radio.changePin(pinText));
