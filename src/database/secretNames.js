import {listDepartures} from './departures';
import {listJoinCards} from './joinCodes';
import {listPacks} from './packs';
import {insertRow, queryRows} from './rows';

const PACK_SECRET_PREFIX = 'pack.';

export const getPackSecretName = (packId, nodeId) => `${PACK_SECRET_PREFIX}${packId}.${nodeId}`;

export const getCardSecretName = nodeId => `joinCard.${nodeId}`;

export const getDepartureSecretName = packId => `departure.${packId}`;

/** Returns the names of the keychain's secrets that must not be deleted. */
export const listUsedSecretNames = transaction => [
  ...listPacks(transaction).map(pack => getPackSecretName(pack.id, pack.ownNodeId)),
  ...listJoinCards(transaction).map(card => getCardSecretName(card.nodeId)),
  ...listDepartures(transaction).map(departure => getDepartureSecretName(departure.packId)),
  ...queryRows(transaction, 'SELECT name FROM retainedSecrets').map(row => row.name),
];

/** Protects the pack secrets in `storedNames` whose rows are lost, and returns their count. */
export const retainOrphanedSecrets = (transaction, storedNames) => {
  const usedNames = listUsedSecretNames(transaction);
  const orphanedNames = storedNames.filter(
    name => name.startsWith(PACK_SECRET_PREFIX) && !usedNames.includes(name),
  );
  orphanedNames.forEach(name => insertRow(transaction, 'retainedSecrets', {name}));
  return orphanedNames.length;
};
