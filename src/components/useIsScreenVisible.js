import {useIsFocused} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {selectIsForeground} from '../redux/app';

/** Returns true while the calling screen is focused and the app is in the foreground. */
export const useIsScreenVisible = () => {
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  return isFocused && isForeground;
};
