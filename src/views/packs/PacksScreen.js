import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import Illustration from '../../components/illustrations/Illustration';
import LinkRow from '../../components/LinkRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import StatusMessage from '../../components/StatusMessage';
import {useCommand} from '../../components/useCommand';
import {openHomeTab, Route} from '../../navigation/routes';
import {MAX_MEMBER_COUNT} from '../../protocol/limits';
import {selectDepartures} from '../../redux/outbox';
import {activatePack, selectPacks} from '../../redux/packs';
import PackRow from './PackRow';

const PendingDepartures = () => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const departures = useSelector(selectDepartures);
  if (departures.length === 0) {
    return null;
  }
  return (
    <Section>
      {departures.map(({packId, packName}) => (
        <LinkRow
          key={packId}
          icon="tray-arrow-up"
          label={t('leaving.pending.title', {pack: packName})}
          value={t('leaving.pending.reason')}
          valueColor={colors.warning}
          routeName={Route.OUTBOX}
        />
      ))}
    </Section>
  );
};

/** Also replaces the Home tabs while the phone has no pack. */
const PacksScreen = ({navigation, route}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const packs = useSelector(selectPacks);

  const openPack = pack => {
    runCommand(activatePack(pack.id));
    openHomeTab(navigation);
  };

  const header = (
    <Header
      title={t('packs.title')}
      hasBackButton={route.name !== Route.HOME && navigation.canGoBack()}
      action={
        <IconButton
          icon="cog-outline"
          label={t('tabs.settings')}
          onPress={() => navigation.navigate(Route.SETTINGS)}
        />
      }
    />
  );
  const footer = (
    <>
      <Button
        icon="plus"
        label={t('packs.create')}
        onPress={() => navigation.navigate(Route.CREATE_PACK)}
      />
      <Button
        icon="qrcode"
        label={t('packs.join')}
        variant="secondary"
        onPress={() => navigation.navigate(Route.JOIN_PACK)}
      />
    </>
  );

  if (packs.length === 0) {
    return (
      <Screen header={header} footer={footer}>
        <PendingDepartures />
        <StatusMessage
          illustration="camp"
          title={t('packs.emptyTitle')}
          message={t('packs.emptyMessage', {maxCount: MAX_MEMBER_COUNT})}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={footer}>
      <PendingDepartures />
      <Section>
        {packs.map(pack => (
          <PackRow key={pack.id} pack={pack} onPress={() => openPack(pack)} />
        ))}
      </Section>
      {packs.length > 1 && (
        <AppText variant="caption" color={colors.textSecondary} isCentered>
          {t('packs.allReceiving')}
        </AppText>
      )}
      <Illustration isCentered name="camp" />
    </Screen>
  );
};

export default PacksScreen;
