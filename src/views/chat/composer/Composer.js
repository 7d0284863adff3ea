import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyleHook, useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import {Route} from '../../../navigation/routes';
import {MAX_TEXT_BYTES} from '../../../protocol/limits';
import {getTextByteCount} from '../../../protocol/userText';
import {getDraft, getMorseDraft, saveDraft, saveMorseDraft} from '../../../redux/threads';
import {useSharePosition} from '../../map/sharing/useSharePosition';
import MorseComposer from '../../media/MorseComposer';
import {EMPTY_MORSE_DRAFT} from '../../media/useMorseDraft';
import VoiceRecorder from '../../media/VoiceRecorder';
import Quote from '../Quote';
import {useOwnMessageListener} from '../useOwnMessageListener';
import AttachmentSheet from './AttachmentSheet';
import MessageInput from './MessageInput';
import StickerSheet from './StickerSheet';
import {useDraft} from './useDraft';
import {useSending} from './useSending';

const MIN_SHOWN_BYTES = 120;
const TEXT_PROPS = {variant: 'caption', maxFontSizeMultiplier: 1.3};

const TEXT_DRAFT = {emptyValue: '', loadValue: getDraft, saveValue: saveDraft};
// The composer is in Morse mode while this draft is not null.
const MORSE_DRAFT = {emptyValue: null, loadValue: getMorseDraft, saveValue: saveMorseDraft};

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
  const color = isOverLimit ? colors.danger : colors.textSecondary;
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
