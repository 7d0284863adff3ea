import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';

import {createStyleHook, TOUCH_TARGET_SIZE, typography, useTheme} from '../../assets/theme';
import {convertCodeToText} from '../../codecs/morse';
import AppText from '../../components/AppText';
import AppTextInput from '../../components/AppTextInput';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import {useBackButton} from '../../components/useBackButton';
import AlphabetPicker from './AlphabetPicker';
import {deleteLastLetterOrWordGap} from './morseDraft';
import MorseDraftPreview from './MorseDraftPreview';
import MorseKey from './MorseKey';
import {useMorseDraft} from './useMorseDraft';

/** Leaves Morse mode, as Android's back button also does. With `hasDraft` it asks first. */
const CloseMorseButton = ({hasDraft, onClose}) => {
  const {t} = useTranslation();
  const [isConfirming, setConfirming] = useState(false);
  const requestClose = () => (hasDraft ? setConfirming(true) : onClose());
  useBackButton(requestClose);

  return (
    <>
      <IconButton icon="close" label={t('morse.close')} onPress={requestClose} />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('morse.discardTitle')}
          confirmLabel={t('morse.discard')}
          cancelLabel={t('morse.keep')}
          onConfirm={onClose}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
};

const MorseComposer = ({storedDraft, onSend, onClose}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const draft = useMorseDraft(storedDraft);
  const {code, alphabetId, errorText, isTyped} = draft;
  const hasSos = /\bSOS\b/.test(convertCodeToText(code, 'en'));
  // Each deletion remounts the key, which cancels the gaps that its last press has scheduled.
  const [deletionCount, setDeletionCount] = useState(0);
  const [isSending, setSending] = useState(false);

  // The key reaches the left edge, where iOS would take a drifting thumb for a swipe back.
  useEffect(() => {
    if (Platform.OS !== 'ios') {
      return undefined;
    }
    navigation.setOptions({gestureEnabled: false});
    return () => navigation.setOptions({gestureEnabled: true});
  }, [navigation]);

  const handleDelete = () => {
    draft.editKeyedCode(deleteLastLetterOrWordGap);
    setDeletionCount(deletionCount + 1);
  };

  const sendDraft = async () => {
    setSending(true);
    await onSend({type: 'morse', code, alphabetId}, {onSuccess: draft.clearDraft});
    setSending(false);
  };

  return (
    <View>
      <View style={styles.titleBar}>
        <CloseMorseButton hasDraft={code !== ''} onClose={onClose} />
        <AppText role="heading" variant="heading" numberOfLines={1} style={styles.title}>
          {t('morse.title')}
        </AppText>
        <AlphabetPicker code={code} alphabetId={alphabetId} onChange={draft.setAlphabetId} />
        <IconButton
          icon={isTyped ? 'gesture-tap-button' : 'keyboard-outline'}
          label={t(isTyped ? 'morse.useKey' : 'morse.useKeyboard')}
          onPress={draft.toggleInputMethod}
        />
      </View>
      <MorseDraftPreview
        code={code}
        alphabetId={alphabetId}
        errorText={errorText}
        placeholder={t(isTyped ? 'morse.textPlaceholder' : 'morse.keyPlaceholder')}
      />
      {hasSos && (
        <AppText
          variant="caption"
          color={colors.warning}
          aria-live="polite"
          maxFontSizeMultiplier={1.2}
          style={styles.note}>
          {t('morse.noAlarm')}
        </AppText>
      )}
      <View style={styles.inputRow}>
        {isTyped ? (
          <AppTextInput
            autoFocus
            aria-label={t('morse.input')}
            value={draft.typedText}
            placeholder={t('morse.inputPlaceholder')}
            autoCapitalize="characters"
            autoCorrect={false}
            maxFontSizeMultiplier={1.4}
            style={styles.input}
            onChangeText={draft.setTypedText}
          />
        ) : (
          <MorseKey key={deletionCount} onEdit={draft.editKeyedCode} />
        )}
        <View style={styles.buttons}>
          {!isTyped && (
            <IconButton
              isRepeatable
              icon="backspace-outline"
              label={t('morse.deleteLast')}
              backgroundColor={colors.surfaceVariant}
              disabled={code === ''}
              onPress={handleDelete}
            />
          )}
          <IconButton
            icon="send"
            label={t('morse.send')}
            color={colors.onPrimary}
            backgroundColor={colors.primary}
            disabled={code === '' || errorText !== null || isSending}
            onPress={sendDraft}
          />
        </View>
      </View>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  titleBar: {flexDirection: 'row', alignItems: 'center', gap: 4},
  title: {flex: 1},
  note: {paddingTop: 8, paddingHorizontal: 16},
  inputRow: {marginTop: 8, flexDirection: 'row', gap: 8},
  buttons: {gap: 8},
  input: {
    flex: 1,
    minWidth: 0,
    height: TOUCH_TARGET_SIZE,
    paddingHorizontal: 16,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    backgroundColor: colors.surfaceVariant,
    fontSize: typography.body.fontSize,
  },
}));

export default MorseComposer;
