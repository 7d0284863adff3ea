import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import {useEffect, useState} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';

import {markMessagesSeen, selectUnseenIds} from '../../../redux/threads';

// FlashList starts at the offset of its last row, and a list that cannot scroll never corrects it.
const isWholeListVisible = list =>
  list.getChildContainerDimensions().height <= list.getWindowSize().height;

/** Marks new messages as seen once they are in view, and returns those above and below it. */
export const useUnseenMessages = ({listRef, thread, localIds}) => {
  const dispatch = useDispatch();
  const unseenIds = useSelector(state => selectUnseenIds(state, thread), shallowEqual);
  const [offscreenIds, setOffscreenIds] = useState({above: [], below: []});

  // FlashList reports changes of the visible indices, but not of the messages at those indices.
  useEffect(() => {
    if (unseenIds.length > 0) {
      listRef.current.recomputeViewableItems();
    }
  }, [listRef, localIds, unseenIds]);

  const handleViewableItemsChange = ({viewableItems}) => {
    if (unseenIds.length === 0 || viewableItems.length === 0) {
      return;
    }
    const firstIndex = isWholeListVisible(listRef.current) ? 0 : viewableItems[0].index;
    const lastIndex = viewableItems.at(-1).index;
    // A message before the loaded pages has the index -1.
    const above = unseenIds.filter(localId => localIds.indexOf(localId) < firstIndex);
    const below = unseenIds.filter(localId => localIds.indexOf(localId) > lastIndex);
    setOffscreenIds({above, below});
    dispatch(markMessagesSeen(difference(unseenIds, above, below)));
  };

  const aboveIds = intersection(offscreenIds.above, unseenIds);
  return {
    aboveIds,
    belowIds: intersection(offscreenIds.below, unseenIds),
    dismissAbove: () => dispatch(markMessagesSeen(aboveIds)),
    handleViewableItemsChange,
  };
};
