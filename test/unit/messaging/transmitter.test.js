import noop from 'lodash/noop';

import {TrafficClass} from '../../../src/messaging/transmission/trafficClasses';
import {createTransmitter} from '../../../src/messaging/transmission/transmitter';
import {createScheduler} from '../../../src/runtime/scheduler';
import {SECOND_MS} from '../../../src/timeUnits';
import {createVirtualClock} from '../../fakes/virtualClock';

const TEXT_FRAME = Uint8Array.of(1);

const throwError = () => {
  throw new Error('source failed');
};

const createSource = (trafficClass, prepareFrame) => ({
  listCandidates: () => [{trafficClass, delayMs: 0, prepareFrame}],
});

const createTextSource = () => {
  const candidates = [];
  const prepareFrame = () => ({frame: TEXT_FRAME, recordSent: () => candidates.pop()});
  candidates.push({trafficClass: TrafficClass.TEXT, delayMs: 0, prepareFrame});
  return {listCandidates: () => candidates};
};

const startTransmitter = sources => {
  const clock = createVirtualClock();
  const writtenFrames = [];
  const failures = [];
  createTransmitter({
    radio: {isConnected: () => true},
    writeThrottle: {
      getWaitMs: () => 0,
      pollQueueIfDue: noop,
      writeFrame: async ({frame}) => writtenFrames.push(frame) > 0,
    },
    budget: {getWaitMs: () => 0, chargeAirtime: noop},
    scheduler: createScheduler(clock),
    getMonotonicTime: clock.getTime,
    runTransaction: async callback => callback({}),
    reportFailure: error => failures.push(error),
  }).start(sources);
  return {writtenFrames, failures, advanceTime: clock.advanceTime};
};

describe.each([
  ['listCandidates', {listCandidates: throwError}],
  ['prepareFrame', createSource(TrafficClass.ROLE, throwError)],
  [
    'recordSent',
    createSource(TrafficClass.ROLE, () => ({frame: Uint8Array.of(2), recordSent: throwError})),
  ],
])('a frame source whose %s throws', (_, failingSource) => {
  test('does not delay a source of lower priority', async () => {
    const {writtenFrames, advanceTime} = startTransmitter([failingSource, createTextSource()]);

    await advanceTime(0);

    expect(writtenFrames).toContain(TEXT_FRAME);
  });

  test('is reported, and tried again every 30 seconds', async () => {
    const {failures, advanceTime} = startTransmitter([failingSource]);

    await advanceTime(70 * SECOND_MS);

    expect(failures).toHaveLength(3);
  });
});
