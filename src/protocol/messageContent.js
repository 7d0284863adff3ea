import {base64} from '@scure/base';

import {decodeMorse, encodeMorse} from '../codecs/morse';
import {assertInRange, decodeOrNull, decodeUtf8} from './binary';
import {MAX_MEDIA_BYTES, MAX_TEXT_BYTES} from './limits';
import {MessageKind} from './messageKinds';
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
import {encodeText} from './userText';

/**
 * A content is the serializable form of a message body, selected by `type`:
 *
 * text {text}, voice {data}, photo {data}, sticker {sticker, argument}, morse {code},
 * position {position}, rallyPoint {name, latitude, longitude},
 * sos {attempt, elapsedSeconds, isEnded, position}, sosEnd, sosAck,
 * role {operationType, targetNodeId}, unreadable, unsupported.
 *
 * `data` is the codec's stream in base64.
 */

/** These appear as system lines in the chat, and never count as unread. */
export const SYSTEM_CONTENT_TYPES = ['role', 'sosAck', 'sosEnd'];

const assertByteCount = (bytes, maxByteCount) => {
  assertInRange('body length', bytes.length, 1, maxByteCount);
  return bytes;
};

const encodeMedia = ({data}) => assertByteCount(base64.decode(data), MAX_MEDIA_BYTES);

const readMedia = reader =>
  base64.encode(assertByteCount(reader.readRemainingBytes(), MAX_MEDIA_BYTES));

const readText = reader => decodeUtf8(assertByteCount(reader.readRemainingBytes(), MAX_TEXT_BYTES));

const readRoleBody = reader => {
  const operation = readSignedOperation(reader);
  return {type: 'role', operationType: operation.type, targetNodeId: operation.targetNodeId};
};

const ENCODERS = {
  text: {kind: MessageKind.TEXT, encodeBody: ({text}) => encodeText(text)},
  voice: {kind: MessageKind.VOICE, encodeBody: encodeMedia},
  photo: {kind: MessageKind.PHOTO, encodeBody: encodeMedia},
  sticker: {kind: MessageKind.STICKER, encodeBody: encodeSticker},
  morse: {kind: MessageKind.MORSE, encodeBody: ({code}) => encodeMorse(code)},
  position: {kind: MessageKind.POSITION, encodeBody: encodePositionBody},
  rallyPoint: {kind: MessageKind.POSITION, encodeBody: encodeRallyPointBody},
  sos: {kind: MessageKind.SOS, encodeBody: encodeSosBody},
  sosEnd: {kind: MessageKind.SOS, encodeBody: encodeSosEndBody},
  sosAck: {kind: MessageKind.SOS_ACK, encodeBody: encodeSosAckBody},
};

const READERS = {
  [MessageKind.TEXT]: reader => ({type: 'text', text: readText(reader)}),
  [MessageKind.VOICE]: reader => ({type: 'voice', data: readMedia(reader)}),
  [MessageKind.PHOTO]: reader => ({type: 'photo', data: readMedia(reader)}),
  [MessageKind.STICKER]: reader => ({type: 'sticker', ...readSticker(reader)}),
  [MessageKind.MORSE]: reader => ({type: 'morse', code: decodeMorse(reader.readRemainingBytes())}),
  [MessageKind.POSITION]: readPositionBody,
  [MessageKind.SOS]: readSosBody,
  [MessageKind.SOS_ACK]: readSosAckBody,
  [MessageKind.ROLE]: readRoleBody,
};

export const encodeContent = content => {
  const {kind, encodeBody} = ENCODERS[content.type];
  return {kind, body: encodeBody(content)};
};

export const decodeContent = ({kind, body}) => {
  if (!READERS[kind]) {
    return {type: 'unsupported'};
  }
  const content = body && decodeOrNull(body, READERS[kind]);
  return content ?? {type: 'unreadable'};
};
