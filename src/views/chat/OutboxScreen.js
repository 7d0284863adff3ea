import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {createStyleHook, radius, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import ProgressBar from '../../components/ProgressBar';
import Screen from '../../components/Screen';
import StatusMessage from '../../components/StatusMessage';
import {useCommand} from '../../components/useCommand';
import {useFormatters} from '../../components/useFormatters';
import {useMemberLabel} from '../../components/useMemberLabel';
import {useNow} from '../../components/useNow';
import {Route} from '../../navigation/routes';
import {PACK_THREAD_ID} from '../../protocol/threads';
import {discardDeparture} from '../../redux/membership';
import {selectDepartures, selectWaitingCount} from '../../redux/outbox';
import {selectPack} from '../../redux/packs';
import {selectHasPairedRadio} from '../../redux/radio';
import PhotoThumbnail from '../media/PhotoThumbnail';
import CancelMessageDialog from './actions/CancelMessageDialog';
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

/** `children` are the status lines. Without `onCancel` the card has no button. */
const OutboxCard = ({destination, time, summary, thumbnail, cancelLabel, onCancel, children}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {formatTimestamp} = useFormatters();
  const now = useNow();
  return (
    <View role="listitem" style={styles.card}>
      <View style={styles.entryTexts}>
        <View style={styles.destinationLine}>
          <AppText variant="captionBold" color={colors.primaryText} style={styles.destination}>
            {destination}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {formatTimestamp(time, now)}
          </AppText>
        </View>
        <View style={styles.summaryLine}>
          {thumbnail}
          <AppText numberOfLines={3} style={styles.summary}>
            {summary}
          </AppText>
        </View>
        {children}
      </View>
      {onCancel && (
        <IconButton
          icon="close"
          label={cancelLabel}
          backgroundColor={colors.surfaceVariant}
          onPress={onCancel}
        />
      )}
    </View>
  );
};

const OutboxEntry = ({entry: {message, reason, sendableAt}, onCancel}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {packId, threadId, fragmentCount, transferredFragmentCount} = message;
  const {t} = useTranslation();
  const pack = useSelector(state => selectPack(state, packId)?.name);
  const {callsign} = useMemberLabel(packId, threadId);
  const summary = useContentSummary(message.content);

  const destinationKey = threadId === PACK_THREAD_ID ? 'outbox.toPack' : 'outbox.toMember';
  const reasonKey = `outbox.reasons.${reason}`;
  const labelProps = {...getReasonIcons(colors)[reason], variant: 'caption'};
  return (
    <OutboxCard
      destination={t(destinationKey, {pack, callsign})}
      time={message.sentAt}
      summary={summary}
      thumbnail={message.content.type === 'photo' && <PhotoThumbnail content={message.content} />}
      cancelLabel={t('chat.actions.cancel')}
      onCancel={message.canCancel ? () => onCancel(message.localId) : null}>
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
    </OutboxCard>
  );
};

const DepartureEntry = ({departure: {packId, packName, leftAt}, isDisconnected}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();
  const [isDialogOpen, setDialogOpen] = useState(false);
  return (
    <OutboxCard
      destination={t('outbox.toPack', {pack: packName})}
      time={leftAt}
      summary={t('leaving.pending.summary')}
      cancelLabel={t('leaving.discard.confirm')}
      onCancel={() => setDialogOpen(true)}>
      <StatusLabel
        text={t(isDisconnected ? 'outbox.reasons.disconnected' : 'leaving.pending.reason')}
        variant="caption"
        {...getReasonIcons(colors)[isDisconnected ? 'disconnected' : 'waiting']}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={t('leaving.discard.title', {pack: packName})}
          message={t('leaving.discard.message')}
          confirmLabel={t('leaving.discard.confirm')}
          cancelLabel={t('leaving.discard.keep')}
          isDestructive
          isPending={isPending}
          onConfirm={() => runCommand(discardDeparture(packId))}
          onCancel={() => setDialogOpen(false)}
        />
      )}
    </OutboxCard>
  );
};

const OutboxScreen = ({navigation}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const entries = useSelector(state => state.outbox.entries);
  const departures = useSelector(selectDepartures);
  const waitingCount = useSelector(selectWaitingCount);
  const isDisconnected = useSelector(state => state.outbox.radioProblem === 'disconnected');
  const hasRadio = useSelector(selectHasPairedRadio);
  const [cancelLocalId, setCancelLocalId] = useState(null);
  const messageToCancel = entries.find(({message}) => message.localId === cancelLocalId)?.message;

  const radioButton = hasRadio ? (
    <Button
      icon="radio-handheld"
      label={t('outbox.checkRadio')}
      onPress={() => navigation.navigate(Route.RADIO)}
    />
  ) : (
    <Button
      icon="bluetooth"
      label={t('outbox.pairRadio')}
      onPress={() => navigation.navigate(Route.PAIRING)}
    />
  );

  return (
    <Screen header={<Header title={t('outbox.title')} />} footer={isDisconnected && radioButton}>
      {waitingCount === 0 ? (
        <StatusMessage
          illustration="outbox"
          title={t('outbox.emptyTitle')}
          message={t('outbox.emptyMessage')}
        />
      ) : (
        <>
          <AppText color={colors.textSecondary} maxFontSizeMultiplier={1.3}>
            {t('outbox.summary', {count: waitingCount})}
          </AppText>
          <View role="list" style={styles.list}>
            {departures.map(departure => (
              <DepartureEntry
                key={departure.packId}
                departure={departure}
                isDisconnected={isDisconnected}
              />
            ))}
            {entries.map(entry => (
              <OutboxEntry key={entry.message.localId} entry={entry} onCancel={setCancelLocalId} />
            ))}
          </View>
        </>
      )}
      {messageToCancel && (
        <CancelMessageDialog message={messageToCancel} onClose={() => setCancelLocalId(null)} />
      )}
    </Screen>
  );
};

const useStyles = createStyleHook(colors => ({
  list: {gap: 8},
  card: {
    padding: 16,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  entryTexts: {flex: 1, gap: 4},
  destinationLine: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
  destination: {flexShrink: 1},
  summaryLine: {flexDirection: 'row', alignItems: 'center', gap: 12},
  summary: {flex: 1},
  progress: {marginTop: 4},
}));

export default OutboxScreen;
