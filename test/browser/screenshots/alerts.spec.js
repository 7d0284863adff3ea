import {startUnstoredSosAlarm} from '../../../src/redux/unstoredSos';
import {MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {openTab, pressTab} from '../support/commonSteps';
import {openMap} from '../support/mapSteps';
import {SMALL_PHONE_WITH_LARGE_TEXT} from '../support/phoneSizes';
import {expect, test} from '../support/preview';
import {openStart} from '../support/settingsSteps';

const SMALL_GERMAN_PHONE = {...SMALL_PHONE_WITH_LARGE_TEXT, locale: 'de-DE'};

const damageStorage = (app, damage) =>
  app.runInPhone(({restartWithDamage}, name) => restartWithDamage(name), damage);

test('the alarm test and the problems of Alerts', async ({openPreview}) => {
  const app = await openStart(openPreview, {scenario: 'alone'});
  await app.pauseTime();
  await app.openSettings();
  await app.pressButton('Alerts');
  await app.captureState('alerts/on', 'Alarm volume');

  await app.pressButton('Test alarm');
  await app.captureState('alerts/test-waiting', 'Lock your phone now');
  await app.advanceTime(5 * SECOND_MS);
  await app.captureState('alerts/test-sounding', 'This is how an SOS sounds');
  await app.pressButton('Stop the test');

  await app.setControls({alertProblems: ['alarmMuted']});
  await app.captureState('alerts/muted', 'The alarm volume is off');

  await app.setControls({alertProblems: [], permissions: {location: 'approximate'}});
  await app.captureState('alerts/approximate-location', 'It can be kilometres off');
});

test('the lock screen', async ({openPreview}) => {
  const app = await openStart(openPreview, {scenario: 'legacy'});
  await app.setControls({isLocked: true});
  await app.runInHost(({getMember}) => getMember('Noor').startSos());
  await app.advanceTime(10 * SECOND_MS);
  await app.callRadio('setPower', false);
  await app.advanceTime(2 * MINUTE_MS);

  await expect(app.systems[0].getByRole('button', {name: 'Silence'})).toBeVisible();
  await app.capture('alerts/lock-screen');
});

test('a compass that needs calibration', async ({openPreview}) => {
  const map = await openMap(openPreview);
  await map.setControls({headingDegrees: 314, isCompassCalibrated: false});
  await map.pressButtons('Planika hut', 'Open compass');
  await map.capture('map/compass-uncalibrated');
});

test('damaged storage', async ({openPreview}) => {
  const app = await openStart(openPreview, {scenario: 'alone'});
  // A scenario has no membership backup until the app has run for a moment.
  await app.advanceTime(MINUTE_MS);
  await damageStorage(app, 'truncateDatabase');
  await app.captureState('storage/damaged', 'Keep what is readable');
  await app.pressButton('Keep what is readable');
  await app.captureState('storage/repaired', 'Some saved data was damaged');
  await app.pressButton('Done');

  await damageStorage(app, 'emptyDatabase');
  await app.captureState('storage/repaired-with-losses', 'Some messages are missing');
  await app.pressButton('Done');

  await damageStorage(app, 'deleteKeys');
  await openTab(app.phone, 'Chat');
  await app.captureState('storage/keys-missing', 'cannot read the keys');

  await pressTab(app.phone, 'Settings');
  await app.pressButton('Not listening for');
  await app.captureState('alerts/keys-missing', 'some messages cannot reach it');
});

test('an SOS that cannot be stored', async ({openPreview}) => {
  const app = await openStart(openPreview, {scenario: 'alone'});
  await openTab(app.phone, 'Chat');

  await app.runInPhone(
    ({runtime}, action) => runtime.store.dispatch(action),
    startUnstoredSosAlarm(),
  );

  await app.captureState('storage/unstored-sos', 'cannot save it');
});

test('Alerts and damaged storage on a small phone in German', async ({openPreview}) => {
  const app = await openStart(openPreview, {scenario: 'alone', ...SMALL_GERMAN_PHONE});
  await app.pauseTime();
  await damageStorage(app, 'truncateDatabase');
  await app.captureState('storage/damaged-small', 'Lesbares behalten');
  await app.pressButton('Lesbares behalten');
  await app.captureState('storage/repaired-small', 'Gespeicherte Daten waren beschädigt');
  await app.pressButton('Fertig');

  await app.pressButton('Weiter');
  await app.phone.getByRole('tab').last().click();
  await app.pressButton('Mitteilungen');
  await app.setControls({alertProblems: ['doNotDisturb']});
  await app.captureState('alerts/small', 'Mitteilungen erreichen dich nicht');
  await app.pressButton('Alarm testen');
  await app.phone.getByText('Lautstärke des Weckers').scrollIntoViewIfNeeded();
  await app.capture('alerts/small-test');
});
