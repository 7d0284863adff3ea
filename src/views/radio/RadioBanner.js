import {shallowEqual, useSelector} from 'react-redux';

import {selectAirtimeDelay, selectWaitingCount} from '../../redux/outbox';
import {selectConnectionStatus} from '../../redux/radio';
import AirtimeBanner from './AirtimeBanner';
import ConnectionBanner from './ConnectionBanner';

/** Says why messages cannot be sent at the moment. Renders nothing if they can. */
const RadioBanner = () => {
  const status = useSelector(selectConnectionStatus);
  const airtimeDelay = useSelector(selectAirtimeDelay, shallowEqual);
  const waitingCount = useSelector(selectWaitingCount);

  if (status !== 'connected') {
    return <ConnectionBanner status={status} waitingCount={waitingCount} />;
  }
  return airtimeDelay && <AirtimeBanner delay={airtimeDelay} waitingCount={waitingCount} />;
};

export default RadioBanner;
