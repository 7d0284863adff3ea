import {shallowEqual, useSelector} from 'react-redux';

import {selectPacks} from '../../redux/packs';
import PackSharingBanner from './sharing/PackSharingBanner';

const selectSharingPacks = state =>
  selectPacks(state).filter(pack => pack.liveSharingUntil !== null);

/** A banner for each pack that gets this phone's position live, whichever pack is active. */
const LiveSharingBanner = () => {
  const packs = useSelector(selectSharingPacks, shallowEqual);
  return packs.map(pack => <PackSharingBanner key={pack.id} pack={pack} />);
};

export default LiveSharingBanner;
