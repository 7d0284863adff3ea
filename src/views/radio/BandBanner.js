import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import Banner from '../../components/Banner';
import Section from '../../components/Section';
import {useLocalRules} from '../../components/useLocalRules';
import {Route} from '../../navigation/routes';

const BandWarning = ({onPress}) => {
  const {t} = useTranslation();
  return (
    <Banner
      icon="access-point-off"
      title={t('settings.band.prohibitedTitle')}
      message={t('settings.band.prohibitedMessage')}
      onPress={onPress}
    />
  );
};

/** BandBanner as a card among the content of a screen. */
export const BandCard = () =>
  useLocalRules().isBandProhibited && (
    <Section>
      <BandWarning />
    </Section>
  );

/** Renders nothing unless the phone is in a country that does not permit the radio's band. */
const BandBanner = () => {
  const navigation = useNavigation();
  const {isBandProhibited} = useLocalRules();
  return isBandProhibited && <BandWarning onPress={() => navigation.navigate(Route.BAND)} />;
};

export default BandBanner;
