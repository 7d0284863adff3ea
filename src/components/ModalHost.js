import {createContext, useState} from 'react';
import {PaperProvider} from 'react-native-paper';

import {useTheme} from '../assets/theme';
import CoverableView from './CoverableView';

export const SetModalCountContext = createContext(null);

/** Shows each ModalPortal above `children`, which screen readers then cannot reach. */
const ModalHost = ({children}) => {
  const {paperTheme} = useTheme();
  const [modalCount, setModalCount] = useState(0);
  return (
    <SetModalCountContext value={setModalCount}>
      <PaperProvider theme={paperTheme}>
        <CoverableView isCovered={modalCount > 0}>{children}</CoverableView>
      </PaperProvider>
    </SetModalCountContext>
  );
};

export default ModalHost;
