import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {useTheme} from '../../../assets/theme';
import Button from '../../../components/Button';
import ScrollArea from '../../../components/ScrollArea';
import StatusMessage from '../../../components/StatusMessage';
import {useCommand} from '../../../components/useCommand';
import {useMemberLabel} from '../../../components/useMemberLabel';
import {Route} from '../../../navigation/routes';
import {PACK_THREAD_ID} from '../../../protocol/threads';
import {canManageMembers, getMembershipProblem} from '../../../redux/membership';
import {
  loadFirstPage,
  loadOlderPage,
  selectMessage,
  selectTimeline,
  unloadTimeline,
} from '../../../redux/messages';
import {selectPack} from '../../../redux/packs';
import LoadFailure from '../LoadFailure';
import MessageList from './MessageList';

const selectIsAlone = (state, packId) => {
  const pack = selectPack(state, packId);
  return pack?.memberCount === 1 && canManageMembers(pack);
};

const selectCanWrite = (state, packId) => {
  const pack = selectPack(state, packId);
  return Boolean(pack) && getMembershipProblem(pack) === null;
};

const EmptyThread = ({thread: {packId, threadId}}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {callsign} = useMemberLabel(packId, threadId);
  const isAlone = useSelector(state => selectIsAlone(state, packId));
  const canWrite = useSelector(state => selectCanWrite(state, packId));

  if (!canWrite) {
    return <StatusMessage illustration="chat" title={t('chat.empty.readOnlyTitle')} />;
  }
  if (threadId !== PACK_THREAD_ID) {
    return (
      <StatusMessage
        illustration="directChat"
        title={t('chat.empty.directTitle')}
        message={t('chat.empty.directMessage', {callsign})}
      />
    );
  }
  if (isAlone) {
    return (
      <StatusMessage
        illustration="singleTent"
        title={t('chat.empty.aloneTitle')}
        message={t('chat.empty.aloneMessage')}>
        <Button
          icon="account-plus"
          label={t('chat.empty.addMember')}
          style={styles.button}
          onPress={() => navigation.navigate(Route.ADD_MEMBER)}
        />
      </StatusMessage>
    );
  }
  return (
    <StatusMessage
      illustration="chat"
      title={t('chat.empty.packTitle')}
      message={t('chat.empty.packMessage')}
    />
  );
};

const selectHasOnlySystemLines = (state, thread) => {
  const {localIds, startCursor, endCursor} = selectTimeline(state, thread);
  return !startCursor && !endCursor && localIds.every(id => selectMessage(state, id).isSystemLine);
};

/** Loads the pages of `thread`, and shows its messages or its loading, error or empty state. */
const Timeline = ({thread, ...listProps}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const dispatch = useDispatch();
  const timeline = useSelector(state => selectTimeline(state, thread));
  const {localIds, startCursor, isLoaded, targetLocalId} = timeline;
  const hasOnlySystemLines = useSelector(state => selectHasOnlySystemLines(state, thread));
  const [loadError, setLoadError] = useState(null);

  useEffect(() => {
    if (!isLoaded && !loadError) {
      runCommand(loadFirstPage(thread), {onError: setLoadError});
    }
  }, [isLoaded, loadError, runCommand, targetLocalId, thread]);

  // Cancelling can remove every loaded message.
  useEffect(() => {
    if (localIds.length === 0 && startCursor) {
      runCommand(loadOlderPage(thread));
    }
  }, [localIds, runCommand, startCursor, thread]);

  useEffect(() => {
    return () => dispatch(unloadTimeline(thread));
  }, [dispatch, thread]);

  if (isLoaded && localIds.length > 0) {
    return (
      <MessageList
        thread={thread}
        timeline={timeline}
        header={hasOnlySystemLines ? <EmptyThread thread={thread} /> : null}
        {...listProps}
      />
    );
  }
  return (
    <ScrollArea contentContainerStyle={styles.status}>
      {isLoaded && <EmptyThread thread={thread} />}
      {!isLoaded && !loadError && (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('common.loading')}
          color={colors.primary}
        />
      )}
      {loadError && <LoadFailure error={loadError} onRetry={() => setLoadError(null)} />}
    </ScrollArea>
  );
};

const styles = StyleSheet.create({
  status: {flexGrow: 1, padding: 16, justifyContent: 'center'},
  button: {paddingHorizontal: 32},
});

export default Timeline;
