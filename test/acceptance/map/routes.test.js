import {writeGpx} from '../../../src/codecs/gpx';
import {MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {createHike, offsetPoint} from '../../fakes/hikes';
import {APP_PHONE} from '../../support/appPhone';
import {renderPhones} from '../../support/renderPhones';
import {createTestWorld} from '../../support/testWorld';
import {NORTH_POSITION, openMap, OWN_POSITION} from './mapSteps';

// From 1 km south of OWN_POSITION to 3 km north of it, rising by 200 m per km.
const CLIMB = {
  tracks: [
    {
      name: 'Day 1',
      segments: [
        [offsetPoint(OWN_POSITION, 0, -1000, 1000), offsetPoint(OWN_POSITION, 0, 3000, 1800)],
      ],
    },
  ],
  waypoints: [{name: 'Planika hut', ...offsetPoint(OWN_POSITION, 30, 2400)}],
};

const previewFile = async text => {
  const map = await openMap();
  map.ana.services.documents.setFileText(text);
  await map.chooseMapAction('Routes');
  await map.view.pressButton('Import a GPX file');
  await map.view.advanceTime(SECOND_MS);
  return map;
};

const openMapWithRoute = async () => {
  const map = await previewFile(await writeGpx(CLIMB));
  await map.view.pressButton('Send to Ridge');
  return map;
};

describe('an import', () => {
  test('sends only what is chosen', async () => {
    const {view, listSentContents} = await previewFile(await writeGpx(CLIMB));

    await view.pressElement(view.getByRole('checkbox', {name: 'Planika hut'}));
    await view.pressButton('Send to Ridge');

    expect(await listSentContents()).toMatchObject([{type: 'route', name: 'Day 1', lengthM: 4000}]);
  });

  test('of a truncated file names the cause', async () => {
    const {view} = await previewFile((await writeGpx(CLIMB)).slice(0, -20));

    expect(view.getByText(/The end of this file is missing/)).toBeOnTheScreen();
  });

  test.each([
    ['Fewer details', /within 50 m/],
    ['Choose parts', 'Trail 2/2'],
  ])('that is too long offers "%s"', async (remedy, expectedText) => {
    const tracks = [{name: 'Trail', segments: [createHike({pointCount: 8000, stepM: 20})]}];
    const {view} = await previewFile(await writeGpx({tracks, waypoints: []}));
    expect(view.getByText(/Too long for one radio message/)).toBeOnTheScreen();

    await view.pressButton(remedy);

    expect(view.getByRole('checkbox', {name: expectedText})).toBeChecked();
  });

  test('from another app is kept on a phone without a radio', async () => {
    const simulation = createTestWorld();
    const phone = await simulation.addPhone({type: APP_PHONE, isPaired: false});
    const [view] = await renderPhones(simulation, [phone]);
    phone.services.documents.setFileText(await writeGpx(CLIMB));

    await view.runAction(phone.services.documents.openFile);
    await view.advanceTime(SECOND_MS);
    await view.pressButton('Keep on this phone');

    expect(view.getByText('You can send this once you are in a pack.')).toBeOnTheScreen();
  });

  test('that was kept is offered on the map', async () => {
    const {view, ben} = await previewFile(await writeGpx(CLIMB));
    await view.pressButton('Keep on this phone');
    await view.pressButton('Back');

    await view.pressButton('Only on this phone');
    await view.pressButton('Send to Ridge');
    await view.advanceTime(MINUTE_MS);

    expect(await ben.getPack()).toMatchObject({routes: [{name: 'Day 1'}], places: [{kind: 'hut'}]});
  });
});

describe('with a route', () => {
  test('the panel gives the distance and climb to the next place, and the sunset', async () => {
    const {view} = await openMapWithRoute();

    expect(view.getByRole('button', {name: 'To Planika hut'})).toHaveTextContent(
      /480 m up · sunset at \d\d:\d\d2\.4 km$/,
    );
  });

  test('a member stands on the elevation profile', async () => {
    const {view, ben, receivePosition} = await openMapWithRoute();

    await receivePosition(ben, NORTH_POSITION);

    expect(view.getByTestId(/^profile-Ben/, {includeHiddenElements: true})).toBeOnTheScreen();
  });

  test('the panel says how far the user is off it', async () => {
    const {view, location} = await openMapWithRoute();

    await view.runAction(() =>
      location.setPosition({...OWN_POSITION, ...offsetPoint(OWN_POSITION, 320, 0)}),
    );

    expect(view.getByText(/^320 m off the route/)).toBeOnTheScreen();
  });

  test('the distance to the next place includes the way back to the route', async () => {
    const {view, location} = await openMapWithRoute();

    await view.runAction(() =>
      location.setPosition({...OWN_POSITION, ...offsetPoint(OWN_POSITION, 2000, 0)}),
    );

    expect(view.getByRole('button', {name: 'To Planika hut'})).toHaveTextContent(/4\.4 km$/);
  });

  test('the panel shows a further route that was just sent', async () => {
    const {view, ana, chooseMapAction} = await openMapWithRoute();
    const points = [20_000, 25_000].map(northM => offsetPoint(OWN_POSITION, 0, northM));
    const tracks = [{name: 'Day 2', segments: [points]}];
    ana.services.documents.setFileText(await writeGpx({tracks, waypoints: []}));
    await chooseMapAction('Routes');
    await view.pressButton('Import a GPX file');
    await view.advanceTime(SECOND_MS);

    await view.pressButton('Send to Ridge');

    expect(view.getByRole('button', {name: 'Day 2'})).toHaveTextContent(/sunset at/);
  });

  test('Offline maps downloads the area around it', async () => {
    const {view, ana, chooseMapAction} = await openMapWithRoute();
    await chooseMapAction('Offline maps');
    expect(view.getByText('6 km × 10 km · about 90 MB')).toBeOnTheScreen();

    await view.pressButton('Download the map for this route');

    expect(ana.runtime.store.getState().maps.regions).toMatchObject([{name: 'Day 1', maxZoom: 14}]);
  });
});

describe('tracks', () => {
  const queryTrack = (view, {nodeId}) =>
    view.queryByTestId(`line-track-${nodeId}`, {includeHiddenElements: true});

  const showEveryone = async ({view}) => {
    await view.pressButton('More map actions');
    await view.pressElement(view.getByRole('radio', {name: 'Whole trip'}));
  };

  test('say so if nobody has shared a position', async () => {
    const map = await openMap();

    await showEveryone(map);

    expect(map.view.getByText('No positions were shared in this time.')).toBeOnTheScreen();
  });

  test('gain a member who starts to share', async () => {
    const map = await openMap();
    await showEveryone(map);

    await map.receivePosition(map.ben, NORTH_POSITION);

    expect(queryTrack(map.view, map.ben)).toBeOnTheScreen();
  });

  test('are hidden from the panel', async () => {
    const map = await openMap();
    await map.receivePosition(map.ben, NORTH_POSITION);
    await showEveryone(map);

    await map.view.pressButton('Hide tracks');

    expect(queryTrack(map.view, map.ben)).not.toBeOnTheScreen();
  });
});

test.each([
  ['Share the GPX file', {name: 'Ridgecall-Ridge.gpx', mimeType: 'application/gpx+xml'}],
  ['Share the log', {name: 'Ridgecall-Ridge.txt', mimeType: 'text/plain'}],
])('"%s" is offered before leaving the pack', async (label, expectedFile) => {
  const {view, ana} = await openMapWithRoute();
  await view.pressTab('Pack');
  await view.pressButton('Leave pack');
  await view.pressButton('Export the trip');

  await view.pressButton(label);

  expect(ana.services.sharing.getSharedItem()).toMatchObject({
    ...expectedFile,
    text: expect.stringContaining('Day 1'),
  });
});
