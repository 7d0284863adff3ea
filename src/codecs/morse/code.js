const hasLetters = word => word.length > 0;

/**
 * Splits `code` into words, each an array of letters such as '.-'.
 * Outer and repeated separators are ignored, so a draft that ends in a gap is valid.
 */
export const parseCode = code => {
  const invalidMatch = code.match(/[^-. /]/);
  if (invalidMatch) {
    throw new RangeError(`code must contain only '.', '-', ' ' and '/', got '${invalidMatch[0]}'`);
  }
  return code
    .split('/')
    .map(word => word.match(/[-.]+/g) ?? [])
    .filter(hasLetters);
};

export const formatCode = words =>
  words
    .filter(hasLetters)
    .map(letters => letters.join(' '))
    .join(' / ');
