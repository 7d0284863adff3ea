import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {createFakeRadioLink} from '../../fakes/mesh/fakeRadioLink';
import {HUT_POSITION, PHOTO_CONTENT} from '../../support/testContents';
import {listSentStatuses} from '../../support/testFrames';
import {setUsedBudget} from '../../support/testStorage';
import {createTestPack} from '../../support/testWorld';

describe('when Bluetooth drops every 20 s', () => {
  const createFlappingPack = async () => {
    const pack = await createTestPack({memberCount: 3});
    const {radioLink} = pack.ana.services;
    radioLink.setConnectDelay(2 * SECOND_MS);
    for (const delayMs of range(0, 2 * HOUR_MS, 20 * SECOND_MS)) {
      pack.clock.setTimeout(radioLink.dropConnection, delayMs);
    }
    await pack.advanceTime(HOUR_MS);
    return pack;
  };

  test('an idle hour uses less than 3 s', async () => {
    const {ana} = await createFlappingPack();

    const {budget} = await ana.messaging.getOutbox();

    expect(budget.totalMs - budget.remainingMs).toBeLessThan(3 * SECOND_MS);
  });

  test('a photo is confirmed within two minutes', async () => {
    const {ana, advanceTime} = await createFlappingPack();

    const localId = await ana.sendContent(PHOTO_CONTENT);
    await advanceTime(2 * MINUTE_MS);

    expect(await ana.getMeter(localId)).toEqual({ackCount: 2, recipientCount: 2});
  });
});

test('idle traffic keeps to its share when the radio is off for half of every two minutes', async () => {
  const {ana, advanceTime} = await createTestPack({memberCount: 2});

  for (const minuteIndex of range(180)) {
    ana.radio.setPower(minuteIndex % 2 === 1);
    await advanceTime(MINUTE_MS);
  }

  const {budget} = await ana.messaging.getOutbox();
  expect(budget.totalMs - budget.remainingMs).toBeLessThan(6.5 * SECOND_MS);
});

test('forwarding for others leaves airtime for ten own texts', async () => {
  const {ana, ben, cleo, advanceTime} = await createTestPack({memberCount: 3});
  cleo.radio.setPower(false);
  await Promise.all(range(30).map(index => ana.sendText(`Text ${index}`.padEnd(120, '.'))));
  await advanceTime(2 * MINUTE_MS);
  await setUsedBudget(ben, {usedMs: 24 * SECOND_MS, releaseInMs: HOUR_MS});

  ana.radio.setPower(false);
  cleo.radio.setPower(true);
  await advanceTime(30 * MINUTE_MS);

  expect((await cleo.listTexts()).length).toBeGreaterThan(8);
  expect((await ben.messaging.getOutbox()).budget.textCount).toBeGreaterThanOrEqual(10);
});

test('live sharing slows down to less than half on a busy channel', async () => {
  const countPositionFrames = async foreignFrameCount => {
    const {ana, mesh, clock, advanceTime} = await createTestPack({memberCount: 2});
    // Each foreign radio stays within its duty cycle.
    const links = range(8).map(() => createFakeRadioLink({mesh, clock}));
    await Promise.all(
      links.map((link, index) => link.connect(mesh.addRadio({id: `f${index}00`}).id)),
    );
    for (const index of range(foreignFrameCount)) {
      const sendFrame = () =>
        links[index % links.length].writeFrame(new Uint8Array(200), {hopLimit: 0});
      clock.setTimeout(sendFrame, (index * 30 * MINUTE_MS) / foreignFrameCount);
    }
    ana.services.location.setPosition(HUT_POSITION);
    ana.core.locationTracker.startTracking();
    await ana.messaging.setLiveSharing({packId: ana.packId, durationMs: HOUR_MS});
    await advanceTime(30 * MINUTE_MS);
    return sumBy(await listSentStatuses(ana), status => status.positions.length);
  };

  expect(await countPositionFrames(2000)).toBeLessThan((await countPositionFrames(0)) / 2);
});

test('forty texts to an absent phone draw at most ten polls in ten minutes', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  await ben.stop();

  await Promise.all(range(40).map(index => ana.sendText(`Text ${index}`)));
  await advanceTime(10 * MINUTE_MS);

  const polls = (await listSentStatuses(ana)).filter(({entries}) =>
    entries.some(entry => entry.isPoll),
  );
  expect(polls.length).toBeLessThanOrEqual(10);
});

test('one status confirms ten texts that were queued together', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  const statusCount = (await listSentStatuses(ben)).length;

  const localIds = await Promise.all(range(10).map(index => ana.sendText(`Text ${index}`)));
  await advanceTime(MINUTE_MS);

  expect(await listSentStatuses(ben)).toHaveLength(statusCount + 1);
  expect(await ana.getMeter(localIds[0])).toEqual({ackCount: 1, recipientCount: 1});
});
