import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {SECOND_MS} from '../../../src/timeUnits';
import {openTab} from '../../support/openScreens';

export const TRANSFER_MS = 10 * SECOND_MS;
export const OWN_POSITION = {latitude: 46, longitude: 8, accuracyM: 6};
/** 1.1 km north of OWN_POSITION. */
export const NORTH_POSITION = {latitude: 46.01, longitude: 8, accuracyM: 8};
export const HUT = {
  type: 'place',
  itemId: 7,
  kind: 'hut',
  name: 'Planika',
  latitude: 46,
  longitude: 8.01,
};

/** Opens the Map tab on Ana's phone, which is at `position` or, with null, has no fix. */
export const openMap = async ({position = OWN_POSITION, ...options} = {}) => {
  const preparePhone = ({services}) => services.location.setPosition(position);
  const {simulation, phone: ana, view} = await openTab('Map', {preparePhone, ...options});

  const receiveContent = async (sender, content) => {
    await view.runAction(() => sender.sendContent(content));
    await view.advanceTime(TRANSFER_MS);
  };

  return {
    simulation,
    view,
    ana,
    ben: simulation.phones[1],
    location: ana.services.location,
    receiveContent,
    receivePosition: (sender, fix) =>
      receiveContent(sender, {
        type: 'position',
        fix: {fixedAt: simulation.clock.getTime(), ...fix},
      }),
    /** The contents of the pack chat on Ben's phone, once Ana's outbox has had time to empty. */
    listSentContents: async () => {
      await view.advanceTime(TRANSFER_MS);
      return (await simulation.phones[1].listMessages()).map(message => message.content);
    },
    fireGesture: (testId, events) =>
      view.runAction(() => fireGestureHandler(getByGestureTestId(testId), events)),
    chooseMapAction: async name => {
      await view.pressButton('More map actions');
      await view.pressButton(name);
    },
  };
};
