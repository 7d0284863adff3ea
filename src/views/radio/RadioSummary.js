import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import Icon from '../../components/Icon';
import StatusLine from '../../components/StatusLine';
import {selectConnectionStatus} from '../../redux/radio';
import BatteryLevel from './BatteryLevel';
import RadioRow from './RadioRow';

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

export default RadioSummary;
