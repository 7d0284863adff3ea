import {SECOND_MS} from '../../../src/timeUnits';
import {createPhonePort} from './phonePort';
import {createRouter} from './router';

export const REBOOT_DELAY_MS = SECOND_MS;

/** One simulated device. `onChange(state)` also fires when it becomes free for another phone. */
export const createRadio = ({clock, simulationClock, random, channel, initialState, onChange}) => {
  const state = {...initialState};
  let router = null;

  const getState = () => ({...state});

  const updateState = changes => {
    Object.assign(state, changes);
    onChange(getState());
  };

  const getTelemetry = () => ({
    batteryPct: state.batteryPct,
    isCharging: state.isCharging,
    airtimePct: 100 * router.getDutyCycle(),
  });

  const phonePort = createPhonePort({clock, getTelemetry});

  // The queue, the packet history and the airtime counters do not outlive their router.
  const resetFirmware = () => {
    const onFrame = phonePort.deliverFrame;
    router?.shutDown();
    router = state.isPowered
      ? createRouter({clock: simulationClock, random, channel, state, onFrame})
      : null;
    phonePort.resetPort();
  };

  const restartWithState = changes => {
    Object.assign(state, changes);
    resetFirmware();
    onChange(getState());
  };

  const setPower = isPowered => {
    if (isPowered !== state.isPowered) {
      restartWithState({isPowered});
    }
  };

  /** Attaches `phone` and returns the operations of a connected phone. */
  const openSession = phone => {
    phonePort.attachPhone(phone);
    return {
      getState,
      sendFrame: router.sendFrame,
      getQueueLength: router.getQueueLength,
      commitSettings: settings => {
        clock.setTimeout(() => restartWithState(settings), REBOOT_DELAY_MS);
      },
      closeSession: () => {
        phonePort.detachPhone();
        onChange(getState());
      },
    };
  };

  resetFirmware();

  return {
    id: state.id,
    getState,
    setPower,
    setInRange: isInRange => updateState({isInRange}),
    setCluster: cluster => updateState({cluster}),
    setBatteryPct: batteryPct => updateState({batteryPct}),
    setCharging: isCharging => updateState({isCharging}),
    isConnectable: () => state.isPowered && !phonePort.hasPhone(),
    openSession,
  };
};
