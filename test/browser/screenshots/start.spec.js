import {SMALL_PHONE_WITH_LARGE_TEXT} from '../support/phoneSizes';
import {expect, test} from '../support/preview';
import {openStart} from '../support/settingsSteps';

test('the Start screen', async ({openPreview}) => {
  const app = await openStart(openPreview, {scenario: 'alone'});
  await app.captureState('start/continue', 'Continue');

  await app.openSettings();
  await app.pressButton('Delete all data');
  await app.pressButton('Delete everything');
  await app.captureState('start/first-run', 'Look around without a device');
});

test('a rendering error and a failed start', async ({openPreview, pageErrors}) => {
  const app = await openStart(openPreview, {scenario: 'alone'});
  await app.runInPhone(({services}) => {
    services.appInfo.getVersion = () => {
      throw new Error('getVersion failed');
    };
  });
  await app.openSettings();
  await app.captureState('start/error-boundary', 'Restart Ridgecall');
  expect(pageErrors.splice(0).join()).toContain('getVersion failed');

  await app.pauseTime();
  await app.runInPhone(({services: {database, clock}}) => {
    database.open = () =>
      new Promise((resolve, reject) => clock.setTimeout(() => reject(new Error('I/O error')), 1));
  });
  await app.pressButton('Restart Ridgecall');
  await app.advanceTime(1);
  await app.captureState('start/failure', 'Your data could not be opened');

  await app.pressButton('Try again');
  await app.capture('start/loading');
});

test('the Start screen on a small phone with large text', async ({openPreview}) => {
  const app = await openStart(openPreview, {scenario: 'paired', ...SMALL_PHONE_WITH_LARGE_TEXT});
  await app.captureState('start/small', 'Create or join a pack');
});
