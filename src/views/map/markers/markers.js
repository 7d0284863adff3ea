// A marker is {id, kind, packId, nodeId, callsign, latitude, longitude, accuracyM, fixedAt}.
// Its `kind` is 'sos', 'rallyPoint', 'member', 'pastPosition' or 'own'. A rally point also has a
// `name` and a `localId`; its `nodeId` is the sender's and its `fixedAt` is when it was sent.
import uniqBy from 'lodash/uniqBy';

import {isActive} from '../../../protocol/roster';

const findMember = (pack, nodeId) => pack.members.find(member => member.nodeId === nodeId);

const getSenderFields = (pack, nodeId) => ({
  packId: pack.id,
  nodeId,
  callsign: findMember(pack, nodeId)?.callsign ?? null,
  isOwn: nodeId === pack.ownNodeId,
});

/** A member keeps the same id during an SOS, so that a selection outlasts it. */
const createMemberMarker = (pack, nodeId, fix) => ({
  id: `member/${pack.id}/${nodeId}`,
  kind: 'member',
  ...getSenderFields(pack, nodeId),
  ...fix,
});

export const listLocatedMembers = pack =>
  pack.members.filter(member => isActive(member) && member.fix && member.nodeId !== pack.ownNodeId);

/** An SOS without a position is shown where its sender was last known to be. */
const listSosMarkers = (pack, sosEvents) =>
  sosEvents
    .filter(sos => sos.packId === pack.id)
    .flatMap(({localId, senderNodeId, fix: sosFix}) => {
      const fix = sosFix ?? findMember(pack, senderNodeId)?.fix;
      return fix
        ? {...createMemberMarker(pack, senderNodeId, fix), kind: 'sos', sosLocalId: localId}
        : [];
    });

const listRallyPointMarkers = pack =>
  pack.rallyPoints.map(({senderNodeId, sentAt, ...rallyPoint}) => ({
    id: `rallyPoint/${rallyPoint.localId}`,
    kind: 'rallyPoint',
    ...getSenderFields(pack, senderNodeId),
    ...rallyPoint,
    fixedAt: sentAt,
  }));

const isAtPoint = (marker, {latitude, longitude, name}) =>
  marker.latitude === latitude && marker.longitude === longitude && marker.name === name;

/** Finds the marker for the Map tab's `focus` parameter. */
export const findFocusedMarker = (markers, focus) =>
  markers.find(marker => {
    if ('sosLocalId' in focus) {
      return marker.sosLocalId === focus.sosLocalId;
    }
    if (marker.nodeId !== focus.nodeId) {
      return false;
    }
    return 'latitude' in focus ? isAtPoint(marker, focus) : marker.kind !== 'rallyPoint';
  });

/** A point from the chat that is not on the map: an earlier position or a removed rally point. */
const createPointMarker = (pack, {nodeId, ...point}) => ({
  id: 'focusedPoint',
  kind: point.name ? 'rallyPoint' : 'pastPosition',
  ...getSenderFields(pack, nodeId),
  fixedAt: null,
  ...point,
});

const createOwnMarker = (pack, ownFix) => ({
  ...createMemberMarker(pack, pack.ownNodeId, ownFix),
  id: 'own',
  kind: 'own',
});

/** Lists what the map shows, the most important first, including the point that `focus` needs. */
export const listMarkers = ({pack, sosEvents, ownFix, focus}) => {
  const memberMarkers = listLocatedMembers(pack).map(({nodeId, fix}) =>
    createMemberMarker(pack, nodeId, fix),
  );
  const markers = [
    ...uniqBy([...listSosMarkers(pack, sosEvents), ...memberMarkers], 'id'),
    ...listRallyPointMarkers(pack),
  ];
  if (focus && 'latitude' in focus && !findFocusedMarker(markers, focus)) {
    markers.push(createPointMarker(pack, focus));
  }
  return ownFix ? [...markers, createOwnMarker(pack, ownFix)] : markers;
};

export const findOwnMarker = markers => markers.find(marker => marker.kind === 'own') ?? null;
