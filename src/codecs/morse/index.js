// A Morse `code` is a string of '.' and '-', with ' ' between letters and ' / ' between words.
export {MORSE_ALPHABET_IDS} from './alphabets';
export {MAX_MORSE_BYTES, decodeMorse, encodeMorse, isMorseWithinLimit} from './stream';
export {chooseAlphabetId, convertCodeToText, convertTextToCode} from './text';
export {classifyKeyPress, getKeyTimeouts, getMorseTimings} from './timing';
