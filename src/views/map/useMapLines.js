import keyBy from 'lodash/keyBy';
import {useEffect, useEffectEvent, useMemo, useRef, useState} from 'react';
import {useSelector} from 'react-redux';

import {useTheme} from '../../assets/theme';
import {useCommand} from '../../components/useCommand';
import {useIsScreenVisible} from '../../components/useIsScreenVisible';
import {getMemberColor} from '../../components/useMemberLabel';
import {MAX_DRAWN_POINT_COUNT} from '../../maps/geometry/tracks';
import {selectOwnFix} from '../../redux/location';
import {getRouteGeometry} from '../../redux/mapItems';
import {selectActivePack} from '../../redux/packs';
import {loadTracks} from '../../redux/tracks';
import {MINUTE_MS} from '../../timeUnits';

/**
 * @typedef {object} TrackChoice Which tracks the map draws.
 * @property {?number} nodeId One member, or null for everyone.
 * @property {number} durationMs How far back. Infinity is the whole trip.
 */

const ROUTE_WIDTHS = {widthPx: 4, casingWidthPx: 7.5};
const OTHER_ROUTE_WIDTHS = {widthPx: 2, casingWidthPx: 4.5};
const TRACK_WIDTHS = {widthPx: 3, casingWidthPx: 5};
const NO_TRACKS = {};

/** Returns {nodeId: {member, segments}}. Only the track of a member with a new fix is read again. */
const useTracks = (pack, choice) => {
  const {runCommand, isPending} = useCommand();
  const isVisible = useIsScreenVisible();
  const ownFixMinute = useSelector(state =>
    Math.floor((selectOwnFix(state)?.fixedAt ?? 0) / MINUTE_MS),
  );
  const [loaded, setLoaded] = useState({choice: null, tracks: NO_TRACKS});
  const failedChoiceRef = useRef(null);
  const tracks = loaded.choice === choice ? loaded.tracks : NO_TRACKS;

  const getVersion = ({nodeId, fix}) =>
    `${fix?.fixedAt} ${nodeId === pack.ownNodeId && ownFixMinute}`;

  const loadChangedTracks = useEffectEvent(async () => {
    const members = pack.members.filter(({nodeId}) => [null, nodeId].includes(choice.nodeId));
    const changedMembers = members.filter(
      member => tracks[member.nodeId]?.version !== getVersion(member),
    );
    if (changedMembers.length === 0 || failedChoiceRef.current === choice) {
      return;
    }
    const request = {
      packId: pack.id,
      nodeIds: changedMembers.map(member => member.nodeId),
      durationMs: choice.durationMs,
      maxPointCount: MAX_DRAWN_POINT_COUNT / members.length,
    };
    const storeTracks = results => {
      failedChoiceRef.current = null;
      const newTracks = changedMembers.map((member, index) => ({
        ...results[index],
        member,
        version: getVersion(member),
      }));
      setLoaded({choice, tracks: {...tracks, ...keyBy(newTracks, 'nodeId')}});
    };
    // Stays set after a failure, which would otherwise repeat without end.
    failedChoiceRef.current = choice;
    await runCommand(loadTracks(request), {onSuccess: storeTracks});
  });

  useEffect(() => {
    if (pack && choice && isVisible && !isPending) {
      loadChangedTracks();
    }
  }, [pack, choice, isVisible, isPending, ownFixMinute]);

  return tracks;
};

/**
 * Returns the MapLines (see maps/mapProvider.js) of the active pack's routes and of `trackChoice`,
 * and the `trackSegments` of the latter, which are null until they are read.
 */
export const useMapLines = (currentRoute, trackChoice, isMapDark) => {
  const {colors} = useTheme();
  const pack = useSelector(selectActivePack);
  const {routes, ownNodeId} = pack ?? {};
  const tracks = useTracks(pack, trackChoice);

  return useMemo(() => {
    const createRouteLine = route => ({
      id: `route-${route.itemId}`,
      segments: getRouteGeometry(route).segments,
      color: colors.primary,
      casingColor: isMapDark ? colors.surface : colors.white,
      ...(route === currentRoute ? ROUTE_WIDTHS : OTHER_ROUTE_WIDTHS),
    });
    const createTrackLine = ({member, segments}) => ({
      id: `track-${member.nodeId}`,
      segments,
      color: member.nodeId === ownNodeId ? colors.ownPosition : getMemberColor(colors, member),
      casingColor: colors.surface,
      ...TRACK_WIDTHS,
    });
    const trackLines = Object.values(tracks)
      .filter(track => track.segments.length > 0)
      .map(createTrackLine);
    return {
      lines: [...(routes ?? []).map(createRouteLine), ...trackLines],
      trackSegments: tracks === NO_TRACKS ? null : trackLines.flatMap(line => line.segments),
    };
  }, [colors, currentRoute, isMapDark, ownNodeId, routes, tracks]);
};
