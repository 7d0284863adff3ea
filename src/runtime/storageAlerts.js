import differenceBy from 'lodash/differenceBy';

import {selectPacksWithoutKeys} from '../redux/membership';
import {loadRepairReport, selectRepairReport} from '../redux/repairReport';
import {observeStore} from './observeStore';

const REPAIR_ALERT_ID = 'storageRepaired';

const getKeysAlertId = pack => `keysMissing/${pack.id}`;

/** Notifies of a repaired database, and of each pack whose keys cannot be read. */
export const startStorageAlerts = ({store, storageRepair, notifications, i18n, reportFailure}) => {
  const showAlert = (id, texts) =>
    notifications.showNotification({id, channel: 'radio', data: {}, ...texts}).catch(reportFailure);
  const cancelAlert = id => notifications.cancelNotification(id).catch(reportFailure);

  storageRepair.onReportChange(() => store.dispatch(loadRepairReport()).catch(reportFailure));

  observeStore(store, selectRepairReport, report =>
    report
      ? showAlert(REPAIR_ALERT_ID, {
          title: i18n.t('storage.repaired.title'),
          body: i18n.t('notifications.storageRepairedBody'),
        })
      : cancelAlert(REPAIR_ALERT_ID),
  );

  observeStore(store, selectPacksWithoutKeys, (packs, previousPacks) => {
    for (const pack of differenceBy(packs, previousPacks, 'id')) {
      showAlert(getKeysAlertId(pack), {
        title: i18n.t('notifications.notListeningForPack', {pack: pack.name}),
        body: i18n.t('errors.PACK_KEYS_MISSING'),
      });
    }
    differenceBy(previousPacks, packs, 'id').map(getKeysAlertId).forEach(cancelAlert);
  });
};
