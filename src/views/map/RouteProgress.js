import {useNavigation} from '@react-navigation/native';
import inRange from 'lodash/inRange';
import keyBy from 'lodash/keyBy';
import minBy from 'lodash/minBy';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {applyOpacity, createStyleHook, useTheme} from '../../assets/theme';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import {useCommand} from '../../components/useCommand';
import {useFormatters} from '../../components/useFormatters';
import {useIsScreenVisible} from '../../components/useIsScreenVisible';
import {useNow} from '../../components/useNow';
import {clusterMarkers} from '../../maps/geometry/pinLayout';
import {
  getNextLeg,
  getStepDistanceM,
  isOffRoute,
  listStops,
  NEAR_ROUTE_DISTANCE_M,
  ON_ROUTE_DISTANCE_M,
} from '../../maps/geometry/routeGeometry';
import {getSunsetTime} from '../../maps/geometry/sunset';
import {Route} from '../../navigation/routes';
import {keepUnchanged} from '../../redux/keepUnchanged';
import {getRouteGeometry, getRouteLocation} from '../../redux/mapItems';
import {listEarlierPoints} from '../../redux/tracks';
import {MINUTE_MS} from '../../timeUnits';
import ElevationProfile from '../routes/ElevationProfile';
import {useClimbTexts} from '../routes/useRouteTexts';
import MarkerDisc from './markers/MarkerDisc';
import {getLabelText} from './markers/MarkerPins';
import {findOwnMarker, isPerson} from './markers/markers';
import {SummaryRow} from './markers/MarkerSummary';
import {addClusterKeys} from './markers/usePins';

const PROFILE_HEIGHT = 80;
const DISC_SIZE = 24;
const OWN_DISC_SIZE = 16;
const STACK_OFFSETS_PX = [-18, 18, -36, 36];

/**
 * Returns the nearest of `routes` to `fix`, or else the newest. Where one day's route ends and the
 * next starts, it is the next.
 */
export const findCurrentRoute = (routes, fix) => {
  const getCostM = route => {
    const {offRouteM, distanceM} = getRouteLocation(route, fix);
    const isFinished = route.lengthM - distanceM < ON_ROUTE_DISTANCE_M / 2;
    return offRouteM + (isFinished ? ON_ROUTE_DISTANCE_M : 0);
  };
  const nearRoutes = fix ? routes.filter(route => getCostM(route) < NEAR_ROUTE_DISTANCE_M) : [];
  return minBy(nearRoutes, getCostM) ?? routes.at(-1) ?? null;
};

/** Returns, by nodeId, where each member came from, which tells the way out from the way back. */
const useEarlierPoints = (pack, ownFix) => {
  const {runCommand} = useCommand();
  const isVisible = useIsScreenVisible();
  const [storedPoints, setStoredPoints] = useState({});
  // The own positions are stored only while they are shared.
  const [[ownEarlierPoint, ownLatestPoint], setOwnPoints] = useState([]);
  if (
    ownFix &&
    (!ownLatestPoint || getStepDistanceM(ownLatestPoint, ownFix) > ON_ROUTE_DISTANCE_M)
  ) {
    setOwnPoints([ownLatestPoint, ownFix]);
  }

  const fixTimes = pack.members.map(member => member.fix?.fixedAt).join();
  useEffect(() => {
    const storePoints = points =>
      setStoredPoints(oldPoints => keepUnchanged(oldPoints, keyBy(points, 'nodeId')));
    if (isVisible) {
      runCommand(listEarlierPoints(pack.id), {onSuccess: storePoints});
    }
  }, [fixTimes, isVisible, pack.id, runCommand]);

  return ownEarlierPoint ? {...storedPoints, [pack.ownNodeId]: ownEarlierPoint} : storedPoints;
};

/** Moves a cluster that earlier ones would hide to the nearest free step above or below them. */
const stackClusters = clusters =>
  clusters.map((cluster, index) => {
    const coveringCount = clusters
      .slice(0, index)
      .filter(other => Math.abs(other.x - cluster.x) < OWN_DISC_SIZE).length;
    const freeYs = STACK_OFFSETS_PX.map(offsetPx => cluster.y + offsetPx).filter(y =>
      inRange(y, DISC_SIZE / 2, PROFILE_HEIGHT - DISC_SIZE / 2),
    );
    return {...cluster, y: [cluster.y, ...freeYs][coveringCount] ?? cluster.y};
  });

const ProfileMarkers = ({markers, projectLocation, onOpenMarker}) => {
  const styles = useStyles();
  const screenMarkers = addClusterKeys(markers).map(marker => ({
    ...marker,
    ...projectLocation(marker.location),
  }));

  const renderCluster = ({markers: group, x, y}) => {
    const size = group[0].kind === 'own' ? OWN_DISC_SIZE : DISC_SIZE;
    return (
      <Touchable
        key={group[0].id}
        aria-hidden
        testID={`profile-${getLabelText(group)}`}
        hitSlop={12}
        style={[styles.profileMarker, {left: x - size / 2, top: y - size / 2}]}
        onPress={() => onOpenMarker(group[0])}>
        <MarkerDisc markers={group} size={size} />
        <View style={styles.stem} />
      </Touchable>
    );
  };

  // The most important marker is drawn last.
  return stackClusters(clusterMarkers(screenMarkers, DISC_SIZE)).reverse().map(renderCluster);
};

/** The way to the next place on `route`, or the whole route for someone who is not near it. */
const RouteProgress = ({pack, route, markers, showsProfile, onOpenMarker}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDistance, formatTime} = useFormatters();
  const listClimbTexts = useClimbTexts();
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const ownMarker = findOwnMarker(markers);
  const earlierPoints = useEarlierPoints(pack, ownMarker?.point);
  const geometry = getRouteGeometry(route);
  const stops = useMemo(() => listStops(geometry.vertices, pack.places), [geometry, pack.places]);

  const walkers = markers
    .filter(isPerson)
    .map(marker => ({
      ...marker,
      location: getRouteLocation(route, marker.point, earlierPoints[marker.nodeId]),
    }))
    .filter(({location}) => location.offRouteM < NEAR_ROUTE_DISTANCE_M);
  const ownLocation = findOwnMarker(walkers)?.location;
  const leg = ownLocation && getNextLeg(geometry.vertices, stops, ownLocation);
  const isLost = Boolean(ownLocation) && isOffRoute(ownLocation.offRouteM, ownMarker.point);
  const returnDistanceM = isLost ? ownLocation.offRouteM : 0;
  const sunsetAt = getSunsetTime(leg ? ownMarker.point : geometry.segments[0][0], now);
  const legTitle = leg?.place ? t('routes.toPlace', {name: leg.place.name}) : t('routes.toEnd');
  const details = [
    ...(isLost ? [] : listClimbTexts(leg ?? geometry)),
    ...(sunsetAt > now ? [t('routes.sunset', {time: formatTime(sunsetAt)})] : []),
  ];
  const captions = [
    isLost && {
      text: t('routes.offRoute', {distance: formatDistance(ownLocation.offRouteM)}),
      color: colors.warning,
    },
    details.length > 0 && {text: details.join(' · ')},
  ];

  return (
    <View>
      <Touchable
        accessibilityHint={t('routes.title')}
        onPress={() => navigation.navigate(Route.ROUTES)}>
        <SummaryRow title={leg ? legTitle : route.name} captions={captions}>
          <AppText
            variant="display"
            color={leg && ownMarker.isStale ? colors.textSecondary : colors.text}
            maxFontSizeMultiplier={1}>
            {formatDistance(leg ? returnDistanceM + leg.distanceM : route.lengthM)}
          </AppText>
        </SummaryRow>
      </Touchable>
      {showsProfile && (
        <ElevationProfile route={route} height={geometry.hasProfile ? PROFILE_HEIGHT : 36}>
          {projectLocation => (
            <ProfileMarkers
              markers={walkers}
              projectLocation={projectLocation}
              onOpenMarker={onOpenMarker}
            />
          )}
        </ElevationProfile>
      )}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  profileMarker: {position: 'absolute', bottom: 0, alignItems: 'center'},
  stem: {flex: 1, width: 1.5, backgroundColor: applyOpacity(colors.text, 0.35)},
}));

export default RouteProgress;
