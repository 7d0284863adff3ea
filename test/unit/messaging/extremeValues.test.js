import fc from 'fast-check';
import range from 'lodash/range';

import {MAX_UNKNOWN_SENDER_COUNT} from '../../../src/protocol/limits';
import {encodeContent} from '../../../src/protocol/messageContent';
import {createMsgId, MAX_SEQUENCE} from '../../../src/protocol/messageId';
import {MessageKind} from '../../../src/protocol/messageKinds';
import {MINUTE_MS} from '../../../src/timeUnits';
import {injectFrame, injectMessage, injectStatus} from '../../support/testFrames';
import {dumpTables} from '../../support/testStorage';
import {createTestPack} from '../../support/testWorld';
import * as arbitraries from '../protocol/arbitraries';

const TEXT_CONTENT = {type: 'text', text: 'Hello'};
// With its envelope, such a body fits one fragment.
const MAX_BODY_BYTES = 130;

test.each([MessageKind.TEXT, MessageKind.ROLE])(
  'a frame of kind %i with msgId 2^31 - 1 is dropped',
  async kind => {
    const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
    const tablesBefore = dumpTables(ana);

    await injectMessage(ana, {
      senderNodeId: ben.nodeId,
      msgId: 2 ** 31 - 1,
      kind,
      body: Uint8Array.of(1),
    });
    await advanceTime(0);

    expect(dumpTables(ana)).toEqual(tablesBefore);
  },
);

test('the highest sequence number does not block the sender’s later texts', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  await injectMessage(ana, {senderNodeId: ben.nodeId, msgId: MAX_SEQUENCE, content: TEXT_CONTENT});

  const localId = await ben.sendText('Genuine');
  await advanceTime(5 * MINUTE_MS);

  expect(await ben.getMeter(localId)).toEqual({ackCount: 1, recipientCount: 1});
});

test('a receipt for the next id confirms no text that is sent later', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  ben.radio.setPower(false);
  await injectStatus(ana, {
    senderNodeId: ben.nodeId,
    entries: [
      {
        senderNodeId: ana.nodeId,
        msgId: 1,
        digest: 0,
        distance: 1,
        receipts: new Map([[ben.nodeId, 0]]),
      },
    ],
  });

  const localId = await ana.sendText('Later');
  await advanceTime(MINUTE_MS);

  expect(await ana.getMessage(localId)).toMatchObject({meter: {ackCount: 0}});
});

test('texts from unknown senders are stored up to the stated limit', async () => {
  const {ana} = await createTestPack({memberCount: 2});

  for (const senderNodeId of range(1, 200)) {
    await injectMessage(ana, {senderNodeId, msgId: 1, content: TEXT_CONTENT});
  }

  expect(await ana.listMessages()).toHaveLength(MAX_UNKNOWN_SENDER_COUNT);
});

test('heads that name unknown senders add logs only up to the stated limit', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  const initialCount = dumpTables(ana).logs.length;

  for (const nodeId of range(1, 200)) {
    await injectStatus(ana, {
      senderNodeId: ben.nodeId,
      sequence: 1000 + nodeId,
      heads: [{senderNodeId: nodeId, msgId: 5}],
    });
  }
  await advanceTime(0);

  expect(dumpTables(ana).logs).toHaveLength(initialCount + MAX_UNKNOWN_SENDER_COUNT);
});

test('arbitrary authentic frames cause no failure and leave the timeline readable', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  const header = fc.record({
    senderNodeId: fc.constantFrom(ben.nodeId, 7),
    msgId: fc.tuple(fc.constantFrom(0, 0, 1, 2, 3), fc.nat(300)).map(ids => createMsgId(...ids)),
    kind: fc.nat(11),
    replyNodeId: fc.constantFrom(ben.nodeId, 7),
    replyMsgId: fc.option(fc.nat(300)),
  });
  const singleFragmentContent = arbitraries.content.filter(
    content => encodeContent(content).body.length <= MAX_BODY_BYTES,
  );
  const samples = fc.sample(
    fc.tuple(header, arbitraries.frameFields, header, singleFragmentContent),
    {seed: 1, numRuns: 400},
  );

  for (const [frameHeader, fields, messageHeader, content] of samples) {
    await injectFrame(ana, {...fields, ...frameHeader, packId: ana.packId});
    await injectMessage(ana, {...messageHeader, content});
  }
  await advanceTime(5 * MINUTE_MS);

  expect([...ana.failures, ...ben.failures]).toEqual([]);
  expect((await ana.listMessages()).length).toBeGreaterThan(50);
});
