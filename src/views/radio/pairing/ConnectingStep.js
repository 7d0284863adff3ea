import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import {FACTORY_PIN} from '../../../redux/pairing';
import RadioActivity from './RadioActivity';

/** The PIN is at the top, where the system's PIN dialog and its keyboard do not cover it. */
const ConnectingStep = ({flow: {radio, returnToScan}}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  return (
    <Screen
      footer={<Button label={t('common.cancel')} variant="secondary" onPress={returnToScan} />}>
      <Section isPadded>
        <AppText color={colors.textSecondary} isCentered>
          {t('pairing.connecting.pinPrompt')}
        </AppText>
        <AppText variant="display" isCentered style={styles.pin}>
          {FACTORY_PIN}
        </AppText>
      </Section>
      <RadioActivity
        icon="bluetooth-connect"
        title={t('pairing.connecting.title')}
        message={radio.name}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  pin: {letterSpacing: 8},
});

export default ConnectingStep;
