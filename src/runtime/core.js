import {createConnection} from '../database/connection';
import {restoreMapItems} from '../messaging/mapItems/restoreMapItems';
import {createMessaging} from '../messaging/messaging';
import {createRadioManager} from '../radio/radioManager';
import {createBuzzer} from './buzzer/buzzer';
import {createLocationTracker} from './locationTracker';
import {createScheduler} from './scheduler';
import {createStorageRepair, readRecoveryData} from './storageRepair';

/**
 * The part of the app that receives, stores, sends receipts and repairs. It needs no store and no screen.
 *
 * @param {import('./services').CoreServices} services
 */
export const createCore = ({
  clock,
  random,
  logger,
  database,
  secureStorage,
  settingsStorage,
  radioLink,
  location,
  permissions,
  battery,
  spaceReserve,
}) => {
  const scheduler = createScheduler(clock, logger.logError);
  const connection = createConnection(database, clock, {
    readRecoveryData: () => readRecoveryData({secureStorage, settingsStorage}),
    restoreMapItems,
  });
  const storageRepair = createStorageRepair({connection, settingsStorage, scheduler, logger});
  const locationTracker = createLocationTracker({location, permissions, scheduler, clock});
  const radio = createRadioManager({radioLink, settingsStorage, scheduler, clock});
  const messaging = createMessaging({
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
  });
  const buzzer = createBuzzer({messaging, radio, scheduler, random, logger});

  messaging.on('failure', logger.logError);

  // Timers stop in the background, so every event that wakes the app checks the deadlines.
  for (const eventName of ['frame', 'telemetry', 'connect', 'disconnect']) {
    radio.on(eventName, scheduler.runDueTasks);
  }
  locationTracker.on('fix', scheduler.runDueTasks);

  /** `beforeRadioStart` runs when the stored data is readable and no frame has arrived yet. */
  const start = async ({beforeRadioStart} = {}) => {
    await connection.open();
    storageRepair.start();
    await messaging.start();
    await beforeRadioStart?.();
    buzzer.start();
    await radio.start();
  };

  const stop = async () => {
    await radio.stop();
    await buzzer.stop();
    await messaging.stop();
    await storageRepair.stop();
  };

  return {
    scheduler,
    connection,
    storageRepair,
    locationTracker,
    radio,
    messaging,
    buzzer,
    start,
    stop,
  };
};
