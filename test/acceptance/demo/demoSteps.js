import {SECOND_MS} from '../../../src/timeUnits';
import {APP_PHONE} from '../../support/appPhone';
import {renderPhones} from '../../support/renderPhones';
import {createTestWorld} from '../../support/testWorld';

export const OPEN_DEMO_LABEL = 'Look around without a device';

const TAB_NAMES = ['Chat', 'Map', 'Pack', 'Settings'];

export const renderFreshInstall = async () => {
  const simulation = createTestWorld();
  const phone = await simulation.addPhone({type: APP_PHONE, isPaired: false});
  // The real app writes a backup shortly after its start, which is no effect of the demo.
  await simulation.advanceTime(10 * SECOND_MS);
  const [view] = await renderPhones(simulation, [phone]);
  return {phone, view};
};

/** Presses each tab or button in `names`, and leaves time for decoding after each. */
export const pressControls = async (view, ...names) => {
  for (const name of names) {
    await (TAB_NAMES.includes(name) ? view.pressTab(name) : view.pressButton(name));
    await view.advanceTime(SECOND_MS);
  }
};

/** Opens the demo on a fresh install, then presses the controls in `names`. */
export const openDemo = async (...names) => {
  const {phone, view} = await renderFreshInstall();
  await pressControls(view, OPEN_DEMO_LABEL, ...names);
  return {phone, view};
};
