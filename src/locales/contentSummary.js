import {convertCodeToText} from '../codecs/morse';

const getStickerLabel = (t, {sticker, argument}) =>
  sticker === 'wait' && argument > 0
    ? t('stickers.waitMinutes', {minutes: argument})
    : t(`stickers.${sticker}`);

/** One line for a message's content, as notifications, quotes and the outbox show it. */
export const summarizeContent = ({t, language}, content) => {
  switch (content.type) {
    case 'text':
      return content.text;
    case 'sticker':
      return getStickerLabel(t, content);
    case 'morse':
      return t('content.morse', {
        text: convertCodeToText(content.code, content.alphabetId ?? language),
      });
    default:
      return t(`content.${content.type}`, {name: content.name});
  }
};
