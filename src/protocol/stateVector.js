import {BinaryWriter} from '@bufbuild/protobuf/wire';

import {assertInRange, decodeOrNull, writeList} from './binary';
import {isFragmentMissing} from './fragments';
import {getSequence, getStream, MAX_SEQUENCE} from './messageId';
import {includesValue} from './ranges';

/**
 * A state vector is {isExhaustive, overdueTags, entries}. If it is exhaustive, its sender holds
 * nothing of the logs that have no entry. `overdueTags` names the members whose acks it still
 * awaits, by `getNodeTag`. An entry describes one log:
 *
 * nodeId, stream  the log
 * heldRanges      sequence numbers held complete and committed
 * requestFrom     every other number from here on is requested
 * partials        [{sequence, missingMask}]: of these, only the masked fragments are requested
 */
export const MAX_ENTRY_RANGE_COUNT = 12;
export const MAX_ENTRY_PARTIAL_COUNT = 4;

const EXHAUSTIVE_FLAG = 0b01;
const OVERDUE_FLAG = 0b10;

/** One byte of a nodeId. A collision costs only a needless ack. */
export const getNodeTag = nodeId => nodeId & 0xff;

// An entry's descriptor is (value << 2 | stream << 1 | isPrefix). In the usual case, where
// the numbers 1 to n are held, `value` is n and nothing follows. Otherwise it is `requestFrom`.
const createDescriptor = (value, stream, isPrefix) => value * 4 + stream * 2 + Number(isPrefix);

const isPrefixEntry = ({heldRanges, partials}) =>
  heldRanges.length === 1 && heldRanges[0][0] === 1 && partials.length === 0;

const writeRanges = (writer, ranges) => {
  let previousLast = 0;
  writeList(writer, ranges, (_, [first, last]) => {
    writer.uint32(first - previousLast).uint32(last - first);
    previousLast = last;
  });
};

const readRanges = reader => {
  let previousLast = 0;
  const ranges = reader.readList(() => {
    const first = previousLast + assertInRange('range offset', reader.uint32(), 1, MAX_SEQUENCE);
    previousLast = assertInRange('range end', first + reader.uint32(), 1, MAX_SEQUENCE);
    return [first, previousLast];
  });
  assertInRange('range count', ranges.length, 0, MAX_ENTRY_RANGE_COUNT);
  return ranges;
};

const writePartial = (writer, {sequence, missingMask}) =>
  writer.uint32(sequence).uint32(missingMask);

const readPartial = reader => ({sequence: reader.uint32(), missingMask: reader.uint32()});

const writeEntry = (writer, entry) => {
  writer.fixed32(entry.nodeId);
  if (isPrefixEntry(entry)) {
    return writer.uint32(createDescriptor(entry.heldRanges[0][1], entry.stream, true));
  }
  writer.uint32(createDescriptor(entry.requestFrom, entry.stream, false));
  writeRanges(writer, entry.heldRanges);
  return writeList(writer, entry.partials, writePartial);
};

const readEntry = reader => {
  const nodeId = reader.fixed32();
  const descriptor = reader.uint32();
  const value = assertInRange('descriptor value', descriptor >>> 2, 1, MAX_SEQUENCE);
  const stream = (descriptor >>> 1) & 1;
  if (descriptor & 1) {
    return {nodeId, stream, heldRanges: [[1, value]], requestFrom: 1, partials: []};
  }
  const heldRanges = readRanges(reader);
  return {nodeId, stream, heldRanges, requestFrom: value, partials: reader.readList(readPartial)};
};

export const getEntryByteCount = entry => writeEntry(new BinaryWriter(), entry).finish().length;

export const encodeStateVector = ({isExhaustive, overdueTags = [], entries}) => {
  const hasOverdue = overdueTags.length > 0;
  const flags = (isExhaustive ? EXHAUSTIVE_FLAG : 0) | (hasOverdue ? OVERDUE_FLAG : 0);
  const writer = new BinaryWriter().uint32(flags);
  if (hasOverdue) {
    writer.bytes(Uint8Array.from(overdueTags));
  }
  entries.forEach(entry => writeEntry(writer, entry));
  return writer.finish();
};

export const decodeStateVector = bytes =>
  decodeOrNull(bytes, reader => {
    const flags = reader.readByte();
    const overdueTags = flags & OVERDUE_FLAG ? [...reader.bytes()] : [];
    const entries = [];
    while (!reader.isAtEnd()) {
      entries.push(readEntry(reader));
    }
    return {isExhaustive: Boolean(flags & EXHAUSTIVE_FLAG), overdueTags, entries};
  });

export const isSameLog = (first, second) =>
  first.nodeId === second.nodeId && first.stream === second.stream;

/** Returns what `vector` states about a log, or null if it states nothing. */
export const findEntry = (vector, {nodeId, stream}) => {
  const entry = vector.entries.find(item => isSameLog(item, {nodeId, stream}));
  if (entry || !vector.isExhaustive) {
    return entry ?? null;
  }
  return {nodeId, stream, heldRanges: [], requestFrom: 1, partials: []};
};

/** Returns whether `vector` reports that fragment of that log message as held. */
export const holdsMessageFragment = (vector, {message: {senderNodeId, msgId}, fragmentIndex}) => {
  const entry = findEntry(vector, {nodeId: senderNodeId, stream: getStream(msgId)});
  if (!entry) {
    return false;
  }
  const sequence = getSequence(msgId);
  const partial = entry.partials.find(item => item.sequence === sequence);
  return partial
    ? !isFragmentMissing(partial.missingMask, fragmentIndex)
    : includesValue(entry.heldRanges, sequence);
};
