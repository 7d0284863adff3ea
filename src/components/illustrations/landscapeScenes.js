// The scenes that stand on the ground, in front of peaks.
import {Circle, Path, Rect} from 'react-native-svg';

import {useTheme} from '../../assets/theme';
import {
  Bubble,
  DetailLine,
  DottedLine,
  Flag,
  Ground,
  GROUND_Y,
  Group,
  Peak,
  Pine,
  Signal,
  Solid,
  Sun,
} from './parts';

const TENT_OUTLINE = 'M-42 0q17-18 27-44 19 4 38 1Q32-18 48 0z';

const Tent = ({isAccented, ...placement}) => {
  const {colors} = useTheme();
  return (
    <Group y={GROUND_Y} {...placement}>
      <Solid
        isAccented={isAccented}
        outline={TENT_OUTLINE}
        shade="M-15-44q19 4 38 1Q32-18 48 0H12Q-5-18-15-44z"
      />
      <Path d="M-25 0q8-12 10-27Q-13-12-5 0z" fill={colors.illustrationShade} />
      <Path d="M12 0Q-5-18-15-44v-5M23-43v-4" />
    </Group>
  );
};

const Birds = placement => (
  <Group {...placement}>
    <Path d="M0 0q5-2 8 3 3-5 8-3M20-11q4-1.5 6 2.5 2-4 6-2.5" strokeWidth={1.5} />
  </Group>
);

export const CampScene = () => (
  <>
    <Sun x={172} y={72} radius={23} />
    <Peak shape="dome" x={222} scale={0.66} />
    <Peak x={130} scale={1.16} />
    <Birds x={56} y={66} />
    <Tent x={68} scale={0.66} isAccented />
    <Tent x={232} scale={0.62} isAccented />
    <Tent x={148} isAccented />
    <Ground />
  </>
);

const VacantTent = placement => {
  const {colors} = useTheme();
  return (
    <Group y={GROUND_Y} {...placement}>
      <Path d={TENT_OUTLINE} fill={colors.illustrationShade} stroke="none" />
      <Path
        d="M-15-44Q-25-18-42 0M-15-44Q-5-18 12 0M-15-44q19 4 38 1M23-43Q32-18 48 0"
        stroke={colors.primaryText}
        strokeDasharray="6 7.5"
      />
    </Group>
  );
};

export const SingleTentScene = () => (
  <>
    <Sun x={190} y={78} radius={19} />
    <Peak shape="dome" x={153} scale={1.06} />
    <Birds x={66} y={68} />
    <VacantTent x={58} scale={0.76} />
    <VacantTent x={238} scale={0.76} />
    <Tent x={147} isAccented />
    <Ground />
  </>
);

export const RepeaterScene = () => {
  const {colors} = useTheme();
  return (
    <>
      <Path d="M150 76V50" strokeWidth={3} />
      <Peak x={150} scale={0.88} />
      <Rect x={138} y={21} width={24} height={36} rx={4.5} fill={colors.illustrationFill} />
      <Circle cx={150} cy={37} r={5} fill={colors.illustrationAccent} stroke="none" />
      <DetailLine d="M147 26.5h6M144 47h12M144 51h12" />
      <Signal x={141} y={39} degrees={-90} />
      <Signal x={159} y={39} degrees={90} />
      <DottedLine d="M43 128Q52 58 112 41M188 41q60 17 68 87" />
      <Pine x={174} scale={0.9} />
      <Pine x={196} scale={0.66} />
      <Tent x={42} scale={0.54} isAccented />
      <Tent x={256} scale={0.54} isAccented />
      <Ground />
    </>
  );
};

export const ChatScene = () => (
  <>
    <Peak shape="dome" x={200} scale={0.66} />
    <Peak x={104} scale={0.7} />
    <Pine x={29} scale={0.8} />
    <Pine x={272} scale={0.8} />
    <Bubble isOwn x={104} y={82} />
    <Bubble x={195} y={90} />
    <DottedLine d="M129 44q22-8 43 6" />
    <Ground />
  </>
);

const Padlock = placement => (
  <Group {...placement}>
    <Solid outline="M-16 0v-10a16 16 0 0 1 32 0V0H9v-10a9 9 0 0 0-18 0V0z" />
    <Solid
      isAccented
      outline="M-17 0h34a7 7 0 0 1 7 7v22a7 7 0 0 1-7 7h-34a7 7 0 0 1-7-7V7a7 7 0 0 1 7-7z"
      shade="M14 0h3a7 7 0 0 1 7 7v22a7 7 0 0 1-7 7h-3z"
    />
    <Solid outline="M-2.5 19a5 5 0 1 1 5 0l1 8h-7z" />
  </Group>
);

export const DirectChatScene = () => (
  <>
    <Peak shape="dome" x={178} scale={0.42} />
    <Peak x={138} scale={0.56} />
    <Tent x={44} scale={0.6} />
    <Tent x={254} scale={0.6} />
    <DottedLine d="M46 126c2-36 30-60 70-62M254 126c-2-36-30-60-70-62" />
    <Padlock x={150} y={50} />
    <Ground />
  </>
);

export const OutboxScene = () => (
  <>
    <Peak shape="dome" x={194} scale={0.48} />
    <Peak x={136} scale={0.6} />
    <Pine x={250} scale={0.9} />
    <Pine x={273} scale={0.66} />
    <Tent x={46} scale={0.54} />
    <DottedLine d="M46 130c4-26 24-36 44-42s32-16 28-32-30-14-30 6c0 26 44 26 78 16" />
    <Group x={206} y={58}>
      <Solid isAccented outline="M-20 10l2 24L-2 20 46-28z" shade="M-20 10l2 24L-2 20 46-28z" />
      <Solid isAccented outline="M46-28L-42-2l22 12zM46-28L-10 15l28 15z" />
      <Path d="M-10 15l-8 19" />
    </Group>
    <Ground />
  </>
);

export const RouteScene = () => {
  const {colors} = useTheme();
  return (
    <>
      <Birds x={214} y={70} />
      <Flag x={166} y={49} />
      <Peak x={166} scale={1.1} />
      <Path
        d="M112 162c10-12 62-8 64-20s-42-8-42-20 36-8 36-18-18-8-18-15 12-8 13-22"
        stroke={colors.illustrationAccent}
        strokeWidth={3.2}
        strokeDasharray="6 6.5"
      />
      <Group x={56} y={GROUND_Y}>
        <Solid outline="M-2.5 0v-70h5V0" />
        <Solid isAccented outline="M-14-64h34l8 7.5-8 7.5h-34z" />
        <Solid outline="M14-43h-30l-8 7 8 7h30z" />
        <Path d="M-7-56.5h22" stroke={colors.white} />
        <Path d="M-12-36H7" stroke={colors.illustrationDetail} />
      </Group>
      <Pine x={208} scale={0.9} />
      <Pine x={231} scale={0.66} />
      <Ground />
    </>
  );
};
