import {concatBytes} from '@noble/hashes/utils.js';

import {CREATE_MESSAGING_SCHEMA} from '../../src/database/migrations/createMessagingSchema';
import {insertRow} from '../../src/database/rows';
import {generateIdentity, generatePackId, generatePackKey} from '../../src/protocol/keys';

const writePhone = async ({database, secureStorage, clock}, pack, identity) => {
  const {packId, packKey, name, members} = pack;
  const now = clock.getTime();
  await database.open();
  [...CREATE_MESSAGING_SCHEMA, 'PRAGMA user_version = 1'].forEach(sql => database.execute(sql));

  const ownNodeId = identity.nodeId;
  insertRow(database, 'packs', {id: packId, name, ownNodeId, createdAt: now, lastActivityAt: now});
  members.forEach(({nodeId, callsign, publicKey}, joinIndex) => {
    const row = {packId, nodeId, joinIndex, callsign, publicKey, status: 'active', joinedAt: now};
    insertRow(database, 'members', row);
  });

  const secret = concatBytes(packKey, identity.secretKey, identity.publicKey);
  await secureStorage.setSecret(`pack.${packId}.${ownNodeId}`, secret);
};

/**
 * Writes a schema 1 database and its keys for each of `members` ({callsign, services}) that has
 * `services`. Call it before those phones start. Resolves with {packId, nodeIds}.
 */
export const createLegacyPack = async ({name, members: memberOptions}) => {
  const members = memberOptions.map(member => ({...member, ...generateIdentity()}));
  const pack = {packId: generatePackId(), packKey: generatePackKey(), name, members};
  for (const member of members.filter(({services}) => services)) {
    await writePhone(member.services, pack, member);
  }
  return {packId: pack.packId, nodeIds: members.map(member => member.nodeId)};
};
