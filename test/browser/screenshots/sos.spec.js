import {setSettings} from '../../../src/redux/settings';
import {MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {openChat} from '../support/chatSteps';
import {holdSosButton, startHold} from '../support/holdSteps';
import {SMALL_PHONE, SMALL_PHONE_WITH_LARGE_TEXT} from '../support/phoneSizes';
import {test} from '../support/preview';

const DELIVERY_MS = 20 * SECOND_MS;

const setInRange = (chat, isInRange) =>
  chat.runInPhone(({getRadio}, value) => getRadio().setInRange(value), isInRange);

const runAndDeliver = async (chat, callsign, methodName) => {
  await chat.runAsMember(callsign, methodName);
  await chat.advanceTime(DELIVERY_MS);
};

test('own SOS', async ({openPreview}) => {
  const chat = await openChat(openPreview);
  await chat.pressButton('SOS');
  await chat.capture('sos/short-tap');

  await chat.pauseTime();
  await startHold(chat.page, chat.getButton('SOS'));
  await chat.phone.getByText('Keep holding').waitFor();
  await chat.advanceTime(SECOND_MS);
  await chat.capture('sos/holding');
  await chat.page.mouse.up();
  await chat.resumeTime();

  await setInRange(chat, false);
  await holdSosButton(chat.page, chat.phone);
  await chat.advanceTime(70 * SECOND_MS);
  await chat.capture('sos/sending');

  await setInRange(chat, true);
  await chat.advanceTime(MINUTE_MS);
  await chat.capture('sos/phones-reached');
  await chat.pressButton('Back');
  await chat.capture('sos/own-banner');

  await chat.pressButton('SOS');
  await runAndDeliver(chat, 'Mara', 'confirmSos');
  await runAndDeliver(chat, 'Jonas', 'confirmSos');
  await chat.capture('sos/confirmed');
  await chat.phone.getByRole('radio', {name: 'Injury'}).click();
  await chat.phone.getByRole('radio', {name: '2'}).click();
  await chat.capture('sos/details');
  for (const callsign of ['Ilka', 'Noor', 'Piet']) {
    await runAndDeliver(chat, callsign, 'confirmSos');
  }
  await chat.pressButton('End SOS');
  await chat.capture('sos/end-dialog');
  await chat.pressButton('End SOS');
  await chat.capture('sos/ended');
});

test('own SOS with problems', async ({openPreview}) => {
  const chat = await openChat(openPreview);
  await chat.setControls({hasFix: false, permissions: {location: 'blocked'}});
  await chat.setRadioPower(false);
  await holdSosButton(chat.page, chat.phone);
  await chat.capture('sos/radio-not-connected');

  await chat.setRadioPower(true);
  await chat.advanceTime(DELIVERY_MS);
  await chat.capture('sos/location-denied');
  await chat.setControls({permissions: {location: 'granted'}});
  await chat.capture('sos/no-fix');

  await chat.runInPhone(({services}) => services.radioLink.refuseWrites('RADIO_DUTY_CYCLE'));
  await chat.advanceTime(MINUTE_MS);
  await chat.capture('sos/radio-refusing');

  await chat.pressButton('Cancel SOS');
  await chat.capture('sos/cancel-dialog');
  await chat.pressButton('Cancel SOS');
  await chat.capture('sos/cancelled-unsent');
  await chat.pressButton('Close');
  await chat.capture('sos/cancelled-bubble');
});

test('own SOS in a pack with nobody else', async ({openPreview}) => {
  const chat = await openChat(openPreview);
  await chat.runInPhone(({runtime}) =>
    runtime.core.messaging.createPack({name: 'Solo', callsign: 'Lena'}),
  );
  await chat.getButton(/Solo/).waitFor();
  await holdSosButton(chat.page, chat.phone);
  await chat.capture('sos/alone');
});

test('incoming SOS', async ({openPreview}) => {
  const chat = await openChat(openPreview);
  await chat.runInHost(({getMember}) => getMember('Noor').device.setControls({hasFix: false}));
  // Noor's phone keeps its last fix until it restarts.
  await chat.reloadPage();
  await chat.openThread();
  await runAndDeliver(chat, 'Mara', 'startSos');
  await chat.runInHost(({getMember}) =>
    getMember('Mara').messaging.setSosDetails({cause: 'injury', peopleCount: 1}),
  );
  await chat.advanceTime(DELIVERY_MS);
  await chat.capture('sos/incoming');

  await chat.pressButton('Confirm');
  await runAndDeliver(chat, 'Jonas', 'confirmSos');
  await chat.advanceTime(2 * MINUTE_MS);
  await chat.capture('sos/incoming-confirmed');
  await chat.pressButton('Close for the pack');
  await chat.capture('sos/close-dialog');
  await chat.pressButton('Keep SOS on');
  await chat.pressButton('Back');

  await runAndDeliver(chat, 'Noor', 'startSos');
  await chat.capture('sos/incoming-without-position');
  await chat.pressButton('Silence without confirming');
  await chat.capture('sos/incoming-banners');

  await chat.pressButton(/^2 open SOS/);
  await chat.capture('sos/list');
  await chat.pressButton(/^SOS from Noor/);
  await runAndDeliver(chat, 'Noor', 'endSos');
  await chat.capture('sos/incoming-ended');
});

test('own SOS on a small phone', async ({openPreview}) => {
  const chat = await openChat(openPreview, SMALL_PHONE);
  await holdSosButton(chat.page, chat.phone);
  await chat.capture('sos/sending-small');
});

test('SOS on a small phone with large text', async ({openPreview}) => {
  const chat = await openChat(openPreview, SMALL_PHONE_WITH_LARGE_TEXT);
  await holdSosButton(chat.page, chat.phone);
  await chat.capture('sos/sending-large-text');
  await chat.pressButton('Back');

  await runAndDeliver(chat, 'Mara', 'startSos');
  await chat.capture('sos/incoming-large-text');
  await chat.pressButton('Silence without confirming');
  await chat.capture('sos/banners-large-text');
  await chat.pressButton(/^2 open SOS/);
  await chat.pressButton(/^SOS from Mara/);
  await chat.pressButton('Confirm');
  await chat.capture('sos/incoming-confirmed-large-text');
  await chat.runInPhone(
    ({runtime}, action) => runtime.store.dispatch(action),
    setSettings({language: 'de'}),
  );
  await runAndDeliver(chat, 'Jonas', 'startSos');
  await runAndDeliver(chat, 'Ilka', 'startSos');
  await chat.capture('sos/two-alarms-large-text-de');
});

test('rescue details without an SOS', async ({openPreview}) => {
  const chat = await openChat(openPreview);
  await chat.phone.getByRole('tab', {name: 'Map'}).click();
  await chat.pressButton(/^Teo · /);
  await chat.pressButton(/Details for rescue/);
  await chat.capture('sos/rescue-member');
  await chat.pressButton('Back');
  await chat.pressButton('Planika hut');
  await chat.pressButton(/Details for rescue/);
  await chat.capture('sos/rescue-place');
});
