import {SECOND_MS} from '../../src/timeUnits';
import {REBOOT_DELAY_MS} from '../fakes/mesh/radio';
import {getBuzzCount, isBuzzing, listChannelKeys, raiseSos} from '../support/buzzerSteps';
import {openTab} from '../support/openScreens';

const SWITCH_NAME = 'Radio sounds for an SOS';
const KEY_WARNING = /will go on sounding for your packs/;

const openRadioScreen = async options => {
  const screen = await openTab('Settings', options);
  await screen.view.pressButton(/Meshtastic_a000/);
  return screen;
};

const getSwitch = view => view.getByRole('switch', {name: SWITCH_NAME});

describe('the switch', () => {
  test('is on by default, and the radio sounds', async () => {
    const {simulation, phone, view} = await openRadioScreen();
    expect(getSwitch(view)).toBeChecked();

    await view.runAction(() => raiseSos(simulation.ben, simulation.advanceTime));

    expect(isBuzzing(phone)).toBe(true);
  });

  test('keeps the radio silent while it is off, also after a restart', async () => {
    const {simulation, phone, view} = await openRadioScreen();
    await view.pressElement(getSwitch(view));

    await view.runAction(phone.restart);
    await view.runAction(() => raiseSos(simulation.ben, simulation.advanceTime));

    expect(getBuzzCount(phone)).toBe(0);
  });

  test('does not keep an own SOS from sounding the other radios', async () => {
    const {simulation, phone, view} = await openRadioScreen();
    await view.pressElement(getSwitch(view));

    await view.runAction(() => raiseSos(phone, simulation.advanceTime));

    expect(isBuzzing(simulation.ben)).toBe(true);
  });

  test('comes on when a radio from release 1.0.0 is set up again', async () => {
    const {view} = await openRadioScreen({radioState: {history: 'firstRelease'}});
    expect(getSwitch(view)).not.toBeChecked();
    expect(view.getByText('Set this radio up again so that it can sound.')).toBeOnTheScreen();

    await view.pressButton('Set up again');
    await view.pressButton('Set up radio');
    await view.advanceTime(REBOOT_DELAY_MS);
    await view.pressButton('Done');

    expect(getSwitch(view)).toBeChecked();
  });

  test('is disabled for another radio model', async () => {
    const {view} = await openRadioScreen({radioState: {model: 'OTHER'}});

    expect(getSwitch(view)).toBeDisabled();
    expect(view.getByText('Ridgecall cannot make this radio model sound.')).toBeOnTheScreen();
  });

  test('names the limit to someone in eight packs', async () => {
    const {phone, view} = await openRadioScreen();

    for (let count = 2; count <= 8; count++) {
      await view.runAction(() =>
        phone.messaging.createPack({name: `Trip ${count}`, callsign: 'Ana'}),
      );
    }

    expect(view.getByText(/A radio can sound for 7 packs/)).toBeOnTheScreen();
  });
});

test('"Delete all data" deletes the keys from the radio', async () => {
  const {phone, view} = await openTab('Settings');
  await view.pressButton('Delete all data');
  expect(view.queryByText(KEY_WARNING)).toBeNull();

  await view.pressButton('Delete everything');
  await view.advanceTime(SECOND_MS);

  expect(listChannelKeys(phone.radio)).toEqual([]);
});

test.each([
  ['Delete all data', () => openTab('Settings')],
  ['Forget this radio', openRadioScreen],
])('"%s" warns that a radio out of reach keeps its keys', async (actionName, openScreen) => {
  const {phone, view} = await openScreen();
  await view.runAction(() => phone.radio.setPower(false));

  await view.pressButton(actionName);

  expect(view.getByText(KEY_WARNING)).toBeOnTheScreen();
});
