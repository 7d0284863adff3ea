import {HOUR_MS, MINUTE_MS} from '../../src/timeUnits';

const METERS_PER_DEGREE = 111_200;

export const getTrailPosition = northM => ({
  latitude: 46 + northM / METERS_PER_DEGREE,
  longitude: 8,
});

export const movePhones = (phones, northM) =>
  phones.forEach(({services}) => services.location.setPosition(getTrailPosition(northM)));

export const chooseSharing = ({messaging, packId}, sharingChoice) =>
  messaging.setSharingChoice({packId, sharingChoice});

/** Everyone stands at the start of the trail and shares during trips, and the commander starts one. */
export const startSharedTrip = async (simulation, durationMs = 12 * HOUR_MS) => {
  const [commander] = simulation.phones;
  movePhones(simulation.phones, 0);
  await Promise.all(simulation.phones.map(phone => chooseSharing(phone, 'trips')));
  await commander.messaging.startTrip({packId: commander.packId, durationMs});
  await simulation.advanceTime(3 * MINUTE_MS);
  return simulation;
};

/** Returns "title: body" of each notice of the watch that an APP_PHONE has shown. */
export const listWatchNotices = ({services}) =>
  services.notifications
    .listHistory()
    .filter(({id}) => id.startsWith('watch/'))
    .map(({title, body}) => `${title}: ${body}`);

export const pressNotificationButton = ({services: {notifications}}, title) => {
  const hasTitle = action => action.title === title;
  const notification = notifications.listShown().findLast(({actions}) => actions?.some(hasTitle));
  notifications.pressAction(notification, notification.actions.find(hasTitle).id);
};
