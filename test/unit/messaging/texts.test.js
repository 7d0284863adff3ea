import {MessageKind} from '../../../src/protocol/messageKinds';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {injectMessage, listSentFrames} from '../../support/testFrames';
import {dumpTables} from '../../support/testStorage';
import {createTestPack} from '../../support/testWorld';

test.each(['pack', 'direct'])(
  'a %s text of 160 bytes arrives intact in frames of at most 200',
  async mode => {
    const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
    const isDirect = mode === 'direct';

    await ana.sendText('a'.repeat(160), {to: isDirect ? ben : null});
    await advanceTime(MINUTE_MS);

    const frames = await listSentFrames(ana, MessageKind.TEXT);
    expect(await ben.listTexts(isDirect ? ana : null)).toEqual(['a'.repeat(160)]);
    expect(Math.max(...frames.map(frame => frame.bytes.length))).toBeLessThanOrEqual(200);
  },
);

test('quotes, NUL, placeholders and right-to-left marks arrive unchanged', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  const text = `"'); DROP TABLE messages; -- \0 {{x}} \u200f\u202eend`;

  await ana.sendText(text);
  await advanceTime(MINUTE_MS);

  expect(await ben.listTexts()).toEqual([text]);
});

test('a refused text stays queued across a restart and is then sent once', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  ana.services.radioLink.refuseWrites('RADIO_WRITE_FAILED');
  const localId = await ana.sendText('At the fork');
  await advanceTime(MINUTE_MS);
  await ana.restart();
  expect((await ana.getMessage(localId)).status).toBe('queued');

  ana.services.radioLink.refuseWrites(null);
  await advanceTime(MINUTE_MS);

  expect(await listSentFrames(ana, MessageKind.TEXT)).toHaveLength(1);
  expect(await ben.listTexts()).toEqual(['At the fork']);
});

test('a cancelled text leaves no gap in the log', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  ana.radio.setPower(false);
  await ana.messaging.cancelMessage(await ana.sendText('Never mind'));
  await ana.sendText('Go on');

  ana.radio.setPower(true);
  await advanceTime(MINUTE_MS);

  expect(await ben.listMessages()).toMatchObject([{msgId: 1, content: {text: 'Go on'}}]);
});

test('a text that has started sending cannot be cancelled', async () => {
  const {ana, advanceTime} = await createTestPack({memberCount: 2});
  const localId = await ana.sendText('Too late');

  await advanceTime(SECOND_MS);

  await expect(ana.messaging.cancelMessage(localId)).rejects.toMatchObject({
    code: 'MESSAGE_ALREADY_SENT',
  });
});

test('replayed and corrupted frames change no stored data', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  await ana.sendText('At the hut');
  await advanceTime(MINUTE_MS);
  const tablesBefore = dumpTables(ben);

  for (const {bytes} of await listSentFrames(ana)) {
    ben.services.radioLink.injectFrame(bytes);
    ben.services.radioLink.injectFrame(bytes.with(10, bytes[10] ^ 1));
    ben.services.radioLink.injectFrame(bytes.slice(0, 20));
  }
  await advanceTime(0);

  expect(dumpTables(ben)).toEqual(tablesBefore);
});

test.each([
  ['an unknown kind', {kind: 99, body: Uint8Array.of(1)}, 'unsupported'],
  ['a malformed body', {kind: MessageKind.TEXT, body: Uint8Array.of(0xff)}, 'unreadable'],
])('an authentic message with %s is stored', async (_, fields, type) => {
  const {ana, ben} = await createTestPack({memberCount: 2});

  await injectMessage(ben, {senderNodeId: ana.nodeId, msgId: 1, ...fields});

  expect(await ben.listMessages()).toMatchObject([{status: 'received', content: {type}}]);
});

test('a reply quotes its question', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  const questionId = await ana.sendText('Left or right?');
  await advanceTime(MINUTE_MS);

  await ben.sendText('Left', {replyToLocalId: (await ben.listMessages())[0].localId});
  await advanceTime(MINUTE_MS);

  const [, reply] = await ana.listMessages();
  expect(reply.quote).toMatchObject({localId: questionId, content: {text: 'Left or right?'}});
});

test('a draft with a NUL survives a restart', async () => {
  const {ana} = await createTestPack({memberCount: 1});
  await ana.messaging.saveDraft({...ana.getThread(), text: 'Half\0 written '});

  await ana.restart();

  expect(await ana.messaging.getDraft(ana.getThread())).toBe('Half\0 written ');
});

describe('with wrong clocks', () => {
  const exchangeTexts = async (benShiftMs, cleoShiftMs) => {
    const simulation = await createTestPack({memberCount: 3});
    const [ana, ben, cleo] = simulation.phones;
    const startTime = simulation.clock.getTime();
    ben.services.clock.shiftTime(benShiftMs ?? -startTime);
    cleo.services.clock.shiftTime(cleoShiftMs);
    for (const phone of simulation.phones) {
      await phone.sendText(phone.callsign);
      await simulation.advanceTime(20 * SECOND_MS);
    }
    return {ana, ben, startTime, now: simulation.clock.getTime()};
  };

  test('answers dated 1970 and tomorrow sort in the order of the conversation', async () => {
    const {ana} = await exchangeTexts(null, DAY_MS);

    expect(await ana.listTexts()).toEqual(['Ana', 'Ben', 'Cleo']);
  });

  test('implausible timestamps become the time of receipt', async () => {
    const {ana, startTime, now} = await exchangeTexts(null, DAY_MS);

    const times = (await ana.listMessages()).map(message => message.sentAt);
    expect(times.filter(time => time < startTime || time > now)).toEqual([]);
  });

  test('the phone whose clock is in 1970 also keeps the order', async () => {
    const {ben} = await exchangeTexts(null, DAY_MS);

    expect(await ben.listTexts()).toEqual(['Ana', 'Ben', 'Cleo']);
  });

  test('a text from a clock that is two hours slow is not hidden in the history', async () => {
    const {ana} = await exchangeTexts(-2 * HOUR_MS, 0);

    expect(await ana.listTexts()).toEqual(['Ana', 'Ben', 'Cleo']);
  });
});
