import {useContext, useEffect} from 'react';
import {Portal} from 'react-native-paper';

import {SetModalCountContext} from './ModalHost';
import {useScreenBlur} from './useScreenBlur';

/** Shows `children` above every screen, and so calls `onClose` when its own screen loses focus. */
const ModalPortal = ({onClose, children}) => {
  const setModalCount = useContext(SetModalCountContext);
  useScreenBlur(onClose);

  useEffect(() => {
    setModalCount(count => count + 1);
    return () => setModalCount(count => count - 1);
  }, [setModalCount]);

  return <Portal>{children}</Portal>;
};

export default ModalPortal;
