import times from 'lodash/times';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';

const MAX_SEGMENT_COUNT = 12;

/**
 * "`partCount` of `totalCount`" and its `caption`, above one segment per member. `groups` are
 * [{color, count}]. In a large pack each group is one segment.
 */
const CountSummary = ({partCount, totalCount, caption, groups}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const segments =
    totalCount > MAX_SEGMENT_COUNT
      ? groups.filter(({count}) => count > 0)
      : groups.flatMap(({color, count}) => times(count, () => ({color, count: 1})));
  return (
    <View style={styles.summary}>
      <View accessible role="heading" style={styles.titleLine}>
        <AppText variant="display">{t('watch.countOf', {partCount, totalCount})}</AppText>
        <AppText color={colors.textSecondary} maxFontSizeMultiplier={1.5} style={styles.caption}>
          {caption}
        </AppText>
      </View>
      <View aria-hidden style={styles.segments}>
        {segments.map(({color, count}, index) => (
          <View key={index} style={[styles.segment, {flexGrow: count, backgroundColor: color}]} />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {gap: 10},
  titleLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8},
  caption: {maxWidth: '100%'},
  segments: {flexDirection: 'row', gap: 4},
  segment: {minWidth: 8, height: 8, borderRadius: 4},
});

export default CountSummary;
