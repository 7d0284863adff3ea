import {BinaryWriter} from '@bufbuild/protobuf/wire';

import {writeTime} from './binary';
import {getNodeId, isValidPublicKey, KEY_BYTES} from './keys';
import {MAX_CALLSIGN_LENGTH} from './limits';
import {decodeQrText, encodeQrText} from './qrText';
import {readName} from './userText';

const readJoinCard = reader => {
  const publicKey = reader.readRawBytes(KEY_BYTES);
  if (!isValidPublicKey(publicKey)) {
    throw new RangeError('publicKey must be an Ed25519 point of large order');
  }
  return {
    publicKey,
    nodeId: getNodeId(publicKey),
    expiresAt: reader.readTime(),
    callsign: readName(reader, MAX_CALLSIGN_LENGTH),
  };
};

export const encodeJoinCard = ({publicKey, expiresAt, callsign}) => {
  const writer = writeTime(new BinaryWriter().raw(publicKey), expiresAt).string(callsign);
  return encodeQrText('CARD', writer.finish());
};

export const decodeJoinCard = qrText => decodeQrText(qrText, 'CARD', readJoinCard);
