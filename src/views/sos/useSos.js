import {useState} from 'react';
import {useSelector} from 'react-redux';

import {selectPack} from '../../redux/packs';
import {selectOpenSos} from '../../redux/sos';

/**
 * Returns the SOS with `localId`, or null if its pack is gone. An SOS leaves the store when it
 * ends; the result is then its last open form with the state 'cancelled'.
 */
export const useSos = localId => {
  const storedSos = useSelector(state => selectOpenSos(state, localId));
  const [lastStoredSos, setLastStoredSos] = useState(storedSos);
  const hasPack = useSelector(state => selectPack(state, lastStoredSos?.packId) !== null);

  if (storedSos && storedSos !== lastStoredSos) {
    setLastStoredSos(storedSos);
  }
  return storedSos ?? (hasPack ? {...lastStoredSos, state: 'cancelled'} : null);
};
