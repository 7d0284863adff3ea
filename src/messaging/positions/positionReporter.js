import {findMember} from '../../database/members';
import {findMessage} from '../../database/messages';
import {MessageKind} from '../../protocol/messageKinds';
import {isActive} from '../../protocol/roster';
import {HOUR_MS, SECOND_MS} from '../../timeUnits';
import {saveOwnAnswer} from '../content/answers';
import {queueContent} from '../outbox/outboxCommands';

const FIX_TIMEOUT_MS = 30 * SECOND_MS;
// An older fix is of little use to a search, and may be from before the trip.
const MAX_FIX_AGE_MS = 2 * HOUR_MS;

const queueReport = (transaction, membership, message, fix) => {
  const {packId, threadId, localId, isDirect} = message;
  const partyNodeIds = isDirect ? [membership.nodeId, threadId] : [membership.nodeId];
  if (!partyNodeIds.every(nodeId => isActive(findMember(transaction, {packId, nodeId})))) {
    return;
  }
  if (fix && Math.abs(transaction.now - fix.fixedAt) <= MAX_FIX_AGE_MS) {
    const content = {type: 'positionReport', fix};
    queueContent(transaction, membership, {threadId, content, replyToLocalId: localId});
    transaction.reportChange('requestAnswered', localId);
  } else if (message.kind === MessageKind.LOCATE) {
    saveOwnAnswer(transaction, membership, message, 'noFix');
  }
};

/**
 * Replies to the message `localId` with this phone's position. Without a current fix within
 * FIX_TIMEOUT_MS, as on a locked phone that is not tracking, it sends the last known one.
 */
export const reportPosition = async ({runTransaction, keyring, locationTracker}, localId) => {
  const fix = await locationTracker.findBestFix(FIX_TIMEOUT_MS);
  // Messaging may have stopped during the wait, and its database may be closed.
  if (keyring.listMemberships().length === 0) {
    return;
  }
  await runTransaction(transaction => {
    const message = findMessage(transaction, localId);
    const membership = message && keyring.findMembership(message.packId);
    if (membership) {
      queueReport(transaction, membership, message, fix);
    }
  });
};
