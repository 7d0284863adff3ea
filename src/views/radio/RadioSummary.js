import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import StatusLine from '../../components/StatusLine';
import {selectConnectionStatus, selectIsBatteryLow} from '../../redux/radio';
import RadioRow from './RadioRow';

// The icon font has battery-10 to battery-90, and plain "battery" for a full one.
const getLevelIcon = batteryPct => {
  const roundedPct = Math.max(10, Math.round(batteryPct / 10) * 10);
  return roundedPct < 100 ? `battery-${roundedPct}` : 'battery';
};

const BatteryLevel = ({batteryPct, isCharging}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const isLow = useSelector(selectIsBatteryLow);

  if (isCharging) {
    return (
      <View style={styles.level}>
        <Icon name="battery-charging" size={20} color={colors.success} />
        <AppText variant="captionBold" maxFontSizeMultiplier={1.5}>
          {t('radio.battery.charging')}
        </AppText>
      </View>
    );
  }
  if (batteryPct === null) {
    return null;
  }
  return (
    <View
      accessible
      aria-label={t('radio.battery.level', {value: batteryPct})}
      style={styles.level}>
      <Icon
        name={getLevelIcon(batteryPct)}
        size={20}
        color={isLow ? colors.warning : colors.textSecondary}
      />
      <AppText
        variant="bodyBold"
        maxFontSizeMultiplier={1.2}
        color={isLow ? colors.warning : colors.text}>
        {t('units.percent', {value: batteryPct})}
      </AppText>
    </View>
  );
};

/** The paired radio's name, connection and battery. */
const RadioSummary = ({radio: {name, batteryPct, isCharging}, onPress}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const status = useSelector(selectConnectionStatus);
  const isConnected = status === 'connected';
  return (
    <RadioRow
      name={name}
      iconColor={isConnected ? colors.primaryText : colors.textSecondary}
      detail={isConnected && <BatteryLevel batteryPct={batteryPct} isCharging={isCharging} />}
      trailing={onPress && <Icon name="chevron-right" size={20} color={colors.textSecondary} />}
      onPress={onPress}>
      <StatusLine
        isOk={isConnected}
        text={t(`radio.statuses.${status}`)}
        maxFontSizeMultiplier={1.5}
      />
    </RadioRow>
  );
};

const styles = StyleSheet.create({
  level: {flexDirection: 'row', alignItems: 'center', gap: 4},
});

export default RadioSummary;
