import {FlashList} from '@shopify/flash-list';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'react-redux';

import {createStyleHook, TOUCH_TARGET_SIZE, useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Touchable from '../../../components/Touchable';
import UnreadBadge from '../../../components/UnreadBadge';
import {selectMessage} from '../../../redux/messages';
import TimelineRow from './TimelineRow';
import {END_THRESHOLD, useEndAnchor} from './useEndAnchor';
import {useMessageJump} from './useMessageJump';
import {useUnseenMessages} from './useUnseenMessages';

const BOTTOM_ANCHOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  // An animation would fall behind a burst of messages or the opening keyboard.
  animateAutoScrollToBottom: false,
};
const VIEWABILITY_CONFIG = {viewAreaCoveragePercentThreshold: 10};

const UnseenAboveChip = ({count, onPress, onDismiss}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View style={styles.chip}>
      <Touchable style={styles.jumpButton} onPress={onPress}>
        <Icon name="arrow-up" size={20} color={colors.primaryText} />
        <AppText
          variant="captionBold"
          aria-live="polite"
          maxFontSizeMultiplier={1.3}
          style={styles.chipLabel}>
          {t('chat.unseenAbove', {count})}
        </AppText>
      </Touchable>
      <IconButton
        icon="close"
        label={t('chat.markAsRead')}
        color={colors.textSecondary}
        onPress={onDismiss}
      />
    </View>
  );
};

const JumpToNewestButton = ({unseenCount, onPress}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View style={styles.corner}>
      <IconButton
        icon="chevron-double-down"
        label={t('chat.jumpToNewest')}
        backgroundColor={colors.outline}
        style={styles.button}
        onPress={onPress}
      />
      <UnreadBadge count={unseenCount} style={styles.badge} />
    </View>
  );
};

/** `localIds` is not empty: FlashList anchors to the end only if it mounts with rows. */
const MessageList = ({thread, localIds, header, onStartReached, onOpenActions, onOpenDelivery}) => {
  const styles = useStyles();
  const store = useStore();
  const listRef = useRef(null);
  const {isAtEnd, scrollToEnd, restoreEndPosition, handleScroll} = useEndAnchor({listRef, thread});
  const {jumpToMessage, highlightedId} = useMessageJump({listRef, thread});
  const unseen = useUnseenMessages({listRef, thread, localIds});

  const getItemType = useCallback(
    localId => selectMessage(store.getState(), localId)?.content.type,
    [store],
  );

  const renderItem = useCallback(
    ({item: localId, index}) => (
      <TimelineRow
        previousId={localIds[index - 1]}
        localId={localId}
        nextId={localIds[index + 1]}
        isHighlighted={localId === highlightedId}
        onOpenActions={onOpenActions}
        onOpenDelivery={onOpenDelivery}
        onOpenQuote={jumpToMessage}
      />
    ),
    [highlightedId, jumpToMessage, localIds, onOpenActions, onOpenDelivery],
  );

  return (
    <View style={styles.container} onLayout={restoreEndPosition}>
      <FlashList
        ref={listRef}
        testID="timeline"
        data={localIds}
        keyExtractor={String}
        getItemType={getItemType}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        maintainVisibleContentPosition={BOTTOM_ANCHOR}
        viewabilityConfig={VIEWABILITY_CONFIG}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onStartReachedThreshold={1}
        onStartReached={onStartReached}
        onScroll={handleScroll}
        onViewableItemsChanged={unseen.handleViewableItemsChange}
      />
      {unseen.aboveIds.length > 0 && (
        <UnseenAboveChip
          count={unseen.aboveIds.length}
          onPress={() => jumpToMessage(unseen.aboveIds[0])}
          onDismiss={unseen.dismissAbove}
        />
      )}
      {!isAtEnd && (
        <JumpToNewestButton unseenCount={unseen.belowIds.length} onPress={scrollToEnd} />
      )}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  container: {flex: 1},
  header: {paddingHorizontal: 16, paddingTop: 96, paddingBottom: 16},
  chip: {
    position: 'absolute',
    top: 8,
    maxWidth: '92%',
    alignSelf: 'center',
    flexDirection: 'row',
    borderRadius: TOUCH_TARGET_SIZE / 2,
    backgroundColor: colors.outline,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
  jumpButton: {flexShrink: 1, paddingLeft: 16, flexDirection: 'row', alignItems: 'center', gap: 8},
  chipLabel: {flexShrink: 1},
  corner: {position: 'absolute', right: 12, bottom: 8},
  button: {boxShadow: `0 2px 10px ${colors.shadow}`},
  badge: {position: 'absolute', top: -8, right: -4, pointerEvents: 'none'},
}));

export default MessageList;
