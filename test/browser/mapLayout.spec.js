import {getButton} from './support/commonSteps';
import {openMap} from './support/mapSteps';
import {SMALL_PHONE, SMALL_PHONE_WITH_LARGE_TEXT} from './support/phoneSizes';
import {expect, test} from './support/preview';
import {waitUntilSettled} from './support/settling';

const WIDTH = 320;

test('map labels stay between the sides of a narrow phone with large text', async ({
  openPreview,
}) => {
  const map = await openMap(openPreview, {width: WIDTH, height: 640, fontScale: 2});
  await map.runInPhone(waitUntilSettled);

  const labelBoxes = await map.phone
    .getByTestId('map-terrain')
    .getByText(/^Ilka| · /)
    .evaluateAll(labels => labels.map(label => label.getBoundingClientRect().toJSON()));

  expect(labelBoxes).not.toEqual([]);
  expect(labelBoxes.filter(({left, right}) => left < 0 || right > WIDTH)).toEqual([]);
});

test('a small phone shows two SOS on the map below all its banners', async ({openPreview}) => {
  const map = await openMap(openPreview, SMALL_PHONE);

  await map.raiseEveryBanner();

  for (const callsign of ['Jonas', 'Ilka']) {
    await expect(map.phone.getByTestId('map-terrain').getByText(callsign)).toBeInViewport({
      ratio: 1,
    });
  }
});

test('no button covers a pin on a small phone with two SOS', async ({openPreview}) => {
  const map = await openMap(openPreview, SMALL_PHONE);

  await map.raiseEveryBanner();
  await map.runInPhone(waitUntilSettled);

  const button = await getButton(map.phone, 'Show my position').boundingBox();
  const easternmostAvatar = await map.phone
    .getByTestId('map-terrain')
    .getByText('T', {exact: true})
    .locator('..')
    .boundingBox();
  expect(easternmostAvatar.x + easternmostAvatar.width).toBeLessThan(button.x);
});

test('a crowded pin of someone who needs a look keeps its label', async ({openPreview}) => {
  const {phone} = await openMap(openPreview, SMALL_PHONE_WITH_LARGE_TEXT);

  await expect(phone.getByTestId('map-terrain').getByText('Ilka')).toBeInViewport({ratio: 0.99});
});

test('the overview has the next hut while members behind need a look', async ({openPreview}) => {
  const {phone} = await openMap(openPreview);

  await expect(phone.getByTestId('map-terrain').getByLabel('Planika hut').first()).toBeInViewport({
    ratio: 1,
  });
});

test("a place's sheet shows its last row above its buttons", async ({openPreview}) => {
  const map = await openMap(openPreview);

  await map.pressButtons('Planika hut');
  await map.runInPhone(waitUntilSettled);

  const row = await getButton(map.phone, 'Details for rescue').boundingBox();
  const button = await getButton(map.phone, 'Open compass').boundingBox();
  expect(row.y + row.height).toBeLessThan(button.y);
});
