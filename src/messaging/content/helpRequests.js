import {deleteHelpRequestUpTo, saveHelpRequest} from '../../database/helpRequests';
import {isOwnMessage} from '../../database/messages';

/** An 'ok' sticker ends no request, because it may only acknowledge "Coming to you". */
export const applyHelpSticker = (transaction, message, {sticker}) => {
  if (sticker === 'needHelp' && !isOwnMessage(message)) {
    const request = {nodeId: message.senderNodeId, requestedAt: message.sentAt};
    saveHelpRequest(transaction, message, request);
  }
};

/** An answer carries no time, so its request dates from its arrival. */
export const applyRollCallAnswer = (transaction, rollCall, {nodeId, answer}) => {
  if (answer === 'needHelp') {
    saveHelpRequest(transaction, rollCall, {nodeId, requestedAt: transaction.now});
    transaction.reportChange('helpAnswered', `${rollCall.localId}/${nodeId}`);
  } else if (answer === 'ok') {
    deleteHelpRequestUpTo(transaction, rollCall, nodeId);
  }
};
