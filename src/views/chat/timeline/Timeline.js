import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, ScrollView, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {useTheme} from '../../../assets/theme';
import Button from '../../../components/Button';
import StatusMessage from '../../../components/StatusMessage';
import {useCommand} from '../../../components/useCommand';
import {useErrorText} from '../../../components/useErrorText';
import {selectMessage, selectThread} from '../../../redux/messages';
import {loadNextPage} from '../../../redux/threads';
import EmptyThread from './EmptyThread';
import {isSystemMessage} from './grouping';
import MessageList from './MessageList';

const selectHasOnlySystemLines = (state, thread) => {
  const {localIds, hasOlder} = selectThread(state, thread);
  return !hasOlder && localIds.every(localId => isSystemMessage(selectMessage(state, localId)));
};

/** Loads the pages of `thread`, and shows its messages or its loading, error or empty state. */
const Timeline = ({thread, ...listProps}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const {localIds, hasOlder, isLoaded} = useSelector(state => selectThread(state, thread));
  const hasOnlySystemLines = useSelector(state => selectHasOnlySystemLines(state, thread));
  const [loadError, setLoadError] = useState(null);
  const errorText = useErrorText(loadError);

  useEffect(() => {
    if (!isLoaded && !loadError) {
      runCommand(loadNextPage(thread), {onError: setLoadError});
    }
  }, [isLoaded, loadError, runCommand, thread]);

  if (isLoaded && localIds.length > 0) {
    return (
      <MessageList
        thread={thread}
        localIds={localIds}
        header={hasOnlySystemLines ? <EmptyThread thread={thread} /> : null}
        onStartReached={() => hasOlder && runCommand(loadNextPage(thread))}
        {...listProps}
      />
    );
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.status}>
      {isLoaded && <EmptyThread thread={thread} />}
      {!isLoaded && !loadError && (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('common.loading')}
          color={colors.primary}
        />
      )}
      {loadError && (
        <StatusMessage
          icon="message-alert-outline"
          color={colors.warning}
          title={t('chat.loadFailed')}
          message={errorText}>
          <Button icon="refresh" label={t('common.tryAgain')} onPress={() => setLoadError(null)} />
        </StatusMessage>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  status: {flexGrow: 1, padding: 16, justifyContent: 'center'},
});

export default Timeline;
