import {useIsFocused, useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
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
import StatusMessage from '../../components/StatusMessage';
import {useCommand} from '../../components/useCommand';
import {useErrorText} from '../../components/useErrorText';
import {useMemberLabel} from '../../components/useMemberLabel';
import {Route} from '../../navigation/routes';
import {getThreadUnreadCount, selectActivePack} from '../../redux/packs';
import {listDirectThreads} from '../../redux/threads';
import {listOtherActiveMembers} from '../members/memberLists';
import MemberSummaryRow from '../members/MemberSummaryRow';
import MessageRow from './MessageRow';
import {useContentSummary} from './useContentSummary';

const ListStatus = props => (
  <ScrollArea contentContainerStyle={styles.status}>
    <StatusMessage {...props} />
  </ScrollArea>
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
  const members = listOtherActiveMembers(pack).filter(
    ({nodeId}) => !some(messages, {threadId: nodeId}),
  );
  const items = [
    ...messages.map(message => ({nodeId: message.threadId, message})),
    ...members.map(member => ({nodeId: member.nodeId, member})),
  ];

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
        {member === members[0] && (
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

  if (items.length === 0) {
    return (
      <ListStatus
        illustration="singleTent"
        title={t('chat.empty.aloneTitle')}
        message={t('directThreads.empty')}
      />
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={item => String(item.nodeId)}
      getItemType={item => (item.message ? 'thread' : 'member')}
      renderItem={renderItem}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={{paddingBottom: bottom}}
    />
  );
};

const DirectThreadsScreen = () => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const isFocused = useIsFocused();
  const pack = useSelector(selectActivePack);
  const [{messages, error}, setResult] = useState({});
  const errorText = useErrorText(error);

  // A received message changes the unread counts, and a sent one the focus.
  useEffect(() => {
    if (isFocused && pack?.id) {
      runCommand(listDirectThreads(pack.id), {
        onSuccess: newestMessages => setResult({messages: newestMessages}),
        onError: loadError => setResult({error: loadError}),
      });
    }
  }, [isFocused, pack?.id, pack?.unreadCountByThreadId, runCommand]);

  return (
    <>
      <Header>
        <AppText role="heading" variant="title" numberOfLines={1}>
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
      {pack && messages && <ThreadList pack={pack} messages={messages} />}
      {error && (
        <ListStatus
          icon="message-alert-outline"
          color={colors.warning}
          title={t('chat.loadFailed')}
          message={errorText}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  status: {flexGrow: 1, padding: 16},
  heading: {paddingHorizontal: 16, paddingTop: 16, paddingBottom: 4},
});

export default DirectThreadsScreen;
