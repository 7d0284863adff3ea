import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import KeyboardAvoidingArea from '../../components/KeyboardAvoidingArea';
import {isActive} from '../../protocol/roster';
import {PACK_THREAD_ID} from '../../protocol/threads';
import {hideThread, showThread} from '../../redux/messages';
import {selectMember, selectPack} from '../../redux/packs';
import {useMessageDialogs} from './actions/useMessageDialogs';
import Composer from './composer/Composer';
import ReadOnlyNotice from './composer/ReadOnlyNotice';
import Timeline from './timeline/Timeline';

const selectReadOnlyReason = (state, {packId, threadId}) => {
  const pack = selectPack(state, packId);
  if (!pack?.hasKeys) {
    return 'keysMissing';
  }
  if (pack.ownStatus === 'refused') {
    return 'refused';
  }
  const hasRecipient =
    threadId === PACK_THREAD_ID || isActive(selectMember(state, packId, threadId));
  return hasRecipient ? null : 'memberLeft';
};

/**
 * The timeline and composer of one thread. Its state belongs to that thread, so key it by thread.
 * `bottomInset` is the height of a home bar below it, which the keyboard covers.
 */
const ThreadView = ({packId, threadId, bottomInset = 0}) => {
  const dispatch = useDispatch();
  const thread = useMemo(() => ({packId, threadId}), [packId, threadId]);
  const readOnlyReason = useSelector(state => selectReadOnlyReason(state, thread));
  const [replyToLocalId, setReplyToLocalId] = useState(null);
  const {openActions, openDelivery, messageDialog} = useMessageDialogs({
    onReply: readOnlyReason ? null : setReplyToLocalId,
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
            replyToLocalId={replyToLocalId}
            onEndReply={() => setReplyToLocalId(null)}
          />
        )}
      </View>
      {messageDialog}
    </KeyboardAvoidingArea>
  );
};

const styles = StyleSheet.create({
  // If the keyboard leaves less room than the composer needs, its last row stays visible.
  thread: {flex: 1, justifyContent: 'flex-end', overflow: 'hidden'},
});

export default ThreadView;
