import range from 'lodash/range';

import {MINUTE_MS} from '../../src/timeUnits';
import {REBOOT_DELAY_MS} from '../fakes/mesh/radio';
import {openTab} from '../support/openScreens';

/** Opens `flowName` from the radio screen, next to radios with the ids b100, b101 and so on. */
const openFlow = async (flowName, radioStates = [{}]) => {
  const {simulation, phone, view} = await openTab('Settings');
  const radios = radioStates.map((state, index) =>
    simulation.mesh.addRadio({id: `b${100 + index}`, role: null, ...state}),
  );
  await view.pressButton(/Meshtastic_a000/);
  await view.pressButton(flowName);
  return {simulation, phone, view, radios};
};

const pressButtons = async (view, ...names) => {
  for (const name of names) {
    await view.pressButton(name);
  }
};

describe('a repeater', () => {
  const setUpRepeater = async () => {
    const context = await openFlow('Set up a repeater');
    await pressButtons(context.view, /b100/, 'Set up repeater');
    await context.view.advanceTime(REBOOT_DELAY_MS);
    return context;
  };

  test('is set up from a spare radio', async () => {
    const {view, radios} = await setUpRepeater();

    expect(view.getByText('The repeater is ready')).toBeOnTheScreen();
    expect(radios[0].getState()).toMatchObject({role: 'repeater', name: 'RPT_b100'});
  });

  test('has its new PIN on the radio screen', async () => {
    const {view, radios} = await setUpRepeater();

    await view.pressButton('Done');

    expect(
      view.getByText(String(radios[0].getSettings().config.bluetooth.fixedPin)),
    ).toBeOnTheScreen();
  });

  test('does not replace the paired radio', async () => {
    const {phone} = await setUpRepeater();

    expect(phone.core.radio.getState()).toMatchObject({
      radio: {id: 'a000'},
      connectionStatus: 'connected',
    });
  });

  test("is made from a member's radio only after the consequence is named", async () => {
    const {view} = await openFlow('Set up a repeater', [{role: 'member'}]);

    await view.pressButton(/b100/);

    expect(view.getByText(/they can no longer send or receive/)).toBeOnTheScreen();
  });
});

test.each([
  ['Firmware update needed', 'Pair a different radio', {firmwareVersion: '2.5.20'}, []],
  ['Set up this radio?', 'Pair a different radio', {}, []],
  ['The repeater is ready', 'Set up a repeater', {}, ['Set up repeater']],
])(
  'an SOS raises the alarm while the phone stays on "%s"',
  async (stepTitle, flowName, radioState, buttonNames) => {
    const {simulation, view} = await openFlow(flowName, [radioState]);
    await pressButtons(view, /b100/, ...buttonNames);
    await view.advanceTime(REBOOT_DELAY_MS);
    expect(view.getByText(stepTitle)).toBeOnTheScreen();

    await view.runAction(simulation.ben.startSos);
    await view.advanceTime(REBOOT_DELAY_MS);

    expect(view.getByText('Ben needs help')).toBeOnTheScreen();
  },
);

test('a confirmation is sent while the phone stays on a failed set-up', async () => {
  const {simulation, phone, view, radios} = await openFlow('Set up a repeater');
  await pressButtons(view, /b100/, 'Set up repeater');
  radios[0].setPower(false);
  await view.advanceTime(MINUTE_MS);
  await view.runAction(simulation.ben.startSos);
  await view.advanceTime(MINUTE_MS);

  await view.runAction(phone.confirmSos);
  await view.advanceTime(MINUTE_MS);

  expect(await simulation.ben.getSos()).toMatchObject({state: 'confirmed'});
});

describe('preparing radios', () => {
  const prepareRadios = async radioCount => {
    const context = await openFlow(
      'Prepare radios',
      range(radioCount).map(() => ({})),
    );
    const {view} = context;
    await view.typeText('PIN for all of them', '246810');
    await pressButtons(view, 'Find the first radio', /b100/, 'Choose another radio');
    for (const {id} of context.radios) {
      await pressButtons(view, new RegExp(id), 'Set up radio');
      await view.advanceTime(REBOOT_DELAY_MS);
      await view.pressButton('Next radio');
    }
    return context;
  };

  test('gives ten radios numbered labels and one PIN', async () => {
    const {radios} = await prepareRadios(10);

    const settings = radios.map(radio => radio.getSettings());

    expect(settings.map(({user}) => user.shortName).join(' ')).toBe(
      'RC01 RC02 RC03 RC04 RC05 RC06 RC07 RC08 RC09 RC10',
    );
    expect(new Set(settings.map(({config}) => config.bluetooth.fixedPin))).toEqual(
      new Set([246810]),
    );
  });

  test('leaves each one free for another phone, and the own radio connected', async () => {
    const {phone, radios} = await prepareRadios(1);

    expect(radios[0].isConnectable()).toBe(true);
    expect(phone.core.radio.getState()).toMatchObject({
      radio: {id: 'a000'},
      connectionStatus: 'connected',
    });
  });

  test('moves a prepared radio from the scan results to its own list', async () => {
    const {view} = await prepareRadios(1);

    expect(view.getByText('Prepared · 1')).toBeOnTheScreen();
    expect(view.queryByRole('button', {name: /b100/})).toBeNull();
  });

  test('continues the labels and the PIN the next time', async () => {
    const {view} = await prepareRadios(1);

    await pressButtons(view, 'Done', 'Prepare radios');

    expect(view.getByLabelText('First label')).toHaveDisplayValue('RC02');
    expect(view.getByLabelText('PIN for all of them')).toHaveDisplayValue('246810');
  });
});
