import {HOUR_MS} from '../timeUnits';

/** A MemberStatus has the index in this list. New choices are appended. */
export const SHARING_CHOICES = ['trips', 'onRequest', 'manual'];

// A request that is older on arrival may find its recipient at home.
const MAX_REQUEST_AGE_MS = 12 * HOUR_MS;

/** Returns whether this phone answers a locate request without asking. `sharingChoice` may be null. */
export const isAnsweredAutomatically = ({sentAt, storedAt, isTimeUnknown}, sharingChoice) =>
  (sharingChoice === 'trips' || sharingChoice === 'onRequest') &&
  !isTimeUnknown &&
  storedAt - sentAt <= MAX_REQUEST_AGE_MS;

/** Returns the `sharingChoice` of a MemberStatus. A phone that has stopped sharing only answers requests. */
export const encodeSharingChoice = ({sharingChoice, trip, liveSharingUntil}) => {
  const hasStopped = sharingChoice === 'trips' && trip !== null && liveSharingUntil === null;
  return sharingChoice && SHARING_CHOICES.indexOf(hasStopped ? 'onRequest' : sharingChoice);
};

/** Returns the choice that the phone of a MemberView has reported, or null. */
export const getReportedChoice = ({memberStatus}) =>
  SHARING_CHOICES[memberStatus?.sharingChoice] ?? null;
