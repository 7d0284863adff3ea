import {useNavigation} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useCommand} from '../components/useCommand';
import {openHomeTab, Route} from '../navigation/routes';
import {PACK_THREAD_ID} from '../protocol/threads';
import {setRequestedThread} from '../redux/app';
import {activatePack, selectActivePackId, selectPack} from '../redux/packs';

/** An open Home screen stays mounted, so that its tabs keep their state. */
const openThreadScreen = (navigation, {threadId}) => {
  if (threadId === PACK_THREAD_ID) {
    openHomeTab(navigation);
    return;
  }
  const {routes} = navigation.getRootState();
  const homeRoute = routes.find(route => route.name === Route.HOME) ?? {name: Route.HOME};
  navigation.reset({routes: [homeRoute, {name: Route.DIRECT_THREAD, params: {nodeId: threadId}}]});
};

/** Opens the thread of a pressed notification: first its pack becomes active, then it is shown. */
export const useRequestedThread = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {runCommand} = useCommand();
  const thread = useSelector(state => state.app.requestedThread);
  const hasPack = useSelector(state => selectPack(state, thread?.packId) !== null);
  const isVisible = useSelector(state => isEqual(state.messages.visibleThread, thread));
  const activePackId = useSelector(selectActivePackId);

  useEffect(() => {
    if (!thread) {
      return;
    }
    if (hasPack && thread.packId !== activePackId) {
      runCommand(activatePack(thread.packId));
      return;
    }
    // A second screen for the visible thread would be reported as hidden when the first closes.
    if (hasPack && !isVisible) {
      openThreadScreen(navigation, thread);
    }
    dispatch(setRequestedThread(null));
  }, [activePackId, dispatch, hasPack, isVisible, navigation, runCommand, thread]);
};
