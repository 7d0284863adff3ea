import fc from 'fast-check';

import {
  MORSE_ALPHABET_IDS,
  convertCodeToText,
  convertTextToCode,
  decodeMorse,
  encodeMorse,
} from '../../../src/codecs/morse';
import {decodeOrNull} from '../../fixtures/codecs/decodeOrNull';
import {assertProperty, createMutatedBytesArbitrary} from '../../support/propertyTest';

const CODE_PATTERN = /^[-.]+(( | \/ )[-.]+)*$/;

const createJoinedArbitrary = (itemArbitrary, separator) =>
  fc.array(itemArbitrary, {minLength: 1, maxLength: 6}).map(items => items.join(separator));

const letterArbitrary = createJoinedArbitrary(fc.constantFrom('.', '-'), '');
const codeArbitrary = createJoinedArbitrary(createJoinedArbitrary(letterArbitrary, ' '), ' / ');
const corruptStreamArbitrary = fc.oneof(
  fc.uint8Array({maxLength: 150, size: 'max'}),
  createMutatedBytesArbitrary(codeArbitrary.map(encodeMorse)),
);

test('round-trips any code', () =>
  assertProperty(fc.property(codeArbitrary, code => decodeMorse(encodeMorse(code)) === code)));

test('rejects a corrupt stream or decodes it to a well-formed code', () =>
  assertProperty(
    fc.asyncProperty(corruptStreamArbitrary, async bytes => {
      const code = await decodeOrNull(decodeMorse, bytes);
      return code === null || CODE_PATTERN.test(code);
    }),
  ));

test('converts any text to a code that survives reading and retyping', () =>
  assertProperty(
    fc.property(
      fc.oneof(fc.string(), fc.string({unit: 'grapheme'})),
      fc.constantFrom(...MORSE_ALPHABET_IDS),
      (text, alphabetId) => {
        const {code} = convertTextToCode(text, alphabetId);
        return convertTextToCode(convertCodeToText(code, alphabetId), alphabetId).code === code;
      },
    ),
  ));
