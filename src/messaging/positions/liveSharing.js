import min from 'lodash/min';
import partition from 'lodash/partition';

import {listPacks, setLiveSharingEnd} from '../../database/packs';
import {MessageKind} from '../../protocol/messageKinds';
import {SECOND_MS} from '../../timeUnits';
import {assertCanSend} from '../log/audience';

/** The frames of a larger pack hold more positions, so each phone sends fewer. */
export const getLiveSharingIntervalMs = memberCount => (100 + 1.5 * memberCount) * SECOND_MS;

export const isSharingLive = ({liveSharingUntil}, now) =>
  liveSharingUntil !== null && liveSharingUntil > now;

/** A `durationMs` of null stops live sharing. */
export const setLiveSharing = (transaction, {packId, durationMs}) => {
  if (durationMs !== null) {
    assertCanSend(transaction, {packId, kind: MessageKind.POSITION});
  }
  setLiveSharingEnd(transaction, packId, durationMs === null ? null : transaction.now + durationMs);
};

/** Clears each pack's `liveSharingUntil` when that time has passed. Call `start` after each change. */
export const createLiveSharing = ({runTransaction, scheduler, reportFailure}) => {
  let cancelTimer = null;

  const stop = () => cancelTimer?.();

  const clearExpiredSharing = transaction => {
    const {now} = transaction;
    const [sharingPacks, expiredPacks] = partition(
      listPacks(transaction).filter(pack => pack.liveSharingUntil !== null),
      pack => isSharingLive(pack, now),
    );
    expiredPacks.forEach(pack => setLiveSharingEnd(transaction, pack.id, null));

    const nextEndAt = min(sharingPacks.map(pack => pack.liveSharingUntil));
    transaction.afterCommit(() => {
      stop();
      cancelTimer = nextEndAt ? scheduler.scheduleTask(start, nextEndAt - now) : null;
    });
  };

  const start = () => runTransaction(clearExpiredSharing).catch(reportFailure);

  return {start, stop};
};
