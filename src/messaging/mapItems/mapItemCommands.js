import chunk from 'lodash/chunk';
import differenceWith from 'lodash/differenceWith';

import AppError from '../../AppError';
import {deleteMapItemRows, listMapItemRows} from '../../database/mapItems';
import {findMember} from '../../database/members';
import {findMessage} from '../../database/messages';
import {findPack} from '../../database/packs';
import {deleteSavedImport} from '../../database/savedImports';
import {
  canEditMapItem,
  generateItemId,
  MAX_PLACE_COUNT,
  MAX_PLACES_PER_MESSAGE,
  MAX_ROUTE_COUNT,
} from '../../protocol/mapItemBodies';
import {MessageKind} from '../../protocol/messageKinds';
import {buildMapItemViews} from '../content/mapItems';
import {isRemovedFromPack} from '../log/audience';
import {canCancelMessage, cancelMessage, queueContent} from '../outbox/outboxCommands';

// Coordinates are rounded to a tenth of this on the wire.
const SAME_POINT_DEGREES = 0.00001;

const isSamePlace = (first, second) =>
  first.name === second.name &&
  first.kind === second.kind &&
  Math.abs(first.latitude - second.latitude) < SAME_POINT_DEGREES &&
  Math.abs(first.longitude - second.longitude) < SAME_POINT_DEGREES;

const isSameRoute = (first, second) => first.name === second.name && first.data === second.data;

const assignItemId = item => ({...item, itemId: generateItemId()});

const readSharedItems = (transaction, packId) => {
  const {places, routes} = buildMapItemViews(listMapItemRows(transaction, packId));
  return {places: places.filter(place => !place.isDirect), routes};
};

const assertRoom = (code, {storedItems, newItems, maxCount}) => {
  const count = storedItems.length + newItems.length;
  if (newItems.length > 0 && count > maxCount) {
    throw new AppError(code, `item count must be at most ${maxCount}, got ${count}`, {maxCount});
  }
};

const assertRoomForPlaces = (storedItems, newItems) =>
  assertRoom('TOO_MANY_PLACES', {storedItems, newItems, maxCount: MAX_PLACE_COUNT});

/** Queues one `place` with the priority of a text, and returns its `itemId`. */
export const addPlace = (transaction, membership, {place, replyToLocalId}) => {
  assertRoomForPlaces(readSharedItems(transaction, membership.packId).places, [place]);
  const content = {...assignItemId(place), type: 'place'};
  queueContent(transaction, membership, {content, replyToLocalId});
  return content.itemId;
};

/**
 * Queues those of `routes` and `places` that the pack lacks, and deletes `savedImportId`.
 * Returns the `itemId` of each of `routes`.
 */
export const sendImport = (transaction, membership, {routes, places, savedImportId = null}) => {
  const stored = readSharedItems(transaction, membership.packId);
  const newRoutes = differenceWith(routes, stored.routes, isSameRoute).map(assignItemId);
  const newPlaces = differenceWith(places, stored.places, isSamePlace).map(assignItemId);
  assertRoomForPlaces(stored.places, newPlaces);
  assertRoom('TOO_MANY_ROUTES', {
    storedItems: stored.routes,
    newItems: newRoutes,
    maxCount: MAX_ROUTE_COUNT,
  });
  const contents = [
    ...chunk(newPlaces, MAX_PLACES_PER_MESSAGE).map(list => ({type: 'placeList', places: list})),
    ...newRoutes.map(route => ({...route, type: 'route'})),
  ];
  contents.forEach(content => queueContent(transaction, membership, {content}));
  deleteSavedImport(transaction, savedImportId);
  const packRoutes = [...stored.routes, ...newRoutes];
  return routes.map(route => packRoutes.find(other => isSameRoute(route, other)).itemId);
};

const findItem = (transaction, {packId, itemId}) => {
  const {places, routes} = buildMapItemViews(listMapItemRows(transaction, packId));
  return [...places, ...routes].find(item => item.itemId === itemId);
};

const queueEdit = (transaction, membership, item, name) => {
  const ownRole = findMember(transaction, membership)?.role;
  if (
    item.isDirect ||
    !canEditMapItem({...findPack(transaction, membership.packId), ownRole}, item)
  ) {
    const message = `item ${item.itemId} of member ${item.senderNodeId} is not editable`;
    throw new AppError('MAP_ITEM_NOT_EDITABLE', message);
  }
  const content = {type: 'mapItemEdit', itemId: item.itemId, revision: item.revision + 1, name};
  queueContent(transaction, membership, {content});
};

/** Takes {packId, itemId, name}. Does nothing if another member has removed the item. */
export const renameMapItem = (transaction, membership, request) => {
  const item = findItem(transaction, request);
  if (item && item.name !== request.name) {
    queueEdit(transaction, membership, item, request.name);
  }
};

/** Takes {packId, itemId}. An item that has not been sent yet costs no airtime. */
export const removeMapItem = (transaction, membership, request) => {
  const item = findItem(transaction, request);
  if (!item) {
    return;
  }
  const message = findMessage(transaction, item.localId);
  if (item.isDirect) {
    deleteMapItemRows(transaction, message);
  } else if (canCancelMessage(message) && message.kind !== MessageKind.PLACE_LIST) {
    cancelMessage(transaction, message.localId);
  } else {
    queueEdit(transaction, membership, item, null);
  }
};

/**
 * Release 1.0.0 sent rally points in the message log, which no joiner gets. This queues the own
 * ones again as pack state, once and under the same `itemId`. `membership` may be null.
 */
export const republishRallyPoints = (transaction, membership) => {
  if (!membership || isRemovedFromPack(transaction, membership.packId)) {
    return;
  }
  const rows = listMapItemRows(transaction, membership.packId);
  const isPackState = ({itemId}) =>
    rows.places.some(row => row.itemId === itemId && row.messageKind !== MessageKind.POSITION);
  const rallyPoints = buildMapItemViews(rows).places.filter(
    place => place.senderNodeId === membership.nodeId && !place.isDirect && !isPackState(place),
  );
  for (const places of chunk(rallyPoints, MAX_PLACES_PER_MESSAGE)) {
    queueContent(transaction, membership, {content: {type: 'placeList', places}});
  }
};
