import {DARK_PALETTE} from '../../../src/assets/palette';
import {createPack} from '../../../src/redux/membership';
import {setPack} from '../../../src/redux/packs';
import {HOUR_MS, MINUTE_MS} from '../../../src/timeUnits';
import {HUT, NORTH_POSITION, openMap, OWN_POSITION, TRANSFER_MS} from './mapSteps';

const openMapWithBen = async (options, fix = NORTH_POSITION) => {
  const map = await openMap(options);
  await map.receivePosition(map.ben, fix);
  return map;
};

const openCompass = async (options, fix) => {
  const map = await openMapWithBen(options, fix);
  await map.view.pressButton('Ben · now');
  await map.view.pressButton('Compass');
  return map;
};

describe('markers', () => {
  test.each([
    [null, 'Finding your position…'],
    [OWN_POSITION, 'Only you are on the map'],
  ])(
    'makes one statement about an empty map with the own fix %j',
    async (position, expectedText) => {
      const {view} = await openMap({position});

      expect(view.getByText(/on the map|Finding your position/)).toHaveTextContent(expectedText);
    },
  );

  test('counts this phone and the members with a position', async () => {
    const {view} = await openMapWithBen({memberCount: 3});

    expect(view.getByText('2 of 3 on the map')).toBeOnTheScreen();
  });

  test('shows no distance until this phone has a fix', async () => {
    const {view, location} = await openMapWithBen({position: null});
    expect(view.queryByText('1.1 km')).not.toBeOnTheScreen();

    await view.runAction(() => location.setPosition(OWN_POSITION));

    expect(view.getByText('1.1 km')).toBeOnTheScreen();
    expect(view.getByText('North · 0°')).toBeOnTheScreen();
  });

  test('dates a pin by its fix, and "last heard" by the latest message', async () => {
    const {simulation, view, ben, receiveContent, receivePosition} = await openMap({
      position: null,
    });
    const fixedAt = simulation.clock.getTime() - 40 * MINUTE_MS;
    await receivePosition(ben, {...NORTH_POSITION, fixedAt});
    await view.advanceTime(4 * MINUTE_MS);
    await receiveContent(ben, {type: 'text', text: 'Still here'});
    ben.radio.setPower(false);
    await view.advanceTime(MINUTE_MS);
    expect(view.getByText('Ben · 45 min')).toBeOnTheScreen();

    await view.pressButton('Ben');

    expect(view.getByText('1 min ago')).toBeOnTheScreen();
  });

  test('does not guess the age of a fix whose time is unknown', async () => {
    const {view, ana} = await openMapWithBen();
    const pack = await ana.getPack();
    pack.members[1].fix.fixedAt = null;

    await view.runAction(() => ana.runtime.store.dispatch(setPack(pack)));

    expect(view.getByText('Ben · age unknown')).toBeOnTheScreen();
  });

  test('mutes a pin once it is stale', async () => {
    const {view} = await openMapWithBen({position: null});
    expect(view.getByText('Ben · now')).toHaveStyle({color: DARK_PALETTE.text});

    await view.advanceTime(21 * MINUTE_MS);

    expect(view.getByText('Ben · 21 min')).toHaveStyle({color: DARK_PALETTE.textSecondary});
  });

  test('merges members who stand together, and lists them on a press', async () => {
    const {simulation, view, receivePosition} = await openMapWithBen({memberCount: 3});
    await receivePosition(simulation.phones[2], {...NORTH_POSITION, accuracyM: 12});

    await view.pressButton('Ben +1');

    expect(view.getByText('just now · within 12 m')).toBeOnTheScreen();
  });

  test('zooms in on a cluster whose members are apart', async () => {
    const {simulation, view, receivePosition} = await openMapWithBen({memberCount: 3});
    await receivePosition(simulation.phones[2], {...NORTH_POSITION, longitude: 8.0008});

    await view.pressButton('Ben +1');

    expect(view.getByText('Cleo · now')).toBeOnTheScreen();
  });

  test('finds a member without a position in the list', async () => {
    const {view, chooseMapAction} = await openMapWithBen({memberCount: 3});
    await chooseMapAction('Members and places');

    await view.typeText('Search by name', ' CLÉO');

    expect(view.getByText('Has not shared a position')).toBeOnTheScreen();
    expect(view.queryByText('Ben')).not.toBeOnTheScreen();
  });

  test('offers to locate a member without a position from the list', async () => {
    const {view, chooseMapAction} = await openMapWithBen({memberCount: 3});
    await chooseMapAction('Members and places');

    await view.pressButton('Cleo');

    expect(view.getByRole('button', {name: 'Locate'})).toBeEnabled();
  });

  test('turns the cone of the own position with the phone', async () => {
    const {view, location} = await openMap();

    await view.runAction(() => location.setHeading(314));

    expect(view.getByTestId('heading-cone')).toHaveStyle({transform: [{rotate: '314deg'}]});
  });

  test('shows a member across the antimeridian nearby', async () => {
    const position = {latitude: -16.8, longitude: 179.995, accuracyM: 5};

    const {view} = await openMapWithBen({position}, {...position, longitude: -179.995});

    expect(view.getByText('Ben · now')).toBeOnTheScreen();
    expect(view.getByText('1.1 km')).toBeOnTheScreen();
    expect(view.getByText('East · 90°')).toBeOnTheScreen();
  });

  test.each([
    ['Decimal degrees', '45.00000 S, 69.00000 W'],
    ['UTM', '19G 500000 5017050'],
  ])('copies southern and western coordinates as %s', async (formatName, expectedText) => {
    const {view, ana, ben, receiveContent} = await openMap({position: null});
    await receiveContent(ben, {...HUT, latitude: -45, longitude: -69});
    await view.pressButton('Planika');

    await view.pressButton(formatName);

    expect(ana.services.clipboard.getCopiedText()).toBe(expectedText);
  });

  test('marks an SOS until it is ended', async () => {
    const {view, ben} = await openMap();
    ben.services.location.setPosition(NORTH_POSITION);
    await ben.core.locationTracker.loadLastKnownFix();
    await view.runAction(ben.startSos);
    await view.advanceTime(TRANSFER_MS);
    await view.pressButton('Map');
    expect(view.getByText('SOS · Ben · now')).toBeOnTheScreen();

    await view.runAction(ben.endSos);
    await view.advanceTime(TRANSFER_MS);

    expect(view.getByText('Ben · now')).toBeOnTheScreen();
  });

  test('says so when a distance is measured from an old fix', async () => {
    const {view, location} = await openMapWithBen();

    location.setPosition(null);
    await view.advanceTime(10.5 * MINUTE_MS);
    await view.pressButton('Ben · 10 min');

    expect(view.getByText('Measured from where you were 10 min ago.')).toBeOnTheScreen();
  });
});

describe('view', () => {
  test('halves the scale with the zoom button', async () => {
    const {view} = await openMap({position: null});
    expect(view.getByLabelText('Scale: 200 m')).toBeOnTheScreen();

    await view.pressButton('Zoom in');

    expect(view.getByLabelText('Scale: 100 m')).toBeOnTheScreen();
  });

  test('returns to the pack after a pan', async () => {
    const {view, fireGesture} = await openMapWithBen({position: null});
    await fireGesture('map-pan', [{translationX: 0}, {translationX: 0}, {translationX: 2000}]);
    expect(view.queryByText('Ben · now')).not.toBeOnTheScreen();

    await view.pressButton('Show the whole pack');

    expect(view.getByText('Ben · now')).toBeOnTheScreen();
  });

  test("closes a member's sheet when another pack becomes active", async () => {
    const {view, ana} = await openMapWithBen();
    await view.pressButton('Ben · now');

    const input = {name: 'Valley', callsign: 'Ana'};
    await view.runAction(() => ana.runtime.store.dispatch(createPack(input)));

    expect(view.queryByText(/Ben/)).not.toBeOnTheScreen();
  });

  test('selects the place of a pressed bubble', async () => {
    const {view, ben, receiveContent} = await openMapWithBen();
    await receiveContent(ben, HUT);
    await view.pressTab(/Chat/);

    await view.pressButton('Planika');

    expect(view.getByText('Hut · From Ben · just now')).toBeOnTheScreen();
  });

  test("shows a bubble's earlier position beside the member's pin", async () => {
    const {simulation, view, ben, receivePosition} = await openMap();
    await receivePosition(ben, {...NORTH_POSITION, fixedAt: simulation.clock.getTime() - HOUR_MS});
    await receivePosition(ben, {...NORTH_POSITION, longitude: 8.003});
    await view.pressTab(/Chat/);

    await view.pressButton('46.01000 N, 8.00000 E');

    expect(view.getByText('Ben · 1 h')).toBeOnTheScreen();
    expect(view.getByText('Ben · now')).toBeOnTheScreen();
  });
});

describe('compass', () => {
  test('draws north 46 degrees to the right at a heading of 314 degrees', async () => {
    const {view, location} = await openCompass({}, {...OWN_POSITION, longitude: 8.01});
    const getLayer = name => view.getByTestId(`compass-${name}`, {includeHiddenElements: true});

    await view.runAction(() => location.setHeading(314));

    expect(getLayer('n')).toHaveStyle({transform: [{rotate: '46deg'}]});
    expect(getLayer('arrow')).toHaveStyle({transform: [{rotate: '136deg'}]});
    expect(view.getByText('Turn right')).toBeOnTheScreen();
  });

  test('asks for calibration in place of a direction that may be wrong', async () => {
    const {view, location} = await openCompass();

    await view.runAction(() => location.setHeading(90, {isCalibrated: false}));

    expect(view.getByText(/figure of eight/)).toBeOnTheScreen();
    expect(view.queryByText('Turn left')).toBeNull();
  });

  test('keeps the screen on until it is left', async () => {
    const {view, ana} = await openCompass();
    const {backgroundService} = ana.services;
    expect(backgroundService.getState().isScreenAwake).toBe(true);

    await view.pressButton('Back');

    expect(backgroundService.getState().isScreenAwake).toBe(false);
  });

  test('follows a member who moves', async () => {
    const {view, ben, receivePosition} = await openCompass();

    await receivePosition(ben, {...NORTH_POSITION, latitude: 45.995});

    expect(view.getByText('560 m')).toBeOnTheScreen();
    expect(view.getByText('Behind you')).toBeOnTheScreen();
  });

  test('gives no direction within the error of the fixes', async () => {
    const {view} = await openCompass({}, {...NORTH_POSITION, latitude: 46.0001});

    expect(view.getByText('Too close for a direction. Look around.')).toBeOnTheScreen();
  });

  test('leaves no location or heading subscription once the Map tab is left', async () => {
    const {view, location} = await openCompass();
    expect(location.getSubscriptionCount()).toBe(2);

    await view.pressButton('Back');
    await view.pressTab(/Chat/);

    expect(location.getSubscriptionCount()).toBe(0);
  });
});
