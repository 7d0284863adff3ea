const getOperationName = (operationType, isSenderTarget) => {
  if (operationType === 'demote' && isSenderTarget) {
    return 'demoteSelf';
  }
  if (operationType === 'leave' && !isSenderTarget) {
    return 'leaveWithSuccessor';
  }
  return operationType;
};

/** Returns the `eventName` under `chat.system` and the `targetNodeId` of a system line. */
export const getSystemEvent = ({content, quote, senderNodeId}) => {
  if (content.type === 'trip' || content.type === 'tripEnd') {
    return {eventName: content.type, targetNodeId: senderNodeId};
  }
  if (content.type === 'sosAck') {
    return {eventName: 'sosAck', targetNodeId: quote?.senderNodeId};
  }
  if (content.type === 'sosEnd') {
    const targetNodeId = quote?.senderNodeId ?? senderNodeId;
    return {eventName: targetNodeId === senderNodeId ? 'sosEnd' : 'sosClosure', targetNodeId};
  }
  const {operationType, targetNodeId} = content;
  return {eventName: getOperationName(operationType, targetNodeId === senderNodeId), targetNodeId};
};

/** The count is an upper bound, since a gap can hold direct messages between other members. */
export const formatGap = (t, {firstSequence, lastSequence}, callsign) =>
  t('missingMessages.gap', {callsign, count: lastSequence - firstSequence + 1});
