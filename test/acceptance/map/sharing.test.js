import {setOutbox} from '../../../src/redux/outbox';
import {MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {createPermissionOptions} from '../commonSteps';
import {NORTH_POSITION, openMap, OWN_POSITION, TRANSFER_MS} from './mapSteps';

const openMapWithoutPermission = () => openMap(createPermissionOptions('location', 'denied'));

const getSharedFix = async (sender, receiver) =>
  (await receiver.getPack()).members.find(member => member.nodeId === sender.nodeId).fix;

describe('"Share my position"', () => {
  test('sends the current fix to the pack', async () => {
    const {view, listSentContents} = await openMap();

    await view.pressButton('Share my position');

    expect(await listSentContents()).toMatchObject([{type: 'position', fix: OWN_POSITION}]);
  });

  test('waits for a new fix instead of sending an old one', async () => {
    const {view, location, listSentContents} = await openMap();
    location.setPosition(null);
    await view.advanceTime(5 * MINUTE_MS);

    await view.pressButton('Share my position');
    await view.runAction(() => location.setPosition(NORTH_POSITION));

    expect(await listSentContents()).toMatchObject([{type: 'position', fix: NORTH_POSITION}]);
  });

  test('sends nothing once the wait is cancelled', async () => {
    const {view, location, listSentContents} = await openMap({position: null});
    await view.pressButton('Share my position');

    await view.pressButton('Cancel');
    await view.runAction(() => location.setPosition(OWN_POSITION));

    expect(await listSentContents()).toEqual([]);
  });

  test('is disabled and explained with location denied', async () => {
    const {view} = await openMapWithoutPermission();

    expect(view.getByRole('button', {name: 'Share my position'})).toBeDisabled();
    expect(view.getByText('Distances and sharing need it.')).toBeOnTheScreen();
  });

  test('is enabled once location is allowed', async () => {
    const {view, ana} = await openMapWithoutPermission();
    ana.services.permissions.setStatus('location', 'granted');

    await view.pressButton('Allow location');

    expect(view.getByRole('button', {name: 'Share my position'})).toBeEnabled();
  });

  test('is disabled and explained with location switched off', async () => {
    const {view, location} = await openMap({position: null});

    location.isLocationEnabled = async () => false;
    await view.advanceTime(5 * SECOND_MS);

    expect(view.getByRole('button', {name: 'Share my position'})).toBeDisabled();
    expect(view.getByText('Location is switched off')).toBeOnTheScreen();
  });
});

describe('live sharing', () => {
  const startLiveSharing = async options => {
    const map = await openMap(options);
    await map.view.pressButton('Share live');
    await map.view.pressElement(map.view.getByRole('radio', {name: '30 minutes'}));
    await map.view.pressButton('Start sharing');
    await map.view.advanceTime(TRANSFER_MS);
    return map;
  };

  test('is off until the user starts it', async () => {
    const {view, ana, ben} = await openMap();

    await view.advanceTime(5 * MINUTE_MS);

    expect(await getSharedFix(ana, ben)).toBeNull();
  });

  test('is disabled with location denied', async () => {
    const {view} = await openMapWithoutPermission();

    expect(view.getByRole('button', {name: 'Share live'})).toBeDisabled();
  });

  test("moves the pin on the others' phones", async () => {
    const {view, ana, ben, location} = await startLiveSharing();

    await view.runAction(() => location.setPosition(NORTH_POSITION));
    await view.advanceTime(3 * MINUTE_MS);

    expect(await getSharedFix(ana, ben)).toMatchObject(NORTH_POSITION);
  });

  test('stops from the banner on any tab', async () => {
    const {view, ana, ben, location} = await startLiveSharing();
    await view.pressTab('Settings');

    await view.pressButton('Stop sharing live with Ridge');
    await view.runAction(() => location.setPosition(NORTH_POSITION));
    await view.advanceTime(3 * MINUTE_MS);

    expect(await getSharedFix(ana, ben)).toMatchObject({...OWN_POSITION, accuracyM: 8});
  });

  test('ends after the chosen duration', async () => {
    const {view} = await startLiveSharing({position: null});
    await view.advanceTime(29 * MINUTE_MS);
    expect(view.getByText(/Sharing your position until/)).toBeOnTheScreen();

    await view.advanceTime(MINUTE_MS);

    expect(view.queryByText(/Sharing your position until/)).not.toBeOnTheScreen();
  });

  test('says that it is paused without a fix', async () => {
    const {view} = await startLiveSharing({position: null});

    expect(view.getByText('Paused: no position')).toBeOnTheScreen();
  });

  test('says that it is paused without a radio', async () => {
    const {view, ana} = await startLiveSharing();

    await view.runAction(() => ana.radio.setPower(false));

    expect(view.getByText('Paused: no radio')).toBeOnTheScreen();
  });

  test("says that it is paused in the budget's reserve", async () => {
    const {view, ana} = await startLiveSharing();
    const {dispatch, getState} = ana.runtime.store;
    const {outbox} = getState();

    const budget = {...outbox.budget, canSharePosition: false};
    await view.runAction(() => dispatch(setOutbox({...outbox, budget})));

    expect(view.getByText('Paused: low on sending time')).toBeOnTheScreen();
  });
});

test('rounds the interval of live sharing to the nearest minute', async () => {
  const {view} = await openMap();

  await view.pressButton('Share live');

  expect(view.getByText(/about every 2 minutes/)).toBeOnTheScreen();
});
