import map from 'lodash/map';
import maxBy from 'lodash/maxBy';

import {getFormatters} from '../locales/formatters';
import {describeConcern, formatNames} from '../locales/watchTexts';
import {selectPack, selectPacks} from '../redux/packs';
import {snoozeForNight, snoozeMember} from '../redux/watch';
import {HOUR_MS} from '../timeUnits';
import {getNextMorning} from '../watch/snoozes';
import {canLeadTrip, isEndReminderDue} from '../watch/trips';
import {observeNotificationAction} from './notificationActions';

const SNOOZE_ACTION_ID = 'snoozeMembers';
const NIGHT_ACTION_ID = 'snoozeForNight';
// Earlier in the day, one wrong press on the lock screen would mute the watch for the whole hike.
const MAX_NIGHT_DURATION_MS = 13 * HOUR_MS;

/**
 * Shows each WatchNotice, and a reminder before the watch ends. The notice that concerns have cleared
 * replaces the one that raised them only if both name the same members.
 */
export const startWatchAlerts = ({
  store,
  messaging,
  radio,
  notifications,
  i18n,
  appInfo,
  clock,
  reportFailure,
}) => {
  const listActions = now => {
    const nightDurationMs = getNextMorning(now, appInfo.getTimeSettings().timeZone) - now;
    const snoozeAction = {id: SNOOZE_ACTION_ID, title: i18n.t('watch.snoozeHour')};
    const nightAction = {id: NIGHT_ACTION_ID, title: i18n.t('watch.snoozeNight')};
    return nightDurationMs <= MAX_NIGHT_DURATION_MS ? [snoozeAction, nightAction] : [snoozeAction];
  };

  const showNotice = async ({packId, type, isCleared, concerns}) => {
    const {t} = i18n;
    const now = clock.getTime();
    const pack = await messaging.getPack(packId);
    const nodeIds = map(concerns, 'nodeId');
    const newestConcern = maxBy(concerns, 'since');
    const member = pack.members.find(({nodeId}) => nodeId === newestConcern.nodeId);
    const formatters = getFormatters({i18n, appInfo});
    const names = {callsign: formatNames(t, pack, nodeIds), pack: pack.name};
    await notifications.showNotification({
      id: `watch/${packId}/${type}/${nodeIds.join()}`,
      title: type === 'isolated' ? pack.name : t('notifications.packMessage', names),
      data: {packId, nodeIds: nodeIds.join()},
      ...(isCleared
        ? {channel: 'message', body: t(`watch.cleared.${type}`)}
        : {
            channel: 'urgent',
            body: describeConcern({t, formatters, now}, newestConcern, member),
            actions: listActions(now),
          }),
    });
  };

  messaging.on('watchNotice', notice => showNotice(notice).catch(reportFailure));

  const remindedEndByPackId = new Map();

  const showEndReminder = pack => {
    remindedEndByPackId.set(pack.id, pack.watch.until);
    const time = getFormatters({i18n, appInfo}).formatTime(pack.watch.until);
    return notifications.showNotification({
      id: `watch/${pack.id}/end`,
      channel: 'message',
      title: pack.name,
      body: i18n.t(pack.trip && canLeadTrip(pack) ? 'trips.endsSoon' : 'watch.endsSoon', {time}),
      data: {packId: pack.id},
    });
  };

  // The radio's telemetry also wakes a locked phone.
  radio.on('telemetry', () =>
    selectPacks(store.getState())
      .filter(pack => remindedEndByPackId.get(pack.id) !== pack.watch.until)
      .filter(pack => isEndReminderDue(pack, clock.getTime()))
      .forEach(pack => showEndReminder(pack).catch(reportFailure)),
  );

  // A notification can outlast its pack.
  const observeAction = (actionId, listThunks) =>
    observeNotificationAction({store, notifications, reportFailure}, actionId, data =>
      Promise.all(
        selectPack(store.getState(), data.packId) ? listThunks(data).map(store.dispatch) : [],
      ),
    );

  observeAction(SNOOZE_ACTION_ID, ({packId, nodeIds}) =>
    nodeIds.split(',').map(text => snoozeMember({packId, nodeId: Number(text)})),
  );
  observeAction(NIGHT_ACTION_ID, ({packId}) => [snoozeForNight(packId)]);
};
