import {MessageKind} from '../../../src/protocol/messageKinds';
import {MINUTE_MS} from '../../../src/timeUnits';
import {PHOTO_CONTENT} from '../../support/testContents';
import {injectFrame, listSentFrames, loseFrames} from '../../support/testFrames';
import {createTestPack} from '../../support/testWorld';

test('an echo and a third member’s receipt do not count for a direct message', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 3});
  ben.radio.setPower(false);
  await ana.sendText('Just for you', {to: ben});
  await advanceTime(20 * MINUTE_MS);

  const [frame] = await listSentFrames(ana, MessageKind.TEXT);
  ana.services.radioLink.injectFrame(frame.bytes);

  expect(await ana.listMessages(ben)).toMatchObject([{meter: {ackCount: 0, recipientCount: 1}}]);
});

test('a third member repairs a direct message', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 3});
  ben.radio.setPower(false);
  await ana.sendText('Just for you', {to: ben});
  await advanceTime(MINUTE_MS);

  ana.radio.setPower(false);
  ben.radio.setPower(true);
  await advanceTime(2 * MINUTE_MS);

  expect(await ben.listTexts(ana)).toEqual(['Just for you']);
});

test('a third member with the pack key sees only ciphertext', async () => {
  const {ana, ben, cleo, advanceTime} = await createTestPack({memberCount: 3});

  await ana.sendText('Just for you', {to: ben});
  await advanceTime(MINUTE_MS);

  const containsText = phone =>
    Buffer.from(phone.services.database.exportFile()).includes('Just for you');
  expect([containsText(ben), containsText(cleo)]).toEqual([true, false]);
});

test('an incomplete direct photo appears only on the recipient’s phone', async () => {
  const {ana, ben, cleo, advanceTime} = await createTestPack({memberCount: 3});

  await ana.sendContent(PHOTO_CONTENT, {to: ben});
  await advanceTime(10_000);

  expect((await ben.getPack()).unreadCountByThreadId).toEqual({[ana.nodeId]: 1});
  expect((await cleo.getPack()).unreadCountByThreadId).toEqual({});
});

test('a direct box replayed under another msgId is discarded', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  await ana.sendText('Yes', {to: ben});
  await advanceTime(MINUTE_MS);
  const [frame] = await listSentFrames(ana, MessageKind.TEXT);

  await injectFrame(ben, {...frame, msgId: frame.msgId + 1});

  expect(await ben.listMessages(ana)).toHaveLength(1);
});

test('a direct message that precedes its sender’s admission is confirmed only once decrypted', async () => {
  const simulation = await createTestPack({memberCount: 2});
  const [ana, ben] = simulation.phones;
  const cleo = await simulation.addPhone();
  const stopLosing = await loseFrames(ben, frame => frame.kind === MessageKind.ROLE);
  await simulation.joinPack(cleo, ana);
  const localId = await cleo.sendText('Hi, I am new', {to: ben});
  await simulation.advanceTime(20 * MINUTE_MS);
  expect(await cleo.getMeter(localId)).toEqual({ackCount: 0, recipientCount: 1});

  stopLosing();
  await simulation.advanceTime(45 * MINUTE_MS);

  expect(await ben.listTexts(cleo)).toEqual(['Hi, I am new']);
  expect(await cleo.getMeter(localId)).toEqual({ackCount: 1, recipientCount: 1});
});

test('a queued direct message fails when its recipient leaves', async () => {
  const {ana, ben} = await createTestPack({memberCount: 2});
  ana.radio.setPower(false);
  const localId = await ana.sendText('Still there?', {to: ben});

  await ana.changeMember('markLeft', ben);

  expect(await ana.getMessage(localId)).toMatchObject({
    status: 'failed',
    failureCode: 'recipientLeft',
  });
});
