import {countActiveMembers} from '../../database/members';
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
import {getLiveSharingIntervalMs, isSharingLive} from './liveSharing';

const SOS_POSITION_INTERVAL_MS = 2 * MINUTE_MS;

const findConfirmedOwnSos = (transaction, packId) => {
  const sos = findOwnOpenSos(transaction, packId);
  return sos && listConfirmations(transaction, sos).length > 0 ? sos : null;
};

/** A confirmation stops the repeats of an SOS, so its position then travels as live sharing. */
const getSharingSchedule = (transaction, pack) => {
  if (findConfirmedOwnSos(transaction, pack.id)) {
    return {trafficClass: TrafficClass.SOS, intervalMs: SOS_POSITION_INTERVAL_MS};
  }
  if (isSharingLive(pack, transaction.now)) {
    const intervalMs = getLiveSharingIntervalMs(countActiveMembers(transaction, pack.id));
    return {trafficClass: TrafficClass.LIVE_POSITION, intervalMs};
  }
  return null;
};

/** The frame source for live sharing. It sends only a fix that it has not sent before. */
export const createLivePositionSource = ({keyring, getLatestFix}) => {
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
    const schedule = keyring.findMembership(pack.id) && getSharingSchedule(transaction, pack);
    if (!schedule || lastSent.fixedAt === fix.fixedAt) {
      return [];
    }
    const {trafficClass, intervalMs} = schedule;
    const delayMs = getRemainingMs({startedAt: lastSent.sentAt, intervalMs, now: transaction.now});
    return [
      {trafficClass, delayMs, prepareFrame: () => preparePosition(transaction, pack.id, fix)},
    ];
  };

  const listCandidates = transaction => {
    const fix = getLatestFix();
    const packs = fix ? listPacks(transaction) : [];
    return packs.flatMap(pack => listPackCandidates(transaction, pack, fix));
  };

  return {listCandidates};
};
