import {MINUTE_MS} from '../../../src/timeUnits';
import {pressElement} from '../support/commonSteps';
import {startHold} from '../support/holdSteps';
import {SMALL_PHONE_WITH_LARGE_TEXT} from '../support/phoneSizes';
import {expect, test} from '../support/preview';
import {openStart} from '../support/settingsSteps';

const SETTINGS_PAGES = {
  radio: 'RC01_4f2a',
  outbox: 'Outbox',
  language: 'Language',
  'morse-speed': 'Morse speed',
  alerts: 'Alerts',
  band: '868 MHz band',
  disclaimer: 'Not an emergency service',
  licences: 'Open-source licences',
};

const openDemo = async (openPreview, options) => {
  const app = await openStart(openPreview, options);
  const {phone, pressButton} = app;
  await pressButton('Look around without a device');
  await expect(phone.getByText('Meet at the hut in an hour')).toBeVisible();
  return {
    ...app,
    pressTab: name => pressElement(phone.getByRole('tab', {name})),
    closeNotice: () => pressElement(phone.getByRole('alert')),
    /** Presses the buttons in `buttonNames`, then captures the screen that they lead to. */
    captureAfter: async (name, ...buttonNames) => {
      for (const buttonName of buttonNames) {
        await pressButton(buttonName);
      }
      await app.capture(`demo/${name}`);
    },
  };
};

test('demo chat and packs', async ({openPreview}) => {
  const {phone, pressButton, pressTab, closeNotice, captureAfter} = await openDemo(openPreview);
  await captureAfter('chat');
  await captureAfter('photo-viewer', 'Open photo');
  await captureAfter('voice-playing', 'Back', 'Play voice note');
  await captureAfter('notice', 'Hold to talk');
  await closeNotice();
  await captureAfter('delivery-details', '4 of 6');
  await phone.getByRole('button', {name: 'Close'}).click({position: {x: 20, y: 20}});

  for (const pageNumber of [1, 2, 3, 4]) {
    await phone.getByTestId('timeline').evaluate(element => (element.scrollTop -= 500));
    await captureAfter(`history-${pageNumber}`);
  }

  await captureAfter('camera', 'Attach', 'Camera');
  await captureAfter('photo-preview', 'Take photo');
  await captureAfter('packs', 'Back', /^Ridge/, 'All packs');
  await captureAfter('create-pack', 'Create pack');
  await pressButton('Back');
  await captureAfter('legacy-chat', 'Dolomites');
  await pressTab('Pack');
  await captureAfter('legacy-pack');
});

test('demo map, members and settings', async ({openPreview}) => {
  const {pressButton, pressTab, captureAfter} = await openDemo(openPreview);
  await pressTab('Map');
  await captureAfter('map');
  await captureAfter('compass', /^Hut/, 'Open compass');
  await pressButton('Back');

  await pressTab('Pack');
  await captureAfter('pack');
  await captureAfter('direct-thread', 'Ilka Member', 'Message');
  await captureAfter('direct-queued', 'Back', 'Mara Commander', 'Message');
  await pressButton('Back');

  await pressTab('Settings');
  await captureAfter('settings');
  for (const [name, buttonName] of Object.entries(SETTINGS_PAGES)) {
    await captureAfter(name, buttonName);
    await pressButton(/^Back$/);
  }
});

test('demo pairing, joining and offline maps', async ({openPreview}) => {
  const {captureAfter} = await openDemo(openPreview);
  await captureAfter('explore', 'Explore');
  await captureAfter('pairing', 'Pair a radio');
  await captureAfter('pairing-consent', 'Meshtastic_7b15');
  await captureAfter('join-card', 'Explore', 'Join a pack');
  await captureAfter('welcome-scanner', 'Scan the welcome');
  await captureAfter('card-scanner', 'Explore', 'Add a member');
  await captureAfter('card-review', 'Scan the sample code');
  await captureAfter('welcome', 'Explore', 'Welcome a member');
  await captureAfter('offline-maps', 'Explore', 'Take maps along');
  await captureAfter('country-search', 'Add a country');
});

test('demo SOS', async ({openPreview}) => {
  const {page, phone, advanceTime, closeNotice, captureAfter} = await openDemo(openPreview);
  await startHold(page, phone.getByRole('button', {name: 'SOS', exact: true}));
  await phone.getByText('No SOS was sent').waitFor();
  await page.mouse.up();
  await captureAfter('sos-notice');
  await closeNotice();

  await captureAfter('own-sos', 'Explore', 'When you call for help');
  await advanceTime(MINUTE_MS);
  await captureAfter('call-notice', 'Try calling 112');
  await closeNotice();
  await captureAfter('incoming-sos', 'Explore', 'When someone needs help');
  await captureAfter('sos-on-map', /^Map$/);
});

test('demo on a small phone with large text', async ({openPreview}) => {
  const {pressTab, closeNotice, captureAfter} = await openDemo(
    openPreview,
    SMALL_PHONE_WITH_LARGE_TEXT,
  );
  await captureAfter('small-chat');
  await pressTab('Map');
  await captureAfter('small-map');
  await captureAfter('small-notice', 'Share my position');
  await closeNotice();
  await captureAfter('small-explore', 'Explore');
  await captureAfter('small-scanner', 'Add a member');
  await captureAfter('small-own-sos', 'Explore', 'When you call for help');
  await captureAfter('small-sos-notice', 'Explore', 'When someone needs help', /^Confirm$/);
});
