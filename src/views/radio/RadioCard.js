import floor from 'lodash/floor';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {createStyleHook, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import ProgressBar from '../../components/ProgressBar';
import Section from '../../components/Section';
import {useFormatters} from '../../components/useFormatters';
import {useNow} from '../../components/useNow';
import {selectAirtimeDelay, selectBudget, selectWaitingCount} from '../../redux/outbox';
import {selectIsBatteryLow, selectIsSetupOutdated} from '../../redux/radio';
import {HOUR_MS, SECOND_MS} from '../../timeUnits';
import RadioSummary from './RadioSummary';

// The count is for a text of typical length, so a large one is not shown to the last digit.
const roundEstimate = count => (count < 20 ? count : floor(count, -1));

const formatCapacity = ({textCount, photoCount}, t) =>
  t(photoCount > 0 ? 'radio.budget.textsAndPhotos' : 'radio.budget.textsOnly', {
    texts: t('radio.budget.textCount', {count: roundEstimate(textCount)}),
    photos: t('radio.budget.photoCount', {count: photoCount}),
  });

const selectIsRadioLimited = state =>
  selectAirtimeDelay(state)?.cause === 'dutyCycle' && selectWaitingCount(state) > 0;

const BudgetMeter = ({budget}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatCountdown} = useFormatters();
  const {remainingMs, totalMs, textCount, textSendableAt} = budget;
  const isExhausted = textCount === 0;
  const now = useNow(isExhausted ? SECOND_MS : HOUR_MS);
  const isRadioLimited = useSelector(selectIsRadioLimited);

  const formatWarning = () => {
    if (isRadioLimited) {
      return t('radio.budget.radioLimited');
    }
    const countdown = formatCountdown(textSendableAt - now);
    return isExhausted ? t('radio.budget.exhausted', {countdown}) : null;
  };
  const warning = formatWarning();

  return (
    <View style={styles.meter}>
      <View style={styles.titleLine}>
        <AppText style={styles.title}>{t('radio.budget.title')}</AppText>
        <AppText variant="bodyBold">
          {t('radio.budget.seconds', {
            remaining: Math.floor(remainingMs / SECOND_MS),
            total: totalMs / SECOND_MS,
          })}
        </AppText>
      </View>
      <ProgressBar fraction={remainingMs / totalMs} label={t('radio.budget.title')} />
      <AppText variant="caption" color={warning ? colors.warning : colors.textSecondary}>
        {warning ?? formatCapacity(budget, t)}
      </AppText>
    </View>
  );
};

/** The paired radio with its connection, battery and airtime budget. */
const RadioCard = ({title, radio, onPress}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const isBatteryLow = useSelector(selectIsBatteryLow);
  const isSetupOutdated = useSelector(selectIsSetupOutdated);
  const budget = useSelector(selectBudget);
  return (
    <Section title={title}>
      <RadioSummary radio={radio} onPress={onPress} />
      {isBatteryLow && !radio.isCharging && (
        <AppText variant="caption" color={colors.warning} style={styles.warning}>
          {t('radio.battery.low')}
        </AppText>
      )}
      {/* `onPress` opens the radio screen, which has the whole offer. */}
      {isSetupOutdated && onPress && (
        <AppText variant="caption" color={colors.warning} style={styles.warning} onPress={onPress}>
          {t('radio.outdated.title')}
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
  meter: {paddingHorizontal: 16, paddingBottom: 16, gap: 6},
  titleLine: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12},
  title: {flexGrow: 1, flexShrink: 1},
}));

export default RadioCard;
