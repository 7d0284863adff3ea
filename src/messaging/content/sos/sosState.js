import {listSosInStates, updateSos} from '../../../database/sosEvents';

export const SosState = {
  /** Its sender repeats it, and no active member has confirmed it. */
  ACTIVE: 'active',
  /** Its sender keeps sending it with a new position, at a longer interval. */
  CONFIRMED: 'confirmed',
  /** A commander has closed it for the pack. An own SOS never has this state. */
  CLOSED: 'closed',
  /** Its sender has ended it. */
  CANCELLED: 'cancelled',
};

const {ACTIVE, CONFIRMED, CLOSED, CANCELLED} = SosState;

/** The next state, by state and event. An event that is not listed has no effect. */
const TRANSITIONS = {
  [ACTIVE]: {confirmation: CONFIRMED, closure: CLOSED, end: CANCELLED},
  [CONFIRMED]: {closure: CLOSED, end: CANCELLED},
  [CLOSED]: {laterAttempt: ACTIVE, closure: CLOSED, end: CANCELLED},
  [CANCELLED]: {},
};

/** Only an event ends these states. Time and the sender's membership do not. */
const OPEN_STATES = [ACTIVE, CONFIRMED];

export const isOpenSos = ({state}) => OPEN_STATES.includes(state);

export const acceptsEvent = ({state}, eventName) => eventName in TRANSITIONS[state];

/** The only writer of `state`. Stores `changes` with the transition, and returns the SosRow. */
export const applyEvent = (transaction, sos, eventName, changes) =>
  acceptsEvent(sos, eventName)
    ? updateSos(transaction, sos, {...changes, state: TRANSITIONS[sos.state][eventName]})
    : sos;

export const listOpenSos = transaction => listSosInStates(transaction, OPEN_STATES);

export const listOwnOpenSos = transaction => listOpenSos(transaction).filter(sos => sos.isOwn);

export const findOwnOpenSos = (transaction, packId) =>
  listOwnOpenSos(transaction).find(sos => sos.packId === packId) ?? null;
