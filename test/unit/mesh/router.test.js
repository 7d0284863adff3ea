import range from 'lodash/range';

import {MINUTE_MS} from '../../../src/timeUnits';
import {createChannel} from '../../fakes/mesh/channel';
import {createRouter} from '../../fakes/mesh/router';
import {createSimulationClock} from '../../fakes/mesh/simulationClock';
import {createSeededRandom} from '../../fakes/seededRandom';
import {createVirtualClock} from '../../fakes/virtualClock';
import {createFrame} from './testMesh';

/** One router that receives relayed packets in an order that the test chooses. */
const createTestRouter = () => {
  const virtualClock = createVirtualClock();
  const clock = createSimulationClock(virtualClock);
  const random = createSeededRandom(1);
  const transmissions = [];
  const frameEvents = [];
  const channel = createChannel({
    clock,
    random,
    topology: {findLink: (sender, receiver) => (sender === receiver ? null : {snrDb: 0})},
    onTransmission: transmission => transmissions.push(transmission),
  });
  const state = {id: 'receiver', role: 'member'};
  createRouter({clock, random, channel, state, onFrame: event => frameEvents.push(event)});

  const receiveRelay = ({id, hopLimit = 0}) => {
    const packet = {id, hopLimit, hopCount: 1, frame: createFrame(1), airtimeMs: 1, isRelay: true};
    const endTransmission = channel.startTransmission({id: 'sender'}, packet);
    endTransmission({isAborted: false});
  };
  return {advanceTime: virtualClock.advanceTime, transmissions, frameEvents, receiveRelay};
};

test('a duplicate with more hops left replaces the queued relay', async () => {
  const {advanceTime, transmissions, receiveRelay} = createTestRouter();
  receiveRelay({id: 1, hopLimit: 1});

  receiveRelay({id: 1, hopLimit: 2});
  await advanceTime(MINUTE_MS);

  expect(transmissions).toMatchObject([{hopLimit: 1}]);
});

test.each([
  ['filters', 240, 0],
  ['no longer filters', 241, 1],
])('the history %s a duplicate of the oldest of %i packets', (_, packetCount, duplicateCount) => {
  const {frameEvents, receiveRelay} = createTestRouter();
  range(packetCount).forEach(id => receiveRelay({id}));

  receiveRelay({id: 0});

  expect(frameEvents).toHaveLength(packetCount + duplicateCount);
});
