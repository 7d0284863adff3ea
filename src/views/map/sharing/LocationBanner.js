import noop from 'lodash/noop';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {radius} from '../../../assets/theme';
import Banner from '../../../components/Banner';
import {usePermission} from '../../../components/usePermission';
import {LOCATION_STATUS_ICONS} from './useLocationStatus';

/** Explains a `status` other than 'ready'. If it is 'denied', a press asks for the permission. */
const LocationBanner = ({status}) => {
  const {t} = useTranslation();
  const {runWithPermission, permissionDialog} = usePermission('location');
  return (
    <View style={styles.card}>
      <Banner
        icon={LOCATION_STATUS_ICONS[status]}
        title={t(`map.location.${status}.title`)}
        message={t(`map.location.${status}.message`)}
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
