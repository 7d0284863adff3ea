import {ERROR_CODES} from '../errorCodes';

export const MAX_LOG_ENTRY_COUNT = 200;
const MAX_FRAME_COUNT = 12;
const MAX_CAUSE_COUNT = 3;
const ENTRY_SEPARATOR = /\n(?! )/;

/** The fields that `logEvent` keeps. No value of these comes from a user or identifies a device. */
const EVENT_FIELDS = [
  'status',
  'failureCode',
  'connectionStatus',
  'radioProblem',
  'model',
  'firmwareVersion',
];
const ERROR_NAME = /^[A-Za-z]*Error$/;
// The form of the constants with which Expo and React Native modules reject.
const NATIVE_ERROR_CODE = /^E(RR)?_[A-Z_]+$/;
const STACK_FRAME = /^ +at (?:async )?([\w$.<>]+ )?.*?([\w.-]+:\d+:\d+)\)?$/;

/**
 * Returns the function names and code locations in `stack`. The stack begins with `message`, which
 * may quote any input and have several lines, so only the text after `message` is read.
 */
const listFrames = ({stack, message}) => {
  const headerEnd = `${message}\n`;
  if (typeof stack !== 'string' || !stack.includes(headerEnd)) {
    return [];
  }
  return stack
    .slice(stack.indexOf(headerEnd) + headerEnd.length)
    .split('\n')
    .map(line => line.match(STACK_FRAME))
    .filter(match => match !== null)
    .slice(0, MAX_FRAME_COUNT)
    .map(([, functionName = '', location]) => `  at ${functionName}${location}`);
};

const formatErrorTitle = ({name, code, errorCode}) => {
  const title = ERROR_NAME.test(name) ? name : 'Error';
  if (name === 'BleError' && Number.isInteger(errorCode)) {
    return `${title} ${errorCode}`;
  }
  return ERROR_CODES.includes(code) || NATIVE_ERROR_CODE.test(code) ? `${title} ${code}` : title;
};

/** `thrownValue` may be any value, such as a string or undefined. */
const formatError = (thrownValue, causeCount = 0) => {
  const error = Object(thrownValue);
  const lines = [formatErrorTitle(error), ...listFrames(error)];
  if (error.cause && causeCount < MAX_CAUSE_COUNT) {
    lines.push(`  caused by ${formatError(error.cause, causeCount + 1)}`);
  }
  return lines.join('\n');
};

const formatEvent = (eventName, fields) => {
  const fieldNames = EVENT_FIELDS.filter(name => (fields[name] ?? null) !== null);
  return [eventName, ...fieldNames.map(name => `${name}=${fields[name]}`)].join(' ');
};

/**
 * @typedef {object} Logger
 * @property {(error: *) => void} logError
 * @property {(eventName: string, fields: object) => void} logEvent `eventName` is a literal.
 * @property {() => string} getText The entries, oldest first.
 * @property {() => void} clearEntries
 */

/**
 * Keeps the newest MAX_LOG_ENTRY_COUNT entries. The user may share them, so an entry is built only
 * from listed parts: EVENT_FIELDS, and an error's class, code and frames. An error's `message` and
 * `details` are never kept.
 *
 * `logFile`, {readText, writeText}, is synchronous, so that an entry survives a crash.
 *
 * @returns {Logger}
 */
export const createLogger = ({clock, logFile}) => {
  let entries = logFile.readText().split(ENTRY_SEPARATOR).filter(Boolean);
  let newestText = null;
  let repeatCount = 0;

  const setEntries = newEntries => {
    entries = newEntries.slice(-MAX_LOG_ENTRY_COUNT);
    logFile.writeText(entries.join('\n'));
  };

  /** A repeat replaces the newest entry, so that a retry loop does not displace the older ones. */
  const addEntry = text => {
    const time = new Date(clock.getTime()).toISOString();
    repeatCount = text === newestText ? repeatCount + 1 : 1;
    newestText = text;
    setEntries(
      repeatCount === 1
        ? [...entries, `${time} ${text}`]
        : [...entries.slice(0, -1), `${time} (${repeatCount} times) ${text}`],
    );
  };

  return {
    logError: error => addEntry(formatError(error)),
    logEvent: (eventName, fields) => addEntry(formatEvent(eventName, fields)),
    getText: () => entries.join('\n'),
    clearEntries: () => {
      newestText = null;
      setEntries([]);
    },
  };
};
