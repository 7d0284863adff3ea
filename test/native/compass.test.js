import {device, resetDevice} from './mocks';
import {getTurnDegrees} from '../../src/maps/geometry/geodesy';
import {createLocation} from '../../src/native/location';

jest.useFakeTimers();

let location;

beforeEach(async () => {
  await resetDevice();
  location = createLocation();
});
afterEach(() => jest.clearAllTimers());

const collectHeadings = async () => {
  const headings = [];
  const stop = location.watchHeading(heading => headings.push(heading));
  await jest.advanceTimersByTimeAsync(0);
  return {headings, stop};
};

const emitReading = reading => device.events.emit('heading', {accuracy: 3, ...reading});

test.each([
  ['reports the true heading', {trueHeading: 314, magHeading: 311}, 314],
  ['uses the magnetic heading before the first fix', {trueHeading: -1, magHeading: 311}, 311],
  ['wraps a negative true heading', {trueHeading: -3, magHeading: 2}, 357],
])('%s', async (title, reading, degrees) => {
  const {headings} = await collectHeadings();

  emitReading(reading);

  expect(headings).toMatchObject([{degrees}]);
});

test.each([
  [1, false],
  [2, true],
])('reports the accuracy %i as isCalibrated %s', async (accuracy, isCalibrated) => {
  const {headings} = await collectHeadings();

  emitReading({trueHeading: 90, accuracy});

  expect(headings).toMatchObject([{isCalibrated}]);
});

test('dampens a brief deviation', async () => {
  const {headings} = await collectHeadings();
  emitReading({trueHeading: 90});

  emitReading({trueHeading: 130});
  jest.advanceTimersByTime(60);
  emitReading({trueHeading: 90});
  jest.runAllTimers();

  expect(Math.max(...headings.map(heading => heading.degrees))).toBeLessThan(110);
});

test('reaches the last reading although no other follows', async () => {
  const {headings} = await collectHeadings();
  emitReading({trueHeading: 90});

  emitReading({trueHeading: 200});
  jest.advanceTimersByTime(2000);

  expect(headings.at(-1).degrees).toBe(200);
});

test('turns the short way across north', async () => {
  const {headings} = await collectHeadings();
  emitReading({trueHeading: 350});

  emitReading({trueHeading: 10});
  jest.runAllTimers();

  const offsetsDegrees = headings.map(({degrees}) => Math.abs(getTurnDegrees(0, degrees)));
  expect(Math.max(...offsetsDegrees)).toBe(10);
});

test('reports nothing after it is stopped during a turn', async () => {
  const {stop} = await collectHeadings();
  emitReading({trueHeading: 90});
  emitReading({trueHeading: 200});

  stop();
  await jest.advanceTimersByTimeAsync(0);

  expect(jest.getTimerCount()).toBe(0);
});

test('serves two listeners, although Android has one subscription', async () => {
  const watches = [await collectHeadings(), await collectHeadings()];

  emitReading({trueHeading: 90});

  expect(watches.map(watch => watch.headings.length)).toEqual([1, 1]);
});
