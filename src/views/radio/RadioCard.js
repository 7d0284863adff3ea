import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {createStyleHook, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Section from '../../components/Section';
import {selectBudget} from '../../redux/outbox';
import {selectIsBatteryLow} from '../../redux/radio';
import BudgetMeter from './BudgetMeter';
import RadioSummary from './RadioSummary';

/** The paired radio with its connection, battery and airtime budget. */
const RadioCard = ({title, radio, onPress}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const isBatteryLow = useSelector(selectIsBatteryLow);
  const budget = useSelector(selectBudget);
  return (
    <Section title={title}>
      <RadioSummary radio={radio} onPress={onPress} />
      {isBatteryLow && !radio.isCharging && (
        <AppText variant="caption" color={colors.warning} style={styles.warning}>
          {t('radio.battery.low')}
        </AppText>
      )}
      {budget && <BudgetMeter budget={budget} />}
    </Section>
  );
};

const useStyles = createStyleHook(colors => ({
  warning: {
    marginHorizontal: 16,
    marginBottom: 16,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 12,
    overflow: 'hidden',
    backgroundColor: colors.warningContainer,
  },
}));

export default RadioCard;
