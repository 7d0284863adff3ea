import {systemModule} from './systemModule';

/** The SOS sound and vibration. Native code loops them, so they need no timer and no screen. */
export const createAlarm = () => ({
  startAlarm: () => systemModule.setAlarmStarted(true),
  stopAlarm: () => systemModule.setAlarmStarted(false),
});
