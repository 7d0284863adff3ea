import mapValues from 'lodash/mapValues';

import {findRepliedMessage} from '../../database/messages';
import {findSos, updateSos} from '../../database/sosEvents';
import {isFixStale, selectBetterFix} from '../../maps/geometry/fixes';
import {SOS_REPEAT_INTERVAL_MS} from '../../protocol/limits';
import {MessageKind} from '../../protocol/messageKinds';
import {decodeSosFrame} from '../content/sos/sosAttempts';
import {EARLY_FRAME_COUNT} from '../content/sos/sosSchedule';
import {listOpenSos, listOwnOpenSos} from '../content/sos/sosState';
import {createConfirmationSource} from './confirmationSource';
import {createEchoSource} from './echoSource';
import {
  addSosCopy,
  closeSos,
  confirmSos,
  endSos,
  setSosDetails,
  signUnsignedEnd,
  silenceSos,
  startSos,
} from './sosCommands';
import {createSosRelay} from './sosRelay';
import {createSosSource} from './sosSource';

export const SOS_COMMAND_NAMES = [
  'startSos',
  'setSosDetails',
  'endSos',
  'confirmSos',
  'silenceSos',
  'closeSos',
];

const isWorthStoring = (fix, storedFix) =>
  !storedFix ||
  fix.accuracyM < storedFix.accuracyM ||
  Math.abs(fix.fixedAt - storedFix.fixedAt) > SOS_REPEAT_INTERVAL_MS;

/**
 * The commands and frame sources of the SOS. Its state machine is in content/sos/, where received
 * messages reach it.
 */
export const createSos = ({
  keyring,
  locationTracker,
  battery,
  spaceReserve,
  random,
  getMonotonicTime,
  runTransaction,
  scheduleTransmission,
  onMessageSent,
}) => {
  const {getLatestFix} = locationTracker;
  const getBatteryPct = () => battery.getBatteryState().batteryPct;
  const attemptSource = createSosSource({
    keyring,
    getLatestFix,
    getBatteryPct,
    random,
    onMessageSent,
  });
  const confirmationSource = createConfirmationSource({keyring, random, getMonotonicTime});
  const relay = createSosRelay({keyring, random, getMonotonicTime});
  const echoSource = createEchoSource({keyring, random, getMonotonicTime});
  // Spares a transaction for each fix while no own SOS is open.
  let mayHaveOwnSos = false;

  /** Like `runTransaction`, but on a full disk it releases the reserve and runs `callback` again. */
  const runWithReserve = callback =>
    runTransaction(callback).catch(error => {
      if (error.code !== 'STORAGE_FULL') {
        throw error;
      }
      spaceReserve.releaseSpace();
      return runTransaction(callback);
    });

  /** While an SOS is open, its attempts and the messages around it may use the reserve too. */
  const handleFailure = async error => {
    if (error.code !== 'STORAGE_FULL') {
      return;
    }
    // If the query fails too, an SOS may be open.
    const openSosList = await runTransaction(listOpenSos).catch(() => null);
    if (openSosList?.length !== 0) {
      spaceReserve.releaseSpace();
    }
  };

  const start = async () => {
    relay.clearState();
    echoSource.clearState();
    confirmationSource.clearState();
    mayHaveOwnSos = true;
    await runTransaction(transaction => {
      keyring.listMemberships().forEach(membership => signUnsignedEnd(transaction, membership));
      if (listOpenSos(transaction).length === 0) {
        transaction.afterCommit(spaceReserve.reserveSpace);
      }
    });
  };

  /** Stores the fix, so that it is still sent after a restart without one. */
  const storeFix = transaction => {
    const copies = listOwnOpenSos(transaction);
    mayHaveOwnSos = copies.length > 0;
    for (const sos of copies) {
      const storedFix = sos.unsentFix ?? sos.fix;
      const fix = selectBetterFix(storedFix, getLatestFix(), transaction.now);
      if (fix && isWorthStoring(fix, storedFix)) {
        const hadRecentFix = storedFix !== null && !isFixStale(storedFix, transaction.now);
        const earlyFrameCount = hadRecentFix ? sos.earlyFrameCount : EARLY_FRAME_COUNT;
        updateSos(transaction, sos, {unsentFix: fix, earlyFrameCount});
      }
    }
  };

  const handleFix = async () => mayHaveOwnSos && runWithReserve(storeFix);

  /** Extends an own SOS to the pack, and relays each SOS for a `sender` who has just joined. */
  const handlePackHeard = (transaction, membership, {sender, frame}) => {
    const openSosList = listOpenSos(transaction);
    const packSosList = openSosList.filter(sos => sos.packId === membership.packId);
    const ownSos = openSosList.find(sos => sos.isOwn);
    if (ownSos && !packSosList.some(sos => sos.isOwn)) {
      addSosCopy(transaction, membership, ownSos);
    }
    if (sender.lastHeardAt === null && !frame.isRepair && packSosList.length > 0) {
      packSosList.forEach(sos => relay.requestRelay(transaction, sos));
      transaction.afterCommit(scheduleTransmission);
    }
  };

  /** @param {Reception} reception */
  const handleLogFrame = (transaction, frame, {outcome, message}) => {
    const repliedMessage =
      frame.kind === MessageKind.SOS_ACK && message && findRepliedMessage(transaction, message);
    if (repliedMessage && frame.isFlooded) {
      confirmationSource.cancelRepeat(repliedMessage);
    }
    if (outcome === 'completed' && echoSource.planEcho(transaction, message)) {
      transaction.afterCommit(scheduleTransmission);
    }
    const isUnconfirmedAttempt =
      outcome === 'updated' && !frame.isRepair && !decodeSosFrame(frame).isConfirmed;
    if (isUnconfirmedAttempt) {
      confirmationSource.handleUnconfirmedAttempt(
        transaction,
        findSos(transaction, message.localId),
      );
    }
    if (relay.handleSosFrame(transaction, frame) || isUnconfirmedAttempt) {
      transaction.afterCommit(scheduleTransmission);
    }
  };

  const commands = {
    startSos: (transaction, {packId}) => {
      mayHaveOwnSos = true;
      return startSos(transaction, keyring, {packId, fix: getLatestFix()});
    },
    setSosDetails,
    endSos: transaction => endSos(transaction, keyring),
    confirmSos: (transaction, localId) => {
      confirmSos(transaction, keyring, localId);
      confirmationSource.handleOwnConfirmation(transaction, findSos(transaction, localId));
    },
    silenceSos,
    closeSos: (transaction, localId) => closeSos(transaction, keyring, localId),
  };

  const bindCommand = command => argument =>
    runWithReserve(transaction => command(transaction, argument));

  return {
    sources: [attemptSource, confirmationSource, relay, echoSource],
    commands: mapValues(commands, bindCommand),
    start,
    runWithReserve,
    handleFailure,
    handleFix,
    handlePackHeard,
    handleLogFrame,
    handleMessageSent: echoSource.planEcho,
  };
};
