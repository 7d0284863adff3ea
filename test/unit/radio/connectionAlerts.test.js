import {MINUTE_MS} from '../../../src/timeUnits';
import {APP_PHONE} from '../../support/appPhone';
import {createTestWorld} from '../../support/testWorld';

test.each([
  ['Switch your radio on', ({radio}) => radio.setPower(false)],
  ['Turn on Bluetooth', ({services}) => services.radioLink.setBluetoothState('off')],
  ['Allow Bluetooth', ({services}) => services.radioLink.setBluetoothState('unauthorized')],
  ['pair your radio again', ({radio}) => radio.eraseSettings()],
])(
  'the notification of a lost connection says "%s" if that is the remedy',
  async (remedy, breakConnection) => {
    const simulation = createTestWorld();
    const phone = await simulation.addPhone({type: APP_PHONE});

    breakConnection(phone);
    await simulation.advanceTime(3 * MINUTE_MS);

    expect(phone.services.notifications.listShown()).toMatchObject([
      {body: expect.stringContaining(remedy)},
    ]);
  },
);
