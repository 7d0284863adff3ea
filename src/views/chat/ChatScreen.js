import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import ActionRow from '../../components/ActionRow';
import IconButton from '../../components/IconButton';
import Sheet from '../../components/Sheet';
import UnreadBadge from '../../components/UnreadBadge';
import {useIsNarrow} from '../../components/useIsNarrow';
import {Route} from '../../navigation/routes';
import {PACK_THREAD_ID} from '../../protocol/threads';
import {
  getThreadUnreadCount,
  getUnreadCount,
  selectActivePack,
  selectActivePackId,
} from '../../redux/packs';
import PackHeader from '../home/PackHeader';
import ThreadView from './ThreadView';

const LINKS = [
  {icon: 'forum-outline', labelKey: 'directThreads.title', route: Route.DIRECT_THREADS},
  {icon: 'magnify', labelKey: 'search.title', route: Route.MESSAGE_SEARCH},
];

const selectDirectUnreadCount = state => {
  const pack = selectActivePack(state);
  return pack ? getUnreadCount(pack) - getThreadUnreadCount(pack, PACK_THREAD_ID) : 0;
};

/** One button for all LINKS, for a header that has no room for more. */
const LinkMenu = ({directUnreadCount}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const unreadText = directUnreadCount > 0 && t('common.unreadCount', {count: directUnreadCount});

  const openRoute = route => {
    setOpen(false);
    navigation.navigate(route);
  };

  return (
    <>
      <IconButton icon="forum-outline" label={t('chat.menu')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet onClose={() => setOpen(false)}>
          {LINKS.map(({icon, labelKey, route}) => (
            <ActionRow
              key={route}
              icon={icon}
              label={t(labelKey)}
              value={route === Route.DIRECT_THREADS && unreadText}
              valueColor={colors.primaryText}
              onPress={() => openRoute(route)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
};

const HeaderLinks = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const directUnreadCount = useSelector(selectDirectUnreadCount);

  const renderButton = ({icon, labelKey, route}) => (
    <IconButton
      key={route}
      icon={icon}
      label={t(labelKey)}
      onPress={() => navigation.navigate(route)}
    />
  );

  return (
    <View style={styles.links}>
      {isNarrow ? <LinkMenu directUnreadCount={directUnreadCount} /> : LINKS.map(renderButton)}
      <UnreadBadge count={directUnreadCount} style={styles.badge} />
    </View>
  );
};

const ChatScreen = () => {
  const packId = useSelector(selectActivePackId);
  return (
    <>
      <PackHeader action={<HeaderLinks />} />
      {packId && <ThreadView key={packId} packId={packId} threadId={PACK_THREAD_ID} />}
    </>
  );
};

const styles = StyleSheet.create({
  links: {marginLeft: -8, flexDirection: 'row'},
  badge: {position: 'absolute', top: 2, left: 24, pointerEvents: 'none'},
});

export default ChatScreen;
