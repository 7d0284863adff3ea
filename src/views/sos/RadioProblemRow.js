import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useTheme} from '../../assets/theme';
import {Route} from '../../navigation/routes';
import SosRow from './SosRow';

const PROBLEMS = {
  unpaired: {icon: 'bluetooth-off', routeName: Route.PAIRING, params: {role: 'member'}},
  disconnected: {icon: 'bluetooth-off', routeName: Route.RADIO},
  dutyCycle: {icon: 'timer-sand'},
  busy: {icon: 'timer-sand'},
};

/** Explains a `radioProblem` of useOwnSosStatus, and opens the screen that can solve it. */
const RadioProblemRow = ({radioProblem}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {icon, routeName, params} = PROBLEMS[radioProblem];
  return (
    <SosRow
      icon={icon}
      iconColor={colors.warning}
      title={t(`sos.radio.${radioProblem}.title`)}
      subtitle={t(`sos.radio.${radioProblem}.message`)}
      trailingIcon={routeName && 'chevron-right'}
      onPress={routeName && (() => navigation.navigate(routeName, params))}
    />
  );
};

export default RadioProblemRow;
