import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import uniqWith from 'lodash/uniqWith';

import {deleteAllData} from '../../../src/redux/app';
import {createLegacyPack} from '../../fakes/legacyPack';
import {APP_PHONE} from '../../support/appPhone';
import {makeCrashable} from '../../support/crashableServices';
import {dumpTables} from '../../support/testStorage';
import {createTestPack, createTestWorld} from '../../support/testWorld';

const type = makeCrashable(APP_PHONE);

const readStoredState = async phone => {
  const packs = await phone.messaging.listPacks();
  const secretNames = await phone.services.secureStorage.listSecretNames();
  return {
    appStatus: phone.runtime.store.getState().app.status,
    memberCounts: packs.map(pack => pack.memberCount),
    secretTypes: secretNames.map(name => name.split('.')[0]),
    departureMessageCount: dumpTables(phone).departureMessages.length,
  };
};

/**
 * Kills the process at each step of an action in turn, restarts the phone, and returns the
 * distinct states that result. `prepareAction` resolves with {simulation, phone, runAction}.
 */
const listStatesAfterCrashes = async prepareAction => {
  const states = [];
  for (let stepCount = 0, hasCrashed = true; hasCrashed; stepCount++) {
    const {simulation, phone, runAction} = await prepareAction();
    phone.radio.setPower(false);
    await simulation.advanceTime(0);
    phone.runtime.killAfterSteps(stepCount);
    runAction().catch(noop);
    await simulation.advanceTime(0);

    hasCrashed = phone.runtime.isDead();
    phone.runtime.killAfterSteps(Infinity);
    await (hasCrashed ? phone.start() : phone.restart());
    states.push(await readStoredState(phone));
  }
  return uniqWith(states, isEqual);
};

const EMPTY = {appStatus: 'ready', memberCounts: [], secretTypes: [], departureMessageCount: 0};
const createPackState = memberCount => ({
  ...EMPTY,
  memberCounts: [memberCount],
  secretTypes: ['pack'],
});

// The card's key stays, for the welcome of another pack.
const JOINED = {...createPackState(2), secretTypes: ['joinCard', 'pack']};

test('an interrupted creation leaves no pack or a whole one', async () => {
  const states = await listStatesAfterCrashes(async () => {
    const simulation = createTestWorld();
    const phone = await simulation.addPhone({type});
    return {
      simulation,
      phone,
      runAction: () => phone.messaging.createPack({name: 'Ridge', callsign: 'Ana'}),
    };
  });

  expect(states).toEqual([EMPTY, createPackState(1)]);
});

test('an interrupted join leaves the card’s key or a whole pack', async () => {
  const states = await listStatesAfterCrashes(async () => {
    const simulation = await createTestPack({memberCount: 1});
    const [{messaging: commander, packId}] = simulation.phones;
    const phone = await simulation.addPhone({type});
    const {qrText} = await phone.messaging.createJoinCard({callsign: 'Ben'});
    const welcome = await commander.admitMember({packId, qrText});
    return {simulation, phone, runAction: () => phone.messaging.scanWelcome(welcome)};
  });

  expect(states).toEqual([{...EMPTY, secretTypes: ['joinCard']}, JOINED]);
});

test('an interrupted departure leaves the whole pack or only the message that announces it', async () => {
  const states = await listStatesAfterCrashes(async () => {
    const simulation = await createTestPack({memberCount: 2, type});
    const [, phone] = simulation.phones;
    return {simulation, phone, runAction: () => phone.messaging.leavePack({packId: phone.packId})};
  });

  expect(states).toEqual([
    JOINED,
    {...EMPTY, secretTypes: ['departure'], departureMessageCount: 1},
  ]);
});

test('an interrupted migration is completed by the next start', async () => {
  const states = await listStatesAfterCrashes(async () => {
    const simulation = createTestWorld();
    const phone = await simulation.addPhone({type});
    await phone.stop();
    await phone.core.connection.deleteFile();
    await createLegacyPack({name: 'Ridge', members: [phone, {callsign: 'Ben'}]});
    return {simulation, phone, runAction: phone.runtime.start};
  });

  expect(states).toEqual([createPackState(2)]);
});

test('an interrupted “Delete all data” leaves everything or nothing', async () => {
  const states = await listStatesAfterCrashes(async () => {
    const simulation = await createTestPack({memberCount: 1, type});
    const [phone] = simulation.phones;
    return {simulation, phone, runAction: () => phone.runtime.store.dispatch(deleteAllData())};
  });

  expect(states).toEqual([createPackState(1), EMPTY]);
});
