import {useNavigation} from '@react-navigation/native';
import omit from 'lodash/omit';
import sum from 'lodash/sum';
import take from 'lodash/take';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSelector} from 'react-redux';

import {createStyleHook, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Touchable from '../../components/Touchable';
import UnreadBadge from '../../components/UnreadBadge';
import {Route} from '../../navigation/routes';
import {PACK_THREAD_ID} from '../../protocol/threads';
import {selectActivePackId, selectPack} from '../../redux/packs';
import PackHeader from '../home/PackHeader';
import ThreadView from './ThreadView';

const MAX_AVATAR_COUNT = 3;

/** Leads to the pack's direct threads, with the senders of unread ones, and to the search. */
const ChatToolbar = ({packId}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const unreadCounts = omit(
    useSelector(state => selectPack(state, packId)?.unreadCountByThreadId),
    PACK_THREAD_ID,
  );
  const unreadNodeIds = Object.keys(unreadCounts).map(Number);
  const color = unreadNodeIds.length > 0 ? colors.text : colors.textSecondary;

  return (
    <View style={styles.toolbar}>
      <Touchable
        style={styles.directButton}
        onPress={() => navigation.navigate(Route.DIRECT_THREADS)}>
        <Icon name="forum-outline" size={20} color={color} />
        <AppText
          variant="captionBold"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.label}>
          {t('directThreads.title')}
        </AppText>
        <View style={styles.avatars}>
          {take(unreadNodeIds, MAX_AVATAR_COUNT).map(nodeId => (
            <Avatar key={nodeId} packId={packId} nodeId={nodeId} size={24} />
          ))}
        </View>
        <UnreadBadge count={sum(Object.values(unreadCounts))} />
      </Touchable>
      <IconButton
        icon="magnify"
        label={t('search.title')}
        color={colors.textSecondary}
        onPress={() => navigation.navigate(Route.MESSAGE_SEARCH)}
      />
    </View>
  );
};

const ChatScreen = () => {
  const packId = useSelector(selectActivePackId);
  const isTyping = useKeyboardState(keyboard => keyboard.isVisible);
  return (
    <>
      <PackHeader />
      {packId && !isTyping && <ChatToolbar packId={packId} />}
      {packId && <ThreadView key={packId} packId={packId} threadId={PACK_THREAD_ID} />}
    </>
  );
};

const useStyles = createStyleHook(colors => ({
  toolbar: {
    paddingLeft: 16,
    paddingRight: 4,
    flexDirection: 'row',
    backgroundColor: colors.surface,
  },
  directButton: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8},
  label: {flexShrink: 1, fontSize: 14},
  avatars: {flexDirection: 'row', gap: 2},
}));

export default ChatScreen;
