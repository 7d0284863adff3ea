/** Parses whitespace-separated pairs of a character and its signals. */
const parseTable = table => table.match(/\S+ \S+/g).map(pair => pair.split(' '));

const DIGITS_AND_PUNCTUATION = parseTable(`
  0 -----   1 .----   2 ..---   3 ...--   4 ....-   5 .....   6 -....   7 --...
  8 ---..   9 ----.   . .-.-.-  , --..--  : ---...  ; -.-.-.  ? ..--..  ! -.-.--
  ' .----.  " .-..-.  - -....-  / -..-.   ( -.--.   ) -.--.-  = -...-   + .-.-.
  @ .--.-.  & .-...   _ ..--.-
`);

// The procedural signals that no character shares: understood, error, start, end of contact, break
// and closing. They are written as the letters that they join.
const PROCEDURAL_SIGNALS = parseTable(`
  <SN> ...-.  <HH> ........  <KA> -.-.-  <SK> ...-.-  <BK> -...-.-  <CL> -.-..-..
`);

const LATIN_LETTERS = parseTable(`
  A .-      B -...    C -.-.    D -..     E .       F ..-.    G --.     H ....
  I ..      J .---    K -.-     L .-..    M --      N -.      O ---     P .--.
  Q --.-    R .-.     S ...     T -       U ..-     V ...-    W .--     X -..-
  Y -.--    Z --..
`);

const UKRAINIAN_LETTERS = parseTable(`
  А .-      Б -...    В .--     Г ....    Ґ --.     Д -..     Е .       Є ..-..
  Ж ...-    З --..    И -.--    І ..      Ї .---.   Й .---    К -.-     Л .-..
  М --      Н -.      О ---     П .--.    Р .-.     С ...     Т -       У ..-
  Ф ..-.    Х ----    Ц -.-.    Ч ---.    Ш --.-    Щ --.--   Ь -..-    Ю ..--
  Я .-.-
`);

const createAlphabet = letters => {
  const entries = [...letters, ...DIGITS_AND_PUNCTUATION, ...PROCEDURAL_SIGNALS];
  return {
    // The keys are lowercase because toUpperCase expands 'ß' to 'SS'.
    signalsByCharacter: new Map(
      entries.map(([character, signals]) => [character.toLowerCase(), signals]),
    ),
    characterBySignals: new Map(entries.map(([character, signals]) => [signals, character])),
  };
};

const createLatinAlphabet = nationalTable =>
  createAlphabet([...LATIN_LETTERS, ...parseTable(nationalTable)]);

// Languages assign different letters to the same signals. CH is only decoded; typed, it is C and H.
const ALPHABETS = new Map([
  ['en', createAlphabet(LATIN_LETTERS)],
  ['de', createLatinAlphabet('Ä .-.-  Ö ---.  Ü ..--  ẞ ...--..  CH ----')],
  ['fr', createLatinAlphabet('À .--.-  Ç -.-..  É ..-..  È .-..-  Ù ..--')],
  ['es', createLatinAlphabet('Á .--.-  É ..-..  Ñ --.--  Ó ---.  Ü ..--  CH ----')],
  ['it', createLatinAlphabet('À .--.-  É ..-..  È .-..-  Ì .---.  Ò ---.  Ù ..--')],
  [
    'pl',
    createLatinAlphabet(`
      Ą .-.-  Ć -.-..  Ę ..-..  Ł .-..-  Ń --.--  Ó ---.  Ś ...-...  Ź --..-  Ż --..-.  CH ----
    `),
  ],
  ['uk', createAlphabet(UKRAINIAN_LETTERS)],
]);

export const MORSE_ALPHABET_IDS = [...ALPHABETS.keys()];

export const getAlphabet = alphabetId => {
  if (!ALPHABETS.has(alphabetId)) {
    throw new RangeError(
      `alphabetId must be one of ${MORSE_ALPHABET_IDS.join(', ')}, got ${alphabetId}`,
    );
  }
  return ALPHABETS.get(alphabetId);
};
