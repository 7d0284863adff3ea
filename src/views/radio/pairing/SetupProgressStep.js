import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import RadioActivity from './RadioActivity';

const STAGES = ['writing', 'restarting', 'verifying'];

const SetupProgressStep = ({flow: {setupStage}}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const currentIndex = STAGES.indexOf(setupStage);

  const renderStage = (stage, index) => (
    <View key={stage} accessible aria-busy={index === currentIndex} style={styles.stage}>
      {index < currentIndex && <Icon name="check-circle" color={colors.success} />}
      {index === currentIndex && (
        <ActivityIndicator color={colors.primary} style={styles.indicator} />
      )}
      {index > currentIndex && <Icon name="circle-outline" color={colors.textSecondary} />}
      <AppText
        variant={index === currentIndex ? 'bodyBold' : 'body'}
        color={index > currentIndex ? colors.textSecondary : colors.text}
        style={styles.label}>
        {t(`pairing.setup.stages.${stage}`)}
      </AppText>
    </View>
  );

  return (
    <Screen>
      <RadioActivity
        icon="radio-handheld"
        title={t('pairing.setup.title')}
        message={t('pairing.setup.message')}
      />
      <Section isPadded>{STAGES.map(renderStage)}</Section>
    </Screen>
  );
};

const styles = StyleSheet.create({
  stage: {minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: 12},
  indicator: {width: 24},
  label: {flex: 1},
});

export default SetupProgressStep;
