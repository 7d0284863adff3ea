import {wrapError} from '../AppError';
import {createMembershipBackup} from '../database/repair/membershipBackup';
import {deleteRepairReports, findRepairReport} from '../database/repair/repairReports';
import {SECOND_MS} from '../timeUnits';

const BACKUP_KEY = 'membershipBackup';
// Release 1.0.0 has no backup, but stored this setting with its first pack.
const ACTIVE_PACK_KEY = 'activePackId';
// Role changes arrive in bursts, and one backup serves a whole burst.
const BACKUP_DELAY_MS = 2 * SECOND_MS;

/**
 * iOS keeps an uninstalled app's secrets but not its settings, so without settings the secrets are
 * not this installation's.
 *
 * @returns {Promise<import('../database/repair/restore').RecoveryData>}
 */
export const readRecoveryData = async ({secureStorage, settingsStorage}) => {
  const backupText = await settingsStorage.getItem(BACKUP_KEY);
  const hasSettings =
    backupText !== null || (await settingsStorage.getItem(ACTIVE_PACK_KEY)) !== null;
  return {backupText, secretNames: hasSettings ? await secureStorage.listSecretNames() : []};
};

/** Keeps the backup current from which a repair restores the packs, and reads the repairs' report. */
export const createStorageRepair = ({connection, settingsStorage, scheduler, logger}) => {
  let unsubscribe = null;
  let cancelTask = null;
  let pendingSave = null;

  const saveBackup = async () => {
    const backupText = await connection.runTransaction(createMembershipBackup);
    await settingsStorage.setItem(BACKUP_KEY, backupText);
  };

  const scheduleBackup = () => {
    cancelTask?.();
    cancelTask = scheduler.scheduleTask(() => {
      pendingSave = saveBackup().catch(error =>
        logger.logError(wrapError('STORAGE_FAILED', error)),
      );
    }, BACKUP_DELAY_MS);
  };

  const start = () => {
    unsubscribe = connection.onChange(
      changeName => changeName === 'rosterChanged' && scheduleBackup(),
    );
    scheduleBackup();
  };

  const stop = async () => {
    unsubscribe?.();
    cancelTask?.();
    await pendingSave;
  };

  return {
    start,
    stop,
    getReport: () => connection.runTransaction(findRepairReport),
    dismissReport: () => connection.runTransaction(deleteRepairReports),
    onReportChange: listener =>
      connection.onChange(changeName => changeName === 'repairReportChanged' && listener()),
  };
};
