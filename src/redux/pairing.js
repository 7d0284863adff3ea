// The thunks for the operations of radio/radioManager.js, which documents them.
import {createThunk} from './createThunk';

/** Returns the unsubscribe function. On iOS the first call opens the permission prompt. */
export const watchBluetoothState = createThunk(({radio}, listener) =>
  radio.watchBluetoothState(listener),
);

/** Takes {onRadio({id, name, rssi}), onError(error)} and returns the function that stops it. */
export const startRadioScan = createThunk(({radio}, listeners) => radio.startScan(listeners));

export const connectCandidate = createThunk(({radio}, candidate) =>
  radio.connectCandidate(candidate),
);

export const playCandidateBeep = createThunk(({radio}) => radio.playCandidateBeep());

export const setUpCandidate = createThunk(({radio}, role, options) =>
  radio.setUpCandidate(role, options),
);

export const adoptCandidate = createThunk(({radio}) => radio.adoptCandidate());

export const releaseCandidate = createThunk(({radio}) => radio.releaseCandidate());

export const forgetRadio = createThunk(({radio}) => radio.forgetRadio());

export const changeRadioPin = createThunk(({radio}, pinText) => radio.changePin(pinText));

export const changeRadioLabel = createThunk(({radio}, labelText) => radio.changeLabel(labelText));

export const playRadioBeep = createThunk(({radio}) => radio.playBeep());

export const readKnownRadios = createThunk(({radio}) => radio.readKnownRadios());
