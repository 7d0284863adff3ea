import {useWindowDimensions} from 'react-native';

import {MIN_TALL_WINDOW_HEIGHT} from '../assets/theme';

/** False on a small phone or with large text, where only the essentials of a screen fit in view. */
export const useIsTallLayout = () => {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale >= MIN_TALL_WINDOW_HEIGHT;
};
