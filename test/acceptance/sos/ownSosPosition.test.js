import {Platform} from 'react-native';

import {SOS_REPEAT_INTERVAL_MS} from '../../../src/protocol/limits';
import {HUT_POSITION, SADDLE_POSITION} from '../../support/testContents';
import {holdSosButton, renderSosPack, runAndDeliver, startOwnSos} from './sosSteps';

const HUT_COORDINATES = '46.37821 N, 13.83664 E';

describe('the position of an own SOS', () => {
  test('is shown with its accuracy and time', async () => {
    const {view} = await startOwnSos({position: HUT_POSITION});

    expect(view.getByLabelText(HUT_COORDINATES)).toBeOnTheScreen();
    expect(view.getByText(/^Within 6 m · measured at \d\d:\d\d$/)).toBeOnTheScreen();
  });

  test('is not waited for when there is no fix yet', async () => {
    const {view} = await startOwnSos();

    expect(view.getByText('Sending, attempt 1')).toBeOnTheScreen();
    expect(view.getByText('No position yet')).toBeOnTheScreen();
  });

  test('is marked as unsent until an attempt has carried it', async () => {
    const {view, ana} = await startOwnSos();

    await view.runAction(() => ana.services.location.setPosition(HUT_POSITION));
    expect(view.getByText(/has not been sent yet/)).toBeOnTheScreen();
    await view.advanceTime(SOS_REPEAT_INTERVAL_MS);

    expect(view.queryByText(/has not been sent yet/)).not.toBeOnTheScreen();
  });

  test('follows the sender while the radio is off', async () => {
    const {view, ana} = await startOwnSos({position: SADDLE_POSITION});
    await view.runAction(() => ana.radio.setPower(false));

    await view.runAction(() => ana.services.location.setPosition(HUT_POSITION));

    expect(view.getByLabelText(HUT_COORDINATES)).toBeOnTheScreen();
  });

  test('is flagged as missing when location is denied', async () => {
    const {view} = await startOwnSos({position: HUT_POSITION, locationPermission: 'denied'});

    expect(view.getByText('Sending, attempt 1')).toBeOnTheScreen();
    expect(view.getByText('SOS without a position')).toBeOnTheScreen();
  });

  test('is not said to go out after a confirmation if there is none', async () => {
    const {view, ben} = await startOwnSos({locationPermission: 'denied'});
    await view.advanceTime(SOS_REPEAT_INTERVAL_MS);

    await runAndDeliver(view, ben.confirmSos);

    expect(view.getByText('It keeps going out until you end it')).toBeOnTheScreen();
  });

  test('can be allowed from the SOS screen', async () => {
    const {view, ana} = await startOwnSos({position: HUT_POSITION, locationPermission: 'denied'});
    ana.services.permissions.setStatus('location', 'granted');

    await view.pressButton(/Allow location/);

    expect(view.getByLabelText(HUT_COORDINATES)).toBeOnTheScreen();
  });

  test.each([
    {os: 'ios', locationPermission: 'denied', warningCount: 1},
    {os: 'ios', locationPermission: 'granted', warningCount: 0},
    {os: 'android', locationPermission: 'denied', warningCount: 0},
  ])(
    'being $locationPermission on $os gives $warningCount warning of slower repeats',
    async ({os, locationPermission, warningCount}) => {
      const {view} = await renderSosPack({locationPermission});
      const platform = jest.replaceProperty(Platform, 'OS', os);

      await holdSosButton(view).finally(platform.restore);

      expect(view.queryAllByText(/about every 60 seconds/)).toHaveLength(warningCount);
    },
  );
});
