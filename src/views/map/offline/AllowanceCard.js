import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import ProgressBar from '../../../components/ProgressBar';
import Section from '../../../components/Section';
import {countTileBundles, MAX_TILE_BUNDLE_COUNT} from '../../../maps/geometry/tileBundles';

/** How much of the provider's tile-bundle limit `regions` use. */
const AllowanceCard = ({regions}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const fraction = countTileBundles(regions) / MAX_TILE_BUNDLE_COUNT;
  const label = t('offlineMaps.allowance');
  return (
    <Section isPadded>
      <View style={styles.line}>
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="bodyBold">
          {t('units.percent', {value: Math.ceil(100 * fraction)})}
        </AppText>
      </View>
      <ProgressBar fraction={fraction} label={label} color={colors.secondary} />
      <AppText variant="caption" color={colors.textSecondary}>
        {t('offlineMaps.areaHint')}
      </AppText>
    </Section>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: 12},
  label: {flex: 1},
});

export default AllowanceCard;
