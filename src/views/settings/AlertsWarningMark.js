import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {createStyleHook, useTheme} from '../../assets/theme';
import Icon from '../../components/Icon';
import {selectAlertLevel, selectCanAlertsSound} from '../../redux/permissions';

/** A mark that is shown while a system setting silences the SOS alarm, or a pack lacks its keys. */
const AlertsWarningMark = ({style}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const canAlertsSound = useSelector(selectCanAlertsSound);
  const level = useSelector(selectAlertLevel);
  if (canAlertsSound && level !== 'notReceiving') {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('settings.alerts.limited.title')}
      style={[styles.mark, style]}>
      <Icon name="exclamation-thick" size={14} color={colors.background} />
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  mark: {
    width: 20,
    height: 20,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.warning,
  },
}));

export default AlertsWarningMark;
