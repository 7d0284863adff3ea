import {packTable, roleOperationTable} from '../../database/packs';
import {generateIdentity, generatePackId, generatePackKey} from '../../protocol/keys';
import {MAX_CALLSIGN_LENGTH, MAX_PACK_NAME_LENGTH} from '../../protocol/limits';
import {parseName} from '../../protocol/userText';
import {createMembership} from '../keyring';
import {refreshRoster} from './rosterStore';

export const insertPack = (transaction, {packId, nodeId}, {name, operations}) => {
  const {now} = transaction;
  packTable.insertRow(transaction, {
    id: packId,
    name,
    ownNodeId: nodeId,
    createdAt: now,
    lastActivityAt: now,
  });
  for (const operation of operations) {
    roleOperationTable.upsertRow(transaction, {packId, ...operation});
  }
  refreshRoster(transaction, packId);
};

/** Resolves with the id of the new pack, whose creator is its first commander. */
export const createPack = async (keyring, input) => {
  const name = parseName(input.name, MAX_PACK_NAME_LENGTH);
  const callsign = parseName(input.callsign, MAX_CALLSIGN_LENGTH);
  const membership = createMembership({
    packId: generatePackId(),
    packKey: generatePackKey(),
    ...generateIdentity(),
  });
  const createOperation = {
    type: 'create',
    signerNodeId: membership.nodeId,
    sequence: 0,
    counter: 0,
    targetNodeId: membership.nodeId,
    publicKey: membership.publicKey,
    callsign,
  };

  await keyring.addMembership(membership, transaction =>
    insertPack(transaction, membership, {name, operations: [createOperation]}),
  );
  return membership.packId;
};
