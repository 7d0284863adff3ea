import {concatBytes} from '@noble/hashes/utils.js';
import {Mutex} from 'async-mutex';
import memoize from 'lodash/memoize';
import noop from 'lodash/noop';
import zip from 'lodash/zip';

import AppError, {wrapError} from '../../AppError';
import {listDepartures} from '../../database/departures';
import {listPacks} from '../../database/packs';
import {deriveBuzzerKey} from '../../protocol/buzzer';
import {
  getCardSecretName,
  getDepartureSecretName,
  getPackSecretName,
  listUsedSecretNames,
} from '../../database/secretNames';
import {derivePairwiseKey} from '../../protocol/directMessage';
import {getNodeId, KEY_BYTES} from '../../protocol/keys';

const throwKeychainError = error => {
  throw wrapError('KEYCHAIN_FAILED', error);
};

/**
 * This phone's keys for one pack.
 *
 * @typedef {object} Membership
 * @property {string} packId
 * @property {number} nodeId
 * @property {Uint8Array} packKey
 * @property {Uint8Array} buzzerKey
 * @property {Uint8Array} secretKey
 * @property {Uint8Array} publicKey
 * @property {(member: MemberRow) => Uint8Array} getPairwiseKey The key of direct messages.
 */

/** @returns {Membership} */
export const createMembership = ({packId, packKey, secretKey, publicKey}) => ({
  packId,
  packKey,
  secretKey,
  publicKey,
  buzzerKey: deriveBuzzerKey(packKey),
  nodeId: getNodeId(publicKey),
  getPairwiseKey: memoize(
    member => derivePairwiseKey({secretKey, publicKey}, member.publicKey),
    member => member.nodeId,
  ),
});

const parseMembership = (packId, secret) =>
  createMembership({
    packId,
    packKey: secret.slice(0, KEY_BYTES),
    secretKey: secret.slice(KEY_BYTES, 2 * KEY_BYTES),
    publicKey: secret.slice(2 * KEY_BYTES),
  });

/**
 * Keeps the keychain consistent with the database. A secret is written before its row and deleted
 * after it, so an interruption leaves at most an unused secret, which the next start deletes.
 */
export const createKeyring = ({secureStorage, logger, runTransaction, reportFailure}) => {
  const membershipsByPackId = new Map();
  // Of a pack that was left, only the pack key stays, until a member has the departure.
  let departureKeysByPackId = new Map();
  const mutex = new Mutex();
  let hasUnreadableSecrets = false;

  const getSecret = name => secureStorage.getSecret(name).catch(throwKeychainError);

  const deleteUnusedSecrets = async () => {
    const usedNames = await runTransaction(listUsedSecretNames);
    const storedNames = await secureStorage.listSecretNames().catch(throwKeychainError);
    for (const name of storedNames.filter(storedName => !usedNames.includes(storedName))) {
      await secureStorage.deleteSecret(name).catch(throwKeychainError);
    }
  };

  const commitChange = (newSecret, changeRows) =>
    mutex.runExclusive(async () => {
      if (newSecret) {
        await secureStorage.setSecret(newSecret.name, newSecret.bytes).catch(throwKeychainError);
      }
      const result = await runTransaction(changeRows);
      await deleteUnusedSecrets().catch(reportFailure);
      return result;
    });

  /** A pack whose secret cannot be read stays without a membership, and stops no other pack. */
  const readMemberships = async (packs, onError) => {
    hasUnreadableSecrets = false;
    for (const pack of packs) {
      try {
        const secret = await getSecret(getPackSecretName(pack.id, pack.ownNodeId));
        if (secret) {
          membershipsByPackId.set(pack.id, parseMembership(pack.id, secret));
        }
      } catch (error) {
        hasUnreadableSecrets = true;
        onError(error);
      }
    }
  };

  const readDepartureKeys = async onError => {
    try {
      const packIds = (await runTransaction(listDepartures)).map(({packId}) => packId);
      const keys = await Promise.all(packIds.map(getDepartureSecretName).map(getSecret));
      departureKeysByPackId = new Map(zip(packIds, keys));
    } catch (error) {
      hasUnreadableSecrets = true;
      onError(error);
    }
  };

  const loadMemberships = async () => {
    await readMemberships(await commitChange(null, listPacks), logger.logError);
    await readDepartureKeys(logger.logError);
  };

  const unloadMemberships = () => {
    membershipsByPackId.clear();
    departureKeysByPackId.clear();
  };

  /** A keychain error can be temporary. `loadMemberships` has already logged it. */
  const retryUnreadableSecrets = () =>
    mutex.runExclusive(async () => {
      if (!hasUnreadableSecrets) {
        return;
      }
      const packs = (await runTransaction(listPacks)).filter(
        ({id}) => !membershipsByPackId.has(id),
      );
      await readMemberships(packs, noop);
      await readDepartureKeys(noop);
      await runTransaction(transaction => {
        packs.forEach(pack => transaction.reportChange('packChanged', pack.id));
        transaction.reportChange('outboxChanged');
      });
    });

  const addMembership = (membership, insertRows) => {
    const {packId, nodeId, packKey, secretKey, publicKey} = membership;
    const bytes = concatBytes(packKey, secretKey, publicKey);
    return commitChange({name: getPackSecretName(packId, nodeId), bytes}, transaction => {
      transaction.afterCommit(() => membershipsByPackId.set(packId, membership));
      return insertRows(transaction);
    });
  };

  const removeMembership = async (packId, deleteRows) => {
    const packKey = membershipsByPackId.get(packId)?.packKey;
    const departureSecret = packKey && {name: getDepartureSecretName(packId), bytes: packKey};
    await commitChange(departureSecret, transaction => {
      transaction.afterCommit(() => {
        membershipsByPackId.delete(packId);
        departureKeysByPackId.set(packId, packKey);
      });
      deleteRows(transaction);
    });
    await readDepartureKeys(logger.logError);
  };

  const changeDepartures = async changeRows => {
    await commitChange(null, changeRows);
    await readDepartureKeys(logger.logError);
  };

  const getMembership = packId => {
    if (!membershipsByPackId.has(packId)) {
      throw new AppError('PACK_KEYS_MISSING', `the keychain has no keys for pack ${packId}`);
    }
    return membershipsByPackId.get(packId);
  };

  return {
    loadMemberships,
    retryUnreadableSecrets,
    unloadMemberships,
    addMembership,
    removeMembership,
    changeDepartures,
    findDepartureKey: packId => departureKeysByPackId.get(packId),
    getMembership,
    findMembership: packId => membershipsByPackId.get(packId) ?? null,
    listMemberships: () => [...membershipsByPackId.values()],
    addCardKey: ({nodeId, secretKey}, insertRows) =>
      commitChange({name: getCardSecretName(nodeId), bytes: secretKey}, insertRows),
    findCardKey: nodeId => getSecret(getCardSecretName(nodeId)),
  };
};
