import {useState} from 'react';
import {useSelector} from 'react-redux';

import {createDoubleTapGuard, DoubleTapGuardContext} from '../components/doubleTapGuard';
import {Route} from '../navigation/routes';
import {selectSosEvents} from '../redux/sos';
import {StartFailureScreen} from '../views/start/FailureScreens';
import LoadingScreen from '../views/start/LoadingScreen';
import AppShell from './AppShell';
import DemoSession from './DemoSession';
import {useOpenedFiles} from './useOpenedFiles';

const AppContent = () => {
  const status = useSelector(state => state.app.status);
  const startId = useSelector(state => state.app.startId);
  const isDemoOpen = useSelector(state => state.app.isDemoOpen);
  const hasOpenSos = useSelector(state => selectSosEvents(state).length > 0);
  const [doubleTapGuard] = useState(createDoubleTapGuard);
  useOpenedFiles();

  const renderContent = () => {
    if (status === 'loading') {
      return <LoadingScreen />;
    }
    if (status === 'failed') {
      return <StartFailureScreen />;
    }
    if (isDemoOpen) {
      return <DemoSession />;
    }
    return <AppShell key={startId} initialRouteName={hasOpenSos ? Route.HOME : Route.START} />;
  };

  return <DoubleTapGuardContext value={doubleTapGuard}>{renderContent()}</DoubleTapGuardContext>;
};

export default AppContent;
