import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {palette} from '../../../assets/palette';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';

const SIGNAL_ICONS = {
  strong: {name: 'signal-cellular-3', color: palette.success},
  fair: {name: 'signal-cellular-2', color: palette.textSecondary},
  weak: {name: 'signal-cellular-1', color: palette.textSecondary},
};

const ScanResultRow = ({radio: {id, name, signalLevel}, onPress}) => {
  const {t} = useTranslation();
  // Radios do not advertise their firmware version, so it is known only from an earlier connection.
  const firmwareVersion = useSelector(state => state.radio.knownRadios[id]?.firmwareVersion);

  const signalText = t(`pairing.scan.signal.${signalLevel}`);
  const firmwareText = firmwareVersion
    ? t('pairing.scan.firmware', {firmwareVersion})
    : t('pairing.scan.firmwareUnknown');
  return (
    <ListRow
      leading={<IconTile icon="radio-handheld" size={44} />}
      title={name}
      subtitle={`${signalText} · ${firmwareText}`}
      trailing={<Icon {...SIGNAL_ICONS[signalLevel]} />}
      onPress={onPress}
    />
  );
};

export default ScanResultRow;
