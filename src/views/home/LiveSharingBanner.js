import {useNavigation} from '@react-navigation/native';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {createStyleHook, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Banner, {MergedBannerContext} from '../../components/Banner';
import Icon from '../../components/Icon';
import TextButton from '../../components/TextButton';
import {useCommand} from '../../components/useCommand';
import {useFormatters} from '../../components/useFormatters';
import {useNow} from '../../components/useNow';
import {Route} from '../../navigation/routes';
import {getMembershipProblem} from '../../redux/membership';
import {selectActivePack, selectActivePackId} from '../../redux/packs';
import {selectLiveSharingStatus, setLiveSharing} from '../../redux/positions';

const MAX_FONT_SCALE = 1.3;

/** Returns why `pack` gets no position at the moment, or null. */
const getPauseText = (t, pack, status) => {
  if (getMembershipProblem(pack)) {
    return t('chat.readOnly.sharingPaused');
  }
  return status === 'running' ? null : t(`map.liveSharing.${status}`);
};

/** Says that `pack` gets this phone's position. It stays for days, so it takes only one line. */
const LiveSharingBanner = ({pack}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatEndTime} = useFormatters();
  const {runCommand, isPending} = useCommand();
  const now = useNow();
  const status = useSelector(state => selectLiveSharingStatus(state, now));
  const isActivePack = useSelector(selectActivePackId) === pack.id;
  const pauseText = getPauseText(t, pack, status);
  const statusColor = pauseText ? colors.warning : colors.success;
  const isMerged = useContext(MergedBannerContext) !== null;
  const title = isActivePack
    ? t('positionSharing.until', {time: formatEndTime(pack.liveSharingUntil, now)})
    : t('map.liveSharing.running', {pack: pack.name});
  if (isMerged) {
    return (
      <Banner
        tone={pauseText ? 'warning' : 'neutral'}
        icon="access-point"
        title={pauseText ?? title}
      />
    );
  }

  return (
    <View style={styles.line}>
      <Icon name="access-point" size={18} color={statusColor} />
      <View style={styles.texts}>
        <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </AppText>
        {pauseText && (
          <AppText
            variant="caption"
            color={statusColor}
            aria-live="polite"
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {pauseText}
          </AppText>
        )}
      </View>
      <View style={styles.button}>
        <TextButton
          label={t('map.liveSharing.stop')}
          aria-label={t('map.liveSharing.stopLabel', {pack: pack.name})}
          disabled={isPending}
          onPress={() => runCommand(setLiveSharing({packId: pack.id, durationMs: null}))}
        />
      </View>
    </View>
  );
};

export const selectNeedsSharingChoice = state => {
  const pack = selectActivePack(state);
  return Boolean(pack?.trip) && pack.sharingChoice === null && pack.ownStatus === 'active';
};

/** Asks for the sharing choice during a trip, until the user has made it. */
export const SharingChoiceBanner = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const needsChoice = useSelector(selectNeedsSharingChoice);
  return (
    needsChoice && (
      <Banner
        tone="neutral"
        icon="hiking"
        title={t('positionSharing.promptTitle')}
        message={t('positionSharing.promptMessage')}
        onPress={() => navigation.navigate(Route.SHARING_CHOICE, {returnsBack: true})}
      />
    )
  );
};

const useStyles = createStyleHook(colors => ({
  line: {
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    backgroundColor: colors.surfaceVariant,
  },
  texts: {flex: 1, paddingVertical: 6},
  button: {marginVertical: -4},
}));

export default LiveSharingBanner;
