import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import {Route} from '../../navigation/routes';
import {selectPairedRadio} from '../../redux/radio';
import RadioCard from '../radio/RadioCard';

const RadioSection = () => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const radio = useSelector(selectPairedRadio);
  const openRadioScreen = () => navigation.navigate(Route.RADIO);

  if (radio) {
    return <RadioCard title={t('radio.title')} radio={radio} onPress={openRadioScreen} />;
  }
  return (
    <Section title={t('radio.title')}>
      <ListRow
        leading={<IconTile icon="radio-handheld" color={colors.textSecondary} />}
        title={t('radio.statuses.none')}
        subtitle={t('radio.advice.none')}
        trailing={<Icon name="chevron-right" size={20} color={colors.textSecondary} />}
        style={styles.row}
        onPress={openRadioScreen}
      />
      <Button
        label={t('start.pairRadio')}
        icon="bluetooth"
        style={styles.button}
        onPress={() => navigation.navigate(Route.PAIRING)}
      />
    </Section>
  );
};

const styles = StyleSheet.create({
  row: {paddingVertical: 16},
  button: {marginHorizontal: 16, marginBottom: 16},
});

export default RadioSection;
