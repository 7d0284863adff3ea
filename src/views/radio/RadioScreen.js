import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import ActionRow from '../../components/ActionRow';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import Header from '../../components/Header';
import LinkRow from '../../components/LinkRow';
import ProblemCard from '../../components/ProblemCard';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import StatusMessage from '../../components/StatusMessage';
import {useCommand} from '../../components/useCommand';
import {useFormatters} from '../../components/useFormatters';
import {useNow} from '../../components/useNow';
import {Route} from '../../navigation/routes';
import {forgetRadio, playRadioBeep} from '../../redux/pairing';
import {
  selectIsRadioConnected,
  selectIsSetupOutdated,
  selectKnownRadio,
  selectKnownRadios,
  selectPairedRadio,
} from '../../redux/radio';
import BuzzerSection, {BuzzerKeyWarning} from './BuzzerSection';
import ChangeSettingRow from './ChangeSettingRow';
import ConnectionProblem from './ConnectionProblem';
import RadioCard from './RadioCard';
import SavedPinList, {hasSavedPin, SavedPinReminder} from './SavedPinList';

const MODEL_NAMES = {T1000_E: 'SenseCAP T1000-E', WISMESH_TAG: 'WisMesh Tag'};

const DetailRow = ({label, value}) => {
  const {colors} = useTheme();
  return (
    <View accessible style={styles.detail}>
      <AppText color={colors.textSecondary} style={styles.detailLabel}>
        {label}
      </AppText>
      <AppText style={styles.detailValue}>{value}</AppText>
    </View>
  );
};

const RadioDetails = ({radio, isConnected}) => {
  const {t} = useTranslation();
  const {formatAge} = useFormatters();
  const now = useNow();
  return (
    <Section title={t('radio.details.title')} isPadded>
      <DetailRow
        label={t('radio.details.model')}
        value={MODEL_NAMES[radio.model] ?? t('radio.details.otherModel')}
      />
      <DetailRow label={t('radio.details.firmware')} value={radio.firmwareVersion} />
      {!isConnected && (
        <DetailRow
          label={t('radio.details.lastConnected')}
          value={formatAge(now - radio.lastSeenAt)}
        />
      )}
    </Section>
  );
};

const ForgetRadioDialog = ({radio, onClose}) => {
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();
  const knownRadio = useSelector(state => selectKnownRadio(state, radio.id));
  return (
    <ConfirmDialog
      icon="link-variant-off"
      title={t('radio.forget.title', {name: radio.name})}
      message={t('radio.forget.message')}
      confirmLabel={t('radio.forget.confirm')}
      isDestructive
      isPending={isPending}
      onConfirm={() => runCommand(forgetRadio())}
      onCancel={onClose}>
      <BuzzerKeyWarning />
      <SavedPinReminder radios={[knownRadio]} />
    </ConfirmDialog>
  );
};

const RadioActions = ({radio, isConnected}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {runCommand, isPending: isBeeping} = useCommand();
  const [isForgetDialogOpen, setForgetDialogOpen] = useState(false);
  return (
    <Section title={t('radio.manage')}>
      <ActionRow
        icon="volume-high"
        label={t('radio.beep')}
        disabled={!isConnected || isBeeping}
        onPress={() => runCommand(playRadioBeep())}
      />
      <ChangeSettingRow settingName="label" icon="label-outline" disabled={!isConnected} />
      <ChangeSettingRow
        settingName="pin"
        icon="lock-outline"
        value={radio.hasFactoryPin && t('radio.pin.isFactory')}
        valueColor={colors.warning}
        disabled={!isConnected}
      />
      <LinkRow icon="swap-horizontal" label={t('radio.change')} routeName={Route.PAIRING} />
      <ActionRow
        icon="link-variant-off"
        label={t('radio.forget.action')}
        onPress={() => setForgetDialogOpen(true)}
      />
      {isForgetDialogOpen && (
        <ForgetRadioDialog radio={radio} onClose={() => setForgetDialogOpen(false)} />
      )}
    </Section>
  );
};

const SavedPinSection = () => {
  const {t} = useTranslation();
  const radios = Object.values(useSelector(selectKnownRadios)).filter(hasSavedPin);
  return (
    radios.length > 0 && (
      <Section title={t('radio.pin.saved')} isPadded>
        <SavedPinList radios={radios} />
      </Section>
    )
  );
};

const OtherRadioActions = () => {
  const {t} = useTranslation();
  return (
    <Section title={t('radio.otherRadios')}>
      <LinkRow
        icon="radio-tower"
        label={t('pairing.titles.repeater')}
        routeName={Route.PAIRING}
        params={{purpose: 'repeater'}}
      />
      <LinkRow
        icon="format-list-numbered"
        label={t('pairing.titles.batch')}
        routeName={Route.PAIRING}
        params={{purpose: 'batch'}}
      />
    </Section>
  );
};

const RadioScreen = ({navigation}) => {
  const {t} = useTranslation();
  const radio = useSelector(selectPairedRadio);
  const isConnected = useSelector(selectIsRadioConnected);
  const isSetupOutdated = useSelector(selectIsSetupOutdated);
  const header = <Header title={t('radio.title')} />;
  const openPairing = () => navigation.navigate(Route.PAIRING, {radio});

  if (!radio) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('start.pairRadio')} icon="bluetooth" onPress={openPairing} />}>
        <StatusMessage
          illustration="radios"
          title={t('radio.statuses.none')}
          message={t('radio.advice.none')}
        />
        <SavedPinSection />
        <OtherRadioActions />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <ConnectionProblem />
      {isSetupOutdated && (
        <ProblemCard
          title={t('radio.outdated.title')}
          message={t('radio.outdated.message')}
          fix={{label: t('radio.outdated.action'), onPress: openPairing}}
        />
      )}
      <RadioCard radio={radio} />
      <BuzzerSection radio={radio} />
      <RadioDetails radio={radio} isConnected={isConnected} />
      <RadioActions radio={radio} isConnected={isConnected} />
      <SavedPinSection />
      <OtherRadioActions />
    </Screen>
  );
};

const styles = StyleSheet.create({
  detail: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12},
  detailLabel: {flexGrow: 1, flexShrink: 1},
  detailValue: {flexShrink: 1},
});

export default RadioScreen;
