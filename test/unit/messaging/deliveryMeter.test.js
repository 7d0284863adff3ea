import {PLAIN_RECEIPT_CODE} from '../../../src/protocol/answers';
import {MessageKind} from '../../../src/protocol/messageKinds';
import {MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {PHOTO_CONTENT} from '../../support/testContents';
import {injectStatus, listSentStatuses, loseFrames} from '../../support/testFrames';
import {createTestPack} from '../../support/testWorld';

test.each([1, 2, 3])(
  'a text in an idle pack of 4 reaches 3/3 within 10 s (seed %i)',
  async seed => {
    const {ana, advanceTime} = await createTestPack({memberCount: 4, seed});
    const localId = await ana.sendText('At the hut');

    await advanceTime(10 * SECOND_MS);

    expect(await ana.getMeter(localId)).toEqual({ackCount: 3, recipientCount: 3});
  },
);

test('counts repeated receipts once and names the member without one', async () => {
  const {ana, dario, advanceTime} = await createTestPack({memberCount: 4});
  dario.radio.setInRange(false);
  const localId = await ana.sendText('At the hut');

  await advanceTime(30 * MINUTE_MS);

  const deliveries = await ana.messaging.listDeliveries(localId);
  expect(await ana.getMeter(localId)).toEqual({ackCount: 2, recipientCount: 3});
  expect(deliveries.filter(({deliveredAt}) => deliveredAt === null)).toMatchObject([
    {nodeId: dario.nodeId},
  ]);
});

test('a text without a receipt for 10 minutes has not failed, and a later receipt counts', async () => {
  const {
    phones: [ana, ...others],
    advanceTime,
  } = await createTestPack({memberCount: 4});
  others.forEach(phone => phone.radio.setPower(false));
  const localId = await ana.sendText('Anyone?');
  await advanceTime(10 * MINUTE_MS);
  expect(await ana.getMessage(localId)).toMatchObject({status: 'sent', meter: {ackCount: 0}});

  others[0].radio.setPower(true);
  await advanceTime(MINUTE_MS);

  expect(await ana.getMeter(localId)).toEqual({ackCount: 1, recipientCount: 3});
});

test('a later joiner is not a recipient', async () => {
  const simulation = await createTestPack({memberCount: 2});
  const [ana] = simulation.phones;
  const localId = await ana.sendText('Before Cleo');
  await simulation.advanceTime(MINUTE_MS);

  const cleo = await simulation.addPhone();
  await simulation.joinPack(cleo, ana);
  await simulation.advanceTime(30 * MINUTE_MS);

  expect(await ana.getMeter(localId)).toEqual({ackCount: 1, recipientCount: 1});
  expect(await cleo.listTexts()).toEqual([]);
});

test('a member who has left is no longer counted', async () => {
  const {ana, cleo, advanceTime} = await createTestPack({memberCount: 3});
  cleo.radio.setInRange(false);
  const localId = await ana.sendText('At the hut');
  await advanceTime(MINUTE_MS);

  await ana.changeMember('markLeft', cleo);

  expect(await ana.getMeter(localId)).toEqual({ackCount: 1, recipientCount: 1});
});

test('a photo with a missing fragment is not confirmed', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  await loseFrames(ben, frame => frame.fragmentIndex >= 9);
  const localId = await ana.sendContent(PHOTO_CONTENT);

  await advanceTime(30 * MINUTE_MS);

  expect(await ana.getMeter(localId)).toEqual({ackCount: 0, recipientCount: 1});
});

test('a poll recovers a lost receipt within a minute', async () => {
  const {ana, advanceTime} = await createTestPack({memberCount: 2});
  const stopLosing = await loseFrames(ana, frame => frame.kind === MessageKind.STATUS);
  const localId = await ana.sendText('At the hut');
  await advanceTime(8 * SECOND_MS);

  stopLosing();
  await advanceTime(MINUTE_MS);

  expect(await ana.getMeter(localId)).toEqual({ackCount: 1, recipientCount: 1});
});

test('one lost receipt among several is recovered within two minutes', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 4});
  const stopLosing = await loseFrames(ana, frame => frame.senderNodeId === ben.nodeId);
  const localId = await ana.sendText('At the hut');
  await advanceTime(15 * SECOND_MS);

  stopLosing();
  await advanceTime(2 * MINUTE_MS);

  expect(await ana.getMeter(localId)).toEqual({ackCount: 3, recipientCount: 3});
});

describe('Ben, who was Ana’s neighbor when he received her text,', () => {
  /** `receivePoll` gives Ben a poll that has the receipt of `holder` only. */
  const createMovedMember = async () => {
    const pack = await createTestPack({memberCount: 3});
    const {ana, ben, advanceTime} = pack;
    await ana.sendText('At the hut');
    await advanceTime(MINUTE_MS);
    ben.radio.setInRange(false);
    const previousStatuses = await listSentStatuses(ben);
    const [entry] = previousStatuses.at(-1).entries;
    let sequence = 1000;

    const receivePoll = async ({sender, holder, distance, hopCount}) => {
      const receipts = new Map([[holder.nodeId, PLAIN_RECEIPT_CODE]]);
      const entries = [{...entry, distance, isPoll: true, receipts}];
      sequence += 1;
      await injectStatus(ben, {senderNodeId: sender.nodeId, sequence, hopCount, entries});
      await advanceTime(30 * SECOND_MS);
    };
    const listReplies = async () => (await listSentStatuses(ben)).slice(previousStatuses.length);
    return {...pack, receivePoll, listReplies};
  };

  test('answers a poll that another former neighbor passes on', async () => {
    const {ben, cleo, receivePoll, listReplies} = await createMovedMember();

    await receivePoll({sender: cleo, holder: cleo, distance: 1, hopCount: 0});

    const [reply] = await listReplies();
    expect([...reply.entries[0].receipts.keys()]).toContain(ben.nodeId);
  });

  test('floods Cleo’s receipt when a third relayed poll lacks it', async () => {
    const {ana, ben, receivePoll, listReplies} = await createMovedMember();

    for (let pollCount = 0; pollCount < 3; pollCount++) {
      await receivePoll({sender: ana, holder: ben, distance: 0, hopCount: 1});
    }

    expect((await listReplies()).map(({isFlooded}) => isFlooded)).toEqual([false, false, true]);
  });
});
