import {fireEvent} from '@testing-library/react-native';

import {SECOND_MS} from '../../../src/timeUnits';
import {SOS_HOLD_MS} from '../../../src/views/sos/SosHoldProgress';
import {APP_PHONE, openThread} from '../../support/appPhone';
import {renderPhones} from '../../support/renderPhones';
import {createTestWorld} from '../../support/testWorld';

/** Long enough for a frame and its ack to cross the mesh, and shorter than the repeat interval. */
export const DELIVERY_MS = 20 * SECOND_MS;

/** A pack of three, with Ana's phone rendered on the chat. Ben and Cleo have no screens. */
export const renderSosPack = async ({position = null, locationPermission = 'granted'} = {}) => {
  const simulation = createTestWorld();
  const prepareServices = ({location, permissions}) => {
    location.setPosition(position);
    permissions.setStatus('location', locationPermission);
  };
  const ana = await simulation.addPhone({type: APP_PHONE, prepareServices});
  const ben = await simulation.addPhone();
  const cleo = await simulation.addPhone();
  await simulation.formPack(simulation.phones);
  openThread(ana);
  const [view] = await renderPhones(simulation, [ana]);
  return {simulation, view, ana, ben, cleo};
};

export const holdSosButton = async (view, durationMs = SOS_HOLD_MS) => {
  const button = view.getByLabelText('SOS');
  await view.runAction(() => fireEvent(button, 'pressIn'));
  await view.advanceTime(durationMs);
  await view.runAction(() => fireEvent(button, 'pressOut'));
  await view.pressElement(button);
};

export const startOwnSos = async options => {
  const pack = await renderSosPack(options);
  await holdSosButton(pack.view);
  return pack;
};

/** Runs `action` on another phone and waits for its frames to arrive. */
export const runAndDeliver = async (view, action) => {
  await view.runAction(action);
  await view.advanceTime(DELIVERY_MS);
};

export const confirmFirstSos = async ({messaging}) => {
  const [sos] = await messaging.listSosEvents();
  await messaging.confirmSos(sos.localId);
};
