import {BinaryWriter} from '@bufbuild/protobuf/wire';
import {concatBytes, hexToBytes} from '@noble/hashes/utils.js';

import {listActiveNodeIds} from '../../src/database/members';
import {encodeEnvelope} from '../../src/protocol/envelope';
import {openFrame, sealFrame} from '../../src/protocol/frame';
import {KEY_BYTES, sealBox} from '../../src/protocol/keys';
import {encodeContent} from '../../src/protocol/messageContent';
import {createMsgId, Stream} from '../../src/protocol/messageId';
import {MessageKind} from '../../src/protocol/messageKinds';
import {createRanking} from '../../src/protocol/ranks';
import {decodeStatus, encodeStatus} from '../../src/protocol/status';

const getPackKey = async ({services, packId, nodeId}) =>
  (await services.secureStorage.getSecret(`pack.${packId}.${nodeId}`)).slice(0, KEY_BYTES);

/** Returns the decrypted fields, and the `bytes`, of the frames that `phone` has written. */
export const listSentFrames = async (phone, kind) => {
  const packKey = await getPackKey(phone);
  return phone.services.radioLink
    .getWrittenFrames()
    .map(bytes => ({...openFrame(bytes, () => packKey), bytes}))
    .filter(frame => kind === undefined || frame.kind === kind);
};

/** Makes `phone` lose the frames for which `isLost(fields)` is true. Returns an undo function. */
export const loseFrames = async (phone, isLost) => {
  const packKey = await getPackKey(phone);
  const {radioLink} = phone.services;
  radioLink.setReceiveFilter(bytes => !isLost(openFrame(bytes, () => packKey)));
  return () => radioLink.setReceiveFilter(null);
};

/** Gives `phone` an authentic frame, as any holder of the pack key could make it. */
export const injectFrame = async (phone, {hopCount, ...fields}) => {
  const frameFields = {packId: phone.packId, ...fields};
  phone.services.radioLink.injectFrame(sealFrame(frameFields, await getPackKey(phone)), {hopCount});
};

/** Gives `phone` an authentic frame whose header has another `version`. */
export const injectOtherVersionFrame = async (phone, {senderNodeId, version}) => {
  const header = new BinaryWriter()
    .raw(Uint8Array.of(version, ...hexToBytes(phone.packId)))
    .fixed32(1)
    .fixed32(senderNodeId)
    .raw(Uint8Array.of(MessageKind.TEXT))
    .finish();
  const box = sealBox(await getPackKey(phone), Uint8Array.of(0), header);
  phone.services.radioLink.injectFrame(concatBytes(header, box));
};

export const injectMessage = (phone, {content, ...fields}) => {
  const {kind, body} = content ? encodeContent(content) : fields;
  const data = encodeEnvelope({sentAt: phone.services.clock.getTime(), ...fields, body});
  return injectFrame(phone, {...fields, kind, data});
};

const readRanking = ({services, packId}) =>
  createRanking(listActiveNodeIds(services.database, packId));

/** Gives `phone` a status with `fields` from `senderNodeId`, under the roster of `phone`. */
export const injectStatus = (phone, {senderNodeId, sequence = 1000, hopCount, ...fields}) =>
  injectFrame(phone, {
    hopCount,
    senderNodeId,
    msgId: createMsgId(Stream.TRANSIENT, sequence),
    kind: MessageKind.STATUS,
    data: encodeStatus(fields, {ranking: readRanking(phone)}).bytes,
  });

/** Like `listSentFrames`, for the statuses, each with the fields of its Status. */
export const listSentStatuses = async phone =>
  (await listSentFrames(phone, MessageKind.STATUS)).map(frame => ({
    ...frame,
    ...decodeStatus(frame.data, readRanking(phone)),
  }));
