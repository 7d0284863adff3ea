import {base64} from '@scure/base';
import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import {decodeRoute} from '../../codecs/route';
import {insertPlace, insertRoute} from '../../database/mapItems';
import {decodeOrNull} from '../../protocol/binary';
import {getRallyPointId} from '../../protocol/mapItemBodies';

/**
 * @typedef {object} MapItemFields
 * @property {number} itemId
 * @property {number} localId The message that added the item.
 * @property {number} senderNodeId
 * @property {number} sentAt
 * @property {boolean} isDirect It was sent to one member, so only two phones have it.
 * @property {number} revision That of its current name; 0 until it is renamed.
 *
 * @typedef {Place & MapItemFields} PlaceView
 * @typedef {EncodedRoute & MapItemFields} RouteView
 */

const ITEM_FIELDS = ['itemId', 'localId', 'senderNodeId', 'sentAt', 'isDirect'];

export const applyPlaceList = (transaction, message, {places}) =>
  places.forEach(place => insertPlace(transaction, message, place));

export const buildRallyPointContent = (content, message) => ({
  ...content,
  itemId: getRallyPointId(message),
  kind: 'rallyPoint',
});

export const applyRallyPoint = (transaction, message, content) =>
  insertPlace(transaction, message, buildRallyPointContent(content, message));

/** A route whose stream does not decode is not stored, so that no screen has to expect one. */
export const applyRoute = (transaction, message, route) => {
  if (decodeOrNull(base64.decode(route.data), reader => decodeRoute(reader.readRemainingBytes()))) {
    insertRoute(transaction, message, route);
  }
};

/**
 * Returns {places: PlaceView[], routes: RouteView[]} for the result of `listMapItemRows`. It does not
 * depend on the order of arrival: a removal is final, and the highest revision, then name, wins.
 */
export const buildMapItemViews = ({places, routes, edits}) => {
  const editsByItemId = groupBy(sortBy(edits, ['revision', 'name']), 'itemId');
  const buildViews = (rows, fields) =>
    uniqBy(rows, 'itemId').flatMap(row => {
      const itemEdits = editsByItemId[row.itemId] ?? [];
      const {name, revision = 0} = itemEdits.at(-1) ?? row;
      const isRemoved = itemEdits.some(edit => edit.name === null);
      return isRemoved ? [] : {...pick(row, ITEM_FIELDS, fields), name, revision};
    });
  return {
    places: buildViews(places, ['kind', 'latitude', 'longitude']),
    routes: buildViews(routes, ['lengthM', 'data']),
  };
};
