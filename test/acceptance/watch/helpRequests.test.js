import {MINUTE_MS} from '../../../src/timeUnits';
import {renderPackTab} from '../../support/membershipScreens';
import {createAppPack} from '../commonSteps';
import {HUT, NORTH_POSITION, openMap} from '../map/mapSteps';

const NEED_HELP = {type: 'sticker', sticker: 'needHelp'};

/** Ana's Pack tab, two minutes after Ben has asked for help. */
const receiveHelpRequest = async () => {
  const simulation = await createAppPack(3);
  await simulation.ben.sendContent(NEED_HELP);
  await simulation.advanceTime(2.5 * MINUTE_MS);
  return renderPackTab(simulation);
};

test('the Pack tab flags a member who has asked for help, also without a trip', async () => {
  const view = await receiveHelpRequest();

  expect(view.getByText('Needs a look')).toBeOnTheScreen();
  expect(view.getByText('Asked for help 2 min ago')).toBeOnTheScreen();
});

test('"Dismiss" in the member\'s sheet removes the flag', async () => {
  const view = await receiveHelpRequest();

  await view.pressButton(/^Ben/);
  await view.pressButton('Dismiss');

  expect(view.queryByText(/^Asked for help/)).toBeNull();
});

test("the map's panel features the member who has asked for help", async () => {
  const {view, simulation, ben, receiveContent, receivePosition} = await openMap({memberCount: 3});
  await receivePosition(ben, {...NORTH_POSITION, latitude: 46.002});
  await receivePosition(simulation.cleo, NORTH_POSITION);

  await receiveContent(simulation.cleo, NEED_HELP);

  expect(view.getByText(/^Asked for help just now/)).toBeOnTheScreen();
});

test("the request replaces a selected place in the map's panel", async () => {
  const {view, ben, receiveContent, receivePosition, chooseMapAction} = await openMap();
  await receivePosition(ben, NORTH_POSITION);
  await receiveContent(ben, HUT);
  await chooseMapAction('Members and places');
  await view.pressButton(HUT.name);

  await receiveContent(ben, NEED_HELP);

  expect(view.getByText('Asked for help just now')).toBeOnTheScreen();
});

test("the map's panel features the request of a member without a position", async () => {
  const {view, ben, receiveContent} = await openMap();
  ben.services.location.setPosition(null);

  await receiveContent(ben, NEED_HELP);

  expect(view.getByRole('button', {name: 'Asked for help just now'})).toHaveTextContent(
    /Has not shared a position/,
  );
});
