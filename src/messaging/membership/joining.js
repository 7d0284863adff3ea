import range from 'lodash/range';

import AppError from '../../AppError';
import {
  deleteJoinCardsExpiredBefore,
  findCurrentJoinCard,
  findJoinCard,
  markJoinCardsUsed,
  saveJoinCard,
} from '../../database/joinCodes';
import {createLog, getLog, saveLog} from '../../database/logs';
import {findPack} from '../../database/packs';
import {saveSosStart} from '../../database/sosEvents';
import {getFragment, getFragmentCount} from '../../protocol/fragments';
import {encodeJoinCard} from '../../protocol/joinCard';
import {generateIdentity} from '../../protocol/keys';
import {JOIN_CARD_LIFETIME_MS, MAX_CALLSIGN_LENGTH} from '../../protocol/limits';
import {addHeldSequence, addKnownSequence} from '../../protocol/logState';
import {createMsgId, Stream} from '../../protocol/messageId';
import {MessageKind} from '../../protocol/messageKinds';
import {parseName} from '../../protocol/userText';
import {addWelcomePart, decodeWelcomePart, openWelcome} from '../../protocol/welcome';
import {DAY_MS} from '../../timeUnits';
import {receiveLogFrame} from '../inbox/logFrames';
import {storePack} from './createPack';
import {createMembership} from './keyring';

// Another pack may have accepted the same card, and show its welcome days later.
const CARD_RETENTION_MS = 30 * DAY_MS;

const createNotForThisPhoneError = () =>
  new AppError('WELCOME_NOT_FOR_THIS_PHONE', 'no join card key opens the welcome');

const getOperationMsgId = ({sequence}) => createMsgId(Stream.ROLE, sequence);

const buildCardView = card => ({
  callsign: card.callsign,
  expiresAt: card.expiresAt,
  qrText: encodeJoinCard(card),
});

/** The signed admission is stored like a received message, so this phone can repair it. */
const receiveAdmission = (transaction, membership, {senderNodeId, msgId, payload}) => {
  const header = {packId: membership.packId, senderNodeId, msgId, kind: MessageKind.ROLE};
  for (const index of range(getFragmentCount(payload.length))) {
    const frame = {
      ...header,
      ...getFragment(payload, index),
      isDirect: false,
      isRepair: false,
      ageMs: 0,
      bufferedMs: 0,
    };
    receiveLogFrame(transaction, membership, frame);
  }
};

const recordHeldRoleRange = (transaction, packId, {nodeId, first, last}) => {
  const log = getLog(transaction, {packId, nodeId, stream: Stream.ROLE});
  saveLog(transaction, range(first, last + 1).reduce(addHeldSequence, log));
};

const recordStateHead = (transaction, packId, {nodeId, sequence}) => {
  const log = getLog(transaction, {packId, nodeId, stream: Stream.STATE});
  saveLog(transaction, addKnownSequence(log, sequence));
};

const storeWelcome = (transaction, membership, welcome) => {
  const {packId, packName: name, admission} = welcome;
  if (findPack(transaction, packId)) {
    throw new AppError('ALREADY_IN_PACK', `pack ${packId} is already stored`, {name});
  }
  const operations = welcome.operations.filter(
    operation =>
      operation.signerNodeId !== admission.senderNodeId ||
      getOperationMsgId(operation) !== admission.msgId,
  );
  storePack(transaction, membership, {name, operations});

  welcome.roleRanges.forEach(roleRange => recordHeldRoleRange(transaction, packId, roleRange));
  for (const {nodeId, sequence} of welcome.historyStarts) {
    saveLog(transaction, createLog({packId, nodeId, stream: Stream.MESSAGE}, sequence));
  }
  welcome.stateHeads.forEach(stateHead => recordStateHead(transaction, packId, stateHead));
  welcome.sosStarts.forEach(sosStart => saveSosStart(transaction, {packId, ...sosStart}));
  receiveAdmission(transaction, membership, admission);
  markJoinCardsUsed(transaction);
  deleteJoinCardsExpiredBefore(transaction, transaction.now - CARD_RETENTION_MS);
};

export const getJoinCard = transaction => {
  const card = findCurrentJoinCard(transaction);
  return card && buildCardView(card);
};

/**
 * Renews the current card, or makes one with a new key if the callsign differs or `needsNewKey`
 * is set. Earlier keys are kept, so a welcome that was issued in time opens.
 */
export const createJoinCard = async (
  {keyring, runTransaction},
  {callsign: input, needsNewKey = false},
) => {
  const callsign = parseName(input, MAX_CALLSIGN_LENGTH);
  const saveCard = (transaction, {nodeId, publicKey}) => {
    const expiresAt = transaction.now + JOIN_CARD_LIFETIME_MS;
    const card = {nodeId, publicKey, callsign, expiresAt};
    saveJoinCard(transaction, card);
    return buildCardView(card);
  };

  const currentCard = await runTransaction(findCurrentJoinCard);
  if (currentCard?.callsign === callsign && !needsNewKey) {
    return runTransaction(transaction => saveCard(transaction, currentCard));
  }
  const identity = generateIdentity();
  return keyring.addCardKey(identity, transaction => saveCard(transaction, identity));
};

const joinPack = async ({keyring, onPackJoined}, card, parts) => {
  const secretKey = await keyring.findCardKey(card.nodeId);
  const identity = {secretKey, publicKey: card.publicKey};
  const welcome = secretKey && openWelcome(parts, identity);
  if (!welcome) {
    throw createNotForThisPhoneError();
  }
  const membership = createMembership({...welcome, ...identity});
  await keyring.addMembership(membership, transaction => {
    storeWelcome(transaction, membership, welcome);
    onPackJoined(transaction, membership);
  });
  return welcome.packId;
};

/**
 * `qrTexts` are the parts scanned so far, in any order. Resolves with the progress, and with
 * the `packId` once the last part has arrived and the pack is stored.
 */
export const scanWelcome = async ({keyring, runTransaction, onPackJoined}, qrTexts) => {
  const parts = qrTexts.map(decodeWelcomePart).reduce(addWelcomePart, []);
  const {joinerNodeId: nodeId, partCount} = parts.at(-1);
  const card = await runTransaction(transaction => findJoinCard(transaction, nodeId));
  if (!card) {
    throw createNotForThisPhoneError();
  }
  const packId =
    parts.length === partCount ? await joinPack({keyring, onPackJoined}, card, parts) : null;
  return {packId, partCount, partIndices: parts.map(part => part.partIndex)};
};
