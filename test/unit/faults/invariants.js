import {bytesToHex} from '@noble/hashes/utils.js';
import find from 'lodash/find';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';

import {findMember, listMembers} from '../../../src/database/members';
import {isRemovedFromPack} from '../../../src/messaging/log/audience';
import {decodeAnswer} from '../../../src/protocol/answers';
import {MessageKind, SOS_KINDS} from '../../../src/protocol/messageKinds';
import {listSentFrames} from '../../support/testFrames';

// Each function returns a description of every violation that it finds.

export const isRemoved = ({services, packId}) => isRemovedFromPack(services.database, packId);

/** A phone stores the chat of a member that it has removed, but does not show it. */
const hasRemoved = ({services, packId}, {nodeId}) =>
  findMember(services.database, {packId, nodeId}).status === 'left';

const listRows = (tableName, phone, filter) => {
  const conditions = Object.keys(filter).map(column => `${column} = ?`);
  const sql = `SELECT * FROM ${tableName} WHERE ${conditions.join(' AND ')}`;
  return phone.services.database.execute(sql, Object.values(filter));
};

const listCopies = (recipient, {packId, senderNodeId, msgId, kind, body}) =>
  listRows('messages', recipient, {packId, senderNodeId, msgId, status: 'received'}).filter(
    // The body of an SOS changes with each attempt, and one that arrives ended is not shown.
    copy =>
      SOS_KINDS.includes(kind)
        ? copy.kind === kind
        : copy.visibility === 'shown' && isEqual(copy.body, body),
  );

/** Role messages are left out: they also travel in welcomes, and the rosters are compared. */
const listDeliveries = phones =>
  phones.flatMap(sender =>
    listRows('messages', sender, {packId: sender.packId, senderNodeId: sender.nodeId})
      .filter(message => message.kind !== MessageKind.ROLE)
      .flatMap(message =>
        listRows('acks', sender, {localId: message.localId}).flatMap(({nodeId, ackedAt}) => {
          const recipient = phones.find(phone => phone.nodeId === nodeId);
          if (!recipient || hasRemoved(recipient, sender)) {
            return [];
          }
          const name = `message ${message.msgId} from ${sender.callsign} to ${recipient.callsign}`;
          return {name, message, recipient, ackedAt};
        }),
      ),
  );

const wasEverStored = ({recipient, message}) =>
  [recipient.services.database, recipient.lostDatabase].some(
    database => database && listCopies({services: {database}}, message).length > 0,
  );

export const findOverstatedMeters = phones =>
  listDeliveries(phones)
    .filter(delivery => delivery.ackedAt !== null && !wasEverStored(delivery))
    .map(({name}) => `${name} is confirmed but not stored`);

export const findIncompleteMeters = phones =>
  listDeliveries(phones)
    .filter(({ackedAt}) => ackedAt === null)
    .map(({name}) => `${name} is not confirmed`);

const listAnswersBy = ({services}, {nodeId}) =>
  services.database.execute(
    'SELECT senderNodeId, msgId, digest, code FROM answers JOIN messages USING (localId) WHERE nodeId = ?',
    [nodeId],
  );

/** An answer is lost if the author holds the message but shows another answer, or none. */
export const findLostAnswers = phones =>
  phones.flatMap(phone =>
    listAnswersBy(phone, phone)
      .filter(({code, ...messageKey}) => {
        const author = phones.find(({nodeId}) => nodeId === messageKey.senderNodeId);
        if (!author || listRows('messages', author, messageKey).length === 0) {
          return false;
        }
        const receivedCode = find(listAnswersBy(author, phone), messageKey)?.code ?? 0;
        return decodeAnswer(receivedCode) !== decodeAnswer(code);
      })
      .map(({msgId}) => `the answer of ${phone.callsign} to message ${msgId} is lost`),
  );

export const findUndeliveredMessages = phones => [
  ...phones
    .filter(phone => listRows('messages', phone, {status: 'queued'}).length > 0)
    .map(phone => `${phone.callsign} has queued messages`),
  ...listDeliveries(phones)
    .filter(({recipient, message}) => listCopies(recipient, message).length !== 1)
    .map(({name}) => `${name} is not stored exactly once`),
];

export const findLostOwnMessages = phones =>
  phones.flatMap(phone =>
    phone.acceptedLocalIds
      .filter(localId => listRows('messages', phone, {localId}).length === 0)
      .map(localId => `${phone.callsign} lost its own message ${localId}`),
  );

export const findDifferingRosters = phones => {
  const getRoster = ({services, packId}) =>
    listMembers(services.database, packId).map(({nodeId, role, status}) => [nodeId, role, status]);
  return phones
    .filter(phone => !isEqual(getRoster(phone), getRoster(phones[0])))
    .map(phone => `${phone.callsign} has another roster than ${phones[0].callsign}`);
};

/** A restored phone cannot know its used ids, and a repair may pass on a forged message. */
export const findReusedMsgIds = async phones => {
  const authors = phones.filter(phone => !phone.lostDatabase);
  const frames = (await Promise.all(authors.map(phone => listSentFrames(phone))))
    .flat()
    .filter(frame => !frame.isRepair);
  const getContent = ({kind, data}) => (kind === MessageKind.SOS ? kind : kind + bytesToHex(data));
  const framesById = groupBy(frames, frame => [
    frame.senderNodeId,
    frame.msgId,
    frame.fragmentIndex,
  ]);
  return Object.entries(framesById)
    .filter(([, copies]) => uniq(copies.map(getContent)).length > 1)
    .map(([id]) => `fragment ${id} was sent with different contents`);
};
