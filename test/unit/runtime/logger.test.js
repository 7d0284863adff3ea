import fc from 'fast-check';

import AppError, {wrapError} from '../../../src/AppError';
import {createLogger, MAX_LOG_ENTRY_COUNT} from '../../../src/runtime/logger';
import {createMemoryLogFile} from '../../fakes/fakeLogger';
import {createVirtualClock} from '../../fakes/virtualClock';

const createTestLogger = (logFile = createMemoryLogFile()) =>
  createLogger({clock: createVirtualClock(), logFile});

const getLoggedText = thrownValue => {
  const logger = createTestLogger();
  logger.logError(thrownValue);
  return logger.getText();
};

const userText = fc.oneof(
  fc.string({unit: 'binary'}),
  fc.constantFrom('Lena', 'Error', 'at', '46.37821, 13.83664'),
  fc.stringMatching(/^\w+$/).map(word => `${word}\n    at ${word} (${word}.js:46:13)\n`),
);

test.each([
  ["an error's message", text => new TypeError(text)],
  ["a cause's message", text => wrapError('STORAGE_FAILED', new Error(text))],
  ["an error's details", text => new AppError('CALLSIGN_TAKEN', 'taken', {callsign: text})],
  ["an error's code", text => Object.assign(new Error('failed'), {code: text})],
  ['a thrown string', text => text],
])('the log does not depend on %s', (_, createError) => {
  fc.assert(
    fc.property(userText, text => {
      const [actualText, expectedText] = [text, 'other'].map(createError).map(getLoggedText);

      expect(actualText).toBe(expectedText);
    }),
  );
});

test('an event keeps only the listed fields', () => {
  const logger = createTestLogger();

  logger.logEvent('radio', {connectionStatus: 'connected', name: 'Lena', latitude: 46.37821});

  expect(logger.getText()).toMatch(/Z radio connectionStatus=connected$/);
});

test("an error keeps its code and its cause's class and frames", () => {
  const readRow = () => new RangeError('no row');

  const text = getLoggedText(wrapError('STORAGE_FAILED', readRow()));

  expect(text).toMatch(/AppError STORAGE_FAILED.*caused by RangeError\n {2}at readRow /s);
});

test('the oldest entry is dropped beyond MAX_LOG_ENTRY_COUNT', () => {
  const logger = createTestLogger();

  for (let index = 0; index <= MAX_LOG_ENTRY_COUNT; index++) {
    logger.logEvent('app', {status: index});
  }

  const lines = logger.getText().split('\n');
  expect(lines).toHaveLength(MAX_LOG_ENTRY_COUNT);
  expect(lines[0]).toMatch(/status=1$/);
});

test('a repeated entry is counted', () => {
  const logger = createTestLogger();

  logger.logEvent('app', {status: 'ready'});
  logger.logEvent('app', {status: 'ready'});

  expect(logger.getText()).toMatch(/^\S+ \(2 times\) app status=ready$/);
});

test('the next process reads the entries of the previous one', () => {
  const logFile = createMemoryLogFile();
  const logger = createTestLogger(logFile);

  logger.logError(new TypeError('failed'));

  expect(createTestLogger(logFile).getText()).toBe(logger.getText());
});
