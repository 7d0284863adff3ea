import {createNanoEvents} from 'nanoevents';

import {createCommands} from './commands';
import {createRepairSource} from './delivery/repairSource';
import {createVectorSource} from './delivery/vectorSource';
import {createMonotonicTimeReader} from './elapsedTime';
import {createInbox} from './inbox/inbox';
import {createKeyring} from './keyring';
import {requestVector} from './messageLog';
import {createBudgetTracker} from './outbox/budgetTracker';
import {createDepartureSource} from './outbox/departureSource';
import {createLivePositionSource} from './outbox/livePositionSource';
import {createOutboxSource} from './outbox/outboxSource';
import {createRadioGate} from './outbox/radioGate';
import {createTransmitter} from './outbox/transmitter';
import {createQueries} from './queries/queries';
import {createSosSource} from './sos/sosSource';
import {createTransactionRunner} from './transactionRunner';

/**
 * Everything between the radio and the screens. `connection` must be open before `start`, and
 * `radio` must start afterwards, so that no frame arrives before the keys are loaded.
 *
 * Events for the layers above, each fired after its change is committed:
 *   'packChanged', 'rosterChanged' (packId); 'messageChanged', 'messageReceived' (localId);
 *   'outboxChanged'; 'sosChanged'; 'failure' (an error of work that no caller awaits).
 */
export const createMessaging = dependencies => {
  const {connection, secureStorage, radio, locationTracker, scheduler, clock, random} =
    dependencies;
  const {getLatestFix} = locationTracker;
  const events = createNanoEvents();
  const reportFailure = error => events.emit('failure', error);
  const getMonotonicTime = createMonotonicTimeReader(clock);
  const runTransaction = createTransactionRunner({connection, clock, events});

  const keyring = createKeyring({secureStorage, runTransaction, reportFailure});
  const inbox = createInbox({keyring, runTransaction});
  const budget = createBudgetTracker(clock);
  const radioGate = createRadioGate({radio, clock, getMonotonicTime});
  const vectorSource = createVectorSource({keyring, budget, random, getMonotonicTime});
  const repairSource = createRepairSource({keyring, random, getMonotonicTime});
  const sources = [
    createSosSource({keyring, getLatestFix}),
    createOutboxSource({keyring}),
    createDepartureSource(),
    createLivePositionSource({keyring, getLatestFix}),
    vectorSource,
    repairSource,
  ];
  const transmitter = createTransmitter({
    sources,
    radio,
    radioGate,
    budget,
    scheduler,
    runTransaction,
    reportFailure,
  });

  events.on('vectorRequested', vectorSource.addRequest);
  events.on('repairRequested', repairSource.scheduleRepairs);
  events.on('messageSent', repairSource.scheduleResend);
  events.on('sosAckMissed', repairSource.scheduleSosAckRepeat);
  events.on('fragmentReceived', repairSource.suppressRepair);
  for (const eventName of ['vectorRequested', 'repairRequested', 'sosAckMissed', 'outboxChanged']) {
    events.on(eventName, transmitter.scheduleTransmission);
  }

  const handleConnect = async () => {
    radioGate.resetState();
    events.emit('outboxChanged');
    await runTransaction(transaction => {
      for (const {packId} of keyring.listMemberships()) {
        requestVector(transaction, packId, 'contact');
      }
    });
  };

  let unsubscribers = [];

  const start = async () => {
    await keyring.loadMemberships();
    await runTransaction(budget.loadLog);
    unsubscribers = [
      radio.on('frame', event => inbox.receiveFrame(event).catch(reportFailure)),
      radio.on('connect', () => handleConnect().catch(reportFailure)),
      radio.on('disconnect', () => events.emit('outboxChanged')),
      locationTracker.on('fix', transmitter.scheduleTransmission),
    ];
    transmitter.start();
  };

  const stop = async () => {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    await transmitter.stop();
    repairSource.clearRepairs();
    keyring.unloadMemberships();
  };

  return {
    start,
    stop,
    on: (eventName, listener) => events.on(eventName, listener),
    ...createQueries({runTransaction, keyring, budget, radio, radioGate}),
    ...createCommands({runTransaction, keyring, getLatestFix}),
  };
};
