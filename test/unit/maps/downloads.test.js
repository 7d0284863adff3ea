import range from 'lodash/range';

import {INACTIVITY_TIMEOUT_MS} from '../../../src/maps/regionDownload';
import {SECOND_MS} from '../../../src/timeUnits';
import {createTestMaps, DOWNLOAD_MS} from './testMaps';

/** Maps whose provider reports only the progress that the test passes to `reportProgress`. */
const startManualDownload = async () => {
  let reportProgress;
  const downloadTileRegion = (tileRegion, {onProgress, signal}) =>
    new Promise((resolve, reject) => {
      reportProgress = onProgress;
      signal.addEventListener('abort', () => reject(new Error('aborted')));
    });
  const context = await createTestMaps({downloadTileRegion});
  await context.maps.downloadCountry('SI');
  await context.advanceTime(SECOND_MS);
  return {...context, reportProgress};
};

const downloadSlovenia = async (script, durationMs = DOWNLOAD_MS) => {
  const context = await createTestMaps();
  context.mapProvider.setScript(script);
  await context.maps.downloadCountry('SI');
  await context.advanceTime(durationMs);
  return context;
};

test('stores a downloaded country as ready, with its size', async () => {
  const {listStoredRegions} = await downloadSlovenia('complete');

  expect(await listStoredRegions()).toMatchObject([
    {countryCode: 'SI', maxZoom: 10, state: 'ready', progressPct: 100, sizeBytes: 85_300_000},
  ]);
});

test('downloads one region at a time, in order', async () => {
  const {maps, mapProvider, advanceTime, getState} = await createTestMaps();

  await Promise.all(['SI', 'AT', 'CH'].map(maps.downloadCountry));
  await advanceTime(DOWNLOAD_MS);

  expect(mapProvider.getRunningDownloadCount()).toBe(1);
  expect(getState()).toMatchObject({
    activeRegionId: 'AT',
    regions: [{state: 'ready'}, {state: 'downloading'}, {state: 'downloading', progressPct: 0}],
  });
});

test('announces a download before the provider goes online', async () => {
  const {mapProvider, getState} = await downloadSlovenia('complete', 0);

  expect(getState().activeRegionId).toBe('SI');
  expect(mapProvider.getRunningDownloadCount()).toBe(0);
});

test('adds a country that is requested twice once', async () => {
  const {maps, getState} = await createTestMaps();

  await Promise.all(['SI', 'SI'].map(maps.downloadCountry));

  expect(getState().regions).toHaveLength(1);
});

test('downloads an area across the antimeridian as two tile regions', async () => {
  const tileRegions = [];
  const {maps, advanceTime} = await createTestMaps({
    downloadTileRegion: async tileRegion => tileRegions.push(tileRegion),
  });

  const bounds = {west: 179.9, south: -17, east: -179.9, north: -16.8};
  await maps.downloadArea({name: 'Taveuni', bounds});
  await advanceTime(DOWNLOAD_MS);

  expect(tileRegions).toMatchObject([
    {bounds: {west: 179.9, east: 180}, maxZoom: 14},
    {bounds: {west: -180, east: -179.9}, maxZoom: 14},
  ]);
});

test('publishes a burst of progress events once, with the last value', async () => {
  const {reportProgress, advanceTime, states} = await startManualDownload();
  const stateCount = states.length;

  range(1, 501).forEach(count => reportProgress({fraction: count / 1000, sizeBytes: count}));
  await advanceTime(SECOND_MS);

  expect(states.slice(stateCount)).toMatchObject([{regions: [{progressPct: 50}]}]);
});

describe('failures', () => {
  test.each([
    ['fail', {failureCode: 'MAP_DOWNLOAD_FAILED', progressPct: 40}],
    ['stall', {failureCode: 'MAP_DOWNLOAD_STOPPED', progressPct: 40}],
    ['noToken', {failureCode: 'MAP_TOKEN_MISSING', progressPct: 0}],
  ])('stores the reason of the script %s', async (script, expectedRegion) => {
    const {listStoredRegions} = await downloadSlovenia(script, DOWNLOAD_MS + INACTIVITY_TIMEOUT_MS);

    expect(await listStoredRegions()).toMatchObject([{state: 'failed', ...expectedRegion}]);
  });

  test.each([
    ['keeps a slow download running', [1, 2, 3], 'downloading'],
    ['does not count a repeated progress event as activity', [1, 1, 1], 'failed'],
  ])('%s', async (title, byteCounts, expectedState) => {
    const {reportProgress, advanceTime, getState} = await startManualDownload();

    for (const sizeBytes of byteCounts) {
      reportProgress({fraction: 0.1, sizeBytes});
      await advanceTime(INACTIVITY_TIMEOUT_MS / 3);
    }

    expect(getState().regions[0].state).toBe(expectedState);
  });

  test('does not try the waiting regions after a download has stalled', async () => {
    const {maps, advanceTime, getState} = await downloadSlovenia('stall');
    await maps.downloadCountry('AT');

    await advanceTime(INACTIVITY_TIMEOUT_MS);

    expect(getState().regions).toMatchObject([{state: 'failed'}, {state: 'failed'}]);
  });

  test('completes a failed region on retry', async () => {
    const {maps, mapProvider, advanceTime, getState} = await downloadSlovenia('fail');

    mapProvider.setScript('complete');
    await maps.retryRegion('SI');
    await advanceTime(DOWNLOAD_MS);

    expect(getState().regions).toMatchObject([{state: 'ready', failureCode: null}]);
  });

  test('finishes a download whose progress cannot be stored', async () => {
    const {database, advanceTime, getState} = await downloadSlovenia('complete', 0);

    database.executeAsync = () => Promise.reject(new Error('database or disk is full'));
    await advanceTime(DOWNLOAD_MS);

    expect(getState()).toMatchObject({activeRegionId: null, regions: [{state: 'ready'}]});
  });
});

describe('restart', () => {
  test('shows the finished maps at once, and an interrupted download as failed', async () => {
    const {maps, mapProvider, advanceTime, getState} = await downloadSlovenia('complete');
    mapProvider.setScript('stall');
    await maps.downloadCountry('AT');

    await maps.stop();
    await maps.start();
    await advanceTime(0);

    expect(getState()).toMatchObject({
      activeRegionId: null,
      isProviderStarted: true,
      regions: [{state: 'ready'}, {state: 'failed', failureCode: 'MAP_DOWNLOAD_INTERRUPTED'}],
    });
  });

  test('leaves a failed download for the user to retry', async () => {
    const {maps, getState} = await downloadSlovenia('fail');

    await maps.stop();
    await maps.start();

    expect(getState()).toMatchObject({activeRegionId: null, regions: [{state: 'failed'}]});
  });

  test('starts although the provider cannot', async () => {
    const {maps, mapProvider, advanceTime, getState} = await downloadSlovenia('complete');
    await maps.stop();

    mapProvider.setScript('noToken');
    await maps.start();
    await advanceTime(0);

    expect(getState()).toMatchObject({isProviderStarted: false, regions: [{state: 'ready'}]});
  });

  test('does not start the provider on a phone without a map', async () => {
    const {advanceTime, getState} = await createTestMaps();

    await advanceTime(DOWNLOAD_MS);

    expect(getState().isProviderStarted).toBe(false);
  });
});

describe('deletion', () => {
  test("removes the row and the provider's data", async () => {
    const {maps, mapProvider, listStoredRegions} = await downloadSlovenia('complete');

    await maps.deleteRegion('SI');

    expect(await listStoredRegions()).toEqual([]);
    expect(mapProvider.listTileRegionNames()).toEqual([]);
  });

  test('cancels a running download and starts the next', async () => {
    const {maps, mapProvider, advanceTime, getState} = await downloadSlovenia('stall');
    await maps.downloadCountry('AT');

    await maps.deleteRegion('SI');
    mapProvider.setScript('complete');
    await advanceTime(DOWNLOAD_MS);

    expect(getState().regions).toMatchObject([{countryCode: 'AT', state: 'ready'}]);
    expect(mapProvider.listTileRegionNames()).toEqual(['AT-0']);
  });
});
