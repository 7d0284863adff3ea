import {useTheme} from '../../assets/theme';
import {classifyKeyPress} from '../../codecs/morse';
import MorseSignal from '../../components/MorseSignal';
import {useNow} from '../../components/useNow';

const REDRAW_INTERVAL_MS = 25;

/** The signal that releasing the Morse key would add: a dot that becomes a dash. */
const HeldSignal = ({pressedAt, wordsPerMinute}) => {
  const {colors} = useTheme();
  const signal = classifyKeyPress(useNow(REDRAW_INTERVAL_MS) - pressedAt, wordsPerMinute);
  return <MorseSignal signal={signal} size={20} color={colors.onPrimary} />;
};

export default HeldSignal;
