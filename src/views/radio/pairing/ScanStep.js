import compact from 'lodash/compact';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {applyOpacity, createStyleHook, useTheme} from '../../../assets/theme';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import Illustration from '../../../components/illustrations/Illustration';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import StatusMessage from '../../../components/StatusMessage';
import TipList from '../../../components/TipList';
import {selectKnownRadio, selectPairedRadio} from '../../../redux/radio';
import RadioRow from '../RadioRow';
import RadioSummary from '../RadioSummary';
import {BluetoothProblem, BluetoothReason, useBluetoothAccess} from './BluetoothAccess';
import {ActivityLine, getIllustration, StepHeading} from './StepParts';
import {useRadioScan} from './useRadioScan';

const SIGNAL_ICONS = {
  strong: 'signal-cellular-3',
  fair: 'signal-cellular-2',
  weak: 'signal-cellular-1',
};

const ScanResultRow = ({radio: {id, name, signalLevel}, onPress}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  // Radios do not advertise their firmware version, so it is known only from an earlier connection.
  const firmwareVersion = useSelector(state => selectKnownRadio(state, id)?.firmwareVersion);
  const details = compact([
    t(`pairing.scan.signal.${signalLevel}`),
    firmwareVersion && t('pairing.scan.firmware', {firmwareVersion}),
  ]);
  const signalColor = signalLevel === 'strong' ? colors.success : colors.textSecondary;
  return (
    <RadioRow
      name={name}
      caption={details.join(' · ')}
      trailing={<Icon name={SIGNAL_ICONS[signalLevel]} color={signalColor} />}
      onPress={onPress}
    />
  );
};

const ScanResults = ({radios, flow: {purpose, batch, selectRadio}}) => {
  const {t} = useTranslation();
  return (
    <>
      <StepHeading
        title={t(`pairing.scan.resultsTitles.${purpose}`, {label: batch?.nextLabel})}
        message={t('pairing.scan.resultsHint')}
      />
      <Section title={t('pairing.scan.nearby')}>
        {radios.map(radio => (
          <ScanResultRow key={radio.id} radio={radio} onPress={() => selectRadio(radio)} />
        ))}
      </Section>
      <Illustration isCentered name={getIllustration(purpose)} />
      <ActivityLine text={t('pairing.scan.searching')} />
    </>
  );
};

const NoRadioFound = ({hasPairedRadio}) => {
  const {t} = useTranslation();
  return (
    <>
      <StatusMessage
        illustration="radios"
        title={t(hasPairedRadio ? 'pairing.scan.noOtherFound' : 'pairing.scan.noneFound')}
        message={t('pairing.scan.stillSearching')}
      />
      <TipList
        tips={[
          {icon: 'power', text: t('pairing.scan.powerTip')},
          {icon: 'cellphone-link-off', text: t('pairing.scan.otherPhoneTip')},
          {icon: 'radio-handheld', text: t('pairing.scan.modelTip')},
        ]}
      />
    </>
  );
};

const PreparedRadios = ({radios}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <Section title={t('pairing.batch.prepared', {total: radios.length})} isPadded>
      <View style={styles.chips}>
        {radios.map(({id, label}) => (
          <View key={id} style={styles.chip}>
            <Icon name="check" size={16} color={colors.success} />
            <AppText variant="captionBold">{label}</AppText>
          </View>
        ))}
      </View>
    </Section>
  );
};

const ScanStep = ({flow}) => {
  const {t} = useTranslation();
  const pairedRadio = useSelector(selectPairedRadio);
  const access = useBluetoothAccess();
  const scan = useRadioScan(access.canScan);

  if (access.needsRequest) {
    return <BluetoothReason />;
  }
  const errorCode = access.errorCode ?? scan.errorCode;
  if (errorCode) {
    return <BluetoothProblem errorCode={errorCode} onRetry={scan.restartScan} />;
  }

  const preparedRadios = flow.batch?.preparedRadios ?? [];
  const hiddenIds = [pairedRadio, ...preparedRadios].map(radio => radio?.id);
  const radios = scan.radios.filter(radio => !hiddenIds.includes(radio.id));
  const isEmpty = radios.length === 0;
  const doneButton = preparedRadios.length > 0 && (
    <Button label={t('common.done')} variant="secondary" onPress={flow.finishFlow} />
  );
  const searchButton = isEmpty && scan.hasTimedOut && (
    <Button label={t('pairing.scan.searchAgain')} icon="refresh" onPress={scan.restartScan} />
  );
  return (
    <Screen footer={doneButton || searchButton}>
      {!isEmpty && <ScanResults radios={radios} flow={flow} />}
      {isEmpty && scan.hasTimedOut && <NoRadioFound hasPairedRadio={pairedRadio !== null} />}
      {isEmpty && !scan.hasTimedOut && (
        <StatusMessage
          isLoading
          illustration="radios"
          title={t('pairing.scan.searching')}
          message={t(`pairing.scan.hints.${flow.purpose}`)}
        />
      )}
      {preparedRadios.length > 0 && <PreparedRadios radios={preparedRadios} />}
      {/* A connected radio does not advertise, so the scan cannot list it. */}
      {pairedRadio && flow.purpose === 'member' && (
        <Section title={t('pairing.scan.current')}>
          <RadioSummary radio={pairedRadio} onPress={() => flow.selectRadio(pairedRadio)} />
        </Section>
      )}
    </Screen>
  );
};

const useStyles = createStyleHook(colors => ({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  chip: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    backgroundColor: applyOpacity(colors.success, 0.14),
  },
}));

export default ScanStep;
