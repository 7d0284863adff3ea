import {BinaryWriter} from '@bufbuild/protobuf/wire';
import {concatBytes} from '@noble/hashes/utils.js';

import {decodeOrNull, writeList, writeUint16} from './binary';
import {
  CONTACT_CODEC,
  ENTRY_CODEC,
  HEAD_CODEC,
  INVENTORY_CODEC,
  POSITION_CODEC,
  REPORT_CODEC,
  REQUEST_CODEC,
} from './statusItems';

/**
 * Everything that phones tell each other besides messages. statusItems.js defines the items.
 *
 * @typedef {object} Status
 * @property {number} rosterDigest The digest of the sender's Ranking. The encoder sets it.
 * @property {?number} logDigest Equal on two phones if their logs have the same heads.
 * @property {Request[]} requests
 * @property {Contact[]} staleContacts The sender asks for newer ones.
 * @property {Head[]} heads
 * @property {Entry[]} entries
 * @property {Report[]} reports
 * @property {SharedPosition[]} positions
 * @property {Contact[]} contacts
 * @property {Inventory} inventory
 */

/** A 200-byte frame less its header (18), nonce (12), tag (16) and fragment flags (1). */
export const MAX_STATUS_BYTES = 153;
const MAX_FLAGS_BYTES = 2;
const ITEM_COUNT_BYTES = 1;

const LOG_DIGEST_FLAG = 1 << 0;
const EXPLICIT_RANKS_FLAG = 1 << 7;

// In wire order, which is also the order in which sections get space. A section of a later version
// has a higher flag and comes last, where this version ignores it.
const SECTIONS = [
  {name: 'requests', flag: 1 << 1, codec: REQUEST_CODEC},
  {name: 'staleContacts', flag: 1 << 2, codec: CONTACT_CODEC},
  {name: 'heads', flag: 1 << 8, codec: HEAD_CODEC},
  {name: 'entries', flag: 1 << 3, codec: ENTRY_CODEC},
  {name: 'reports', flag: 1 << 4, codec: REPORT_CODEC},
  {name: 'positions', flag: 1 << 5, codec: POSITION_CODEC},
  {name: 'contacts', flag: 1 << 6, codec: CONTACT_CODEC},
  {name: 'inventory', flag: 1 << 9, codec: INVENTORY_CODEC},
];

const EMPTY_STATUS = {
  logDigest: null,
  ...Object.fromEntries(SECTIONS.map(({name}) => [name, []])),
};

/** Returns the encodings of the first `items` that fit within `maxLength` together. */
const encodeItems = (items, {codec, rankedNodeIds, maxLength}) => {
  const encodings = [];
  let length = 0;
  for (const [index, item] of items.entries()) {
    const writer = new BinaryWriter();
    codec.writeItem(writer, item, {rankedNodeIds, previousItem: items[index - 1]});
    const bytes = writer.finish();
    length += bytes.length;
    if (length > maxLength) {
      break;
    }
    encodings.push(bytes);
  }
  return encodings;
};

const encodeHeaderFields = ({rosterDigest, logDigest}, explicitNodeIds) => {
  const writer = new BinaryWriter().fixed32(rosterDigest);
  if (logDigest !== null) {
    writeUint16(writer, logDigest);
  }
  if (explicitNodeIds) {
    writeList(writer, explicitNodeIds, (_, nodeId) => writer.fixed32(nodeId));
  }
  return writer.finish();
};

/**
 * Encodes as much of `fields`, a partial Status, as fits one frame. Returns the `bytes`, and the
 * `status` that they hold. With `explicitNodeIds`, that list is sent along and replaces the ranks
 * of `ranking`, so that a phone with another roster can read the items.
 */
export const encodeStatus = (fields, {ranking, explicitNodeIds = null}) => {
  const status = {...EMPTY_STATUS, ...fields, rosterDigest: ranking.digest};
  const rankedNodeIds = explicitNodeIds ?? ranking.nodeIds;
  let flags =
    (status.logDigest === null ? 0 : LOG_DIGEST_FLAG) | (explicitNodeIds ? EXPLICIT_RANKS_FLAG : 0);
  let body = encodeHeaderFields(status, explicitNodeIds);

  for (const {name, flag, codec} of SECTIONS) {
    const maxLength = MAX_STATUS_BYTES - MAX_FLAGS_BYTES - body.length - ITEM_COUNT_BYTES;
    const encodings = encodeItems(status[name], {codec, rankedNodeIds, maxLength});
    status[name] = status[name].slice(0, encodings.length);
    if (encodings.length > 0) {
      flags |= flag;
      body = concatBytes(body, Uint8Array.of(encodings.length), ...encodings);
    }
  }
  return {bytes: new BinaryWriter().uint32(flags).raw(body).finish(), status};
};

const readItems = (reader, codec, rankedNodeIds) => {
  let previousItem;
  return reader.readList(() => {
    previousItem = codec.readItem(reader, {rankedNodeIds, previousItem});
    return previousItem;
  });
};

/**
 * Returns the Status, or null if `bytes` is malformed. Its lists are empty if its ranks are those
 * of another roster than `ranking`, under which they would denote the wrong members.
 */
export const decodeStatus = (bytes, ranking) =>
  decodeOrNull(bytes, reader => {
    const flags = reader.uint32();
    const status = {
      ...EMPTY_STATUS,
      rosterDigest: reader.fixed32(),
      logDigest: flags & LOG_DIGEST_FLAG ? reader.readUint16() : null,
    };
    const explicitNodeIds =
      flags & EXPLICIT_RANKS_FLAG ? reader.readList(() => reader.fixed32()) : null;
    if (explicitNodeIds || status.rosterDigest === ranking.digest) {
      for (const {name, codec} of SECTIONS.filter(({flag}) => flags & flag)) {
        status[name] = readItems(reader, codec, explicitNodeIds ?? ranking.nodeIds);
      }
    }
    reader.readRemainingBytes();
    return status;
  });
