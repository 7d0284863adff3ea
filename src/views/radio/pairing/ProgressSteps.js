// The steps that show an operation on the selected radio, and its result.
import compact from 'lodash/compact';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import StatusMessage from '../../../components/StatusMessage';
import TipList from '../../../components/TipList';
import {useIsTallLayout} from '../../../components/useIsTallLayout';
import {useScreenAwake} from '../../../components/useScreenAwake';
import {FACTORY_PIN} from '../../../radio/rules/pin';
import RadioActivity from './RadioActivity';
import {ActivityLine, getIllustration, StepScreen} from './StepParts';

const STAGES = ['writing', 'restarting', 'verifying'];

const PinCard = ({title, pin, note}) => {
  const {colors} = useTheme();
  return (
    <Section isPadded>
      <AppText color={colors.textSecondary} isCentered>
        {title}
      </AppText>
      <AppText selectable variant="display" isCentered style={styles.pin}>
        {pin}
      </AppText>
      {note && (
        <AppText variant="caption" color={colors.textSecondary} isCentered>
          {note}
        </AppText>
      )}
    </Section>
  );
};

/** The PIN is at the top, where the system's PIN dialog and its keyboard do not cover it. */
export const ConnectingStep = ({flow: {radio, knownRadio, returnToScan}}) => {
  const {t} = useTranslation();
  const [pin = FACTORY_PIN, ...earlierPins] = knownRadio?.pins ?? [];
  const isTall = useIsTallLayout();
  const title = t('pairing.connecting.title');
  const footer = (
    <>
      {!isTall && <ActivityLine text={title} />}
      <Button label={t('common.cancel')} variant="secondary" onPress={returnToScan} />
    </>
  );
  return (
    <Screen footer={footer}>
      {pin === FACTORY_PIN ? (
        <PinCard
          title={t('pairing.connecting.factoryPinPrompt')}
          pin={pin}
          note={t('pairing.connecting.preparedPinNote')}
        />
      ) : (
        <PinCard
          title={t('pairing.connecting.savedPinPrompt')}
          pin={pin}
          note={earlierPins.length > 0 && t('radio.pin.earlier', {pins: earlierPins.join(', ')})}
        />
      )}
      {isTall && <RadioActivity icon="bluetooth-connect" title={title} message={radio.name} />}
    </Screen>
  );
};

export const SettingUpStep = ({flow: {purpose, setupStage, info, knownRadio}}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  useScreenAwake();
  const currentIndex = STAGES.indexOf(setupStage ?? STAGES[0]);
  const [newPin] = knownRadio.pins;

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
        style={styles.stageLabel}>
        {t(`pairing.setup.stages.${stage}`)}
      </AppText>
    </View>
  );

  return (
    <Screen>
      {/* The phone has no bond with a radio that had no PIN, so the system asks after the reboot. */}
      {info.pin === null && newPin !== undefined && (
        <PinCard title={t('pairing.connecting.savedPinPrompt')} pin={newPin} />
      )}
      <StatusMessage
        illustration={getIllustration(purpose)}
        title={t('pairing.setup.title')}
        message={t('pairing.setup.message')}
      />
      <Section isPadded>{STAGES.map(renderStage)}</Section>
    </Screen>
  );
};

export const ReadyStep = ({flow: {purpose, knownRadio, completeStep, returnToScan}}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {name, label, pins} = knownRadio;
  // Only numbered labels are sure to differ from those of other radios.
  const marking = purpose === 'batch' ? label : name;
  const tips = compact([
    {icon: 'label-outline', text: t('pairing.ready.labelTip', {label: marking})},
    purpose === 'repeater' && {icon: 'image-filter-hdr', text: t('pairing.ready.positionTip')},
    purpose === 'repeater' && {icon: 'lock-outline', text: t('pairing.ready.phoneTip')},
    purpose === 'repeater' && {icon: 'bell-ring-outline', text: t('buzzer.repeaterTip')},
  ]);
  const buttonProps =
    purpose === 'batch'
      ? {
          proceedLabel: t('pairing.batch.next'),
          onProceed: returnToScan,
          secondaryAction: (
            <Button label={t('common.done')} variant="text" onPress={completeStep} />
          ),
        }
      : {proceedLabel: t('common.done'), onProceed: completeStep};
  return (
    <StepScreen {...buttonProps}>
      <StatusMessage
        illustration={getIllustration(purpose)}
        icon="check-bold"
        color={colors.success}
        title={t(`pairing.ready.titles.${purpose}`, {label})}
        message={name}
      />
      {pins.length > 0 && (
        <PinCard title={t('radio.pin.title')} pin={pins[0]} note={t('pairing.ready.pinNote')} />
      )}
      <TipList tips={tips} />
    </StepScreen>
  );
};

const styles = StyleSheet.create({
  pin: {letterSpacing: 8},
  stage: {minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: 12},
  indicator: {width: 24},
  stageLabel: {flex: 1},
});
