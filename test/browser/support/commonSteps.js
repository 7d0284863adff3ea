// Each `scope` is one of `preview.phones`, or another locator that contains the control.

/** A stacked screen comes after the screen that it covers, which may have the same button. */
export const getButton = (scope, name) => scope.getByRole('button', {name, exact: true}).last();

export const pressButtons = async (scope, ...names) => {
  for (const name of names) {
    await getButton(scope, name).click();
  }
};

export const pressTab = (scope, name) => scope.getByRole('tab', {name}).click();

/** Opens a Home tab from the Start screen. */
export const openTab = async (phone, name) => {
  await pressButtons(phone, 'Continue');
  await pressTab(phone, name);
};
