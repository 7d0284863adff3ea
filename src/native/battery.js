import DeviceInfo from 'react-native-device-info';

/**
 * @typedef {object} BatteryState The phone's own battery.
 * @property {?number} batteryPct A whole number from 0 to 100, or null if it is unknown.
 * @property {boolean} isCharging Also true for a full battery that is still plugged in.
 */

const PLUGGED_IN_STATES = ['charging', 'full'];

/** @returns {BatteryState} */
const getBatteryState = () => {
  // `batteryLevel` is a fraction, and negative if it is unknown.
  const {batteryLevel, batteryState} = DeviceInfo.getPowerStateSync();
  return {
    batteryPct: batteryLevel >= 0 ? Math.round(100 * batteryLevel) : null,
    isCharging: PLUGGED_IN_STATES.includes(batteryState),
  };
};

export const createBattery = () => ({getBatteryState});
