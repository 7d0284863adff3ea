import {useSelector} from 'react-redux';

import DemoSession from '../views/demo/DemoSession';
import LoadingScreen from '../views/start/LoadingScreen';
import StartFailureScreen from '../views/start/StartFailureScreen';
import AppShell from './AppShell';
import {Route} from './routes';

const AppContent = ({createDemo}) => {
  const status = useSelector(state => state.app.status);
  const startId = useSelector(state => state.app.startId);
  const isDemoOpen = useSelector(state => state.app.isDemoOpen);
  const hasOpenSos = useSelector(state => state.sos.some(sos => !sos.isStale));

  if (status === 'loading') {
    return <LoadingScreen />;
  }
  if (status === 'failed') {
    return <StartFailureScreen />;
  }
  if (isDemoOpen) {
    return <DemoSession createDemo={createDemo} />;
  }
  return <AppShell key={startId} initialRouteName={hasOpenSos ? Route.HOME : Route.START} />;
};

export default AppContent;
