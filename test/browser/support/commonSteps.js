import {waitUntilSettled} from './settling';

// Longer than the timeout in src/components/doubleTapGuard.js.
const MIN_PRESS_INTERVAL_MS = 420;
const SCROLL_DURATION_MS = 1000;

/** An init script that records the time of each document's last click. */
export const recordClickTimes = () => {
  window.lastClickAt = -Infinity;
  window.addEventListener('click', event => (window.lastClickAt = event.timeStamp), true);
};

const waitAfterLastClick = (_, intervalMs) =>
  new Promise(resolve => {
    setTimeout(resolve, Math.max(0, window.lastClickAt + intervalMs - performance.now()));
  });

/** Waits until a press on `element` can no longer be the second tap of a double tap. */
export const waitForDoubleTapTimeout = element =>
  element.evaluate(waitAfterLastClick, MIN_PRESS_INTERVAL_MS);

export const pressElement = async (element, clickOptions) => {
  await waitForDoubleTapTimeout(element);
  await element.click(clickOptions);
};

// Each `scope` is one of `preview.phones`, or another locator that contains the control.

/** A stacked screen comes after the screen that it covers, which may have the same button. */
export const getButton = (scope, name) => scope.getByRole('button', {name, exact: true}).last();

export const pressButtons = async (scope, ...names) => {
  for (const name of names) {
    await pressElement(getButton(scope, name));
  }
};

export const getScrollHint = scope => scope.getByTestId('scroll-hint').filter({visible: true});

/** Presses "Read on" until the button `name`, which accepts a warning, is enabled. */
export const readWarnings = async (scope, name) => {
  const button = getButton(scope, name);
  await button.evaluate(waitUntilSettled);
  while (await button.isDisabled()) {
    await getScrollHint(scope).last().click();
    await button.page().waitForTimeout(SCROLL_DURATION_MS);
  }
};

export const pressTab = (scope, name) => pressElement(scope.getByRole('tab', {name}));

/** Opens a Home tab from the Start screen. */
export const openTab = async (phone, name) => {
  await pressButtons(phone, 'Continue');
  await pressTab(phone, name);
};
