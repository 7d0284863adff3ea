import {useContext, useEffect} from 'react';
import {Portal} from 'react-native-paper';

import {ThemeContext, useTheme} from '../assets/theme';
import {SetModalCountContext} from './ModalHost';
import {useScreenBlur} from './useScreenBlur';

/** A Portal whose `children` keep the theme of their screen, which may differ from the app's. */
export const ThemedPortal = ({children}) => (
  <Portal>
    <ThemeContext value={useTheme()}>{children}</ThemeContext>
  </Portal>
);

/** Shows `children` above every screen, and so calls `onClose` when its own screen loses focus. */
const ModalPortal = ({onClose, children}) => {
  const setModalCount = useContext(SetModalCountContext);
  useScreenBlur(onClose);

  useEffect(() => {
    setModalCount(count => count + 1);
    return () => setModalCount(count => count - 1);
  }, [setModalCount]);

  return <ThemedPortal>{children}</ThemedPortal>;
};

export default ModalPortal;
