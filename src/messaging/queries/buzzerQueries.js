import orderBy from 'lodash/orderBy';

import {findMember} from '../../database/members';
import {listPacks} from '../../database/packs';
import {findSos, hasSosId} from '../../database/sosEvents';
import {
  decodeTriggerPayload,
  encodeTriggerPayload,
  MAX_BUZZER_KEY_COUNT,
} from '../../protocol/buzzer';
import {isActive} from '../../protocol/roster';
import {listOwnOpenSos} from '../content/sos/sosState';

/**
 * Lists the buzzer keys that the own radio needs: first those of the packs with an own open SOS,
 * which a former member can also have, then those of the most recently active packs.
 */
export const listBuzzerKeys = (transaction, keyring) => {
  const ownSosEvents = listOwnOpenSos(transaction);
  const hasOwnSos = pack => ownSosEvents.some(sos => sos.packId === pack.id);
  const isActiveMember = pack =>
    isActive(findMember(transaction, {packId: pack.id, nodeId: pack.ownNodeId}));
  const packs = listPacks(transaction).filter(
    pack => keyring.findMembership(pack.id) && (isActiveMember(pack) || hasOwnSos(pack)),
  );
  return orderBy(packs, [hasOwnSos, 'lastActivityAt'], ['desc', 'desc'])
    .slice(0, MAX_BUZZER_KEY_COUNT)
    .map(pack => keyring.getMembership(pack.id).buzzerKey);
};

/** Returns the Trigger of the own SOS `localId`, or null if its pack has been deleted. */
export const findTrigger = (transaction, keyring, localId) => {
  const sos = findSos(transaction, localId);
  return (
    sos && {
      key: keyring.getMembership(sos.packId).buzzerKey,
      payload: encodeTriggerPayload(sos.sosId),
    }
  );
};

/** Whether the SOS that a trigger's `payload` names is stored, open or ended. */
export const hasTriggeredSos = (transaction, payload) => {
  const sosId = decodeTriggerPayload(payload);
  return sosId !== null && hasSosId(transaction, sosId);
};
