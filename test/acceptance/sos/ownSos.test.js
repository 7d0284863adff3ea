import {fireEvent} from '@testing-library/react-native';

import AppError from '../../../src/AppError';
import {SOS_REPEAT_INTERVAL_MS} from '../../../src/protocol/limits';
import {SECOND_MS} from '../../../src/timeUnits';
import {SOS_HOLD_MS} from '../../../src/views/sos/SosHoldProgress';
import {openThread} from '../../support/appPhone';
import {renderPhones} from '../../support/renderPhones';
import {createAppPack} from '../commonSteps';
import {DELIVERY_MS, holdSosButton, renderSosPack, runAndDeliver, startOwnSos} from './sosSteps';

const startSosWithRadioOff = async () => {
  const pack = await renderSosPack();
  await pack.view.runAction(() => pack.ana.radio.setPower(false));
  await holdSosButton(pack.view);
  return pack;
};

const cancelSos = async view => {
  await view.pressButton('Cancel SOS');
  await view.pressButton('Cancel SOS');
};

test('check 9: an SOS repeats every 30 s until a member comes into range and confirms', async () => {
  const simulation = await createAppPack(2);
  const [ana, ben] = simulation.phones;
  ben.radio.setInRange(false);
  openThread(ana);
  const [anaView, benView] = await renderPhones(simulation, simulation.phones);

  await holdSosButton(anaView);
  expect(anaView.getByText('Sending, attempt 1')).toBeOnTheScreen();
  await anaView.advanceTime(SOS_REPEAT_INTERVAL_MS);
  expect(anaView.getByText('Sending, attempt 2')).toBeOnTheScreen();
  await anaView.advanceTime(SOS_REPEAT_INTERVAL_MS);
  expect(anaView.getByText('Sending, attempt 3')).toBeOnTheScreen();

  ben.radio.setInRange(true);
  await benView.advanceTime(SOS_REPEAT_INTERVAL_MS + 5 * SECOND_MS);
  await benView.pressButton('Confirm');
  await anaView.advanceTime(DELIVERY_MS);

  expect(anaView.getByText('SOS confirmed')).toBeOnTheScreen();
  expect(anaView.getByText('Confirmed by Ben')).toBeOnTheScreen();
});

describe('the SOS button', () => {
  test('shows the hold progress while it is held', async () => {
    const {view} = await renderSosPack();

    await view.runAction(() => fireEvent(view.getByLabelText('SOS'), 'pressIn'));

    expect(view.getByText('Keep holding')).toBeOnTheScreen();
  });

  test('explains itself and starts nothing when released early', async () => {
    const {view, ana} = await renderSosPack();

    await holdSosButton(view, SOS_HOLD_MS - 1);
    await view.advanceTime(SECOND_MS);

    expect(view.getByText(/hold SOS until the ring is full/)).toBeOnTheScreen();
    expect(await ana.messaging.listSosEvents()).toEqual([]);
  });

  test('starts an SOS from its screen reader action', async () => {
    const {view} = await renderSosPack();
    const event = {nativeEvent: {actionName: 'sendSos'}};

    await view.runAction(() => fireEvent(view.getByLabelText('SOS'), 'accessibilityAction', event));

    expect(view.getByRole('heading', {name: 'Sending, attempt 1'})).toBeOnTheScreen();
  });

  test('is on a screen above the tabs', async () => {
    const {view} = await renderSosPack();
    await view.pressTab(/Settings/);
    await view.pressButton(/^Language/);

    await holdSosButton(view);

    expect(view.getByRole('heading', {name: 'Sending, attempt 1'})).toBeOnTheScreen();
  });

  test("is on another member's alarm", async () => {
    const {view, ben} = await renderSosPack();
    await runAndDeliver(view, ben.startSos);

    await view.runAction(() => fireEvent(view.getByLabelText('SOS'), 'pressIn'));
    await view.advanceTime(SOS_HOLD_MS);

    expect(view.getByText('Your SOS · Sending, attempt 1')).toBeOnTheScreen();
  });

  test('leads back to an open SOS with a tap', async () => {
    const {view} = await startOwnSos();
    await view.pressButton('Back');

    await holdSosButton(view, 0);

    expect(view.getByText('Cancel SOS')).toBeOnTheScreen();
  });
});

describe('while sending', () => {
  test('counts down to the next attempt', async () => {
    const {view} = await startOwnSos();

    await view.advanceTime(12 * SECOND_MS);

    expect(view.getByText(/^Next attempt in 1[3-8] seconds$/)).toBeOnTheScreen();
  });

  test('does not present the phones reached as confirmations', async () => {
    const {view} = await startOwnSos();

    await view.advanceTime(DELIVERY_MS);

    expect(view.getByText('Reached 2 of 2 phones')).toBeOnTheScreen();
    expect(view.getByText('Nobody has confirmed yet')).toBeOnTheScreen();
  });

  test('says when the pack has nobody else', async () => {
    const {simulation, view, ana} = await renderSosPack();
    await view.runAction(() => simulation.formPack([ana], 'Solo'));

    await holdSosButton(view);

    expect(view.getByText('You are alone in this pack')).toBeOnTheScreen();
  });

  test('names each pack to which it goes', async () => {
    const {simulation, view, ana} = await renderSosPack();
    await view.runAction(() => simulation.formPack([ana], 'Solo'));

    await holdSosButton(view);

    expect(view.getByText('To Solo, Ridge')).toBeOnTheScreen();
  });

  test('has a banner that leads back from the chat', async () => {
    const {view} = await startOwnSos();
    await view.pressButton('Write');

    await view.pressElement(view.getByText('Your SOS in Ridge'));

    expect(view.getByText('Cancel SOS')).toBeOnTheScreen();
  });

  test('opens the dialer with 112', async () => {
    const {view, ana} = await startOwnSos();

    await view.pressButton('Try calling 112');

    expect(ana.services.dialer.getDialedNumber()).toBe('112');
  });

  test('names the number on a device without a dialer', async () => {
    const {view, ana} = await startOwnSos();
    ana.services.dialer.openDialer = phoneNumber =>
      Promise.reject(new AppError('DIALER_UNAVAILABLE', 'no dialer', {phoneNumber}));

    await view.pressButton('Try calling 112');

    expect(view.getByText(/Dial 112 on another phone/)).toBeOnTheScreen();
  });
});

describe('with a radio problem', () => {
  test('says that nothing was sent while the radio is off', async () => {
    const {view} = await startSosWithRadioOff();

    await view.advanceTime(2 * SOS_REPEAT_INTERVAL_MS);

    expect(view.getByText('Not sent yet')).toBeOnTheScreen();
    expect(view.getByText('Radio not connected')).toBeOnTheScreen();
  });

  test('counts the first attempt once the radio is back', async () => {
    const {view, ana} = await startSosWithRadioOff();

    await runAndDeliver(view, () => ana.radio.setPower(true));

    expect(view.getByText('Sending, attempt 1')).toBeOnTheScreen();
  });

  test('stops claiming to send when the radio disconnects', async () => {
    const {view, ana} = await startOwnSos();

    await view.runAction(() => ana.radio.setPower(false));

    expect(view.getByText('Sending is interrupted')).toBeOnTheScreen();
  });

  test('reports a radio that disconnects after the confirmation', async () => {
    const {view, ana, ben} = await startOwnSos();
    await view.advanceTime(DELIVERY_MS);
    await runAndDeliver(view, ben.confirmSos);

    await view.runAction(() => ana.radio.setPower(false));

    expect(view.getByRole('heading', {name: 'Sending is interrupted'})).toBeOnTheScreen();
    expect(view.getByText('Radio not connected')).toBeOnTheScreen();
  });

  test.each([
    ['RADIO_DUTY_CYCLE', 'The radio refuses to send'],
    ['RADIO_QUEUE_FULL', 'Waiting for the radio'],
    ['RADIO_WRITE_FAILED', 'Radio not connected'],
  ])('explains the refusal %s', async (errorCode, explanation) => {
    const {view, ana} = await renderSosPack();
    ana.services.radioLink.refuseWrites(errorCode);

    await holdSosButton(view);
    await view.advanceTime(3 * SECOND_MS);

    expect(view.getByText('Not sent yet')).toBeOnTheScreen();
    expect(view.getByText(explanation)).toBeOnTheScreen();
  });
});

describe('cancelling', () => {
  test('needs a confirmation', async () => {
    const {view} = await startOwnSos();

    await view.pressButton('Cancel SOS');
    await view.pressButton('Keep SOS on');
    await view.advanceTime(SOS_REPEAT_INTERVAL_MS);

    expect(view.getByText('Sending, attempt 2')).toBeOnTheScreen();
  });

  test('says when the all-clear was sent', async () => {
    const {view} = await startOwnSos();

    await cancelSos(view);

    expect(view.getByText('SOS cancelled')).toBeOnTheScreen();
    expect(view.getByText('The all-clear was sent')).toBeOnTheScreen();
  });

  test.each([
    [true, /^It has reached every phone/],
    [false, /^Members who are out of range/],
  ])(
    'with isInRange %s for one member, says %s of the all-clear',
    async (isInRange, expectedText) => {
      const {view, cleo} = await startOwnSos();
      cleo.radio.setInRange(isInRange);

      await cancelSos(view);
      await view.advanceTime(4 * SOS_REPEAT_INTERVAL_MS);

      expect(view.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('says that the pack has not been told while the radio is off', async () => {
    const {view, ana} = await startOwnSos();
    await view.runAction(() => ana.radio.setPower(false));

    await cancelSos(view);

    expect(view.getByText('Your pack has not been told yet')).toBeOnTheScreen();
  });

  test('says that nobody was alerted if no attempt was sent', async () => {
    const {view} = await startSosWithRadioOff();

    await cancelSos(view);

    expect(view.getByText('Nobody was alerted')).toBeOnTheScreen();
  });
});
