/**
 * The bodies that add, rename and remove a pack's places and routes, together its map items.
 * An item is identified by a random 32-bit `itemId`, so it can be edited before it has a msgId.
 *
 * @typedef {{kind: string, name: string, latitude: number, longitude: number}} Place
 * @typedef {object} EncodedRoute
 * @property {string} name
 * @property {number} lengthM The length before simplification.
 * @property {string} data The stream of codecs/route in base64.
 */
import {BinaryWriter} from '@bufbuild/protobuf/wire';
import {randomBytes} from '@noble/hashes/utils.js';
import {base64} from '@scure/base';
import CRC32 from 'crc-32';

import {assertInRange} from './binary';
import {readCoordinates, writeCoordinates} from './positionBody';
import {parseName, readName} from './userText';

/** The index is the value on the wire. */
export const PLACE_KINDS = ['rallyPoint', 'hut', 'water', 'hazard'];
export const MAX_MAP_ITEM_NAME_LENGTH = 32;
// These two leave room for names of the greatest length in one message.
export const MAX_ROUTE_BYTES = 2100;
export const MAX_PLACES_PER_MESSAGE = 15;
/** Per pack. Every joiner gets all of them by radio. */
export const MAX_PLACE_COUNT = 100;
export const MAX_ROUTE_COUNT = 20;

export const generateItemId = () => new DataView(randomBytes(4).buffer).getUint32(0);

/** A 'rallyPoint' content has no `itemId`, so every phone derives the same one from its message. */
export const getRallyPointId = ({senderNodeId, body}) => CRC32.buf(body, senderNodeId) >>> 0;

const writeName = (writer, name) => writer.string(parseName(name, MAX_MAP_ITEM_NAME_LENGTH));

const readItemName = reader => readName(reader, MAX_MAP_ITEM_NAME_LENGTH);

const assertKindIndex = index => assertInRange('place kind', index, 0, PLACE_KINDS.length - 1);

const writePlace = (writer, place) => {
  writer.fixed32(place.itemId).uint32(assertKindIndex(PLACE_KINDS.indexOf(place.kind)));
  return writeName(writeCoordinates(writer, place), place.name);
};

export const readPlaceBody = reader => ({
  itemId: reader.fixed32(),
  kind: PLACE_KINDS[assertKindIndex(reader.uint32())],
  ...readCoordinates(reader),
  name: readItemName(reader),
});

export const encodePlaceBody = place => writePlace(new BinaryWriter(), place).finish();

export const encodePlaceListBody = ({places}) =>
  places.reduce(writePlace, new BinaryWriter()).finish();

export const readPlaceListBody = reader => {
  const places = [readPlaceBody(reader)];
  while (!reader.isAtEnd()) {
    places.push(readPlaceBody(reader));
  }
  return {places};
};

export const encodeRouteBody = ({itemId, name, lengthM, data}) => {
  const bytes = base64.decode(data);
  assertInRange('route byte count', bytes.length, 1, MAX_ROUTE_BYTES);
  return writeName(new BinaryWriter().fixed32(itemId).uint32(lengthM), name).raw(bytes).finish();
};

export const readRouteBody = reader => ({
  itemId: reader.fixed32(),
  lengthM: reader.uint32(),
  name: readItemName(reader),
  data: base64.encode(reader.readRemainingBytes()),
});

/** A `name` of null removes the item. */
export const encodeMapItemEditBody = ({itemId, revision, name}) => {
  const writer = new BinaryWriter().fixed32(itemId).uint32(revision);
  return (name === null ? writer.string('') : writeName(writer, name)).finish();
};

const parseEditedName = text => (text === '' ? null : parseName(text, MAX_MAP_ITEM_NAME_LENGTH));

export const readMapItemEditBody = reader => ({
  itemId: reader.fixed32(),
  revision: reader.uint32(),
  name: parseEditedName(reader.string()),
});

/** Takes a PackView. A legacy pack has no commanders, so there every member may edit. */
export const canEditMapItem = ({ownNodeId, ownRole, isLegacy}, item) =>
  item.senderNodeId === ownNodeId || ownRole === 'commander' || isLegacy;
