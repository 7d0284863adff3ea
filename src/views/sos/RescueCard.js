import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {useCommand} from '../../components/useCommand';
import {copyText, shareText} from '../../redux/app';
import {SosAction, SosCard} from './SosPage';

/** Shares the `headlines`, which say who needs what, and the RescueFacts `facts`, if any. */
export const ShareFactsAction = ({headlines, facts}) => {
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const text = [...headlines, facts?.text].filter(Boolean).join('\n');
  return (
    <SosAction
      icon="share-variant"
      label={t('rescue.share')}
      onPress={() => runCommand(shareText(text))}
    />
  );
};

const DetailList = ({details, style}) => {
  const {colors} = useTheme();
  return (
    <View style={[styles.details, style]}>
      {details.map(({label, value}) => (
        <View key={label} accessible style={styles.detail}>
          <AppText variant="caption" color={colors.textSecondary}>
            {label}
          </AppText>
          <AppText variant="heading">{value}</AppText>
        </View>
      ))}
    </View>
  );
};

/** The `details` that a RescueCard without `showsDetails` leaves out. */
export const RescueDetailsCard = ({facts: {details}}) =>
  details.length > 0 && (
    <SosCard style={styles.card}>
      <DetailList details={details} />
    </SosCard>
  );

/** Shows the RescueFacts `facts`, and copies the coordinates when they are pressed. */
const RescueCard = ({facts, warning, showsDetails = true}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const {coordinates, measurement, isStale, details} = facts;
  return (
    <SosCard style={styles.card}>
      <Touchable
        aria-label={coordinates}
        accessibilityHint={t('map.marker.copyHint')}
        onPress={() => runCommand(copyText(coordinates))}>
        <View style={styles.titleLine}>
          <AppText variant="caption" maxFontSizeMultiplier={1.2} style={styles.title}>
            {t('rescue.readAloud')}
          </AppText>
          <Icon name="content-copy" size={18} color={colors.textSecondary} />
        </View>
        <AppText variant="display" maxFontSizeMultiplier={1.1} style={styles.coordinates}>
          {coordinates.replace(', ', '\n')}
        </AppText>
      </Touchable>
      {measurement && (
        <AppText
          variant={isStale ? 'captionBold' : 'caption'}
          color={isStale ? colors.warning : colors.text}
          maxFontSizeMultiplier={1.5}>
          {measurement}
        </AppText>
      )}
      {warning && (
        <AppText variant="captionBold" color={colors.warning}>
          {warning}
        </AppText>
      )}
      {showsDetails && <DetailList details={details} style={styles.belowCoordinates} />}
    </SosCard>
  );
};

const styles = StyleSheet.create({
  card: {paddingHorizontal: 16, paddingVertical: 14, gap: 4},
  titleLine: {flexDirection: 'row', gap: 8},
  title: {flex: 1},
  coordinates: {marginTop: 4, fontSize: 38, lineHeight: 45, fontVariant: ['tabular-nums']},
  belowCoordinates: {marginTop: 8},
  details: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 28, rowGap: 10},
  detail: {maxWidth: '100%'},
});

export default RescueCard;
