import {listMapItemMessages} from '../../database/mapItems';
import {decodeContent} from '../../protocol/messageContent';
import {getContentType} from '../content/contentTypes';

/** Stores the places, routes and edits of all stored messages again. Existing rows are kept. */
export const restoreMapItems = transaction => {
  for (const message of listMapItemMessages(transaction)) {
    const content = decodeContent(message);
    if (content.type !== 'position') {
      getContentType(content).applyContent(transaction, message, content, {isRepair: true});
    }
  }
};
