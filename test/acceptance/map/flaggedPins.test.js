import {HOUR_MS, MINUTE_MS} from '../../../src/timeUnits';
import {NORTH_POSITION, openMap} from './mapSteps';

/** `silentCount` members were last heard in one spot, and one more stays in contact. */
const loseMembers = async silentCount => {
  const {simulation, view, ana, receivePosition} = await openMap({memberCount: silentCount + 2});
  const silentPhones = simulation.phones.slice(1, -1);
  await view.runAction(() =>
    ana.messaging.startTrip({packId: ana.packId, durationMs: 12 * HOUR_MS}),
  );
  for (const phone of silentPhones) {
    await receivePosition(phone, NORTH_POSITION);
  }
  silentPhones.forEach(({radio}) => radio.setInRange(false));
  await view.advanceTime(35 * MINUTE_MS);
  return view;
};

test('two members who need a look keep separate pins', async () => {
  const view = await loseMembers(2);

  expect(view.getByText('2 need a look')).toBeOnTheScreen();
  expect(view.queryByText('Ben +1')).toBeNull();
});

test('five members who need a look share one pin', async () => {
  const view = await loseMembers(5);

  expect(view.getByText('5 need a look')).toBeOnTheScreen();
  expect(view.getByText('Ben +4')).toBeOnTheScreen();
});
