import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';

const NEARBY_DEVICES_API_LEVEL = 31;

/** Android has no permission named Bluetooth, so this names the one that the user must allow. */
const AndroidPermissionNote = () => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  if (Platform.OS !== 'android') {
    return null;
  }
  const hasNearbyDevices = Platform.Version >= NEARBY_DEVICES_API_LEVEL;
  return (
    <AppText variant="caption" color={colors.textSecondary} isCentered>
      {t(hasNearbyDevices ? 'pairing.bluetooth.nearbyNote' : 'pairing.bluetooth.locationNote')}
    </AppText>
  );
};

export default AndroidPermissionNote;
