import compact from 'lodash/compact';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useTheme} from '../../../assets/theme';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import StatusMessage from '../../../components/StatusMessage';
import TipList from '../../../components/TipList';
import {selectHasPairedRadio} from '../../../redux/radio';
import ChangePinDialog from '../ChangePinDialog';

const RepeaterReadyStep = ({flow: {info, completeStep}}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const hasOwnRadio = useSelector(selectHasPairedRadio);
  const [hasFactoryPin, setHasFactoryPin] = useState(info.hasFactoryPin);
  const [isDialogOpen, setDialogOpen] = useState(false);

  const tips = compact([
    {icon: 'image-filter-hdr', text: t('pairing.repeater.positionTip')},
    {icon: 'lock-outline', text: t('pairing.repeater.phoneTip')},
    hasFactoryPin && {
      icon: 'alert-outline',
      color: colors.warning,
      text: t('pairing.repeater.pinTip'),
    },
  ]);
  const footer = (
    <>
      {hasFactoryPin && (
        <Button
          label={t('radio.pin.action')}
          variant="secondary"
          onPress={() => setDialogOpen(true)}
        />
      )}
      <Button label={t('common.done')} onPress={completeStep} />
    </>
  );
  return (
    <Screen footer={footer}>
      <StatusMessage
        icon="check-bold"
        color={colors.success}
        title={t('pairing.repeater.title')}
        message={hasOwnRadio && t('pairing.repeater.ownRadioNote')}
      />
      <TipList tips={tips} />
      {isDialogOpen && (
        <ChangePinDialog
          onChanged={() => setHasFactoryPin(false)}
          onClose={() => setDialogOpen(false)}
        />
      )}
    </Screen>
  );
};

export default RepeaterReadyStep;
