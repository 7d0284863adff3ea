// A draft is a Morse code that may end in a gap. Without one, a signal extends its last letter.

const TRAILING_GAP = /[ /]+$/;
const TRAILING_SIGNAL = /[-.]$/;
const LAST_LETTER_OR_WORD_GAP = /(\/ |[-.]+ ?)$/;

export const trimTrailingGap = draft => draft.replace(TRAILING_GAP, '');

export const endLetter = draft => (TRAILING_SIGNAL.test(draft) ? `${draft} ` : draft);

export const endWord = draft => (draft === '' ? draft : `${trimTrailingGap(draft)} / `);

export const deleteLastLetterOrWordGap = draft => draft.replace(LAST_LETTER_OR_WORD_GAP, '');
