import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useTheme} from '../../assets/theme';
import ActionRow from '../../components/ActionRow';
import LinkRow from '../../components/LinkRow';
import Section from '../../components/Section';
import {Route} from '../../navigation/routes';
import ChangePinDialog from './ChangePinDialog';
import ForgetRadioDialog from './ForgetRadioDialog';

const RadioActions = ({radio, isConnected}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);

  return (
    <Section title={t('radio.manage')}>
      <ActionRow
        icon="lock-outline"
        label={t('radio.pin.action')}
        value={radio.hasFactoryPin && t('radio.pin.isFactory')}
        valueColor={colors.warning}
        disabled={!isConnected}
        onPress={() => setDialogName('pin')}
      />
      <LinkRow icon="swap-horizontal" label={t('radio.change')} routeName={Route.PAIRING} />
      <LinkRow
        icon="radio-tower"
        label={t('pairing.titles.repeater')}
        routeName={Route.PAIRING}
        params={{role: 'repeater'}}
      />
      <ActionRow
        icon="link-variant-off"
        label={t('radio.forget.action')}
        isDestructive
        onPress={() => setDialogName('forget')}
      />
      {dialogName === 'pin' && <ChangePinDialog onClose={closeDialog} />}
      {dialogName === 'forget' && (
        <ForgetRadioDialog radioName={radio.name} onClose={closeDialog} />
      )}
    </Section>
  );
};

export default RadioActions;
