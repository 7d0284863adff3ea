import {useEffect, useEffectEvent, useState} from 'react';
import {useDispatch} from 'react-redux';

import {showNotice} from '../../redux/app';
import {findFocusedMarker} from './markers/markers';

/**
 * Returns [selectedId, setSelectedId]. Another pack resets the selection and the
 * `camera`, and the route's `focus` parameter sets them.
 */
export const useMapFocus = ({packId, focus, markers, camera}) => {
  const dispatch = useDispatch();
  const [selectedId, setSelectedId] = useState(null);

  const resetView = useEffectEvent(() => {
    setSelectedId(null);
    camera.fitPack();
  });

  const showFocus = useEffectEvent(() => {
    if (focus.bounds) {
      camera.showBounds(focus.bounds);
      return;
    }
    const marker = findFocusedMarker(markers, focus);
    if (marker) {
      setSelectedId(marker.id);
      camera.showPoint(marker);
    } else {
      dispatch(showNotice({key: 'map.memberHasNoPosition'}));
    }
  });

  useEffect(() => {
    resetView();
  }, [packId]);

  useEffect(() => {
    if (focus) {
      showFocus();
    }
  }, [focus]);

  return [selectedId, setSelectedId];
};
