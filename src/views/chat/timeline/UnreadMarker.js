import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {applyOpacity, createStyleHook, useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';

const UnreadMarker = () => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View style={styles.marker}>
      <View style={styles.rule} />
      <AppText role="heading" variant="small" color={colors.primaryText} style={styles.label}>
        {t('chat.unreadMarker')}
      </AppText>
      <View style={styles.rule} />
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  marker: {padding: 12, paddingBottom: 4, flexDirection: 'row', alignItems: 'center', gap: 12},
  rule: {flex: 1, height: 1, backgroundColor: applyOpacity(colors.primaryText, 0.35)},
  label: {flexShrink: 1, fontWeight: '700'},
}));

export default UnreadMarker;
