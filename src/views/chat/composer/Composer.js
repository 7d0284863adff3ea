import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyleHook, useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Sheet from '../../../components/Sheet';
import {useCommand} from '../../../components/useCommand';
import {Route} from '../../../navigation/routes';
import {MAX_TEXT_BYTES} from '../../../protocol/limits';
import {getTextByteCount} from '../../../protocol/userText';
import {sendRallyPoint} from '../../../redux/positions';
import {
  getDraft,
  getMorseDraft,
  saveDraft,
  saveMorseDraft,
  sendMessage,
} from '../../../redux/threads';
import {useSharePosition} from '../../map/sharing/useSharePosition';
import MorseComposer from '../../media/MorseComposer';
import {EMPTY_MORSE_DRAFT} from '../../media/useMorseDraft';
import VoiceRecorder from '../../media/VoiceRecorder';
import Quote from '../Quote';
import {useOwnMessageListener} from '../useOwnMessageListener';
import MessageInput from './MessageInput';
import StickerSheet from './StickerSheet';
import TileGrid from './TileGrid';
import {useDraft} from './useDraft';

const MIN_SHOWN_BYTES = 120;
const TEXT_PROPS = {variant: 'caption', maxFontSizeMultiplier: 1.3};

const TEXT_DRAFT = {emptyValue: '', loadValue: getDraft, saveValue: saveDraft};
// The composer is in Morse mode while this draft is not null.
const MORSE_DRAFT = {emptyValue: null, loadValue: getMorseDraft, saveValue: saveMorseDraft};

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

const getAttachments = colors => [
  {name: 'camera', icon: 'camera', color: colors.primaryText},
  {name: 'gallery', icon: 'image', color: colors.info},
  {name: 'position', icon: 'map-marker', color: colors.success},
  {name: 'morse', icon: 'dots-horizontal', color: colors.warning},
];

/** `actions` has a function for the name of each attachment. */
const AttachmentSheet = ({actions, onClose}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const tiles = getAttachments(colors).map(({name, ...iconProps}) => ({
    ...iconProps,
    label: t(`chat.composer.${name}`),
    onPress: () => {
      onClose();
      actions[name]();
    },
  }));
  return (
    <Sheet title={t('chat.composer.attach')} onClose={onClose}>
      <TileGrid tiles={tiles} columnCount={2} />
    </Sheet>
  );
};

const ReplyBar = ({message, onCancel}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    message && (
      <View style={styles.bar}>
        <Icon name="reply" color={colors.primaryText} style={styles.icon} />
        <Quote message={message} numberOfLines={1} style={styles.quote} />
        <IconButton
          icon="close"
          label={t('chat.composer.cancelReply')}
          color={colors.textSecondary}
          onPress={onCancel}
        />
      </View>
    )
  );
};

const ByteCounter = ({byteCount}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  if (byteCount < MIN_SHOWN_BYTES) {
    return null;
  }
  const isOverLimit = byteCount > MAX_TEXT_BYTES;
  const color = isOverLimit ? colors.warning : colors.textSecondary;
  const label = t('chat.composer.byteCount', {byteCount, maxByteCount: MAX_TEXT_BYTES});
  return (
    <View style={styles.line}>
      <AppText {...TEXT_PROPS} color={color} aria-live="polite" style={styles.explanation}>
        {isOverLimit && t('chat.composer.tooLong')}
      </AppText>
      <AppText {...TEXT_PROPS} color={color} aria-label={label} style={styles.count}>
        {`${byteCount}/${MAX_TEXT_BYTES}`}
      </AppText>
    </View>
  );
};

const Composer = ({thread, repliedMessage, onEndReply}) => {
  const replyToLocalId = repliedMessage?.localId ?? null;
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const inputRef = useRef(null);
  const [openSheetName, setOpenSheetName] = useState(null);
  const [isRecording, setRecording] = useState(false);
  const draft = useDraft(thread, TEXT_DRAFT);
  const morseDraft = useDraft(thread, MORSE_DRAFT);
  const isMorseMode = morseDraft.value !== null;
  const {sendContent, sendDraft, sendSticker} = useSending({thread, replyToLocalId, draft});
  const {sharePosition, sharingDialogs} = useSharePosition({...thread, replyToLocalId});

  useOwnMessageListener(thread, onEndReply);
  useEffect(() => {
    if (replyToLocalId !== null) {
      inputRef.current?.focus();
    }
  }, [replyToLocalId]);

  const closeSheet = () => setOpenSheetName(null);
  const openPhotoScreen = source =>
    navigation.navigate(Route.SEND_PHOTO, {thread, replyToLocalId, source});
  const attachmentActions = {
    camera: () => openPhotoScreen('camera'),
    gallery: () => openPhotoScreen('gallery'),
    position: sharePosition,
    morse: () => morseDraft.setValue(EMPTY_MORSE_DRAFT),
  };

  const byteCount = getTextByteCount(draft.value);
  const isOverLimit = byteCount > MAX_TEXT_BYTES;

  const renderInputRow = () => (
    <View style={styles.row}>
      {!isRecording && (
        <>
          <IconButton
            icon="plus"
            label={t('chat.composer.attach')}
            backgroundColor={colors.surfaceVariant}
            onPress={() => setOpenSheetName('attachments')}
          />
          <MessageInput
            ref={inputRef}
            thread={thread}
            value={draft.value}
            isInvalid={isOverLimit}
            onChangeText={draft.setValue}
            onBlur={draft.flushDraft}
            onOpenStickers={() => setOpenSheetName('stickers')}
          />
        </>
      )}
      {byteCount === 0 ? (
        <VoiceRecorder onSend={sendContent} onRecordingChange={setRecording} />
      ) : (
        <IconButton
          isRepeatable
          icon="send"
          label={t('common.send')}
          color={colors.onPrimary}
          backgroundColor={colors.primary}
          disabled={isOverLimit}
          onPress={sendDraft}
        />
      )}
    </View>
  );

  return (
    <View style={styles.composer}>
      <ReplyBar message={repliedMessage} onCancel={onEndReply} />
      {!isMorseMode && <ByteCounter byteCount={byteCount} />}
      {isMorseMode ? (
        <MorseComposer
          storedDraft={morseDraft}
          onSend={sendContent}
          onClose={() => morseDraft.setValue(null)}
        />
      ) : (
        renderInputRow()
      )}
      {openSheetName === 'attachments' && (
        <AttachmentSheet actions={attachmentActions} onClose={closeSheet} />
      )}
      {openSheetName === 'stickers' && <StickerSheet onSend={sendSticker} onClose={closeSheet} />}
      {sharingDialogs}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  composer: {paddingHorizontal: 12, paddingTop: 12, paddingBottom: 8, gap: 8},
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: 8},
  bar: {flexDirection: 'row', alignItems: 'center', gap: 8},
  icon: {marginHorizontal: 12},
  quote: {flex: 1, backgroundColor: colors.surface},
  line: {paddingHorizontal: 4, flexDirection: 'row', alignItems: 'flex-end', gap: 12},
  explanation: {flex: 1},
  count: {fontWeight: '700', fontVariant: ['tabular-nums']},
}));

export default Composer;
