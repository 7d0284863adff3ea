import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Section from '../../../components/Section';
import ScanResultRow from './ScanResultRow';

const ScanResults = ({radios, radioRole, onSelect}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {t(`pairing.scan.resultsTitles.${radioRole}`)}
        </AppText>
        <AppText color={colors.textSecondary}>{t('pairing.scan.resultsHint')}</AppText>
      </View>
      <Section title={t('pairing.scan.nearby')}>
        {radios.map(radio => (
          <ScanResultRow key={radio.id} radio={radio} onPress={() => onSelect(radio)} />
        ))}
      </Section>
      <View style={styles.activity}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <AppText variant="caption" color={colors.textSecondary} style={styles.activityText}>
          {t('pairing.scan.searching')}
        </AppText>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  heading: {paddingHorizontal: 4, gap: 4},
  activity: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8},
  activityText: {flexShrink: 1},
});

export default ScanResults;
