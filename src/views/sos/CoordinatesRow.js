import {useTranslation} from 'react-i18next';

import {useCommand} from '../../components/useCommand';
import {useFormatters} from '../../components/useFormatters';
import {useNow} from '../../components/useNow';
import {formatDecimalDegrees} from '../../maps/geometry/geodesy';
import {copyText} from '../../redux/app';
import SosRow from './SosRow';

/** Copies the coordinates when pressed. The translation `subtitleKey` gets {accuracy, age}. */
const CoordinatesRow = ({fix, subtitleKey}) => {
  const {t} = useTranslation();
  const {formatAge, formatDistance} = useFormatters();
  const {runCommand} = useCommand();
  const now = useNow();
  const coordinates = formatDecimalDegrees(fix);
  const age = fix.fixedAt === null ? t('sos.position.unknownAge') : formatAge(now - fix.fixedAt);
  return (
    <SosRow
      icon="map-marker"
      title={coordinates}
      subtitle={t(subtitleKey, {accuracy: formatDistance(fix.accuracyM), age})}
      trailingIcon="content-copy"
      accessibilityHint={t('sos.position.copyHint')}
      onPress={() => runCommand(copyText(coordinates))}
    />
  );
};

export default CoordinatesRow;
