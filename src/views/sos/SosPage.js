import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  applyOpacity,
  createStyleHook,
  radius,
  TOUCH_TARGET_SIZE,
  useTheme,
} from '../../assets/theme';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import ScrollArea from '../../components/ScrollArea';
import {useCommand} from '../../components/useCommand';
import {useIsTallLayout} from '../../components/useIsTallLayout';
import {useLocalRules} from '../../components/useLocalRules';
import {useOwnFix} from '../../components/useOwnFix';
import {openHomeTab} from '../../navigation/routes';
import {activatePack} from '../../redux/packs';
import {dialEmergencyNumber} from '../../redux/sos';

/** In the dark theme the card is translucent, which suits both the red and the plain background. */
export const SosCard = ({style, children}) => {
  const {isDark} = useTheme();
  const styles = useStyles();
  return <View style={[styles.card, isDark && styles.translucentCard, style]}>{children}</View>;
};

export const SosRow = ({icon, iconColor, trailingIcon, ...rowProps}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <ListRow
      leading={<Icon name={icon} color={iconColor} />}
      trailing={trailingIcon && <Icon name={trailingIcon} size={20} color={colors.textSecondary} />}
      style={styles.row}
      {...rowProps}
    />
  );
};

/** One of the `actions` of SosPage. */
export const SosAction = ({style, ...props}) => {
  const styles = useStyles();
  return <Button variant="translucent" style={[styles.action, style]} {...props} />;
};

/** Dials the number of the country that this phone is in, whose network carries the call. */
export const EmergencyCallButton = ({variant = 'light', isCompact, style}) => {
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const {emergencyNumber} = useLocalRules();
  useOwnFix();
  const label = t('sos.call', {emergencyNumber});
  return (
    <Button
      label={isCompact ? emergencyNumber : label}
      aria-label={label}
      icon="phone"
      variant={variant}
      style={style}
      onPress={() => runCommand(dialEmergencyNumber(emergencyNumber))}
    />
  );
};

/** Returns `openPackTab(tabName, params)`, which first makes the pack `packId` the active one. */
export const useOpenPackTab = packId => {
  const navigation = useNavigation();
  const {runCommand} = useCommand();
  return async (tabName, params) => {
    await runCommand(activatePack(packId));
    openHomeTab(navigation, tabName, params);
  };
};

/** The frame of the SOS and rescue screens: cards that scroll, `actions` and one `mainButton`. */
const SosPage = ({backgroundColor, backdrop, header, actions, mainButton, children}) => {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const isTall = useIsTallLayout();
  const actionBar = actions && <View style={styles.actions}>{actions}</View>;
  return (
    <View style={[styles.screen, {paddingBottom: bottom}, backgroundColor && {backgroundColor}]}>
      {backdrop}
      {header}
      <ScrollArea backgroundColor={backgroundColor} contentContainerStyle={styles.content}>
        {children}
        {!isTall && actionBar}
      </ScrollArea>
      <View style={styles.footer}>
        {isTall && actionBar}
        {mainButton}
      </View>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flexGrow: 1, paddingHorizontal: 16, paddingBottom: 4, gap: 10},
  card: {borderRadius: radius.card, backgroundColor: colors.surface},
  translucentCard: {backgroundColor: applyOpacity(colors.text, 0.08)},
  row: {minHeight: TOUCH_TARGET_SIZE},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  action: {flexGrow: 1, maxWidth: '100%', minHeight: TOUCH_TARGET_SIZE + 4, paddingHorizontal: 10},
  footer: {paddingHorizontal: 16, paddingTop: 8, paddingBottom: 12, gap: 8},
}));

export default SosPage;
