import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';

import Avatar from '../../../components/Avatar';
import {PACK_THREAD_ID} from '../../../protocol/threads';
import {selectMessage} from '../../../redux/messages';
import MessageBubble from '../bubble/MessageBubble';
import DaySeparator from './DaySeparator';
import {getTimelineTime, isFirstOfDay, isSameGroup, isSystemMessage} from './grouping';
import SystemLine from './SystemLine';
import UnreadMarker from './UnreadMarker';

const AVATAR_SIZE = 28;

// The neighbors are reduced to flags, so that a change to one of them does not re-render this row.
const selectRow = (state, localIds) => {
  const [previousMessage, message, nextMessage] = localIds.map(id => selectMessage(state, id));
  if (!message) {
    return null;
  }
  const isFirstUnread = state.threads.firstUnreadId === message.localId;
  return {
    message,
    isFirstUnread,
    startsDay: isFirstOfDay(previousMessage, message),
    startsGroup: isFirstUnread || !isSameGroup(previousMessage, message),
    endsGroup: !isSameGroup(message, nextMessage),
  };
};

const TimelineRow = ({previousId, localId, nextId, ...bubbleProps}) => {
  const row = useSelector(state => selectRow(state, [previousId, localId, nextId]), shallowEqual);
  if (!row) {
    return null;
  }
  const {message, isFirstUnread, startsDay, startsGroup, endsGroup} = row;
  const needsSender = !message.isOwn && message.threadId === PACK_THREAD_ID;

  const renderBubble = () => (
    <View
      style={[
        styles.bubbleLine,
        message.isOwn ? styles.outgoing : styles.incoming,
        startsGroup && styles.groupStart,
      ]}>
      {needsSender && (
        <View style={styles.avatarColumn}>
          {endsGroup && (
            <Avatar packId={message.packId} nodeId={message.senderNodeId} size={AVATAR_SIZE} />
          )}
        </View>
      )}
      <MessageBubble
        message={message}
        showsSender={needsSender && startsGroup}
        startsGroup={startsGroup}
        {...bubbleProps}
      />
    </View>
  );

  return (
    <>
      {startsDay && <DaySeparator time={getTimelineTime(message)} />}
      {isFirstUnread && <UnreadMarker />}
      {isSystemMessage(message) ? <SystemLine message={message} /> : renderBubble()}
    </>
  );
};

const styles = StyleSheet.create({
  bubbleLine: {marginTop: 3, flexDirection: 'row', alignItems: 'flex-end', gap: 8},
  incoming: {paddingLeft: 12, paddingRight: 40},
  outgoing: {paddingLeft: 56, paddingRight: 12, justifyContent: 'flex-end'},
  groupStart: {marginTop: 8},
  avatarColumn: {width: AVATAR_SIZE},
});

export default memo(TimelineRow);
