import {listAnswerRows} from '../../database/answers';
import {findMessageByMsgId} from '../../database/messages';
import {listAwaitedNodeIds, listReceiptNodeIds, recordReceipt} from '../../database/receipts';
import {limitRevision, PLAIN_RECEIPT_CODE} from '../../protocol/answers';
import {getRecipientNodeId} from '../../protocol/directMessage';
import {UNKNOWN_DISTANCE} from '../../protocol/frame';
import {receiveAnswer} from '../content/answers';
import {getKindRules} from '../content/contentTypes';

const MAX_RECORD_COUNT = 256;

/**
 * What this phone knows of the receipts of one message that it holds. It extends Entry.
 *
 * @typedef {object} ReceiptRecord
 * @property {number} localId
 * @property {boolean} isOwn
 * @property {?number} recipientNodeId Set for a direct message, whose other holders add no receipt.
 * @property {Map<number, number>} forwarded The part of `receipts` that this phone need not send.
 * @property {boolean} hasUplink This phone has heard a phone with a lower `distance` directly.
 * @property {number} lossCount How many relayed polls have lacked one of `receipts`.
 * @property {boolean} hasAnswers An answer has been added since the record was loaded.
 * @property {boolean} wasSent This phone has sent an entry for the message.
 * @property {boolean} isPoll This phone is to pass a poll on.
 * @property {boolean} isBridged A receipt had to be flooded, because no chain of phones led back.
 * @property {number} writtenAt -Infinity unless this phone witnessed the first transmission.
 */

export const getMessageKey = ({senderNodeId, msgId}) => `${senderNodeId}/${msgId}`;

/** Returns whether `receipts` has `code`, or a newer one, for `nodeId`. */
export const hasReceiptCode = (receipts, nodeId, code) => (receipts.get(nodeId) ?? -1) >= code;

export const coversReceipts = (receipts, otherReceipts) => {
  for (const [nodeId, code] of otherReceipts) {
    if (!hasReceiptCode(receipts, nodeId, code)) {
      return false;
    }
  }
  return true;
};

/** The ReceiptRecords of the recently used messages. Own receipts and all answers are also stored. */
export const createReceiptTable = ({packId, ownNodeId}) => {
  const recordsByKey = new Map();

  const readReceipts = (transaction, {localId, senderNodeId, visibility}) => {
    const ownHolderNodeIds = visibility === 'forOtherMember' ? [] : [ownNodeId];
    const holderNodeIds =
      senderNodeId === ownNodeId ? listReceiptNodeIds(transaction, localId) : ownHolderNodeIds;
    return new Map([
      ...holderNodeIds.map(nodeId => [nodeId, PLAIN_RECEIPT_CODE]),
      ...listAnswerRows(transaction, localId).map(({nodeId, code}) => [nodeId, code]),
    ]);
  };

  const createRecord = (transaction, message) => {
    const {localId, senderNodeId, msgId, digest} = message;
    const isOwn = senderNodeId === ownNodeId;
    const receipts = readReceipts(transaction, message);
    return {
      localId,
      senderNodeId,
      msgId,
      digest,
      isOwn,
      isUrgent: Boolean(getKindRules(message.kind).trafficClass.isUrgent),
      elapsedSeconds: 0,
      recipientNodeId: message.isDirect ? getRecipientNodeId(message.payload) : null,
      distance: isOwn ? 0 : UNKNOWN_DISTANCE,
      receipts,
      forwarded: new Map(receipts),
      hasUplink: isOwn,
      lossCount: 0,
      hasAnswers: false,
      wasSent: false,
      isPoll: false,
      isBridged: false,
      writtenAt: -Infinity,
    };
  };

  /** Returns the record of `message`, a MessageRow that is complete. */
  const getRecord = (transaction, message) => {
    const key = getMessageKey(message);
    if (recordsByKey.get(key)?.digest !== message.digest) {
      recordsByKey.set(key, createRecord(transaction, message));
    }
    if (recordsByKey.size > MAX_RECORD_COUNT) {
      const [oldestKey] = recordsByKey.keys();
      recordsByKey.delete(oldestKey);
    }
    const record = recordsByKey.get(key);
    if (record.isOwn) {
      // A reissue, or a joiner during an SOS, makes the meter await a receipt that `record` has.
      listAwaitedNodeIds(transaction, record.localId).forEach(nodeId =>
        record.receipts.delete(nodeId),
      );
    }
    return record;
  };

  /** Returns null unless this phone holds a message with the id and the `digest` of `entry`. */
  const findRecord = (transaction, entry) => {
    const {senderNodeId, msgId, digest} = entry;
    const record = recordsByKey.get(getMessageKey(entry));
    // An own message may have been reissued under another id since its record was made.
    if (record?.digest === digest && !record.isOwn) {
      return record;
    }
    const message = findMessageByMsgId(transaction, {packId, senderNodeId, msgId});
    const isHeld = message !== null && message.status !== 'pending' && message.digest === digest;
    return isHeld ? getRecord(transaction, message) : null;
  };

  const addReceipt = (transaction, record, nodeId, receivedCode) => {
    const {localId, isOwn, receipts} = record;
    const code = limitRevision(receivedCode, receipts.get(nodeId) ?? PLAIN_RECEIPT_CODE);
    if (isOwn && !receipts.has(nodeId)) {
      recordReceipt(transaction, {localId, nodeId});
    }
    if (code !== PLAIN_RECEIPT_CODE) {
      record.hasAnswers = true;
      receiveAnswer(transaction, {localId, nodeId, code, isOwnAnswer: nodeId === ownNodeId});
    }
    receipts.set(nodeId, code);
  };

  /** Adds `receipts` to `record`, and returns the nodeIds of those that were new or newer. */
  const mergeReceipts = (transaction, record, receipts) => {
    const changedNodeIds = [];
    receipts.forEach((code, nodeId) => {
      if (!hasReceiptCode(record.receipts, nodeId, code)) {
        addReceipt(transaction, record, nodeId, code);
        changedNodeIds.push(nodeId);
      }
    });
    return changedNodeIds;
  };

  return {getRecord, findRecord, mergeReceipts};
};
