import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';

import Banner from '../../components/Banner';
import {useFormatters} from '../../components/useFormatters';
import {useNow} from '../../components/useNow';
import {Route} from '../../navigation/routes';
import {selectAirtimeDelay, selectWaitingCount} from '../../redux/outbox';
import {selectConnectionStatus, selectIsRadioConnected, selectPairedRadio} from '../../redux/radio';
import {MINUTE_MS, SECOND_MS} from '../../timeUnits';

// The radio screen explains every other status.
const STATUSES_FIXED_BY_PAIRING = ['none', 'needsSetup', 'firmwareTooOld'];

/** Returns `sentence`, followed by one that counts the waiting messages if there are any. */
const appendWaitingCount = (sentence, waitingCount, t) =>
  waitingCount > 0 ? `${sentence} ${t('radio.banner.waiting', {count: waitingCount})}` : sentence;

/** Leads to the Outbox if `waitingCount` messages wait, and otherwise to the fix for `status`. */
const ConnectionBanner = ({status, waitingCount}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const radio = useSelector(selectPairedRadio);

  const handlePress = () => {
    if (waitingCount > 0) {
      navigation.navigate(Route.OUTBOX);
    } else if (STATUSES_FIXED_BY_PAIRING.includes(status)) {
      navigation.navigate(Route.PAIRING, {radio});
    } else {
      navigation.navigate(Route.RADIO);
    }
  };

  return (
    <Banner
      icon="bluetooth-off"
      title={t('common.radioNotConnected')}
      message={appendWaitingCount(t(`radio.banner.causes.${status}`), waitingCount, t)}
      onPress={handlePress}
    />
  );
};

/** Counts down a result of `selectAirtimeDelay`. */
const AirtimeBanner = ({delay: {cause, endsAt}, waitingCount}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatCountdown} = useFormatters();
  const remainingMs = endsAt - useNow(SECOND_MS);
  const sentence = t(`radio.banner.${cause}.countdown`, {countdown: formatCountdown(remainingMs)});
  return (
    <Banner
      icon="timer-sand"
      title={t(`radio.banner.${cause}.title`)}
      message={appendWaitingCount(sentence, waitingCount, t)}
      onPress={() => navigation.navigate(waitingCount > 0 ? Route.OUTBOX : Route.BAND)}
    />
  );
};

export const useIsSendingBlocked = () => {
  const isConnected = useSelector(selectIsRadioConnected);
  const delay = useSelector(selectAirtimeDelay, shallowEqual);
  const hasWaitingMessages = useSelector(state => selectWaitingCount(state) > 0);
  const now = useNow(delay ? SECOND_MS : MINUTE_MS);
  // A refusal stays in the store until the next write, which an empty outbox does not cause.
  return !isConnected || (delay !== null && (delay.endsAt > now || hasWaitingMessages));
};

/** Says why messages cannot be sent. Render it while `useIsSendingBlocked` returns true. */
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
