import {View} from 'react-native';

import {createStyleHook} from '../assets/theme';

const SheetHandle = ({style}) => {
  const styles = useStyles();
  return <View style={[styles.handle, style]} />;
};

const useStyles = createStyleHook(colors => ({
  handle: {
    width: 36,
    height: 4,
    borderRadius: 2,
    alignSelf: 'center',
    backgroundColor: colors.outline,
  },
}));

export default SheetHandle;
