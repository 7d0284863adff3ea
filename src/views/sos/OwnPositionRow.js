import noop from 'lodash/noop';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import {usePermission} from '../../components/usePermission';
import {selectOwnFix} from '../../redux/location';
import CoordinatesRow from './CoordinatesRow';
import SosRow from './SosRow';

/** The position that an own SOS carries, or the reason why it has none. */
const OwnPositionRow = ({sos}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const ownFix = useSelector(selectOwnFix);
  const {isGranted, runWithPermission, permissionDialog} = usePermission('location');

  if (sos.fix) {
    return <CoordinatesRow fix={sos.fix} subtitleKey="sos.position.own" />;
  }
  if (ownFix) {
    // After a confirmation there is no further attempt that could carry the fix.
    const subtitleKey =
      sos.state === 'confirmed' ? 'sos.position.ownSeparate' : 'sos.position.ownUnsent';
    return <CoordinatesRow fix={ownFix} subtitleKey={subtitleKey} />;
  }
  if (isGranted) {
    return (
      <SosRow
        icon="crosshairs-question"
        iconColor={colors.warning}
        title={t('sos.position.searchingTitle')}
        subtitle={t('sos.position.searchingMessage')}
      />
    );
  }
  // The runtime starts tracking as soon as the permission is granted.
  return (
    <>
      <SosRow
        icon="map-marker-off"
        iconColor={colors.warning}
        title={t('sos.position.missing')}
        subtitle={t('sos.position.denied')}
        trailingIcon="chevron-right"
        onPress={() => runWithPermission(noop)}
      />
      {permissionDialog}
    </>
  );
};

export default OwnPositionRow;
