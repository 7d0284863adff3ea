import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import Button from '../../components/Button';
import ErrorBoundary from '../../components/ErrorBoundary';
import Header from '../../components/Header';
import ModalHost from '../../components/ModalHost';
import NoticeBar from '../../components/NoticeBar';
import Screen from '../../components/Screen';
import StatusMessage from '../../components/StatusMessage';
import {useCommand} from '../../components/useCommand';
import {restartApp} from '../../redux/app';
import {shareDiagnostics} from '../../redux/diagnostics';
import {repairStorage} from '../../redux/repairReport';
import DeleteAllDataDialog from '../settings/DeleteAllDataDialog';

const ShareDiagnosticsButton = () => {
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  return (
    <Button
      label={t('diagnostics.share')}
      icon="share-variant"
      variant="secondary"
      accessibilityHint={t('diagnostics.content')}
      onPress={() => runCommand(shareDiagnostics())}
    />
  );
};

/** A failure that replaces the navigator, and so has no header. `actions` go to its Screen. */
const FailurePage = ({icon, title, message, ...actions}) => {
  const {colors} = useTheme();
  const {top} = useSafeAreaInsets();
  return (
    <>
      <Screen header={<View style={{height: top}} />} {...actions}>
        <StatusMessage icon={icon} color={colors.warning} title={title} message={message} />
      </Screen>
      <NoticeBar />
    </>
  );
};

export const StartFailureScreen = () => {
  const {t} = useTranslation();
  const {runCommand} = useCommand();
  const failureCode = useSelector(state => state.app.failureCode);
  const [isDialogOpen, setDialogOpen] = useState(false);

  const isDeletionFailure = failureCode === 'DELETION_INCOMPLETE';
  const mainButton =
    failureCode === 'STORAGE_DAMAGED' ? (
      <Button label={t('storage.repair')} onPress={() => runCommand(repairStorage())} />
    ) : (
      <Button label={t('common.tryAgain')} onPress={() => runCommand(restartApp())} />
    );
  const otherButtons = (
    <>
      <ShareDiagnosticsButton />
      <Button
        label={t('settings.deleteAll.action')}
        variant="text"
        onPress={() => setDialogOpen(true)}
      />
    </>
  );
  return (
    <ModalHost>
      <FailurePage
        icon="database-alert-outline"
        title={t(isDeletionFailure ? 'start.deletionFailureTitle' : 'start.failureTitle')}
        message={t(`errors.${failureCode}`)}
        footer={mainButton}
        secondaryAction={otherButtons}
      />
      {isDialogOpen && <DeleteAllDataDialog onClose={() => setDialogOpen(false)} />}
    </ModalHost>
  );
};

/** Replaces the whole app after a rendering error outside every screen. */
export const CrashScreen = ({onRetry}) => {
  const {t} = useTranslation();
  const {runCommand, isPending} = useCommand();
  return (
    <FailurePage
      icon="alert-circle-outline"
      title={t('start.crashTitle')}
      message={t('start.crashMessage')}
      footer={
        <Button
          label={t('start.restart')}
          icon="restart"
          isLoading={isPending}
          onPress={() => runCommand(restartApp(), {onSuccess: onRetry})}
        />
      }
      secondaryAction={<ShareDiagnosticsButton />}
    />
  );
};

/** Replaces one screen or tab after a rendering error. Its header keeps the SOS button. */
const FailedScreen = ({onRetry}) => {
  const {colors} = useTheme();
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {runCommand} = useCommand();
  const isTab = navigation.getState().type === 'tab';
  const otherButtons = (
    <>
      <ShareDiagnosticsButton />
      <Button label={t('start.restart')} variant="text" onPress={() => runCommand(restartApp())} />
    </>
  );
  return (
    <Screen
      isTab={isTab}
      header={<Header hasBackButton={!isTab && navigation.canGoBack()} />}
      footer={<Button label={t('common.tryAgain')} onPress={onRetry} />}
      secondaryAction={otherButtons}>
      <StatusMessage
        icon="alert-circle-outline"
        color={colors.warning}
        title={t('start.crashTitle')}
        message={t('start.crashMessage')}
      />
    </Screen>
  );
};

/** The `screenLayout` of a navigator. */
export const renderScreenBoundary = ({children}) => (
  <ErrorBoundary Fallback={FailedScreen}>{children}</ErrorBoundary>
);
