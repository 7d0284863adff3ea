import {MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {REBOOT_DELAY_MS} from '../../fakes/mesh/radio';
import {createFrame, createTestMesh, getTags} from './testMesh';

describe('writing a frame', () => {
  test.each([
    ['a frame above 200 bytes', {length: 201}],
    ['a hop limit above 7', {hopLimit: 8}],
    ['a missing hop limit', {hopLimit: undefined}],
  ])('rejects %s', async (_, options) => {
    const sender = await createTestMesh().addNode();

    await expect(sender.sendFrame(1, options)).rejects.toThrow(RangeError);
  });

  test('rejects without a connection', async () => {
    const sender = createTestMesh().addDisconnectedNode();

    await expect(sender.sendFrame(1)).rejects.toMatchObject({code: 'RADIO_NOT_CONNECTED'});
  });

  test('serializes concurrent writes', async () => {
    const {clock, addNode} = createTestMesh();
    const sender = await addNode();
    sender.link.setWriteDelay(SECOND_MS);

    await clock.advanceUntilSettled(sender.sendFrames([1, 2, 3]));

    expect(clock.getTime()).toBe(3 * SECOND_MS);
  });

  test('rejects when the connection drops during the write', async () => {
    const {clock, addNode} = createTestMesh();
    const sender = await addNode();
    sender.link.setWriteDelay(SECOND_MS);
    clock.setTimeout(sender.link.dropConnection, SECOND_MS / 2);

    const write = clock.advanceUntilSettled(sender.sendFrame(1));

    await expect(write).rejects.toMatchObject({code: 'RADIO_NOT_CONNECTED'});
  });

  test('rejects with the code set by refuseWrites', async () => {
    const sender = await createTestMesh().addNode();

    sender.link.refuseWrites('RADIO_DUTY_CYCLE');

    await expect(sender.sendFrame(1)).rejects.toMatchObject({code: 'RADIO_DUTY_CYCLE'});
  });

  test('getWrittenFrames lists only the accepted frames', async () => {
    const sender = await createTestMesh().addNode();
    sender.link.refuseWrites('RADIO_WRITE_FAILED');
    await Promise.allSettled([sender.sendFrame(1)]);

    sender.link.refuseWrites(null);
    await sender.sendFrame(2);

    expect(sender.link.getWrittenFrames()).toEqual([createFrame(2)]);
  });

  test('is not affected by later changes to the bytes', async () => {
    const {clock, addNodesInClusters} = createTestMesh();
    const [sender, receiver] = await addNodesInClusters([0, 0]);
    const frame = createFrame(1);

    sender.link.writeFrame(frame, {hopLimit: 0});
    frame.fill(9);
    await clock.advanceTime(MINUTE_MS);

    expect(getTags(receiver.frameEvents)).toEqual([1]);
  });
});

describe('receiving a frame', () => {
  test('each phone gets its own copy', async () => {
    const {clock, addNodesInClusters} = createTestMesh();
    const [sender, first, second] = await addNodesInClusters([0, 0, 0]);
    first.link.on('frame', ({frame}) => frame.fill(9));

    await sender.sendFrame(1);
    await clock.advanceTime(MINUTE_MS);

    expect(getTags(second.frameEvents)).toEqual([1]);
  });

  test('injectFrame emits the frame to the phone', async () => {
    const receiver = await createTestMesh().addNode();

    receiver.link.injectFrame(createFrame(1), {hopCount: 2});

    expect(receiver.frameEvents).toEqual([{frame: createFrame(1), hopCount: 2}]);
  });

  test('setReceiveFilter loses the frames that the filter rejects', async () => {
    const {clock, addNodesInClusters} = createTestMesh();
    const [sender, receiver] = await addNodesInClusters([0, 0]);
    receiver.link.setReceiveFilter(frame => frame[0] !== 2);

    await sender.sendFrames([1, 2, 3]);
    await clock.advanceTime(MINUTE_MS);

    expect(getTags(receiver.frameEvents)).toEqual([1, 3]);
  });
});

describe.each([
  ['writeSetup', 'repeater', {role: 'repeater'}],
  ['writePin', 654321, {hasFactoryPin: false}],
])('%s', (methodName, value, expectedInfo) => {
  const writeToFactoryRadio = async () => {
    const {clock, addNode} = createTestMesh();
    const node = await addNode({role: null});
    await node.link[methodName](value);
    return {clock, node};
  };

  test('resolves before the radio reboots', async () => {
    const {node} = await writeToFactoryRadio();

    expect(node.disconnectCount).toBe(0);
  });

  test('reboots the radio', async () => {
    const {clock, node} = await writeToFactoryRadio();

    await clock.advanceTime(REBOOT_DELAY_MS);

    expect(node.disconnectCount).toBe(1);
  });

  test('changes the info of the next connection', async () => {
    const {clock, node} = await writeToFactoryRadio();

    await clock.advanceTime(REBOOT_DELAY_MS);

    expect(await node.link.connect(node.radio.id)).toMatchObject(expectedInfo);
  });
});

test('readInfo returns the current battery level', async () => {
  const {link, radio} = await createTestMesh().addNode();

  radio.setBatteryPct(9);

  expect(await link.readInfo()).toMatchObject({batteryPct: 9});
});
