import Header from '../../components/Header';
import SosButton from '../sos/SosButton';
import StatusBanners from './StatusBanners';

/** The header of every tab and thread, with the SOS button and the status banners. */
const HomeHeader = ({hasBackButton = false, ...headerProps}) => (
  <>
    <Header isRaised hasBackButton={hasBackButton} action={<SosButton />} {...headerProps} />
    <StatusBanners />
  </>
);

export default HomeHeader;
