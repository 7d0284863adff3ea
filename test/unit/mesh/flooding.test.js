import {MINUTE_MS} from '../../../src/timeUnits';
import {SLOT_MS} from '../../fakes/mesh/contention';
import {createConstantRandom, createTestMesh, getTags} from './testMesh';

// Also makes every SNR offset 0 dB.
const MIDDLE_SLOT = createConstantRandom(0.5);

const getHopCounts = node => node.frameEvents.map(({hopCount}) => hopCount);

describe('relaying', () => {
  test('a frame crosses a line of clusters and counts the relays that it passed', async () => {
    const {clock, addNodesInClusters} = createTestMesh();
    const [sender, ...receivers] = await addNodesInClusters([0, 1, 2, 3]);

    await sender.sendFrame(1, {hopLimit: 3});
    await clock.advanceTime(MINUTE_MS);

    expect(receivers.map(getHopCounts)).toEqual([[0], [1], [2]]);
  });

  test('each relay decrements the hop limit, and the flood ends at 0', async () => {
    const {clock, transmissions, addNodesInClusters} = createTestMesh();
    const [sender] = await addNodesInClusters([0, 1, 2, 3, 4]);

    await sender.sendFrame(1, {hopLimit: 2});
    await clock.advanceTime(MINUTE_MS);

    expect(transmissions).toMatchObject([
      {radioId: 'radio-0', isRelay: false, hopLimit: 2},
      {radioId: 'radio-1', isRelay: true, hopLimit: 1},
      {radioId: 'radio-2', isRelay: true, hopLimit: 0},
    ]);
  });

  test('a radio without a phone relays', async () => {
    const {clock, addDisconnectedNode, addNodesInClusters} = createTestMesh();
    const [sender, receiver] = await addNodesInClusters([0, 2]);
    addDisconnectedNode({cluster: 1});

    await sender.sendFrame(1, {hopLimit: 3});
    await clock.advanceTime(MINUTE_MS);

    expect(getTags(receiver.frameEvents)).toEqual([1]);
  });
});

describe('duplicates', () => {
  test('a phone gets a packet once although its radio also receives a relay', async () => {
    const {clock, addNodesInClusters} = createTestMesh();
    const [sender, receiver] = await addNodesInClusters([0, 1, 2]);

    await sender.sendFrame(1, {hopLimit: 3});
    await clock.advanceTime(MINUTE_MS);

    expect(getTags(receiver.frameEvents)).toEqual([1]);
  });

  test('a phone does not get its own frame back', async () => {
    const {clock, addNodesInClusters} = createTestMesh();
    const [sender] = await addNodesInClusters([0, 0]);

    await sender.sendFrame(1, {hopLimit: 3});
    await clock.advanceTime(MINUTE_MS);

    expect(sender.frameEvents).toEqual([]);
  });

  test('two writes of the same bytes are two packets', async () => {
    const {clock, addNodesInClusters} = createTestMesh();
    const [sender, receiver] = await addNodesInClusters([0, 0]);

    await sender.sendFrames([1, 1]);
    await clock.advanceTime(MINUTE_MS);

    expect(getTags(receiver.frameEvents)).toEqual([1, 1]);
  });
});

describe('relay cancellation', () => {
  /** A distant radio relays first. Returns the transmissions of a near radio with `role`. */
  const floodPastNearRadio = async role => {
    const {clock, addNode, addNodesInClusters} = createTestMesh({random: MIDDLE_SLOT});
    const [sender, distant] = await addNodesInClusters([0, 1]);
    const near = await addNode({cluster: 0, role});
    await sender.sendFrame(1, {hopLimit: 3});
    await clock.advanceTime(MINUTE_MS);
    return {nearRelays: near.getTransmissions(), firstRelay: distant.getTransmissions()[0]};
  };

  test('a member cancels its relay when another radio relays first', async () => {
    const {nearRelays} = await floodPastNearRadio('member');

    expect(nearRelays).toEqual([]);
  });

  test('a repeater defers its relay by a full window instead of cancelling it', async () => {
    const {nearRelays, firstRelay} = await floodPastNearRadio('repeater');

    const firstRelayEndTime = Math.ceil(firstRelay.time + firstRelay.airtimeMs);
    expect(nearRelays).toMatchObject([{time: firstRelayEndTime + (16 + 128) * SLOT_MS}]);
  });
});

describe('wantAck', () => {
  const WANT_ACK = {hopLimit: 3, wantAck: true};
  // Twice the airtime of 50 bytes, 56 slots and 4.5 s of processing time.
  const TIMEOUT_MS = 5860;

  const getTimes = node => node.getTransmissions().map(({time}) => time);

  test('a packet that nobody relays is transmitted 3 times, one timeout apart', async () => {
    const {clock, addNode} = createTestMesh({random: createConstantRandom(0)});
    const sender = await addNode();

    await sender.sendFrame(1, WANT_ACK);
    await clock.advanceTime(MINUTE_MS);

    expect(getTimes(sender)).toEqual([0, TIMEOUT_MS, 2 * TIMEOUT_MS]);
  });

  test('the timeout grows by the airtime of a received packet', async () => {
    const {clock, addNodesInClusters} = createTestMesh({random: createConstantRandom(0)});
    const [sender, neighbor] = await addNodesInClusters([0, 0]);
    await sender.sendFrame(1, {hopLimit: 0, wantAck: true});
    await clock.advanceTime(TIMEOUT_MS / 2);

    await neighbor.sendFrame(2, {length: 200});
    await clock.advanceTime(MINUTE_MS);

    expect(getTimes(sender)[1]).toBe(TIMEOUT_MS + 570);
  });

  test('a received relay stops the retransmissions', async () => {
    const {clock, addNodesInClusters} = createTestMesh();
    const [sender] = await addNodesInClusters([0, 0]);

    await sender.sendFrame(1, WANT_ACK);
    await clock.advanceTime(MINUTE_MS);

    expect(sender.getTransmissions()).toHaveLength(1);
  });

  test('a radio relays again when the originator missed its relay', async () => {
    const {clock, addNodesInClusters, advanceToTransmission} = createTestMesh();
    const [sender, receiver] = await addNodesInClusters([0, 0]);
    await sender.sendFrame(1, WANT_ACK);
    await advanceToTransmission();
    const relay = await advanceToTransmission();

    sender.radio.setInRange(false);
    await clock.advanceTime(Math.ceil(relay.airtimeMs));
    sender.radio.setInRange(true);
    await clock.advanceTime(MINUTE_MS);

    expect(receiver.getTransmissions()).toHaveLength(2);
  });

  test('a packet without wantAck is transmitted once', async () => {
    const {clock, transmissions, addNode} = createTestMesh();
    const sender = await addNode();

    await sender.sendFrame(1, {hopLimit: 3});
    await clock.advanceTime(MINUTE_MS);

    expect(transmissions).toHaveLength(1);
  });
});
