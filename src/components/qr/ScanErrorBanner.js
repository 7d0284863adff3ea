import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyleHook, radius} from '../../assets/theme';
import {isSameDay} from '../../locales/formatters';
import Banner from '../Banner';
import {useAnnouncement} from '../useAnnouncement';
import {useErrorText} from '../useErrorText';
import {useFormatters} from '../useFormatters';

const ScanErrorBanner = ({error}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatDay, formatTime} = useFormatters();
  const errorText = useErrorText(error);
  useAnnouncement(errorText);

  // A wrong clock on either phone makes a new card look expired, which the two times reveal.
  const describeExpiry = ({expiresAt, now}) => {
    const formatTimestamp = time =>
      isSameDay(expiresAt, now)
        ? formatTime(time)
        : t('admission.timeWithDay', {time: formatTime(time), day: formatDay(time, now)});
    return t('admission.expiredTimes', {
      expiryTime: formatTimestamp(expiresAt),
      ownTime: formatTimestamp(now),
    });
  };

  return (
    <View style={styles.container}>
      <Banner
        icon="alert-circle-outline"
        title={errorText}
        message={error.code === 'CARD_EXPIRED' ? describeExpiry(error.details) : null}
      />
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  container: {
    paddingVertical: 4,
    borderRadius: radius.button,
    overflow: 'hidden',
    backgroundColor: colors.warningContainer,
  },
}));

export default ScanErrorBanner;
