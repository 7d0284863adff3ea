import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useTheme} from '../../assets/theme';
import {useMemberLabel} from '../../components/useMemberLabel';
import SosRow from './SosRow';

const ConfirmerRow = ({packId, nodeId}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {callsign} = useMemberLabel(packId, nodeId);
  return (
    <SosRow
      icon="account-check"
      iconColor={colors.success}
      title={t('sos.confirmers.confirmedBy', {callsign})}
      style={styles.row}
    />
  );
};

const styles = StyleSheet.create({
  row: {minHeight: 48},
});

export default ConfirmerRow;
