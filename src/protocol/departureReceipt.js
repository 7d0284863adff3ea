import {BinaryWriter} from '@bufbuild/protobuf/wire';

import {decodeOrNull} from './binary';

/** States that a member holds the message `msgId` of `senderNodeId`, who has left the pack. */
export const encodeDepartureReceipt = ({senderNodeId, msgId}) =>
  new BinaryWriter().fixed32(senderNodeId).fixed32(msgId).finish();

export const decodeDepartureReceipt = bytes =>
  decodeOrNull(bytes, reader => {
    const receipt = {senderNodeId: reader.fixed32(), msgId: reader.fixed32()};
    reader.readRemainingBytes();
    return receipt;
  });
