import {MINUTE_MS, SECOND_MS} from '../../src/timeUnits';
import {INITIAL_PIN} from '../fakes/mesh/firmware/initialSettings';
import {REBOOT_DELAY_MS} from '../fakes/mesh/radio';
import {openTab} from '../support/openScreens';
import {PHOTO_CONTENT} from '../support/testContents';
import {setUsedBudget} from '../support/testStorage';

const FIRST_RELEASE_RADIOS = {radioState: {history: 'firstRelease'}};

const openRadioScreen = async options => {
  const {simulation, phone, view} = await openTab('Settings', options);
  await view.pressButton(/Meshtastic_a000/);
  return {simulation, phone, view};
};

const acceptSetup = async view => {
  await view.pressButton('Set up radio');
  await view.advanceTime(REBOOT_DELAY_MS);
  await view.pressButton('Done');
};

const changePin = async (view, pinText) => {
  await view.pressButton(/Change PIN/);
  await view.typeText('PIN', pinText);
  await view.pressButton('Save PIN');
  await view.advanceTime(REBOOT_DELAY_MS);
};

describe('the radio banner', () => {
  test('names the cause and counts the waiting messages', async () => {
    const {phone, view} = await openTab('Settings');

    await view.runAction(() => phone.radio.setPower(false));
    await view.runAction(() => phone.sendText('At the fork'));

    expect(view.getByText('Radio not connected')).toBeOnTheScreen();
    expect(view.getByText('Reconnecting. 1 message is waiting.')).toBeOnTheScreen();
  });

  test('leads to the Outbox when a message waits', async () => {
    const {phone, view} = await openTab('Settings');
    await view.runAction(() => phone.radio.setPower(false));
    await view.runAction(() => phone.sendText('At the fork'));

    await view.pressButton(/Radio not connected/);

    expect(view.getByText('At the fork')).toBeOnTheScreen();
  });

  test('leads to the fix when no message waits', async () => {
    const {phone, view} = await openTab('Settings');
    await view.runAction(() => phone.services.radioLink.setBluetoothState('off'));

    await view.pressButton(/Radio not connected/);

    expect(view.getByText(/Turn on Bluetooth/)).toBeOnTheScreen();
  });

  test('sets up a paired radio that has lost its settings, without a scan', async () => {
    const {phone, view} = await openTab('Settings');
    await view.runAction(phone.radio.eraseSettings);

    await view.pressButton(/Radio not connected/);
    await acceptSetup(view);

    expect(view.getByText('Connected')).toBeOnTheScreen();
    expect(view.queryByText('Radio not connected')).toBeNull();
  });

  test('counts down while the budget is exhausted', async () => {
    const {phone, view} = await openTab('Settings', {
      preparePhone: commander => setUsedBudget(commander, {releaseInMs: 4 * MINUTE_MS}),
    });

    await view.runAction(() => phone.sendText('At the fork'));
    await view.advanceTime(SECOND_MS);

    expect(view.getByText('Sending resumes in 3:59. 1 message is waiting.')).toBeOnTheScreen();
  });

  test('does not call the budget used up when only a photo has to wait', async () => {
    const {phone, view} = await openTab('Settings', {
      preparePhone: commander => setUsedBudget(commander, {usedMs: 30_000, releaseInMs: MINUTE_MS}),
    });

    await view.runAction(() => phone.sendContent(PHOTO_CONTENT));

    expect(view.getByText('Sending time is short')).toBeOnTheScreen();
  });

  test('counts down to the next try when the firmware refuses to send', async () => {
    const {phone, view} = await openTab('Settings');
    phone.services.radioLink.refuseWrites('RADIO_DUTY_CYCLE');

    await view.runAction(() => phone.sendText('At the fork'));

    expect(view.getByText('Next try in 1:00. 1 message is waiting.')).toBeOnTheScreen();
  });
});

describe('the radio screen', () => {
  test('pairing a different radio keeps the messages, the nodeId and the role', async () => {
    const {simulation, phone, view} = await openRadioScreen();
    await view.runAction(() => phone.sendText('Old radio'));
    await view.advanceTime(10 * SECOND_MS);
    simulation.mesh.addRadio({id: 'b111', role: null});

    await view.pressButton('Pair a different radio');
    await view.pressButton(/Meshtastic_b111/);
    await acceptSetup(view);
    await view.runAction(() => phone.sendText('New radio'));
    await view.advanceTime(10 * SECOND_MS);

    expect(view.getAllByText('RC_b111')[0]).toBeOnTheScreen();
    expect(await phone.getPack()).toMatchObject({ownNodeId: phone.nodeId, ownRole: 'commander'});
    expect(await phone.listTexts()).toEqual(['Old radio', 'New radio']);
    expect(await simulation.phones[1].listTexts()).toEqual(['Old radio', 'New radio']);
  });

  test('shows the safety notice only for the first radio', async () => {
    const {simulation, view} = await openRadioScreen();
    simulation.mesh.addRadio({id: 'b111'});
    await view.pressButton('Pair a different radio');
    await view.pressButton(/Meshtastic_b111/);
    await view.pressButton('Use it as my radio');

    await view.pressButton('Pair a different radio');
    await view.pressButton(/Meshtastic_a000/);
    await view.pressButton('Use it as my radio');

    expect(view.getByRole('button', {name: 'Forget this radio'})).toBeOnTheScreen();
  });

  test('forgets the radio after a confirmation', async () => {
    const {phone, view} = await openRadioScreen();

    await view.pressButton('Forget this radio');
    await view.pressButton('Forget radio');

    expect(view.getByText('No radio paired')).toBeOnTheScreen();
    expect(phone.radio.isConnectable()).toBe(true);
  });

  test('shows the PIN before the radio is forgotten', async () => {
    const {view} = await openRadioScreen();

    await view.pressButton('Forget this radio');

    expect(view.getByText(/Write this down/)).toBeOnTheScreen();
    expect(view.getByText(String(INITIAL_PIN))).toBeOnTheScreen();
  });

  test('makes the radio beep', async () => {
    const {phone, view} = await openRadioScreen();

    await view.pressButton('Make it beep');

    expect(phone.radio.getState().beepCount).toBeGreaterThan(0);
  });

  test('changes the label', async () => {
    const {view} = await openRadioScreen();

    await view.pressButton('Change label');
    await view.typeText('Label', 'ana');
    await view.pressButton('Save label');
    await view.advanceTime(REBOOT_DELAY_MS);

    expect(view.getAllByText('ANA_a000')[0]).toBeOnTheScreen();
  });

  test('offers the new settings to a radio of release 1.0.0 until it has them', async () => {
    const {view} = await openRadioScreen(FIRST_RELEASE_RADIOS);

    await view.pressButton('Set up again');
    await acceptSetup(view);

    expect(view.getByText('Connected')).toBeOnTheScreen();
    expect(view.queryByText(/New settings are available/)).toBeNull();
  });

  test('does not offer to cancel a pending PIN change, and reports its result', async () => {
    const {view} = await openRadioScreen();
    await view.pressButton(/Change PIN/);
    await view.typeText('PIN', '482913');
    await view.pressButton('Save PIN');
    expect(view.getByText(/can no longer be cancelled/)).toBeOnTheScreen();

    await view.pressButton('Close');
    await view.advanceTime(REBOOT_DELAY_MS);

    expect(view.getByText('The radio has its new PIN')).toBeOnTheScreen();
  });

  test('replaces the factory PIN with one that is typed with a space', async () => {
    const {view} = await openRadioScreen(FIRST_RELEASE_RADIOS);

    await changePin(view, '482 913');

    expect(view.getByText('482913')).toBeOnTheScreen();
    expect(view.queryByText('Still the factory PIN')).toBeNull();
  });

  test.each([
    ['4829', 'Enter 6 digits. The first cannot be 0.'],
    ['123456', 'That is the factory PIN. Choose another.'],
  ])('refuses the PIN %s with its reason', async (pinText, expectedReason) => {
    const {view} = await openRadioScreen();

    await changePin(view, pinText);

    expect(view.getByText(expectedReason)).toBeOnTheScreen();
  });
});

test('deleting all data shows the PIN first', async () => {
  const {view} = await openTab('Settings');

  await view.pressButton('Delete all data');

  expect(view.getByText(String(INITIAL_PIN))).toBeOnTheScreen();
});
