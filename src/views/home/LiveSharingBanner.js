import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';

import {TOUCH_TARGET_SIZE, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Touchable from '../../components/Touchable';
import {useCommand} from '../../components/useCommand';
import {useFormatters} from '../../components/useFormatters';
import {useNow} from '../../components/useNow';
import {selectPacks} from '../../redux/packs';
import {selectLiveSharingStatus, setLiveSharing} from '../../redux/positions';

const PackSharingBanner = ({pack}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const {runCommand, isPending} = useCommand();
  const now = useNow();
  const status = useSelector(state => selectLiveSharingStatus(state, now));

  const stopButton = (
    <Touchable
      aria-label={t('map.liveSharing.stopLabel', {pack: pack.name})}
      disabled={isPending}
      style={styles.stopButton}
      onPress={() => runCommand(setLiveSharing({packId: pack.id, durationMs: null}))}>
      <AppText variant="bodyBold" color={colors.primaryText} maxFontSizeMultiplier={1.3}>
        {t('map.liveSharing.stop')}
      </AppText>
    </Touchable>
  );

  return (
    <Banner
      tone="neutral"
      icon="access-point"
      title={t('map.liveSharing.until', {time: formatTime(pack.liveSharingUntil)})}
      message={t(`map.liveSharing.${status}`, {pack: pack.name})}
      action={stopButton}
    />
  );
};

const selectSharingPacks = state =>
  selectPacks(state).filter(pack => pack.liveSharingUntil !== null);

/** A banner for each pack that gets this phone's position live, whichever pack is active. */
const LiveSharingBanner = () => {
  const packs = useSelector(selectSharingPacks, shallowEqual);
  return packs.map(pack => <PackSharingBanner key={pack.id} pack={pack} />);
};

const styles = StyleSheet.create({
  stopButton: {minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 12, justifyContent: 'center'},
});

export default LiveSharingBanner;
