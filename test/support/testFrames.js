import {encodeEnvelope} from '../../src/protocol/envelope';
import {openFrame, sealFrame} from '../../src/protocol/frame';
import {KEY_BYTES} from '../../src/protocol/keys';
import {encodeContent} from '../../src/protocol/messageContent';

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
export const injectFrame = async (phone, fields) => {
  const frameFields = {packId: phone.packId, fragmentIndex: 0, fragmentCount: 1, ...fields};
  phone.services.radioLink.injectFrame(sealFrame(frameFields, await getPackKey(phone)));
};

export const injectMessage = (phone, {content, ...fields}) => {
  const {kind, body} = content ? encodeContent(content) : fields;
  const data = encodeEnvelope({sentAt: phone.services.clock.getTime(), ...fields, body});
  return injectFrame(phone, {...fields, kind, data});
};
