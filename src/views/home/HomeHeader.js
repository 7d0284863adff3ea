import {useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';

import {MIN_TALL_WINDOW_HEIGHT} from '../../assets/theme';
import {MergedBannersContext} from '../../components/Banner';
import ErrorBoundary from '../../components/ErrorBoundary';
import Header from '../../components/Header';
import Touchable from '../../components/Touchable';
import {useLocalRules} from '../../components/useLocalRules';
import {useNow} from '../../components/useNow';
import {useScreenBlur} from '../../components/useScreenBlur';
import {selectAirtimeDelay} from '../../redux/outbox';
import {selectPacks} from '../../redux/packs';
import {selectIsRadioConnected} from '../../redux/radio';
import {selectSosEvents} from '../../redux/sos';
import {MINUTE_MS} from '../../timeUnits';
import BandBanner from '../radio/BandBanner';
import RadioBanner from '../radio/RadioBanner';
import SosBanners from '../sos/SosBanners';
import LiveSharingBanner, {
  selectNeedsSharingChoice,
  SharingChoiceBanner,
} from './LiveSharingBanner';
import OtherVersionBanner, {selectRecentOtherVersions} from './OtherVersionBanner';
import UrgentMessageBanner, {selectUrgentMessagesElsewhere} from './UrgentMessageBanner';

const selectHasSeveralBanners = (state, {isBandProhibited, now}) =>
  [
    isBandProhibited,
    selectRecentOtherVersions(state, now).length > 0,
    selectSosEvents(state).length > 0,
    selectUrgentMessagesElsewhere(state).length > 0,
    !selectIsRadioConnected(state) || selectAirtimeDelay(state) !== null,
    selectNeedsSharingChoice(state),
    ...selectPacks(state).map(pack => pack.liveSharingUntil !== null),
  ].filter(Boolean).length > 1;

/**
 * What the user must see on every tab and in every thread, most urgent first. On a low screen,
 * those below the SOS merge into one line, which a press opens until the screen is left.
 */
const StatusBanners = () => {
  const isLow = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
  const {isBandProhibited} = useLocalRules();
  const now = useNow(MINUTE_MS);
  const hasSeveralBanners = useSelector(state =>
    selectHasSeveralBanners(state, {isBandProhibited, now}),
  );
  const [isExpanded, setExpanded] = useState(false);
  useScreenBlur(() => setExpanded(false));
  const otherBanners = (
    <>
      <UrgentMessageBanner />
      <BandBanner />
      <RadioBanner />
      <OtherVersionBanner />
      <SharingChoiceBanner />
      <LiveSharingBanner />
    </>
  );
  return (
    <>
      <SosBanners />
      {isLow && hasSeveralBanners && !isExpanded ? (
        <Touchable
          aria-expanded={false}
          hitSlop={{bottom: 14}}
          style={styles.mergedBanners}
          onPress={() => setExpanded(true)}>
          <MergedBannersContext value>{otherBanners}</MergedBannersContext>
        </Touchable>
      ) : (
        otherBanners
      )}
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

const styles = StyleSheet.create({
  mergedBanners: {flexDirection: 'row'},
});

export default HomeHeader;
