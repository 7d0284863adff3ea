import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import ConfirmDialog from '../../components/ConfirmDialog';
import ProblemCard from '../../components/ProblemCard';
import {useCommand} from '../../components/useCommand';
import {dismissRepairReport, selectRepairReport} from '../../redux/repairReport';

const listLosses = ({lostPackCount, hasLostMessages, hasLostMaps}) =>
  [lostPackCount > 0 && 'packs', hasLostMessages && 'messages', hasLostMaps && 'maps'].filter(
    Boolean,
  );

/** Says what the repair of a damaged database could not save. Without a repair it shows nothing. */
const RepairReportDialog = () => {
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const report = useSelector(selectRepairReport);
  if (!report) {
    return null;
  }

  const losses = listLosses(report);
  return (
    <ConfirmDialog
      icon="database-alert-outline"
      title={t('storage.repaired.title')}
      message={t(losses.length > 0 ? 'storage.repaired.message' : 'storage.repaired.minorMessage')}
      cancelLabel={t('common.done')}
      onCancel={() => runCommand(dismissRepairReport())}>
      {losses.map(loss => (
        <ProblemCard
          key={loss}
          title={t(`storage.losses.${loss}.title`)}
          message={t(`storage.losses.${loss}.message`)}
        />
      ))}
    </ConfirmDialog>
  );
};

export default RepairReportDialog;
