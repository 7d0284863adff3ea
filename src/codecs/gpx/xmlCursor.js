// txml parses a whole element in one synchronous call. The cursor steps into the large elements
// itself and gives txml one small element at a time, so that its caller can yield in between.
import {parse} from 'txml/txml';

import {createMalformedError} from './errors';

// A start or end tag, with the groups: slash of an end tag, local name, slash of an empty element.
const TAG = /<(\/?)(?:[^\s/>:]+:)?([^\s/>]+)(?:\s+[^\s=/>]+\s*=\s*(?:"[^"]*"|'[^']*'))*\s*(\/?)>/y;
// Comments, CDATA sections, processing instructions and document type declarations.
const SKIPPED_MARKUP = [
  {opening: '<!--', closing: '-->'},
  {opening: '<![CDATA[', closing: ']]>'},
  {opening: '<?', closing: '?>'},
  {opening: '<!', closing: '>'},
];

// txml treats these two elements as HTML does, and starts over if it does not find their end tag.
const HTML_END_TAGS = '</style></script>';

/** @typedef {{name: string, index: number, isEnd: boolean, isEmpty: boolean}} Tag */

export const getLocalName = ({tagName}) => tagName.slice(tagName.indexOf(':') + 1);

export const createXmlCursor = documentText => {
  const text = documentText + HTML_END_TAGS;
  let position = 0;

  /** Returns the next Tag and moves past it. */
  const readTag = () => {
    for (let index = text.indexOf('<', position); index >= 0; index = text.indexOf('<', position)) {
      const markup = SKIPPED_MARKUP.find(({opening}) => text.startsWith(opening, index));
      if (markup) {
        const closingIndex = text.indexOf(markup.closing, index);
        position = closingIndex < 0 ? text.length : closingIndex;
        continue;
      }
      TAG.lastIndex = index;
      const match = TAG.exec(text);
      if (!match) {
        throw createMalformedError(text, index, 'invalid tag');
      }
      position = TAG.lastIndex;
      return {name: match[2], index, isEnd: match[1] === '/', isEmpty: match[3] === '/'};
    }
    throw createMalformedError(text, position, 'an element has no end tag');
  };

  /** Returns the txml node of the element that `startTag` opens, and moves past its end. */
  const readElement = startTag => {
    let node;
    try {
      node = parse(text, {
        pos: startTag.index,
        parseNode: true,
        setPos: true,
        selfClosingTags: [],
        decodeEntities: true,
        keepWhitespace: true,
      });
    } catch (error) {
      // txml throws for a mismatched end tag, and overflows the stack on very deep nesting.
      throw createMalformedError(text, startTag.index, `${startTag.name}: ${error.message}`);
    }
    if (node.pos <= startTag.index) {
      throw createMalformedError(text, startTag.index, `${startTag.name} has an unclosed quote`);
    }
    position = node.pos;
    return node;
  };

  /** Returns the start tag of the next child of `parentTag`, or null after its end tag. */
  const readChildTag = parentTag => {
    if (parentTag.isEmpty) {
      return null;
    }
    const tag = readTag();
    if (tag.isEnd && tag.name !== parentTag.name) {
      throw createMalformedError(text, tag.index, `${parentTag.name} is closed by ${tag.name}`);
    }
    return tag.isEnd ? null : tag;
  };

  return {readTag, readChildTag, readElement};
};
