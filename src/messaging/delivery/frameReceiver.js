import reject from 'lodash/reject';

import {findSos} from '../../database/sosEvents';
import {getStream, Stream} from '../../protocol/messageId';
import {MessageKind} from '../../protocol/messageKinds';
import {decodeStatus} from '../../protocol/status';
import {MINUTE_MS} from '../../timeUnits';
import {receiveIdConflict, recordClaimedMessage} from '../claims/claims';
import {isSosOutdated} from '../content/sos/sosAttempts';
import {skipPrunedLog} from '../log/prunedLogs';
import {skipTransientSequence} from '../log/transientSequence';

// A request that has waited this long in the radio's buffer has been answered or repeated.
const MAX_REQUEST_AGE_MS = MINUTE_MS;

const isTransient = ({msgId}) => getStream(msgId) === Stream.TRANSIENT;

/** Passes each received frame of one pack to the parts of the protocol. */
export const createFrameReceiver = (context, parts) => {
  const {membership, packId, ownNodeId} = context;
  const {receiptTable, receipts, polls, requests, repairs, logSync, surge, surgeRepair} = parts;
  const {neighbors, presence, heartbeat, positionGossip, reportGossip} = parts;
  const {conflictRelay, statusSender} = parts;

  const recordSenderHeard = (transaction, frame) => {
    neighbors.receiveFrame(frame);
    presence.receiveFrame(transaction, frame);
  };

  const receiveLogFrame = (transaction, frame, reception) => {
    const {outcome, message, isReopened, unblockedMessages = []} = reception;
    const writtenAt = context.getTime() - frame.bufferedMs - (frame.ageMs ?? Infinity);
    repairs.receiveFragment(frame);
    surgeRepair.receiveFragment(frame);
    requests.receiveFragment(transaction, frame, reception);
    if (outcome !== 'dropped' && outcome !== 'duplicate' && !frame.isRepair) {
      recordSenderHeard(transaction, frame);
    }
    surge.recordFragment({...frame, writtenAt});
    if (outcome === 'completed' || outcome === 'duplicate') {
      surgeRepair.addMessage(message, writtenAt);
    }
    if (outcome === 'completed' && frame.isRepair && frame.ageMs !== null) {
      correctAges([{nodeId: frame.senderNodeId, ageMs: frame.ageMs}], frame).forEach(contact =>
        presence.receiveContact(transaction, contact),
      );
    }
    if (outcome === 'completed') {
      logSync.handleLogChange(transaction);
      const record = receiptTable.getRecord(transaction, message);
      // The age in a frame of an SOS is that of its newest attempt.
      if (!frame.isRepair && !record.isUrgent) {
        record.writtenAt = writtenAt;
      }
      receipts.addReceivedMessage(record, frame);
    }
    if (isReopened) {
      heartbeat.advanceHeartbeat();
    }
    for (const unblockedMessage of unblockedMessages) {
      receipts.addReceivedMessage(receiptTable.getRecord(transaction, unblockedMessage), {
        ...frame,
        isRepair: true,
      });
    }
  };

  const receiveClaim = (transaction, claim, frame) => {
    if (recordClaimedMessage(transaction, membership, claim)) {
      requests.reloadLog(transaction, claim, frame);
    }
  };

  const receiveConflictFrame = (transaction, frame) => {
    conflictRelay.receiveConflictFrame(frame);
    receiveIdConflict(transaction, membership, frame).forEach(claim =>
      receiveClaim(transaction, claim, frame),
    );
  };

  const receiveEntry = (transaction, entry, frame) => {
    conflictRelay.receiveEntry(entry, frame);
    const record = receiptTable.findRecord(transaction, entry);
    if (!record) {
      receiveClaim(transaction, entry, frame);
      requests.receiveMissingEntry(entry, frame);
      return;
    }
    const sos = entry.elapsedSeconds > 0 ? findSos(transaction, record.localId) : null;
    if (sos && isSosOutdated(sos, entry)) {
      requests.addUrgentGap(entry, frame);
    }
    const changedNodeIds = receiptTable.mergeReceipts(transaction, record, entry.receipts);
    receipts.receiveEntry(record, entry, frame);
    polls.receiveEntry(transaction, record, entry, changedNodeIds);
    // A member's receipt shows that its phone transmitted after the message was written.
    if (record.writtenAt > -Infinity) {
      const ageMs = context.getTime() - record.writtenAt;
      changedNodeIds
        .filter(isMember)
        .forEach(nodeId => presence.receiveContact(transaction, {nodeId, ageMs}));
    }
  };

  const receiveHead = (transaction, head, frame) => {
    if (!isTransient(head)) {
      receiveClaim(transaction, {...head, digest: null}, frame);
    } else if (head.senderNodeId === ownNodeId) {
      skipTransientSequence(transaction, membership, head.msgId);
    }
  };

  const isMember = nodeId => context.ranking.nodeIds.includes(nodeId);

  /** Keeps the items about members, and adds the time that the frame spent in the radio's buffer. */
  const correctAges = (items, {bufferedMs}) =>
    items
      .filter(({nodeId}) => !context.isRemoved && bufferedMs < Infinity && isMember(nodeId))
      .map(item => ({...item, ageMs: item.ageMs + bufferedMs}));

  /** The message of an entry is still requested, because it may be an SOS. */
  const skipPrunedLogs = (transaction, {heads, entries}) =>
    [...heads, ...entries.map(entry => ({...entry, msgId: entry.msgId - 1}))]
      .filter(({senderNodeId}) => !isMember(senderNodeId))
      .forEach(messageId => skipPrunedLog(transaction, {...messageId, packId}));

  const receiveStatusFrame = (transaction, frame) => {
    const decodedStatus = decodeStatus(frame.data, context.ranking);
    if (!decodedStatus) {
      return;
    }
    const status = {
      ...decodedStatus,
      entries: decodedStatus.entries.filter(entry => !isTransient(entry)),
      requests: frame.bufferedMs < MAX_REQUEST_AGE_MS ? decodedStatus.requests : [],
      contacts: correctAges(decodedStatus.contacts, frame),
      positions: correctAges(decodedStatus.positions, frame),
      reports: correctAges(decodedStatus.reports, frame),
    };
    statusSender.recordRoster(frame.senderNodeId, status.rosterDigest);
    recordSenderHeard(transaction, frame);
    presence.receiveStatus(transaction, status, frame);
    if (status.rosterDigest === context.ranking.digest) {
      skipPrunedLogs(transaction, status);
    }
    status.entries.forEach(entry => receiveEntry(transaction, entry, frame));
    status.heads.forEach(head => receiveHead(transaction, head, frame));
    logSync.receiveStatus(transaction, status, frame);
    requests.receiveStatus(status, frame);
    // An outdated attempt of an SOS would silence the phones that hold the requested one.
    repairs.receiveStatus(
      {...status, requests: reject(status.requests, requests.hasUrgentGap)},
      frame,
    );
    surgeRepair.receiveStatus(status, frame);
    positionGossip.receiveStatus(transaction, status, frame);
    reportGossip.receiveStatus(transaction, status, frame);
    heartbeat.receiveStatus(status, frame);
  };

  /** Two phones may each take the other's statuses for replays, so the correction is read anyway. */
  const receiveStaleFrame = (transaction, frame, newestSequence) => {
    const status =
      frame.kind === MessageKind.STATUS ? decodeStatus(frame.data, context.ranking) : null;
    status?.heads.filter(isTransient).forEach(head => receiveHead(transaction, head, frame));
    logSync.reportStaleFrame(frame, newestSequence);
  };

  return {receiveLogFrame, receiveStatusFrame, receiveConflictFrame, receiveStaleFrame};
};
