import {useEffect, useEffectEvent, useReducer, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useCommand} from '../../../components/useCommand';
import {getNextLabel} from '../../../radio/rules/label';
import {showNotice} from '../../../redux/app';
import {
  adoptCandidate,
  connectCandidate,
  releaseCandidate,
  setUpCandidate,
} from '../../../redux/pairing';
import {selectKnownRadio, selectPairedRadio} from '../../../redux/radio';
import {getRadioRole, listSteps, Step} from './pairingSteps';

const INITIAL_STATE = {
  // The current step and those after it.
  steps: [Step.SCAN],
  // The step that is shown while a radio operation is pending.
  operationStep: Step.CONNECTING,
  // The selected radio, {id, name}, and the RadioInfo that it had then.
  radio: null,
  info: null,
  // The SettingsStage that the set-up has reached, or null before it has changed anything.
  setupStage: null,
  // For the purpose 'batch': {pin, nextLabel, preparedRadios: [{id, label}]}
  batch: null,
  // {error, retryOperation}
  failure: null,
  isFinished: false,
};

const createInitialState = ({purpose, initialRadio}) => {
  if (initialRadio) {
    return {...INITIAL_STATE, radio: initialRadio, steps: [Step.CONNECTING]};
  }
  return purpose === 'batch' ? {...INITIAL_STATE, steps: [Step.BATCH]} : INITIAL_STATE;
};

const mergeChanges = (state, changes) => ({...state, ...changes});

const getVisibleStep = ({steps, operationStep, failure}, isPending) => {
  if (failure) {
    return Step.FAILURE;
  }
  return isPending || steps[0] === Step.ADOPTION ? operationStep : steps[0];
};

const addPreparedRadio = (batch, {id}, label) => ({
  ...batch,
  nextLabel: getNextLabel(label),
  preparedRadios: [...batch.preparedRadios, {id, label}],
});

/** The state and the actions of the pairing flow. With `initialRadio` it skips the scan. */
export const usePairingFlow = ({purpose, initialRadio}) => {
  const dispatch = useDispatch();
  const {runCommand, isPending} = useCommand();
  // A release has no view, so it does not count toward `isPending`.
  const {runCommand: runRelease} = useCommand();
  const [flowState, updateState] = useReducer(
    mergeChanges,
    {purpose, initialRadio},
    createInitialState,
  );
  const permissionStatuses = useSelector(state => state.permissions.statuses);
  const pairedRadioId = useSelector(state => selectPairedRadio(state)?.id);
  const knownRadio = useSelector(state => selectKnownRadio(state, flowState.radio?.id));
  const isClosedRef = useRef(false);

  const runOperation = (thunk, {onSuccess, onFailure}) => {
    const retryOperation = () => runOperation(thunk, {onSuccess, onFailure});
    const onError = error => {
      if (error.code !== 'RADIO_PAIRING_CANCELLED') {
        updateState({failure: {error, retryOperation}});
        onFailure?.();
      }
    };
    updateState({failure: null});
    runCommand(thunk, {onSuccess, onError});
  };

  const finishFlow = () => updateState({isFinished: true});

  const enterSteps = steps => {
    if (steps.length === 0) {
      finishFlow();
      return;
    }
    updateState({steps});
    if (steps[0] === Step.ADOPTION) {
      runOperation(adoptCandidate(), {onSuccess: () => enterSteps(steps.slice(1))});
    }
  };

  const completeStep = () => enterSteps(flowState.steps.slice(1));

  const startBatch = ({pin, nextLabel}) =>
    updateState({steps: [Step.SCAN], batch: {pin, nextLabel, preparedRadios: []}});

  const selectRadio = radio => {
    const isPairedRadio = radio.id === pairedRadioId;
    const onSuccess = info => {
      updateState({info});
      enterSteps(listSteps({info, purpose, isPairedRadio, permissionStatuses}));
    };
    updateState({radio, operationStep: Step.CONNECTING, setupStage: null});
    runOperation(connectCandidate(radio), {onSuccess});
  };

  const startSetup = label => {
    const {radio, batch} = flowState;
    const showNoticeIfClosed = key => isClosedRef.current && dispatch(showNotice({key}));
    const onSuccess = () => {
      showNoticeIfClosed('pairing.leave.succeeded');
      updateState({batch: batch && addPreparedRadio(batch, radio, label)});
      completeStep();
    };
    const options = {
      label,
      pin: batch?.pin,
      adoptsRadio: purpose === 'member',
      onProgress: setupStage => updateState({setupStage}),
    };
    updateState({operationStep: Step.SETTING_UP});
    runOperation(setUpCandidate(getRadioRole(purpose), options), {
      onSuccess,
      onFailure: () => showNoticeIfClosed('pairing.leave.failed'),
    });
  };

  const returnToScan = () => {
    updateState({steps: [Step.SCAN], failure: null});
    runRelease(releaseCandidate());
  };

  const selectInitialRadio = useEffectEvent(() => initialRadio && selectRadio(initialRadio));
  useEffect(() => {
    isClosedRef.current = false;
    selectInitialRadio();
    return () => {
      isClosedRef.current = true;
      runRelease(releaseCandidate());
    };
  }, [runRelease]);

  return {
    ...flowState,
    purpose,
    knownRadio,
    step: getVisibleStep(flowState, isPending),
    startBatch,
    selectRadio,
    startSetup,
    completeStep,
    returnToScan,
    finishFlow,
  };
};
