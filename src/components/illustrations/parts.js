// The objects that several scenes share. Each inherits its outline from Illustration.
import range from 'lodash/range';
import {Circle, G, Path} from 'react-native-svg';

import {useTheme} from '../../assets/theme';

export const OUTLINE_WIDTH = 2;
export const DETAIL_WIDTH = 1.2;
export const GROUND_Y = 164;

/** Moves the origin of `children` to `x`, `y`. Their outline has the same width at any `scale`. */
export const Group = ({x = 0, y = 0, scale = 1, degrees = 0, children}) => (
  <G
    transform={`translate(${x} ${y}) rotate(${degrees}) scale(${scale})`}
    strokeWidth={OUTLINE_WIDTH / scale}>
    {children}
  </G>
);

export const DetailLine = ({d, scale = 1}) => {
  const {colors} = useTheme();
  return <Path d={d} stroke={colors.illustrationDetail} strokeWidth={DETAIL_WIDTH / scale} />;
};

export const DottedLine = ({d}) => {
  const {colors} = useTheme();
  return <Path d={d} stroke={colors.primaryText} strokeWidth={2.6} strokeDasharray="0.1 6" />;
};

/** The path `outline`, with the path `shade` and `children` between its fill and its stroke. */
export const Solid = ({outline, shade, isAccented, children}) => {
  const {colors} = useTheme();
  const fillColor = isAccented ? colors.illustrationAccent : colors.illustrationFill;
  const shadeColor = isAccented ? colors.illustrationAccentShade : colors.illustrationShade;
  return (
    <>
      <Path d={outline} fill={fillColor} stroke="none" />
      {shade && <Path d={shade} fill={shadeColor} stroke="none" />}
      {children}
      <Path d={outline} />
    </>
  );
};

/** The arcs of the logo, above the origin. */
export const Signal = ({arcCount = 2, ...placement}) => {
  const {colors} = useTheme();
  const arcs = range(arcCount).map(index => {
    const offset = 8 + 6 * index;
    const radius = offset * Math.SQRT2;
    return `M${-offset} ${-offset}a${radius} ${radius} 0 0 1 ${2 * offset} 0`;
  });
  return (
    <Group {...placement}>
      <Path d={arcs.join('')} stroke={colors.illustrationAccent} strokeWidth={2.8} />
    </Group>
  );
};

const PEAK_SHAPES = {
  horn: {
    outline: 'M-92 0l18-25 6-3 18-30 10 6 18-28 8-4L0-104l16 24 8 4 20 34 8-4 18 26L90 0',
    shade:
      'M0-104l16 24 8 4 20 34 8-4 18 26L90 0H24L10-14l6-16L0-50l7-18-10-16zM-50-58l10 6 3 17 10 19-19-19z',
    ridges: 'M0-104l-3 20L7-68 0-50l16 20-6 16L24 0M-50-58l4 23 19 19',
    contours:
      'M-14-84q6 6 15 6 9 0 14-4M-29-69q14 9 33 8 15-1 24-8M-40-52q20 9 45 8 20-1 33-9M-62-38q8 4 16 3 28 9 61 7 27-1 42-10M-78-20q24 8 51 4 18 6 40 5 36 0 58-8',
  },
  dome: {
    outline: 'M-96 0l26-34 9-3 27-39 10-3L-8-98l20 20 10-5 26 42 9 3L92 0',
    shade: 'M-8-98l20 20 10-5 26 42 9 3L92 0H14L0-24l7-20-17-24z',
    ridges: 'M-8-98l-2 30L7-44 0-24 14 0',
    contours: 'M-36-73q12 7 27 7 22 1 38-6M-53-48q26 10 59 8 25 0 39-6M-78-24q36 13 83 9 42 0 65-9',
  },
};

export const Peak = ({shape = 'horn', y = GROUND_Y, ...placement}) => {
  const {outline, shade, ridges, contours} = PEAK_SHAPES[shape];
  return (
    <Group y={y} {...placement}>
      <Solid outline={outline} shade={shade}>
        <DetailLine d={ridges + contours} scale={placement.scale} />
      </Solid>
    </Group>
  );
};

export const Pine = placement => (
  <Group y={GROUND_Y} {...placement}>
    <Solid
      outline="M0-36l7 12H4l6 10H6l6 9h-24l6-9h-4l6-10h-3z"
      shade="M0-36l7 12H4l6 10H6l6 9H0z"
    />
    <Path d="M0-5v5" />
  </Group>
);

export const Flag = placement => (
  <Group {...placement}>
    <Solid isAccented outline="M0-26c7-3 12 3 21 0l-4 6.5 4 6.5c-9 3-14-3-21 0z" />
    <Path d="M0 0v-29" />
  </Group>
);

export const Sun = ({x, y, radius}) => {
  const {colors} = useTheme();
  return <Circle cx={x} cy={y} r={radius} fill={colors.illustrationAccent} stroke="none" />;
};

export const Ground = () => <Path d={`M6 ${GROUND_Y}h1m7 0h272m7 0h1`} />;

/** A message bubble of 76 by 42 whose tail ends at the origin. An own one is mirrored. */
export const Bubble = ({isOwn, ...placement}) => {
  const {colors} = useTheme();
  return (
    <Group {...placement}>
      <G transform={`scale(${isOwn ? -1 : 1} 1)`}>
        <Solid
          isAccented={isOwn}
          outline="M0 0v-10h-4a12 12 0 0 1-12-12v-18a12 12 0 0 1 12-12h52a12 12 0 0 1 12 12v18a12 12 0 0 1-12 12H12z"
          shade="M0 0v-10h-4a12 12 0 0 1-12-12v-5a12 12 0 0 0 12 12h52a12 12 0 0 0 12-12v5a12 12 0 0 1-12 12H12z"
        />
      </G>
      <Path
        d={isOwn ? 'M-47-39H3M-47-28h30' : 'M-3-39h50M-3-28h34'}
        stroke={isOwn ? colors.white : colors.illustrationDetail}
        strokeWidth={3.5}
      />
    </Group>
  );
};
