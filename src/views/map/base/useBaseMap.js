import {useState} from 'react';
import {useSelector} from 'react-redux';

import {useServices} from '../../../components/ServicesContext';
import {useCommand} from '../../../components/useCommand';
import {getVisibleBounds} from '../../../maps/geometry/bounds';
import {
  retryRegion,
  selectActiveRegionId,
  selectIsProviderStarted,
  selectReadyRegionIn,
} from '../../../redux/maps';
import GridMapView from './GridMapView';

/**
 * Chooses the `MapView` for `viewport`. `problem` says why it is the grid: 'downloading',
 * 'missing' or 'broken'. It is null when a downloaded map is shown.
 */
export const useBaseMap = viewport => {
  const {nativeViews} = useServices();
  const {runCommand} = useCommand();
  const bounds = getVisibleBounds(viewport);
  const regionId = useSelector(state => selectReadyRegionIn(state, bounds)?.id);
  const isDownloading = useSelector(state => selectActiveRegionId(state) !== null);
  const isProviderStarted = useSelector(selectIsProviderStarted);
  const [isBroken, setBroken] = useState(false);

  const getProblem = () => {
    if (isDownloading) {
      return 'downloading';
    }
    if (!regionId || !isProviderStarted) {
      return 'missing';
    }
    return isBroken ? 'broken' : null;
  };

  const problem = getProblem();
  return {
    MapView: problem ? GridMapView : nativeViews.MapView,
    problem,
    reportLoadFailure: () => setBroken(true),
    repairMap: () => runCommand(retryRegion(regionId), {onSuccess: () => setBroken(false)}),
  };
};
