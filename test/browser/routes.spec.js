import {MINUTE_MS} from '../../src/timeUnits';
import {pressButtons, pressTab} from './support/commonSteps';
import {openMap} from './support/mapSteps';
import {chooseTripSharing, openJoinCard} from './support/membershipSteps';
import {expect, test} from './support/preview';

test('a route imported on one phone appears on a phone that joins later', async ({openPreview}) => {
  const map = await openMap(openPreview, {scenario: 'alone', phoneCount: 2});
  const [commander, joiner] = map.phones;
  await map.pressButtons('More map actions', /^Routes/);
  await map.importFile('hut-walk.gpx');
  await map.pressButtons('Send to Ridge');
  await map.advanceTime(5 * MINUTE_MS);

  await openJoinCard(joiner, 'Noor');
  await pressTab(commander, 'Pack');
  await pressButtons(commander, 'Add member', 'Accept');
  await chooseTripSharing(joiner);
  await pressTab(joiner, 'Map');
  await map.advanceTime(5 * MINUTE_MS);

  await expect(joiner.getByTestId(/^line-route-/)).toBeVisible();
  await expect(joiner.getByText('To Planika hut', {exact: true})).toBeVisible();
});
