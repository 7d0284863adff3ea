import {waitForDoubleTapTimeout} from './commonSteps';

/** Presses the mouse on `button` and leaves it down. Returns the point that was pressed. */
export const startHold = async (page, button) => {
  await waitForDoubleTapTimeout(button);
  await button.hover();
  await page.mouse.down();
  const {x, y, width, height} = await button.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
};

/** Holds the SOS button of `phone` until the SOS screen is open. */
export const holdSosButton = async (page, phone) => {
  await startHold(page, phone.getByRole('button', {name: 'SOS', exact: true}));
  await phone.getByRole('button', {name: 'Cancel SOS'}).waitFor();
  await page.mouse.up();
};
