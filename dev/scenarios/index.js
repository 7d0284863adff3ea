import {MAX_PHONE_COUNT} from '../simulation/radios';
import {startSimulatedMember} from '../simulation/simulatedMember';
import {createSimulation} from '../simulation/simulation';
import {buildFullPack} from './fullPack';
import {buildLegacyPack} from './legacy';
import {addPairedPhones, getLocalTime} from './scenarioSteps';
import {buildTrip} from './trip';

const UNASKED_PERMISSIONS = {
  bluetooth: 'denied',
  camera: 'denied',
  microphone: 'denied',
  location: 'denied',
  notifications: 'denied',
};

const buildFreshInstall = async simulation => {
  while (simulation.devices.length < MAX_PHONE_COUNT) {
    const device = await simulation.addDevice({radioState: {role: null}});
    device.setControls({permissions: UNASKED_PERMISSIONS});
  }
};

const buildEmptyPack = async simulation => {
  await addPairedPhones(simulation);
  const {messaging} = await startSimulatedMember(simulation, simulation.devices[0]);
  await messaging.createPack({name: 'Ridge', callsign: 'Lena'});
};

export const DEFAULT_SCENARIO_NAME = 'fresh';

export const SCENARIOS = {
  fresh: {
    title: 'Fresh install',
    description: 'New phones and factory radios',
    icon: 'cellphone',
    hints: [
      'On each phone, press Pair radio and choose the strongest signal.',
      'On one, create a pack, open Pack and press Add member. On the other, press Join pack.',
      'The camera reads the card on another phone. With one phone, scan a simulated card.',
      'Send a text and watch its delivery meter fill.',
    ],
    getStartTime: Date.now,
    build: buildFreshInstall,
  },
  paired: {
    title: 'Radio paired',
    description: 'Ready to create or join a pack',
    icon: 'radio-handheld',
    hints: [
      'Create a pack on one phone and join it on another.',
      'With one phone, press Join pack and scan a simulated welcome.',
    ],
    getStartTime: () => getLocalTime('09:41'),
    build: addPairedPhones,
  },
  alone: {
    title: 'Empty pack',
    description: 'A commander with no members yet',
    icon: 'account-outline',
    hints: [
      'Press Continue, open Pack and press Add member.',
      'Or add a few simulated members under Members, then send a text.',
    ],
    getStartTime: () => getLocalTime('09:41'),
    build: buildEmptyPack,
  },
  trip: {
    title: 'Mountain trip',
    description: 'Seven people and a morning’s chat',
    icon: 'image-filter-hdr',
    hints: [
      'Press Continue, play Mara’s voice note and open the map.',
      'Switch the radio off under Phone, send a text and switch it on again.',
      'Bring Teo into range under Members, then advance time. He catches up.',
      'Hold SOS, or have a member raise one.',
    ],
    getStartTime: () => getLocalTime('07:50'),
    build: buildTrip,
  },
  legacy: {
    title: 'Legacy pack',
    description: 'Data from the first version of the app',
    icon: 'history',
    hints: [
      'Press Continue and open Pack. It has no roles and no member actions.',
      'Send a text. Messaging works as before.',
    ],
    getStartTime: () => getLocalTime('09:41'),
    build: buildLegacyPack,
  },
  'full-pack': {
    title: 'Full pack',
    description: '64 members and two days of history',
    icon: 'account-group-outline',
    hints: [
      'Press Continue and scroll back through the history.',
      'Try to add a 65th member.',
      'Only four members are running, so a new text reaches 3 of 63.',
    ],
    getStartTime: () => getLocalTime('08:00', {daysAgo: 1}),
    build: buildFullPack,
  },
};

/** Plays the scenario in virtual time, with no screens, and returns its snapshot. */
export const buildScenario = async name => {
  const {getStartTime, build} = SCENARIOS[name];
  const simulation = await createSimulation({time: getStartTime()});
  await build(simulation);
  // Lets open transactions commit.
  await simulation.clock.advanceTime(0);
  return simulation.getSnapshot();
};
