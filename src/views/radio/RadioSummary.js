import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {palette} from '../../assets/palette';
import Icon from '../../components/Icon';
import StatusLine from '../../components/StatusLine';
import {selectConnectionStatus} from '../../redux/radio';
import BatteryLevel from './BatteryLevel';
import RadioRow from './RadioRow';

/** The paired radio's name, connection and battery. */
const RadioSummary = ({radio: {name, batteryPct, isCharging}, onPress}) => {
  const {t} = useTranslation();
  const status = useSelector(selectConnectionStatus);
  const isConnected = status === 'connected';
  return (
    <RadioRow
      name={name}
      iconColor={isConnected ? palette.primaryText : palette.textSecondary}
      detail={isConnected && <BatteryLevel batteryPct={batteryPct} isCharging={isCharging} />}
      trailing={onPress && <Icon name="chevron-right" size={20} color={palette.textSecondary} />}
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
