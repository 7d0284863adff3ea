import {base64} from '@scure/base';
import times from 'lodash/times';

import {createSampleRoute} from '../../../src/demo/sampleRoute';
import {
  MAX_MAP_ITEM_NAME_LENGTH,
  MAX_PLACE_COUNT,
  MAX_PLACES_PER_MESSAGE,
  MAX_ROUTE_BYTES,
} from '../../../src/protocol/mapItemBodies';
import {DAY_MS, MINUTE_MS} from '../../../src/timeUnits';
import {createTestPack} from '../../support/testWorld';

const HUT = {kind: 'hut', name: 'Planika', latitude: 46.37, longitude: 13.845};
const ROUTE = createSampleRoute('Day 1');
const LONGEST_NAME = '🏔'.repeat(MAX_MAP_ITEM_NAME_LENGTH);
const CATCH_UP_MS = 10 * MINUTE_MS;

const addHut = ({messaging, packId}) => messaging.addPlace({packId, place: HUT});

const sendImport = ({messaging, packId}, items) =>
  messaging.sendImport({packId, routes: [], places: [], ...items});

const renameItem = ({messaging, packId}, itemId, name) =>
  messaging.renameMapItem({packId, itemId, name});

const removeItem = ({messaging, packId}, itemId) => messaging.removeMapItem({packId, itemId});

const listNames = async phone => {
  const {places, routes} = await phone.getPack();
  return [...places, ...routes].map(item => item.name);
};

/** Ben, who is no commander, has added the hut. */
const createPackWithHut = async () => {
  const simulation = await createTestPack({memberCount: 3});
  const itemId = await addHut(simulation.ben);
  await simulation.advanceTime(MINUTE_MS);
  return {...simulation, itemId};
};

const joinLater = async ({ana, addPhone, joinPack, advanceTime}) => {
  const joiner = await addPhone();
  await joinPack(joiner, ana);
  await advanceTime(CATCH_UP_MS);
  return joiner;
};

test('places and a route that were added three weeks ago reach a joiner', async () => {
  const simulation = await createTestPack({memberCount: 1});
  await addHut(simulation.ana);
  await sendImport(simulation.ana, {routes: [ROUTE], places: [{...HUT, name: 'Vodnik'}]});
  await simulation.advanceTime(21 * DAY_MS);

  const joiner = await joinLater(simulation);

  expect(await joiner.getPack()).toMatchObject({places: [HUT, {name: 'Vodnik'}], routes: [ROUTE]});
});

test('a rally point from the message log of release 1.0.0 reaches a joiner, and nobody has it twice', async () => {
  const simulation = await createTestPack({memberCount: 2});
  await simulation.ben.sendContent({...HUT, type: 'rallyPoint'});
  await simulation.advanceTime(MINUTE_MS);

  await joinLater(simulation);

  expect(await Promise.all(simulation.phones.map(listNames))).toEqual(times(3, () => ['Planika']));
});

test('a rally point in a direct thread stays between the two members', async () => {
  const simulation = await createTestPack({memberCount: 3});
  await simulation.ana.sendContent({...HUT, type: 'rallyPoint'}, {to: simulation.ben});
  await simulation.advanceTime(MINUTE_MS);

  await joinLater(simulation);

  expect(await Promise.all(simulation.phones.map(listNames))).toEqual([
    ['Planika'],
    ['Planika'],
    [],
    [],
  ]);
});

test.each(['ben', 'ana'])('a new name from %s reaches a member who was away', async editor => {
  const simulation = await createPackWithHut();
  simulation.cleo.radio.setPower(false);
  await renameItem(simulation[editor], simulation.itemId, 'Dom Planika');
  await simulation.advanceTime(MINUTE_MS);

  simulation.cleo.radio.setPower(true);
  await simulation.advanceTime(CATCH_UP_MS);

  expect(await listNames(simulation.cleo)).toEqual(['Dom Planika']);
});

test("a member cannot remove another member's place", async () => {
  const {cleo, itemId} = await createPackWithHut();

  await expect(removeItem(cleo, itemId)).rejects.toMatchObject({code: 'MAP_ITEM_NOT_EDITABLE'});
});

test.each([
  ['two names', (phone, itemId) => renameItem(phone, itemId, 'Alpha'), ['Bravo']],
  ['a name and a removal', removeItem, []],
])('every phone agrees after %s at the same time', async (title, editItem, expectedNames) => {
  const {ana, ben, phones, itemId, advanceTime} = await createPackWithHut();

  await editItem(ana, itemId);
  await renameItem(ben, itemId, 'Bravo');
  await advanceTime(CATCH_UP_MS);

  expect(await Promise.all(phones.map(listNames))).toEqual(times(3, () => expectedNames));
});

test('removing a place that is still queued empties the outbox', async () => {
  const {ana} = await createTestPack({memberCount: 2});
  ana.radio.setPower(false);

  await removeItem(ana, await addHut(ana));

  expect((await ana.messaging.getOutbox()).entries).toEqual([]);
  expect(await listNames(ana)).toEqual([]);
});

test('importing the same file again adds nothing', async () => {
  const {ana} = await createTestPack({memberCount: 1});

  await sendImport(ana, {routes: [ROUTE], places: [HUT]});
  await sendImport(ana, {routes: [ROUTE], places: [HUT]});

  expect(await listNames(ana)).toEqual(['Planika', 'Day 1']);
});

test('an import above the limit of places adds nothing', async () => {
  const {ana} = await createTestPack({memberCount: 1});
  const places = times(MAX_PLACE_COUNT + 1, index => ({...HUT, name: `Hut ${index}`}));

  await expect(sendImport(ana, {routes: [ROUTE], places})).rejects.toMatchObject({
    code: 'TOO_MANY_PLACES',
  });

  expect(await listNames(ana)).toEqual([]);
});

test('places with the longest names arrive', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});

  await sendImport(ana, {
    places: times(MAX_PLACES_PER_MESSAGE + 1, () => ({...HUT, name: LONGEST_NAME})),
  });
  await advanceTime(CATCH_UP_MS);

  expect(await listNames(ben)).toHaveLength(MAX_PLACES_PER_MESSAGE + 1);
});

test('a route of the greatest size arrives, and is kept off the map if it does not decode', async () => {
  const {ana, ben, advanceTime} = await createTestPack({memberCount: 2});
  const data = base64.encode(new Uint8Array(MAX_ROUTE_BYTES));

  await sendImport(ana, {routes: [{name: LONGEST_NAME, lengthM: 900_000, data}]});
  await advanceTime(CATCH_UP_MS);

  expect(await ben.listMessages()).toMatchObject([{content: {type: 'route'}}]);
  expect(await listNames(ben)).toEqual([]);
});

test('a saved import outlasts a restart and is gone once it is sent', async () => {
  const {ana} = await createTestPack({memberCount: 1});
  await ana.messaging.saveImport({routes: [ROUTE], places: []});
  await ana.restart();
  const [{id, routes}] = await ana.messaging.listSavedImports();

  await sendImport(ana, {routes, savedImportId: id});

  expect(await listNames(ana)).toEqual(['Day 1']);
  expect(await ana.messaging.listSavedImports()).toEqual([]);
});
