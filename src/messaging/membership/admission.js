import {equalBytes} from '@noble/ciphers/utils.js';

import AppError from '../../AppError';
import {findWelcomeQrTexts, saveWelcome} from '../../database/joinCodes';
import {findMember, listMembers} from '../../database/members';
import {findPack} from '../../database/packs';
import {decodeJoinCard} from '../../protocol/joinCard';
import {MAX_MEMBER_COUNT} from '../../protocol/limits';
import {isActive} from '../../protocol/roster';
import {areNamesAlike} from '../../protocol/userText';
import {sealWelcome} from '../../protocol/welcome';
import {assertCommander, issueOperation} from './roleCommands';
import {readWelcomeHistory} from './welcomeHistory';

const assertSameActiveMember = (member, card) => {
  const {callsign, nodeId} = card;
  if (!equalBytes(member.publicKey, card.publicKey)) {
    throw new AppError('CARD_ID_COLLISION', `nodeId ${nodeId} has another key`, {callsign});
  }
  if (!isActive(member)) {
    throw new AppError('CARD_ALREADY_USED', `member ${nodeId} is ${member.status}`, {callsign});
  }
};

const assertAdmissible = (activeMembers, {callsign, expiresAt}, now) => {
  if (activeMembers.length >= MAX_MEMBER_COUNT) {
    throw new AppError('PACK_FULL', `a pack has at most ${MAX_MEMBER_COUNT} members`);
  }
  if (now >= expiresAt) {
    const message = `card expired at ${expiresAt}, now is ${now}`;
    throw new AppError('CARD_EXPIRED', message, {callsign, expiresAt, now});
  }
  const similarMember = activeMembers.find(member => areNamesAlike(member.callsign, callsign));
  if (similarMember) {
    const message = `callsign looks like that of member ${similarMember.nodeId}`;
    throw new AppError('CALLSIGN_TAKEN', message, {callsign: similarMember.callsign});
  }
};

/** Returns the card and, if this phone has admitted it before, its welcome. Throws if it is refused. */
const readCard = (transaction, membership, qrText) => {
  assertCommander(transaction, membership);
  const card = decodeJoinCard(qrText);
  const members = listMembers(transaction, membership.packId);
  const member = members.find(({nodeId}) => nodeId === card.nodeId);
  if (!member) {
    assertAdmissible(members.filter(isActive), card, transaction.now);
    return {card, welcomeQrTexts: null};
  }
  assertSameActiveMember(member, card);
  return {card, welcomeQrTexts: findWelcomeQrTexts(transaction, member)};
};

/** Checks a scanned card without storing anything. */
export const inspectJoinCard = (transaction, membership, {qrText}) => {
  const {card, welcomeQrTexts} = readCard(transaction, membership, qrText);
  return {nodeId: card.nodeId, callsign: card.callsign, isAdmitted: welcomeQrTexts !== null};
};

/** Admits the card's holder and returns the QR texts of the welcome. Idempotent. */
export const admitMember = (transaction, membership, {qrText}) => {
  const {card, welcomeQrTexts} = readCard(transaction, membership, qrText);
  if (welcomeQrTexts) {
    return welcomeQrTexts;
  }

  const {packId, packKey} = membership;
  const {nodeId, publicKey, callsign} = card;
  const admission = issueOperation(transaction, membership, {type: 'admit', publicKey, callsign});
  const welcome = {
    packId,
    packKey,
    packName: findPack(transaction, packId).name,
    admission,
    ...readWelcomeHistory(transaction, {
      commander: findMember(transaction, membership),
      joiner: findMember(transaction, {packId, nodeId}),
    }),
  };
  const qrTexts = sealWelcome(welcome, publicKey);
  saveWelcome(transaction, {packId, nodeId, qrTexts});
  return qrTexts;
};
