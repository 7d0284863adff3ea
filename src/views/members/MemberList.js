import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import Avatar from '../../components/Avatar';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import UnreadBadge from '../../components/UnreadBadge';
import {useOwnFix} from '../../components/useOwnFix';
import {Route} from '../../navigation/routes';
import {MAX_MEMBER_COUNT} from '../../protocol/limits';
import {getThreadUnreadCount} from '../../redux/packs';
import {listActiveMembers, listFormerMembers} from './memberLists';
import MemberRow from './MemberRow';

// Anchoring would scroll the list after a row that a promotion or an unread message moves.
const SCROLL_ANCHORING = {disabled: true};

const FormerMemberRow = ({packId, member, unreadCount, onOpen}) => {
  const {t} = useTranslation();
  return (
    <ListRow
      accessibilityHint={t('members.openThreadHint')}
      leading={
        <View style={styles.mutedAvatar}>
          <Avatar packId={packId} nodeId={member.nodeId} />
        </View>
      }
      title={member.callsign}
      subtitle={t(`members.formerStatus.${member.status}`)}
      trailing={<UnreadBadge count={unreadCount} />}
      onPress={() => onOpen(member.nodeId)}
    />
  );
};

const createSectionItems = (type, title, members) => {
  const memberItems = members.map((member, index) => ({
    type,
    key: String(member.nodeId),
    member,
    isFirst: index === 0,
    isLast: index === members.length - 1,
  }));
  return members.length > 0 ? [{type: 'title', key: type, title}, ...memberItems] : [];
};

/** Without `onManage(nodeId)` the rows have no member actions. */
const MemberList = ({pack, header, footer, onManage}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const activeMembers = listActiveMembers(pack);
  const hasMemberFix = activeMembers.some(({nodeId, fix}) => fix && nodeId !== pack.ownNodeId);
  const ownFix = useOwnFix(hasMemberFix);

  const openThread = useCallback(
    nodeId => navigation.navigate(Route.DIRECT_THREAD, {nodeId}),
    [navigation],
  );

  const renderItem = ({item: {type, title, member, isFirst, isLast}}) => {
    if (type === 'title') {
      return (
        <View style={styles.title}>
          <Section title={title} />
        </View>
      );
    }
    const unreadCount = getThreadUnreadCount(pack, member.nodeId);
    const rowProps = {packId: pack.id, member, unreadCount, onOpen: openThread};
    if (type === 'former') {
      return <FormerMemberRow {...rowProps} />;
    }
    return (
      <MemberRow
        {...rowProps}
        isOwn={member.nodeId === pack.ownNodeId}
        ownFix={ownFix}
        isFirst={isFirst}
        isLast={isLast}
        onManage={onManage}
      />
    );
  };

  const counts = {memberCount: pack.memberCount, maxCount: MAX_MEMBER_COUNT};
  return (
    <FlashList
      data={[
        ...createSectionItems('active', t('members.activeTitle', counts), activeMembers),
        ...createSectionItems('former', t('members.formerTitle'), listFormerMembers(pack)),
      ]}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={renderItem}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: 16},
  title: {paddingTop: 16},
  mutedAvatar: {opacity: 0.5},
});

export default MemberList;
