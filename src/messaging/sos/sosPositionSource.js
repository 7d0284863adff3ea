import {listPacks} from '../../database/packs';
import {savePosition} from '../../database/positions';
import {reportSosChange} from '../../database/sosEvents';
import {encodeEnvelope} from '../../protocol/envelope';
import {encodeContent} from '../../protocol/messageContent';
import {createPosition} from '../../protocol/positionBody';
import {MINUTE_MS} from '../../timeUnits';
import {findOwnOpenSos, listConfirmations} from '../content/sos';
import {sealTransientFrame} from '../log/messageLog';
import {getSenderKey} from '../log/senders';
import {getRemainingMs} from '../transmission/elapsedTime';
import {TrafficClass} from '../transmission/trafficClasses';

const SOS_POSITION_INTERVAL_MS = 2 * MINUTE_MS;
const FIX_POLL_INTERVAL_MS = MINUTE_MS / 12;

const findConfirmedOwnSos = (transaction, packId) => {
  const sos = findOwnOpenSos(transaction, packId);
  return sos && listConfirmations(transaction, sos).length > 0 ? sos : null;
};

/** A confirmation stops the repeats of an SOS. This FrameSource then sends each new fix. */
export const createSosPositionSource = ({keyring, getLatestFix}) => {
  const lastSentByPackId = new Map();

  const recordFixSent = (transaction, packId, fix) => {
    lastSentByPackId.set(packId, {sentAt: transaction.now, fixedAt: fix.fixedAt});
    const sos = findConfirmedOwnSos(transaction, packId);
    if (sos) {
      savePosition(transaction, getSenderKey(sos), fix);
      reportSosChange(transaction, sos);
    }
  };

  const preparePosition = (transaction, packId, fix) => {
    const {now} = transaction;
    const {kind, body} = encodeContent({type: 'position', position: createPosition(fix, now)});
    const payload = encodeEnvelope({sentAt: now, body});
    return {
      frame: sealTransientFrame(transaction, keyring.getMembership(packId), {kind, payload}),
      recordSent: sentTransaction => recordFixSent(sentTransaction, packId, fix),
    };
  };

  const listPackCandidates = (transaction, pack, fix) => {
    const lastSent = lastSentByPackId.get(pack.id) ?? {sentAt: null, fixedAt: null};
    const isActive = keyring.findMembership(pack.id) && findConfirmedOwnSos(transaction, pack.id);
    if (!isActive) {
      return [];
    }
    const trafficClass = TrafficClass.SOS;
    const remainingMs = getRemainingMs({
      startedAt: lastSent.sentAt,
      intervalMs: SOS_POSITION_INTERVAL_MS,
      now: transaction.now,
    });
    const delayMs =
      !fix || lastSent.fixedAt === fix.fixedAt
        ? Math.max(remainingMs, FIX_POLL_INTERVAL_MS)
        : remainingMs;
    return [
      {trafficClass, delayMs, prepareFrame: () => preparePosition(transaction, pack.id, fix)},
    ];
  };

  const listCandidates = transaction => {
    const fix = getLatestFix();
    const packs = listPacks(transaction);
    return packs.flatMap(pack => listPackCandidates(transaction, pack, fix));
  };

  return {listCandidates};
};
