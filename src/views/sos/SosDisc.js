import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';

/** A decorative disc with the letters SOS, or with `icon` in their place. */
const SosDisc = ({size, color, icon}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const letterStyle = {fontSize: size * 0.3, lineHeight: size * 0.4, letterSpacing: size * 0.01};
  return (
    <View
      aria-hidden
      style={[styles.disc, {width: size, height: size, backgroundColor: color ?? colors.sos}]}>
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.54)} color={colors.background} />
      ) : (
        <AppText color={colors.onSos} allowFontScaling={false} style={[styles.text, letterStyle]}>
          {t('content.sos')}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {borderRadius: 999, alignItems: 'center', justifyContent: 'center'},
  text: {fontWeight: '900'},
});

export default SosDisc;
