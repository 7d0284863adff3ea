import {useRef} from 'react';

import {useCommand} from '../../../components/useCommand';
import {getTextByteCount} from '../../../protocol/userText';
import {sendRallyPoint} from '../../../redux/positions';
import {sendMessage} from '../../../redux/threads';

/** The composer's ways to queue a message. `draft` is the result of `useDraft`. */
export const useSending = ({thread, replyToLocalId, draft}) => {
  const {runCommand} = useCommand();
  // A ref, because the second tap of a double tap can come before the next render.
  const isSendingDraftRef = useRef(false);

  const sendContent = (content, {onSuccess} = {}) =>
    runCommand(sendMessage({...thread, content, replyToLocalId}), {onSuccess});

  // What the user typed while the message was being stored stays in the input.
  const removeSentText = sentText => {
    const latestText = draft.getLatestValue();
    draft.setValue(latestText.startsWith(sentText) ? latestText.slice(sentText.length) : '');
    draft.flushDraft();
  };

  const sendDraft = async () => {
    const text = draft.getLatestValue();
    if (isSendingDraftRef.current || getTextByteCount(text) === 0) {
      return;
    }
    isSendingDraftRef.current = true;
    await sendContent({type: 'text', text}, {onSuccess: () => removeSentText(text)});
    isSendingDraftRef.current = false;
  };

  const sendSticker = content =>
    content.sticker === 'rallyPoint'
      ? runCommand(sendRallyPoint({...thread, replyToLocalId}))
      : sendContent(content);

  return {sendContent, sendDraft, sendSticker};
};
