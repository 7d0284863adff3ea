import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useTheme} from '../../assets/theme';
import ActionRow from '../../components/ActionRow';
import AppText from '../../components/AppText';
import Header from '../../components/Header';
import LinkRow from '../../components/LinkRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import {useServices} from '../../components/ServicesContext';
import {useCommand} from '../../components/useCommand';
import {Route} from '../../navigation/routes';
import {shareDiagnostics} from '../../redux/diagnostics';
import HomeHeader from '../home/HomeHeader';
import AlertsBanner from './AlertsBanner';
import AppSection from './AppSection';
import DeleteAllDataDialog from './DeleteAllDataDialog';
import RadioSection from './RadioSection';

const SettingsScreen = ({route}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {appInfo} = useServices();
  const {runCommand} = useCommand();
  const [isDialogOpen, setDialogOpen] = useState(false);

  const isTab = route.name === Route.SETTINGS_TAB;
  const SettingsHeader = isTab ? HomeHeader : Header;
  return (
    <Screen isTab={isTab} header={<SettingsHeader title={t('tabs.settings')} />}>
      <AlertsBanner />
      <RadioSection />
      <AppSection />
      <Section title={t('settings.sections.safety')}>
        <LinkRow icon="access-point" label={t('settings.band.title')} routeName={Route.BAND} />
        <LinkRow
          icon="information-outline"
          label={t('settings.disclaimer.title')}
          routeName={Route.DISCLAIMER}
        />
        <ActionRow
          icon="trash-can-outline"
          label={t('settings.deleteAll.action')}
          onPress={() => setDialogOpen(true)}
        />
      </Section>
      <Section title={t('settings.sections.about')}>
        <LinkRow
          icon="text-box-outline"
          label={t('settings.licences.title')}
          routeName={Route.LICENCES}
        />
        <ActionRow
          icon="share-variant"
          label={t('diagnostics.share')}
          value={t('diagnostics.content')}
          onPress={() => runCommand(shareDiagnostics())}
        />
      </Section>
      <AppText variant="caption" color={colors.textSecondary} isCentered>
        {t('settings.version', {version: appInfo.getVersion()})}
      </AppText>
      {isDialogOpen && <DeleteAllDataDialog onClose={() => setDialogOpen(false)} />}
    </Screen>
  );
};

export default SettingsScreen;
