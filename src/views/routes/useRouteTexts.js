import round from 'lodash/round';
import {useTranslation} from 'react-i18next';

import {useFormatters} from '../../components/useFormatters';
import {getRouteGeometry} from '../../redux/mapItems';

const NO_BREAK_SPACE = '\u00a0';

/** Returns a function that lists "540 m up" and "120 m down" for {climbM, descentM}, if not 0. */
export const useClimbTexts = () => {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  return ({climbM, descentM}) =>
    [
      ['routes.climb', round(climbM, -1)],
      ['routes.descent', round(descentM, -1)],
    ]
      .filter(([, heightM]) => heightM > 0)
      .map(([key, heightM]) => t(key, {height: t('units.meters', {value: formatNumber(heightM)})}))
      .map(text => text.replaceAll(' ', NO_BREAK_SPACE));
};

/** Returns a function that gives the length and the climb of an EncodedRoute in one line. */
export const useRouteSummary = () => {
  const {formatDistance} = useFormatters();
  const listClimbTexts = useClimbTexts();
  return route =>
    [formatDistance(route.lengthM), ...listClimbTexts(getRouteGeometry(route))].join(' · ');
};
