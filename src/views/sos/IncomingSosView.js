import {useNavigation} from '@react-navigation/native';
import {useId, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useSelector} from 'react-redux';

import {applyOpacity, createStyleHook, radius, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import {useCommand} from '../../components/useCommand';
import {useFormatters} from '../../components/useFormatters';
import {useMemberLabel} from '../../components/useMemberLabel';
import {useNow} from '../../components/useNow';
import {Route} from '../../navigation/routes';
import {SOS_SILENCE_THRESHOLD_MS} from '../../protocol/limits';
import {canManageMembers} from '../../redux/membership';
import {selectActivePackId, selectPack} from '../../redux/packs';
import {closeSos, confirmSos, silenceSos} from '../../redux/sos';
import ConfirmationRows from './ConfirmationRows';
import CourseCard from './CourseCard';
import RescueCard, {ShareFactsAction} from './RescueCard';
import SosDisc from './SosDisc';
import SosPage, {EmergencyCallButton, SosAction, SosCard, SosRow, useOpenPackTab} from './SosPage';
import {usePackNames, useSosSummary} from './sosTexts';
import {useRescueFacts} from './useRescueFacts';

const getConfirmationIcons = colors => ({
  none: {icon: 'account-clock'},
  queued: {icon: 'clock-outline', iconColor: colors.warning},
  pending: {icon: 'timer-sand'},
  sent: {icon: 'check'},
  delivered: {icon: 'check-all', iconColor: colors.success},
});

const RedBackdrop = () => {
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.sos} stopOpacity={0.32} />
          <Stop offset={0.55} stopColor={colors.sos} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
};

/** On a light page a red backdrop would be pink, so there the headline itself is red. */
const Headline = ({title, summary}) => {
  const {colors, isDark} = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.headline, !isDark && styles.redHeadline]}>
      <View style={[styles.halo, !isDark && styles.whiteHalo]}>
        <SosDisc size={60} />
      </View>
      <View style={styles.headlineTexts}>
        <AppText role="heading" variant="display" color={colors.onSos} maxFontSizeMultiplier={1}>
          {title}
        </AppText>
        <AppText color={colors.onSos} maxFontSizeMultiplier={1.3}>
          {summary}
        </AppText>
      </View>
    </View>
  );
};

/** The own and the other confirmations, and the state of the sender's phone. */
const StatusCard = ({sos, callsign}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {formatAge} = useFormatters();
  const silenceMs = useNow() - sos.lastAttemptAt;
  const packNames = usePackNames(sos.copies.map(copy => copy.packId));
  const status = sos.ownConfirmationStatus ?? 'none';
  const isSilent = silenceMs > SOS_SILENCE_THRESHOLD_MS;
  const battery =
    sos.batteryPct !== null &&
    t('sos.incoming.battery', {level: t('units.percent', {value: sos.batteryPct})});
  return (
    <SosCard>
      <SosRow
        {...getConfirmationIcons(colors)[status]}
        title={t(`sos.confirmation.${status}.title`)}
        subtitle={t(`sos.confirmation.${status}.message`, {callsign})}
      />
      <SosRow
        icon={isSilent ? 'access-point-off' : 'access-point'}
        iconColor={isSilent ? colors.warning : colors.text}
        title={t('sos.incoming.lastSignal', {age: formatAge(silenceMs)})}
        subtitle={battery ? `${packNames} · ${battery}` : packNames}
      />
      <ConfirmationRows confirmations={sos.confirmations.filter(({isOwn}) => !isOwn)} />
    </SosCard>
  );
};

const CloseSosButton = ({sos, callsign}) => {
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();
  const [isDialogOpen, setDialogOpen] = useState(false);
  return (
    <>
      <Button variant="text" label={t('sos.closing.label')} onPress={() => setDialogOpen(true)} />
      {isDialogOpen && (
        <ConfirmDialog
          isDestructive
          isCancelPreferred
          icon="alarm-light-off"
          title={t('sos.closing.title')}
          message={t('sos.closing.message', {callsign})}
          confirmLabel={t('sos.closing.label')}
          cancelLabel={t('sos.ending.keep')}
          isPending={isPending}
          onConfirm={() => runCommand(closeSos(sos.localId))}
          onCancel={() => setDialogOpen(false)}
        />
      )}
    </>
  );
};

/**
 * Another member's SOS that is open. While `isLocked`, it can be neither confirmed nor silenced.
 * `onConfirmed` is optional.
 */
const IncomingSosView = ({sos, header, isLocked, onConfirmed}) => {
  const {localId, packId, fix, isAlarming} = sos;
  const {colors, isDark} = useTheme();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {runCommand, isPending} = useCommand();
  const openPackTab = useOpenPackTab(packId);
  const {callsign} = useMemberLabel(packId, sos.senderNodeId);
  const pack = useSelector(state => selectPack(state, packId));
  const isPackActive = useSelector(selectActivePackId) === packId;
  const facts = useRescueFacts(packId, fix);
  const title = t('sos.incoming.title', {callsign});
  const summary = useSosSummary(sos);
  const hasConfirmed = sos.ownConfirmationStatus !== null;
  const focus = {type: 'member', nodeId: sos.senderNodeId};

  const silenceAlarm = () => runCommand(silenceSos(localId));

  const openMap = async () => {
    await openPackTab(Route.MAP_TAB, {focus});
    // The overlay would cover the map for as long as the alarm sounds.
    if (isAlarming) {
      silenceAlarm();
    }
  };

  // The compass belongs to the active pack.
  const openCompass = isPackActive ? () => navigation.navigate(Route.COMPASS, {focus}) : openMap;

  const mapAction = fix && (
    <SosAction icon="map-outline" label={t('tabs.map')} disabled={isLocked} onPress={openMap} />
  );
  const actions = isAlarming ? (
    <>
      {mapAction}
      <SosAction label={t('sos.incoming.silence')} disabled={isLocked} onPress={silenceAlarm} />
    </>
  ) : (
    <>
      <SosAction
        icon="message-text-outline"
        label={t('sos.write')}
        onPress={() => openPackTab(Route.CHAT_TAB)}
      />
      {mapAction}
      <ShareFactsAction headlines={[title, summary]} facts={facts} />
    </>
  );
  const confirmButton = (
    <Button
      label={t('sos.incoming.confirm')}
      icon="check-bold"
      variant="light"
      isLoading={isPending}
      disabled={isLocked}
      onPress={() => runCommand(confirmSos(localId), {onSuccess: onConfirmed})}
    />
  );
  return (
    <SosPage
      backgroundColor={colors.sosBackground}
      backdrop={isDark && <RedBackdrop />}
      header={header}
      actions={actions}
      mainButton={hasConfirmed ? <EmergencyCallButton /> : confirmButton}>
      <Headline title={title} summary={summary} />
      {facts ? (
        <>
          <RescueCard
            facts={facts}
            warning={sos.isFixFromBeforeSos && t('sos.position.fromBefore')}
          />
          <CourseCard target={fix} onPress={isAlarming ? undefined : openCompass} />
        </>
      ) : (
        <SosCard>
          <SosRow
            icon="map-marker-off"
            iconColor={colors.warning}
            title={t('sos.position.missing')}
            subtitle={t('sos.position.askSender', {callsign})}
          />
        </SosCard>
      )}
      <StatusCard sos={sos} callsign={callsign} />
      {!isAlarming && !hasConfirmed && <EmergencyCallButton variant="translucent" />}
      {!isAlarming && pack && canManageMembers(pack) && (
        <CloseSosButton sos={sos} callsign={callsign} />
      )}
    </SosPage>
  );
};

const useStyles = createStyleHook(colors => ({
  headline: {marginBottom: 2, flexDirection: 'row', alignItems: 'center', gap: 10},
  redHeadline: {
    marginBottom: 0,
    padding: 8,
    borderRadius: radius.card,
    backgroundColor: colors.sos,
  },
  headlineTexts: {flex: 1},
  halo: {padding: 5, borderRadius: 999, backgroundColor: applyOpacity(colors.sos, 0.25)},
  whiteHalo: {padding: 2, backgroundColor: colors.onSos},
}));

export default IncomingSosView;
