import functions from 'lodash/functions';
import omit from 'lodash/omit';

import {MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {APP_PHONE} from '../../support/appPhone';
import {renderPhones} from '../../support/renderPhones';
import {dumpTables} from '../../support/testStorage';
import {createTestPack} from '../../support/testWorld';
import {holdSosButton} from '../sos/sosSteps';
import {OPEN_DEMO_LABEL, openDemo, pressControls, renderFreshInstall} from './demoSteps';

const REFUSAL = /^This is a demo, so nothing is sent or changed/;

/** Returns an array that collects 'service.method' for each later call of any of `services`. */
const recordCalls = services => {
  const calls = [];
  for (const [serviceName, service] of Object.entries(services)) {
    for (const methodName of functions(service)) {
      const method = service[methodName];
      service[methodName] = (...values) => {
        calls.push(`${serviceName}.${methodName}`);
        return method(...values);
      };
    }
  }
  return calls;
};

const openDemoInRealPack = async () => {
  const simulation = await createTestPack({memberCount: 2, type: APP_PHONE});
  const [ana, ben] = simulation.phones;
  const [view] = await renderPhones(simulation, [ana]);
  await pressControls(view, OPEN_DEMO_LABEL);
  return {view, ana, ben};
};

test('check 1: shows sample content on every tab, calls no service and stores nothing', async () => {
  const {phone, view} = await renderFreshInstall();
  const calls = recordCalls(omit(phone.services, 'clock', 'appInfo'));
  const sampleTextsByTab = {
    Chat: 'Meet at the hut in an hour',
    Map: 'Piet · not moving',
    Pack: 'Asked for help 10 min ago',
    Settings: 'RC01_4f2a',
  };

  await pressControls(view, OPEN_DEMO_LABEL);
  for (const [tabName, sampleText] of Object.entries(sampleTextsByTab)) {
    await pressControls(view, tabName);
    expect(view.getByText(sampleText)).toBeOnTheScreen();
    expect(view.getByText('Demo')).toBeOnTheScreen();
  }
  await pressControls(view, 'Exit demo');

  expect(calls).toEqual([]);
  const tables = dumpTables(phone);
  expect(Object.keys(tables)).toEqual(expect.arrayContaining(['packs', 'messages']));
  expect(Object.values(tables).flat()).toEqual([]);
});

describe('an action that would write', () => {
  test.each([
    ['sending a sticker', ['Stickers', 'Danger']],
    ['sending a photo from the camera', ['Attach', 'Camera', 'Take photo', 'Send']],
    ['sending a photo from the gallery', ['Attach', 'Gallery', 'Send']],
    ['cancelling a message', ['Settings', 'Outbox', 'Cancel sending', 'Cancel sending']],
    ['sharing the position', ['Map', 'Share my position']],
    ['sharing live', ['Map', 'Share live', 'Start sharing']],
    ['downloading a map', ['Explore', 'Take maps along', 'Add a country', 'Albania']],
    ['deleting a map', ['Explore', 'Take maps along', 'Delete Slovenia', 'Delete']],
    ['promoting', ['Pack', 'Ilka', 'Role and removal', 'Promote to commander', 'Promote']],
    ['a roll call', ['Pack', 'Roll call']],
    ['locating', ['Pack', 'Teo', 'Locate']],
    ['leaving', ['Pack', 'Leave pack', 'Leave pack']],
    ['accepting a card', ['Pack', 'Add member', 'Scan the sample code', 'Accept']],
    ['making a card', ['Explore', 'Join a pack', 'Make a new card']],
    ['joining', ['Explore', 'Join a pack', 'Scan the welcome', 'Scan the sample code']],
    ['setting up a radio', ['Explore', 'Pair a radio', 'Meshtastic_7b15', 'Set up radio']],
    ['forgetting the radio', ['Settings', 'RC01_4f2a', 'Forget this radio', 'Forget radio']],
    ['deleting all data', ['Settings', 'Delete all data', 'Delete everything']],
  ])('explains the demo and calls no service: %s', async (_, controlNames) => {
    const {phone, view} = await openDemo();
    const calls = recordCalls(omit(phone.services, 'clock', 'appInfo'));

    await pressControls(view, ...controlNames);

    expect(view.getByText(REFUSAL)).toBeOnTheScreen();
    expect(calls).toEqual([]);
  });

  test('is not caused by typing', async () => {
    const {view} = await openDemo();

    await view.typeText('Message', 'Hello');
    await view.advanceTime(2 * SECOND_MS);

    expect(view.queryByText(REFUSAL)).toBeNull();
    expect(view.getByDisplayValue('Hello')).toBeOnTheScreen();
  });

  test('says that no SOS was sent when the SOS button is held', async () => {
    const {view} = await openDemo();

    await holdSosButton(view);

    expect(view.getByText(/No SOS was sent and nobody was alerted/)).toBeOnTheScreen();
    expect(view.queryByText(/Sending, attempt/)).toBeNull();
  });

  test('says that no call was made in place of dialing 112', async () => {
    const {phone, view} = await openDemo('Explore', 'When you call for help');
    const calls = recordCalls({dialer: phone.services.dialer});

    await pressControls(view, 'Try calling 112');

    expect(view.getByText(/no call was made/)).toBeOnTheScreen();
    expect(calls).toEqual([]);
  });

  test('leaves another language unselected', async () => {
    const {view} = await openDemo('Settings', 'Language');

    await view.pressElement(view.getByRole('radio', {name: 'Deutsch'}));

    expect(view.getByRole('radio', {name: 'Same as the phone'})).toBeChecked();
    expect(view.getByText(REFUSAL)).toBeOnTheScreen();
  });
});

test('forgets a changed Morse speed on exit', async () => {
  const {view} = await openDemo('Settings', 'Morse speed', 'Faster');
  expect(view.getByText('13 words a minute')).toBeOnTheScreen();

  await pressControls(view, 'Exit demo', OPEN_DEMO_LABEL, 'Settings');

  expect(view.getByText('12 words a minute')).toBeOnTheScreen();
});

describe('on a phone with a real pack', () => {
  test('stores, acks and announces a real message outside the demo', async () => {
    const {view, ana, ben} = await openDemoInRealPack();

    const localId = await view.runAction(() => ben.sendText('Rain is coming'));
    await view.advanceTime(2 * MINUTE_MS);

    expect(await ana.listMessages()).toMatchObject([{isUnread: true}]);
    expect(await ben.getMeter(localId)).toEqual({ackCount: 1, recipientCount: 1});
    expect(ana.services.notifications.listShown()).toMatchObject([{body: 'Rain is coming'}]);
    expect(view.getByText('Demo')).toBeOnTheScreen();
    expect(view.queryByText('Rain is coming')).toBeNull();
  });

  test('a real SOS replaces the demo and its sample SOS', async () => {
    const {view, ben} = await openDemoInRealPack();
    await pressControls(view, 'Explore', 'When someone needs help');

    await view.runAction(() => ben.startSos());
    await view.advanceTime(2 * SECOND_MS);

    expect(view.getByRole('heading', {name: 'Ben needs help'})).toBeOnTheScreen();
    expect(view.queryByText(/Demo|Jonas/)).toBeNull();
  });

  test('a real SOS sounds its alarm in place of a sample voice note', async () => {
    const {view, ana, ben} = await openDemoInRealPack();
    await pressControls(view, 'Pack', 'Teo', 'Message', 'Play voice note');

    await view.runAction(() => ben.startSos());
    await view.advanceTime(2 * SECOND_MS);

    expect(ana.services.audioPlayer.isPlaying()).toBe(false);
    expect(ana.services.alarm.isSounding()).toBe(true);
  });
});
