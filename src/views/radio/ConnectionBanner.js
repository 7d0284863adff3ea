import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import Banner from '../../components/Banner';
import {Route} from '../../navigation/routes';
import {selectPairedRadio} from '../../redux/radio';
import {appendWaitingCount} from './waitingText';

// The radio screen explains every other status.
const STATUSES_FIXED_BY_PAIRING = ['none', 'needsSetup', 'firmwareTooOld'];

/** Leads to the Outbox if `waitingCount` messages wait, and otherwise to the fix for `status`. */
const ConnectionBanner = ({status, waitingCount = 0}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const radio = useSelector(selectPairedRadio);

  const handlePress = () => {
    if (waitingCount > 0) {
      navigation.navigate(Route.OUTBOX);
    } else if (STATUSES_FIXED_BY_PAIRING.includes(status)) {
      navigation.navigate(Route.PAIRING, {radio});
    } else {
      navigation.navigate(Route.RADIO);
    }
  };

  return (
    <Banner
      icon="bluetooth-off"
      title={t('common.radioNotConnected')}
      message={appendWaitingCount(t(`radio.banner.causes.${status}`), waitingCount, t)}
      onPress={handlePress}
    />
  );
};

export default ConnectionBanner;
