import {listReplies} from '../../database/messages';
import {listOpenSos, sosEventTable} from '../../database/sosEvents';
import {decodeEnvelope, encodeEnvelope} from '../../protocol/envelope';
import {decodeContent} from '../../protocol/messageContent';
import {MessageKind} from '../../protocol/messageKinds';
import {encodeSosBody} from '../../protocol/sosBody';
import {updateMessage} from '../messageLog';

export const reportSosChange = (transaction, {localId}) => {
  transaction.emit('messageChanged', localId);
  transaction.emit('sosChanged');
};

export const updateSosEvent = (transaction, sos, changes) => {
  sosEventTable.updateRows(transaction, {localId: sos.localId}, changes);
  reportSosChange(transaction, sos);
};

export const findOwnOpenSos = (transaction, packId) =>
  listOpenSos(transaction).find(sos => sos.isOwn && sos.packId === packId) ?? null;

/** Returns the sosAck messages that refer to `sos`. */
export const listConfirmations = (transaction, sos) =>
  listReplies(transaction, sos).filter(reply => reply.kind === MessageKind.SOS_ACK);

export const findConfirmation = (transaction, sos, nodeId) =>
  listConfirmations(transaction, sos).find(({senderNodeId}) => senderNodeId === nodeId) ?? null;

/** Also sets `isEnded` in the stored payload, so that a repair of this SOS raises no alarm. */
export const markSosEnded = (transaction, message) => {
  const body = encodeSosBody({...decodeContent(message), isEnded: true});
  const payload = message.payload && encodeEnvelope({...decodeEnvelope(message.payload), body});
  updateMessage(transaction, message, {body, payload});
  updateSosEvent(transaction, message, {isEnded: true});
};
