import {useTranslation} from 'react-i18next';

import {useCommand} from '../../../components/useCommand';
import {useFormatters} from '../../../components/useFormatters';
import {useNow} from '../../../components/useNow';
import {formatDecimalDegrees, getCourse} from '../../../maps/geometry/geodesy';
import {MAX_RALLY_NAME_LENGTH} from '../../../protocol/limits';
import {placeRallyPoint} from '../../../redux/positions';
import NameDialog from '../NameDialog';

const RallyPointDialog = ({thread, point, ownFix, onClose}) => {
  const {t} = useTranslation();
  const {formatDistance, formatBearing} = useFormatters();
  const {runCommand, isPending} = useCommand();
  const now = useNow();

  const lines = [formatDecimalDegrees(point)];
  const course = ownFix && getCourse(ownFix, point, now);
  if (course && course.bearingDegrees !== null) {
    lines.push(`${formatDistance(course.distanceM)} · ${formatBearing(course.bearingDegrees)}`);
  }

  return (
    <NameDialog
      title={t('map.rallyPoint.title')}
      message={lines.join('\n')}
      placeholder={t('map.rallyPoint.example')}
      maxNameLength={MAX_RALLY_NAME_LENGTH}
      confirmLabel={t('map.rallyPoint.place')}
      isPending={isPending}
      onSubmit={name => runCommand(placeRallyPoint(thread, {...point, name}), {onSuccess: onClose})}
      onCancel={onClose}
    />
  );
};

export default RallyPointDialog;
