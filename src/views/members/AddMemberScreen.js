import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {createStyleHook, radius, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Header from '../../components/Header';
import Icon from '../../components/Icon';
import Illustration from '../../components/illustrations/Illustration';
import ScannerStep from '../../components/qr/ScannerStep';
import StepContent from '../../components/qr/StepContent';
import {useScanCommand} from '../../components/qr/useScanCommand';
import Screen from '../../components/Screen';
import {useWarningGate} from '../../components/ScrollArea';
import StatusMessage from '../../components/StatusMessage';
import {useBackButton} from '../../components/useBackButton';
import {useCommand} from '../../components/useCommand';
import {useIsTallLayout} from '../../components/useIsTallLayout';
import {closeScreen, Route} from '../../navigation/routes';
import {MAX_MEMBER_COUNT} from '../../protocol/limits';
import {isActive, isReachable} from '../../protocol/roster';
import {showNotice} from '../../redux/app';
import {admitMember, inspectJoinCard} from '../../redux/membership';
import {selectActivePack, selectActivePackId} from '../../redux/packs';

// The camera above must keep most of the screen.
const MAX_FONT_SCALE = 1.3;

const MemberChip = ({member}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const {callsign} = member;
  const isHeard = isReachable(member);
  return (
    <View
      accessible
      aria-label={t(isHeard ? 'admission.joinerHeard' : 'admission.joinerNotHeard', {callsign})}
      style={styles.chip}>
      <Icon
        name={isHeard ? 'check-circle' : 'clock-outline'}
        size={16}
        color={isHeard ? colors.success : colors.textSecondary}
      />
      <AppText variant="captionBold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {callsign}
      </AppText>
    </View>
  );
};

/** `members` are in order of admission, and are shown newest first. */
const MembersSoFar = ({members, onDone}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View style={styles.membersSoFar}>
      <View style={styles.memberColumn}>
        <AppText
          aria-live="polite"
          variant="caption"
          color={colors.textSecondary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('admission.inSoFar', {total: members.length})}
        </AppText>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}>
          {[...members].reverse().map(member => (
            <MemberChip key={member.nodeId} member={member} />
          ))}
        </ScrollView>
      </View>
      <Button label={t('common.done')} variant="secondary" onPress={onDone} />
    </View>
  );
};

/** `onCardScanned` gets {nodeId, callsign, isAdmitted, qrText} of a card that is not refused. */
const CardScanStep = ({header, packId, onCardScanned, onDone}) => {
  const {t} = useTranslation();
  const pack = useSelector(selectActivePack);
  const members = pack?.members.filter(
    member => isActive(member) && member.nodeId !== pack.ownNodeId,
  );
  const {scanCode, scanError} = useScanCommand({
    createCommand: qrText => inspectJoinCard({packId, qrText}),
    onSuccess: (card, qrText) => onCardScanned({...card, qrText}),
  });
  return (
    <ScannerStep
      header={header}
      step={{stepNumber: 1, title: t('admission.scanTitle'), message: t('admission.scanMessage')}}
      scanError={scanError}
      progress={members?.length > 0 ? <MembersSoFar members={members} onDone={onDone} /> : null}
      onCodeScanned={scanCode}
    />
  );
};

const CardReviewStep = ({header, packName, callsign, isPending, onAccept, onReject}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const {t} = useTranslation();
  const isTall = useIsTallLayout();
  const warningGate = useWarningGate();
  const acceptButton = (
    <Button
      icon="check"
      label={t('admission.accept')}
      isLoading={isPending}
      disabled={warningGate.isLocked}
      onPress={onAccept}
    />
  );
  const rejectButton = (
    <Button
      label={t('admission.reject')}
      variant="secondary"
      disabled={isPending}
      onPress={onReject}
    />
  );
  return (
    <Screen
      header={header}
      footer={acceptButton}
      secondaryAction={rejectButton}
      warningGate={warningGate}>
      <StepContent
        stepNumber={1}
        title={t('admission.reviewTitle', {pack: packName})}
        message={t('admission.reviewMessage')}
        onInstructionsLayout={warningGate.onWarningLayout}>
        <View style={styles.card}>
          {isTall && <Illustration name="joining" />}
          <View style={styles.reviewTexts}>
            <AppText variant="display" isCentered>
              {callsign}
            </AppText>
            <AppText color={colors.textSecondary} isCentered maxFontSizeMultiplier={1.4}>
              {t('admission.reviewRole')}
            </AppText>
          </View>
        </View>
      </StepContent>
    </Screen>
  );
};

const AddMemberScreen = ({navigation}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {runCommand, isPending} = useCommand();
  const packId = useSelector(selectActivePackId);
  const packName = useSelector(state => selectActivePack(state)?.name);
  const isFull = useSelector(state => selectActivePack(state)?.memberCount >= MAX_MEMBER_COUNT);
  const [card, setCard] = useState(null);

  const goBack = () => (card ? setCard(null) : closeScreen(navigation));
  useBackButton(goBack, card !== null);

  const showWelcome = ({nodeId}) =>
    navigation.replace(Route.WELCOME, {nodeId, returnsToScanner: true});

  const acceptCard = () =>
    runCommand(admitMember({packId, qrText: card.qrText}), {onSuccess: () => showWelcome(card)});

  // The scanner would read the rejected card again at once, so the screen closes.
  const rejectCard = () => {
    dispatch(showNotice({key: 'admission.rejected'}));
    closeScreen(navigation);
  };

  const header = <Header title={t('members.add')} onBack={goBack} />;
  if (card) {
    return (
      <CardReviewStep
        header={header}
        packName={packName}
        callsign={card.callsign}
        isPending={isPending}
        onAccept={acceptCard}
        onReject={rejectCard}
      />
    );
  }
  if (isFull) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('admission.backToMembers')} onPress={goBack} />}>
        <StatusMessage
          illustration="camp"
          icon="account-group"
          color={colors.warning}
          title={t('admission.fullTitle')}
          message={t('admission.fullMessage', {maxCount: MAX_MEMBER_COUNT})}
        />
      </Screen>
    );
  }
  return (
    <CardScanStep
      header={header}
      packId={packId}
      onDone={goBack}
      onCardScanned={scannedCard =>
        scannedCard.isAdmitted ? showWelcome(scannedCard) : setCard(scannedCard)
      }
    />
  );
};

const useStyles = createStyleHook(colors => ({
  card: {
    flexGrow: 1,
    padding: 12,
    gap: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  membersSoFar: {flexDirection: 'row', alignItems: 'center', gap: 12},
  memberColumn: {flex: 1, gap: 6},
  chips: {gap: 6},
  chip: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    backgroundColor: colors.surfaceVariant,
  },
  reviewTexts: {alignSelf: 'stretch', gap: 4},
}));

export default AddMemberScreen;
