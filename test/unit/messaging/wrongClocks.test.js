import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {HUT_POSITION} from '../../support/testContents';
import {createTestPack} from '../../support/testWorld';

const YEAR_2000 = Date.UTC(2000, 0, 1);

const sharePosition = phone =>
  phone.sendContent({
    type: 'position',
    fix: {...HUT_POSITION, accuracyM: 8, fixedAt: phone.services.clock.getTime()},
  });

const getAgeMinutes = (phone, time) =>
  Math.abs(Math.round((phone.services.clock.getTime() - time) / MINUTE_MS));

const getFixAgeMinutes = async (phone, {nodeId}) => {
  const {fix} = (await phone.getPack()).members.find(member => member.nodeId === nodeId);
  return getAgeMinutes(phone, fix.fixedAt);
};

describe.each([
  ['3 hours slow', -3 * HOUR_MS],
  ['4 minutes fast', 4 * MINUTE_MS],
  ['a day fast', DAY_MS],
])('when Ana’s clock is %s', (_, shiftMs) => {
  const createPack = async memberCount => {
    const simulation = await createTestPack({memberCount});
    simulation.ana.services.clock.shiftTime(shiftMs);
    return simulation;
  };

  test('her new position is new', async () => {
    const {ana, ben, advanceTime} = await createPack(2);

    await sharePosition(ana);
    await advanceTime(5 * SECOND_MS);

    expect(await getFixAgeMinutes(ben, ana)).toBe(0);
  });

  test('a new position of another member is new to her', async () => {
    const {ana, ben, advanceTime} = await createPack(2);

    await sharePosition(ben);
    await advanceTime(5 * SECOND_MS);

    expect(await getFixAgeMinutes(ana, ben)).toBe(0);
  });

  test('her SOS has just started', async () => {
    const {ana, ben, advanceTime} = await createPack(2);

    await ana.startSos();
    await advanceTime(5 * SECOND_MS);

    expect(getAgeMinutes(ben, (await ben.getSos()).startedAt)).toBe(0);
  });

  test('her position has its age after waiting in her outbox', async () => {
    const {ana, ben, advanceTime} = await createPack(2);
    ana.radio.setPower(false);
    await sharePosition(ana);
    await advanceTime(20 * MINUTE_MS);

    ana.radio.setPower(true);
    await advanceTime(2 * MINUTE_MS);

    expect(await getFixAgeMinutes(ben, ana)).toBe(22);
  });

  test('her position has its age after a third phone has carried it', async () => {
    const {ana, ben, cleo, advanceTime} = await createPack(3);
    ben.services.clock.shiftTime(7 * HOUR_MS);
    cleo.radio.setPower(false);
    await sharePosition(ana);
    await advanceTime(40 * MINUTE_MS);

    ana.radio.setPower(false);
    cleo.radio.setPower(true);
    await advanceTime(5 * MINUTE_MS);

    expect(await getFixAgeMinutes(cleo, ana)).toBe(45);
  });
});

test.each(['ana', 'ben'])(
  'a text is still repaired by %s after that clock is corrected from the year 2000',
  async name => {
    const simulation = await createTestPack({memberCount: 3});
    const {ana, ben, cleo, advanceTime, clock} = simulation;
    const holder = simulation[name];
    const errorMs = clock.getTime() - YEAR_2000;
    holder.services.clock.shiftTime(-errorMs);
    cleo.radio.setInRange(false);
    await ana.sendText('Avalanche on the north face');
    await advanceTime(5 * MINUTE_MS);

    holder.services.clock.shiftTime(errorMs);
    [ana, ben].forEach(phone => phone.radio.setInRange(phone === holder));
    cleo.radio.setInRange(true);
    await advanceTime(30 * MINUTE_MS);

    expect(await cleo.listTexts()).toEqual(['Avalanche on the north face']);
  },
);
