import {downloadCountry} from '../../../src/redux/maps';
import {DAY_MS, MINUTE_MS} from '../../../src/timeUnits';
import {getMemberRow, renderPackTab} from '../../support/membershipScreens';
import {
  chooseSharing,
  listWatchNotices,
  movePhones,
  startSharedTrip,
} from '../../support/watchSteps';
import {createAppPack} from '../commonSteps';

const SHARING_TEXT = /^Sharing your position until/;

const pressControl = (view, role, name) => view.pressElement(view.getByRole(role, {name}));

/** Cleo stays at the start, and the others are 1.7 km further on. */
const createStraggler = async () => {
  const simulation = await startSharedTrip(await createAppPack(3));
  movePhones([simulation.ana, simulation.ben], 1700);
  await simulation.advanceTime(25 * MINUTE_MS);
  return simulation;
};

describe('a trip', () => {
  test('that a commander starts turns on their watch and their sharing', async () => {
    const simulation = await createAppPack(2);
    await chooseSharing(simulation.ana, 'trips');
    const view = await renderPackTab(simulation);

    await view.pressButton(/^Start a trip/);
    await pressControl(view, 'radio', '14 days');
    await view.pressButton(/^Start, until 26 Jun/);

    expect(view.getByRole('button', {name: /^Trip until 26 Jun/})).toHaveTextContent(/Watch on/);
    expect(view.getByText(/^Sharing your position until 26 Jun/)).toBeOnTheScreen();
  });

  test("that a commander ends early stops a member's sharing", async () => {
    const simulation = await startSharedTrip(await createAppPack(2));
    const view = await renderPackTab(simulation);

    await view.pressButton(/^Trip until/);
    await view.pressButton('End trip');
    await view.pressButton('End trip');
    await view.advanceTime(MINUTE_MS);

    expect(view.queryByText(SHARING_TEXT)).toBeNull();
    expect((await simulation.ben.getPack()).liveSharingUntil).toBeNull();
  });

  test('can be extended by a commander', async () => {
    const view = await renderPackTab(await startSharedTrip(await createAppPack(2)));
    await view.pressButton(/^Trip until/);

    await view.pressButton('Extend trip');
    await pressControl(view, 'radio', '14 days');
    await view.pressButton(/^Extend, until 26 Jun/);

    expect(view.getByRole('button', {name: /^Trip until 26 Jun/})).toHaveTextContent(/Watch on/);
  });

  test('asks a member who has not chosen, and shares after one tap', async () => {
    const simulation = await createAppPack(2);
    await simulation.ana.messaging.startTrip({packId: simulation.ana.packId, durationMs: DAY_MS});
    await simulation.advanceTime(MINUTE_MS);
    const view = await renderPackTab(simulation, simulation.ben);
    await view.pressButton(/^A trip is running/);
    expect(view.getByText(/^Only the members of Ridge can see it/)).toBeOnTheScreen();
    expect(view.queryByRole('radio', {checked: true})).toBeNull();

    await pressControl(view, 'radio', /^During trips/);

    expect(view.getByText(SHARING_TEXT)).toBeOnTheScreen();
  });

  test('keeps its sharing with the default of "Share live"', async () => {
    const simulation = await startSharedTrip(await createAppPack(2));
    const view = await renderPackTab(simulation);
    await view.pressTab('Map');

    await view.pressButton('Share live');
    await view.pressButton('Start sharing');

    const {liveSharingUntil, trip} = await simulation.ana.getPack();
    expect(liveSharingUntil).toBe(trip.endsAt);
  });

  test('lets a member stop sharing with one tap, and share again', async () => {
    const simulation = await startSharedTrip(await createAppPack(2));
    const view = await renderPackTab(simulation, simulation.ben);

    await view.pressButton('Stop sharing live with Ridge');
    expect(view.queryByText(SHARING_TEXT)).toBeNull();
    await view.pressButton(/^Trip until/);
    await view.pressButton('Share my position again');
    await view.pressButton('Close');

    expect(view.getByText(SHARING_TEXT)).toBeOnTheScreen();
  });
});

describe('a member who has stopped', () => {
  test('leads the Pack tab and shows in the header', async () => {
    const view = await renderPackTab(await createStraggler());

    expect(view.getByText('1 needs a look')).toBeOnTheScreen();
    expect(view.getByText('needs a look · spread over 1.7 km')).toBeOnTheScreen();
    expect(view.getAllByTestId('member-row')[0]).toHaveTextContent(/Cleo.*Has not moved for/);
    expect(getMemberRow(view, 'Ben').getByText(/^With you/)).toBeOnTheScreen();
  });

  test('opens from the map in the same sheet, with the batteries', async () => {
    const view = await renderPackTab(await createStraggler());
    await view.pressTab('Map');

    await view.pressButton('Cleo · not moving');

    expect(view.getByText(/^Has not moved for \d+ min$/)).toBeOnTheScreen();
    expect(view.getByText('Radio battery')).toBeOnTheScreen();
  });

  test('is not said to be still for longer than their positions show', async () => {
    const simulation = await createStraggler();
    await simulation.cleo.messaging.setLiveSharing({
      packId: simulation.cleo.packId,
      durationMs: null,
    });
    await simulation.advanceTime(20 * MINUTE_MS);

    const view = await renderPackTab(simulation);

    expect(view.getByText(/^Has not moved for 2\d min$/)).toBeOnTheScreen();
  });

  test('is named before the trip is ended', async () => {
    const view = await renderPackTab(await createStraggler());

    await view.pressButton(/^Trip until/);
    await view.pressButton('End trip');

    expect(view.getByText('Still to check on: Cleo')).toBeOnTheScreen();
  });

  test('no longer counts once snoozed', async () => {
    const view = await renderPackTab(await createStraggler());

    await view.pressButton(/^Cleo/);
    await view.pressButton('Snooze');
    await view.pressButton('Close');

    expect(view.queryByText('1 needs a look')).toBeNull();
  });

  test('has a notification that opens the Pack tab', async () => {
    const simulation = await createStraggler();
    const {notifications} = simulation.ana.services;
    const view = await renderPackTab(simulation);
    await view.pressTab('Settings');

    await view.runAction(() => notifications.pressNotification(notifications.listShown().at(-1)));

    expect(view.getByText('Needs a look')).toBeOnTheScreen();
  });
});

describe('the watch', () => {
  test('can be turned on by a member, without a trip', async () => {
    const simulation = await createAppPack(2);
    const view = await renderPackTab(simulation, simulation.ben);
    await view.pressButton(/^No trip is running/);

    await pressControl(view, 'switch', /^Keep watch/);
    simulation.ana.radio.setBatteryPct(6);
    await view.advanceTime(3 * MINUTE_MS);

    expect(listWatchNotices(simulation.ben)).toEqual(['Ana in Ridge: Radio battery at 6%']);
  });

  test('gives no notice while it is snoozed for the night', async () => {
    const simulation = await startSharedTrip(await createAppPack(2));
    const view = await renderPackTab(simulation);
    await view.pressButton(/^Trip until/);

    await pressControl(view, 'switch', /^Snooze for the night/);
    simulation.ben.radio.setBatteryPct(6);
    await view.advanceTime(3 * MINUTE_MS);
    await view.pressButton('Close');

    expect(view.getByText('Radio battery at 6%')).toBeOnTheScreen();
    expect(listWatchNotices(simulation.ana)).toEqual([]);
  });
});

describe('the gear check', () => {
  const openGearCheck = async simulation => {
    await simulation.advanceTime(3 * MINUTE_MS);
    const view = await renderPackTab(simulation);
    await view.pressButton('Gear check');
    return view;
  };

  const createReadyPack = async () => {
    const simulation = await createAppPack(2);
    movePhones(simulation.phones, 0);
    await Promise.all(
      simulation.phones.map(({runtime}) => runtime.store.dispatch(downloadCountry('CH'))),
    );
    return simulation;
  };

  test('leads to the offline maps if this phone has no map of the area', async () => {
    const simulation = await createAppPack(2);
    movePhones(simulation.phones, 0);
    const view = await openGearCheck(simulation);

    await view.pressButton('Offline maps');

    expect(view.getByText('No maps yet')).toBeOnTheScreen();
  });

  test('counts phones with alerts, location, a map and charge as ready', async () => {
    const view = await openGearCheck(await createReadyPack());

    expect(view.getByRole('heading', {name: /^2 of 2/})).toHaveTextContent(/ready$/);
  });

  test.each([
    ['Alerts are off', ({services}) => services.notifications.setAlertProblems(['alarmMuted'])],
    ['Location is off', ({services}) => services.permissions.setStatus('location', 'blocked')],
    [
      'Location is only approximate',
      ({services}) => services.permissions.setStatus('location', 'approximate'),
    ],
    [
      'No map of this area',
      ({services}) => services.location.setPosition({latitude: 60, longitude: 8}),
    ],
    ['Phone 14%', ({services}) => services.battery.setBatteryState({batteryPct: 14})],
    ['Radio 6%', ({radio}) => radio.setBatteryPct(6)],
    [
      'Older app version',
      ({services}) => Object.assign(services.appInfo, {getVersion: () => '0.9.0'}),
    ],
  ])('gives the reason "%s", with its age', async (expectedReason, changePhone) => {
    const simulation = await createReadyPack();
    await simulation.advanceTime(MINUTE_MS);
    changePhone(simulation.ben);
    await simulation.ben.restart();

    const view = await openGearCheck(simulation);

    expect(view.getByText('1 of 2')).toBeOnTheScreen();
    expect(view.getAllByTestId('gear-row')[0]).toHaveTextContent(
      new RegExp(`Ben.*${expectedReason}.*\\d min ago`),
    );
  });

  test('does not count a member who is not heard', async () => {
    const simulation = await createReadyPack();
    await simulation.advanceTime(3 * MINUTE_MS);
    simulation.ben.radio.setInRange(false);
    await simulation.advanceTime(20 * MINUTE_MS);

    const view = await openGearCheck(simulation);

    expect(view.getAllByTestId('gear-row')[0]).toHaveTextContent(/Ben.*Not heard for/);
  });
});
