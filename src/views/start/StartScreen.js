import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {useDispatch, useSelector} from 'react-redux';

import contourLines from '../../assets/contourLines.json';
import {TOUCH_TARGET_SIZE, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import ScrollArea from '../../components/ScrollArea';
import {useIsTallLayout} from '../../components/useIsTallLayout';
import {openHomeTab, Route} from '../../navigation/routes';
import {setDemoOpen} from '../../redux/app';
import {selectActivePackId} from '../../redux/packs';
import {selectHasPairedRadio} from '../../redux/radio';
import SosButton from '../sos/SosButton';
import Logo from './Logo';

const APP_NAME = 'Ridgecall';

const {width, height, majorPath, minorPath} = contourLines;

/** The contour lines of a generated terrain, which fade out above the tagline. */
const ContourBackdrop = () => {
  const {colors} = useTheme();
  const isTall = useIsTallLayout();
  return (
    <View aria-hidden style={[styles.backdrop, !isTall && styles.compactBackdrop]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="xMidYMin slice">
        <Path d={minorPath} fill="none" stroke={colors.outline} strokeWidth={1.6} />
        <Path d={majorPath} fill="none" stroke={colors.primary} strokeWidth={2.2} opacity={0.42} />
      </Svg>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="contourFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0.3} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.95} stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#contourFade)" />
      </Svg>
    </View>
  );
};

/** The first action is the only prominent one. */
const StartActions = ({navigation, hasPack}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const hasRadio = useSelector(selectHasPairedRadio);

  const renderLink = (label, icon, onPress) => (
    <Button label={label} icon={icon} variant="text" style={styles.link} onPress={onPress} />
  );
  const openPairing = () => navigation.navigate(Route.PAIRING);
  const isFirstRun = !hasPack && !hasRadio;
  return (
    <>
      {hasPack && <Button label={t('common.continue')} onPress={() => openHomeTab(navigation)} />}
      {!hasPack && hasRadio && (
        <Button label={t('start.openPacks')} onPress={() => navigation.navigate(Route.PACKS)} />
      )}
      {isFirstRun && (
        <>
          <Button label={t('start.pairRadio')} icon="bluetooth" onPress={openPairing} />
          <Button
            label={t('packs.join')}
            icon="qrcode"
            variant="secondary"
            onPress={() => navigation.navigate(Route.PAIRING, {nextRouteName: Route.JOIN_PACK})}
          />
        </>
      )}
      <View style={styles.links}>
        {!hasPack &&
          renderLink(t('settings.maps.title'), 'map-outline', () =>
            navigation.navigate(Route.OFFLINE_MAPS),
          )}
        {!hasPack &&
          renderLink(t('routes.prepare'), 'map-marker-path', () =>
            navigation.navigate(Route.ROUTES),
          )}
        {!isFirstRun && renderLink(t('start.pairRadio'), 'bluetooth', openPairing)}
        {renderLink(t('start.openDemo'), 'eye-outline', () => dispatch(setDemoOpen(true)))}
      </View>
    </>
  );
};

const StartScreen = ({navigation}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const isTall = useIsTallLayout();
  const hasPack = useSelector(state => selectActivePackId(state) !== null);

  const renderShortcut = (label, icon, routeName) => (
    <IconButton
      icon={icon}
      label={label}
      backgroundColor={colors.surface}
      onPress={() => navigation.navigate(routeName)}
    />
  );
  return (
    <View style={[styles.screen, {paddingTop: top, paddingBottom: bottom}]}>
      <ContourBackdrop />
      <View style={styles.topBar}>
        {renderShortcut(t('tabs.settings'), 'cog-outline', Route.SETTINGS)}
        {renderShortcut(t('settings.language.title'), 'translate', Route.LANGUAGE)}
        <View style={styles.sosButton}>{hasPack && <SosButton />}</View>
      </View>
      <ScrollArea
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, !isTall && styles.compactContent]}>
        <View style={styles.introduction}>
          <View style={[styles.brand, !isTall && styles.compactBrand]}>
            <Logo size={isTall ? 84 : 48} />
            <AppText role="heading" variant="display" style={styles.name}>
              {APP_NAME}
            </AppText>
          </View>
          <AppText color={colors.textSecondary} maxFontSizeMultiplier={1.4} style={styles.tagline}>
            {t('start.tagline')}
          </AppText>
        </View>
        <View style={styles.actions}>
          <StartActions navigation={navigation} hasPack={hasPack} />
          <AppText variant="caption" color={colors.textSecondary} isCentered style={styles.note}>
            {t('start.bandNote')}
          </AppText>
        </View>
      </ScrollArea>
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
  compactContent: {paddingTop: 0, gap: 12},
  topBar: {
    paddingHorizontal: 16,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  sosButton: {marginLeft: 'auto'},
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
  link: {minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 8, flexShrink: 1},
  introduction: {gap: 8},
  brand: {gap: 8},
  compactBrand: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  name: {fontSize: 40, lineHeight: 48, letterSpacing: -0.8},
  tagline: {fontSize: 18, lineHeight: 26},
  actions: {gap: 10},
  note: {marginTop: 4},
  backdrop: {position: 'absolute', top: 0, left: 0, right: 0, height: '70%', pointerEvents: 'none'},
  compactBackdrop: {height: '40%'},
});

export default StartScreen;
