import range from 'lodash/range';

import {MessageKind} from '../../../src/protocol/messageKinds';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {HUT_POSITION, PHOTO_CONTENT} from '../../support/testContents';
import {listSentFrames, loseFrames} from '../../support/testFrames';
import {setUsedBudget} from '../../support/testStorage';
import {createTestPack} from '../../support/testWorld';

test('repeats every 30 s while phones are reached but nobody confirms', async () => {
  const {ana, advanceTime} = await createTestPack({memberCount: 3});

  await ana.startSos();
  await advanceTime(95 * SECOND_MS);

  expect(await ana.getSos()).toMatchObject({
    state: 'active',
    attemptCount: 4,
    reachedCount: 2,
    confirmerNodeIds: [],
  });
});

test('counts no further attempt after the first confirmation', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  await ana.startSos();
  await advanceTime(10 * SECOND_MS);

  await ben.confirmSos();
  await advanceTime(5 * MINUTE_MS);

  expect(await ana.getSos()).toMatchObject({
    state: 'confirmed',
    attemptCount: 1,
    confirmerNodeIds: [ben.nodeId],
  });
});

test('goes out at once without a fix, and a later attempt carries one', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  await ana.startSos();
  await advanceTime(2 * SECOND_MS);
  expect(await ben.getSos()).toMatchObject({isAlarming: true, fix: null});

  await ana.setFix(HUT_POSITION);
  await advanceTime(30 * SECOND_MS);

  expect((await ben.getSos()).fix).toMatchObject(HUT_POSITION);
});

test('a fix that arrives after the confirmation still reaches the pack', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  await ana.startSos();
  await advanceTime(5 * SECOND_MS);
  await ben.confirmSos();
  await advanceTime(MINUTE_MS);

  await ana.setFix(HUT_POSITION);
  await advanceTime(5 * SECOND_MS);

  expect((await ben.getSos()).fix).toMatchObject(HUT_POSITION);
});

test('bypasses a full outbox and an exhausted budget', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  await setUsedBudget(ana, {releaseInMs: HOUR_MS});
  await Promise.all(range(20).map(() => ana.sendContent(PHOTO_CONTENT)));

  await ana.startSos();
  await advanceTime(2 * SECOND_MS);

  expect(await ben.getSos()).toMatchObject({isAlarming: true});
});

test('a confirmation bypasses an exhausted budget', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  await setUsedBudget(ben, {releaseInMs: HOUR_MS});
  await ana.startSos();
  await advanceTime(10 * SECOND_MS);

  await ben.confirmSos();
  await advanceTime(2 * SECOND_MS);

  expect(await ana.getSos()).toMatchObject({state: 'confirmed', reachedCount: 1});
});

test('counts no attempt while the radio is off, and sends when it is back', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  ana.radio.setPower(false);
  await ana.startSos();
  await advanceTime(2 * MINUTE_MS);
  expect(await ana.getSos()).toMatchObject({attemptCount: 0});

  ana.radio.setPower(true);
  await advanceTime(5 * SECOND_MS);

  expect(await ben.getSos()).toMatchObject({attemptCount: 1});
});

test('counts no attempt that the radio refuses', async () => {
  const {ana, advanceTime} = await createTestPack({memberCount: 2});
  ana.services.radioLink.refuseWrites('RADIO_DUTY_CYCLE');

  await ana.startSos();
  await advanceTime(2 * MINUTE_MS);

  expect(await ana.getSos()).toMatchObject({attemptCount: 0});
});

test('resumes after a restart with the same msgId', async () => {
  const {ana, advanceTime} = await createTestPack({memberCount: 2});
  await ana.startSos();
  await advanceTime(10 * SECOND_MS);

  await ana.restart();
  await advanceTime(25 * SECOND_MS);

  expect(await listSentFrames(ana, MessageKind.SOS)).toMatchObject([{msgId: 1}, {msgId: 1}]);
});

test('a lost confirmation is repaired before the third attempt', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  await ana.startSos();
  await advanceTime(5 * SECOND_MS);
  const stopLosing = await loseFrames(ana, () => true);
  await ben.confirmSos();
  await advanceTime(24 * SECOND_MS);

  stopLosing();
  await advanceTime(30 * SECOND_MS);

  expect(await ana.getSos()).toMatchObject({state: 'confirmed', attemptCount: 2});
});

test('an SOS that is cancelled before any attempt is never transmitted', async () => {
  const {ana, advanceTime} = await createTestPack({memberCount: 2});
  ana.radio.setPower(false);
  await ana.startSos();
  await ana.endSos();

  ana.radio.setPower(true);
  await advanceTime(MINUTE_MS);

  expect(await listSentFrames(ana, MessageKind.SOS)).toEqual([]);
});

test('a position that the radio refused is not shown as sent', async () => {
  const {ana, advanceTime} = await createTestPack({memberCount: 2});
  await ana.startSos();
  await advanceTime(10 * SECOND_MS);

  ana.services.radioLink.refuseWrites('RADIO_DUTY_CYCLE');
  await ana.setFix(HUT_POSITION);
  await advanceTime(MINUTE_MS);

  expect(await ana.getSos()).toMatchObject({attemptCount: 1, fix: null});
});
