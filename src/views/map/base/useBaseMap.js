import {useState} from 'react';
import {useSelector} from 'react-redux';

import {useTheme} from '../../../assets/theme';
import {useServices} from '../../../components/ServicesContext';
import {useCommand} from '../../../components/useCommand';
import {useNow} from '../../../components/useNow';
import {getVisibleBounds} from '../../../maps/geometry/bounds';
import {isNight} from '../../../maps/geometry/sunset';
import {
  retryRegion,
  selectActiveRegionId,
  selectIsProviderStarted,
  selectReadyRegionIn,
  selectRegions,
} from '../../../redux/maps';
import {MINUTE_MS} from '../../../timeUnits';
import GridMapView from './GridMapView';

const NIGHT_DIM_OPACITY = 0.62;

const selectHasFailedRegion = state =>
  selectRegions(state).some(region => region.state === 'failed');

/**
 * Chooses the `MapView` for `viewport`. `problem` says why it is the grid ('downloading', 'missing'
 * or 'broken'), or that a download has 'failed', or is null. In the dark theme a downloaded map is
 * dimmed while the sun is down; by day it must stay readable in sunlight.
 */
export const useBaseMap = viewport => {
  const {nativeViews} = useServices();
  const {isDark} = useTheme();
  const {runCommand} = useCommand();
  const now = useNow(MINUTE_MS);
  const bounds = getVisibleBounds(viewport);
  const regionId = useSelector(state => selectReadyRegionIn(state, bounds)?.id);
  const isDownloading = useSelector(state => selectActiveRegionId(state) !== null);
  const isProviderStarted = useSelector(selectIsProviderStarted);
  const hasFailedRegion = useSelector(selectHasFailedRegion);
  const [isBroken, setBroken] = useState(false);

  const isMissing = !regionId || !isProviderStarted;
  const isGrid = isDownloading || isMissing || isBroken;
  const problems = [
    isDownloading && 'downloading',
    isBroken && !isMissing && 'broken',
    hasFailedRegion && 'failed',
    isMissing && 'missing',
  ];
  const isDimmed = !isGrid && isDark && isNight(viewport, now);
  return {
    MapView: isGrid ? GridMapView : nativeViews.MapView,
    isGrid,
    problem: problems.find(Boolean) ?? null,
    isDark: isDimmed || (isGrid && isDark),
    dimOpacity: isDimmed ? NIGHT_DIM_OPACITY : 0,
    reportLoadFailure: () => setBroken(true),
    repairMap: () => runCommand(retryRegion(regionId), {onSuccess: () => setBroken(false)}),
  };
};
