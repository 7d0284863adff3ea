import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../../assets/theme';
import Screen from '../../components/Screen';
import StatusMessage from '../../components/StatusMessage';

/** A failure that replaces the navigator, and so has no header. `children` are its buttons. */
const FailurePage = ({icon, title, message, children}) => {
  const {colors} = useTheme();
  const {top} = useSafeAreaInsets();
  return (
    <Screen header={<View style={{height: top}} />} footer={children}>
      <StatusMessage icon={icon} color={colors.warning} title={title} message={message} />
    </Screen>
  );
};

export default FailurePage;
