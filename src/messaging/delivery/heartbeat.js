import {SILENCE_THRESHOLD_MS} from '../../protocol/limits';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../../timeUnits';
import {listOpenSos} from '../content/sos/sosState';
import {TrafficClass} from '../transmission/trafficClasses';
import {createEntry} from './receipts';
import {drawJitterFactor, getHoldOffMs, getRoundMs, getStatusTurnMs} from './timing';

const INTERVAL_MS = 12.5 * MINUTE_MS;
const INTERVAL_SPREAD = 0.05;
// By the time since a phone has heard anyone. One that has just lost its pack looks for it more often.
const ISOLATION_INTERVALS = [
  {minIsolationMs: 2 * DAY_MS, intervalMs: 30 * MINUTE_MS},
  {minIsolationMs: 6 * HOUR_MS, intervalMs: INTERVAL_MS},
  {minIsolationMs: 15 * MINUTE_MS, intervalMs: 4 * MINUTE_MS},
];
// A phone whose heartbeat is this near joins that of a neighbor, so that contacts cross the mesh in
// one round instead of one link per interval.
const JOINING_WINDOW_MS = INTERVAL_MS / 3;
const MIN_INTERVAL_MS = 3 * MINUTE_MS;
// While an SOS is open, a member whom its floods do not reach learns of it from a heartbeat.
const MIN_SOS_INTERVAL_MS = 2 * MINUTE_MS;
const SOS_INTERVAL_PER_MEMBER_MS = 10 * SECOND_MS;
const START_DELAY_MS = 2 * SECOND_MS;

/** The StatusReason of a phone that has sent nothing else for a while. */
export const createHeartbeat = (context, {receiptTable, presence, logSync, requests}) => {
  const {packId, random, getTime} = context;
  const drawStartTime = () =>
    getTime() + START_DELAY_MS + 4 * getRoundMs(context) * random.getFloat();
  let dueAt = drawStartTime();
  let sentAt = -Infinity;
  let summarySentAt = -Infinity;
  let searchedAt = -Infinity;
  let hasOpenSos = false;

  const getIntervalMs = () => {
    if (hasOpenSos) {
      return Math.max(
        MIN_SOS_INTERVAL_MS,
        context.ranking.nodeIds.length * SOS_INTERVAL_PER_MEMBER_MS,
      );
    }
    const isolationMs = presence.getIsolationMs();
    const isolation = ISOLATION_INTERVALS.find(({minIsolationMs}) => isolationMs > minIsolationMs);
    // A phone that has never heard anyone has not lost its pack.
    return isolation && isolationMs < Infinity ? isolation.intervalMs : INTERVAL_MS;
  };

  /** Returns the record of `sos`. Every later entry for it then names its newest attempt. */
  const updateSosRecord = (transaction, sos) => {
    const record = receiptTable.getRecord(transaction, sos);
    record.elapsedSeconds = sos.elapsedSeconds;
    return record;
  };

  /**
   * Returns the fields from which another phone sees whether it has missed something. Any status
   * postpones the heartbeat, so one for another reason carries them once per interval.
   */
  const readSummary = (transaction, {isHeartbeat}) => {
    const openSosList = listOpenSos(transaction).filter(
      sos => sos.packId === packId && sos.msgId !== null,
    );
    hasOpenSos = openSosList.length > 0 && context.ranking.nodeIds.includes(context.ownNodeId);
    const sosRecords = openSosList.map(sos => updateSosRecord(transaction, sos));
    const isDue = getTime() - summarySentAt > getIntervalMs() && !requests.isCatchingUp();
    if (!isHeartbeat && !isDue) {
      return {entries: []};
    }
    return {
      logDigest: logSync.readLogDigest(transaction),
      entries: sosRecords.map(createEntry),
    };
  };

  /** A member who returns behind a repeater hears only floods, so one phone floods for all. */
  const isSearchDue = () =>
    presence.hasSilentMembers() && getTime() - searchedAt > SILENCE_THRESHOLD_MS;

  const recordSearch = ({staleContacts}, {isFlooded}) => {
    if (isFlooded && staleContacts.length > 0) {
      searchedAt = getTime();
    }
  };

  const receiveStatus = (status, frame) => {
    recordSearch(status, frame);
    const isNear = dueAt - getTime() < JOINING_WINDOW_MS && getTime() - sentAt > MIN_INTERVAL_MS;
    if (status.contacts.length > 0 && isNear && !hasOpenSos) {
      dueAt = Math.min(
        dueAt,
        getTime() + getHoldOffMs(frame) + getStatusTurnMs(context, frame.senderNodeId),
      );
    }
  };

  const prepareStatus = () => {
    const isFlooded = isSearchDue() || presence.getIsolationMs() > SILENCE_THRESHOLD_MS;
    return {
      contacts: presence.listContacts(),
      staleContacts: isFlooded ? presence.listStaleContacts() : [],
      isFlooded,
    };
  };

  const recordSent = status => {
    sentAt = getTime();
    dueAt = sentAt + getIntervalMs() * drawJitterFactor(context, INTERVAL_SPREAD);
    summarySentAt = status.logDigest === null ? summarySentAt : sentAt;
    recordSearch(status, status);
  };

  return {
    receiveStatus,
    readSummary,
    repeatSummary: () => {
      summarySentAt = -Infinity;
    },
    sendHeartbeat: () => {
      dueAt = getTime();
    },
    /** For when this phone or a neighbor may have missed frames. */
    advanceHeartbeat: () => {
      summarySentAt = -Infinity;
      dueAt = Math.min(dueAt, drawStartTime());
    },
    listPlans: () => [{dueAt, trafficClass: hasOpenSos ? TrafficClass.SOS : TrafficClass.IDLE}],
    prepareStatus,
    recordSent,
  };
};
