import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {Route} from '../navigation/routes';
import {setDemoOpen, setOpenedFileUri} from '../redux/app';
import {watchOpenedFiles} from '../redux/imports';

/** Takes each file that the user opens with Ridgecall from another app. It ends the demo. */
export const useOpenedFiles = () => {
  const dispatch = useDispatch();
  const isReady = useSelector(state => state.app.status === 'ready');
  useEffect(() => {
    const takeFile = uri => [setDemoOpen(false), setOpenedFileUri(uri)].forEach(dispatch);
    return isReady ? dispatch(watchOpenedFiles(takeFile)) : undefined;
  }, [dispatch, isReady]);
};

/** Previews the file that `useOpenedFiles` has taken. */
export const useOpenedFilePreview = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const uri = useSelector(state => state.app.openedFileUri);
  useEffect(() => {
    if (uri) {
      navigation.dispatch(StackActions.push(Route.IMPORT, {uri}));
      dispatch(setOpenedFileUri(null));
    }
  }, [dispatch, navigation, uri]);
};
