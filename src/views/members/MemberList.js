import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import difference from 'lodash/difference';
import filter from 'lodash/filter';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {TOUCH_TARGET_SIZE, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import ListRow from '../../components/ListRow';
import ScrollArea from '../../components/ScrollArea';
import SearchField from '../../components/SearchField';
import UnreadBadge from '../../components/UnreadBadge';
import {Route} from '../../navigation/routes';
import {MAX_MEMBER_COUNT} from '../../protocol/limits';
import {getSearchTerms, hasAllTerms} from '../../protocol/searchText';
import {getThreadUnreadCount} from '../../redux/packs';
import {selectSosEvents} from '../../redux/sos';
import {listFlaggedNodeIds} from '../../watch/concerns';
import {listActiveMembers, listFormerMembers} from './memberLists';
import MemberRow from './MemberRow';

export const MAX_MEMBER_COUNT_WITHOUT_SEARCH = 12;
// Anchoring would scroll the list after a row that a promotion or an unread message moves.
const SCROLL_ANCHORING = {disabled: true};

const SectionTitle = ({title, action}) => {
  const {colors} = useTheme();
  return (
    <View style={styles.title}>
      <AppText role="heading" variant="captionBold" color={colors.textSecondary}>
        {title}
      </AppText>
      {action}
    </View>
  );
};

const FormerMemberRow = ({pack, member: {nodeId, callsign, status}}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      accessibilityHint={t('members.openThreadHint')}
      leading={
        <View style={styles.mutedAvatar}>
          <Avatar packId={pack.id} nodeId={nodeId} />
        </View>
      }
      title={callsign}
      subtitle={t(`members.formerStatus.${status}`)}
      trailing={<UnreadBadge count={getThreadUnreadCount(pack, nodeId)} />}
      onPress={() => navigation.navigate(Route.DIRECT_THREAD, {nodeId})}
    />
  );
};

const createSectionItems = ({type, title, action, members}) => {
  const memberItems = members.map((member, index) => ({
    type,
    key: String(member.nodeId),
    member,
    isFirst: index === 0,
    isLast: index === members.length - 1,
  }));
  return members.length > 0 ? [{type: 'title', key: type, title, action}, ...memberItems] : [];
};

/** Those who need a look come first. `action` stands beside the title of the others. */
const MemberList = ({pack, ownFix, header, footer, action, onOpen}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const hasSearch = pack.memberCount > MAX_MEMBER_COUNT_WITHOUT_SEARCH;
  const terms = hasSearch ? getSearchTerms(query) : [];
  const isSearching = terms.length > 0;
  const isMatch = member => hasAllTerms(member.callsign, terms);

  const activeMembers = listActiveMembers(pack).filter(isMatch);
  const flaggedNodeIds = listFlaggedNodeIds(pack, useSelector(selectSosEvents));
  const flaggedMembers = flaggedNodeIds.flatMap(nodeId => filter(activeMembers, {nodeId}));
  const otherMembers = difference(activeMembers, flaggedMembers);
  const otherTitle =
    flaggedMembers.length > 0
      ? t('members.othersTitle')
      : t('members.activeTitle', {memberCount: pack.memberCount, maxCount: MAX_MEMBER_COUNT});
  const items = [
    {type: 'flagged', title: t('members.flaggedTitle'), members: flaggedMembers},
    {type: 'active', title: otherTitle, action, members: otherMembers},
    {
      type: 'former',
      title: t('members.formerTitle'),
      members: listFormerMembers(pack).filter(isMatch),
    },
  ].flatMap(createSectionItems);

  const renderItem = ({item}) => {
    const {type, member, isFirst, isLast} = item;
    if (type === 'title') {
      return <SectionTitle title={item.title} action={item.action} />;
    }
    if (type === 'former') {
      return <FormerMemberRow pack={pack} member={member} />;
    }
    return (
      <MemberRow
        pack={pack}
        member={member}
        ownFix={ownFix}
        isFirst={isFirst}
        isLast={isLast}
        onOpen={onOpen}
      />
    );
  };

  // While the user searches, the results take the place of `header`, above the keyboard.
  const listHeader = (
    <>
      {!isSearching && header}
      {hasSearch && (
        <View style={styles.search}>
          <SearchField label={t('members.search')} value={query} onChangeText={setQuery} />
        </View>
      )}
      {isSearching && items.length === 0 && (
        <AppText color={colors.textSecondary} isCentered style={styles.noMatch}>
          {t('members.noMatch')}
        </AppText>
      )}
    </>
  );

  return (
    <ScrollArea
      ScrollComponent={FlashList}
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={renderItem}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
      ListHeaderComponent={listHeader}
      ListFooterComponent={isSearching ? null : footer}
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: 16},
  title: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  // SearchField brings its own margins.
  search: {marginTop: 12, marginHorizontal: -16, marginBottom: -8},
  noMatch: {padding: 32},
  mutedAvatar: {opacity: 0.5},
});

export default MemberList;
