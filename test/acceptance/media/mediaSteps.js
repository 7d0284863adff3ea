import {fireEvent} from '@testing-library/react-native';

import {MINUTE_MS} from '../../../src/timeUnits';
import {APP_PHONE, openThread} from '../../support/appPhone';
import {renderPhones} from '../../support/renderPhones';
import {createTestPack} from '../../support/testWorld';

/** Long enough for every fragment of a photo, and shorter than the fragment timeout. */
export const TRANSFER_MS = 0.9 * MINUTE_MS;
export const REPAIR_MS = 20 * MINUTE_MS;

/** Renders Ana's and Ben's phones on the pack chat, or with `isDirect` on their direct thread. */
export const renderMediaPack = async ({isDirect, preparePhones, ...phoneOptions} = {}) => {
  const simulation = await createTestPack({memberCount: 2, type: APP_PHONE, ...phoneOptions});
  const [ana, ben] = simulation.phones;
  await preparePhones?.({ana, ben});
  openThread(ana, isDirect ? ben : null);
  openThread(ben, isDirect ? ana : null);
  const [anaView, benView] = await renderPhones(simulation, simulation.phones);

  const sendFromAna = async content => {
    await anaView.runAction(() => ana.sendContent(content, {to: isDirect ? ben : null}));
    await anaView.advanceTime(TRANSFER_MS);
  };
  return {ana, ben, anaView, benView, sendFromAna};
};

/** Fires an event of the responder system, such as 'responderGrant', on a HoldButton. */
export const fireTouch = (view, label, eventName, pageX = 300) =>
  view.runAction(() => fireEvent(view.getByLabelText(label), eventName, {nativeEvent: {pageX}}));

export const holdButton = async (view, label, durationMs) => {
  await fireTouch(view, label, 'responderGrant');
  await view.advanceTime(durationMs);
};

export const holdAndRelease = async (view, label, durationMs) => {
  await holdButton(view, label, durationMs);
  await fireTouch(view, label, 'responderRelease');
};
