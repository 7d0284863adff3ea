import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import Button from '../../components/Button';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import StatusMessage from '../../components/StatusMessage';
import {Route} from '../../navigation/routes';
import {selectIsRadioConnected, selectPairedRadio} from '../../redux/radio';
import ConnectionProblem from './ConnectionProblem';
import RadioActions from './RadioActions';
import RadioCard from './RadioCard';
import RadioDetails from './RadioDetails';

const RadioScreen = ({navigation}) => {
  const {t} = useTranslation();
  const radio = useSelector(selectPairedRadio);
  const isConnected = useSelector(selectIsRadioConnected);
  const header = <Header title={t('radio.title')} />;

  if (!radio) {
    const openPairing = role => navigation.navigate(Route.PAIRING, {role});
    const footer = (
      <>
        <Button
          label={t('start.pairRadio')}
          icon="bluetooth"
          onPress={() => openPairing('member')}
        />
        <Button
          label={t('pairing.titles.repeater')}
          variant="secondary"
          onPress={() => openPairing('repeater')}
        />
      </>
    );
    return (
      <Screen header={header} footer={footer}>
        <StatusMessage
          icon="radio-handheld"
          title={t('radio.statuses.none')}
          message={t('radio.advice.none')}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <ConnectionProblem />
      <RadioCard radio={radio} />
      <RadioDetails radio={radio} isConnected={isConnected} />
      <RadioActions radio={radio} isConnected={isConnected} />
    </Screen>
  );
};

export default RadioScreen;
