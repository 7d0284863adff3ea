import {createFakeRadioLink} from '../../fakes/mesh/fakeRadioLink';
import {createMesh} from '../../fakes/mesh/mesh';
import {createSeededRandom} from '../../fakes/seededRandom';
import {createVirtualClock} from '../../fakes/virtualClock';

/** Returns a frame that tests recognize by `tag`, the value of every byte. */
export const createFrame = (tag, length = 50) => new Uint8Array(length).fill(tag);

export const getTags = events => events.map(({frame}) => frame[0]);

/** With a constant `value`, radios that share a contention window draw the same slot. */
export const createConstantRandom = value => ({getFloat: () => value});

/** A mesh that starts at time 0 and records its transmissions. A node is a radio with a phone. */
export const createTestMesh = ({
  clock = createVirtualClock({startTime: 0}),
  random = createSeededRandom(1),
  lossRate,
} = {}) => {
  const mesh = createMesh({clock, random, lossRate});
  const transmissions = [];
  mesh.on('transmission', transmission => transmissions.push(transmission));

  const addDisconnectedNode = (radioOptions = {}) => {
    const radio = mesh.addRadio({id: `radio-${mesh.getRadios().length}`, ...radioOptions});
    const link = createFakeRadioLink({mesh, clock, nearbyRadioIds: [radio.id]});
    const node = {
      radio,
      link,
      frameEvents: [],
      telemetryEvents: [],
      disconnectCount: 0,
      sendFrame: (tag, {length, ...options} = {}) =>
        link.writeFrame(createFrame(tag, length), {hopLimit: 0, ...options}),
      sendFrames: (tags, options) => Promise.all(tags.map(tag => node.sendFrame(tag, options))),
      getTransmissions: () => transmissions.filter(({radioId}) => radioId === radio.id),
    };
    link.on('frame', event => node.frameEvents.push(event));
    link.on('telemetry', event => node.telemetryEvents.push(event));
    link.on('disconnect', () => node.disconnectCount++);
    return node;
  };

  const addNode = async radioOptions => {
    const node = addDisconnectedNode(radioOptions);
    await node.link.connect(node.radio.id);
    return node;
  };

  const addNodesInClusters = clusters => Promise.all(clusters.map(cluster => addNode({cluster})));

  /** Advances time to the start of the next transmission, and returns it. */
  const advanceToTransmission = () =>
    clock.advanceUntilSettled(new Promise(resolve => mesh.on('transmission', resolve)));

  return {
    clock,
    mesh,
    transmissions,
    addDisconnectedNode,
    addNode,
    addNodesInClusters,
    advanceToTransmission,
  };
};
