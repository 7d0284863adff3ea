/**
 * @typedef {object} Marker Something that the map shows at a position.
 * @property {string} id A member keeps it during an SOS, so that a selection outlasts the SOS.
 * @property {'sos' | 'member' | 'own' | 'place' | 'point'} kind A point comes from the chat.
 * @property {string} packId
 * @property {number} nodeId The member, or the sender of the place or point.
 * @property {?string} callsign
 * @property {boolean} isOwn
 * @property {Fix | PlaceView} point The object from the store, so that it can key a cache.
 *
 * @typedef {object} MapFocus What another screen asks the Map tab to show, by `type`:
 *   'member' and 'track' {nodeId}; 'item' {itemId}; 'point' {nodeId, point}; 'bounds' {bounds},
 *   which also selects the route `itemId` if it has one.
 */
import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';

import {listOtherMembers} from '../../../watch/contact';

const findMember = (pack, nodeId) => pack.members.find(member => member.nodeId === nodeId);

const createMarker = (pack, {id, kind, nodeId, point}) => ({
  id: id ?? `member/${nodeId}`,
  kind,
  packId: pack.id,
  nodeId,
  callsign: findMember(pack, nodeId)?.callsign ?? null,
  isOwn: nodeId === pack.ownNodeId,
  point,
});

export const isPerson = marker => ['sos', 'member', 'own'].includes(marker.kind);

export const findOwnMarker = markers => markers.find(marker => marker.kind === 'own') ?? null;

/** Returns the MemberViews of the other members who are not among `markers`. */
export const listUnlocatedMembers = (pack, markers) =>
  differenceBy(listOtherMembers(pack), markers.filter(isPerson), 'nodeId');

const isSamePosition = (...points) =>
  isEqual(...points.map(point => pick(point, 'latitude', 'longitude')));

const MATCHERS_BY_FOCUS_TYPE = {
  member: (marker, {nodeId}) => isPerson(marker) && marker.nodeId === nodeId,
  item: (marker, {itemId}) => marker.point.itemId === itemId,
  point: (marker, {nodeId, point}) =>
    marker.nodeId === nodeId && isSamePosition(marker.point, point),
};

export const findFocusedMarker = (markers, focus) =>
  markers.find(marker => MATCHERS_BY_FOCUS_TYPE[focus.type]?.(marker, focus));

/** Lists what the map shows, the most important first, including the point that `focus` needs. */
export const listMarkers = ({pack, sosEvents, ownFix, focus}) => {
  const definitions = [
    ...sosEvents
      .filter(sos => sos.packId === pack.id)
      .map(({senderNodeId: nodeId, fix}) => ({
        kind: 'sos',
        nodeId,
        // An SOS without a position is shown where its sender was last known to be.
        point: fix ?? findMember(pack, nodeId)?.fix,
      })),
    {id: 'own', kind: 'own', nodeId: pack.ownNodeId, point: ownFix},
    ...listOtherMembers(pack).map(({nodeId, fix}) => ({kind: 'member', nodeId, point: fix})),
    ...pack.places.map(place => ({
      id: `item/${place.itemId}`,
      kind: 'place',
      nodeId: place.senderNodeId,
      point: place,
    })),
  ];
  const markers = uniqBy(
    definitions.filter(({point}) => point).map(definition => createMarker(pack, definition)),
    'id',
  );
  return focus?.type === 'point' && !findFocusedMarker(markers, focus)
    ? [...markers, createMarker(pack, {...focus, id: 'point', kind: 'point'})]
    : markers;
};
