import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import Header from '../../components/Header';
import {selectOpenSos, selectOpenSosOfSender, watchSos} from '../../redux/sos';
import EndedSosView from './EndedSosView';
import IncomingSosView from './IncomingSosView';
import OwnSosView from './OwnSosView';
import SosButton from './SosButton';

/**
 * Returns the SosView of `localId`: undefined while it loads, and null if its pack is gone. Once it
 * has ended, a new SOS of the same sender takes its place, so that no screen calls that one over.
 */
const useSos = localId => {
  const dispatch = useDispatch();
  const openSos = useSelector(state => selectOpenSos(state, localId));
  const [storedSos, setStoredSos] = useState();
  const newerSos = useSelector(state => storedSos && selectOpenSosOfSender(state, storedSos));
  useEffect(() => dispatch(watchSos(localId, setStoredSos)), [dispatch, localId]);
  return openSos ?? newerSos ?? storedSos;
};

const SosScreen = ({navigation, route}) => {
  const sos = useSos(route.params.localId);
  const isFocused = useIsFocused();
  const isMissing = sos === null;

  useEffect(() => {
    if (isMissing && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, isMissing, navigation]);

  if (!sos) {
    return null;
  }
  if (!sos.isOpen) {
    return <EndedSosView sos={sos} />;
  }
  if (sos.isOwn) {
    return <OwnSosView sos={sos} />;
  }
  const header = <Header hasSosButton={false} action={<SosButton isOutlined />} />;
  return <IncomingSosView sos={sos} header={header} />;
};

export default SosScreen;
