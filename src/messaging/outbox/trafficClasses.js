import {isMediaKind, MessageKind, SOS_KINDS} from '../../protocol/messageKinds';
import {BUDGET_MS, DEFERRABLE_BUDGET_MS} from '../../radio/airtimeBudget';

// Repairs of own texts may use the reserve, but leave this much of it for new ones.
const NEW_TEXT_RESERVE_MS = 4000;

/**
 * priority  lower values are sent first
 * limitMs   the class waits while it would raise the hour's airtime above this
 * isUrgent  never waits, goes to the front of the radio's queue and is not charged
 * isPaced   leaves time for the relays of the previous frame, with which it would collide
 */
export const TrafficClass = {
  SOS: {priority: 0, limitMs: Infinity, isUrgent: true},
  ROLE: {priority: 1, limitMs: BUDGET_MS},
  TEXT: {priority: 2, limitMs: BUDGET_MS},
  ACK: {priority: 3, limitMs: BUDGET_MS},
  ROLE_REPAIR: {priority: 4, limitMs: BUDGET_MS, isPaced: true},
  OWN_TEXT_REPAIR: {priority: 5, limitMs: BUDGET_MS - NEW_TEXT_RESERVE_MS, isPaced: true},
  TEXT_REPAIR: {priority: 5, limitMs: DEFERRABLE_BUDGET_MS, isPaced: true},
  LIVE_POSITION: {priority: 6, limitMs: DEFERRABLE_BUDGET_MS, isPaced: true},
  MEDIA_REPAIR: {priority: 7, limitMs: DEFERRABLE_BUDGET_MS, isPaced: true},
  VOICE: {priority: 8, limitMs: DEFERRABLE_BUDGET_MS, isPaced: true},
  PHOTO: {priority: 9, limitMs: DEFERRABLE_BUDGET_MS, isPaced: true},
};

const CLASSES_BY_KIND = {
  [MessageKind.SOS]: TrafficClass.SOS,
  [MessageKind.SOS_ACK]: TrafficClass.SOS,
  [MessageKind.ROLE]: TrafficClass.ROLE,
  [MessageKind.VOICE]: TrafficClass.VOICE,
  [MessageKind.PHOTO]: TrafficClass.PHOTO,
};

/** A voice note or photo that has started may finish in the reserve, since a part is of no use. */
export const getMessageClass = ({kind, msgId}) => {
  const trafficClass = CLASSES_BY_KIND[kind] ?? TrafficClass.TEXT;
  return isMediaKind(kind) && msgId !== null ? {...trafficClass, limitMs: BUDGET_MS} : trafficClass;
};

export const getRepairClass = ({kind, status}) => {
  if (SOS_KINDS.includes(kind)) {
    return TrafficClass.SOS;
  }
  if (kind === MessageKind.ROLE) {
    return TrafficClass.ROLE_REPAIR;
  }
  if (isMediaKind(kind)) {
    return TrafficClass.MEDIA_REPAIR;
  }
  return status === 'sent' ? TrafficClass.OWN_TEXT_REPAIR : TrafficClass.TEXT_REPAIR;
};
