import range from 'lodash/range';

import {MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {SLOT_MS} from '../../fakes/mesh/contention';
import {createConstantRandom, createTestMesh, getTags} from './testMesh';

const FIRST_SLOT = createConstantRandom(0);
const LAST_SLOT = createConstantRandom(0.999);

describe('airtime', () => {
  test.each([
    [200, 569],
    [50, 231],
  ])('a frame of %i bytes is on air for %i ms', async (length, airtimeMs) => {
    const {clock, addNodesInClusters} = createTestMesh({random: FIRST_SLOT});
    const [sender, receiver] = await addNodesInClusters([0, 0]);

    await sender.sendFrame(1, {length});
    await clock.advanceUntilSettled(new Promise(resolve => receiver.link.on('frame', resolve)));

    // The clock rounds the fractional airtime up.
    expect(clock.getTime()).toBe(airtimeMs + 1);
  });
});

describe('contention window', () => {
  test('an originator on an idle channel waits at most 7 slots of 16 ms', async () => {
    const {addNode, advanceToTransmission} = createTestMesh({random: LAST_SLOT});
    const sender = await addNode();

    await sender.sendFrame(1);

    expect(await advanceToTransmission()).toMatchObject({time: 7 * 16});
  });

  test('the window of an originator doubles above 20% channel utilization', async () => {
    const {clock, addNodesInClusters, advanceToTransmission} = createTestMesh({random: LAST_SLOT});
    const [sender, busyNeighbor] = await addNodesInClusters([0, 0]);
    await busyNeighbor.sendFrames(range(12), {length: 200});
    await clock.advanceTime(10 * SECOND_MS);
    await busyNeighbor.sendFrames(range(12), {length: 200});
    await clock.advanceTime(10 * SECOND_MS);

    await sender.sendFrame(1);

    expect(await advanceToTransmission()).toMatchObject({time: 20 * SECOND_MS + 15 * SLOT_MS});
  });

  test.each([
    ['its own', 0, 16 + 127],
    ['a neighboring', 1, 16 + 31],
  ])('a relay from %s cluster has the window of that SNR', async (_, cluster, slotCount) => {
    const {clock, transmissions, addNodesInClusters} = createTestMesh({random: LAST_SLOT});
    const [sender] = await addNodesInClusters([0, cluster]);

    await sender.sendFrame(1, {hopLimit: 1});
    await clock.advanceTime(MINUTE_MS);

    const [original, relay] = transmissions;
    expect(relay.time - Math.ceil(original.time + original.airtimeMs)).toBe(slotCount * SLOT_MS);
  });
});

describe('carrier sense', () => {
  test('a radio waits for the end of a transmission that it detects', async () => {
    const {clock, addNodesInClusters, advanceToTransmission} = createTestMesh();
    const [first, second] = await addNodesInClusters([0, 0]);
    await first.sendFrame(1, {length: 200});
    const {time, airtimeMs} = await advanceToTransmission();
    await clock.advanceTime(SLOT_MS);

    await second.sendFrame(2);

    expect((await advanceToTransmission()).time).toBeGreaterThanOrEqual(time + airtimeMs);
  });

  test.each([
    ['collide when they are less than a slot apart', SLOT_MS - 1, []],
    ['both succeed when they are a slot apart', SLOT_MS, [1, 2]],
  ])('two backoffs %s', async (_, offsetMs, expectedTags) => {
    const {clock, addNodesInClusters} = createTestMesh({random: LAST_SLOT});
    const [first, second, receiver] = await addNodesInClusters([0, 0, 0]);

    await first.sendFrame(1);
    await clock.advanceTime(offsetMs);
    await second.sendFrame(2);
    await clock.advanceTime(MINUTE_MS);

    expect(getTags(receiver.frameEvents)).toEqual(expectedTags);
  });
});

describe('interference', () => {
  const sendOverlappingFrames = async (clock, first, second) => {
    await first.sendFrame(1, {length: 200});
    await clock.advanceTime(200);
    await second.sendFrame(2, {length: 200});
    await clock.advanceTime(MINUTE_MS);
  };

  test('a radio receives nothing while it transmits', async () => {
    const {clock, addNodesInClusters} = createTestMesh({random: FIRST_SLOT});
    const [first, second] = await addNodesInClusters([0, 0]);

    await Promise.all([first.sendFrame(1), second.sendFrame(2)]);
    await clock.advanceTime(MINUTE_MS);

    expect([first.frameEvents, second.frameEvents]).toEqual([[], []]);
  });

  test('hidden nodes collide at the radio between them', async () => {
    const {clock, addNodesInClusters} = createTestMesh();
    const [first, middle, second] = await addNodesInClusters([0, 1, 2]);

    await sendOverlappingFrames(clock, first, second);

    expect(middle.frameEvents).toEqual([]);
  });

  test('a collision does not affect a radio in range of only one sender', async () => {
    const {clock, addNodesInClusters} = createTestMesh();
    const [first, receiver, second] = await addNodesInClusters([0, 0, 2]);

    await sendOverlappingFrames(clock, first, second);

    expect(getTags(receiver.frameEvents)).toEqual([1]);
  });
});

describe('loss', () => {
  const sendLossyFrames = async frameCount => {
    const {clock, addNodesInClusters} = createTestMesh({lossRate: 0.2});
    const [sender, ...receivers] = await addNodesInClusters([0, 0, 0]);
    for (const tag of range(frameCount)) {
      await sender.sendFrame(tag);
      await clock.advanceTime(SECOND_MS);
    }
    return receivers.map(receiver => getTags(receiver.frameEvents));
  };

  test('a link loses the configured share of the frames', async () => {
    const receivedTags = await sendLossyFrames(250);

    expect(receivedTags.flat().length / 500).toBeCloseTo(0.8, 1);
  });

  test('each link loses frames independently', async () => {
    const [firstTags, secondTags] = await sendLossyFrames(50);

    expect(firstTags).not.toEqual(secondTags);
  });

  test('setLossRate applies to later frames', async () => {
    const {clock, mesh, addNodesInClusters} = createTestMesh();
    const [sender, receiver] = await addNodesInClusters([0, 0]);

    mesh.setLossRate(1);
    await sender.sendFrame(1);
    await clock.advanceTime(MINUTE_MS);

    expect(receiver.frameEvents).toEqual([]);
  });

  test('rejects a loss rate given in percent', () => {
    expect(() => createTestMesh({lossRate: 20})).toThrow(RangeError);
  });
});
