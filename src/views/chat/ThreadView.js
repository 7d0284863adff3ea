import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {createStyleHook, radius, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import KeyboardAvoidingArea from '../../components/KeyboardAvoidingArea';
import {useMemberLabel} from '../../components/useMemberLabel';
import {hideThread, selectReadOnlyReason, showThread} from '../../redux/threads';
import {useMessageDialogs} from './actions/useMessageDialogs';
import Composer from './composer/Composer';
import Timeline from './timeline/Timeline';

const READ_ONLY_REASONS = {
  keysMissing: {textKey: 'errors.PACK_KEYS_MISSING', icon: 'key-remove'},
  refused: {textKey: 'chat.readOnly.refused', icon: 'account-group'},
  left: {textKey: 'packs.problems.left.message', icon: 'account-remove'},
  memberLeft: {textKey: 'chat.readOnly.memberLeft', icon: 'account-minus'},
};

/** Replaces the composer, and says why nothing can be sent. */
const ReadOnlyNotice = ({thread, reason}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const {callsign} = useMemberLabel(thread.packId, thread.threadId);
  const {textKey, icon} = READ_ONLY_REASONS[reason];
  return (
    <View style={styles.notice}>
      <IconTile icon={icon} color={colors.warning} size={40} />
      <AppText variant="caption" maxFontSizeMultiplier={1.4} style={styles.explanation}>
        {t(textKey, {callsign})}
      </AppText>
    </View>
  );
};

/**
 * The timeline and composer of one thread. Its state belongs to that thread, so key it by thread.
 * `bottomInset` is the height of a home bar below it, which the keyboard covers.
 */
const ThreadView = ({packId, threadId, bottomInset = 0}) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const thread = useMemo(() => ({packId, threadId}), [packId, threadId]);
  const readOnlyReason = useSelector(state => selectReadOnlyReason(state, thread));
  const [repliedMessage, setRepliedMessage] = useState(null);
  const {openActions, openDelivery, messageDialog} = useMessageDialogs({
    onReply: readOnlyReason ? null : setRepliedMessage,
  });

  useFocusEffect(
    useCallback(() => {
      dispatch(showThread(thread));
      return () => dispatch(hideThread(thread));
    }, [dispatch, thread]),
  );

  return (
    <KeyboardAvoidingArea bottomInset={bottomInset} style={styles.thread}>
      <Timeline thread={thread} onOpenActions={openActions} onOpenDelivery={openDelivery} />
      <View style={{paddingBottom: bottomInset}}>
        {readOnlyReason ? (
          <ReadOnlyNotice thread={thread} reason={readOnlyReason} />
        ) : (
          <Composer
            thread={thread}
            repliedMessage={repliedMessage}
            onEndReply={() => setRepliedMessage(null)}
          />
        )}
      </View>
      {messageDialog}
    </KeyboardAvoidingArea>
  );
};

const useStyles = createStyleHook(colors => ({
  // If the keyboard leaves less room than the composer needs, its last row stays visible.
  thread: {flex: 1, justifyContent: 'flex-end', overflow: 'hidden'},
  notice: {
    margin: 12,
    padding: 12,
    borderRadius: radius.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    backgroundColor: colors.surface,
  },
  explanation: {flex: 1},
}));

export default ThreadView;
