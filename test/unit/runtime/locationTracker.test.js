import {createLocationTracker} from '../../../src/runtime/locationTracker';
import {MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {createFakeLocation} from '../../fakes/fakeLocation';
import {createOffsetClock, createVirtualClock} from '../../fakes/virtualClock';
import {HUT_POSITION, SADDLE_POSITION} from '../../support/testContents';

const startTracker = ({fixClockOffsetMs = 0} = {}) => {
  const clock = createVirtualClock();
  const fixClock = createOffsetClock(clock);
  fixClock.shiftTime(fixClockOffsetMs);
  const location = createFakeLocation({clock: fixClock, position: {...HUT_POSITION, accuracyM: 5}});
  const tracker = createLocationTracker({location, clock});
  tracker.startTracking();
  return {tracker, location, advanceTime: clock.advanceTime};
};

test('a fix within 2,500 m does not replace a recent one within 5 m', async () => {
  const {tracker, location, advanceTime} = startTracker();
  await advanceTime(SECOND_MS);

  location.setPosition({...SADDLE_POSITION, accuracyM: 2500});
  await advanceTime(5 * MINUTE_MS);

  expect(tracker.getLatestFix()).toMatchObject(HUT_POSITION);
});

test('live fixes that are stamped 61 s behind the clock are current', async () => {
  const {tracker, advanceTime} = startTracker({fixClockOffsetMs: -61 * SECOND_MS});

  await advanceTime(10 * SECOND_MS);

  expect(tracker.getCurrentFix()).toMatchObject(HUT_POSITION);
});

test('a single fix that is 61 s old is not current', async () => {
  const {tracker, advanceTime} = startTracker({fixClockOffsetMs: -61 * SECOND_MS});

  await advanceTime(SECOND_MS);

  expect(tracker.getCurrentFix()).toBeNull();
});
