import {openTab} from '../support/commonSteps';
import {openMap} from '../support/mapSteps';
import {SMALL_PHONE_WITH_LARGE_TEXT} from '../support/phoneSizes';
import {test} from '../support/preview';

const DOWNLOAD_MS = 10_000;

test('offline maps', async ({openPreview}) => {
  const map = await openMap(openPreview, {scenario: 'alone'});
  const {capture, pressButtons, addCountry, setControls, advanceTime} = map;
  const searchBox = map.phone.getByRole('searchbox');
  await pressButtons('More map actions', /^Offline maps/);
  await capture('offline-maps/empty');

  await pressButtons('Add a country');
  await capture('offline-maps/countries');
  await searchBox.fill('Atlantis');
  await capture('offline-maps/no-match');
  await searchBox.fill('slo');
  await capture('offline-maps/search');
  await setControls({mapScript: 'stall'});
  await pressButtons(/^Slovenia/, 'Download this area');
  await capture('offline-maps/trip-area');
  await pressButtons('Download');
  await advanceTime(DOWNLOAD_MS);
  await capture('offline-maps/downloading');

  await setControls({mapScript: 'complete'});
  await advanceTime(2 * DOWNLOAD_MS);
  await capture('offline-maps/ready');
  await setControls({mapScript: 'fail'});
  await addCountry('China');
  await advanceTime(DOWNLOAD_MS);
  await capture('offline-maps/failed');
  await pressButtons('Delete Slovenia');
  await capture('offline-maps/delete');
  await pressButtons('Cancel');

  await addCountry('Greenland');
  await capture('offline-maps/limit-reached');
});

test('a restart during a stalled download', async ({openPreview}) => {
  const map = await openMap(openPreview);
  await map.setControls({mapScript: 'stall'});
  await map.pressButtons('More map actions', /^Offline maps/, 'Download the map for this route');
  await map.advanceTime(DOWNLOAD_MS);
  await map.reloadPage();
  await openTab(map.phone, 'Map');
  await map.capture('offline-maps/map-after-restart');
  await map.pressButtons('More map actions', /^Offline maps/);
  await map.capture('offline-maps/interrupted');
});

test('offline maps on a small phone with large text', async ({openPreview}) => {
  const map = await openMap(openPreview, SMALL_PHONE_WITH_LARGE_TEXT);
  await map.pressButtons('More map actions', /^Offline maps/);
  await map.capture('offline-maps/small');
  await map.setControls({mapScript: 'noToken'});
  await map.pressButtons('Download this area', 'Download');
  await map.advanceTime(DOWNLOAD_MS);
  await map.capture('offline-maps/small-no-token');
  await map.pressButtons('Add a country');
  await map.capture('offline-maps/small-countries');
});
