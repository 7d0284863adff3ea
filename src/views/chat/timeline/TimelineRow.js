import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';

import {applyOpacity, createStyleHook, TOUCH_TARGET_SIZE, useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Badge from '../../../components/Badge';
import Touchable from '../../../components/Touchable';
import {useFormatters} from '../../../components/useFormatters';
import {useMemberLabel} from '../../../components/useMemberLabel';
import {useNow} from '../../../components/useNow';
import {PACK_THREAD_ID} from '../../../protocol/threads';
import {selectMessage} from '../../../redux/messages';
import {MINUTE_MS} from '../../../timeUnits';
import {MemberButton} from '../../members/MemberSheet';
import GotItCount from '../bubble/GotItCount';
import MessageBubble from '../bubble/MessageBubble';
import {getTimelineTime, isFirstOfDay, isSameGroup} from '../grouping';
import SystemLine from './SystemLine';

const AVATAR_SIZE = 28;

const DaySeparator = ({time}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {formatDay} = useFormatters();
  const now = useNow(MINUTE_MS);
  return (
    <AppText
      role="heading"
      variant="small"
      color={colors.textSecondary}
      isCentered
      style={styles.day}>
      {formatDay(time, now)}
    </AppText>
  );
};

const UnreadMarker = () => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View style={styles.marker}>
      <View style={styles.rule} />
      <AppText role="heading" variant="small" color={colors.primaryText} style={styles.markerLabel}>
        {t('chat.unreadMarker')}
      </AppText>
      <View style={styles.rule} />
    </View>
  );
};

const SenderAvatar = ({packId, nodeId}) => {
  const {t} = useTranslation();
  const {callsign} = useMemberLabel(packId, nodeId);
  return (
    <MemberButton
      packId={packId}
      nodeId={nodeId}
      aria-label={t('members.about', {callsign})}
      hitSlop={(TOUCH_TARGET_SIZE - AVATAR_SIZE) / 2}>
      <Avatar packId={packId} nodeId={nodeId} size={AVATAR_SIZE} />
    </MemberButton>
  );
};

const RunToggle = ({hiddenCount, onPress}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const isExpanded = hiddenCount === 0;
  return (
    <Touchable aria-expanded={isExpanded} style={styles.runToggle} onPress={onPress}>
      <Badge
        icon={isExpanded ? 'unfold-less-horizontal' : 'unfold-more-horizontal'}
        label={isExpanded ? t('chat.hideUpdates') : t('chat.showUpdates', {count: hiddenCount})}
        color={colors.textSecondary}
      />
    </Touchable>
  );
};

// The neighbors are reduced to flags, so that a change to one of them does not re-render this row.
const selectRow = (state, localIds, isSameDay) => {
  const [previousMessage, message, nextMessage] = localIds.map(id => selectMessage(state, id));
  if (!message) {
    return null;
  }
  return {
    message,
    startsDay: isFirstOfDay(previousMessage, message, isSameDay),
    startsGroup: !isSameGroup(previousMessage, message, isSameDay),
    endsGroup: !isSameGroup(message, nextMessage, isSameDay),
  };
};

const TimelineRow = ({previousId, localId, nextId, isFirstUnread, runToggle, ...bubbleProps}) => {
  const styles = useStyles();
  const {isSameDay} = useFormatters();
  const row = useSelector(
    state => selectRow(state, [previousId, localId, nextId], isSameDay),
    shallowEqual,
  );
  if (!row) {
    return null;
  }
  const {message, startsDay, endsGroup} = row;
  const startsGroup = row.startsGroup || isFirstUnread;
  const needsSender = !message.isOwn && message.threadId === PACK_THREAD_ID;
  const sideStyle = message.isOwn ? styles.outgoing : styles.incoming;

  const renderBubble = () => (
    <View style={[styles.bubbleLine, sideStyle, startsGroup && styles.groupStart]}>
      {needsSender && (
        <View style={styles.avatarColumn}>
          {endsGroup && <SenderAvatar packId={message.packId} nodeId={message.senderNodeId} />}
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
      {runToggle && <RunToggle {...runToggle} />}
      {message.isSystemLine ? <SystemLine message={message} /> : renderBubble()}
      {message.answers.length > 0 && (
        <GotItCount
          key={localId}
          message={message}
          style={[sideStyle, needsSender && styles.afterAvatar]}
        />
      )}
    </>
  );
};

const useStyles = createStyleHook(colors => ({
  bubbleLine: {marginTop: 3, flexDirection: 'row', alignItems: 'flex-end', gap: 8},
  incoming: {paddingLeft: 12, paddingRight: 40},
  outgoing: {paddingLeft: 56, paddingRight: 12, justifyContent: 'flex-end'},
  groupStart: {marginTop: 8},
  runToggle: {minHeight: TOUCH_TARGET_SIZE, alignSelf: 'center', justifyContent: 'flex-end'},
  afterAvatar: {marginLeft: AVATAR_SIZE + 8},
  avatarColumn: {width: AVATAR_SIZE},
  day: {paddingTop: 16, fontWeight: '500'},
  marker: {padding: 12, paddingBottom: 4, flexDirection: 'row', alignItems: 'center', gap: 12},
  rule: {flex: 1, height: 1, backgroundColor: applyOpacity(colors.primaryText, 0.35)},
  markerLabel: {flexShrink: 1, fontWeight: '700'},
}));

export default memo(TimelineRow);
