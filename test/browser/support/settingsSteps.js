import {expect} from '@playwright/test';

import {openTab, pressElement} from './commonSteps';

/** Opens the preview on the Start screen, and adds the steps of a single phone to its controls. */
export const openStart = async (openPreview, options) => {
  const preview = await openPreview(options);
  const [phone] = preview.phones;

  // A stacked screen and a dialog come after the screen that they cover.
  const pressButton = name => pressElement(phone.getByRole('button', {name}).last());

  return {
    ...preview,
    phone,
    pressButton,
    /** Captures the phone once it shows `expectedText`. */
    captureState: async (name, expectedText) => {
      await expect(phone.getByText(expectedText).last()).toBeVisible();
      await preview.capture(name);
    },
    openSettings: () => openTab(phone, 'Settings'),
    /** Calls a method of test/fakes/mesh/radio.js on the phone's radio. */
    callRadio: (...call) =>
      preview.runInPhone(({getRadio}, [methodName, value]) => getRadio()[methodName](value), call),
    /** Calls a method of test/fakes/mesh/firmwareLink.js. */
    callRadioLink: (...call) =>
      preview.runInPhone(
        ({services}, [methodName, value]) => services.radioLink[methodName](value),
        call,
      ),
  };
};
