import keyBy from 'lodash/keyBy';
import once from 'lodash/once';

import {migrateSchema} from '../../src/database/migrations';
import {encodeJoinCard} from '../../src/protocol/joinCard';
import {generateIdentity} from '../../src/protocol/keys';
import {createCore} from '../../src/runtime/core';
import {MINUTE_MS} from '../../src/timeUnits';
import {createCoreServices, exchangeJoinCodes, pairRadio} from '../fakes/coreServices';
import {createLegacyPack} from '../fakes/legacyPack';
import {createMesh} from '../fakes/mesh/mesh';
import {createSeededRandom, seedSecureRandom} from '../fakes/seededRandom';
import {createSqlJsDatabase} from '../fakes/sqlJsDatabase';
import {createVirtualClock} from '../fakes/virtualClock';
import {phoneDatabases} from './phoneDatabases';
import {startTestPhone} from './testPhone';

const CALLSIGNS = ['Ana', 'Ben', 'Cleo', 'Dario', 'Edda', 'Finn', 'Greta', 'Hugo'];
export const CORE_PHONE = {createServices: createCoreServices, createInstance: createCore};

/** Resolves with an empty file of the current schema, so that no test phone has to migrate. */
const getEmptyDatabaseFile = once(async () => {
  const database = createSqlJsDatabase();
  await database.open();
  migrateSchema(database);
  return database.exportFile();
});

/** A lossless simulated mesh in virtual time. Keys and jitter repeat for the same `seed`. */
export const createTestWorld = ({seed = 1} = {}) => {
  seedSecureRandom(seed);
  const clock = createVirtualClock();
  const random = createSeededRandom(seed);
  const mesh = createMesh({clock, random});
  const phones = [];

  /** `prepareServices(services)` runs before the phone starts. */
  const addPhone = async (options = {}) => {
    const {type = CORE_PHONE, isPaired = true, radioState, prepareServices, locale} = options;
    const callsign = options.callsign ?? CALLSIGNS[phones.length];
    const radio = mesh.addRadio({id: `a${phones.length}00`, ...radioState});
    const databaseBytes = await getEmptyDatabaseFile();
    const services = type.createServices({mesh, clock, random, locale, databaseBytes});
    phoneDatabases.push({...services.database});
    await prepareServices?.(services);

    const phone = await startTestPhone({...type, services, radio, callsign});
    phones.push(phone);
    if (isPaired) {
      await pairRadio(phone.core, radio);
    }
    return phone;
  };

  const selectPack = async (phone, packId) => {
    phone.packId = packId;
    phone.nodeId = (await phone.getPack()).ownNodeId;
  };

  const joinPack = async (joiner, commander) => {
    const {packId} = commander;
    const {callsign} = joiner;
    await exchangeJoinCodes({
      commander: commander.messaging,
      joiner: joiner.messaging,
      packId,
      callsign,
    });
    await selectPack(joiner, packId);
  };

  /** The first phone creates the pack. Returns once every phone knows every member. */
  const formPack = async ([commander, ...joiners], name = 'Ridge') => {
    const {callsign} = commander;
    await selectPack(commander, await commander.messaging.createPack({name, callsign}));
    for (const joiner of joiners) {
      await joinPack(joiner, commander);
    }
    await clock.advanceTime(3 * MINUTE_MS);
  };

  /** Returns the QR text of a join card that belongs to no phone. */
  const createCardText = callsign =>
    encodeJoinCard({...generateIdentity(), callsign, expiresAt: clock.getTime() + 10 * MINUTE_MS});

  /** Admits members without phones until the pack has `memberCount`. */
  const fillPack = async (commander, memberCount) => {
    for (let count = (await commander.getPack()).memberCount; count < memberCount; count++) {
      const qrText = createCardText(`Hiker ${count + 1}`);
      await commander.messaging.admitMember({packId: commander.packId, qrText});
    }
  };

  return {
    clock,
    random,
    mesh,
    phones,
    advanceTime: clock.advanceTime,
    addPhone,
    selectPack,
    joinPack,
    formPack,
    createCardText,
    fillPack,
  };
};

const addPhoneNames = simulation => ({
  ...simulation,
  ...keyBy(simulation.phones, phone => phone.callsign.toLowerCase()),
});

/** A simulation whose `phones`, also named `ana`, `ben` and so on, form "Ridge". Ana is its commander. */
export const createTestPack = async ({memberCount, seed, ...phoneOptions}) => {
  const simulation = createTestWorld({seed});
  for (let index = 0; index < memberCount; index++) {
    await simulation.addPhone(phoneOptions);
  }
  await simulation.formPack(simulation.phones);
  return addPhoneNames(simulation);
};

/** Like `createTestPack`, but each phone has migrated "Ridge" from a schema 1 database. */
export const createLegacyTestPack = async ({memberCount, ...phoneOptions}) => {
  const simulation = createTestWorld();
  for (let index = 0; index < memberCount; index++) {
    const phone = await simulation.addPhone(phoneOptions);
    await phone.stop();
    await phone.core.connection.deleteFile();
  }
  const {packId} = await createLegacyPack({name: 'Ridge', members: simulation.phones});
  for (const phone of simulation.phones) {
    await phone.start();
    await simulation.selectPack(phone, packId);
  }
  await simulation.advanceTime(MINUTE_MS);
  return addPhoneNames(simulation);
};
