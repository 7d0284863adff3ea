import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {createStyleHook, radius, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import ProgressBar from '../../components/ProgressBar';
import {useFormatters} from '../../components/useFormatters';
import {useMemberLabel} from '../../components/useMemberLabel';
import {PACK_THREAD_ID} from '../../protocol/threads';
import {selectPack} from '../../redux/packs';
import CountdownLabel from './CountdownLabel';
import StatusLabel from './StatusLabel';
import {useContentSummary} from './useContentSummary';

const getReasonIcons = colors => ({
  disconnected: {icon: 'bluetooth-off', color: colors.warning},
  budget: {icon: 'timer-sand', color: colors.warning},
  dutyCycle: {icon: 'pause-circle-outline', color: colors.warning},
  sending: {icon: 'access-point', color: colors.success},
  waiting: {icon: 'clock-outline', color: colors.textSecondary},
});

const OutboxEntry = ({entry: {message, reason, sendableAt}, onCancel}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {packId, threadId, fragmentCount, transferredFragmentCount} = message;
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const pack = useSelector(state => selectPack(state, packId)?.name);
  const {callsign} = useMemberLabel(packId, threadId);
  const summary = useContentSummary(message.content);

  const destinationKey = threadId === PACK_THREAD_ID ? 'outbox.toPack' : 'outbox.toMember';
  const reasonKey = `outbox.reasons.${reason}`;
  const labelProps = {...getReasonIcons(colors)[reason], variant: 'caption'};
  return (
    <View role="listitem" style={styles.card}>
      <View style={styles.texts}>
        <View style={styles.destinationLine}>
          <AppText variant="captionBold" color={colors.primaryText} style={styles.destination}>
            {t(destinationKey, {pack, callsign})}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {formatTime(message.sentAt)}
          </AppText>
        </View>
        <AppText numberOfLines={3}>{summary}</AppText>
        {sendableAt === null ? (
          <StatusLabel text={t(reasonKey)} {...labelProps} />
        ) : (
          <CountdownLabel textKey={reasonKey} endsAt={sendableAt} {...labelProps} />
        )}
        {transferredFragmentCount > 0 && (
          <ProgressBar
            label={t('outbox.progress')}
            fraction={transferredFragmentCount / fragmentCount}
            style={styles.progress}
          />
        )}
      </View>
      {message.canCancel && (
        <IconButton
          icon="close"
          label={t('chat.actions.cancel')}
          backgroundColor={colors.surfaceVariant}
          onPress={() => onCancel(message)}
        />
      )}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  card: {
    padding: 16,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: {flex: 1, gap: 4},
  destinationLine: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
  destination: {flexShrink: 1},
  progress: {marginTop: 4},
}));

export default OutboxEntry;
