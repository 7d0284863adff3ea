import {insertTrackPoint} from '../../../src/database/trackPoints';
import {HOUR_MS, MINUTE_MS} from '../../../src/timeUnits';
import {createTestPack} from '../../support/testWorld';

const POSITION = {latitude: 46, longitude: 8, accuracyM: 8};

const sharePosition = (phone, latitude, ageMs) =>
  phone.sendContent({
    type: 'position',
    fix: {...POSITION, latitude, fixedAt: phone.services.clock.getTime() - ageMs},
  });

const listLatitudes = async ({messaging, packId}, {nodeId}) =>
  (await messaging.listTrackPoints({packId, nodeId})).map(point => point.latitude);

const walkNorth = async (phone, advanceTime) => {
  for (const latitude of [46, 46.01, 46.02]) {
    await phone.setFix({...POSITION, latitude});
    await advanceTime(4 * MINUTE_MS);
  }
};

test('live positions become a track on both phones', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  await ben.messaging.setLiveSharing({packId: ben.packId, durationMs: HOUR_MS});

  await walkNorth(ben, advanceTime);

  expect(await listLatitudes(ana, ben)).toEqual([46, 46.01, 46.02]);
  expect(await listLatitudes(ben, ben)).toEqual([46, 46.01, 46.02]);
});

test('no own position is stored without sharing', async () => {
  const {ana, advanceTime} = await createTestPack({memberCount: 1});

  await walkNorth(ana, advanceTime);

  expect(await listLatitudes(ana, ana)).toEqual([]);
});

test('an older position that arrives later sorts by its time', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});

  await sharePosition(ben, 46.01, 0);
  await sharePosition(ben, 46, HOUR_MS);
  await advanceTime(MINUTE_MS);

  expect(await listLatitudes(ana, ben)).toEqual([46, 46.01]);
});

test('a position that arrives again with another age is stored once', async () => {
  const {ana, clock} = await createTestPack({memberCount: 1});

  await ana.core.connection.runTransaction(transaction => {
    insertTrackPoint(transaction, ana, {...POSITION, fixedAt: clock.getTime()});
    insertTrackPoint(transaction, ana, {...POSITION, fixedAt: clock.getTime() - MINUTE_MS});
  });

  expect(await listLatitudes(ana, ana)).toEqual([46]);
});

test('a member came from their last position that is clearly elsewhere', async () => {
  const {ana} = await createTestPack({memberCount: 1});

  for (const [index, latitude] of [46.0201, 46.02, 46.01, 46].entries()) {
    await sharePosition(ana, latitude, index * 10 * MINUTE_MS);
  }

  expect(await ana.messaging.listEarlierPoints(ana.packId)).toMatchObject([{latitude: 46.01}]);
});

test('leaving the pack deletes its tracks', async () => {
  const {ben} = await createTestPack({memberCount: 2});
  await sharePosition(ben, 46, 0);

  await ben.messaging.leavePack({packId: ben.packId});

  expect(await listLatitudes(ben, ben)).toEqual([]);
});
