import {BinaryWriter} from '@bufbuild/protobuf/wire';
import {base64} from '@scure/base';
import findKey from 'lodash/findKey';

import {decodeMorse, encodeMorse} from '../codecs/morse';
import {assertInRange, decodeOrNull, decodeUtf8} from './binary';
import {MAX_MEDIA_BYTES, MAX_TEXT_BYTES} from './limits';
import {
  encodeMapItemEditBody,
  encodePlaceBody,
  encodePlaceListBody,
  encodeRouteBody,
  readMapItemEditBody,
  readPlaceBody,
  readPlaceListBody,
  readRouteBody,
} from './mapItemBodies';
import {isSilentKind, MessageKind} from './messageKinds';
import {encodePositionBody, encodeRallyPointBody, readPositionBody} from './positionBody';
import {readSignedOperation} from './roleOperation';
import {
  encodeSosAckBody,
  encodeSosBody,
  encodeSosEndBody,
  readSosAckBody,
  readSosBody,
} from './sosBody';
import {encodeSticker, readSticker} from './stickers';
import {
  encodePositionReportBody,
  encodeTripBody,
  readPositionReportBody,
  readTripBody,
  REQUEST_CODEC,
} from './tripBodies';
import {encodeText} from './userText';

/**
 * A content is the serializable form of a message body, selected by `type`:
 *
 * text {text}, voice {data}, photo {data}, sticker {sticker, argument}, morse {code},
 * position {position}, rallyPoint {name, latitude, longitude},
 * place {itemId, ...Place}, placeList {places}, route {itemId, ...EncodedRoute},
 * mapItemEdit {itemId, revision, name},
 * trip and tripEnd {revision, durationMs}, rollCall, locate, positionReport {position},
 * sos (an SosContent), sosEnd {sosId, ending}, sosAck,
 * role {operationType, targetNodeId}, gap {firstSequence, lastSequence},
 * unreadable {isSilent}, unsupported {isSilent}.
 *
 * `data` is the codec's stream in base64.
 */

const assertByteCount = (bytes, maxByteCount) => {
  assertInRange('body length', bytes.length, 1, maxByteCount);
  return bytes;
};

const encodeMedia = ({data}) => assertByteCount(base64.decode(data), MAX_MEDIA_BYTES);

const readMedia = reader => ({
  data: base64.encode(assertByteCount(reader.readRemainingBytes(), MAX_MEDIA_BYTES)),
});

const readText = reader => ({
  text: decodeUtf8(assertByteCount(reader.readRemainingBytes(), MAX_TEXT_BYTES)),
});

const readMorse = reader => ({code: decodeMorse(reader.readRemainingBytes())});

const readRoleBody = reader => {
  const operation = readSignedOperation(reader);
  return {operationType: operation.type, targetNodeId: operation.targetNodeId};
};

const encodeGapBody = ({firstSequence, lastSequence}) =>
  new BinaryWriter().uint32(firstSequence).uint32(lastSequence).finish();

const readGapBody = reader => ({firstSequence: reader.uint32(), lastSequence: reader.uint32()});

/** Types that share a `kind` share its `readBody`, which returns the `type` that it finds. */
const CODECS = {
  text: {kind: MessageKind.TEXT, encodeBody: ({text}) => encodeText(text), readBody: readText},
  voice: {kind: MessageKind.VOICE, encodeBody: encodeMedia, readBody: readMedia},
  photo: {kind: MessageKind.PHOTO, encodeBody: encodeMedia, readBody: readMedia},
  sticker: {kind: MessageKind.STICKER, encodeBody: encodeSticker, readBody: readSticker},
  morse: {kind: MessageKind.MORSE, encodeBody: ({code}) => encodeMorse(code), readBody: readMorse},
  position: {
    kind: MessageKind.POSITION,
    encodeBody: encodePositionBody,
    readBody: readPositionBody,
  },
  rallyPoint: {
    kind: MessageKind.POSITION,
    encodeBody: encodeRallyPointBody,
    readBody: readPositionBody,
  },
  place: {kind: MessageKind.PLACE, encodeBody: encodePlaceBody, readBody: readPlaceBody},
  placeList: {
    kind: MessageKind.PLACE_LIST,
    encodeBody: encodePlaceListBody,
    readBody: readPlaceListBody,
  },
  route: {kind: MessageKind.ROUTE, encodeBody: encodeRouteBody, readBody: readRouteBody},
  mapItemEdit: {
    kind: MessageKind.MAP_ITEM_EDIT,
    encodeBody: encodeMapItemEditBody,
    readBody: readMapItemEditBody,
  },
  trip: {kind: MessageKind.TRIP, encodeBody: encodeTripBody, readBody: readTripBody},
  tripEnd: {kind: MessageKind.TRIP, encodeBody: encodeTripBody, readBody: readTripBody},
  rollCall: {kind: MessageKind.ROLL_CALL, ...REQUEST_CODEC},
  locate: {kind: MessageKind.LOCATE, ...REQUEST_CODEC},
  positionReport: {
    kind: MessageKind.POSITION_REPORT,
    encodeBody: encodePositionReportBody,
    readBody: readPositionReportBody,
  },
  sos: {kind: MessageKind.SOS, encodeBody: encodeSosBody, readBody: readSosBody},
  sosEnd: {kind: MessageKind.SOS, encodeBody: encodeSosEndBody, readBody: readSosBody},
  sosAck: {kind: MessageKind.SOS_ACK, encodeBody: encodeSosAckBody, readBody: readSosAckBody},
  // `signOperation` encodes this body, since it needs the secret key and the msgId.
  role: {kind: MessageKind.ROLE, readBody: readRoleBody},
  gap: {kind: MessageKind.GAP_MARKER, encodeBody: encodeGapBody, readBody: readGapBody},
};

/** Returns the first content type of `kind`, or 'unsupported'. */
export const getTypeOfKind = kind => findKey(CODECS, codec => codec.kind === kind) ?? 'unsupported';

export const isKnownKind = kind => getTypeOfKind(kind) in CODECS;

export const encodeContent = content => {
  const {kind, encodeBody} = CODECS[content.type];
  return {kind, body: encodeBody(content)};
};

/** Ignores the bytes after the known fields, where a later version can add its own. */
export const decodeContent = ({kind, body}) => {
  const type = getTypeOfKind(kind);
  if (!CODECS[type]) {
    return {type, isSilent: isSilentKind(kind)};
  }
  const readContent = reader => {
    const fields = CODECS[type].readBody(reader);
    reader.readRemainingBytes();
    return {type, ...fields};
  };
  const content = body && decodeOrNull(body, readContent);
  return content ?? {type: 'unreadable', isSilent: isSilentKind(kind)};
};

export const isDecodedContent = content => content.type in CODECS;
