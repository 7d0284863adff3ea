import at from 'lodash/at';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import isEqual from 'lodash/isEqual';
import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';

import {useFormatters} from '../../../components/useFormatters';
import {isFirstOfDay} from '../grouping';

// Collapsing a shorter run would replace one line with a button.
const MIN_RUN_LENGTH = 3;

/** A line that is still queued, the end of an SOS and a notice of missing messages are never hidden. */
const isCollapsible = ({isSystemLine, status, content}) =>
  isSystemLine && status !== 'queued' && !['sosEnd', 'gap'].includes(content.type);

/** Returns the localIds of each run of consecutive system lines within one day. */
const listRuns = (messages, isSameDay) => {
  const runs = [[]];
  messages.forEach((message, index) => {
    if (!isCollapsible(message) || isFirstOfDay(messages[index - 1], message, isSameDay)) {
      runs.push([]);
    }
    if (isCollapsible(message)) {
      runs.at(-1).push(message.localId);
    }
  });
  return runs.filter(run => run.length >= MIN_RUN_LENGTH);
};

/**
 * Hides all but the newest line of each run of system lines. Returns the remaining `rowIds`, and
 * by the localId of a run's first row its toggle: {hiddenCount, onPress}. The list would grow
 * upwards out of view, so expanding a run calls `showMessage` with its first localId.
 */
export const useCollapsedRuns = (localIds, showMessage) => {
  const {isSameDay} = useFormatters();
  const [expandedIds, setExpandedIds] = useState([]);
  const runs = useSelector(
    state => listRuns(at(state.messages.byId, localIds).filter(Boolean), isSameDay),
    isEqual,
  );

  return useMemo(() => {
    const hiddenIds = [];
    const togglesById = {};
    for (const run of runs) {
      if (intersection(run, expandedIds).length > 0) {
        togglesById[run[0]] = {
          hiddenCount: 0,
          onPress: () => setExpandedIds(difference(expandedIds, run)),
        };
      } else {
        hiddenIds.push(...run.slice(0, -1));
        togglesById[run.at(-1)] = {
          hiddenCount: run.length - 1,
          onPress: () => {
            setExpandedIds([...expandedIds, ...run]);
            showMessage(run[0]);
          },
        };
      }
    }
    return {rowIds: difference(localIds, hiddenIds), togglesById};
  }, [expandedIds, localIds, runs, showMessage]);
};
