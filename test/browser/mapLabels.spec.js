import {openMap} from './support/mapSteps';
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
    .getByText(/ · /)
    .evaluateAll(labels => labels.map(label => label.getBoundingClientRect().toJSON()));

  expect(labelBoxes).not.toEqual([]);
  expect(labelBoxes.filter(({left, right}) => left < 0 || right > WIDTH)).toEqual([]);
});
