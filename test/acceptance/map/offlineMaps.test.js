import {fireEvent} from '@testing-library/react-native';

import {deleteAllData} from '../../../src/redux/app';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {NORTH_POSITION, openMap} from './mapSteps';

const DOWNLOAD_MS = 10 * SECOND_MS;

const openOfflineMaps = async view => {
  await view.pressButton('More map actions');
  await view.pressButton('Offline maps');
};

const addCountry = async (view, name) => {
  await view.pressButton('Add a country');
  await view.typeText('Search countries', ` ${name.toUpperCase()} `);
  await view.pressButton(name);
};

/** Downloads the country in which the pack is, and stays on the offline maps screen. */
const downloadSwitzerland = async (script = 'complete', durationMs = DOWNLOAD_MS) => {
  const map = await openMap();
  const {mapProvider} = map.ana.services;
  mapProvider.setScript(script);
  await map.receivePosition(map.ben, NORTH_POSITION);
  await openOfflineMaps(map.view);
  await addCountry(map.view, 'Switzerland');
  await map.view.advanceTime(durationMs);
  return {...map, mapProvider};
};

test('shows the pins on a downloaded map', async () => {
  const {view} = await downloadSwitzerland();

  await view.pressButton('Back');

  expect(view.getByTestId('map-terrain')).toHaveTextContent(/Ben · now/);
});

test('keeps showing the progress of a slow download', async () => {
  const {view} = await downloadSwitzerland('stall', MINUTE_MS);

  expect(view.getByText('Downloading · 40%')).toBeOnTheScreen();
});

test.each([
  ['fail', /Check your internet connection/],
  ['stall', /No data arrived/],
  ['noToken', /without a Mapbox token/],
])('gives the reason for a failure of the kind "%s"', async (script, expectedReason) => {
  const {view} = await downloadSwitzerland(script, 3 * MINUTE_MS);

  expect(view.getByText('Download failed')).toBeOnTheScreen();
  expect(view.getByText(expectedReason)).toBeOnTheScreen();
});

test('keeps the pins on the grid after a download fails at 40%', async () => {
  const {view} = await downloadSwitzerland('fail');

  await view.pressButton('Back');

  expect(view.getByTestId('map-grid')).toHaveTextContent(/Ben · now/);
});

test('completes a failed download on "Try again"', async () => {
  const {view, mapProvider} = await downloadSwitzerland('fail');
  mapProvider.setScript('complete');

  await view.pressButton('Try again');
  await view.advanceTime(DOWNLOAD_MS);

  expect(view.getByText('Ready · 85.3 MB')).toBeOnTheScreen();
});

test('shows the grid while another region downloads', async () => {
  const {view} = await downloadSwitzerland();

  await addCountry(view, 'Slovenia');
  await view.pressButton('Back');

  expect(view.queryByTestId('map-terrain')).not.toBeOnTheScreen();
  expect(view.getByText('Map hidden while downloading')).toBeOnTheScreen();
});

test('shows the finished map and the failure once a stalled download is stopped', async () => {
  const {view, mapProvider} = await downloadSwitzerland();
  mapProvider.setScript('stall');
  await addCountry(view, 'Slovenia');

  await view.pressButton('Stop downloading');
  await view.pressButton('Back');

  expect(view.getByTestId('map-terrain')).toBeOnTheScreen();
  expect(view.getByText('A map download failed')).toBeOnTheScreen();
});

test('does not call a download that the user stopped a failure', async () => {
  const {view} = await downloadSwitzerland('stall');

  await view.pressButton('Stop downloading');

  expect(view.getByText('Stopped at 40%')).toBeOnTheScreen();
});

test('dims a downloaded map only at night', async () => {
  const {view, simulation, ana} = await downloadSwitzerland();
  const getDimming = () => view.getByTestId('map-dimming', {includeHiddenElements: true});
  await view.pressButton('Back');
  expect(getDimming()).toHaveStyle({opacity: 0});

  ana.services.clock.shiftTime((23 - new Date(simulation.clock.getTime()).getUTCHours()) * HOUR_MS);
  await view.advanceTime(MINUTE_MS);

  expect(getDimming()).toHaveStyle({opacity: 0.62});
});

test('starts the country list with where the user is', async () => {
  const {view} = await openMap();
  await openOfflineMaps(view);

  await view.pressButton('Add a country');

  expect(view.getAllByText(/^(Switzerland|Afghanistan)$/)[0]).toHaveTextContent('Switzerland');
});

test('falls back to the grid if the downloaded map cannot be displayed', async () => {
  const {view} = await downloadSwitzerland();
  await view.pressButton('Back');

  await view.runAction(() => fireEvent(view.getByTestId('map-terrain'), 'loadFailure'));

  expect(view.getByTestId('map-grid')).toHaveTextContent(/Ben · now/);
  expect(view.getByRole('button', {name: /tap to repair/})).toBeOnTheScreen();
});

test('returns to the grid once the map is deleted', async () => {
  const {view} = await downloadSwitzerland();

  await view.pressButton('Delete Switzerland');
  await view.pressButton('Delete');
  await view.pressButton('Back');

  expect(view.getByText('No map for this area')).toBeOnTheScreen();
});

test('"Delete all data" also ends a running download and deletes its data', async () => {
  const {view, ana, mapProvider} = await downloadSwitzerland('stall');

  await view.runAction(() => ana.runtime.store.dispatch(deleteAllData()));
  await view.advanceTime(DOWNLOAD_MS);

  expect(mapProvider.getRunningDownloadCount()).toBe(0);
  expect(mapProvider.listTileRegionNames()).toEqual([]);
});

test('shows a distant country only once its row is pressed', async () => {
  const {view} = await openMap();
  await openOfflineMaps(view);
  await addCountry(view, 'Slovenia');
  await view.advanceTime(DOWNLOAD_MS);
  expect(view.getByTestId('map-grid', {includeHiddenElements: true})).toBeOnTheScreen();

  await view.pressButton('Slovenia');

  expect(view.getByTestId('map-terrain')).toBeOnTheScreen();
});

test('downloads the shown area with trail detail', async () => {
  const {view, ana} = await openMap();
  await openOfflineMaps(view);

  await view.pressButton('Download this area');
  await view.pressButton('Download');
  await view.advanceTime(DOWNLOAD_MS);

  expect(ana.runtime.store.getState().maps.regions).toMatchObject([
    {name: 'Trip area 1', maxZoom: 14, state: 'ready', north: expect.closeTo(46.045, 2)},
  ]);
  expect(view.queryByText('Download this area')).not.toBeOnTheScreen();
});

test('explains the limit instead of starting a download', async () => {
  const {view} = await openMap();
  await openOfflineMaps(view);
  await addCountry(view, 'China');

  await addCountry(view, 'Greenland');

  expect(view.getByText('Map limit reached')).toBeOnTheScreen();
});

test.each([
  ['England', 'United Kingdom'],
  ['Scotland', 'United Kingdom'],
  ['Wales', 'United Kingdom'],
  ['Holland', 'Netherlands'],
])('the search for %s finds %s', async (query, expectedName) => {
  const {view} = await openMap();
  await openOfflineMaps(view);
  await view.pressButton('Add a country');

  await view.typeText('Search countries', query);

  expect(view.getByText(expectedName)).toBeOnTheScreen();
});
