import {useState} from 'react';
import {useSelector} from 'react-redux';

import {selectPack} from '../../redux/packs';
import {selectSosEvents} from '../../redux/sos';

export const selectOpenSos = (state, localId) =>
  selectSosEvents(state).find(sos => sos.localId === localId) ?? null;

/**
 * Returns the SOS with `localId`, or null if its pack is gone. An SOS leaves the store when it
 * ends; the result is then its last open form with the state 'cancelled'.
 */
export const useSos = localId => {
  const openSos = useSelector(state => selectOpenSos(state, localId));
  const [lastOpenSos, setLastOpenSos] = useState(openSos);
  const hasPack = useSelector(state => selectPack(state, lastOpenSos?.packId) !== null);

  if (openSos && openSos !== lastOpenSos) {
    setLastOpenSos(openSos);
  }
  return openSos ?? (hasPack ? {...lastOpenSos, state: 'cancelled'} : null);
};
