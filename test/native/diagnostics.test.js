import {device, resetDevice} from './mocks';
import {createFileCache} from '../../src/native/fileCache';
import {createLogFile} from '../../src/native/logFile';
import {createSharing} from '../../src/native/sharing';
import {logUncaughtErrors} from '../../src/native/uncaughtErrors';

const {shareAsync} = jest.requireMock('expo-sharing');

const FILE = {name: 'log.txt', text: 'One line', mimeType: 'text/plain', uti: 'public.plain-text'};

beforeEach(() => resetDevice({os: 'android'}));

test('the log file is empty on the first start', () => {
  expect(createLogFile().readText()).toBe('');
});

test('the log file survives the clearing of the cache at a start', async () => {
  createLogFile().writeText('One entry');

  await createFileCache().clearCache();

  expect(createLogFile().readText()).toBe('One entry');
});

test('an uncaught exception is logged before the default handler ends the process', () => {
  const steps = [];
  ErrorUtils.setGlobalHandler(() => steps.push('handled'));
  logUncaughtErrors({logError: () => steps.push('logged')});

  ErrorUtils.reportFatalError(new Error('failed'));

  expect(steps).toEqual(['logged', 'handled']);
});

test('the share sheet gets a file with the text', async () => {
  await createSharing().shareFile(FILE);

  const [uri] = shareAsync.mock.lastCall;
  expect(device.files.get(uri)).toBe('One line');
});

test('a share sheet that cannot open rejects with SHARING_FAILED', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now.'));

  await expect(createSharing().shareFile(FILE)).rejects.toMatchObject({code: 'SHARING_FAILED'});
});
