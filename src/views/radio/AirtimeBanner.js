import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import Banner from '../../components/Banner';
import {useFormatters} from '../../components/useFormatters';
import {useNow} from '../../components/useNow';
import {Route} from '../../navigation/routes';
import {SECOND_MS} from '../../timeUnits';
import {appendWaitingCount} from './waitingText';

/** Counts down a result of `selectAirtimeDelay`. */
const AirtimeBanner = ({delay: {cause, endsAt}, waitingCount}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatCountdown} = useFormatters();
  const remainingMs = endsAt - useNow(SECOND_MS);

  // A refusal stays in the store until the next write, which an empty outbox does not cause.
  if (remainingMs <= 0 && waitingCount === 0) {
    return null;
  }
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

export default AirtimeBanner;
