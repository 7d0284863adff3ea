import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {applyOpacity, useTheme} from '../../assets/theme';

const BAR_COUNT = 40;
const BAR_PITCH = 4;
const BAR_WIDTH = 2.6;
const STROKE_PROPS = {strokeWidth: BAR_WIDTH, strokeLinecap: 'round'};

/** The waveform of a note that is not yet recorded or decoded. */
export const SILENT_LEVELS = new Array(BAR_COUNT).fill(0);

/** Draws `levels`, each from 0 to 1, as bars. The first `activeCount` are highlighted. */
const Waveform = ({levels, activeCount, height, style}) => {
  const {colors} = useTheme();
  const barPaths = levels.map((level, index) => {
    const length = Math.max(1, level * (height - BAR_WIDTH));
    return `M${(index + 0.5) * BAR_PITCH} ${(height - length) / 2}v${length}`;
  });
  return (
    <View aria-hidden style={style}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${levels.length * BAR_PITCH} ${height}`}
        preserveAspectRatio="none">
        <Path
          d={barPaths.slice(0, activeCount).join('')}
          stroke={colors.primaryText}
          {...STROKE_PROPS}
        />
        <Path
          d={barPaths.slice(activeCount).join('')}
          stroke={applyOpacity(colors.text, 0.45)}
          {...STROKE_PROPS}
        />
      </Svg>
    </View>
  );
};

export default Waveform;
