import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useCommand} from '../components/useCommand';
import {openHomeTab, openThreadScreen, Route} from '../navigation/routes';
import {setRequestedThread} from '../redux/app';
import {jumpToMessage} from '../redux/messages';
import {activatePack, selectActivePackId, selectPack} from '../redux/packs';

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
    // A notice of the watch belongs to no thread.
    if (hasPack && thread.threadId === undefined) {
      openHomeTab(navigation, Route.PACK_TAB);
    } else if (hasPack) {
      openThreadScreen(navigation, thread.threadId);
    }
    if (hasPack && thread.localId) {
      dispatch(jumpToMessage(thread));
    }
    dispatch(setRequestedThread(null));
  }, [activePackId, dispatch, hasPack, navigation, runCommand, thread]);
};
