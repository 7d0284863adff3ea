import {device, resetDevice} from './mocks';
import {createFileCache} from '../../src/native/fileCache';
import {createSpaceReserve} from '../../src/native/spaceReserve';

const countStoredBytes = () =>
  [...device.files.values()].reduce((sum, bytes) => sum + bytes.length, 0);

beforeEach(() => resetDevice({os: 'ios'}));

test('the reserve keeps its space when the cache is cleared', async () => {
  createSpaceReserve().reserveSpace();

  await createFileCache().clearCache();

  expect(countStoredBytes()).toBe(4 * 1024 * 1024);
});

test('releasing the reserve twice frees its space without an error', () => {
  const spaceReserve = createSpaceReserve();
  spaceReserve.reserveSpace();

  spaceReserve.releaseSpace();
  spaceReserve.releaseSpace();

  expect(countStoredBytes()).toBe(0);
});
