import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import {listAnswers} from '../../../database/answers';
import {listActiveNodeIds} from '../../../database/members';
import {findRepliedMessage, listReplies} from '../../../database/messages';
import {findSos, listSosCopies, reportSosChange} from '../../../database/sosEvents';
import {MessageKind} from '../../../protocol/messageKinds';
import {acceptsEvent, applyEvent} from './sosState';

// Every confirmation is an answer. The first few are also flooded, as messages of kind SOS_ACK.

export const listConfirmationMessages = (transaction, sos) =>
  listReplies(transaction, sos).filter(reply => reply.kind === MessageKind.SOS_ACK);

const listConfirmationAnswers = (transaction, sos) =>
  listAnswers(transaction, sos.localId).filter(({answer}) => answer === 'confirmed');

export const findOwnConfirmationAnswer = (transaction, sos) =>
  listConfirmationAnswers(transaction, sos).find(({isOwn}) => isOwn) ?? null;

/**
 * @typedef {object} Confirmation
 * @property {string} packId
 * @property {number} nodeId
 * @property {number} confirmedAt When this phone learned of it.
 * @property {boolean} isOwn
 * @property {boolean} isActiveMember
 */

/** @returns {Confirmation[]} One for each person, oldest first. */
export const listConfirmations = (transaction, sos) => {
  const {packId, ownNodeId} = sos;
  const activeNodeIds = listActiveNodeIds(transaction, packId);
  const createConfirmation = (nodeId, confirmedAt) => ({
    packId,
    nodeId,
    confirmedAt,
    isOwn: nodeId === ownNodeId,
    isActiveMember: activeNodeIds.includes(nodeId),
  });
  const confirmations = [
    ...listConfirmationMessages(transaction, sos).map(row =>
      createConfirmation(row.senderNodeId, row.storedAt),
    ),
    ...listConfirmationAnswers(transaction, sos).map(row =>
      createConfirmation(row.nodeId, row.answeredAt),
    ),
  ];
  return uniqBy(sortBy(confirmations, 'confirmedAt'), 'nodeId');
};

/** Confirms `sos` and its copies if an active member is among its confirmers. */
export const applyConfirmations = (transaction, sos) => {
  const isNewlyConfirmed =
    acceptsEvent(sos, 'confirmation') &&
    listConfirmations(transaction, sos).some(({isActiveMember}) => isActiveMember);
  if (isNewlyConfirmed) {
    listSosCopies(transaction, sos).forEach(copy => applyEvent(transaction, copy, 'confirmation'));
  }
};

/** Handles a new answer or confirmation message for `message`, if that is an SOS. */
export const applySosAnswer = (transaction, message) => {
  const sos = message?.kind === MessageKind.SOS && findSos(transaction, message.localId);
  if (sos) {
    applyConfirmations(transaction, sos);
    reportSosChange(transaction, sos);
  }
};

export const applyConfirmationMessage = (transaction, message) =>
  applySosAnswer(transaction, findRepliedMessage(transaction, message));
