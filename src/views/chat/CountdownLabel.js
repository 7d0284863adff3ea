import {useTranslation} from 'react-i18next';

import {useFormatters} from '../../components/useFormatters';
import {useNow} from '../../components/useNow';
import {SECOND_MS} from '../../timeUnits';
import StatusLabel from './StatusLabel';

/** A StatusLabel whose translation gets the time until `endsAt` as `countdown`. */
const CountdownLabel = ({textKey, endsAt, ...labelProps}) => {
  const {t} = useTranslation();
  const {formatCountdown} = useFormatters();
  const countdown = formatCountdown(endsAt - useNow(SECOND_MS));
  return <StatusLabel icon="timer-sand" text={t(textKey, {countdown})} {...labelProps} />;
};

export default CountdownLabel;
