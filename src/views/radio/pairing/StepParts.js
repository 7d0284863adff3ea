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
import TipList from '../../../components/TipList';
import {useCommand} from '../../../components/useCommand';
import {showFailure} from '../../../redux/app';
import {playCandidateBeep} from '../../../redux/pairing';
import {saveSetting} from '../../../redux/settings';
import RadioRow from '../RadioRow';

export const StepHeading = ({title, message}) => {
  const {colors} = useTheme();
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color={colors.textSecondary}>{message}</AppText>
    </View>
  );
};

/** A step with a main button. `onChooseAnother` adds the usual `secondaryAction`. */
export const StepScreen = ({
  proceedLabel,
  proceedVariant,
  onProceed,
  onChooseAnother,
  ...screenProps
}) => {
  const {t} = useTranslation();
  const chooseAnotherButton = onChooseAnother && (
    <Button label={t('pairing.chooseAnother')} variant="text" onPress={onChooseAnother} />
  );
  return (
    <Screen
      footer={<Button label={proceedLabel} variant={proceedVariant} onPress={onProceed} />}
      secondaryAction={chooseAnotherButton}
      {...screenProps}
    />
  );
};

/** Render `safetyNotice`, which is false once a step's button has called `acceptSafetyNotice`. */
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
    safetyNotice: !isAccepted && <TipList title={t('pairing.safety.title')} tips={tips} />,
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
  indicator: {width: TOUCH_TARGET_SIZE},
});
