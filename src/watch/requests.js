import groupBy from 'lodash/groupBy';

import {HOUR_MS, MINUTE_MS} from '../timeUnits';

/** After this time, a member's present position says nothing about their "Need help". */
export const HELP_REQUEST_LIFETIME_MS = 12 * HOUR_MS;
// A receipt from a member in reach arrives within this time.
const RECEIPT_TIMEOUT_MS = MINUTE_MS;

const isUnderWay = ({status, storedAt}, now) =>
  status === 'queued' || now - storedAt < RECEIPT_TIMEOUT_MS;

/**
 * Returns the state of the MessageView of a locate request, on either phone: 'answered', 'noFix',
 * 'declined', 'waiting' (for the member to decide), 'asking' or 'notReached'.
 */
export const getLocateState = (message, now) => {
  const {content, answers, meter, isOwn} = message;
  const hasAnswer = expected => answers.some(({answer}) => answer === expected);
  if (content.isFixCurrent) {
    return 'answered';
  }
  if (content.fix || hasAnswer('noFix')) {
    return 'noFix';
  }
  if (hasAnswer('declined')) {
    return 'declined';
  }
  if (!isOwn || meter?.ackCount > 0) {
    return 'waiting';
  }
  return isUnderWay(message, now) ? 'asking' : 'notReached';
};

export const ROLL_CALL_ANSWERS = ['ok', 'needHelp'];

/**
 * Groups the nodeIds of those whom the MessageView of a roll call asks. The groups are 'ok',
 * 'needHelp' and, since only the asker has the receipts, either 'received', 'asking' and
 * 'notReached' or, on the other phones, 'unanswered'.
 */
export const groupRollCall = (message, activeMembers, now) => {
  const {content, answers, senderNodeId, storedAt} = message;
  const findAnswer = nodeId =>
    answers.find(entry => entry.nodeId === nodeId && ROLL_CALL_ANSWERS.includes(entry.answer));
  const recipients =
    content.recipients ??
    activeMembers.filter(({nodeId, joinedAt}) => nodeId !== senderNodeId && joinedAt <= storedAt);

  const getOpenState = ({deliveredAt}) => {
    if (!message.isOwn) {
      return 'unanswered';
    }
    if (deliveredAt) {
      return 'received';
    }
    return isUnderWay(message, now) ? 'asking' : 'notReached';
  };

  const states = new Map(
    recipients.map(recipient => [
      recipient.nodeId,
      findAnswer(recipient.nodeId)?.answer ?? getOpenState(recipient),
    ]),
  );
  return groupBy([...states.keys()], nodeId => states.get(nodeId));
};
