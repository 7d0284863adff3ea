import {PACK_THREAD_ID} from '../../../src/protocol/threads';
import {BUDGET_MS, BUDGET_WINDOW_MS} from '../../../src/radio/airtimeBudget';
import {MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {SMALL_PHONE_WITH_LARGE_TEXT} from '../support/phoneSizes';
import {test} from '../support/preview';
import {openStart} from '../support/settingsSteps';

const queueText = app =>
  app.runInPhone(
    ({runtime, getPack}, threadId) =>
      runtime.core.messaging.sendMessage({
        packId: getPack().id,
        threadId,
        content: {type: 'text', text: 'Waiting at the fork'},
      }),
    PACK_THREAD_ID,
  );

/** Restarts the app with the whole budget spent `ageMs` ago. */
const spendBudget = (app, ageMs) =>
  app.runInPhone(
    async ({runtime, services: {database, clock}}, transmission) => {
      await runtime.stop();
      database.execute('INSERT INTO transmissions (sentAt, airtimeMs) VALUES (?, ?)', [
        clock.getTime() - transmission.ageMs,
        transmission.airtimeMs,
      ]);
      await runtime.start();
    },
    {ageMs, airtimeMs: BUDGET_MS},
  );

const capturePage = async (app, rowLabel, name) => {
  await app.pressButton(rowLabel);
  await app.capture(name);
  await app.pressButton(/^Back$/);
};

test('the states of the radio card', async ({openPreview}) => {
  const app = await openStart(openPreview, {scenario: 'trip'});
  await app.pauseTime();
  await app.openSettings();
  await app.captureState('settings/connected', 'Enough for about');

  await app.callRadio('setBatteryPct', 12);
  await app.advanceTime(MINUTE_MS);
  await app.captureState('settings/low-battery', 'The battery is low');

  await app.callRadio('setCharging', true);
  await app.advanceTime(MINUTE_MS);
  await app.callRadioLink('refuseWrites', 'RADIO_DUTY_CYCLE');
  await queueText(app);
  await app.captureState('settings/duty-cycle', 'Next try in');

  await app.callRadio('setPower', false);
  await app.captureState('settings/disconnected', 'Radio not connected');

  await app.callRadioLink('refuseWrites', null);
  await spendBudget(app, BUDGET_WINDOW_MS - 4 * MINUTE_MS);
  await app.callRadio('setPower', true);
  await app.advanceTime(3 * SECOND_MS);
  await app.openSettings();
  await app.captureState('settings/budget-exhausted', 'You can send again in');

  await app.runInPhone(({runtime}) => runtime.core.radio.forgetRadio());
  await app.captureState('settings/no-radio', 'No radio paired');
});

test('the pages of Settings', async ({openPreview}) => {
  const app = await openStart(openPreview, {scenario: 'alone'});
  await app.openSettings();
  await capturePage(app, 'Appearance', 'settings/appearance');
  await capturePage(app, 'Language', 'settings/language');
  await capturePage(app, 'Morse speed', 'settings/morse-speed');
  await capturePage(app, 'Alerts', 'settings/alerts-on');

  await app.setControls({
    permissions: {notifications: 'blocked'},
    alertProblems: ['batteryOptimized'],
  });
  await app.captureState('settings/alerts-warning', 'Alerts cannot reach you');
  await capturePage(app, 'Alerts cannot reach you', 'settings/alerts-off');

  await capturePage(app, '868 MHz band', 'settings/band');
  await capturePage(app, 'Not an emergency service', 'settings/disclaimer');

  await app.phone.getByText('Ridgecall version').scrollIntoViewIfNeeded();
  await app.capture('settings/about');

  await app.pressButton('Delete all data');
  await app.captureState('settings/delete-all-data', 'Delete all data?');
  await app.pressButton('Cancel');

  await app.pressButton('Open-source licences');
  await app.captureState('settings/licences', 'FFmpeg');
  await app.pressButton('FFmpeg');
  await app.captureState('settings/licence-lgpl', 'Version 2.1, February 1999');
  await app.page.mouse.click(10, 50);
  await app.pressButton('@noble/ciphers');
  await app.captureState('settings/licence-text', 'Permission is hereby granted');
});

test('Settings on a small phone with large text', async ({openPreview}) => {
  const app = await openStart(openPreview, {scenario: 'alone', ...SMALL_PHONE_WITH_LARGE_TEXT});
  await app.openSettings();
  await app.captureState('settings/small', 'Sending time left');
  await capturePage(app, 'Meshtastic_', 'settings/small-radio');
  await capturePage(app, 'Morse speed', 'settings/small-morse-speed');
  await app.capture('settings/small-rows');

  await app.pressButton('Delete all data');
  await app.captureState('settings/small-delete-all-data', 'Read on');
});
