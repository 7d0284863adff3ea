import {useEffect, useEffectEvent, useReducer} from 'react';
import {useSelector} from 'react-redux';

import {useCommand} from '../../../components/useCommand';
import {
  adoptCandidate,
  connectCandidate,
  releaseCandidate,
  setUpCandidate,
} from '../../../redux/pairing';
import {listSteps, Step} from './pairingSteps';

const INITIAL_STATE = {
  // The current step and those after it.
  steps: [Step.SCAN],
  // The step that is shown while a radio operation is pending.
  operationStep: Step.CONNECTING,
  // The selected radio, {id, name}, and its RadioInfo.
  radio: null,
  info: null,
  // 'writing', 'restarting' or 'verifying'
  setupStage: 'writing',
  // {error, retryOperation}
  failure: null,
  isFinished: false,
};

const mergeChanges = (state, changes) => ({...state, ...changes});

const getVisibleStep = ({steps, operationStep, failure}, isPending) => {
  if (failure) {
    return Step.FAILURE;
  }
  return isPending || steps[0] === Step.ADOPTION ? operationStep : steps[0];
};

/** The state and the actions of the pairing flow. It starts with a scan or with `initialRadio`. */
export const usePairingFlow = ({role, initialRadio}) => {
  const {runCommand, isPending} = useCommand();
  // A release has no view, so it does not count toward `isPending`.
  const {runCommand: runRelease} = useCommand();
  const hasAcceptedSafetyNotice = useSelector(state => state.settings.hasAcceptedSafetyNotice);
  const permissionStatuses = useSelector(state => state.permissions.statuses);
  const [flowState, updateState] = useReducer(
    mergeChanges,
    initialRadio
      ? {...INITIAL_STATE, radio: initialRadio, steps: [Step.CONNECTING]}
      : INITIAL_STATE,
  );

  const runOperation = (thunk, onSuccess) => {
    const onError = error => {
      if (error.code !== 'RADIO_PAIRING_CANCELLED') {
        updateState({failure: {error, retryOperation: () => runOperation(thunk, onSuccess)}});
      }
    };
    updateState({failure: null});
    runCommand(thunk, {onSuccess, onError});
  };

  const enterSteps = steps => {
    if (steps.length === 0) {
      updateState({isFinished: true});
      return;
    }
    updateState({steps});
    if (steps[0] === Step.ADOPTION) {
      runOperation(adoptCandidate(), () => enterSteps(steps.slice(1)));
    }
  };

  const completeStep = () => enterSteps(flowState.steps.slice(1));

  const selectRadio = radio => {
    updateState({radio, operationStep: Step.CONNECTING});
    runOperation(connectCandidate(radio), info => {
      updateState({info});
      enterSteps(listSteps({info, role, hasAcceptedSafetyNotice, permissionStatuses}));
    });
  };

  const startSetup = () => {
    updateState({operationStep: Step.SETTING_UP});
    runOperation(
      setUpCandidate(role, setupStage => updateState({setupStage})),
      completeStep,
    );
  };

  const returnToScan = () => {
    updateState({steps: [Step.SCAN], failure: null});
    runRelease(releaseCandidate());
  };

  const selectInitialRadio = useEffectEvent(() => initialRadio && selectRadio(initialRadio));
  useEffect(() => {
    selectInitialRadio();
    return () => {
      runRelease(releaseCandidate());
    };
  }, [runRelease]);

  return {
    ...flowState,
    role,
    step: getVisibleStep(flowState, isPending),
    selectRadio,
    startSetup,
    completeStep,
    returnToScan,
  };
};
