import mapValues from 'lodash/mapValues';
import noop from 'lodash/noop';

const createPendingPromise = () => new Promise(noop);

/**
 * Wraps a phone's services as seen by one process, which can die at any storage or radio call.
 * A dead process gets no result, event or timer, and its open transaction is rolled back.
 */
const createCrashableProcess = services => {
  const {database, radioLink, clock} = services;
  let remainingStepCount = Infinity;
  let isDead = false;
  let isInTransaction = false;

  const killProcess = () => {
    isDead = true;
    radioLink.disconnect();
    if (isInTransaction) {
      isInTransaction = false;
      database.execute('ROLLBACK');
    }
  };

  /** Returns whether the process is still alive after this step. */
  const countStep = () => {
    remainingStepCount -= 1;
    if (remainingStepCount < 0 && !isDead) {
      killProcess();
    }
    return !isDead;
  };

  // The process can die before the call takes effect, or after it but before it learns the result.
  const wrapAsyncMethod =
    method =>
    async (...args) => {
      const result = countStep() ? await method(...args) : null;
      return countStep() ? result : createPendingPromise();
    };

  const wrapListener = listener => value => !isDead && listener(value);

  const execute = (sql, parameters) => {
    const isRead = sql.startsWith('SELECT');
    if (isRead ? isDead : !countStep()) {
      throw new Error('the process is dead');
    }
    isInTransaction = sql === 'BEGIN' || (isInTransaction && sql !== 'ROLLBACK');
    return database.execute(sql, parameters);
  };

  const commitTransaction = sql => {
    isInTransaction = false;
    return database.executeAsync(sql);
  };

  return {
    isDead: () => isDead,
    killAfterSteps: stepCount => {
      remainingStepCount = stepCount;
    },
    services: {
      ...services,
      clock: {
        ...clock,
        setTimeout: (callback, delayMs) => clock.setTimeout(wrapListener(callback), delayMs),
      },
      secureStorage: mapValues(services.secureStorage, wrapAsyncMethod),
      settingsStorage: mapValues(services.settingsStorage, wrapAsyncMethod),
      database: {
        open: wrapAsyncMethod(database.open),
        deleteFile: wrapAsyncMethod(database.deleteFile),
        executeAsync: wrapAsyncMethod(commitTransaction),
        execute,
      },
      radioLink: {
        ...radioLink,
        connect: wrapAsyncMethod(radioLink.connect),
        disconnect: wrapAsyncMethod(radioLink.disconnect),
        writeFrame: wrapAsyncMethod(radioLink.writeFrame),
        on: (eventName, listener) => radioLink.on(eventName, wrapListener(listener)),
      },
    },
  };
};

/** A phone `type` whose `runtime` also has `isDead` and `killAfterSteps`. */
export const makeCrashable = ({createServices, createInstance}) => ({
  createServices,
  createInstance: phoneServices => {
    const {services, ...controls} = createCrashableProcess(phoneServices);
    return {...createInstance(services), ...controls};
  },
});
