import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import {MessageKind} from '../../../src/protocol/messageKinds';
import {getAirtimeMs} from '../../../src/radio/airtime';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {PHOTO_CONTENT, VOICE_CONTENT} from '../../support/testContents';
import {listSentFrames, loseFrames} from '../../support/testFrames';
import {setUsedBudget} from '../../support/testStorage';
import {createTestPack} from '../../support/testWorld';

test.each([
  [200, 569],
  [50, 231],
])('a frame of %i bytes takes %i ms', (frameLength, airtimeMs) => {
  expect(Math.floor(getAirtimeMs(frameLength))).toBe(airtimeMs);
});

test.each([
  ['photo', 10, PHOTO_CONTENT],
  ['voice note', 6, VOICE_CONTENT],
])('the largest direct %s that is a reply has %i fragments', async (_, fragmentCount, content) => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  const replyToLocalId = await ana.sendText('Look', {to: ben});
  await advanceTime(MINUTE_MS);

  const localId = await ana.sendContent(content, {to: ben, replyToLocalId});
  await advanceTime(MINUTE_MS);

  expect(await ana.getMessage(localId)).toMatchObject({status: 'sent', fragmentCount});
});

test('sends at most 36 s in an hour, however much is queued', async () => {
  const {ana, advanceTime} = await createTestPack({memberCount: 2});

  await Promise.all(range(90).map(() => ana.sendText('x'.repeat(140))));
  await advanceTime(55 * MINUTE_MS);

  const airtimeMs = sumBy(await listSentFrames(ana), frame => getAirtimeMs(frame.bytes.length));
  expect(airtimeMs).toBeGreaterThan(35_000);
  expect(airtimeMs).toBeLessThanOrEqual(36_000);
});

test('a text waits for an exhausted budget with a countdown, then is sent once', async () => {
  const {ana, advanceTime, clock} = await createTestPack({memberCount: 2});
  await setUsedBudget(ana, {releaseInMs: 240 * SECOND_MS});
  await ana.sendText('At the hut');
  expect((await ana.messaging.getOutbox()).entries).toMatchObject([
    {reason: 'budget', sendableAt: clock.getTime() + 240 * SECOND_MS},
  ]);

  await advanceTime(239 * SECOND_MS);
  expect(await listSentFrames(ana, MessageKind.TEXT)).toHaveLength(0);
  await advanceTime(MINUTE_MS);

  expect(await listSentFrames(ana, MessageKind.TEXT)).toHaveLength(1);
});

test('the budget survives a restart', async () => {
  const {ana, advanceTime} = await createTestPack({memberCount: 2});
  await ana.sendContent(PHOTO_CONTENT);
  await advanceTime(MINUTE_MS);

  await ana.restart();

  expect((await ana.messaging.getOutbox()).budget.remainingMs).toBeLessThan(31_000);
});

test('setting the clock back a day blocks sending for at most an hour', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  await setUsedBudget(ana, {releaseInMs: HOUR_MS});
  ana.services.clock.shiftTime(-DAY_MS);

  await ana.sendText('At the hut');
  await advanceTime(HOUR_MS + MINUTE_MS);

  expect(await ben.listTexts()).toEqual(['At the hut']);
});

test('in the reserve a photo waits and a text is sent', async () => {
  const {ana, advanceTime} = await createTestPack({memberCount: 2});
  await setUsedBudget(ana, {usedMs: 27_000, releaseInMs: HOUR_MS});

  await ana.sendContent(PHOTO_CONTENT);
  await ana.sendText('At the hut');
  await advanceTime(MINUTE_MS);

  expect(await ana.listMessages()).toMatchObject([
    {status: 'queued', canCancel: true},
    {status: 'sent'},
  ]);
});

test('a text overtakes a photo that is being sent', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  const photoId = await ana.sendContent(PHOTO_CONTENT);
  await advanceTime(SECOND_MS);

  await ana.sendText('Stop!');
  await advanceTime(2 * SECOND_MS);

  expect(await ben.listTexts()).toEqual(['Stop!']);
  expect((await ana.getMessage(photoId)).status).toBe('queued');
});

test('a duty-cycle refusal leaves a text queued and gives the time of the next try', async () => {
  const {ana, advanceTime, clock} = await createTestPack({memberCount: 2});
  ana.services.radioLink.refuseWrites('RADIO_DUTY_CYCLE');

  await ana.sendText('At the hut');
  await advanceTime(0);

  expect((await ana.messaging.getOutbox()).entries).toMatchObject([
    {reason: 'dutyCycle', sendableAt: clock.getTime() + MINUTE_MS},
  ]);
});

test('a duty-cycle refusal expires if nothing is left to retry', async () => {
  const {ana, advanceTime} = await createTestPack({memberCount: 1});
  ana.services.radioLink.refuseWrites('RADIO_DUTY_CYCLE');
  await ana.sendText('At the hut');
  await advanceTime(0);

  ana.services.database.execute('DELETE FROM messages');
  await advanceTime(2 * MINUTE_MS);

  expect(await ana.messaging.getOutbox()).toMatchObject({radioProblem: null});
});

test('a lost own text is repaired from the reserve', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  await setUsedBudget(ana, {usedMs: 27_000, releaseInMs: HOUR_MS});
  await loseFrames(ben, frame => frame.kind === MessageKind.TEXT && !frame.isRepair);

  await ana.sendText('Need help');
  await advanceTime(MINUTE_MS);

  expect(await ben.listTexts()).toEqual(['Need help']);
});

test('the cost of a photo includes the wait behind queued photos', async () => {
  const {ana} = await createTestPack({memberCount: 2});
  await Promise.all(range(4).map(() => ana.sendContent(PHOTO_CONTENT)));

  const cost = await ana.messaging.estimateCost({...ana.getThread(), content: PHOTO_CONTENT});

  expect(cost.waitMs).toBeGreaterThan(50 * MINUTE_MS);
});

describe('of ten queued photos, the last', () => {
  const queueNinePhotos = async () => {
    const simulation = await createTestPack({memberCount: 2});
    await Promise.all(range(9).map(() => simulation.ana.sendContent(PHOTO_CONTENT)));
    return simulation;
  };

  test('is sent when the outbox says, hours later', async () => {
    const {ana, clock, advanceTime} = await queueNinePhotos();
    const localId = await ana.sendContent(PHOTO_CONTENT);
    const {sendableAt} = (await ana.messaging.getOutbox()).entries.at(-1);

    await advanceTime(sendableAt + 2 * MINUTE_MS - clock.getTime());

    const {status, storedAt} = await ana.getMessage(localId);
    expect(status).toBe('sent');
    expect(storedAt).toBeGreaterThan(sendableAt - MINUTE_MS);
  });

  test('has that wait in its estimate', async () => {
    const {ana, clock} = await queueNinePhotos();

    const {waitMs} = await ana.messaging.estimateCost({...ana.getThread(), content: PHOTO_CONTENT});
    await ana.sendContent(PHOTO_CONTENT);

    expect((await ana.messaging.getOutbox()).entries.at(-1).sendableAt).toBe(
      clock.getTime() + waitMs,
    );
  });
});
