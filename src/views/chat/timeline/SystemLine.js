import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../../assets/theme';
import {useMemberLabel} from '../../../components/useMemberLabel';
import {formatGap, getSystemEvent} from '../../../locales/systemEvents';
import QueuedStatus from '../bubble/QueuedStatus';
import StatusLabel from '../StatusLabel';

const EVENT_ICONS = {
  admit: 'account-plus',
  promote: 'star',
  demote: 'star-off',
  demoteSelf: 'star-off',
  leave: 'account-minus',
  leaveWithSuccessor: 'account-minus',
  markLeft: 'account-minus',
  trip: 'hiking',
  tripEnd: 'flag-checkered',
  sosAck: 'check-circle',
  sosEnd: 'shield-check',
  sosClosure: 'alarm-light-off',
};

const getPerspective = (actor, target) => {
  if (actor.isOwn) {
    return 'byYou';
  }
  return target.isOwn ? 'toYou' : 'others';
};

const EventLine = ({message}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {eventName, targetNodeId} = getSystemEvent(message);
  const actor = useMemberLabel(message.packId, message.senderNodeId);
  const target = useMemberLabel(message.packId, targetNodeId);
  const text = t(`chat.system.${eventName}.${getPerspective(actor, target)}`, {
    actor: actor.callsign,
    target: target.callsign,
  });
  return (
    <View style={styles.line}>
      <StatusLabel icon={EVENT_ICONS[eventName]} text={text} color={colors.textSecondary} />
      {message.status === 'queued' && <QueuedStatus message={message} color={colors.warning} />}
    </View>
  );
};

const GapLine = ({message: {packId, senderNodeId, content}}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {callsign} = useMemberLabel(packId, senderNodeId);
  return (
    <View style={styles.line}>
      <StatusLabel
        icon="message-off-outline"
        text={formatGap(t, content, callsign)}
        color={colors.warning}
      />
    </View>
  );
};

const SystemLine = ({message}) =>
  message.content.type === 'gap' ? <GapLine message={message} /> : <EventLine message={message} />;

const styles = StyleSheet.create({
  line: {
    paddingHorizontal: 24,
    paddingTop: 10,
    paddingBottom: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 8,
  },
});

export default SystemLine;
