import clamp from 'lodash/clamp';
import uniq from 'lodash/uniq';

import {SECOND_MS} from '../timeUnits';
import {PLAIN_RECEIPT_CODE} from './answers';
import {assertInRange, writeUint16} from './binary';
import {MAX_FRAGMENT_COUNT} from './fragments';
import {MAX_MEMBER_STATUS_BYTES} from './memberStatus';
import {createMsgId, getSequence, getStream, MAX_SEQUENCE} from './messageId';
import {readBitmap, readMember, writeBitmap, writeMember} from './ranks';

// Each codec of this file is {writeItem(writer, item, context), readItem(reader, context)}, where
// `context` is {rankedNodeIds, previousItem}.

/**
 * One message that the sender of the status holds.
 *
 * @typedef {object} Entry
 * @property {number} senderNodeId The author.
 * @property {number} msgId
 * @property {number} digest Tells apart two messages with the same id.
 * @property {number} distance The links from the sender of the status to the author, from 0 to 7.
 * @property {boolean} isUrgent Traffic about this message is outside the budget.
 * @property {number} elapsedSeconds Of the newest attempt held of an open SOS, and otherwise 0.
 * @property {boolean} isPoll The sender of the status awaits a reply.
 * @property {Map<number, number>} receipts The receipt code of each known holder, by nodeId.
 */

/**
 * @typedef {{senderNodeId: number, msgId: number}} Head The highest id held of one log.
 * @typedef {{senderNodeId: number, firstMsgId: number, lastMsgId: number, missingCount: number}}
 *   Request For at most `missingCount` fragments of each message in the range.
 * @typedef {number[][]} Inventory Item i has the authors of the recent messages held whose sequence
 *   number is i modulo the number of items.
 * @typedef {{nodeId: number, ageMs: number}} Contact That member's phone transmitted `ageMs` ago.
 * @typedef {Contact & {bytes: Uint8Array}} Report An encoded MemberStatus.
 * @typedef {Contact & {latitude: number, longitude: number, altitudeM: ?number, accuracyM: number}}
 *   SharedPosition
 */

// The fields of an entry's descriptor.
const DISTANCE_MASK = 0b111;
const URGENT_FLAG = 1 << 3;
const POLL_FLAG = 1 << 4;
const CODE_COUNT_SHIFT = 5;
// With more answer codes, an entry of a pack of 64 would not fit a frame.
const MAX_ANSWER_CODE_COUNT = 9;

// Age code c stands for AGE_SCALE_MS * (AGE_GROWTH ** c - 1): steps of 2 s at first, 12 days at most.
const AGE_SCALE_MS = 50 * SECOND_MS;
const AGE_GROWTH = 1.04;
const MAX_AGE_CODE = 255;

const UNITS_PER_DEGREE = 1e5;
const ACCURACY_CLASSES_M = [3, 5, 8, 12, 20, 30, 50, 80, 120, 200, 300, 500, 1e3, 3e3, 1e4, 1e5];
const MIN_ALTITUDE_M = -501;
const ALTITUDE_STEP_M = 3;
const MAX_ALTITUDE_CODE = 2 ** 12 - 1;

const writeMsgId = (writer, msgId) => writer.uint32(getSequence(msgId) * 4 + getStream(msgId));

const readMsgId = reader => {
  const value = reader.uint32();
  return createMsgId(value & 3, assertInRange('sequence', value >>> 2, 1, MAX_SEQUENCE));
};

export const HEAD_CODEC = {
  writeItem: (writer, {senderNodeId, msgId}, {rankedNodeIds}) =>
    writeMsgId(writeMember(writer, senderNodeId, rankedNodeIds), msgId),
  readItem: (reader, {rankedNodeIds}) => ({
    senderNodeId: readMember(reader, rankedNodeIds),
    msgId: readMsgId(reader),
  }),
};

export const REQUEST_CODEC = {
  writeItem: (writer, {senderNodeId, firstMsgId, lastMsgId, missingCount}, context) => {
    HEAD_CODEC.writeItem(writer, {senderNodeId, msgId: firstMsgId}, context);
    writer.uint32(lastMsgId - firstMsgId).uint32(missingCount);
  },
  readItem: (reader, context) => {
    const {senderNodeId, msgId: firstMsgId} = HEAD_CODEC.readItem(reader, context);
    const maxOffset = MAX_SEQUENCE - getSequence(firstMsgId);
    return {
      senderNodeId,
      firstMsgId,
      lastMsgId: firstMsgId + assertInRange('lastMsgId offset', reader.uint32(), 0, maxOffset),
      missingCount: assertInRange('missingCount', reader.uint32(), 1, MAX_FRAGMENT_COUNT),
    };
  },
};

export const INVENTORY_CODEC = {
  writeItem: (writer, nodeIds, {rankedNodeIds}) =>
    writeBitmap(writer, nodeId => nodeIds.includes(nodeId), rankedNodeIds),
  readItem: (reader, {rankedNodeIds}) => readBitmap(reader, rankedNodeIds),
};

/** A bitmap of the holders, and one for each answer code. Holders without a rank are left out. */
export const ENTRY_CODEC = {
  writeItem: (writer, entry, context) => {
    const {digest, distance, isUrgent, elapsedSeconds, isPoll, receipts} = entry;
    const answerCodes = uniq([...receipts.values()])
      .filter(code => code !== PLAIN_RECEIPT_CODE)
      .slice(0, MAX_ANSWER_CODE_COUNT);
    const descriptor =
      (answerCodes.length << CODE_COUNT_SHIFT) |
      (isPoll ? POLL_FLAG : 0) |
      (isUrgent ? URGENT_FLAG : 0) |
      distance;

    HEAD_CODEC.writeItem(writer, entry, context);
    writeUint16(writer, digest).uint32(descriptor);
    if (isUrgent) {
      writer.uint32(elapsedSeconds);
    }
    writeBitmap(writer, nodeId => receipts.has(nodeId), context.rankedNodeIds);
    for (const code of answerCodes) {
      writer.uint32(code);
      writeBitmap(writer, nodeId => receipts.get(nodeId) === code, context.rankedNodeIds);
    }
  },
  readItem: (reader, context) => {
    const {senderNodeId, msgId} = HEAD_CODEC.readItem(reader, context);
    const digest = reader.readUint16();
    const descriptor = reader.uint32();
    const isUrgent = Boolean(descriptor & URGENT_FLAG);
    const elapsedSeconds = isUrgent ? reader.uint32() : 0;
    const receipts = new Map();
    for (let index = 0; index <= descriptor >>> CODE_COUNT_SHIFT; index++) {
      const code = index === 0 ? PLAIN_RECEIPT_CODE : reader.uint32();
      readBitmap(reader, context.rankedNodeIds).forEach(nodeId => receipts.set(nodeId, code));
    }
    return {
      senderNodeId,
      msgId,
      digest,
      distance: descriptor & DISTANCE_MASK,
      isUrgent,
      elapsedSeconds,
      isPoll: Boolean(descriptor & POLL_FLAG),
      receipts,
    };
  },
};

const decodeAge = code => Math.floor(AGE_SCALE_MS * (AGE_GROWTH ** code - 1));

export const MAX_ITEM_AGE_MS = decodeAge(MAX_AGE_CODE);

/** Rounds `ageMs` up, so that passing an item on never makes it look newer. */
export const CONTACT_CODEC = {
  writeItem: (writer, {nodeId, ageMs}, {rankedNodeIds}) => {
    assertInRange('ageMs', ageMs, 0, MAX_ITEM_AGE_MS);
    const ageCode = Math.ceil(Math.log(1 + ageMs / AGE_SCALE_MS) / Math.log(AGE_GROWTH));
    writeMember(writer, nodeId, rankedNodeIds).raw(Uint8Array.of(ageCode));
  },
  readItem: (reader, {rankedNodeIds}) => ({
    nodeId: readMember(reader, rankedNodeIds),
    ageMs: decodeAge(reader.readByte()),
  }),
};

export const REPORT_CODEC = {
  writeItem: (writer, report, context) => {
    CONTACT_CODEC.writeItem(writer, report, context);
    writer.bytes(report.bytes);
  },
  readItem: (reader, context) => {
    const contact = CONTACT_CODEC.readItem(reader, context);
    const length = assertInRange('report length', reader.uint32(), 1, MAX_MEMBER_STATUS_BYTES);
    return {...contact, bytes: reader.readRawBytes(length)};
  },
};

const convertToUnits = (degrees = 0) => Math.round(degrees * UNITS_PER_DEGREE);

const readDegrees = (reader, previousDegrees, maxDegrees) => {
  const degrees = (convertToUnits(previousDegrees) + reader.sint32()) / UNITS_PER_DEGREE;
  return assertInRange('coordinate', degrees, -maxDegrees, maxDegrees);
};

const encodeAltitude = (altitudeM = null) =>
  altitudeM === null
    ? 0
    : clamp(Math.round((altitudeM - MIN_ALTITUDE_M) / ALTITUDE_STEP_M), 1, MAX_ALTITUDE_CODE);

const decodeAltitude = code => (code === 0 ? null : MIN_ALTITUDE_M + code * ALTITUDE_STEP_M);

const encodeAccuracy = accuracyM =>
  ACCURACY_CLASSES_M.findIndex(classM => classM >= Math.min(accuracyM, ACCURACY_CLASSES_M.at(-1)));

/** Coordinates are relative to the previous position, which takes 2 bytes each within 9 km. */
export const POSITION_CODEC = {
  writeItem: (writer, position, context) => {
    const {previousItem} = context;
    const detailBits =
      (encodeAltitude(position.altitudeM) << 4) | encodeAccuracy(position.accuracyM);
    CONTACT_CODEC.writeItem(writer, position, context);
    writer
      .sint32(convertToUnits(position.latitude) - convertToUnits(previousItem?.latitude))
      .sint32(convertToUnits(position.longitude) - convertToUnits(previousItem?.longitude));
    writeUint16(writer, detailBits);
  },
  readItem: (reader, context) => {
    const {nodeId, ageMs} = CONTACT_CODEC.readItem(reader, context);
    const latitude = readDegrees(reader, context.previousItem?.latitude, 90);
    const longitude = readDegrees(reader, context.previousItem?.longitude, 180);
    const detailBits = reader.readUint16();
    const accuracyM = ACCURACY_CLASSES_M[detailBits & 0x0f];
    return {
      nodeId,
      ageMs,
      latitude,
      longitude,
      altitudeM: decodeAltitude(detailBits >> 4),
      accuracyM,
    };
  },
};
