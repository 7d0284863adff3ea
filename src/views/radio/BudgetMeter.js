import floor from 'lodash/floor';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import ProgressBar from '../../components/ProgressBar';
import {useFormatters} from '../../components/useFormatters';
import {useNow} from '../../components/useNow';
import {HOUR_MS, SECOND_MS} from '../../timeUnits';

// The count is for a text of typical length, so a large one is not shown to the last digit.
const roundEstimate = count => (count < 20 ? count : floor(count, -1));

const describeCapacity = ({textCount, photoCount}, t) =>
  t(photoCount > 0 ? 'radio.budget.textsAndPhotos' : 'radio.budget.textsOnly', {
    texts: t('radio.budget.textCount', {count: roundEstimate(textCount)}),
    photos: t('radio.budget.photoCount', {count: photoCount}),
  });

const BudgetMeter = ({budget}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatCountdown} = useFormatters();
  const {remainingMs, totalMs, textCount, textSendableAt} = budget;
  const isExhausted = textCount === 0;
  const now = useNow(isExhausted ? SECOND_MS : HOUR_MS);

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
      <AppText variant="caption" color={isExhausted ? colors.warning : colors.textSecondary}>
        {isExhausted
          ? t('radio.budget.exhausted', {countdown: formatCountdown(textSendableAt - now)})
          : describeCapacity(budget, t)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  meter: {paddingHorizontal: 16, paddingBottom: 16, gap: 6},
  titleLine: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12},
  title: {flexGrow: 1, flexShrink: 1},
});

export default BudgetMeter;
