import {useWindowDimensions} from 'react-native';

const MIN_TALL_LAYOUT_HEIGHT = 620;

/** False on a small phone or with large text, where only the essentials of a screen fit in view. */
export const useIsTallLayout = () => {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale >= MIN_TALL_LAYOUT_HEIGHT;
};
