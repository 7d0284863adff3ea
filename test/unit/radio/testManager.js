import {createRadioManager} from '../../../src/radio/radioManager';
import {createScheduler} from '../../../src/runtime/scheduler';
import {createMemorySettingsStorage} from '../../fakes/memoryStorage';
import {createFirmwareLink} from '../../fakes/mesh/firmwareLink';
import {createMesh} from '../../fakes/mesh/mesh';
import {createSeededRandom} from '../../fakes/seededRandom';
import {createOffsetClock, createVirtualClock} from '../../fakes/virtualClock';
import {recordEvents} from './recordEvents';

export const OWN_RADIO = {id: 'own', name: 'Meshtastic_ab12'};
export const SPARE_RADIO = {id: 'spare', name: 'Meshtastic_cd34'};
export const FRAME = Uint8Array.of(1, 2, 3);
export const WRITE_OPTIONS = {hopLimit: 3, isUrgent: false};

/** Lets promises settle without firing a timer. */
export const flushPromises = () => new Promise(resolve => setImmediate(resolve));

/** A started manager with nothing paired. OWN_RADIO is set up; SPARE_RADIO is new by default. */
export const createTestManager = async (spareRadioState = {}) => {
  const clock = createVirtualClock();
  const phoneClock = createOffsetClock(clock);
  const scheduler = createScheduler(phoneClock);
  const mesh = createMesh({clock, random: createSeededRandom(1)});
  const ownRadio = mesh.addRadio(OWN_RADIO);
  const spareRadio = mesh.addRadio({...SPARE_RADIO, role: null, ...spareRadioState});
  const radioLink = createFirmwareLink({mesh, clock});
  const settingsStorage = createMemorySettingsStorage();
  const manager = createRadioManager({radioLink, settingsStorage, scheduler, clock: phoneClock});
  await manager.start();
  return {
    manager,
    mesh,
    radioLink,
    settingsStorage,
    scheduler,
    clock,
    phoneClock,
    ownRadio,
    spareRadio,
  };
};

/** Like createTestManager, connected to OWN_RADIO. `events` holds what is emitted from then on. */
export const createPairedManager = async spareRadioState => {
  const context = await createTestManager(spareRadioState);
  await context.manager.connectCandidate(OWN_RADIO);
  await context.manager.adoptCandidate();
  const eventNames = ['change', 'connect', 'disconnect', 'frame', 'telemetry'];
  return {...context, events: recordEvents(context.manager, eventNames)};
};

export const restartManager = async manager => {
  await manager.stop();
  await manager.start();
  await flushPromises();
};

/**
 * A paired manager whose candidate is SPARE_RADIO, with its RadioInfo in `info`.
 * `setUp(role, options)` runs a set-up to its end.
 */
export const createManagerWithCandidate = async spareRadioState => {
  const context = await createPairedManager(spareRadioState);
  const {manager, clock} = context;
  const info = await manager.connectCandidate(SPARE_RADIO);
  await flushPromises();
  const setUp = (role, options) => clock.advanceUntilSettled(manager.setUpCandidate(role, options));
  return {...context, info, setUp};
};
