import LiveSharingBanner from '../map/LiveSharingBanner';
import RadioBanner from '../radio/RadioBanner';
import SosBanners from '../sos/SosBanners';

/** What the user must see on every tab and in every thread, most urgent first. */
const StatusBanners = () => (
  <>
    <SosBanners />
    <RadioBanner />
    <LiveSharingBanner />
  </>
);

export default StatusBanners;
