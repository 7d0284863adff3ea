import {createMesh} from '../../test/fakes/mesh/mesh';
import {createSeededRandom} from '../../test/fakes/seededRandom';
import {createDevice} from './device';
import {getInitialPosition} from './positions';
import {createPreviewClock} from './previewClock';
import {getRadioId, SHARED_RADIOS} from './radios';

// Seeds the jitter, so that a scenario always ends alike. Keys and nonces are not seeded.
const RANDOM_SEED = 1;

/** The simulated hardware. The argument is a result of `getSnapshot`, or only its `time`. */
export const createSimulation = async snapshot => {
  const {time, lossRate = 0, radios = SHARED_RADIOS, devices: deviceSnapshots = []} = snapshot;
  const clock = createPreviewClock(time);
  const random = createSeededRandom(RANDOM_SEED);
  const mesh = createMesh({clock, random, lossRate});
  radios.forEach(mesh.addRadio);
  const devices = await Promise.all(deviceSnapshots.map(createDevice));

  /** Adds a device and its own radio. `radioState` is passed to `mesh.addRadio`. */
  const addDevice = async ({callsign, radioState}) => {
    const radioId = getRadioId(devices.length);
    const controls = {position: getInitialPosition(devices.length)};
    mesh.addRadio({id: radioId, ...radioState});
    const device = await createDevice({radioId, callsign, controls});
    devices.push(device);
    return device;
  };

  const getSnapshot = () => ({
    time: clock.getTime(),
    lossRate: mesh.getLossRate(),
    radios: mesh.getRadios().map(radio => radio.getState()),
    devices: devices.map(device => device.getSnapshot()),
  });

  return {clock, random, mesh, devices, addDevice, getSnapshot};
};
