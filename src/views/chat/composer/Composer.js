import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../../assets/theme';
import IconButton from '../../../components/IconButton';
import {Route} from '../../../navigation/routes';
import {MAX_TEXT_BYTES} from '../../../protocol/limits';
import {getTextByteCount} from '../../../protocol/userText';
import {useSharePosition} from '../../map/useSharePosition';
import MorseComposer from '../../media/MorseComposer';
import VoiceRecorder from '../../media/VoiceRecorder';
import {useOwnMessageListener} from '../useOwnMessageListener';
import AttachmentSheet from './AttachmentSheet';
import ByteCounter from './ByteCounter';
import MessageInput from './MessageInput';
import ReplyBar from './ReplyBar';
import StickerSheet from './StickerSheet';
import {useDraft} from './useDraft';
import {useSending} from './useSending';

const Composer = ({thread, replyToLocalId, onEndReply}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const inputRef = useRef(null);
  const [openSheetName, setOpenSheetName] = useState(null);
  const [isMorseMode, setMorseMode] = useState(false);
  const [isRecording, setRecording] = useState(false);
  const draft = useDraft(thread);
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
    morse: () => setMorseMode(true),
  };

  const byteCount = getTextByteCount(draft.text);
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
            value={draft.text}
            isInvalid={isOverLimit}
            onChangeText={draft.setText}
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
      <ReplyBar localId={replyToLocalId} onCancel={onEndReply} />
      {!isMorseMode && <ByteCounter byteCount={byteCount} />}
      {isMorseMode ? (
        <MorseComposer onSend={sendContent} onClose={() => setMorseMode(false)} />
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

const styles = StyleSheet.create({
  composer: {paddingHorizontal: 12, paddingTop: 12, paddingBottom: 8, gap: 8},
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: 8},
});

export default Composer;
