import noop from 'lodash/noop';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {radius} from '../../../assets/theme';
import Banner from '../../../components/Banner';
import {usePermission} from '../../../components/usePermission';
import {selectLocationAccess} from '../../../redux/permissions';
import {LOCATION_STATUS_ICONS} from './useLocationStatus';

/** Explains a `status` other than 'ready'. If it is 'denied', a press asks for the permission. */
const LocationBanner = ({status, isCompact}) => {
  const {t} = useTranslation();
  const {runWithPermission, permissionDialog} = usePermission('location');
  const cause = useSelector(selectLocationAccess) === 'approximate' ? 'approximate' : status;
  return (
    <View style={styles.card}>
      <Banner
        icon={LOCATION_STATUS_ICONS[status]}
        title={t(`map.location.${cause}.title`)}
        message={!isCompact && t(`map.location.${cause}.message`)}
        onPress={status === 'denied' ? () => runWithPermission(noop) : undefined}
      />
      {permissionDialog}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: radius.button, overflow: 'hidden'},
});

export default LocationBanner;
