import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import {openHomeTab, Route} from '../../navigation/routes';
import {setDemoOpen} from '../../redux/app';
import {selectActivePackId} from '../../redux/packs';
import {selectHasPairedRadio} from '../../redux/radio';
import ContourBackdrop from './ContourBackdrop';
import Logo from './Logo';

const APP_NAME = 'Ridgecall';

const StartScreen = ({navigation}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {top, bottom} = useSafeAreaInsets();
  const hasPack = useSelector(state => selectActivePackId(state) !== null);
  const hasRadio = useSelector(selectHasPairedRadio);

  return (
    <View style={[styles.screen, {paddingTop: top, paddingBottom: bottom}]}>
      <ContourBackdrop />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <Logo size={84} />
          <AppText role="heading" variant="display" style={styles.name}>
            {APP_NAME}
          </AppText>
          <AppText color={colors.textSecondary} maxFontSizeMultiplier={1.4} style={styles.tagline}>
            {t('start.tagline')}
          </AppText>
        </View>
        <View style={styles.actions}>
          {hasPack && (
            <Button label={t('common.continue')} onPress={() => openHomeTab(navigation)} />
          )}
          {!hasPack && hasRadio && (
            <Button label={t('start.openPacks')} onPress={() => navigation.navigate(Route.PACKS)} />
          )}
          <Button
            label={t('start.pairRadio')}
            icon="bluetooth"
            variant={hasPack || hasRadio ? 'secondary' : 'primary'}
            onPress={() => navigation.navigate(Route.PAIRING)}
          />
          <Button
            label={t('start.openDemo')}
            variant="secondary"
            onPress={() => dispatch(setDemoOpen(true))}
          />
          <AppText variant="caption" color={colors.textSecondary} isCentered style={styles.note}>
            {t('start.bandNote')}
          </AppText>
        </View>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: 24,
    paddingVertical: 16,
    gap: 36,
  },
  introduction: {gap: 8},
  name: {fontSize: 40, lineHeight: 48, letterSpacing: -0.8},
  tagline: {fontSize: 18, lineHeight: 26},
  actions: {gap: 10},
  note: {marginTop: 4},
});

export default StartScreen;
