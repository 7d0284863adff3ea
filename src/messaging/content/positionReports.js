// A position report is a silent reply with its sender's fix. The message that it replies to shows it.
import {findRepliedMessage, isOwnMessage, listReplies} from '../../database/messages';
import {findPack} from '../../database/packs';
import {isFixCurrent} from '../../maps/geometry/fixes';
import {decodeContent} from '../../protocol/messageContent';
import {MessageKind} from '../../protocol/messageKinds';
import {isLocatedSticker} from '../../protocol/stickers';
import {isAnsweredAutomatically} from '../../watch/sharingChoices';
import {applyPosition, convertToFix} from './positions';

/** Makes positions/positionReporter.js reply to `message`, once the transaction is committed. */
export const requestPositionReport = (transaction, {localId}) =>
  transaction.reportChange('positionRequested', localId);

export const applyPositionReport = (transaction, message, content) => {
  applyPosition(transaction, message, content);
  const repliedMessage = findRepliedMessage(transaction, message);
  if (repliedMessage) {
    transaction.reportChange('messageChanged', repliedMessage.localId);
  }
};

export const applyLocateRequest = (transaction, message) => {
  const {sharingChoice} = findPack(transaction, message.packId);
  if (
    !isOwnMessage(message) &&
    message.isDirect &&
    isAnsweredAutomatically(message, sharingChoice)
  ) {
    requestPositionReport(transaction, message);
  }
};

/** The position follows a sticker that has been sent, so a cancelled sticker reveals none. */
export const handleStickerSent = (transaction, message, content) => {
  if (isLocatedSticker(content)) {
    requestPositionReport(transaction, message);
  }
};

/** Returns {fix, isFixCurrent} of the newest report that replies to `message`, or null. */
export const readPositionReport = (transaction, message) => {
  const report = listReplies(transaction, message).findLast(
    reply => reply.kind === MessageKind.POSITION_REPORT && reply.threadId === message.threadId,
  );
  const position = report && decodeContent(report).position;
  if (!position) {
    return null;
  }
  const fix = convertToFix(position, report);
  return {fix, isFixCurrent: isFixCurrent(fix, report.sentAt)};
};
