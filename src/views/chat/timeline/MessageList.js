import {FlashList} from '@shopify/flash-list';
import map from 'lodash/map';
import take from 'lodash/take';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useDispatch, useSelector, useStore} from 'react-redux';

import {createStyleHook, useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import UnreadBadge from '../../../components/UnreadBadge';
import {useCommand} from '../../../components/useCommand';
import {useFormatters} from '../../../components/useFormatters';
import {useNow} from '../../../components/useNow';
import {
  evictDistantMessages,
  jumpToMessage,
  loadNewerPage,
  loadOlderPage,
  selectMessage,
} from '../../../redux/messages';
import {MINUTE_MS} from '../../../timeUnits';
import {getTimelineTime, isFirstOfDay} from '../grouping';
import TimelineRow from './TimelineRow';
import UnreadChips, {CHIP_TOP} from './UnreadChips';
import {useCollapsedRuns} from './useCollapsedRuns';
import {useScrollPosition} from './useScrollPosition';
import {useUnreadMessages} from './useUnreadMessages';

// The screen's bars, the composer and a few system lines.
const HEIGHT_AROUND_HEADER = 360;
const VIEWABILITY_CONFIG = {viewAreaCoveragePercentThreshold: 10};
const MIN_PRECEDING_ROW_COUNT = 10;

// FlashList starts at the offset of its last row, and a list that cannot scroll never corrects it.
const isWholeListVisible = list =>
  list.getChildContainerDimensions().height <= list.getWindowSize().height;

/** Names the day of the top row if that is not today and its heading is out of view. */
const DayChip = ({rowIds, topRowId}) => {
  const styles = useStyles();
  const {formatDay, isSameDay} = useFormatters();
  const now = useNow(MINUTE_MS);
  const previousId = rowIds[rowIds.indexOf(topRowId) - 1];
  const message = useSelector(state => selectMessage(state, topRowId));
  const previousMessage = useSelector(state => selectMessage(state, previousId));
  if (!message || isFirstOfDay(previousMessage, message, isSameDay)) {
    return null;
  }
  const time = getTimelineTime(message);
  return (
    !isSameDay(time, now) && (
      <View style={styles.dayChip}>
        <AppText variant="captionBold" maxFontSizeMultiplier={1.3}>
          {formatDay(time, now)}
        </AppText>
      </View>
    )
  );
};

const JumpToNewestButton = ({unreadCount, onPress}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View style={styles.corner}>
      <IconButton
        icon="chevron-double-down"
        label={t('chat.jumpToNewest')}
        backgroundColor={colors.floatingSurface}
        style={styles.jumpButton}
        onPress={onPress}
      />
      <UnreadBadge count={unreadCount} style={styles.badge} />
    </View>
  );
};

/** `timeline.localIds` is not empty: FlashList anchors to the end only if it mounts with rows. */
const MessageList = ({thread, timeline, header, onOpenActions, onOpenDelivery}) => {
  const styles = useStyles();
  const headerHeight = useWindowDimensions().height - HEIGHT_AROUND_HEADER;
  const store = useStore();
  const dispatch = useDispatch();
  const {runCommand} = useCommand();
  const listRef = useRef(null);
  const showMessage = useCallback(
    localId => dispatch(jumpToMessage({...thread, localId})),
    [dispatch, thread],
  );
  const {rowIds, togglesById} = useCollapsedRuns(timeline.localIds, showMessage);
  const scrolling = useScrollPosition({listRef, thread, timeline, rowIds});
  const unread = useUnreadMessages({listRef, thread, rowIds});

  const [topRowId, setTopRowId] = useState(null);
  const isNearStart = take(rowIds, MIN_PRECEDING_ROW_COUNT).includes(topRowId);

  // `onStartReached` does not fire again after a page that collapses to a few rows.
  useEffect(() => {
    if (isNearStart && timeline.startCursor) {
      runCommand(loadOlderPage(thread));
    }
  }, [isNearStart, runCommand, thread, timeline.startCursor]);

  const getItemType = useCallback(
    localId => selectMessage(store.getState(), localId)?.content.type,
    [store],
  );

  const renderItem = useCallback(
    ({item: localId, index}) => (
      <TimelineRow
        previousId={rowIds[index - 1]}
        localId={localId}
        nextId={rowIds[index + 1]}
        runToggle={togglesById[localId]}
        isFirstUnread={localId === unread.firstUnreadId}
        isHighlighted={localId === timeline.targetLocalId}
        onOpenActions={onOpenActions}
        onOpenDelivery={onOpenDelivery}
        onOpenQuote={showMessage}
      />
    ),
    [
      onOpenActions,
      onOpenDelivery,
      rowIds,
      showMessage,
      timeline.targetLocalId,
      togglesById,
      unread.firstUnreadId,
    ],
  );

  const handleViewableItemsChange = ({viewableItems}) => {
    // FlashList reports from a timer, which can fire after the unmount.
    if (!listRef.current || viewableItems.length === 0) {
      return;
    }
    const visibleIds = isWholeListVisible(listRef.current) ? rowIds : map(viewableItems, 'item');
    unread.handleVisibleIds(visibleIds);
    setTopRowId(visibleIds[0]);
    dispatch(evictDistantMessages({thread, localId: visibleIds[0]}));
  };

  const handleScroll = event => {
    scrolling.handleScroll(event);
    unread.handleScroll();
  };

  return (
    <View style={styles.container} onLayout={scrolling.followEnd}>
      <FlashList
        ref={listRef}
        testID="timeline"
        data={rowIds}
        keyExtractor={String}
        getItemType={getItemType}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={[styles.header, {minHeight: headerHeight}]}
        viewabilityConfig={VIEWABILITY_CONFIG}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onStartReachedThreshold={1}
        onStartReached={() => runCommand(loadOlderPage(thread))}
        onEndReachedThreshold={1}
        onEndReached={() => runCommand(loadNewerPage(thread))}
        onViewableItemsChanged={handleViewableItemsChange}
        onScroll={handleScroll}
        {...scrolling.listProps}
      />
      <View style={styles.chips}>
        <UnreadChips
          packId={thread.packId}
          aboveIds={unread.aboveIds}
          belowIds={unread.belowIds}
          onShow={showMessage}
          onMarkRead={unread.markRead}
        />
        <DayChip rowIds={rowIds} topRowId={topRowId} />
      </View>
      {!scrolling.isAtEnd && (
        <JumpToNewestButton
          unreadCount={unread.belowIds.length}
          onPress={scrolling.scrollToNewest}
        />
      )}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  container: {flex: 1},
  header: {padding: 16},
  chips: {
    position: 'absolute',
    top: CHIP_TOP,
    left: 8,
    right: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    gap: 8,
    pointerEvents: 'box-none',
  },
  dayChip: {
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 16,
    pointerEvents: 'none',
    backgroundColor: colors.floatingSurface,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
  corner: {position: 'absolute', right: 12, bottom: 8},
  jumpButton: {boxShadow: `0 2px 10px ${colors.shadow}`},
  badge: {position: 'absolute', top: -8, right: -4, pointerEvents: 'none'},
}));

export default MessageList;
