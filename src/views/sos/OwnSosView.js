import {useNavigation} from '@react-navigation/native';
import noop from 'lodash/noop';
import partition from 'lodash/partition';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {radius, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import ConfirmDialog from '../../components/ConfirmDialog';
import Header from '../../components/Header';
import Icon from '../../components/Icon';
import {useCommand} from '../../components/useCommand';
import {useIsNarrow} from '../../components/useIsNarrow';
import {useIsTallLayout} from '../../components/useIsTallLayout';
import {useMemberLabel} from '../../components/useMemberLabel';
import {useNow} from '../../components/useNow';
import {usePermission} from '../../components/usePermission';
import {selectBetterFix} from '../../maps/geometry/fixes';
import {getCourse} from '../../maps/geometry/geodesy';
import {Route} from '../../navigation/routes';
import {selectOwnFix} from '../../redux/location';
import {selectPack} from '../../redux/packs';
import {selectIsGranted} from '../../redux/permissions';
import {endSos} from '../../redux/sos';
import ConfirmationRows from './ConfirmationRows';
import RescueCard, {RescueDetailsCard, ShareFactsAction} from './RescueCard';
import SosDetailsCard from './SosDetailsCard';
import SosPage, {EmergencyCallButton, SosAction, SosCard, SosRow, useOpenPackTab} from './SosPage';
import {useOwnSosStatus, usePackNames, useSosSummary} from './sosTexts';
import {useRescueFacts} from './useRescueFacts';

const RADIO_PROBLEMS = {
  unpaired: {icon: 'bluetooth-off', routeName: Route.PAIRING, params: {role: 'member'}},
  disconnected: {icon: 'bluetooth-off', routeName: Route.RADIO},
  dutyCycle: {icon: 'timer-sand'},
  busy: {icon: 'timer-sand'},
};
const REACH_ICONS = {alone: 'account-alert', none: 'cellphone-off', some: 'cellphone-wireless'};

const getStatusStyles = colors => {
  const problem = {icon: 'alert', backgroundColor: colors.warning, color: colors.onWarning};
  return {
    unsent: problem,
    paused: problem,
    sending: {icon: 'access-point', backgroundColor: colors.sos, color: colors.onSos},
    confirmed: {icon: 'check-bold', backgroundColor: colors.success, color: colors.background},
  };
};

/** Explains `radioProblem`, and opens the screen that can solve it. */
const RadioProblemCard = ({radioProblem}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {icon, routeName, params} = RADIO_PROBLEMS[radioProblem];
  return (
    <SosCard>
      <SosRow
        icon={icon}
        iconColor={colors.warning}
        title={t(`sos.radio.${radioProblem}.title`)}
        subtitle={t(`sos.radio.${radioProblem}.message`)}
        trailingIcon={routeName && 'chevron-right'}
        onPress={routeName && (() => navigation.navigate(routeName, params))}
      />
    </SosCard>
  );
};

const StatusCards = ({sos}) => {
  const {colors} = useTheme();
  const isNarrow = useIsNarrow();
  const isTall = useIsTallLayout();
  const {status, title, detail, radioProblem} = useOwnSosStatus(sos);
  const {icon, backgroundColor, color} = getStatusStyles(colors)[status];
  return (
    <>
      <View style={[styles.status, !isTall && styles.lowStatus, {backgroundColor}]}>
        <View style={styles.statusTitle}>
          {!isNarrow && <Icon name={icon} size={28} color={color} />}
          <AppText
            role="heading"
            aria-live="assertive"
            variant="display"
            color={color}
            maxFontSizeMultiplier={1.1}
            isCentered
            style={styles.statusText}>
            {title}
          </AppText>
        </View>
        <AppText
          variant={isTall ? 'body' : 'caption'}
          color={color}
          maxFontSizeMultiplier={1.3}
          isCentered>
          {detail}
        </AppText>
      </View>
      {radioProblem && <RadioProblemCard radioProblem={radioProblem} />}
    </>
  );
};

const selectReach = (state, {packId, reachedCount}) => {
  if (selectPack(state, packId)?.memberCount === 1) {
    return 'alone';
  }
  return reachedCount === 0 ? 'none' : 'some';
};

/** Counts the receipts of one pack. Unlike a confirmation, a receipt is automatic. */
const ReachRow = ({copy, showsPackName}) => {
  const {t} = useTranslation();
  const reach = useSelector(state => selectReach(state, copy));
  const packName = usePackNames([copy.packId]);
  return (
    <SosRow
      icon={REACH_ICONS[reach]}
      title={t(`sos.reach.${reach}.title`, {
        reachedCount: copy.reachedCount,
        count: copy.recipientCount,
      })}
      subtitle={showsPackName ? packName : t(`sos.reach.${reach}.message`)}
    />
  );
};

const ResponsesCard = ({sos}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const hasLocationPermission = useSelector(state => selectIsGranted(state, 'location'));
  const isRepeating = sos.state === 'active';
  // Only location updates keep a locked iPhone from suspending the repeat timer.
  const slowsWhenLocked = isRepeating && Platform.OS === 'ios' && !hasLocationPermission;
  return (
    <SosCard>
      <ConfirmationRows confirmations={sos.confirmations} />
      {sos.confirmations.length === 0 && (
        <SosRow
          icon="account-clock"
          title={t('sos.confirmers.noneTitle')}
          subtitle={t('sos.confirmers.noneMessage')}
        />
      )}
      {sos.copies.map(copy => (
        <ReachRow key={copy.packId} copy={copy} showsPackName={sos.copies.length > 1} />
      ))}
      {slowsWhenLocked && (
        <SosRow
          icon="cellphone-lock"
          iconColor={colors.warning}
          title={t('sos.own.lockedIphoneTitle')}
          subtitle={t('sos.own.lockedIphoneMessage')}
        />
      )}
    </SosCard>
  );
};

const MissingPositionCard = () => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {isGranted, runWithPermission, permissionDialog} = usePermission('location');
  return (
    <SosCard>
      {isGranted ? (
        <SosRow
          icon="crosshairs-question"
          iconColor={colors.warning}
          title={t('sos.position.searchingTitle')}
          subtitle={t('sos.position.searchingMessage')}
        />
      ) : (
        // The runtime starts tracking as soon as the permission is granted.
        <SosRow
          icon="map-marker-off"
          iconColor={colors.warning}
          title={t('sos.position.missing')}
          subtitle={t('sos.position.denied')}
          trailingIcon="chevron-right"
          onPress={() => runWithPermission(noop)}
        />
      )}
      {permissionDialog}
    </SosCard>
  );
};

const EndSosAction = ({sos, style}) => {
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();
  const [isDialogOpen, setDialogOpen] = useState(false);
  const action = sos.state === 'confirmed' ? 'end' : 'cancel';
  const label = t(`sos.ending.${action}Label`);
  return (
    <>
      <SosAction label={label} style={style} onPress={() => setDialogOpen(true)} />
      {isDialogOpen && (
        <ConfirmDialog
          isDestructive
          isCancelPreferred
          icon="alarm-light-off"
          title={t(`sos.ending.${action}Title`)}
          message={t('sos.ending.message')}
          confirmLabel={label}
          cancelLabel={t('sos.ending.keep')}
          isPending={isPending}
          onConfirm={() => runCommand(endSos())}
          onCancel={() => setDialogOpen(false)}
        />
      )}
    </>
  );
};

/** Whether an attempt has carried a position that differs from `fix` only by its noise. */
const isPositionSent = (sos, fix, now) =>
  sos.attemptCount > 0 &&
  sos.fix !== null &&
  getCourse(sos.fix, fix, now).distanceM <= 2 * fix.accuracyM;

/** An own SOS that is open. */
const OwnSosView = ({sos}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const now = useNow();
  const isTall = useIsTallLayout();
  const openPackTab = useOpenPackTab(sos.packId);
  const {callsign} = useMemberLabel(sos.packId, sos.senderNodeId);
  const packNames = usePackNames(sos.copies.map(copy => copy.packId));
  const summary = useSosSummary(sos);
  const fix = selectBetterFix(sos.unsentFix ?? sos.fix, useSelector(selectOwnFix), now);
  const facts = useRescueFacts(sos.packId, fix);
  // Only one question fits in view, so an answered one moves to the end.
  const [[openFieldName], answeredFieldNames] = partition(
    ['cause', 'peopleCount'],
    name => sos[name] === null,
  );

  const header = (
    <Header hasSosButton={false}>
      <AppText variant="title">{t('sos.own.title')}</AppText>
      <AppText
        variant="caption"
        color={colors.textSecondary}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}>
        {t('sos.own.recipients', {packs: packNames})}
      </AppText>
    </Header>
  );
  const actions = (
    <>
      <SosAction
        icon="message-text-outline"
        label={t('sos.write')}
        onPress={() => openPackTab(Route.CHAT_TAB)}
      />
      <ShareFactsAction headlines={[t('sos.incoming.title', {callsign}), summary]} facts={facts} />
      {isTall && <EndSosAction sos={sos} />}
    </>
  );
  // On a low screen the `actions` scroll, but the way to end the SOS stays in view.
  const mainButton = isTall ? (
    <EmergencyCallButton />
  ) : (
    <View style={styles.buttonRow}>
      <EndSosAction sos={sos} style={styles.endButton} />
      <EmergencyCallButton isCompact style={styles.callButton} />
    </View>
  );
  return (
    <SosPage header={header} actions={actions} mainButton={mainButton}>
      <StatusCards sos={sos} />
      {facts ? (
        <RescueCard
          facts={facts}
          warning={!isPositionSent(sos, fix, now) && t('sos.position.unsent')}
          showsDetails={false}
        />
      ) : (
        <MissingPositionCard />
      )}
      {sos.attemptCount > 0 && <ResponsesCard sos={sos} />}
      {sos.attemptCount > 0 && openFieldName && (
        <SosDetailsCard sos={sos} fieldNames={[openFieldName]} />
      )}
      {facts && <RescueDetailsCard facts={facts} />}
      {answeredFieldNames.length > 0 && (
        <SosDetailsCard sos={sos} fieldNames={answeredFieldNames} />
      )}
      <AppText variant="caption" color={colors.textSecondary} isCentered>
        {t('sos.disclaimer')}
      </AppText>
    </SosPage>
  );
};

const styles = StyleSheet.create({
  status: {
    paddingHorizontal: 12,
    paddingVertical: 14,
    borderRadius: radius.card,
    alignItems: 'center',
  },
  lowStatus: {paddingVertical: 8},
  statusTitle: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 8},
  statusText: {flexShrink: 1},
  buttonRow: {flexDirection: 'row', gap: 8},
  endButton: {flexShrink: 1},
  callButton: {flexGrow: 3, paddingHorizontal: 8},
});

export default OwnSosView;
