import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import Button from '../../components/Button';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import StatusMessage from '../../components/StatusMessage';
import {useBackButton} from '../../components/useBackButton';
import {useCommand} from '../../components/useCommand';
import {closeScreen, Route} from '../../navigation/routes';
import {MAX_MEMBER_COUNT} from '../../protocol/limits';
import {showNotice} from '../../redux/app';
import {admitMember} from '../../redux/membership';
import {selectActivePack, selectActivePackId} from '../../redux/packs';
import CardReviewStep from './CardReviewStep';
import CardScanStep from './CardScanStep';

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

  const showWelcome = ({nodeId}) => navigation.replace(Route.WELCOME, {nodeId});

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
      onCardScanned={scannedCard =>
        scannedCard.isAdmitted ? showWelcome(scannedCard) : setCard(scannedCard)
      }
    />
  );
};

export default AddMemberScreen;
