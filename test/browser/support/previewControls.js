import {expect} from '@playwright/test';
import path from 'node:path';

import {PACK_THREAD_ID} from '../../../src/protocol/threads';
import {setSettings} from '../../../src/redux/settings';
import {waitUntilSettled} from './settling';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../../screenshots');
// Covers the development server's first bundle.
const START_TIMEOUT_MS = 120_000;

/** The actions on an open preview. Those on one phone end with an optional {phoneIndex = 0}. */
export const createPreviewControls = (page, settings) => {
  const {phoneCount, fontScale, hasAutomaticReplies, pageErrors} = settings;
  const systems = Array.from({length: phoneCount}, (_, index) =>
    page.getByTestId(`phone-${index}`),
  );
  const phones = systems.map(system => system.frameLocator('iframe'));

  /** Runs `callback(preview, argument)` in the host page. See dev/simulation/preview.js. */
  const runInHost = async (callback, argument) =>
    (await page.evaluateHandle(() => window.preview)).evaluate(callback, argument);

  /** Runs `callback(phone, argument)` in the iframe. See dev/simulation/simulatedPhone.js. */
  const runInPhone = async (callback, argument, {phoneIndex = 0} = {}) => {
    const phone = await phones[phoneIndex]
      .locator('html')
      .evaluateHandle((_, index) => window.parent.preview.phones[index], phoneIndex);
    return phone.evaluate(callback, argument);
  };

  const waitForStart = async () => {
    const hasStarted = () =>
      page.evaluate(() => window.preview?.phones.every(phone => phone.runtime));
    const hasStartedOrFailed = async () => (await hasStarted()) || pageErrors.length > 0;
    await expect.poll(hasStartedOrFailed, {timeout: START_TIMEOUT_MS, intervals: [100]}).toBe(true);
    expect(pageErrors, 'errors during start-up').toEqual([]);
  };

  /** Lets `page.emulateMedia` choose the theme of every phone, and of a demo opened afterwards. */
  const followColorScheme = async () => {
    const action = setSettings({appearance: 'system'});
    for (const phoneIndex of phones.keys()) {
      await runInPhone(({runtime}, value) => runtime.store.dispatch(value), action, {phoneIndex});
    }
  };

  const loadPage = async url => {
    await page.goto(url);
    await waitForStart();
    await followColorScheme();
    await runInHost(
      ({automaticReplies}, value) => automaticReplies.setEnabled(value),
      hasAutomaticReplies,
    );
    await runInHost((preview, value) => {
      for (const phone of preview.phones) {
        phone.frameDimensions.get('window').fontScale = value;
      }
    }, fontScale);
  };

  const setColorScheme = async colorScheme => {
    await page.emulateMedia({colorScheme});
    // The browser reports the change before the next frame, and React has rendered by the second.
    await page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    });
  };

  /** Writes <name>.png to screenshots/ and screenshots/daylight/ once the phone has stopped changing. */
  const capture = async (name, {phoneIndex = 0, isSettled = true} = {}) => {
    if (isSettled) {
      await runInPhone(waitUntilSettled, null, {phoneIndex});
    }
    const clip = await systems[phoneIndex].boundingBox();
    // A restart of the app has reset the setting.
    await followColorScheme();
    await page.screenshot({clip, path: path.join(SCREENSHOT_DIRECTORY, `${name}.png`)});
    await setColorScheme('light');
    await page.screenshot({clip, path: path.join(SCREENSHOT_DIRECTORY, 'daylight', `${name}.png`)});
    await setColorScheme('dark');
  };

  /** Opens the pack chat or, with `callsign`, a direct thread, as a pressed notification does. */
  const openThread = (callsign, options) =>
    runInPhone(
      ({getPack, services}, {peerCallsign, packThreadId}) => {
        const {id: packId, members} = getPack();
        const peer = members.find(member => member.callsign === peerCallsign);
        const threadId = peerCallsign ? peer.nodeId : packThreadId;
        services.notifications.pressNotification({data: {packId, threadId}});
      },
      {peerCallsign: callsign, packThreadId: PACK_THREAD_ID},
      options,
    );

  const scanText = async (text, {phoneIndex = 0} = {}) => {
    await phones[phoneIndex].getByTestId('qr-scanner').waitFor();
    await runInPhone((phone, value) => phone.scanText(value), text, {phoneIndex});
  };

  /** Answers the open gallery with the sample photo or, if given, with `file`. */
  const pickPhoto = async (file, {phoneIndex = 0} = {}) => {
    const clickButton = name => systems[phoneIndex].getByRole('button', {name}).click();
    if (!file) {
      await clickButton('Use this photo');
      return;
    }
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      clickButton('Choose a file'),
    ]);
    await chooser.setFiles(file);
  };

  return {
    page,
    phones,
    systems,
    panel: page.getByRole('complementary', {name: 'Preview panel'}),
    loadPage,
    reloadPage: () => loadPage(page.url()),
    capture,
    runInHost,
    runInPhone,
    openThread,
    scanText,
    pickPhoto,
    setControls: (changes, options) =>
      runInPhone((phone, value) => phone.setControls(value), changes, options),
    advanceTime: durationMs => runInHost(({clock}, value) => clock.advanceTime(value), durationMs),
    pauseTime: () => runInHost(({clock}) => clock.setPaused(true)),
    resumeTime: () => runInHost(({clock}) => clock.setPaused(false)),
  };
};
