import {updateMessage} from '../../database/messages';
import {findSos, listOpenSos, updateSosEvent} from '../../database/sosEvents';
import {encodeEnvelope} from '../../protocol/envelope';
import {SOS_REPEAT_INTERVAL_MS} from '../../protocol/limits';
import {computeMessageDigest} from '../../protocol/messageDigest';
import {Stream} from '../../protocol/messageId';
import {createPosition} from '../../protocol/positionBody';
import {encodeSosBody} from '../../protocol/sosBody';
import {SECOND_MS} from '../../timeUnits';
import {listConfirmations} from '../content/sos';
import {allocateLogMsgId, sealMessageFragment} from '../log/messageLog';
import {addRecipients} from '../outbox/messageSealing';
import {getRemainingMs} from '../transmission/elapsedTime';
import {TrafficClass} from '../transmission/trafficClasses';

const assignMsgId = (transaction, membership, sos, attemptColumns) => {
  const msgId = allocateLogMsgId(transaction, membership, Stream.MESSAGE);
  const digest = computeMessageDigest({kind: sos.kind, payload: attemptColumns.payload});
  return updateMessage(transaction, sos, {...attemptColumns, msgId, digest, fragmentCount: 1});
};

const prepareAttempt = (transaction, {membership, sos, fix, delivery}) => {
  const {now} = transaction;
  const attempt = sos.attemptCount + 1;
  const body = encodeSosBody({
    attempt,
    elapsedSeconds: Math.max(0, Math.floor((now - sos.startedAt) / SECOND_MS)),
    position: fix && createPosition(fix, now),
  });
  const attemptColumns = {
    body,
    payload: encodeEnvelope({sentAt: now, body}),
    writtenAt: now,
    storedAt: now,
  };
  const message =
    sos.msgId === null ? assignMsgId(transaction, membership, sos, attemptColumns) : sos;
  addRecipients(transaction, message);

  // The screens show the stored attempt, so it is stored only once the radio has accepted it.
  const recordSent = sentTransaction => {
    updateSosEvent(sentTransaction, sos, {attemptCount: attempt, lastAttemptAt: now});
    if (!findSos(sentTransaction, sos.localId)?.isEnded) {
      updateMessage(sentTransaction, sos, {
        ...attemptColumns,
        status: 'sent',
        sentFragmentCount: 1,
      });
      updateSosEvent(sentTransaction, sos, {fixedAt: fix?.fixedAt ?? null});
    }
    if (attempt === 1) {
      delivery.handleMessageSent(sentTransaction, membership, message);
    }
  };
  return {
    frame: sealMessageFragment(transaction, membership, {...message, ...attemptColumns}, 0),
    recordSent,
  };
};

/** The frame source that repeats each own SOS until it is confirmed or ended. */
export const createSosSource = ({keyring, delivery, getLatestFix}) => {
  const createCandidate = (transaction, sos) => ({
    trafficClass: TrafficClass.SOS,
    delayMs: getRemainingMs({
      startedAt: sos.lastAttemptAt,
      intervalMs: SOS_REPEAT_INTERVAL_MS,
      now: transaction.now,
    }),
    prepareFrame: () => {
      const membership = keyring.getMembership(sos.packId);
      return prepareAttempt(transaction, {membership, sos, fix: getLatestFix(), delivery});
    },
  });

  const listCandidates = transaction =>
    listOpenSos(transaction)
      .filter(sos => sos.isOwn && keyring.findMembership(sos.packId))
      .filter(sos => listConfirmations(transaction, sos).length === 0)
      .map(sos => createCandidate(transaction, sos));

  return {listCandidates};
};
