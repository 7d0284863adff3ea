import map from 'lodash/map';

import {searchMessages} from '../../../src/redux/threads';
import {APP_PHONE} from '../../support/appPhone';
import {createTestPack} from '../../support/testWorld';

const TEXTS = [
  'Zur HÜTTE',
  'Łąka pod przełęczą',
  'Große Straße',
  'Біля ПЕРЕВАЛУ',
  'L’été 100% sûr',
];

let ana;
beforeAll(async () => {
  ({ana} = await createTestPack({memberCount: 1, type: APP_PHONE}));
  for (const text of TEXTS) {
    await ana.sendText(text);
  }
  await ana.sendContent({type: 'sticker', sticker: 'needHelp'});
  await ana.sendContent({type: 'rollCall'});
  await ana.sendContent({type: 'morse', code: '..-. --- --.'});
});

const findContents = async (query, options) => {
  const request = {packId: ana.packId, query, limit: 50, ...options};
  return map(await ana.runtime.store.dispatch(searchMessages(request)), 'content');
};

test.each([
  ['hutte', 'Zur HÜTTE'],
  ['hu\u0308tte', 'Zur HÜTTE'],
  ['  przelecza   LAKA ', 'Łąka pod przełęczą'],
  ['strasse', 'Große Straße'],
  ['перевал', 'Біля ПЕРЕВАЛУ'],
  ["l'ete", 'L’été 100% sûr'],
  ['%', 'L’été 100% sûr'],
])('the query "%s" finds only "%s"', async (query, text) => {
  expect(await findContents(query)).toEqual([{type: 'text', text}]);
});

test('finds a sticker by its label', async () => {
  expect(await findContents('help')).toMatchObject([{sticker: 'needHelp'}]);
});

test('finds a roll call by its label', async () => {
  expect(await findContents('roll call')).toMatchObject([{type: 'rollCall'}]);
});

test('finds Morse by its letters', async () => {
  expect(await findContents('fog')).toMatchObject([{type: 'morse'}]);
});

test('returns the newest matches within the limit', async () => {
  expect(await findContents('z', {limit: 1})).toMatchObject([{text: 'Łąka pod przełęczą'}]);
});

test('finds nothing of another pack', async () => {
  expect(await findContents('hutte', {packId: 'other'})).toEqual([]);
});
