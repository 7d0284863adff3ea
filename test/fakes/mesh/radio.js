import once from 'lodash/once';

import {SECOND_MS} from '../../../src/timeUnits';
import {createBuzzer} from './firmware/buzzer';
import {bootFirmware} from './firmware/firmware';
import {createPhonePort} from './phonePort';
import {createRouter} from './router';

export const REBOOT_DELAY_MS = 7 * SECOND_MS;

/** One simulated device. `onChange(state)` also fires when it becomes free for another phone. */
export const createRadio = ({clock, simulationClock, random, channel, initialState, onChange}) => {
  // `offMeshFrameCount` counts the frames that it transmitted while it had no `role`.
  const state = {bootCount: 0, beepCount: 0, buzzCount: 0, offMeshFrameCount: 0, ...initialState};
  let router = null;
  let getFirmware = null;
  let isAdvertising = true;
  let rebootTimer = null;

  const getState = () => ({...state});

  const updateState = changes => {
    Object.assign(state, changes);
    onChange(getState());
  };

  const getTelemetry = () => ({
    batteryPct: state.isCharging ? null : state.batteryPct,
    isCharging: state.isCharging,
    channelUtilizationPct: 100 * router.getChannelUtilization(),
  });

  const phonePort = createPhonePort({clock, getTelemetry});

  const getSettings = () => getFirmware().getSettings();
  const buzzer = createBuzzer({clock, getSettings, getState, updateState});

  const onFrame = packet => {
    if (packet.channelKey) {
      buzzer.handleTrigger(packet.channelKey);
    }
    phonePort.deliverFrame(packet);
  };

  const hardware = {
    getState,
    updateState,
    handleInputEvent: buzzer.handleInputEvent,
    disconnectPhone: ({keepsAdvertising}) => {
      isAdvertising = keepsAdvertising;
      phonePort.disconnectPhone();
    },
    scheduleReboot: () => {
      clock.clearTimeout(rebootTimer);
      rebootTimer = clock.setTimeout(() => restartWithState({}), REBOOT_DELAY_MS);
    },
  };

  // The queue, the packet history, the airtime counters and unsaved settings do not outlive a boot.
  const resetMemory = () => {
    const {hasChannel} = buzzer;
    const bootTime = clock.getTime();
    state.bootCount += Number(state.isPowered);
    clock.clearTimeout(rebootTimer);
    router?.shutDown();
    state.isBuzzing = false;
    buzzer.cancelAlert();
    router = state.isPowered
      ? createRouter({clock: simulationClock, random, channel, state, hasChannel, onFrame})
      : null;
    getFirmware = once(() => bootFirmware({clock, bootTime, hardware}));
    isAdvertising = true;
    phonePort.resetPort();
  };

  const restartWithState = changes => {
    Object.assign(state, changes);
    resetMemory();
    onChange(getState());
  };

  const setPower = isPowered => {
    if (isPowered !== state.isPowered) {
      restartWithState({isPowered});
    }
  };

  /** Saves `adminMessages` and reboots at once, as if another app had changed the settings. */
  const changeSettings = adminMessages => {
    getFirmware().saveAdminMessages(adminMessages);
    restartWithState({});
  };

  /** Attaches `phone` and returns the operations of a connected phone. */
  const openSession = phone => {
    phonePort.attachPhone(phone);
    return {
      getState,
      getTelemetry,
      firmware: getFirmware(),
      sendFrame: router.sendFrame,
      getQueueLength: router.getQueueLength,
      drainBuffer: phonePort.drainBuffer,
      closeSession: () => {
        phonePort.detachPhone();
        onChange(getState());
      },
    };
  };

  resetMemory();

  return {
    id: state.id,
    getState,
    /** The settings in RAM, in the form of INITIAL_DEVICE_STATE. */
    getSettings,
    changeSettings,
    setPower,
    pressButton: buzzer.pressButton,
    cyclePower: () => restartWithState({}),
    eraseSettings: () => restartWithState({role: null, history: null, savedSettings: null}),
    setInRange: isInRange => updateState({isInRange}),
    setCluster: cluster => updateState({cluster}),
    setBatteryPct: batteryPct => updateState({batteryPct}),
    setCharging: isCharging => updateState({isCharging}),
    isConnectable: () => state.isPowered && isAdvertising && !phonePort.hasPhone(),
    openSession,
  };
};
