/**
 * A subband is the grid of wavelet coefficients that share a channel, a level and an orientation.
 */
import {getLevelSpacings} from './wavelet';

const AVERAGE = {name: 'average', offsetX: 0, offsetY: 0};
const DETAILS = [
  {name: 'vertical', offsetX: 1, offsetY: 0},
  {name: 'horizontal', offsetX: 0, offsetY: 1},
  {name: 'diagonal', offsetX: 1, offsetY: 1},
];

const LIFTING_GAIN = 1.149604398;
const BASE_STEP = 2;
const LEVEL_STEP_RATIO = 1.1;
const CHROMA_LEVEL_STEP_RATIO = 1.1;
const CHROMA_STEP_RATIO = 0.5;
const DIAGONAL_STEP_RATIO = 1;

const getAxisGain = (size, level, offset) => {
  const lowPassCount = Math.min(level + 1 - offset, Math.ceil(Math.log2(size)));
  return LIFTING_GAIN ** (lowPassCount - offset);
};

const createSubband = (channel, level, {name, offsetX, offsetY}) => {
  const spacing = 2 ** level;
  const gain =
    getAxisGain(channel.width, level, offsetX) * getAxisGain(channel.height, level, offsetY);
  const ratio = channel.isChroma
    ? CHROMA_STEP_RATIO * CHROMA_LEVEL_STEP_RATIO ** level
    : LEVEL_STEP_RATIO ** level;
  const width = Math.max(0, Math.ceil((channel.width - offsetX * spacing) / (2 * spacing)));
  const height = Math.max(0, Math.ceil((channel.height - offsetY * spacing) / (2 * spacing)));
  return {
    channel,
    level,
    orientation: name,
    width,
    height,
    start: (offsetY * channel.width + offsetX) * spacing,
    stride: 2 * spacing,
    step: (BASE_STEP * ratio * (name === 'diagonal' ? DIAGONAL_STEP_RATIO : 1)) / gain,
    source: new Int32Array(width * height),
  };
};

export const createSubbands = channels => {
  const depth = band => getLevelSpacings(band.channel).length - band.level;
  return channels
    .flatMap(channel => {
      const spacings = getLevelSpacings(channel);
      return [
        createSubband(channel, spacings.length - 1, AVERAGE),
        ...spacings.flatMap((_, level) => DETAILS.map(o => createSubband(channel, level, o))),
      ];
    })
    .filter(b => b.width * b.height > 0)
    .sort((a, b) => depth(a) - depth(b));
};

export const quantizeSubband = ({channel, width, height, start, stride, step, source}) => {
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      source[y * width + x] = channel.samples[start + (y * channel.width + x) * stride] / step;
    }
  }
};

const FIRST_OFFSET = 0.42;
const REFINED_OFFSET = 0.47;
const ALONG = 0;
const ACROSS = 0;
const DIAG = 0;
export const restoreSubband = band => {
  const {channel, width, height, start, stride, step, values, codedPlanes} = band;
  const add = (x, y, v) => {
    if (x >= 0 && y >= 0 && x < width && y < height && values[y * width + x] === 0)
      channel.samples[start + (y * channel.width + x) * stride] += v;
  };
  for (const index of band.significant) {
    const x = index % width,
      y = Math.floor(index / width);
    const unit = codedPlanes[index];
    const magnitude = Math.abs(values[index]);
    const sign = Math.sign(values[index]) * step;
    channel.samples[start + (y * channel.width + x) * stride] =
      sign * (magnitude + unit * (magnitude === unit ? FIRST_OFFSET : REFINED_OFFSET));
    const [wx, wy] = {
      vertical: [ACROSS, ALONG],
      horizontal: [ALONG, ACROSS],
      diagonal: [DIAG, DIAG],
      average: [0, 0],
    }[band.orientation];
    add(x - 1, y, wx * sign * unit);
    add(x + 1, y, wx * sign * unit);
    add(x, y - 1, wy * sign * unit);
    add(x, y + 1, wy * sign * unit);
  }
};
