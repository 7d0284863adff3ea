import {assertInRange} from './binary';

/**
 * A person's short answers to a message. The wire value is the index in this list plus one, and 0
 * withdraws an answer. New answers are appended.
 */
export const ANSWERS = ['gotIt', 'confirmed', 'ok', 'needHelp', 'noFix', 'declined'];

// A receipt code is `revision * ANSWER_VALUE_COUNT + value`. Of two codes of one member, the higher
// one is the newer.
const ANSWER_VALUE_COUNT = 16;
const MAX_REVISION_LEAD = 64;

/** The receipt code of a phone that holds the message, and whose owner has not answered. */
export const PLAIN_RECEIPT_CODE = 0;

const getRevision = code => Math.floor(code / ANSWER_VALUE_COUNT);

/** Returns the answer in `code`, or null if it has none or one of a later version. */
export const decodeAnswer = code => ANSWERS[(code % ANSWER_VALUE_COUNT) - 1] ?? null;

/** Returns the code of `answer`, one of ANSWERS or null, that replaces `previousCode`. */
export const encodeAnswer = (answer, previousCode) => {
  const value = [null, ...ANSWERS].indexOf(answer);
  assertInRange(`value of answer ${answer}`, value, 0, ANSWER_VALUE_COUNT - 1);
  return (getRevision(previousCode) + 1) * ANSWER_VALUE_COUNT + value;
};

/** Lowers the revision of a received `code`, so that a forged one cannot exhaust the revisions. */
export const limitRevision = (code, knownCode) => {
  const excessCount = getRevision(code) - getRevision(knownCode) - MAX_REVISION_LEAD;
  return code - Math.max(0, excessCount) * ANSWER_VALUE_COUNT;
};
