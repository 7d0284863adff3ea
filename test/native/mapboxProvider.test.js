import {emitPackError, emitPackProgress, mapbox, resetMapbox} from './mocks/mapbox';
import {createMapProvider} from '../../src/native/mapboxProvider';

const NAME = 'SI-0';
const PACK = {name: NAME, bounds: {west: 13, south: 45, east: 17, north: 47}, maxZoom: 10};
const ALL_RESOURCES = {completed: 10, required: 10};
const SOME_RESOURCES = {completed: 4, required: 10};
const STYLE_DOWNLOAD_MS = 10_000;

jest.useFakeTimers();

let provider;
let downloads;

beforeEach(() => {
  resetMapbox();
  provider = createMapProvider({accessToken: 'pk.test'});
  downloads = [];
});
afterEach(() => Promise.all(downloads.map(download => download.abort())));

/** `outcome` is 'pending', 'complete' or the code of the error. */
const startDownload = async (pack = PACK) => {
  const controller = new AbortController();
  const download = {outcome: 'pending', progresses: []};
  download.abort = () => {
    controller.abort();
    return jest.advanceTimersByTimeAsync(0);
  };
  const onProgress = progress => download.progresses.push(progress);
  provider.downloadTileRegion(pack, {onProgress, signal: controller.signal}).then(
    () => Object.assign(download, {outcome: 'complete'}),
    error => Object.assign(download, {outcome: error.code}),
  );
  downloads.push(download);
  await jest.advanceTimersByTimeAsync(0);
  return download;
};

const storePack = counts => mapbox.packs.set(NAME, {counts, isRunning: false, canPause: false});

describe('start', () => {
  test('goes offline, and omits the telemetry call that Android bills as a map view', async () => {
    await provider.start();

    expect(mapbox.calls).toEqual(['setAccessToken', 'setConnected']);
    expect(mapbox.isConnected).toBe(false);
  });

  test.each([undefined, '', ' '])('makes no Mapbox call with the token %p', async accessToken => {
    provider = createMapProvider({accessToken});

    await Promise.all([provider.deleteTileRegion(NAME), provider.deleteAllTileRegions()]);
    await Promise.allSettled([provider.start(), startDownload()]);

    expect(mapbox.calls).toEqual([]);
  });

  test('does not start without a token', async () => {
    provider = createMapProvider({});

    await expect(provider.start()).rejects.toMatchObject({code: 'MAP_TOKEN_MISSING'});
  });

  test('fails a download without a token', async () => {
    provider = createMapProvider({});

    const download = await startDownload();

    expect(download.outcome).toBe('MAP_TOKEN_MISSING');
  });
});

describe('download', () => {
  test('requests the north-east corner first, with both zoom limits', async () => {
    await startDownload();

    expect(mapbox.packs.get(NAME).options).toMatchObject({
      minZoom: 0,
      maxZoom: 10,
      bounds: [
        [17, 47],
        [13, 45],
      ],
    });
  });

  test('switches telemetry off while it is still offline', async () => {
    await startDownload();

    const expectedCalls = ['setAccessToken', 'setConnected', 'setTelemetryEnabled'];
    expect(mapbox.calls.slice(0, 3)).toEqual(expectedCalls);
  });

  test('is online and without telemetry while it runs', async () => {
    await startDownload();

    expect(mapbox).toMatchObject({isConnected: true, isTelemetryEnabled: false});
  });

  test('reports the fraction and the size', async () => {
    const download = await startDownload();

    emitPackProgress(NAME, SOME_RESOURCES);

    expect(download.progresses).toEqual([{fraction: 0.4, sizeBytes: 4000}]);
  });

  test.each([
    ['equal counts', ALL_RESOURCES, 'complete'],
    ['unequal counts', SOME_RESOURCES, 'MAP_DOWNLOAD_INCOMPLETE'],
    ['an errored resource', {...ALL_RESOURCES, errored: 1}, 'MAP_DOWNLOAD_INCOMPLETE'],
  ])('ends offline after a completion with %s', async (title, counts, expectedOutcome) => {
    const download = await startDownload();

    emitPackProgress(NAME, counts, 'complete');
    await jest.advanceTimersByTimeAsync(STYLE_DOWNLOAD_MS);

    expect(download.outcome).toBe(expectedOutcome);
    expect(mapbox.isConnected).toBe(false);
  });

  test('never takes 0 of 0 resources for a complete pack', async () => {
    const download = await startDownload();

    emitPackProgress(NAME, {completed: 0, required: 0}, 'complete');
    await jest.advanceTimersByTimeAsync(STYLE_DOWNLOAD_MS);
    await download.abort();

    expect(download).toMatchObject({outcome: 'MAP_DOWNLOAD_STOPPED', progresses: []});
  });

  test('continues after an early event with 0 of 0 resources', async () => {
    const download = await startDownload();

    emitPackProgress(NAME, {completed: 0, required: 0});
    emitPackProgress(NAME, ALL_RESOURCES, 'complete');
    await jest.advanceTimersByTimeAsync(STYLE_DOWNLOAD_MS);

    expect(download.outcome).toBe('complete');
  });

  test('fails if the style fails after the tiles are complete', async () => {
    const download = await startDownload();
    emitPackProgress(NAME, ALL_RESOURCES, 'complete');

    await jest.advanceTimersByTimeAsync(STYLE_DOWNLOAD_MS / 2);
    emitPackError(NAME, 'The network connection was lost.');
    await jest.advanceTimersByTimeAsync(STYLE_DOWNLOAD_MS);

    expect(download.outcome).toBe('MAP_DOWNLOAD_FAILED');
  });

  test.each([
    ['HTTP status code 401: Not Authorized - Invalid Token', 'MAP_ACCESS_REFUSED'],
    ['Would increase the number of tiles beyond the maximum allowed 750', 'MAP_LIMIT_REACHED'],
    ['No space left on device', 'MAP_STORAGE_FULL'],
    ['Unable to resolve host for tile 11/401/403?access_token=pk.test', 'MAP_DOWNLOAD_FAILED'],
  ])('classifies the error "%s" and ends offline', async (message, expectedCode) => {
    const download = await startDownload();

    emitPackError(NAME, message);
    await jest.advanceTimersByTimeAsync(0);

    expect(download.outcome).toBe(expectedCode);
    expect(mapbox.isConnected).toBe(false);
  });

  test('ends offline if the pack cannot be created', async () => {
    mapbox.failures.createPack = new Error('TileStore is unavailable');

    const download = await startDownload();

    expect(download.outcome).toBe('MAP_DOWNLOAD_FAILED');
    expect(mapbox.isConnected).toBe(false);
  });

  test("ignores another pack's error", async () => {
    const download = await startDownload();

    emitPackError('AT-0', 'Load was canceled');
    await jest.advanceTimersByTimeAsync(0);

    expect(download.outcome).toBe('pending');
  });

  test('pauses a stalled download when it is aborted', async () => {
    const download = await startDownload();
    emitPackProgress(NAME, SOME_RESOURCES);

    await download.abort();

    expect(download.outcome).toBe('MAP_DOWNLOAD_STOPPED');
    expect(mapbox.packs.get(NAME).isRunning).toBe(false);
  });

  test('accepts a pack that completed without an event when it is aborted', async () => {
    const download = await startDownload();
    mapbox.packs.get(NAME).counts = ALL_RESOURCES;

    await download.abort();

    expect(download).toMatchObject({outcome: 'complete', progresses: [{sizeBytes: 10_000}]});
  });

  test('resumes a stored pack from its progress', async () => {
    storePack(SOME_RESOURCES);

    const download = await startDownload();

    expect(download).toMatchObject({outcome: 'pending', progresses: [{fraction: 0.4}]});
    expect(mapbox.packs.get(NAME)).toMatchObject({isRunning: true, canPause: true});
  });

  test('completes on a retry after the network was lost midway', async () => {
    await startDownload();
    emitPackProgress(NAME, SOME_RESOURCES);
    emitPackError(NAME, 'The Internet connection appears to be offline.');
    await jest.advanceTimersByTimeAsync(0);

    const retry = await startDownload();
    emitPackProgress(NAME, ALL_RESOURCES);
    await jest.advanceTimersByTimeAsync(STYLE_DOWNLOAD_MS);

    expect(retry).toMatchObject({
      outcome: 'complete',
      progresses: [{fraction: 0.4}, {fraction: 1}],
    });
  });

  test('completes a stored pack that lacks no tile without an event', async () => {
    storePack(ALL_RESOURCES);

    const download = await startDownload();
    await jest.advanceTimersByTimeAsync(STYLE_DOWNLOAD_MS);

    expect(download.outcome).toBe('complete');
  });
});

describe('deletion', () => {
  test("evicts a deleted pack's tiles", async () => {
    storePack(ALL_RESOURCES);

    await provider.deleteTileRegion(NAME);

    expect(mapbox).toMatchObject({packs: new Map(), diskQuotaBytes: 0});
  });

  test('removes the disk quota for the next download', async () => {
    await provider.deleteTileRegion('AT-0');

    await startDownload();

    expect(mapbox.diskQuotaBytes).toBeNull();
  });

  test('postpones the eviction until a running download ends', async () => {
    const download = await startDownload();

    await provider.deleteTileRegion('AT-0');
    const quotaDuringDownload = mapbox.diskQuotaBytes;
    await download.abort();

    expect([quotaDuringDownload, mapbox.diskQuotaBytes]).toEqual([null, 0]);
  });

  test('deletes every pack and the cache', async () => {
    storePack(ALL_RESOURCES);

    await provider.deleteAllTileRegions();

    expect(mapbox).toMatchObject({packs: new Map(), diskQuotaBytes: 0, hasCachedData: false});
  });
});
