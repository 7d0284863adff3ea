import {createThunk} from './createThunk';
import {selectIsRadioConnected} from './radio';

export {FACTORY_PIN} from '../radio/radioLink';

/** The radio's `connectionStatus`, except that a radio whose writes fail is 'connecting'. */
export const selectConnectionStatus = state => {
  const {connectionStatus} = state.radio;
  const areWritesFailing = connectionStatus === 'connected' && !selectIsRadioConnected(state);
  return areWritesFailing ? 'connecting' : connectionStatus;
};

/**
 * Returns {cause, endsAt} while an airtime limit delays sending, and otherwise null. `cause` is
 * 'dutyCycle' (the firmware refuses), 'budget' (no text fits) or 'largeMessage' (a text still fits).
 */
export const selectAirtimeDelay = ({outbox: {entries, radioProblem, radioRetryAt, budget}}) => {
  if (radioProblem === 'dutyCycle') {
    return {cause: 'dutyCycle', endsAt: radioRetryAt};
  }
  const delayedEntry = entries.find(entry => entry.reason === 'budget');
  if (budget?.textCount === 0) {
    return {cause: 'budget', endsAt: delayedEntry?.sendableAt ?? budget.textSendableAt};
  }
  return delayedEntry ? {cause: 'largeMessage', endsAt: delayedEntry.sendableAt} : null;
};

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
