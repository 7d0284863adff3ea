import ErrorBoundary from '../../components/ErrorBoundary';
import Header from '../../components/Header';
import RadioBanner from '../radio/RadioBanner';
import SosBanners from '../sos/SosBanners';
import LiveSharingBanner from './LiveSharingBanner';
import OtherVersionBanner from './OtherVersionBanner';

/** What the user must see on every tab and in every thread, most urgent first. */
const StatusBanners = () => (
  <>
    <SosBanners />
    <RadioBanner />
    <OtherVersionBanner />
    <LiveSharingBanner />
  </>
);

/** The header of every tab and thread, with the status banners. */
const HomeHeader = ({hasBackButton = false, ...headerProps}) => (
  <>
    <Header isRaised hasBackButton={hasBackButton} {...headerProps} />
    <ErrorBoundary>
      <StatusBanners />
    </ErrorBoundary>
  </>
);

export default HomeHeader;
