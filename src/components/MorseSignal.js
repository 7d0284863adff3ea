import {View} from 'react-native';

const DASH_LENGTH_IN_DOTS = 3;

/** `signal` is '.' or '-', and `size` is the diameter of a dot. */
const MorseSignal = ({signal, size, color}) => {
  const width = signal === '-' ? DASH_LENGTH_IN_DOTS * size : size;
  return <View style={{width, height: size, borderRadius: size / 2, backgroundColor: color}} />;
};

export default MorseSignal;
