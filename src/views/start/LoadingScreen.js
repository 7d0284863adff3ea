import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {useTheme} from '../../assets/theme';
import Logo from './Logo';

/** The logo is centered, as on the native launch screen that precedes this one. */
const LoadingScreen = () => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  return (
    <View style={styles.screen}>
      <Logo size={136} />
      <ActivityIndicator
        accessible
        accessibilityLabel={t('common.loading')}
        color={colors.textSecondary}
        style={styles.indicator}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  indicator: {position: 'absolute', bottom: '25%'},
});

export default LoadingScreen;
