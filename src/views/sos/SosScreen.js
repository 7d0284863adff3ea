import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';

import EndedSosView from './EndedSosView';
import IncomingSosView from './IncomingSosView';
import OwnSosView from './OwnSosView';
import SosHeader from './SosHeader';
import {useSos} from './useSos';

const SosScreen = ({navigation, route}) => {
  const sos = useSos(route.params.localId);
  const isFocused = useIsFocused();
  const isMissing = sos === null;

  useEffect(() => {
    if (isMissing && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, isMissing, navigation]);

  if (isMissing) {
    return null;
  }
  const header = <SosHeader packId={sos.packId} />;
  if (sos.state === 'cancelled') {
    return <EndedSosView sos={sos} header={header} />;
  }
  return sos.isOwn ? (
    <OwnSosView sos={sos} header={header} />
  ) : (
    <IncomingSosView sos={sos} header={header} />
  );
};

export default SosScreen;
