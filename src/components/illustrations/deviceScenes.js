// The scenes of radios and phones.
import {Circle, G, Path, Rect} from 'react-native-svg';

import {useTheme} from '../../assets/theme';
import {DETAIL_WIDTH, DetailLine, DottedLine, Group, Signal, Solid} from './parts';

/** A flat case with the front `outline`, whose side shows at the offset `depthX`, `depthY`. */
const Case = ({outline, depthX, depthY}) => {
  const {colors} = useTheme();
  return (
    <>
      <Group x={depthX} y={depthY}>
        <Path d={outline} fill={colors.illustrationShade} />
      </Group>
      <Solid outline={outline} />
    </>
  );
};

const PowerButton = placement => {
  const {colors} = useTheme();
  return (
    <Group {...placement}>
      <Circle r={19} stroke={colors.illustrationAccent} strokeWidth={DETAIL_WIDTH} />
      <Circle r={13.5} fill={colors.illustrationAccent} />
      <Path d="M0-6.5v6M-3.8-3.8a5.6 5.6 0 1 0 7.6 0" stroke={colors.white} />
    </Group>
  );
};

const LanyardSlot = ({y}) => {
  const {colors} = useTheme();
  return <Rect x={-12} y={y} width={24} height={6} rx={3} fill={colors.illustrationShade} />;
};

/** The SenseCAP T1000-E, whose clear case shows its buzzer and battery. */
const SenseCapRadio = placement => {
  const {colors} = useTheme();
  return (
    <Group {...placement}>
      <Case
        outline="M-31-63h62a10 10 0 0 1 10 10V53a10 10 0 0 1-10 10h-62a10 10 0 0 1-10-10V-53a10 10 0 0 1 10-10z"
        depthX={5}
        depthY={4}
      />
      <LanyardSlot y={-57} />
      <G stroke={colors.illustrationDetail} strokeWidth={DETAIL_WIDTH}>
        <Rect x={-33} y={17} width={66} height={38} rx={4} fill={colors.illustrationShade} />
        <Circle cy={19} r={15} fill={colors.illustrationFill} />
        <Circle cy={19} r={9} />
      </G>
      <DetailLine d="M-33-42v30h5v-30M-33-4v6l7 7h4M33-42v14l-6 6v10M33-16V2l-7 7h-4M24 26v21" />
      <PowerButton y={-25} />
    </Group>
  );
};

/** The WisMesh Tag, with its two cut corners. */
const WisMeshRadio = placement => {
  const {colors} = useTheme();
  return (
    <Group {...placement}>
      <Case
        outline="M-32-67h64l11 11V61a6 6 0 0 1-6 6h-74a6 6 0 0 1-6-6V-56z"
        depthX={5}
        depthY={4}
      />
      <LanyardSlot y={-61} />
      <Rect
        x={-36}
        y={-49}
        width={72}
        height={109}
        rx={5}
        fill={colors.illustrationShade}
        stroke={colors.illustrationDetail}
        strokeWidth={DETAIL_WIDTH}
      />
      <Path d="M-8-40h.1M0-40h.1M8-40h.1" strokeWidth={3.5} />
      <DetailLine d="M-14 42h28M-8 48H8" />
      <PowerButton y={-10} scale={1.12} />
    </Group>
  );
};

export const RadiosScene = () => (
  <>
    <WisMeshRadio x={199} y={100} degrees={9} />
    <SenseCapRadio x={95} y={104} degrees={-10} />
    <Signal x={47} y={51} degrees={-55} arcCount={3} />
    <Signal x={249} y={48} degrees={54} arcCount={3} />
  </>
);

/** A phone that is turned to the right if `direction` is 1, and to the left if it is -1. */
const Phone = ({x, direction, children}) => {
  const {colors} = useTheme();
  return (
    <G transform={`matrix(0.88 ${-0.2 * direction} 0 1 ${x} 101)`}>
      <Case
        outline="M-25-68h50a13 13 0 0 1 13 13V55a13 13 0 0 1-13 13h-50a13 13 0 0 1-13-13V-55a13 13 0 0 1 13-13z"
        depthX={-7 * direction}
        depthY={-2}
      />
      <Path d="M-6-59H6" strokeWidth={4} />
      <Path d="M-10 61h20" stroke={colors.illustrationDetail} />
      <Group y={-10}>{children}</Group>
    </G>
  );
};

const QrSymbol = ({color, scale}) => (
  <Group scale={scale}>
    <G stroke={color} strokeWidth={3}>
      <Path d="M-19-19h13v13h-13zM6-19h13v13H6zM-19 6h13v13h-13z" />
      <Path d="M0-19v4M0-9v.1M-19 0h4M-9 0H0v6M7 0h.1M13 0h6v6M7 7h6v6M0 13v6h7M19 19h.1" />
      <Path d="M-12.5-12.5h.1M12.5-12.5h.1M-12.5 12.5h.1" strokeWidth={4.5} />
    </G>
  </Group>
);

export const JoiningScene = () => {
  const {colors} = useTheme();
  return (
    <>
      <Phone x={84} direction={1}>
        <Rect x={-28} y={-28} width={56} height={56} rx={7} fill={colors.white} />
        <QrSymbol color={colors.black} />
        <Path d="M-20 42h40M-12 52h24" stroke={colors.illustrationDetail} strokeWidth={3.5} />
      </Phone>
      <Phone x={216} direction={-1}>
        <Rect
          x={-28}
          y={-28}
          width={56}
          height={56}
          rx={7}
          fill={colors.illustrationShade}
          stroke="none"
        />
        <QrSymbol color={colors.illustrationDetail} scale={0.8} />
        <Path
          d="M-28-14v-7a7 7 0 0 1 7-7h7M14-28h7a7 7 0 0 1 7 7v7M28 14v7a7 7 0 0 1-7 7h-7M-14 28h-7a7 7 0 0 1-7-7v-7M-23 0h46"
          stroke={colors.illustrationAccent}
          strokeWidth={3}
        />
        <Path d="M-20 49h40" stroke={colors.illustrationAccent} strokeWidth={15} />
        <Path d="M-5 49l4 3 7-7" stroke={colors.white} />
      </Phone>
      <DottedLine d="M127 78q21-16 42-2M173 112q-21 16-42 2" />
      <Path d="M171 70l3 9-9 0M129 120l-3-9h9" stroke={colors.primaryText} strokeWidth={2.4} />
    </>
  );
};
