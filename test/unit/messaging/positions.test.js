import {MessageKind} from '../../../src/protocol/messageKinds';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../src/timeUnits';
import {HUT_POSITION, SADDLE_POSITION} from '../../support/testContents';
import {listSentStatuses, loseFrames} from '../../support/testFrames';
import {setUsedBudget} from '../../support/testStorage';
import {createTestPack} from '../../support/testWorld';

const sharePosition = (phone, position) =>
  phone.sendContent({
    type: 'position',
    fix: {...position, accuracyM: 8, fixedAt: phone.services.clock.getTime()},
  });

const getMemberFix = async (phone, {nodeId}) =>
  (await phone.getPack()).members.find(member => member.nodeId === nodeId).fix;

const startLiveSharing = (phone, durationMs) => {
  phone.services.location.setPosition(HUT_POSITION);
  phone.core.locationTracker.startTracking();
  return phone.messaging.setLiveSharing({packId: phone.packId, durationMs});
};

const countSentPositions = async phone =>
  (await listSentStatuses(phone)).filter(({positions}) => positions.length > 0).length;

test('a position that arrives 40 minutes late keeps the time of its fix', async () => {
  const {ana, ben, advanceTime, clock} = await createTestPack({memberCount: 2});
  const fixedAt = clock.getTime();
  ana.radio.setPower(false);
  await sharePosition(ben, HUT_POSITION);
  await advanceTime(40 * MINUTE_MS);

  ana.radio.setPower(true);
  await advanceTime(MINUTE_MS);

  expect(await getMemberFix(ana, ben)).toMatchObject({...HUT_POSITION, accuracyM: 8, fixedAt});
});

test('a position that is repaired after its sender’s clock has jumped has an unknown age', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  ben.services.clock.shiftTime(DAY_MS);
  await loseFrames(ana, frame => frame.kind === MessageKind.POSITION && !frame.isRepair);
  await sharePosition(ben, HUT_POSITION);
  await advanceTime(0);

  ben.services.clock.shiftTime(-DAY_MS);
  await advanceTime(2 * MINUTE_MS);

  expect(await getMemberFix(ana, ben)).toMatchObject({fixedAt: null});
});

test('a repaired older position does not move the pin back', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  ana.radio.setInRange(false);
  await sharePosition(ben, HUT_POSITION);
  await advanceTime(MINUTE_MS);

  ana.radio.setInRange(true);
  await sharePosition(ben, SADDLE_POSITION);
  await advanceTime(2 * MINUTE_MS);

  expect(await ana.listMessages()).toHaveLength(2);
  expect(await getMemberFix(ana, ben)).toMatchObject(SADDLE_POSITION);
});

test('a rally point appears on the map and does not move its sender’s pin', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});

  await ben.sendContent({type: 'rallyPoint', name: ' Hut ', latitude: -33.5, longitude: -70.25});
  await advanceTime(MINUTE_MS);

  expect((await ana.getPack()).places).toMatchObject([
    {name: 'Hut', latitude: -33.5, longitude: -70.25},
  ]);
  expect(await getMemberFix(ana, ben)).toBeNull();
});

test('live sharing moves the pin and adds nothing to the chat', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});

  await startLiveSharing(ben, HOUR_MS);
  await advanceTime(MINUTE_MS);

  expect(await getMemberFix(ana, ben)).toMatchObject(HUT_POSITION);
  expect(await ana.listMessages()).toEqual([]);
});

test('live sharing sends about every 100 s until its duration ends', async () => {
  const {ana, advanceTime} = await createTestPack({memberCount: 2});

  await startLiveSharing(ana, 15 * MINUTE_MS);
  await advanceTime(30 * MINUTE_MS);

  expect([8, 9, 10]).toContain(await countSentPositions(ana));
});

test('in the budget’s reserve a live position only rides on the heartbeat', async () => {
  const {ana, advanceTime} = await createTestPack({memberCount: 2});
  await setUsedBudget(ana, {usedMs: 27_000, releaseInMs: HOUR_MS});

  await startLiveSharing(ana, HOUR_MS);
  await advanceTime(10 * MINUTE_MS);

  expect(await countSentPositions(ana)).toBe(1);
});
