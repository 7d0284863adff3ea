import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useCommand} from '../components/useCommand';
import {PACK_THREAD_ID} from '../protocol/threads';
import {setRequestedThread} from '../redux/app';
import {activatePack, selectActivePackId, selectPack} from '../redux/packs';
import {Route} from './routes';

/** Opens the thread of a pressed notification: first its pack becomes active, then it is shown. */
export const useRequestedThread = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {runCommand} = useCommand();
  const thread = useSelector(state => state.app.requestedThread);
  const hasPack = useSelector(state => selectPack(state, thread?.packId) !== null);
  const activePackId = useSelector(selectActivePackId);

  useEffect(() => {
    if (!thread) {
      return;
    }
    if (hasPack && thread.packId !== activePackId) {
      runCommand(activatePack(thread.packId));
      return;
    }
    if (hasPack) {
      const directRoute = {name: Route.DIRECT_THREAD, params: {nodeId: thread.threadId}};
      const stackedRoutes = thread.threadId === PACK_THREAD_ID ? [] : [directRoute];
      navigation.reset({routes: [{name: Route.HOME}, ...stackedRoutes]});
    }
    dispatch(setRequestedThread(null));
  }, [activePackId, dispatch, hasPack, navigation, runCommand, thread]);
};
