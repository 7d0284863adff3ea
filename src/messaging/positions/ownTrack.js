import {listPacks} from '../../database/packs';
import {insertTrackPoint} from '../../database/trackPoints';
import {MINUTE_MS} from '../../timeUnits';
import {isSharingLive} from './liveSharing';

const MIN_INTERVAL_MS = MINUTE_MS;

/** Returns `recordFix(fix)`, which adds to the own track of each pack that it is shared with live. */
export const createOwnTrackRecorder = runTransaction => {
  let checkedFixedAt = -Infinity;
  return async fix => {
    if (fix === null || Math.abs(fix.fixedAt - checkedFixedAt) < MIN_INTERVAL_MS) {
      return;
    }
    checkedFixedAt = fix.fixedAt;
    await runTransaction(transaction =>
      listPacks(transaction)
        .filter(pack => isSharingLive(pack, transaction.now))
        .forEach(pack =>
          insertTrackPoint(transaction, {packId: pack.id, nodeId: pack.ownNodeId}, fix),
        ),
    );
  };
};
