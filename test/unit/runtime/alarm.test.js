import {startAlarmTest} from '../../../src/redux/alarmTest';
import {setAppStatus} from '../../../src/redux/app';
import {selectCanAlertsSound} from '../../../src/redux/permissions';
import {MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {APP_PHONE} from '../../support/appPhone';
import {makeLockable} from '../../support/lockablePhones';
import {createTestPack} from '../../support/testWorld';

const createTestPhone = async () => {
  const type = makeLockable(APP_PHONE, {os: 'android'});
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2, type});
  return {ana, ben, advanceTime, store: ana.runtime.store, ...ana.services};
};

describe('the alarm test on a locked phone', () => {
  const startTest = async () => {
    const context = await createTestPhone();
    await context.store.dispatch(startAlarmTest());
    context.ana.runtime.setLocked(true);
    await context.advanceTime(6 * SECOND_MS);
    return context;
  };

  test('sounds, with a notification on the channel of an SOS', async () => {
    const {alarm, notifications} = await startTest();

    expect(alarm.isSounding()).toBe(true);
    expect(notifications.listShown()).toMatchObject([{channel: 'sos', title: 'Test alarm'}]);
  });

  test('ends by itself', async () => {
    const {advanceTime, alarm, notifications} = await startTest();

    await advanceTime(10 * SECOND_MS);

    expect(alarm.isSounding()).toBe(false);
    expect(notifications.listShown()).toEqual([]);
  });

  test("ends with its notification's button", async () => {
    const {advanceTime, alarm, notifications} = await startTest();

    notifications.pressAction(notifications.listShown()[0], 'stopAlarmTest');
    await advanceTime(0);

    expect(alarm.isSounding()).toBe(false);
  });

  test('does not end the alarm of an SOS that arrives meanwhile', async () => {
    const {ben, advanceTime, alarm} = await startTest();

    await ben.startSos();
    await advanceTime(MINUTE_MS);

    expect(alarm.isSounding()).toBe(true);
  });
});

test('a locked phone learns within a minute that its alarm is muted', async () => {
  const {ana, advanceTime, store, notifications} = await createTestPhone();
  ana.runtime.setLocked(true);
  await advanceTime(MINUTE_MS);

  notifications.setAlertProblems(['alarmMuted']);
  await advanceTime(MINUTE_MS);

  expect(selectCanAlertsSound(store.getState())).toBe(false);
});

test('the alarm of an app whose start has failed ends when the user opens it', async () => {
  const {ana, ben, advanceTime, alarm} = await createTestPhone();
  ana.runtime.setLocked(true);
  await ben.startSos();
  await advanceTime(5 * SECOND_MS);
  ana.runtime.store.dispatch(setAppStatus({status: 'failed', failureCode: 'STORAGE_FAILED'}));
  expect(alarm.isSounding()).toBe(true);

  ana.runtime.setLocked(false);

  expect(alarm.isSounding()).toBe(false);
});
