import noop from 'lodash/noop';

import {MessageKind} from '../../../src/protocol/messageKinds';
import {deleteAllData} from '../../../src/redux/app';
import {downloadCountry} from '../../../src/redux/maps';
import {refreshPermissions} from '../../../src/redux/permissions';
import {saveSetting} from '../../../src/redux/settings';
import {startSos} from '../../../src/redux/sos';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {APP_PHONE} from '../../support/appPhone';
import {HUT_POSITION, SADDLE_POSITION} from '../../support/testContents';
import {listSentFrames} from '../../support/testFrames';
import {dumpTables} from '../../support/testStorage';
import {createTestPack} from '../../support/testWorld';

const createLocatedPhone = async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2, type: APP_PHONE});
  ana.services.location.setPosition(HUT_POSITION);
  return {ana, ben, advanceTime, dispatch: ana.runtime.store.dispatch, ...ana.services};
};

const getHeldResources = ({services: {location, backgroundService}}) => ({
  subscriptionCount: location.getSubscriptionCount(),
  hasLocationService: Boolean(backgroundService.getState().service?.needsLocation),
});
const HELD = {subscriptionCount: 1, hasLocationService: true};
const RELEASED = {subscriptionCount: 0, hasLocationService: false};

/** Lets time pass with no timer firing, then wakes the app with a frame of another pack. */
const wakeUpAfter = ({services: {clock, radioLink}}, durationMs) => {
  clock.shiftTime(durationMs);
  radioLink.injectFrame(new Uint8Array(60));
};

test('the radio service runs until the radio is forgotten', async () => {
  const {ana, backgroundService} = await createLocatedPhone();
  expect(backgroundService.getState().service.texts).toMatchObject({title: 'Radio connected'});

  await ana.core.radio.forgetRadio();

  expect(backgroundService.getState().service).toBeNull();
});

test('an SOS repeats with fresh fixes while the screen is locked', async () => {
  const {ana, ben, advanceTime, dispatch, appState, location} = await createLocatedPhone();
  await dispatch(startSos(ana.packId));

  appState.setForeground(false);
  location.setPosition(SADDLE_POSITION);
  await advanceTime(35 * SECOND_MS);

  expect(location.isWatchingInBackground()).toBe(true);
  expect(await ben.getSos()).toMatchObject({attemptCount: 2, fix: SADDLE_POSITION});
});

test('with location denied an SOS goes out without coordinates', async () => {
  const {ana, ben, advanceTime, dispatch, permissions} = await createLocatedPhone();
  await ana.setFix(HUT_POSITION);
  permissions.setStatus('location', 'blocked');
  await dispatch(refreshPermissions());

  await dispatch(startSos(ana.packId));
  await advanceTime(MINUTE_MS);

  expect(await ben.getSos()).toMatchObject({isAlarming: true, fix: null});
});

test('an SOS does not wait for a location service that never answers', async () => {
  const {ana, ben, advanceTime, dispatch, location} = await createLocatedPhone();
  location.getLastKnownFix = () => new Promise(noop);

  dispatch(startSos(ana.packId));
  await advanceTime(2 * SECOND_MS);

  expect(await ben.getSos()).toMatchObject({attemptCount: 1});
});

test('ending an SOS releases the location', async () => {
  const {ana, advanceTime, dispatch} = await createLocatedPhone();
  await dispatch(startSos(ana.packId));
  expect(getHeldResources(ana)).toEqual(HELD);

  await ana.endSos();
  await advanceTime(0);

  expect(getHeldResources(ana)).toEqual(RELEASED);
});

test('a map download keeps the screen on until it ends', async () => {
  const {advanceTime, dispatch, backgroundService} = await createLocatedPhone();
  await dispatch(downloadCountry('SI'));
  expect(backgroundService.getState().isScreenAwake).toBe(true);

  await advanceTime(5 * MINUTE_MS);

  expect(backgroundService.getState().isScreenAwake).toBe(false);
});

describe('when the clock jumps forward and no timer fires', () => {
  test('the next wake-up sends the overdue SOS attempt', async () => {
    const {ana, advanceTime, dispatch} = await createLocatedPhone();
    await dispatch(startSos(ana.packId));
    await advanceTime(10 * SECOND_MS);

    wakeUpAfter(ana, MINUTE_MS);
    await advanceTime(0);

    expect(await ana.getSos()).toMatchObject({attemptCount: 2});
  });

  test('the next wake-up sends the overdue heartbeat', async () => {
    const {ana, advanceTime} = await createLocatedPhone();
    const statusCount = (await listSentFrames(ana, MessageKind.STATUS)).length;

    wakeUpAfter(ana, HOUR_MS);
    await advanceTime(0);

    expect(await listSentFrames(ana, MessageKind.STATUS)).toHaveLength(statusCount + 1);
  });

  test('the next wake-up ends expired live sharing', async () => {
    const {ana, advanceTime} = await createLocatedPhone();
    await ana.messaging.setLiveSharing({packId: ana.packId, durationMs: HOUR_MS});
    await advanceTime(MINUTE_MS);
    expect(getHeldResources(ana)).toEqual(HELD);

    wakeUpAfter(ana, HOUR_MS);
    await advanceTime(0);

    expect(getHeldResources(ana)).toEqual(RELEASED);
  });
});

describe('deleting all data during an SOS', () => {
  const deleteBusyPhone = async () => {
    const context = await createLocatedPhone();
    const {ana, ben, advanceTime, dispatch} = context;
    await dispatch(saveSetting('morseWordsPerMinute', 20));
    await dispatch(startSos(ana.packId));
    await advanceTime(5 * SECOND_MS);
    await ben.sendText('Coming');
    await advanceTime(5 * SECOND_MS);
    await dispatch(deleteAllData());
    return context;
  };

  test('empties the database, the keychain, the settings and the notifications', async () => {
    const {ana, secureStorage, settingsStorage, notifications} = await deleteBusyPhone();

    expect(Object.values(dumpTables(ana)).flat()).toEqual([]);
    expect(await secureStorage.listSecretNames()).toEqual([]);
    expect(await settingsStorage.getItem('morseWordsPerMinute')).toBeNull();
    expect(notifications.listShown()).toEqual([]);
  });

  test('stops the background work', async () => {
    const {ana, backgroundService} = await deleteBusyPhone();

    expect(getHeldResources(ana)).toEqual(RELEASED);
    expect(backgroundService.getState().service).toBeNull();
  });

  test('stops transmitting', async () => {
    const {advanceTime, radioLink} = await deleteBusyPhone();
    const frameCount = radioLink.getWrittenFrames().length;

    await advanceTime(HOUR_MS);

    expect(radioLink.getWrittenFrames()).toHaveLength(frameCount);
  });
});
