import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import RadioRow from '../RadioRow';

const getSignalIcons = colors => ({
  strong: {name: 'signal-cellular-3', color: colors.success},
  fair: {name: 'signal-cellular-2', color: colors.textSecondary},
  weak: {name: 'signal-cellular-1', color: colors.textSecondary},
});

const ScanResultRow = ({radio: {id, name, signalLevel}, onPress}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  // Radios do not advertise their firmware version, so it is known only from an earlier connection.
  const firmwareVersion = useSelector(state => state.radio.knownRadios[id]?.firmwareVersion);

  const signalText = t(`pairing.scan.signal.${signalLevel}`);
  const firmwareText = firmwareVersion
    ? t('pairing.scan.firmware', {firmwareVersion})
    : t('pairing.scan.firmwareUnknown');
  return (
    <RadioRow
      name={name}
      trailing={<Icon {...getSignalIcons(colors)[signalLevel]} />}
      onPress={onPress}>
      <AppText variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={1.5}>
        {`${signalText} · ${firmwareText}`}
      </AppText>
    </RadioRow>
  );
};

export default ScanResultRow;
