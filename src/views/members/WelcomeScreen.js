import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import Button from '../../components/Button';
import Header from '../../components/Header';
import QrCard from '../../components/qr/QrCard';
import StepContent from '../../components/qr/StepContent';
import Screen from '../../components/Screen';
import {useServices} from '../../components/ServicesContext';
import StatusLine from '../../components/StatusLine';
import {useCommand} from '../../components/useCommand';
import {useMemberLabel} from '../../components/useMemberLabel';
import {closeScreen, Route} from '../../navigation/routes';
import {getWelcomeQrTexts} from '../../redux/membership';
import {selectActivePackId, selectLastHeardAt, selectPack} from '../../redux/packs';
import {SECOND_MS} from '../../timeUnits';

// A slow Android phone decodes about three frames in this time.
const PART_DURATION_MS = SECOND_MS;

/** Cycles through the parts of a welcome. `packName` is the caption of a welcome with one part. */
const WelcomeCard = ({qrTexts, packName}) => {
  const {t} = useTranslation();
  const {clock} = useServices();
  const [tickCount, setTickCount] = useState(0);
  const isMultipart = qrTexts.length > 1;

  useEffect(() => {
    if (!isMultipart) {
      return undefined;
    }
    const timerId = clock.setTimeout(() => setTickCount(tickCount + 1), PART_DURATION_MS);
    return () => clock.clearTimeout(timerId);
  }, [clock, isMultipart, tickCount]);

  // Encoding every part in the first render would block the screen, so each mounts in its turn.
  const reachedTexts = qrTexts.slice(0, tickCount + 1);
  const partIndex = tickCount % qrTexts.length;
  const partLabel = t('admission.welcomePart', {number: partIndex + 1, total: qrTexts.length});
  return (
    <QrCard
      qrTexts={reachedTexts}
      visibleIndex={partIndex}
      label={t('admission.welcomeLabel')}
      caption={isMultipart ? partLabel : packName}
    />
  );
};

/** The stored welcome of a member whom this phone has admitted. */
const WelcomeScreen = ({navigation, route}) => {
  const {nodeId, returnsToScanner} = route.params;
  const isFocused = useIsFocused();
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  // When the active pack changes, the screen stays mounted until its transition has ended.
  const [packId] = useState(useSelector(selectActivePackId));
  const packName = useSelector(state => selectPack(state, packId)?.name);
  const isHeard = useSelector(state => selectLastHeardAt(state, packId, nodeId) !== null);
  const {callsign} = useMemberLabel(packId, nodeId);
  const [qrTexts, setQrTexts] = useState(null);

  useEffect(() => {
    runCommand(getWelcomeQrTexts({packId, nodeId}), {onSuccess: setQrTexts});
  }, [nodeId, packId, runCommand]);

  useEffect(() => {
    if (isHeard && returnsToScanner && isFocused) {
      navigation.replace(Route.ADD_MEMBER);
    }
  }, [isFocused, isHeard, navigation, returnsToScanner]);

  return (
    <Screen
      header={<Header title={t('admission.welcomeHeader')} />}
      footer={<Button label={t('common.done')} onPress={() => closeScreen(navigation)} />}>
      <StepContent
        stepNumber={2}
        title={t('admission.welcomeTitle', {callsign})}
        message={t('admission.welcomeMessage')}>
        {qrTexts && <WelcomeCard qrTexts={qrTexts} packName={packName} />}
      </StepContent>
      <View style={styles.status}>
        <StatusLine
          aria-live="polite"
          isOk={isHeard}
          text={t(isHeard ? 'admission.joinerHeard' : 'admission.joinerNotHeard', {callsign})}
        />
        <Button
          icon="account-plus"
          label={t('admission.addAnother')}
          variant="text"
          onPress={() => navigation.replace(Route.ADD_MEMBER)}
        />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  status: {alignItems: 'center'},
});

export default WelcomeScreen;
