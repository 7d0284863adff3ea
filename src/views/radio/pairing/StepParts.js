// The parts that several steps of the pairing flow share.
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {TOUCH_TARGET_SIZE, useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import {useCommand} from '../../../components/useCommand';
import {showFailure} from '../../../redux/app';
import {playCandidateBeep} from '../../../redux/pairing';
import {saveSetting} from '../../../redux/settings';
import RadioRow from '../RadioRow';

export const getIllustration = purpose => (purpose === 'repeater' ? 'repeater' : 'radios');

export const StepHeading = ({title, message}) => {
  const {colors} = useTheme();
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color={colors.textSecondary} maxFontSizeMultiplier={1.6}>
        {message}
      </AppText>
    </View>
  );
};

export const ActivityLine = ({text}) => {
  const {colors} = useTheme();
  return (
    <View style={styles.activity}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText
        variant="caption"
        color={colors.textSecondary}
        maxFontSizeMultiplier={1.5}
        style={styles.activityText}>
        {text}
      </AppText>
    </View>
  );
};

/**
 * A step with a main button, which is disabled while `warningGate` is locked. `onChooseAnother` adds
 * the usual `secondaryAction`.
 */
export const StepScreen = ({
  proceedLabel,
  proceedVariant,
  onProceed,
  onChooseAnother,
  warningGate,
  ...screenProps
}) => {
  const {t} = useTranslation();
  const chooseAnotherButton = onChooseAnother && (
    <Button label={t('pairing.chooseAnother')} variant="text" onPress={onChooseAnother} />
  );
  return (
    <Screen
      footer={
        <Button
          label={proceedLabel}
          variant={proceedVariant}
          disabled={warningGate?.isLocked}
          onPress={onProceed}
        />
      }
      secondaryAction={chooseAnotherButton}
      warningGate={warningGate}
      {...screenProps}
    />
  );
};

/** `safetyTips` are for a TipList, and are empty once a step has called `acceptSafetyNotice`. */
export const useSafetyNotice = () => {
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const isAccepted = useSelector(state => state.settings.hasAcceptedSafetyNotice);
  const tips = [
    {icon: 'access-point', text: t('settings.band.summary')},
    {
      icon: 'information-outline',
      title: t('settings.disclaimer.title'),
      text: t('settings.disclaimer.summary'),
    },
  ];
  return {
    safetyTips: isAccepted ? [] : tips,
    acceptSafetyNotice: () => runCommand(saveSetting('hasAcceptedSafetyNotice', true)),
  };
};

/** The selected KnownRadio `radio`, with a button that makes it beep. */
export const CandidateCard = ({radio: {name, firmwareVersion}}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {runCommand, isPending} = useCommand();

  const playBeep = () =>
    runCommand(playCandidateBeep(), {
      onError: error => error.code !== 'RADIO_PAIRING_CANCELLED' && dispatch(showFailure(error)),
    });

  const beepButton = isPending ? (
    <ActivityIndicator color={colors.primary} style={styles.indicator} />
  ) : (
    <IconButton
      icon="volume-high"
      label={t('radio.beep')}
      backgroundColor={colors.surfaceVariant}
      onPress={playBeep}
    />
  );
  return (
    <Section>
      <RadioRow
        name={name}
        hasIcon={false}
        caption={t('pairing.scan.firmware', {firmwareVersion})}
        trailing={beepButton}
      />
    </Section>
  );
};

const styles = StyleSheet.create({
  heading: {paddingHorizontal: 4, gap: 4},
  activity: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8},
  activityText: {flexShrink: 1},
  indicator: {width: TOUCH_TARGET_SIZE},
});
