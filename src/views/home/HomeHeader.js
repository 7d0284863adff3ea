import compact from 'lodash/compact';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';

import {
  createStyleHook,
  MIN_TALL_WINDOW_HEIGHT,
  TOUCH_TARGET_SIZE,
  useTheme,
} from '../../assets/theme';
import {MERGED_BANNER_HEIGHT, MergedBannerContext} from '../../components/Banner';
import ErrorBoundary from '../../components/ErrorBoundary';
import Header from '../../components/Header';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {useLocalRules} from '../../components/useLocalRules';
import {useNow} from '../../components/useNow';
import {useScreenBlur} from '../../components/useScreenBlur';
import {selectPacks} from '../../redux/packs';
import {selectSosEvents} from '../../redux/sos';
import {MINUTE_MS} from '../../timeUnits';
import BandBanner from '../radio/BandBanner';
import RadioBanner, {useIsSendingBlocked} from '../radio/RadioBanner';
import SosBanners from '../sos/SosBanners';
import LiveSharingBanner, {
  selectNeedsSharingChoice,
  SharingChoiceBanner,
} from './LiveSharingBanner';
import OtherVersionBanner, {selectRecentOtherVersions} from './OtherVersionBanner';
import UrgentMessageBanner, {selectUrgentMessagesElsewhere} from './UrgentMessageBanner';

const selectSharingPacks = state =>
  selectPacks(state).filter(pack => pack.liveSharingUntil !== null);

/** Returns an element for each banner below that of an SOS, the most urgent first. */
const useBanners = () => {
  const now = useNow(MINUTE_MS);
  const urgentMessages = useSelector(selectUrgentMessagesElsewhere, shallowEqual);
  const {isBandProhibited} = useLocalRules();
  const isSendingBlocked = useIsSendingBlocked();
  const hasOtherVersion = useSelector(state => selectRecentOtherVersions(state, now).length > 0);
  const needsSharingChoice = useSelector(selectNeedsSharingChoice);
  const sharingPacks = useSelector(selectSharingPacks, shallowEqual);
  return compact([
    urgentMessages.length > 0 && (
      <UrgentMessageBanner key="urgent" urgentMessages={urgentMessages} />
    ),
    isBandProhibited && <BandBanner key="band" />,
    isSendingBlocked && <RadioBanner key="radio" />,
    hasOtherVersion && <OtherVersionBanner key="version" />,
    needsSharingChoice && <SharingChoiceBanner key="sharingChoice" />,
    ...sharingPacks.map(pack => <LiveSharingBanner key={pack.id} pack={pack} />),
  ]);
};

/**
 * One line: the first of `banners` with its title and its action, and the others as icons. It can
 * be expanded until the screen is left.
 */
const MergedBanners = ({banners}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const [isExpanded, setExpanded] = useState(false);
  useScreenBlur(() => setExpanded(false));
  const [firstBanner, ...otherBanners] = banners;
  const firstBannerProps = {showsTitle: true, onExpand: () => setExpanded(true)};
  return (
    <View style={!isExpanded && styles.line}>
      {isExpanded ? (
        banners
      ) : (
        <MergedBannerContext value={firstBannerProps}>{firstBanner}</MergedBannerContext>
      )}
      <Touchable
        aria-label={t('chat.showAllBanners')}
        aria-expanded={isExpanded}
        hitSlop={{bottom: TOUCH_TARGET_SIZE - MERGED_BANNER_HEIGHT}}
        style={styles.toggle}
        onPress={() => setExpanded(!isExpanded)}>
        {!isExpanded && (
          <MergedBannerContext value={{showsTitle: false}}>{otherBanners}</MergedBannerContext>
        )}
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={20}
          color={colors.textSecondary}
        />
      </Touchable>
    </View>
  );
};

/** What the user must see on every tab and in every thread. A low screen merges all but the SOS. */
const StatusBanners = () => {
  const isLow = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
  const hasSos = useSelector(state => selectSosEvents(state).length > 0);
  const banners = useBanners();
  const bannerCount = banners.length + (hasSos ? 1 : 0);
  return (
    <>
      <SosBanners />
      {isLow && bannerCount > 1 ? <MergedBanners banners={banners} /> : banners}
    </>
  );
};

/** The header of every tab and thread, with the status banners. */
const HomeHeader = ({hasBackButton = false, ...headerProps}) => (
  <>
    <Header isRaised hasBackButton={hasBackButton} {...headerProps} />
    <ErrorBoundary>
      <StatusBanners />
    </ErrorBoundary>
  </>
);

const useStyles = createStyleHook(colors => ({
  line: {flexDirection: 'row'},
  toggle: {
    minHeight: MERGED_BANNER_HEIGHT,
    paddingLeft: 12,
    paddingRight: 16,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    backgroundColor: colors.surfaceVariant,
  },
}));

export default HomeHeader;
