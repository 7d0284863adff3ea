import compact from 'lodash/compact';
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';

import {findMember} from '../../database/members';
import {listPacks} from '../../database/packs';
import {findRunningTrip} from '../../database/trips';
import {
  deleteWatchState,
  listMovements,
  listPackIdsWithWatchState,
  listSnoozes,
  replaceConcerns,
  saveMovement,
  saveSnooze,
} from '../../database/watchStates';
import {SECOND_MS} from '../../timeUnits';
import {updateConcerns} from '../../watch/concerns';
import {getNewestContactTime, listOtherMembers} from '../../watch/contact';
import {updateMovement} from '../../watch/movement';
import {CONTACT_GAP_MS} from '../../watch/rules';
import {getWatchPeriod} from '../../watch/trips';
import {findPackView} from '../queries/packQueries';

// On a locked phone, the radio's telemetry runs an overdue check every minute.
const CHECK_INTERVAL_MS = 30 * SECOND_MS;

const isObserved = (transaction, pack) =>
  getWatchPeriod({
    pack,
    ownMember: findMember(transaction, {packId: pack.id, nodeId: pack.ownNodeId}),
    trip: findRunningTrip(transaction, pack.id),
    now: transaction.now,
  }).since !== null;

const deleteExpiredSnoozes = (transaction, packId) =>
  listSnoozes(transaction, packId)
    .filter(({endsAt}) => endsAt <= transaction.now)
    .forEach(({nodeId}) => saveSnooze(transaction, {packId, nodeId, endsAt: null}));

/** Adds everyone's newest fix to their Movement, and returns all Movements. */
const recordMovements = (transaction, pack, ownFix) => {
  const storedMovements = listMovements(transaction, pack.id);
  const storedByNodeId = keyBy(storedMovements, 'nodeId');
  const people = [{nodeId: pack.ownNodeId, fix: ownFix}, ...listOtherMembers(pack)];
  const movements = compact(
    people.map(person => updateMovement(storedByNodeId[person.nodeId], person)),
  );
  for (const movement of difference(movements, storedMovements)) {
    saveMovement(transaction, pack.id, movement);
  }
  return movements;
};

/**
 * Applies the rules of src/watch to each pack that has a trip or the watch on, and stores their
 * results. `onNotice(notice)` gets each WatchNotice once, after the commit.
 */
export const createWatchMonitor = ({
  keyring,
  radio,
  scheduler,
  getLatestFix,
  runTransaction,
  onNotice,
  reportFailure,
}) => {
  const outOfContactTimes = new Map();
  let observedPackIds = [];
  let cancelTimer = null;
  let isRunning = false;

  const checkPack = (transaction, packId) => {
    const {now} = transaction;
    deleteExpiredSnoozes(transaction, packId);
    const pack = findPackView(transaction, keyring, packId);
    const wasClockSetBack = outOfContactTimes.get(packId) > now;
    if (now - getNewestContactTime(pack) >= CONTACT_GAP_MS || wasClockSetBack) {
      outOfContactTimes.set(packId, now);
    }
    const ownFix = getLatestFix();
    const {concerns, notices} = updateConcerns({
      pack,
      movements: recordMovements(transaction, pack, ownFix),
      ownFix,
      isRadioConnected: radio.isConnected(),
      outOfContactAt: outOfContactTimes.get(packId) ?? -Infinity,
      now,
    });
    if (!isEqual(concerns, pack.watch.concerns)) {
      replaceConcerns(transaction, packId, concerns);
    }
    transaction.afterCommit(() => notices.forEach(onNotice));
  };

  const checkPacks = transaction => {
    const packIds = listPacks(transaction)
      .filter(pack => keyring.findMembership(pack.id) && isObserved(transaction, pack))
      .map(pack => pack.id);
    const formerPackIds = [...observedPackIds, ...listPackIdsWithWatchState(transaction)];
    observedPackIds = packIds;
    difference(formerPackIds, packIds).forEach(packId => deleteWatchState(transaction, packId));
    packIds.forEach(packId => checkPack(transaction, packId));
  };

  const scheduleCheck = isNeeded => {
    cancelTimer?.();
    cancelTimer =
      isRunning && isNeeded ? scheduler.scheduleTask(runCheck, CHECK_INTERVAL_MS) : null;
  };

  const runCheck = async () => {
    try {
      await runTransaction(checkPacks);
      scheduleCheck(observedPackIds.length > 0);
    } catch (error) {
      scheduleCheck(true);
      reportFailure(error);
    }
  };

  return {
    start: () => {
      isRunning = true;
      return runCheck();
    },
    stop: () => {
      isRunning = false;
      scheduleCheck(false);
    },
    runCheck,
  };
};
