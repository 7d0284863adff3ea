import {MINUTE_MS, SECOND_MS} from '../../../src/timeUnits';
import {HUT, openMap, OWN_POSITION} from './mapSteps';

const listPlaces = async phone => (await phone.getPack()).places;

const submitName = async (view, name) => {
  await view.typeText('Name', name);
  await view.pressButton('Send to the pack');
};

const typeCoordinates = async text => {
  const map = await openMap();
  await map.view.pressButton('Add a place');
  await map.view.typeText('Coordinates', text);
  return map;
};

describe('a new place', () => {
  test('is where the finger was after a long press', async () => {
    const {view, fireGesture, listSentContents} = await openMap();

    await fireGesture('map-long-press', [{x: 0, y: 0}]);
    await submitName(view, '  Old   hut ');

    expect(await listSentContents()).toMatchObject([
      {name: 'Old hut', latitude: expect.closeTo(46.007, 2), longitude: expect.closeTo(7.989, 2)},
    ]);
  });

  test('cannot be pressed onto a grid without any position', async () => {
    const {view, fireGesture} = await openMap({position: null});

    await fireGesture('map-long-press', [{x: 0, y: 0}]);

    expect(view.getByText(/nothing to measure from/)).toBeOnTheScreen();
  });

  test('is named after its kind if the name stays empty', async () => {
    const {view, listSentContents} = await openMap();
    await view.pressButton('Add a place');
    await view.pressButton('Where I am');
    await view.pressElement(view.getByRole('radio', {name: 'Water'}));

    await submitName(view, ' ');

    expect(await listSentContents()).toMatchObject([
      {kind: 'water', name: 'Water', latitude: 46, longitude: 8},
    ]);
  });

  test('is refused with a name that is too long', async () => {
    const {view, listSentContents} = await typeCoordinates('46.01, 8.0');

    await submitName(view, 'a'.repeat(33));

    expect(view.getByText('Too long. The limit is 32.')).toBeOnTheScreen();
    expect(await listSentContents()).toEqual([]);
  });

  test('previews typed coordinates with their distance', async () => {
    const {view} = await typeCoordinates("E 8° 0,0' N 46° 0,6'");

    expect(view.getByText('46.01000 N, 8.00000 E')).toBeOnTheScreen();
    expect(view.getByText('1.1 km · North · 0°')).toBeOnTheScreen();
  });

  test('offers both readings of the UTM letter S', async () => {
    const {view} = await typeCoordinates('18S 640000 4350000');

    expect(view.getByText(/Write 18N for north or 18F for south/)).toBeOnTheScreen();
  });

  test('raises no notice if the map opens before the store has it', async () => {
    const {view, ana} = await typeCoordinates('46.01, 8.0');
    jest.spyOn(ana.messaging, 'addPlace').mockResolvedValue(HUT.itemId);

    await view.pressButton('Send to the pack');

    expect(view.queryByText(/has not shared a position/)).toBeNull();
  });

  test('names the cause of ambiguous coordinates and sends nothing', async () => {
    const {view, listSentContents} = await typeCoordinates('46,01 N 8,0 O');

    await view.pressButton('Send to the pack');

    expect(view.getByText(/O means east in some languages/)).toBeOnTheScreen();
    expect(await listSentContents()).toEqual([]);
  });
});

describe("a commander changes a member's place for everyone", () => {
  const openHut = async () => {
    const map = await openMap();
    await map.receiveContent(map.ben, HUT);
    await map.view.pressButton('Planika');
    return map;
  };

  test('by renaming it', async () => {
    const {view, ben} = await openHut();

    await view.pressButton('Rename Planika');
    await view.typeText('Name', 'Dom Planika');
    await view.pressButton('Rename for everyone');
    await view.advanceTime(MINUTE_MS);

    expect(await listPlaces(ben)).toMatchObject([{name: 'Dom Planika'}]);
  });

  test('by removing it after a confirmation', async () => {
    const {view, ben} = await openHut();

    await view.pressButton('Remove Planika');
    await view.pressButton('Remove for everyone');
    await view.advanceTime(MINUTE_MS);

    expect(await listPlaces(ben)).toEqual([]);
  });
});

test('coordinates in a text lead to the map', async () => {
  const {view, ben, receiveContent} = await openMap();
  await receiveContent(ben, {type: 'text', text: 'Bridge at 46,0100 8,0000 is out'});
  await view.pressTab(/Chat/);

  await view.pressElement(view.getByRole('link', {name: '46,0100 8,0000'}));

  expect(view.getByText('From a message by Ben')).toBeOnTheScreen();
  expect(view.getByText('1.1 km')).toBeOnTheScreen();
});

describe('the Rally point sticker', () => {
  const pressSticker = async ({view}) => {
    await view.pressTab('Chat');
    await view.pressButton('Stickers');
    await view.pressButton('Rally point');
  };

  test('is one message if a fix arrives soon', async () => {
    const map = await openMap({position: null});
    await pressSticker(map);

    await map.view.advanceTime(5 * SECOND_MS);
    await map.view.runAction(() => map.location.setPosition(OWN_POSITION));

    expect(await map.listSentContents()).toMatchObject([
      {kind: 'rallyPoint', latitude: 46, longitude: 8},
    ]);
  });

  test('goes out alone if no fix arrives', async () => {
    const map = await openMap({position: null});
    await pressSticker(map);

    await map.view.advanceTime(MINUTE_MS);
    await map.view.runAction(() => map.location.setPosition(OWN_POSITION));

    expect(await map.listSentContents()).toMatchObject([{sticker: 'rallyPoint'}]);
    expect(map.location.getSubscriptionCount()).toBe(0);
  });

  test('sends nothing once its one outbox entry is cancelled', async () => {
    const map = await openMap();
    const {view, ana} = map;
    await view.runAction(() => ana.radio.setPower(false));
    await pressSticker(map);
    const [entry] = (await ana.messaging.getOutbox()).entries;

    await view.runAction(() => ana.messaging.cancelMessage(entry.message.localId));
    await view.runAction(() => ana.radio.setPower(true));
    await view.advanceTime(MINUTE_MS);

    expect(await map.listSentContents()).toEqual([]);
    expect(await listPlaces(ana)).toEqual([]);
  });
});
