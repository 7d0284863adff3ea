import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch} from 'react-redux';

import {Route} from '../navigation/routes';
import {watchOpenedFiles} from '../redux/imports';

/** Previews each file that the user opens with Ridgecall from another app. */
export const useOpenedFiles = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  useEffect(() => {
    const previewFile = uri => navigation.dispatch(StackActions.push(Route.IMPORT, {uri}));
    return dispatch(watchOpenedFiles(previewFile));
  }, [dispatch, navigation]);
};
