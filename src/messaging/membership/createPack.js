import {insertPack} from '../../database/packs';
import {saveRoleOperation} from '../../database/roleOperations';
import {generateIdentity, generatePackId, generatePackKey} from '../../protocol/keys';
import {MAX_CALLSIGN_LENGTH, MAX_PACK_NAME_LENGTH} from '../../protocol/limits';
import {parseName} from '../../protocol/userText';
import {refreshRoster} from '../content/roles';
import {createMembership} from './keyring';

export const storePack = (transaction, {packId, nodeId}, {name, operations}) => {
  insertPack(transaction, {id: packId, name, ownNodeId: nodeId});
  for (const operation of operations) {
    saveRoleOperation(transaction, {packId, ...operation});
  }
  refreshRoster(transaction, packId);
};

/** Resolves with the id of the new pack, whose creator is its first commander. */
export const createPack = async ({keyring}, input) => {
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
    storePack(transaction, membership, {name, operations: [createOperation]}),
  );
  return membership.packId;
};
