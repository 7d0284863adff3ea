import {useIsFocused, useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import filter from 'lodash/filter';
import find from 'lodash/find';
import some from 'lodash/some';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Header from '../../components/Header';
import ScrollArea from '../../components/ScrollArea';
import SearchField from '../../components/SearchField';
import StatusMessage from '../../components/StatusMessage';
import {useCommand} from '../../components/useCommand';
import {useIsNarrow} from '../../components/useIsNarrow';
import {useMemberLabel} from '../../components/useMemberLabel';
import {Route} from '../../navigation/routes';
import {getSearchTerms, hasAllTerms} from '../../protocol/searchText';
import {selectWaitingCount} from '../../redux/outbox';
import {getThreadUnreadCount, selectActivePack} from '../../redux/packs';
import {listDirectThreads} from '../../redux/threads';
import {MAX_MEMBER_COUNT_WITHOUT_SEARCH} from '../members/MemberList';
import {listOtherActiveMembers} from '../members/memberLists';
import MemberSummaryRow from '../members/MemberSummaryRow';
import LoadFailure from './LoadFailure';
import MessageRow from './MessageRow';
import {useContentSummary} from './useContentSummary';

const ListStatus = ({children}) => (
  <ScrollArea contentContainerStyle={styles.status}>{children}</ScrollArea>
);

const ThreadRow = ({message, unreadCount, onPress}) => {
  const {t} = useTranslation();
  const {callsign} = useMemberLabel(message.packId, message.threadId);
  const summary = useContentSummary(message.content);
  return (
    <MessageRow
      message={message}
      nodeId={message.threadId}
      title={callsign}
      unreadCount={unreadCount}
      onPress={onPress}>
      {message.isOwn ? t('directThreads.ownSummary', {summary}) : summary}
    </MessageRow>
  );
};

/** `messages` has the newest message of each thread. The members without one follow. */
const ThreadList = ({pack, messages}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {bottom} = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const terms = getSearchTerms(query);
  const members = listOtherActiveMembers(pack).filter(
    ({nodeId}) => !some(messages, {threadId: nodeId}),
  );
  const allItems = [
    ...messages.map(message => ({nodeId: message.threadId, message})),
    ...members.map(member => ({nodeId: member.nodeId, member})),
  ];
  const items = allItems.filter(({nodeId}) =>
    hasAllTerms(find(pack.members, {nodeId}).callsign, terms),
  );
  const firstMember = find(items, 'member')?.member;

  const renderItem = ({item: {nodeId, message, member}}) => {
    const openThread = () => navigation.navigate(Route.DIRECT_THREAD, {nodeId});
    if (message) {
      return (
        <ThreadRow
          message={message}
          unreadCount={getThreadUnreadCount(pack, nodeId)}
          onPress={openThread}
        />
      );
    }
    return (
      <>
        {member === firstMember && (
          <AppText
            role="heading"
            variant="captionBold"
            color={colors.textSecondary}
            style={styles.heading}>
            {t('directThreads.start')}
          </AppText>
        )}
        <MemberSummaryRow pack={pack} member={member} onPress={openThread} />
      </>
    );
  };

  if (allItems.length === 0) {
    return (
      <ListStatus>
        <StatusMessage
          illustration="singleTent"
          title={t('chat.empty.aloneTitle')}
          message={t('directThreads.empty')}
        />
      </ListStatus>
    );
  }
  return (
    <>
      {pack.memberCount > MAX_MEMBER_COUNT_WITHOUT_SEARCH && (
        <SearchField label={t('members.search')} value={query} onChangeText={setQuery} />
      )}
      <FlashList
        data={items}
        keyExtractor={item => String(item.nodeId)}
        getItemType={item => (item.message ? 'thread' : 'member')}
        renderItem={renderItem}
        ListEmptyComponent={
          <AppText color={colors.textSecondary} isCentered style={styles.heading}>
            {t('members.noMatch')}
          </AppText>
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{paddingBottom: bottom}}
      />
    </>
  );
};

const DirectThreadsScreen = () => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const isFocused = useIsFocused();
  const isNarrow = useIsNarrow();
  const pack = useSelector(selectActivePack);
  const [{messages, error}, setResult] = useState({});

  // A received message changes the unread counts, and a sent one the focus and the outbox.
  const waitingCount = useSelector(selectWaitingCount);
  useEffect(() => {
    if (isFocused && pack?.id && !error) {
      runCommand(listDirectThreads(pack.id), {
        onSuccess: newestMessages => setResult({messages: newestMessages}),
        onError: loadError => setResult({error: loadError}),
      });
    }
  }, [error, isFocused, pack?.id, pack?.unreadCountByThreadId, runCommand, waitingCount]);

  return (
    <>
      <Header>
        <AppText
          role="heading"
          variant={isNarrow ? 'heading' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.15}>
          {t('directThreads.title')}
        </AppText>
        <AppText
          variant="caption"
          color={colors.textSecondary}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}>
          {pack?.name}
        </AppText>
      </Header>
      {pack && messages && (
        <ThreadList pack={pack} messages={filter(messages, {packId: pack.id})} />
      )}
      {error && (
        <ListStatus>
          <LoadFailure error={error} onRetry={() => setResult({})} />
        </ListStatus>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  status: {flexGrow: 1, padding: 16},
  heading: {paddingHorizontal: 16, paddingTop: 16, paddingBottom: 4},
});

export default DirectThreadsScreen;
