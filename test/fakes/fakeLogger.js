import {createNanoEvents} from 'nanoevents';

import {getErrorCode} from '../../src/AppError';
import {createLogger} from '../../src/runtime/logger';

const events = createNanoEvents();

/** Calls `listener` with each error without a code that any phone of this process logs. */
export const onUnexpectedError = listener => events.on('error', listener);

export const createMemoryLogFile = () => {
  let fileText = '';
  return {
    readText: () => fileText,
    writeText: text => {
      fileText = text;
    },
  };
};

/** The real logger on a file in memory. It also reports to the listeners of `onUnexpectedError`. */
export const createFakeLogger = clock => {
  const logger = createLogger({clock, logFile: createMemoryLogFile()});
  const logError = error => {
    logger.logError(error);
    if (getErrorCode(error) === 'UNEXPECTED') {
      events.emit('error', error);
    }
  };
  return {...logger, logError};
};
