import {FlashList} from '@shopify/flash-list';
import {useCallback, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'react-redux';

import {selectMessage} from '../../../redux/messages';
import JumpToNewestButton from './JumpToNewestButton';
import TimelineRow from './TimelineRow';
import UnseenAboveChip from './UnseenAboveChip';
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

/** `localIds` is not empty: FlashList anchors to the end only if it mounts with rows. */
const MessageList = ({thread, localIds, header, onStartReached, onOpenActions, onOpenDelivery}) => {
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

const styles = StyleSheet.create({
  container: {flex: 1},
  header: {paddingHorizontal: 16, paddingTop: 96, paddingBottom: 16},
});

export default MessageList;
