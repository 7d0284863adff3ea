import {MINUTE_MS} from '../../../src/timeUnits';
import {createFrame, createTestMesh, getTags} from './testMesh';

describe('writing a frame', () => {
  test.each([
    ['a frame above 200 bytes', {length: 201}],
    ['a hop limit above 7', {hopLimit: 8}],
  ])('rejects %s', async (_, options) => {
    const sender = await createTestMesh().addNode();

    await expect(sender.sendFrame(1, options)).rejects.toThrow(RangeError);
  });

  test('rejects without a connection', async () => {
    const sender = createTestMesh().addDisconnectedNode();

    await expect(sender.sendFrame(1)).rejects.toMatchObject({code: 'RADIO_NOT_CONNECTED'});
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

    expect(receiver.frameEvents).toEqual([{frame: createFrame(1), hopCount: 2, ageMs: 0}]);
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

test('getInfo returns the current battery level', async () => {
  const {link, radio} = await createTestMesh().addNode();

  radio.setBatteryPct(9);

  expect(link.getInfo()).toMatchObject({batteryPct: 9});
});
