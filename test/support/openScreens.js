import {APP_PHONE} from './appPhone';
import {renderPhones} from './renderPhones';
import {createTestPack, createTestWorld} from './testWorld';

/** Opens Pairing on a fresh install, next to the radio Meshtastic_a000. Takes addPhone's options. */
export const openPairing = async phoneOptions => {
  const simulation = createTestWorld();
  const phone = await simulation.addPhone({type: APP_PHONE, isPaired: false, ...phoneOptions});
  const [view] = await renderPhones(simulation, [phone]);
  await view.pressButton('Pair radio');
  return {simulation, phone, view};
};

/** Opens a Home tab on the commander's phone. `preparePhone(phone)` runs before it is rendered. */
export const openTab = async (tabName, {preparePhone, ...packOptions} = {}) => {
  const simulation = await createTestPack({memberCount: 2, type: APP_PHONE, ...packOptions});
  const [phone] = simulation.phones;
  await preparePhone?.(phone);
  const [view] = await renderPhones(simulation, [phone]);
  await view.pressButton('Continue');
  await view.pressTab(tabName);
  return {simulation, phone, view};
};
