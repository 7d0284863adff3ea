import {createNanoEvents} from 'nanoevents';

import {createConflictSource} from './claims/conflictSource';
import {createCommands} from './commands';
import {createDelivery} from './delivery/delivery';
import {applyStoredMessages} from './inbox/completeMessage';
import {createDepartureReceipts} from './inbox/departureReceipts';
import {createInbox} from './inbox/inbox';
import {createClockFollower} from './log/clockSteps';
import {createGapMarking} from './log/gapMarkers';
import {republishRallyPoints} from './mapItems/mapItemCommands';
import {createDepartures} from './membership/departures';
import {createKeyring} from './membership/keyring';
import {createOutboxSource} from './outbox/outboxSource';
import {createLiveSharing} from './positions/liveSharing';
import {createOwnTrackRecorder} from './positions/ownTrack';
import {reportPosition} from './positions/positionReporter';
import {createQueries} from './queries';
import {createSos} from './sos/sos';
import {createBudgetTracker} from './transmission/budgetTracker';
import {createChannelLoad} from './transmission/channelLoad';
import {createMonotonicTimeReader} from './transmission/elapsedTime';
import {createTransmitter} from './transmission/transmitter';
import {createWriteThrottle} from './transmission/writeThrottle';
import {createWatchMonitor} from './watch/watchMonitor';

// Changes of the database that only concern this layer.
const INTERNAL_CHANGES = [
  'gapsChanged',
  'ownAnswerChanged',
  'positionRequested',
  'sharingChanged',
  'watchChanged',
];

/**
 * Everything between the radio and the screens. `connection` must be open before `start`, and
 * `radio` must start afterwards, so that no frame arrives before the keys are loaded.
 *
 * Events for the layers above, each fired after its change is committed:
 *   'packChanged', 'rosterChanged' (packId); 'messageChanged', 'messageReceived' (localId);
 *   'requestAnswered' (localId), by this phone; 'helpAnswered' ('localId/nodeId'), by another;
 *   'watchNotice' (a WatchNotice);
 *   'outboxChanged'; 'sosChanged'; 'failure' (an error of work that no caller awaits).
 */
export const createMessaging = ({
  connection,
  secureStorage,
  radio,
  locationTracker,
  battery,
  spaceReserve,
  scheduler,
  clock,
  random,
  logger,
}) => {
  const {getLatestFix} = locationTracker;
  const events = createNanoEvents();
  const reportFailure = error => events.emit('failure', error);
  const reportOutboxChange = () => events.emit('outboxChanged');
  const getMonotonicTime = createMonotonicTimeReader(clock);
  const followClock = createClockFollower(getMonotonicTime);
  const runTransaction = callback =>
    connection.runTransaction(transaction => {
      followClock(transaction);
      return callback(transaction);
    });

  const keyring = createKeyring({secureStorage, logger, runTransaction, reportFailure});
  const budget = createBudgetTracker({clock, getMonotonicTime});
  const channelLoad = createChannelLoad();
  const writeThrottle = createWriteThrottle({
    radio,
    clock,
    scheduler,
    getMonotonicTime,
    onStatusChange: reportOutboxChange,
  });
  const transmitter = createTransmitter({
    radio,
    writeThrottle,
    budget,
    scheduler,
    getMonotonicTime,
    runTransaction,
    reportFailure,
  });
  const {scheduleTransmission} = transmitter;
  const delivery = createDelivery({
    keyring,
    budget,
    random,
    getMonotonicTime,
    getLatestFix,
    channelLoad,
    scheduleTransmission,
  });
  const sos = createSos({
    keyring,
    locationTracker,
    battery,
    spaceReserve,
    random,
    getMonotonicTime,
    runTransaction,
    scheduleTransmission,
    onMessageSent: delivery.handleMessageSent,
  });
  const departures = createDepartures({keyring, random, runTransaction, scheduleTransmission});
  const departureReceipts = createDepartureReceipts({
    keyring,
    random,
    getMonotonicTime,
    scheduleTransmission,
  });
  const inbox = createInbox({keyring, delivery, sos, departureReceipts, runTransaction});
  const liveSharing = createLiveSharing({
    runTransaction,
    scheduler,
    reportFailure,
  });
  const watchMonitor = createWatchMonitor({
    keyring,
    radio,
    scheduler,
    getLatestFix,
    runTransaction,
    onNotice: notice => events.emit('watchNotice', notice),
    reportFailure,
  });
  const gapMarking = createGapMarking({runTransaction, scheduler, reportFailure});
  const sources = [
    ...sos.sources,
    createOutboxSource({keyring, delivery, sos}),
    departures.source,
    departureReceipts.source,
    createConflictSource({keyring, random, getMonotonicTime}),
    delivery.source,
  ];

  connection.onChange((changeName, id) => {
    if (['outboxChanged', 'sosChanged', 'sharingChanged'].includes(changeName)) {
      scheduleTransmission();
    }
    if (changeName === 'gapsChanged') {
      gapMarking.scheduleCheck(id);
    }
    if (changeName === 'sharingChanged') {
      liveSharing.start();
    }
    if (changeName === 'watchChanged' || changeName === 'rosterChanged') {
      watchMonitor.runCheck();
    }
    if (changeName === 'positionRequested') {
      reportPosition({runTransaction, keyring, locationTracker}, id).catch(reportFailure);
    }
    delivery.handleChange(changeName, id);
    if (!INTERNAL_CHANGES.includes(changeName)) {
      events.emit(changeName, id);
    }
  });

  events.on('rosterChanged', packId =>
    runTransaction(transaction =>
      republishRallyPoints(transaction, keyring.findMembership(packId)),
    ).catch(reportFailure),
  );
  const recordOwnFix = createOwnTrackRecorder(runTransaction);

  const handleConnect = () => {
    writeThrottle.resetState();
    delivery.handleConnect();
    scheduleTransmission();
    reportOutboxChange();
  };

  let unsubscribers = [];

  const start = async () => {
    await keyring.loadMemberships();
    await runTransaction(budget.loadTransmissions);
    await runTransaction(applyStoredMessages).catch(reportFailure);
    await liveSharing.start();
    await watchMonitor.start();
    await sos.start().catch(reportFailure);
    unsubscribers = [
      radio.on('frame', event => inbox.receiveFrame(event).catch(reportFailure)),
      radio.on('frame', event => departures.receiveFrame(event).catch(reportFailure)),
      radio.on('connect', handleConnect),
      radio.on('telemetry', () => keyring.retryUnreadableSecrets().catch(reportFailure)),
      radio.on('disconnect', reportOutboxChange),
      radio.on('disconnect', delivery.handleDisconnect),
      radio.on('telemetry', channelLoad.recordTelemetry),
      locationTracker.on('fix', fix => recordOwnFix(fix).catch(reportFailure)),
      locationTracker.on('fix', delivery.handleFix),
      locationTracker.on('fix', () => sos.handleFix().catch(reportFailure)),
      events.on('failure', error => sos.handleFailure(error).catch(reportFailure)),
    ];
    transmitter.start(sources);
  };

  const stop = async () => {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    await transmitter.stop();
    writeThrottle.resetState();
    liveSharing.stop();
    watchMonitor.stop();
    gapMarking.stop();
    keyring.unloadMemberships();
  };

  return {
    start,
    stop,
    on: (eventName, listener) => events.on(eventName, listener),
    ...createQueries({runTransaction, keyring, budget, writeThrottle}),
    ...sos.commands,
    ...createCommands({
      runTransaction,
      keyring,
      locationTracker,
      delivery,
      onPackJoined: delivery.handlePackJoined,
    }),
  };
};
