import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {applyOpacity, palette} from '../../../assets/palette';
import AppText from '../../../components/AppText';

const UnreadMarker = () => {
  const {t} = useTranslation();
  return (
    <View style={styles.marker}>
      <View style={styles.rule} />
      <AppText role="heading" variant="small" color={palette.primaryText} style={styles.label}>
        {t('chat.unreadMarker')}
      </AppText>
      <View style={styles.rule} />
    </View>
  );
};

const styles = StyleSheet.create({
  marker: {padding: 12, paddingBottom: 4, flexDirection: 'row', alignItems: 'center', gap: 12},
  rule: {flex: 1, height: 1, backgroundColor: applyOpacity(palette.primaryText, 0.35)},
  label: {flexShrink: 1, fontWeight: '700'},
});

export default UnreadMarker;
