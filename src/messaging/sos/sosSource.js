import {updateMessage} from '../../database/messages';
import {findSos, updateSos} from '../../database/sosEvents';
import {selectBetterFix} from '../../maps/geometry/fixes';
import {encodeEnvelope} from '../../protocol/envelope';
import {createPosition} from '../../protocol/positionBody';
import {encodeSosBody} from '../../protocol/sosBody';
import {getElapsedSeconds, getNextAttemptTime, MAX_LEAD_MS} from '../content/sos/sosSchedule';
import {isOpenSos, listOwnOpenSos, SosState} from '../content/sos/sosState';
import {sealMessageFragment} from '../log/messageLog';
import {addRecipients, sealMessage} from '../outbox/messageSealing';
import {TrafficClass} from '../transmission/trafficClasses';

/** Once the SOS is confirmed, its frames are position updates and no longer count as attempts. */
const getNextAttemptCount = ({state, attemptCount}) =>
  state === SosState.ACTIVE ? attemptCount + 1 : Math.max(1, attemptCount);

/** The FrameSource that sends each own open SOS, with the best known position. */
export const createSosSource = ({keyring, getLatestFix, getBatteryPct, random, onMessageSent}) => {
  const recordAttempt = (transaction, preparedSos, {columns, messageColumns}) => {
    const sos = findSos(transaction, preparedSos.localId);
    if (!sos || !isOpenSos(sos)) {
      return;
    }
    updateSos(transaction, sos, {
      ...columns,
      firstFix: sos.firstFix ?? columns.fix,
      unsentFix: null,
      earlyFrameCount: Math.max(0, sos.earlyFrameCount - 1),
      leadMs: sos.earlyFrameCount > 0 ? 0 : sos.nextLeadMs,
      nextLeadMs: Math.floor(random.getFloat() * MAX_LEAD_MS),
    });
    const message = updateMessage(transaction, sos, {
      ...messageColumns,
      status: 'sent',
      sentFragmentCount: 1,
    });
    // A member who has joined since the last attempt is a recipient too.
    addRecipients(transaction, message);
    if (sos.status === 'queued') {
      onMessageSent(transaction, keyring.getMembership(sos.packId), message);
    }
  };

  /** Only the first attempt writes before it is sent, so the later ones also go out on a full disk. */
  const prepareAttempt = (transaction, unsealedSos) => {
    const {now} = transaction;
    const membership = keyring.getMembership(unsealedSos.packId);
    const sos = unsealedSos.payload
      ? unsealedSos
      : sealMessage(transaction, membership, unsealedSos);
    const fix = selectBetterFix(sos.unsentFix ?? sos.fix, getLatestFix(), now);
    const columns = {
      attemptCount: getNextAttemptCount(sos),
      elapsedSeconds: getElapsedSeconds(sos, now),
      lastAttemptAt: now,
      batteryPct: getBatteryPct(),
      fix,
    };
    const body = encodeSosBody({
      sosId: sos.sosId,
      attempt: columns.attemptCount,
      elapsedSeconds: columns.elapsedSeconds,
      position: fix && createPosition(fix, now),
      cause: sos.cause,
      peopleCount: sos.peopleCount,
      batteryPct: columns.batteryPct,
      isConfirmed: sos.state === SosState.CONFIRMED,
    });
    const messageColumns = {
      body,
      payload: encodeEnvelope({...sos, sentAt: now, body}),
      writtenAt: now,
    };
    return {
      frame: sealMessageFragment(transaction, membership, {...sos, ...messageColumns}, 0),
      recordSent: sentTransaction => recordAttempt(sentTransaction, sos, {columns, messageColumns}),
    };
  };

  const listCandidates = transaction => {
    const copies = listOwnOpenSos(transaction).filter(sos => keyring.findMembership(sos.packId));
    return copies.map(sos => ({
      trafficClass: TrafficClass.SOS,
      delayMs: getNextAttemptTime(sos, copies, transaction.now) - transaction.now,
      prepareFrame: () => prepareAttempt(transaction, sos),
    }));
  };

  return {listCandidates};
};
