import {MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {createPhoneProcess} from '../../fakes/phoneProcess';
import {createVirtualClock} from '../../fakes/virtualClock';
import {makeLockable} from '../../support/lockablePhones';
import {CORE_PHONE, createTestPack} from '../../support/testWorld';

test.each([
  ['ios', 60],
  ['android', 80],
])('on %s, a 30 s timer that is suspended from 10 s to 60 s fires at %i s', async (os, seconds) => {
  const clock = createVirtualClock({startTime: 0});
  const phoneProcess = createPhoneProcess({clock, os});
  const firingTimes = [];
  phoneProcess.delaySuspension(10 * SECOND_MS);
  phoneProcess.clock.setTimeout(() => firingTimes.push(clock.getTime()), 30 * SECOND_MS);

  await clock.advanceTime(MINUTE_MS);
  phoneProcess.preventSuspension();
  await clock.advanceTime(MINUTE_MS);

  expect(firingTimes).toEqual([seconds * SECOND_MS]);
});

describe.each(['ios', 'android'])('a locked %s phone', os => {
  const createLockedPair = async () => {
    const simulation = await createTestPack({memberCount: 2, type: makeLockable(CORE_PHONE, {os})});
    simulation.ben.runtime.setLocked(true);
    await simulation.advanceTime(10 * MINUTE_MS);
    return simulation;
  };

  test('wakes for a frame and sends its receipt', async () => {
    const {ana, advanceTime} = await createLockedPair();

    const localId = await ana.sendText('At the hut');
    await advanceTime(2 * MINUTE_MS);

    expect(Object.values(await ana.getMeter(localId))).toEqual([1, 1]);
  });

  test('receives nothing while its process is dead', async () => {
    const {ana, ben, advanceTime} = await createLockedPair();
    await ben.runtime.killProcess();

    await ana.sendText('At the hut');
    await advanceTime(2 * MINUTE_MS);

    expect(await ben.listTexts()).toEqual([]);
  });

  test('catches up after a restart without a screen', async () => {
    const {ana, ben, advanceTime} = await createLockedPair();
    await ben.runtime.killProcess();
    await ana.sendText('At the hut');

    await ben.start();
    await advanceTime(2 * MINUTE_MS);

    expect(await ben.listTexts()).toEqual(['At the hut']);
  });
});
