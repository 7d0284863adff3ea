import Svg, {G, Path} from 'react-native-svg';

import {useTheme} from '../../assets/theme';

/** The drawing of assets/logo.svg, which Metro cannot import as a component. */
const Logo = ({size}) => {
  const {colors} = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 72 72" aria-hidden>
      <G fill="none" strokeWidth={4.5} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M6 66 L21 48 L27 55 L36 36 L52 58 L57 54 L66 66" stroke={colors.text} />
        <Path d="M27.5 28 a12 12 0 0 1 17 0" stroke={colors.primary} />
        <Path d="M19.5 19.5 a23.5 23.5 0 0 1 33 0" stroke={colors.primary} />
      </G>
    </Svg>
  );
};

export default Logo;
