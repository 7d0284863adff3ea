import fs from 'node:fs';
import path from 'node:path';

import {hexToBytes} from '@noble/hashes/utils.js';

import {createSqlJsDatabase} from '../fakes/sqlJsDatabase';
import {createTestWorld} from './testWorld';

export const readFixture = name =>
  fs.readFileSync(path.join(__dirname, '../../dev/fixtures', name));

/** Adds a phone that starts on the fixture `databaseName` and the keychain `secrets`. */
export const addRestoredPhone = async (simulation, {databaseName, secrets, ...phoneOptions}) => {
  const prepareServices = async services => {
    services.database = createSqlJsDatabase(Uint8Array.from(readFixture(databaseName)));
    for (const [name, hex] of Object.entries(secrets)) {
      await services.secureStorage.setSecret(name, hexToBytes(hex));
    }
  };
  const phone = await simulation.addPhone({...phoneOptions, prepareServices});
  const [pack] = await phone.messaging.listPacks();
  await simulation.selectPack(phone, pack.id);
  return phone;
};

/**
 * Ana, Ben and Cleo have just updated from release 1.0.0, in the state that
 * scripts/generate-pack-fixture.js describes. `releasedFrame` is a phone's last frame before that.
 */
export const createUpgradedPack = async phoneOptions => {
  const {savedAt, phones} = JSON.parse(readFixture('schema-2-pack/pack.json'));
  const simulation = createTestWorld({seed: 2});
  await simulation.advanceTime(savedAt - simulation.clock.getTime());
  for (const {callsign, secrets, lastFrame} of phones) {
    const databaseName = `schema-2-pack/${callsign}.sqlite`;
    const phone = await addRestoredPhone(simulation, {
      ...phoneOptions,
      callsign,
      databaseName,
      secrets,
    });
    phone.releasedFrame = hexToBytes(lastFrame);
  }
  const [ana, ben, cleo] = simulation.phones;
  return {...simulation, ana, ben, cleo};
};
