import {useWindowDimensions} from 'react-native';

const MIN_WIDE_LAYOUT_WIDTH = 350;

/** Returns whether the window, at the system's font scale, has no room for texts side by side. */
export const useIsNarrow = () => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_WIDE_LAYOUT_WIDTH;
};
