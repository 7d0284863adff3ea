import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {TOUCH_TARGET_SIZE} from '../../assets/theme';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Touchable from '../../components/Touchable';
import {closeScreen, Route} from '../../navigation/routes';
import {useOpenPackTab} from './useOpenPackTab';

/** The two ways to leave an SOS screen, neither of which ends the SOS. */
const SosHeader = ({packId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openPackTab = useOpenPackTab(packId);
  return (
    <View style={styles.bar}>
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        onPress={() => closeScreen(navigation)}
      />
      <Touchable style={styles.link} onPress={() => openPackTab(Route.CHAT_TAB)}>
        <Icon name="message-text-outline" size={20} />
        <AppText variant="captionBold" maxFontSizeMultiplier={1.4} style={styles.linkText}>
          {t('sos.writeMessage')}
        </AppText>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {paddingHorizontal: 4, flexDirection: 'row', justifyContent: 'space-between'},
  link: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  linkText: {flexShrink: 1},
});

export default SosHeader;
