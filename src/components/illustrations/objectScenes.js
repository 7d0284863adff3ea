// The scenes of one large object.
import {Circle, Path} from 'react-native-svg';

import {useTheme} from '../../assets/theme';
import {Bubble, DetailLine, DottedLine, Flag, Group, Solid} from './parts';

export const MapScene = () => {
  const {colors} = useTheme();
  return (
    <>
      <Group x={146} y={100} degrees={-5}>
        <Solid
          outline="M-92-48l46-12 46 12 46-12 46 12V60L46 48 0 60l-46-12-46 12z"
          shade="M-46-60l46 12V60l-46-12zM46-60l46 12V60L46 48z">
          <DetailLine d="M-46-60V48M0-48V60M46-60V48" />
          <DetailLine d="M36-18c2-8 14-10 20-4s2 14-8 13-13-3-12-9zM24-16c0-18 24-24 38-14s10 30-8 31S24 0 24-16zM10-12C6-36 34-50 56-44s28 20 24 36S60 14 44 11 13 8 10-12zM92 10C78 30 58 24 44 22S8 28 0 10s-10-34-2-58M92 30C76 42 60 36 46 34S8 44-4 30s-8-22-16-38 0-30-2-45M-92-22c14-2 14-16 28-16s14-8 14-20M-92-6c20 0 22-18 36-18s24-10 22-32M-92 42c12-10 22-4 30 10" />
        </Solid>
        <DottedLine d="M-68 20c20-22 32 14 54 4S12-14 44-14" />
        <Circle cx={-70} cy={22} r={5.5} fill={colors.illustrationAccent} />
        <Flag x={47} y={-15} />
      </Group>
      <Group x={234} y={146}>
        <Circle r={22} fill={colors.illustrationAccent} />
        <Path d="M0-11V4M-7-3l7 7 7-7M-8 11H8" stroke={colors.white} strokeWidth={2.8} />
      </Group>
    </>
  );
};

export const SearchScene = () => {
  const {colors} = useTheme();
  return (
    <>
      <Bubble x={62} y={88} />
      <Bubble isOwn x={248} y={98} />
      <Bubble x={72} y={156} scale={0.9} />
      <Group x={154} y={94}>
        <Group degrees={-42}>
          <Solid outline="M-4 44h8v14h-8z" />
          <Solid
            isAccented
            outline="M-8 56H8v38a8 8 0 0 1-16 0z"
            shade="M-8 56h6v45.7A8 8 0 0 1-8 94z"
          />
        </Group>
        <Circle r={46} fill={colors.illustrationShade} />
        <Circle r={38} fill={colors.illustrationFill} />
        <Path d="M-21-16h42M-25 0h6M-21 16h28" stroke={colors.illustrationDetail} strokeWidth={5} />
        <Path d="M-4 0h24" stroke={colors.illustrationAccent} strokeWidth={16} />
        <Path d="M-3 0h22" stroke={colors.white} strokeWidth={5} />
      </Group>
    </>
  );
};
