import {MINUTE_MS} from '../../timeUnits';
import {getSosPauseMs} from '../content/sos/sosPause';
import {createPackDelivery} from './packDelivery';

// The radio buffers the frames of a shorter disconnection.
const MIN_OUTAGE_MS = MINUTE_MS / 2;

/**
 * Receipts, repairs and gossip for all packs. Each handler runs within the transaction of its cause.
 * The state of a pack is in memory, and is rebuilt from the database after a restart or a rollback.
 */
export const createDelivery = ({
  keyring,
  scheduleTransmission,
  getMonotonicTime,
  ...dependencies
}) => {
  // {packDelivery, openTransaction, changeNames}. A pack that is left takes its entry with it.
  const statesByMembership = new WeakMap();
  let disconnectedAt = Infinity;

  const getState = (transaction, membership) => {
    const state = statesByMembership.get(membership);
    const wasRolledBack = state?.openTransaction && state.openTransaction !== transaction;
    if (!state || wasRolledBack) {
      const packDelivery = createPackDelivery(transaction, membership, {
        ...dependencies,
        getTime: getMonotonicTime,
      });
      statesByMembership.set(membership, {
        packDelivery,
        openTransaction: null,
        changeNames: new Set(),
      });
    }
    return statesByMembership.get(membership);
  };

  const openPack = (transaction, membership) => {
    const state = getState(transaction, membership);
    state.openTransaction = transaction;
    transaction.afterCommit(() => {
      state.openTransaction = null;
    });
    if (state.changeNames.delete('rosterChanged')) {
      state.packDelivery.reloadRoster(transaction);
    }
    if (state.changeNames.delete('ownAnswerChanged')) {
      state.packDelivery.reloadOwnAnswers(transaction);
    }
    return state.packDelivery;
  };

  /** Runs `applyChange(packDelivery)`, and wakes the transmitter if that has made a frame due sooner. */
  const changePack = (transaction, membership, applyChange) => {
    const packDelivery = openPack(transaction, membership);
    applyChange(packDelivery);
    if (packDelivery.hasEarlierPlan()) {
      transaction.afterCommit(scheduleTransmission);
    }
  };

  const listPackCandidates = (transaction, membership) => {
    const pauseMs = getSosPauseMs(transaction, membership);
    return openPack(transaction, membership)
      .listCandidates(transaction)
      .map(candidate => ({...candidate, delayMs: Math.max(candidate.delayMs, pauseMs)}));
  };

  const listPackDeliveries = () =>
    keyring
      .listMemberships()
      .flatMap(membership => statesByMembership.get(membership)?.packDelivery ?? []);

  /** Takes each committed change of the database. */
  const handleChange = (changeName, packId) => {
    if (changeName === 'rosterChanged' || changeName === 'ownAnswerChanged') {
      statesByMembership.get(keyring.findMembership(packId))?.changeNames.add(changeName);
      scheduleTransmission();
    }
    // A repaired database can lack messages that the state in memory takes for held.
    if (changeName === 'repairReportChanged') {
      keyring.listMemberships().forEach(membership => statesByMembership.delete(membership));
      scheduleTransmission();
    }
  };

  const handleConnect = () => {
    if (getMonotonicTime() - disconnectedAt >= MIN_OUTAGE_MS) {
      listPackDeliveries().forEach(packDelivery => packDelivery.handleOutage());
    }
  };

  return {
    /** The FrameSource of statuses and repairs. */
    source: {
      listCandidates: transaction =>
        keyring
          .listMemberships()
          .flatMap(membership => listPackCandidates(transaction, membership)),
    },
    handleLogFrame: (transaction, membership, frame, reception) =>
      changePack(transaction, membership, pack =>
        pack.receiveLogFrame(transaction, frame, reception),
      ),
    handleStatusFrame: (transaction, membership, frame) =>
      changePack(transaction, membership, pack => pack.receiveStatusFrame(transaction, frame)),
    handleConflictFrame: (transaction, membership, frame) =>
      changePack(transaction, membership, pack => pack.receiveConflictFrame(transaction, frame)),
    /** `frame` is transient, and not newer than its sender's `newestSequence`. */
    handleStaleFrame: (transaction, membership, frame, newestSequence) =>
      changePack(transaction, membership, pack =>
        pack.receiveStaleFrame(transaction, frame, newestSequence),
      ),
    handleMessageSent: (transaction, membership, message) =>
      changePack(transaction, membership, pack => pack.handleMessageSent(transaction, message)),
    handlePackJoined: (transaction, membership) =>
      changePack(transaction, membership, pack => pack.sendHeartbeat()),
    setMemberStatus: (transaction, membership, status) =>
      changePack(transaction, membership, pack => pack.setMemberStatus(transaction, status)),
    /** Returns {needsRelays, isBridged, hasSurge}, which decide the hop limit of an own message. */
    getReach: (transaction, membership) => openPack(transaction, membership).getReach(),
    handleChange,
    handleConnect,
    handleDisconnect: () => {
      disconnectedAt = getMonotonicTime();
    },
    handleFix: () => {
      if (listPackDeliveries().some(packDelivery => packDelivery.hasEarlierPlan())) {
        scheduleTransmission();
      }
    },
  };
};
