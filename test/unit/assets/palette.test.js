import {DARK_PALETTE, DAYLIGHT_PALETTE} from '../../../src/assets/palette';

// WCAG 2, level AA, for text of normal size.
const MIN_CONTRAST_RATIO = 4.5;

const SURFACES = [
  'background',
  'surface',
  'surfaceVariant',
  'floatingSurface',
  'incomingBubble',
  'warningContainer',
];
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...SURFACES, 'outgoingBubble', 'primaryContainer', 'sosBackground'],
  textSecondary: [...SURFACES, 'outgoingBubble', 'sosBackground'],
  primaryText: [...SURFACES, 'outgoingBubble', 'primaryContainer'],
  secondary: [...SURFACES, 'outgoingBubble'],
  success: SURFACES,
  warning: [...SURFACES, 'outgoingBubble'],
  info: SURFACES,
  sosText: SURFACES,
  onPrimary: ['primary', 'primaryText'],
  onOutgoingBubble: ['outgoingBubble'],
  onWarning: ['warning'],
  onSos: ['sos'],
};

const getLuminance = hexColor => {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (...hexColors) => {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

test('both palettes have the same tokens', () => {
  expect(Object.keys(DAYLIGHT_PALETTE).sort()).toEqual(Object.keys(DARK_PALETTE).sort());
});

describe.each([
  ['dark', DARK_PALETTE],
  ['daylight', DAYLIGHT_PALETTE],
])('in the %s palette', (_, palette) => {
  const listLowContrastTokens = (textColor, backgroundTokens) =>
    backgroundTokens.filter(
      token => getContrastRatio(textColor, palette[token]) < MIN_CONTRAST_RATIO,
    );

  test.each(Object.entries(BACKGROUNDS_BY_TEXT_COLOR))('%s is legible', (token, backgrounds) => {
    expect(listLowContrastTokens(palette[token], backgrounds)).toEqual([]);
  });

  test.each(palette.members)('the member color %s is legible', color => {
    expect(listLowContrastTokens(color, SURFACES)).toEqual([]);
  });
});
