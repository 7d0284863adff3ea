import isEqual from 'lodash/isEqual';

import {createFakeBattery} from '../../test/fakes/deviceServices';
import {createFakeLocation} from '../../test/fakes/fakeLocation';
import {createFakeLogger} from '../../test/fakes/fakeLogger';
import {createFakePermissions} from '../../test/fakes/fakePermissions';
import {createFakeSpaceReserve} from '../../test/fakes/memoryStorage';
import {createFirmwareLink} from '../../test/fakes/mesh/firmwareLink';
import {createOffsetClock} from '../../test/fakes/virtualClock';

/** Calls `applyValue` with the selected value of the device's controls, now and on each change. */
export const followControl = (device, selectValue, applyValue) => {
  let value = selectValue(device.getControls());
  applyValue(value);
  device.onControlsChange(controls => {
    if (!isEqual(value, selectValue(controls))) {
      value = selectValue(controls);
      applyValue(value);
    }
  });
};

/** The services that `createCore` needs, on the storage and controls of `device`. */
export const createDeviceServices = ({mesh, clock: sharedClock, random}, device) => {
  const {database, secureStorage, settingsStorage, nearbyRadioIds} = device;
  const clock = createOffsetClock(sharedClock);
  const location = createFakeLocation({clock});
  followControl(device, ({hasFix, position}) => (hasFix ? position : null), location.setPosition);
  followControl(
    device,
    controls => ({degrees: controls.headingDegrees, isCalibrated: controls.isCompassCalibrated}),
    ({degrees, isCalibrated}) => location.setHeading(degrees, {isCalibrated}),
  );
  const battery = createFakeBattery();
  followControl(
    device,
    ({batteryPct, isCharging}) => ({batteryPct, isCharging}),
    battery.setBatteryState,
  );

  const radioLink = createFirmwareLink({mesh, clock: sharedClock, nearbyRadioIds});
  const permissions = createFakePermissions();
  return {
    clock,
    random,
    spaceReserve: createFakeSpaceReserve(),
    logger: createFakeLogger(clock),
    database,
    secureStorage,
    settingsStorage,
    radioLink,
    battery,
    location,
    permissions,
  };
};
